import { findMaxBy } from '../statistics';
import { measureSkewDeg, measureTiltDeg } from './segment';

// Two parallel lines are often data.
const MIN_LINE_COUNT = 3;
const PARALLEL_TOLERANCE_DEG = 0.1;
// Without axes to confirm it, a steeper set of lines is more likely data than a grid.
const MAX_TILT_DEG = 10;

function isParallel(first, second) {
  return 90 - Math.abs(measureSkewDeg(first, second)) <= PARALLEL_TOLERANCE_DEG;
}

/**
 * For a chart that has grid lines in one direction and no second axis: returns the least tilted of
 * `lines` if enough of the others are parallel to it, or else null.
 */
export function selectGridLine(lines) {
  const line = findMaxBy(lines, candidate => -Math.abs(measureTiltDeg(candidate)));
  const isGridLine =
    lines.filter(other => isParallel(line, other)).length >= MIN_LINE_COUNT &&
    Math.abs(measureTiltDeg(line)) <= MAX_TILT_DEG;
  return isGridLine ? line : null;
}
