// How much each candidate looks like data, whatever the tap and the series. Every cost in this
// directory is a negative log-likelihood, so costs add, and the lowest total wins.
import { computeMedian } from '../statistics';
import { isGrey } from './inkColor';
import { createComponentFinder } from './inkComponents';
import { getLineWeight } from './inkStyle';

// Costs of a marker, per unit of missing outline and of quality by which it trails a rival outline.
const MISSING_OUTLINE_COST = 10;
const QUALITY_DEFICIT_COST = 15;

// Grids and step plots form large hollow squares and plus signs, so those must be nearly complete.
// The cost is per unit of missing outline and per base sample of width beyond the minimum.
const GRID_SHAPE_COST = 2;
const GRID_SHAPE_NAMES = ['square', 'plus'];
const MIN_GRID_SHAPE_WIDTH = 14;

// A tiny marker may be a dot of a dotted line. The cost is per base sample below this width.
const DOT_COST = 2;
const MAX_DOT_WIDTH = 6;

// A line costs as much as a marker with half of its outline missing, so a marker on a line wins.
export const LINE_COST = 5.5;
const DIVERGING_EDGES_COST = 15;

// Cost per unit of log(strongest ink in reach / this ink), beyond what series differ by.
const WEAK_INK_COST = 4;
const MAX_SERIES_STRENGTH_RATIO = 1.8;

// Grid lines and axes are grey, and within about 6° of horizontal or vertical.
const MAX_GRID_SLOPE = 0.1;

// Text is isolated ink this many times broader than its strokes. A dash is only as broad as itself.
const MIN_TEXT_BREADTH_RATIO = 2.5;

// Part of a letter fits an outline no better than this.
const MAX_TEXT_QUALITY = 0.8;

// The width in samples that the thinnest stroke has after resampling.
const MIN_STROKE_WIDTH = 1.3;

function computeMarkerCost({ shape, quality, qualityDeficit, fill, sizePx }, baseSampleSizePx) {
  const width = sizePx / baseSampleSizePx;
  const openness = shape.isCross ? 1 : 1 - fill;
  const gridShapeCost = GRID_SHAPE_NAMES.includes(shape.name)
    ? GRID_SHAPE_COST * openness * Math.max(0, width - MIN_GRID_SHAPE_WIDTH)
    : 0;
  const dotCost = shape.isCross ? 0 : DOT_COST * Math.max(0, MAX_DOT_WIDTH - width);
  const outlineCost = (MISSING_OUTLINE_COST + gridShapeCost) * (1 - quality);
  return outlineCost + QUALITY_DEFICIT_COST * qualityDeficit + dotCost;
}

function computeShapeCost(candidate, baseSampleSizePx) {
  return candidate.shape
    ? computeMarkerCost(candidate, baseSampleSizePx)
    : LINE_COST + DIVERGING_EDGES_COST * (1 - candidate.parallelism);
}

function isGridSection({ shape, normalX, normalY, parallelism, color }) {
  if (shape) {
    return false;
  }
  // Next to a junction one edge is skewed, which turns the normal by half the angle between them.
  const skewSine = Math.sqrt(Math.abs(1 - parallelism) / 2);
  return Math.abs(normalX * normalY) < MAX_GRID_SLOPE + skewSine && isGrey(color);
}

function isTextSection({ sizePx }, { patch, breadth }) {
  return breadth > MIN_TEXT_BREADTH_RATIO * Math.max(MIN_STROKE_WIDTH, sizePx / patch.sampleSizePx);
}

function findTextComponents(sections, findComponent) {
  const textComponents = new Set();
  for (const section of sections) {
    const component = findComponent(section.point);
    if (component && isTextSection(section, component)) {
      textComponents.add(component);
    }
  }
  return textComponents;
}

/** Returns the logarithm of the factor by which `candidate` is weaker than the data ink in reach. */
function computeWeakness(candidate, isGridLike, { maxStrength, dataLineWeight }) {
  const strengthRatio = maxStrength / candidate.color.strength;
  const ratio = isGridLike
    ? Math.max(strengthRatio, dataLineWeight / getLineWeight(candidate))
    : Math.max(1, strengthRatio / MAX_SERIES_STRENGTH_RATIO);
  return Math.log(ratio);
}

/** Returns { candidate, inkCost, isGridLike, isTextLike } for each of `candidates`. */
export function rateCandidates(candidates, { base, overview }) {
  const sections = candidates.filter(candidate => !candidate.shape);
  const dataSections = sections.filter(section => !isGridSection(section));
  const dataInk = {
    maxStrength: Math.max(...candidates.map(candidate => candidate.color.strength)),
    dataLineWeight: computeMedian(dataSections.map(getLineWeight)) ?? 0,
  };
  const findComponent = createComponentFinder(overview);
  const textComponents = findTextComponents(sections, findComponent);
  return candidates.map(candidate => {
    const isGridLike = isGridSection(candidate);
    const mayBeText =
      textComponents.size > 0 && (!candidate.shape || candidate.quality < MAX_TEXT_QUALITY);
    const isTextLike = mayBeText && textComponents.has(findComponent(candidate.point));
    const inkCost =
      computeShapeCost(candidate, base.sampleSizePx) +
      WEAK_INK_COST * computeWeakness(candidate, isGridLike, dataInk);
    return { candidate, inkCost, isGridLike, isTextLike };
  });
}
