// A style is what the candidates of one series share: { color, sizePx, shape }, and for a marker
// also { fill, relativeDeformation }. A candidate is itself a style.
import { computeMedian } from '../statistics';
import { measureHueDistance } from './inkColor';

// For each property, how much it varies within one series, and how much a larger difference counts.
// Strength and size are compared as logarithms of ratios.
const HUE = { spread: 0.1, weight: 3 };
const STRENGTH = { spread: 0.45, weight: 3 };
const LINE_WEIGHT = { spread: 0.2, weight: 1.5 };
const MARKER_SIZE = { spread: 0.08, weight: 1 };
const MARKER_FILL = { spread: 0.3, weight: 2 };

const OTHER_SHAPE_COST = 4;
const MARKER_VERSUS_LINE_COST = 6;

/** A heavy-tailed cost: overlapping ink can put any one property far off. */
function computeDifferenceCost(difference, { spread, weight }) {
  return weight * Math.log(1 + (difference * difference) / (spread * spread));
}

/** Resampling trades a thin line's strength for width, but keeps this product of the two. */
export function getLineWeight({ sizePx, color }) {
  return sizePx * color.strength;
}

function computeFormMismatch(first, second) {
  if (first.shape && second.shape) {
    return (
      (first.shape === second.shape ? 0 : OTHER_SHAPE_COST) +
      computeDifferenceCost(Math.log(first.sizePx / second.sizePx), MARKER_SIZE) +
      computeDifferenceCost(first.fill - second.fill, MARKER_FILL)
    );
  }
  if (first.shape || second.shape) {
    return MARKER_VERSUS_LINE_COST;
  }
  const weightRatio = getLineWeight(first) / getLineWeight(second);
  return computeDifferenceCost(Math.log(weightRatio), LINE_WEIGHT);
}

export function computeHueMismatch(first, second) {
  return computeDifferenceCost(measureHueDistance(first.color, second.color), HUE);
}

/** Returns the cost of taking two styles for the same series: 0 if they are equal. */
export function computeStyleMismatch(first, second) {
  return (
    computeHueMismatch(first, second) +
    computeDifferenceCost(Math.log(first.color.strength / second.color.strength), STRENGTH) +
    computeFormMismatch(first, second)
  );
}

/** Styles that are the same also have the same shape. */
export function isSameStyle(first, second) {
  return computeStyleMismatch(first, second) < OTHER_SHAPE_COST;
}

function computeMedians(items, keys) {
  return Object.fromEntries(keys.map(key => [key, computeMedian(items.map(item => item[key]))]));
}

/** Returns the median of `styles`, which all have the same shape. */
export function mergeStyles(styles) {
  const { shape } = styles[0];
  const colors = styles.map(style => style.color);
  return {
    shape,
    color: computeMedians(colors, ['red', 'green', 'blue', 'strength']),
    ...computeMedians(styles, shape ? ['sizePx', 'fill', 'relativeDeformation'] : ['sizePx']),
  };
}
