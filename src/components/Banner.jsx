import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Button } from './Button';
import { Icon } from './Icon';
import { BUTTON_HEIGHT_DP, RADIUS, SPACING } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const MIN_TEXT_WIDTH_DP = 170;

/** A lasting message. `tone` is 'warning' or 'error'; `action` is an optional { label, onPress }. */
export function Banner({ tone = 'warning', title, message, action, style }) {
  const { colors } = useTheme();
  const [backgroundColor, color] =
    tone === 'error'
      ? [colors.errorContainer, colors.onErrorContainer]
      : [colors.warningContainer, colors.warning];
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]}>
      <View style={styles.summary}>
        <Icon name="alert-circle-outline" size={20} color={color} />
        <View style={styles.texts}>
          <Text variant="label" style={{ color }}>
            {title}
          </Text>
          {message && (
            <Text variant="caption" style={{ color }}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button mode="text" textColor={color} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: BUTTON_HEIGHT_DP,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  summary: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: MIN_TEXT_WIDTH_DP,
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1 },
});
