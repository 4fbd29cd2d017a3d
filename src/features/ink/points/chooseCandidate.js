import { isGrey } from './inkColor';
import { measureDistancePx } from './inkPatch';
import { computeStyleMismatch, isSameStyle } from './inkStyle';

// The costs of ink that looks like a grid line or like text. Step plots and dashed curves can too,
// so both shrink as the series's own style becomes known.
const GRID_COST = 1.5;
const TEXT_COST = 3;

// Grey ink below these strengths is not clear ink, unless the series has been placed on such ink.
const MIN_GREY_STRENGTH = 0.18;
const MIN_GRID_LIKE_STRENGTH = 0.35;

// The reach is three standard deviations of a finger's slip.
const REACH_DEVIATIONS = 3;

// When zoomed in, a tap anywhere on a wide marker or line means its centre, so the distance is
// judged against this fraction of the width if the reach is shorter.
const MIN_REACH_PER_WIDTH = 0.7;

// The most that another style can cost, per vote for the series's style. A style that rests on few
// or ambiguous points then gives way to taps that are clearly on other ink.
const MAX_MISMATCH_PER_VOTE = 6;

// The cost of a line that does not continue smoothly from the last point, and the sine of the
// angle at which half of it applies.
const KINK_COST = 2;
const KINK_SINE = 0.25;

/** On a circular arc, the normal at one end is the other end's, mirrored across the chord. */
function computeKinkCost(section, previous) {
  const distancePx = measureDistancePx(section.point, previous.point) || 1;
  const chordX = (section.point.px - previous.point.px) / distancePx;
  const chordY = (section.point.py - previous.point.py) / distancePx;
  const alongChord = previous.normalX * chordX + previous.normalY * chordY;
  const expectedX = previous.normalX - 2 * alongChord * chordX;
  const expectedY = previous.normalY - 2 * alongChord * chordY;
  const sine = expectedX * section.normalY - expectedY * section.normalX;
  return (KINK_COST * sine * sine) / (sine * sine + KINK_SINE * KINK_SINE);
}

function computeSeriesCost(candidate, { style, votes, latest }) {
  const maxMismatch = MAX_MISMATCH_PER_VOTE * votes;
  const styleCost = maxMismatch * Math.tanh(computeStyleMismatch(candidate, style) / maxMismatch);
  const continuesLine = latest && !latest.shape && !candidate.shape;
  return styleCost + (continuesLine ? computeKinkCost(candidate, latest) : 0);
}

function computeDistanceCost(candidate, point, reachPx) {
  const deviationPx = Math.max(reachPx, candidate.sizePx * MIN_REACH_PER_WIDTH) / REACH_DEVIATIONS;
  return (measureDistancePx(candidate.point, point) / deviationPx) ** 2 / 2;
}

function isClearInk({ candidate, isGridLike }, seriesInk) {
  const { color } = candidate;
  return (
    color.strength >= (isGridLike ? MIN_GRID_LIKE_STRENGTH : MIN_GREY_STRENGTH) ||
    !isGrey(color) ||
    (seriesInk !== null && isSameStyle(candidate, seriesInk.style))
  );
}

/** Returns the rated candidate that a tap at `point` most likely means, or null if none is clear. */
export function chooseCandidate(ratings, { point, reachPx, seriesInk }) {
  const votes = seriesInk?.votes ?? 0;
  const clearRatings = ratings.filter(rating => isClearInk(rating, seriesInk));
  let best = null;
  let minCost = Infinity;
  for (const { candidate, inkCost, isGridLike, isTextLike } of clearRatings) {
    const clutterCost = ((isGridLike ? GRID_COST : 0) + (isTextLike ? TEXT_COST : 0)) / (1 + votes);
    let cost = inkCost + clutterCost + computeDistanceCost(candidate, point, reachPx);
    // The series's cost is the slow part and is never negative, so losers can do without it.
    if (seriesInk && cost < minCost) {
      cost += computeSeriesCost(candidate, seriesInk);
    }
    if (cost < minCost) {
      best = candidate;
      minCost = cost;
    }
  }
  return best;
}
