import { findMaxBy } from '../statistics';
import { refineLine } from './refineLine';
import { interpolatePoint, measureLength, measureOffset } from './segment';
import { traceLinesAlong } from './traceLines';

// Of the window, and longer than most labels. At a corner the axis covers half of the window, and
// dense ticks can hide much of that.
const MIN_LENGTH_FRACTION = 0.18;
// A panel's edge has no more contrast than the white grid lines inside it, and must outrank them.
const PANEL_EDGE_FACTOR = 2;
// A panel's edge is unbroken, unlike the outline of a row of ticks or labels.
const MIN_EDGE_COVERAGE = 0.8;
// A line at the limit of the reach loses this fraction of its score.
const DISTANCE_PENALTY = 0.4;

/**
 * Returns the strongest line that runs along `searchWindow`, give or take a few degrees, and
 * passes within `reachPx` of its middle. Returns null if there is none.
 */
export function traceAxis(bitmap, searchWindow, { reachPx, detailScale }) {
  const measureRelativeDistance = line =>
    Math.abs(measureOffset(line, interpolatePoint(searchWindow, 0.5))) / reachPx;
  const candidates = traceLinesAlong(bitmap, searchWindow, {
    reachPx,
    detailScale,
    minLengthFraction: MIN_LENGTH_FRACTION,
  })
    .filter(line => line.kind === 'stroke' || line.coverage >= MIN_EDGE_COVERAGE)
    .filter(line => measureRelativeDistance(line) <= 1);
  const strongest = findMaxBy(
    candidates,
    line =>
      line.contrast *
      measureLength(line) *
      line.coverage ** 2 *
      (line.kind === 'edge' ? PANEL_EDGE_FACTOR : 1) *
      (1 - DISTANCE_PENALTY * measureRelativeDistance(line) ** 2),
  );
  return strongest && refineLine(bitmap, strongest, detailScale);
}
