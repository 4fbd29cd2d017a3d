// How much each candidate looks like data, whatever the tap and the series. Every cost in this
// directory is a negative log-likelihood, so costs add, and the lowest total wins.
import { isGrey } from './inkColor';
import { createComponentFinder } from './inkComponents';

// Costs of a marker, per unit of missing outline and of quality by which it trails a rival outline.
const MISSING_OUTLINE_COST = 10;
const QUALITY_DEFICIT_COST = 15;

// Grids and step plots form large hollow squares and plus signs, so those must be nearly complete.
// The cost is per unit of missing outline and per base sample of width beyond the usual.
const OVERSIZE_COST = 2;
const GRID_SHAPE_NAMES = ['square', 'plus'];
const USUAL_MARKER_WIDTH = 14;

// A tiny marker may be a dot of a dotted line. The cost is per base sample below this width.
const DOT_COST = 2;
const MAX_DOT_WIDTH = 6;

// A line costs as much as a marker with half of its outline missing, so a marker on a line wins.
export const LINE_COST = 5.5;
const DIVERGING_EDGES_COST = 15;

// Cost per unit of log(strongest ink in reach / this ink), beyond what series differ by.
const WEAK_INK_COST = 4;
const SERIES_STRENGTH_SPREAD = 0.6;

// Grid lines and axes are grey, and within about 6° of horizontal or vertical.
const MAX_GRID_SLOPE = 0.1;

// Text is isolated ink this many times broader than its strokes. A dash is only as broad as itself.
const MIN_TEXT_BREADTH_RATIO = 2.5;

// The width in samples that the thinnest stroke has after resampling.
const MIN_STROKE_WIDTH = 1.3;

function computeMarkerCost({ shape, quality, qualityDeficit, fill, sizePx }, baseSampleSizePx) {
  const excessWidth = Math.max(0, sizePx / baseSampleSizePx - USUAL_MARKER_WIDTH);
  const openness = shape.isCross ? 1 : 1 - fill;
  const oversizeCost = GRID_SHAPE_NAMES.includes(shape.name)
    ? OVERSIZE_COST * excessWidth * openness
    : 0;
  const dotCost = shape.isCross
    ? 0
    : DOT_COST * Math.max(0, MAX_DOT_WIDTH - sizePx / baseSampleSizePx);
  return (
    dotCost +
    (MISSING_OUTLINE_COST + oversizeCost) * (1 - quality) +
    QUALITY_DEFICIT_COST * qualityDeficit
  );
}

function isGridSection({ normalX, normalY, color }) {
  return Math.abs(normalX * normalY) < MAX_GRID_SLOPE && isGrey(color);
}

function isTextSection({ sizePx }, component) {
  if (!component) {
    return false;
  }
  const strokeWidth = Math.max(MIN_STROKE_WIDTH, sizePx / component.patch.sampleSizePx);
  return component.breadth > MIN_TEXT_BREADTH_RATIO * strokeWidth;
}

/** Returns { candidate, inkCost, isGridLike, isTextLike } for each of `candidates`. */
export function rateCandidates(candidates, { base, overview }) {
  const maxStrength = Math.max(...candidates.map(candidate => candidate.color.strength));
  const findComponent = createComponentFinder(overview);
  return candidates.map(candidate => {
    const isLine = !candidate.shape;
    const isGridLike = isLine && isGridSection(candidate);
    const isTextLike = isLine && isTextSection(candidate, findComponent(candidate.point));
    const weakness = Math.log(maxStrength / candidate.color.strength);
    const excessWeakness = isGridLike ? weakness : Math.max(0, weakness - SERIES_STRENGTH_SPREAD);
    const shapeCost = isLine
      ? LINE_COST + DIVERGING_EDGES_COST * (1 - candidate.parallelism)
      : computeMarkerCost(candidate, base.sampleSizePx);
    const inkCost = shapeCost + WEAK_INK_COST * excessWeakness;
    return { candidate, inkCost, isGridLike, isTextLike };
  });
}
