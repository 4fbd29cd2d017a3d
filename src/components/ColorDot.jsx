import { View } from 'react-native';
import { RADIUS } from './theme/tokens';

export function ColorDot({ color, size = 10 }) {
  return (
    <View
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor: color }}
    />
  );
}
