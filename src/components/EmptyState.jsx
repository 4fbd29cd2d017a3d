import { ScrollView, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Icon } from './Icon';
import { MutedText } from './MutedText';
import { createStylesHook } from './theme/createStylesHook';
import { RADIUS, SPACING } from './theme/tokens';
import { useLayoutSize } from './useLayoutSize';

const MAX_MESSAGE_WIDTH_DP = 320;

// In less height than this, the graphic would push the buttons out of view.
const MIN_HEIGHT_WITH_GRAPHIC_DP = 340;

/** A centered explanation under an `icon` or an `illustration`. `children` are the ways on. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [size, onLayout] = useLayoutSize();
  const isShort = size !== null && size.height < MIN_HEIGHT_WITH_GRAPHIC_DP;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content} onLayout={onLayout}>
      {!isShort && (
        <View style={[styles.graphic, icon && styles.iconTile]}>
          {illustration ?? <Icon name={icon} size={32} color={colors.primary} />}
        </View>
      )}
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <MutedText variant="body" style={styles.message}>
        {message}
      </MutedText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  iconTile: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  graphic: { marginBottom: SPACING.xl },
  title: { textAlign: 'center' },
  message: { maxWidth: MAX_MESSAGE_WIDTH_DP, marginTop: SPACING.sm, textAlign: 'center' },
  actions: { gap: SPACING.sm, marginTop: SPACING.xl },
}));
