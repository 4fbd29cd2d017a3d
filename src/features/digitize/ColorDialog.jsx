import { Pressable, StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { getToggleProps } from '../../components/getToggleProps';
import { CANVAS_COLORS, SERIES_COLORS } from '../../components/theme/colors';
import { PRESSED_STYLE, RADIUS, SPACING, TOUCH_TARGET_DP } from '../../components/theme/tokens';

export function ColorSwatch({ color, label, icon, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.swatch, { backgroundColor: color }, pressed && PRESSED_STYLE]}
      {...props}
    >
      {icon && <Icon name={icon} color={CANVAS_COLORS.halo} />}
    </Pressable>
  );
}

export function ColorDialog({ series, onSelect, onDismiss }) {
  return (
    <Dialog
      title={`Colour of ${series.label}`}
      onDismiss={onDismiss}
      actions={[{ label: 'Cancel', onPress: onDismiss }]}
    >
      <View style={styles.grid}>
        {SERIES_COLORS.map(({ hex, name }) => (
          <ColorSwatch
            key={hex}
            color={hex}
            label={name}
            icon={hex === series.color ? 'check' : null}
            onPress={() => onSelect(hex)}
            {...getToggleProps(hex === series.color)}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.md },
  swatch: {
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
