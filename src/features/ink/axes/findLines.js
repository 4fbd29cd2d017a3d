// Finds the long straight lines of a region: axes, frame, grid, and the edges of panel and page.
import { createStripProjection } from './profiles';
import { refineLine } from './refineLine';
import { OVERVIEW_REDUCTION, computeDetailScale } from './scales';
import { measureLength, measureMaxOffset } from './segment';
import { traceLines } from './traceLines';

// Long lines need only half of the columns. A narrow band keeps a line at 45° distinct.
const BAND_LAYOUT = { bandWidth: 3, bandPitch: 6 };
// Slightly over 45°, so that the two directions of tracing overlap.
const MAX_SLOPE = 1.1;
// Of the region's shorter side. Excludes words and most legend boxes.
const MIN_LENGTH_FRACTION = 0.2;
// Bounds the time spent on graph paper. For each direction of tracing.
const MAX_LINE_COUNT = 14;
// Lines closer than this, in overview pixels, are responses to the same ink.
const DUPLICATE_DISTANCE_PX = 4;
// Above this contrast all strokes rank alike, so that a bold data line does not outrank an axis.
const SATURATING_CONTRAST = 50;
// An edge is more often the page's or a shadow's than the plot's.
const EDGE_STRENGTH = 0.35;

/** Returns how much `line` looks like an axis. The unit is the pixel of a solid, dark stroke. */
export function scoreLine(line) {
  const strength =
    line.kind === 'edge' ? EDGE_STRENGTH : Math.min(1, line.contrast / SATURATING_CONTRAST) ** 0.25;
  return measureLength(line) * line.coverage * strength;
}

function selectDistinctLines(lines, minDistancePx) {
  const selected = [];
  for (const line of [...lines].sort((first, second) => scoreLine(second) - scoreLine(first))) {
    if (selected.length === MAX_LINE_COUNT) {
      break;
    }
    if (selected.every(other => measureMaxOffset(other, line) > minDistancePx)) {
      selected.push(line);
    }
  }
  return selected;
}

/**
 * Returns the refined lines in the region {x, y, w, h} that are within about 45° of `direction`,
 * 'horizontal' or 'vertical'.
 */
export function findLines(bitmap, { x, y, w, h }, direction) {
  const detailScale = computeDetailScale(w, h);
  const scale = OVERVIEW_REDUCTION * detailScale;
  const centerLine =
    direction === 'horizontal'
      ? { start: [x, y + h / 2], end: [x + w, y + h / 2], breadth: h }
      : { start: [x + w / 2, y], end: [x + w / 2, y + h], breadth: w };
  const halfHeight = Math.max(1, Math.floor((centerLine.breadth * scale) / 2));
  const overview = createStripProjection(centerLine, { scale, halfHeight });
  const lines = traceLines(bitmap, overview, {
    bandLayout: BAND_LAYOUT,
    maxSlope: MAX_SLOPE,
    minWidth: MIN_LENGTH_FRACTION * Math.min(overview.width, overview.height),
  });
  const minDistancePx = DUPLICATE_DISTANCE_PX / scale;
  const refinedLines = selectDistinctLines(lines, minDistancePx)
    .map(line => refineLine(bitmap, line, detailScale))
    .filter(line => line !== null);
  // Both edges of a bold stroke are refined to the same line.
  return selectDistinctLines(refinedLines, minDistancePx);
}
