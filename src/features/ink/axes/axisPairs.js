import { findMaxBy } from '../statistics';
import { scoreLine } from './findLines';
import { intersectLines, measureFraction, measureSkewDeg } from './segment';

// A camera at 45° to the page skews a right angle by about this much.
const MAX_SKEW_DEG = 30;
// The fraction of its score that a pair loses at that skew.
const MAX_SKEW_PENALTY = 0.7;
// The skew that measurement and a scanner's feed leave in a right angle.
const RIGHT_ANGLE_TOLERANCE_DEG = 0.15;
// How far from its end, as a fraction of its length, an axis may meet the other one at a corner.
const CORNER_TOLERANCE = 0.1;
// Detached axes stop short of their intersection by up to this fraction of their length.
const MAX_GAP_FRACTION = 0.3;
// Lines that end at a corner, or meet at an exact right angle, are seldom data.
const CORNER_BONUS = 1.7;
const RIGHT_ANGLE_BONUS = 1.5;

/** For each line, how far beyond its nearer end it meets the other, as a fraction of its length. */
function measureGaps(first, second) {
  const intersection = intersectLines(first, second);
  return [first, second].map(line => Math.abs(measureFraction(line, intersection) - 0.5) - 0.5);
}

function canBeAxes(first, second) {
  return (
    Math.abs(measureSkewDeg(first, second)) <= MAX_SKEW_DEG &&
    measureGaps(first, second).every(gap => gap <= MAX_GAP_FRACTION)
  );
}

export function isRightAngle(first, second) {
  return Math.abs(measureSkewDeg(first, second)) <= RIGHT_ANGLE_TOLERANCE_DEG;
}

/** Returns whether both lines end where they meet. */
export function isCorner(first, second) {
  return (
    canBeAxes(first, second) &&
    measureGaps(first, second).every(gap => Math.abs(gap) <= CORNER_TOLERANCE)
  );
}

function scorePair([first, second]) {
  return (
    scoreLine(first) *
    scoreLine(second) *
    (1 - (MAX_SKEW_PENALTY * Math.abs(measureSkewDeg(first, second))) / MAX_SKEW_DEG) *
    (isCorner(first, second) ? CORNER_BONUS : 1) *
    (isRightAngle(first, second) ? RIGHT_ANGLE_BONUS : 1)
  );
}

/**
 * Returns the pairs of `lines` that may be a plot's axes, the likeliest first: the strongest pair
 * and, in case one of those is bold data, the strongest pair that forms a corner.
 */
export function listAxisPairs(lines) {
  const pairs = lines.flatMap((first, index) =>
    lines
      .slice(index + 1)
      .filter(second => canBeAxes(first, second))
      .map(second => [first, second]),
  );
  const cornerPairs = pairs.filter(pair => isCorner(...pair));
  const bestPairs = [pairs, cornerPairs].map(candidates => findMaxBy(candidates, scorePair));
  return [...new Set(bestPairs)].filter(pair => pair !== null);
}
