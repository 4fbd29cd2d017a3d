import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../IconButton';
import { CANVAS_COLORS } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';

// The hint lies over the canvas, where larger text would cover the image.
const MAX_HINT_FONT_SCALE = 1.2;

/** The hint above the image, and `buttons` and "Fit to screen" in the bottom right corner. */
export const CanvasControls = memo(function CanvasControls({
  hint,
  hasHint,
  buttons,
  direction,
  onFit,
}) {
  useAnnouncement(hint);
  return (
    <>
      <View style={[styles.hintRow, !hasHint && styles.hidden]}>
        <View style={styles.hint}>
          <Text
            variant="caption"

            maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
            style={styles.hintText}
          >
            {hint}
          </Text>
        </View>
      </View>
      <View style={[styles.buttons, { flexDirection: direction }]}>
        {buttons}
        <IconButton
          variant="canvas"
          icon="fit-to-screen-outline"
          label="Fit to screen"
          onPress={onFit}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  hintRow: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hidden: { display: 'none' },
  hint: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: CANVAS_COLORS.control,
  },
  hintText: { color: CANVAS_COLORS.onControl, textAlign: 'center' },
  buttons: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
