import { measureContentDistance } from '../../components/ImageCanvas/viewport';
import { toDegrees } from '../measure/matrix';

// A shorter line is more likely a slip than an axis, and gives a poor angle.
const MIN_LINE_LENGTH_DP = 32;

/**
 * Returns the rotation, within ±45°, that makes a line horizontal or vertical, whichever is nearer.
 * The line is drawn on the image as it is shown, already rotated by `rotationDeg`.
 */
function computeLevelRotation(rotationDeg, start, end) {
  const lineAngleDeg = toDegrees(Math.atan2(end.cy - start.cy, end.cx - start.cx));
  const horizontalRotationDeg = rotationDeg - lineAngleDeg;
  return horizontalRotationDeg - 90 * Math.round(horizontalRotationDeg / 90);
}

export function createLevelTool({ rotationDeg, onLevel }) {
  return {
    preview: ({ start, position, pixelsPerDp }) => ({ start, position, pixelsPerDp }),
    commit({ start, position, pixelsPerDp }) {
      if (measureContentDistance(start, position) >= MIN_LINE_LENGTH_DP * pixelsPerDp) {
        onLevel(computeLevelRotation(rotationDeg, start, position));
      }
    },
  };
}
