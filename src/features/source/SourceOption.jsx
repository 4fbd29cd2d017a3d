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
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => pressed && PRESSED_STYLE}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.iconTile}>
          <Icon name={icon} size={28} color={colors.primary} />
        </View>
        <View style={styles.texts}>
          <Text variant="heading">{label}</Text>
          <MutedText>{description}</MutedText>
        </View>
        <Icon name="chevron-right" color={colors.mutedText} />
      </Card>
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  iconTile: {
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.xs },
}));
