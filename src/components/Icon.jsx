import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

/** A decorative icon: the control around it carries the accessible name. */
export function Icon({ name, color, size = 24 }) {
  return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}
