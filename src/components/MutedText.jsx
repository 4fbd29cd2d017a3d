import { Text, useTheme } from 'react-native-paper';

export function MutedText({ variant = 'caption', style, ...props }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors.mutedText }, style]} {...props} />;
}
