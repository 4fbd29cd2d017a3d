import { View } from 'react-native';
import { createStylesHook } from './theme/createStylesHook';
import { RADIUS } from './theme/tokens';

export function Card({ style, ...props }) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
