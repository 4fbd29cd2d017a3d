import { Pressable } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { getToggleProps } from './getToggleProps';
import { createStylesHook } from './theme/createStylesHook';
import { PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET_DP } from './theme/tokens';

const MAX_WIDTH_DP = 200;

/** `suffix` follows `label`, and stays visible when a long label is truncated. */
export function Chip({ label, suffix, icon, dotColor, isSelected, hasError, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const enabledColor = hasError ? colors.error : colors.text;
  const color = props.disabled ? colors.disabledText : enabledColor;
  return (
    <Pressable
      role="button"
      aria-label={suffix ? `${label} ${suffix}` : label}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && PRESSED_STYLE,
        style,
      ]}
      {...getToggleProps(isSelected)}
      {...props}
    >
      {dotColor && <ColorDot color={dotColor} />}
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
      {suffix && (
        <Text variant="label" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TOUCH_TARGET_DP,
    maxWidth: MAX_WIDTH_DP,
    minHeight: TOUCH_TARGET_DP,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  suffix: { flexShrink: 0, marginLeft: -SPACING.xs },
}));
