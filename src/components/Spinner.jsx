import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

/** The platform's indicator, which keeps turning while JavaScript is busy. */
export function Spinner({ label, ...props }) {
  const { colors } = useTheme();
  return <ActivityIndicator accessibilityLabel={label} color={colors.primary} {...props} />;
}
