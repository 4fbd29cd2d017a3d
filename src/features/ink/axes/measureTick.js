// Measures one stroke that leaves an axis. Lengths are in pixels at the detail scale.
import { computeMedian } from '../statistics';
import { DETAIL_STROKE_RADIUS_PX } from './scales';

/** The distances from the centre of the axis that are clear of it and that a minor tick reaches. */
export const TICK_BASE = { start: 2, end: 5 };

// A grid line as dark as a tick hides it, and counts as a major tick of this length. A fainter one
// counts for less than its share, as minor ticks have grid lines too.
const GRID_LINE_WEIGHT_PX = 10;
// Ink is measured against the clearer side of a stroke, so that adjacent ticks do not weaken it.
// This bound, a multiple of the two-sided contrast, keeps noise beside a tick from gaining by it.
const MAX_INK_RATIO = 3;

/** Returns the mean contrast of three samples of `row` around `index`. It grows with width. */
function measureInk(row, index, polarity) {
  const background = Math.max(
    polarity * row[index - DETAIL_STROKE_RADIUS_PX],
    polarity * row[index + DETAIL_STROKE_RADIUS_PX],
  );
  return Math.max(0, background - (polarity * (row[index - 1] + row[index] + row[index + 1])) / 3);
}

/** Returns the fractional index at which `values` first fall below `level` after `startIndex`. */
function findCrossing(values, startIndex, level) {
  for (let index = startIndex + 1; index < values.length; index++) {
    if (values[index] < level) {
      return index - (level - values[index]) / (values[index - 1] - values[index]);
    }
  }
  return values.length;
}

/**
 * `rows[distance]` is the profile along one side of the axis at that distance from its centre.
 * Returns { weight, gridContrast } for the stroke at `peak`. `weight` is its length times its ink,
 * about twice as much for a major tick as for a minor one. `gridContrast` is the ink that continues
 * through all of `rows`.
 */
export function measureTick(rows, { position, polarity, contrast }) {
  const inks = rows.map(row =>
    Math.min(MAX_INK_RATIO * contrast, measureInk(row, Math.floor(position), polarity)),
  );
  // The median ignores both a thick axis in the first row and a label in the last one.
  const tickContrast = computeMedian(inks.slice(TICK_BASE.start, TICK_BASE.end));
  const baseDistance = inks.indexOf(tickContrast, TICK_BASE.start);
  const gridContrast = Math.min(...inks.slice(baseDistance));
  const length = findCrossing(inks, baseDistance, (tickContrast + gridContrast) / 2);
  const gridShare = gridContrast > 0 ? gridContrast / tickContrast : 0;
  return {
    weight: length * (tickContrast - gridContrast) + GRID_LINE_WEIGHT_PX * gridShare * gridContrast,
    gridContrast,
  };
}
