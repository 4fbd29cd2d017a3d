import { findMaxBy } from '../statistics';
import { findCandidates } from './findCandidates';
import { measureDistancePx } from './inkPatch';
import { computeHueMismatch, computeStyleMismatch, isSameStyle, mergeStyles } from './inkStyle';
import { getFigureReachPx, readPatchPyramid } from './patchPyramid';
import { LINE_COST, rateCandidates } from './rateCandidates';

// Enough recent points to outvote a few on the wrong ink.
const SAMPLED_POINT_COUNT = 7;

// Standard deviation of a placed point from the centre of its ink, and the largest gap between
// them, as fractions of the unzoomed reach.
const PLACEMENT_SPREAD = 0.08;
const MAX_PLACEMENT_GAP = 0.15;

// Other ink is a rival if it is clearly of another style and about as credible as a plain line.
const MIN_RIVAL_MISMATCH = 5;
const MAX_RIVAL_INK_COST = LINE_COST + 1;

// The vote of a point that has a rival in reach, and so may have landed on the wrong ink.
const AMBIGUOUS_VOTE = 0.35;

const observationCache = new WeakMap();

function isRival({ candidate, inkCost }, placed) {
  // A marker's line, and other outlines fitted to that marker, differ from it in everything but hue.
  const isCoincident = measureDistancePx(candidate.point, placed.point) < placed.sizePx / 2;
  const isHueDecisive = placed.shape && (!candidate.shape || isCoincident);
  const computeMismatch = isHueDecisive ? computeHueMismatch : computeStyleMismatch;
  return inkCost <= MAX_RIVAL_INK_COST && computeMismatch(candidate, placed) > MIN_RIVAL_MISMATCH;
}

/** Returns the candidate under `point` and whether it has a rival, or null on blank paper. */
function observeInk(bitmap, point) {
  const reachPx = getFigureReachPx(bitmap);
  const pyramid = readPatchPyramid(bitmap, point, reachPx);
  const ratings = rateCandidates(findCandidates(pyramid, reachPx), pyramid);
  const placed = findMaxBy(
    ratings.filter(({ candidate }) => candidate.gapPx <= MAX_PLACEMENT_GAP * reachPx),
    ({ candidate, inkCost }) => {
      const deviationPx = PLACEMENT_SPREAD * (reachPx + candidate.sizePx);
      return -inkCost - (measureDistancePx(candidate.point, point) / deviationPx) ** 2 / 2;
    },
  );
  if (!placed) {
    return null;
  }
  const isAmbiguous = ratings.some(rating => isRival(rating, placed.candidate));
  return { ink: placed.candidate, isAmbiguous };
}

function getObservation(bitmap, point) {
  if (observationCache.get(point)?.bitmap !== bitmap) {
    observationCache.set(point, { bitmap, observation: observeInk(bitmap, point) });
  }
  return observationCache.get(point).observation;
}

/** Ambiguous points are not independent evidence, since each steered the snap of the next. */
function countVotes(observations) {
  const ambiguousCount = observations.filter(observation => observation.isAmbiguous).length;
  return observations.length - ambiguousCount + AMBIGUOUS_VOTE * Math.sqrt(ambiguousCount);
}

/**
 * Returns the `seriesInk` argument of `snapPoint`, from a series's points in drawing order, or null
 * if no recent point is on ink. It holds the `style` that most of them share, the `votes` for it,
 * and `latest`: the candidate under the last point, if it has that style.
 */
export function describeSeriesInk(bitmap, seriesPoints) {
  // Latest first, so that the later style wins a tie.
  const observations = seriesPoints
    .slice(-SAMPLED_POINT_COUNT)
    .map(point => getObservation(bitmap, point))
    .filter(Boolean)
    .reverse();
  if (observations.length === 0) {
    return null;
  }
  const groups = observations.map(({ ink }) =>
    observations.filter(other => isSameStyle(other.ink, ink)),
  );
  const majority = findMaxBy(groups, countVotes);
  return {
    style: mergeStyles(majority.map(({ ink }) => ink)),
    votes: countVotes(majority),
    latest: majority.includes(observations[0]) ? observations[0].ink : null,
  };
}
