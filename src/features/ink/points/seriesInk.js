import { computeSum, findMaxBy } from '../statistics';
import { findCandidates } from './findCandidates';
import { measureHueDistance } from './inkColor';
import { measureDistancePx } from './inkPatch';
import { computeStyleMismatch, mergeStyles } from './inkStyle';
import { getFigureReachPx } from './patchPyramid';

// Enough recent points to outvote a few on the wrong ink.
const SAMPLED_POINT_COUNT = 7;

// Standard deviation of a placed point from the centre of its ink, and the largest gap between
// them, as fractions of the unzoomed reach.
const PLACEMENT_SPREAD = 0.08;
const MAX_PLACEMENT_GAP = 0.15;

// Styles with a lower mismatch are the same series. It is below the cost of another shape.
const MAX_SAME_STYLE_MISMATCH = 3.9;

// Other ink is a rival if it is clearly of another style and at most this much less likely as data.
const MIN_RIVAL_MISMATCH = 5;
const RIVAL_COST_MARGIN = 1;

// The vote of a point that has a rival in reach, and so may have landed on the wrong ink.
const AMBIGUOUS_VOTE = 0.35;

const observationCache = new WeakMap();

/** Returns the candidate under `point` and the weight of its vote, or null on blank paper. */
function observeInk(bitmap, point) {
  const reachPx = getFigureReachPx(bitmap);
  const candidates = findCandidates(bitmap, point, reachPx);
  const ink = findMaxBy(
    candidates.filter(candidate => candidate.gapPx <= MAX_PLACEMENT_GAP * reachPx),
    candidate => {
      const deviation =
        measureDistancePx(candidate.point, point) /
        (PLACEMENT_SPREAD * (reachPx + candidate.sizePx));
      return -candidate.inkCost - deviation ** 2 / 2;
    },
  );
  if (!ink) {
    return null;
  }
  const hasRival = candidates.some(
    other =>
      other.inkCost <
        Math.max(ink.inkCost, measureHueDistance(other.color, ink.color) > 0.25 ? 5.5 : 3) +
          RIVAL_COST_MARGIN && computeStyleMismatch(other, ink) > MIN_RIVAL_MISMATCH,
  );
  return { ink, vote: hasRival ? AMBIGUOUS_VOTE : 1 };
}

function getObservation(bitmap, point) {
  if (observationCache.get(point)?.bitmap !== bitmap) {
    observationCache.set(point, { bitmap, observation: observeInk(bitmap, point) });
  }
  return observationCache.get(point).observation;
}

const countVotes = observations => computeSum(observations.map(({ vote }) => vote));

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
    observations.filter(other => computeStyleMismatch(other.ink, ink) < MAX_SAME_STYLE_MISMATCH),
  );
  const majority = findMaxBy(groups, countVotes);
  return {
    style: mergeStyles(majority.map(({ ink }) => ink)),
    votes: countVotes(majority),
    latest: majority.includes(observations[0]) ? observations[0].ink : null,
  };
}
