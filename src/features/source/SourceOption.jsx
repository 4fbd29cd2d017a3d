import { Pressable, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MutedText } from '../../components/MutedText';
import { createStylesHook } from '../../components/theme/createStylesHook';
import { PRESSED_STYLE, RADIUS, SPACING } from '../../components/theme/tokens';

export function SourceOption({ icon, label, description, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={28} color={colors.primary} />
      </View>
      <View aria-hidden style={styles.texts}>
        <Text variant="heading">{label}</Text>
        <MutedText>{description}</MutedText>
      </View>
      <Icon name="chevron-right" color={colors.mutedText} />
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={description}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  iconTile: {
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryContainer,
  },
  target: { position: 'absolute', inset: 0 },
  pressed: { ...PRESSED_STYLE, backgroundColor: colors.background },
  texts: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.xs },
}));
