import { View } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { createStylesHook } from './theme/createStylesHook';
import { SPACING } from './theme/tokens';

const SIDE_PANEL_WIDTH_DP = 320;

/** A step's controls. `children` scroll; `footer`, with the main button at its right, stays in view. */
export function StepPanel({ isBeside, mayFillScreen, bottomInset, footer, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.panel,
        isBeside ? styles.beside : styles.below,
        mayFillScreen && styles.unbounded,
        { paddingBottom: Math.max(SPACING.md, bottomInset) },
      ]}
    >
      {children && (
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      )}
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    justifyContent: 'flex-end',
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  below: { flexShrink: 1, maxHeight: '48%', borderTopWidth: 1 },
  beside: { width: SIDE_PANEL_WIDTH_DP, maxWidth: '50%', borderLeftWidth: 1 },
  unbounded: { maxHeight: '100%' },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
}));
