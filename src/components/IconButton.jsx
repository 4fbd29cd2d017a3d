import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from './Icon';
import { CANVAS_COLORS } from './theme/colors';
import { PRESSED_STYLE, RADIUS, TOUCH_TARGET_DP } from './theme/tokens';

function getVariantStyles(colors) {
  return {
    plain: { color: colors.text },
    tonal: { color: colors.text, backgroundColor: colors.control, borderRadius: RADIUS.md },
    canvas: { color: CANVAS_COLORS.onControl, backgroundColor: CANVAS_COLORS.control },
    canvasActive: {
      color: CANVAS_COLORS.onActiveControl,
      backgroundColor: CANVAS_COLORS.activeControl,
    },
  };
}

export function IconButton({ icon, label, variant = 'plain', disabled, ...props }) {
  const { colors } = useTheme();
  const { color, ...variantStyle } = getVariantStyles(colors)[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.button, variantStyle, pressed && PRESSED_STYLE]}
      {...props}
    >
      <Icon name={icon} color={disabled ? colors.disabledText : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
