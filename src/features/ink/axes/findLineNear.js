import { findMaxBy } from '../statistics';
import { refineLine } from './refineLine';
import { measureLength, measureMaxOffset } from './segment';
import { traceLinesAlong } from './traceLines';

// An axis may stop at its last tick, short of the corner of the plot area.
const MIN_LENGTH_FRACTION = 0.6;

/**
 * Returns the strongest straight line that passes within `reachPx` of both ends of `segment`,
 * refined at `detailScale`, or null if there is none.
 */
export function findLineNear(bitmap, segment, { reachPx, detailScale }) {
  const lines = traceLinesAlong(bitmap, segment, {
    reachPx,
    detailScale,
    minLengthFraction: MIN_LENGTH_FRACTION,
  }).filter(line => measureMaxOffset(line, segment) <= reachPx);
  const strongest = findMaxBy(lines, line => measureLength(line) * line.coverage * line.contrast);
  return strongest && refineLine(bitmap, strongest, detailScale);
}
