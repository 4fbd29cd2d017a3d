import { Pressable, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Icon } from './Icon';
import { PRESSED_STYLE, SPACING, TOUCH_TARGET_DP } from './theme/tokens';

/** A switch whose label is part of its touch target. */
export function SwitchRow({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={({ pressed }) => [styles.row, pressed && PRESSED_STYLE]}
      onPress={() => onChange(!value)}
    >
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={TOUCH_TARGET_DP}
        color={value ? colors.primary : colors.fieldBorder}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_DP,
  },
  label: { flexShrink: 1 },
});
