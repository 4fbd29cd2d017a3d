// Recovers the perspective along an axis from its ticks, which are regular on the page.
import { computeMean, findMaxBy } from '../statistics';
import { LineFit } from './lineFit';

const LOG_INTERVALS = [1, 2, 3, 4, 5, 6, 7, 8, 9].map(digit => Math.log10((digit + 1) / digit));

function listRotations(values) {
  return values.map((_, index) => [...values.slice(index), ...values.slice(0, index)]);
}

// The repeating intervals between ticks: even, or a decade from any digit in either direction.
// Even spacing is first so that it wins a tie.
const INTERVAL_PATTERNS = [
  [1],
  ...listRotations(LOG_INTERVALS),
  ...listRotations([...LOG_INTERVALS].reverse()),
];

// Three ticks fit any perspective, so a fourth is needed to confirm it.
const PROJECTION_PARAMETER_COUNT = 3;
const MIN_MATCH_COUNT = PROJECTION_PARAMETER_COUNT + 1;
// Of the axis. A shorter run of ticks extrapolates poorly.
const MIN_SPAN_FRACTION = 0.5;
// A run starts from two of the first ticks; the others among them may be stray marks.
const SEED_TICK_COUNT = 7;
// How far a tick may be from its extrapolated position, as a fraction of the interval.
const MATCH_TOLERANCE = 0.15;
// Over a shorter part of the axis, the ticks' errors exceed the effect of perspective.
const MIN_PROJECTIVE_SPAN_FRACTION = 0.2;
// Blur merges the last minor ticks of a decade.
const MAX_CONSECUTIVE_MISSES = 3;

/**
 * Fits position = (slope × value + intercept) / (1 + curvature × value) to `matches` by least
 * squares. Returns the residuals and the convergence, which is 1 / the position of infinite values.
 */
function fitProjection(matches) {
  const fitAgainstValue = getY =>
    new LineFit(matches.map(match => ({ x: match.value, y: getY(match) })));
  // position + curvature × value × position is linear in value: remove the linear part of each
  // term, and regress one remainder on the other.
  const positionFit = fitAgainstValue(({ position }) => position);
  const productFit = fitAgainstValue(({ position, value }) => position * value);
  const remainders = matches.map(({ position, value }) => ({
    x: position * value - productFit.predictY(value),
    y: position - positionFit.predictY(value),
  }));
  const curvature = -new LineFit(remainders).slope;
  return {
    convergence: curvature / (positionFit.slope + curvature * productFit.slope),
    residuals: remainders.map(({ x, y }) => Math.abs(y + curvature * x)),
  };
}

/** Returns the expected distance per unit of value from the last of `matches` to `value`. */
function extrapolateScale(matches, value) {
  const first = matches[0];
  const middle = matches[(matches.length - 1) >> 1];
  const last = matches[matches.length - 1];
  const measureInverseScale = match =>
    (last.value - match.value) / (last.position - match.position);
  if (middle === first || last.position - first.position < MIN_PROJECTIVE_SPAN_FRACTION) {
    return 1 / measureInverseScale(first);
  }
  // Under a projection, the inverse scale between a fixed tick and another is linear in its value.
  const points = [first, middle].map(match => ({ x: match.value, y: measureInverseScale(match) }));
  return 1 / new LineFit(points).predictY(value);
}

/** Assigns values to the ticks that continue `intervals` from the two ticks at `seedIndices`. */
function matchPattern(positions, intervals, [firstIndex, secondIndex]) {
  const matches = [
    { position: positions[firstIndex], value: 0, step: 0 },
    { position: positions[secondIndex], value: intervals[0], step: 1 },
  ];
  let index = secondIndex;
  let last = matches[1];
  let { value } = last;
  for (let step = 2; step - last.step <= MAX_CONSECUTIVE_MISSES + 1; step++) {
    const interval = intervals[(step - 1) % intervals.length];
    value += interval;
    const scale = extrapolateScale(matches, value);
    const expected = last.position + scale * (value - last.value);
    while (Math.abs(positions[index + 1] - expected) < Math.abs(positions[index] - expected)) {
      index += 1;
    }
    if (Math.abs(positions[index] - expected) <= MATCH_TOLERANCE * scale * interval) {
      last = { position: positions[index], value, step };
      matches.push(last);
    }
  }
  return matches;
}

/** Drops the worst of `matches` until the rest fit. Returns { convergence, score } or null. */
function evaluateMatches(matches, tolerance) {
  const first = matches[0];
  const last = matches[matches.length - 1];
  const missCount = last.step - first.step + 1 - matches.length;
  const score = matches.length - missCount;
  if (score < MIN_MATCH_COUNT || last.position - first.position < MIN_SPAN_FRACTION) {
    return null;
  }
  const { convergence, residuals } = fitProjection(matches);
  const maxResidual = Math.max(...residuals);
  // The fit absorbs most of the error of a few ticks.
  const residualShare = Math.sqrt(1 - PROJECTION_PARAMETER_COUNT / matches.length);
  if (maxResidual <= residualShare * tolerance) {
    return { convergence, score: score - computeMean(residuals) / tolerance };
  }
  return evaluateMatches(
    matches.filter((_, index) => residuals[index] < maxResidual),
    tolerance,
  );
}

/**
 * Returns the convergence (1 / the position of the vanishing point) under which the ticks at the
 * ascending `positions` are evenly or logarithmically spaced, or null if there is none. Positions
 * and `tolerance` are fractions of the axis.
 */
export function estimateTickConvergence(positions, { tolerance, maxConvergence }) {
  const seedCount = Math.min(SEED_TICK_COUNT, positions.length);
  const fits = [];
  for (const intervals of INTERVAL_PATTERNS) {
    for (let first = 0; first < seedCount; first++) {
      for (let second = first + 1; second < seedCount; second++) {
        fits.push(evaluateMatches(matchPattern(positions, intervals, [first, second]), tolerance));
      }
    }
  }
  const plausibleFits = fits.filter(fit => fit && Math.abs(fit.convergence) <= maxConvergence);
  return findMaxBy(plausibleFits, fit => fit.score)?.convergence ?? null;
}
