import { findMaxBy } from '../statistics';
import { OVERVIEW_REDUCTION, OVERVIEW_STROKE_RADIUS_PX } from './findLines';
import { createStripProjection } from './profiles';
import { refineLine } from './refineLine';
import { measureLength, measureMaxOffset } from './segment';
import { traceLines } from './traceLines';

// An axis may stop at its last tick, short of the corner of the plot area.
const MIN_LENGTH_FRACTION = 0.6;
// Far above the slope of any line that stays within reach of a segment.
const MAX_SLOPE = 0.3;

/**
 * Returns the strongest straight line that passes within `reachPx` of both ends of `segment`,
 * refined at `detailScale`, or null if there is none.
 */
export function findLineNear(bitmap, segment, { reachPx, detailScale }) {
  const scale = OVERVIEW_REDUCTION * detailScale;
  const filterMargin = 3 * OVERVIEW_STROKE_RADIUS_PX;
  const strip = createStripProjection(segment, {
    scale,
    halfHeight: Math.ceil(reachPx * scale) + filterMargin,
  });
  const lines = traceLines(bitmap, strip, {
    strokeRadius: OVERVIEW_STROKE_RADIUS_PX,
    maxSlope: MAX_SLOPE,
    minWidth: MIN_LENGTH_FRACTION * strip.width,
  }).filter(line => measureMaxOffset(line, segment) <= reachPx);
  const strongest = findMaxBy(lines, line => measureLength(line) * line.coverage * line.contrast);
  return strongest && refineLine(bitmap, strongest, detailScale);
}
