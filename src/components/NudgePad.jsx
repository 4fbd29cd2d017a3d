import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { SPACING } from './theme/tokens';

// Constant on screen, so the step in image pixels shrinks as the zoom grows.
const NUDGE_STEP_DP = 0.5;

const DIRECTIONS = [
  { name: 'left', unitX: -1, unitY: 0 },
  { name: 'up', unitX: 0, unitY: -1 },
  { name: 'down', unitX: 0, unitY: 1 },
  { name: 'right', unitX: 1, unitY: 0 },
];

/** Moves the working `point` on the `ImageCanvas` behind `canvasRef`. Disabled without a point. */
export function NudgePad({ canvasRef, point, onMove }) {
  function nudgePoint({ unitX, unitY }) {
    // The canvas is not mounted while its image loads.
    if (canvasRef.current) {
      const stepPx = NUDGE_STEP_DP * canvasRef.current.getPixelsPerDp();
      onMove({ px: point.px + unitX * stepPx, py: point.py + unitY * stepPx });
    }
  }

  return (
    <View style={styles.pad}>
      {DIRECTIONS.map(direction => (
        <IconButton
          key={direction.name}
          variant="tonal"
          icon={`chevron-${direction.name}`}
          label={`Nudge ${direction.name}`}
          disabled={!point}
          onPress={() => nudgePoint(direction)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexGrow: 1, gap: SPACING.xs / 2 },
});
