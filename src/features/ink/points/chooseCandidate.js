import { isGridLike } from './findCandidates';
import { measureDistancePx } from './inkPatch';
import { computeStyleMismatch } from './inkStyle';

const GRID_COST = 1.5;

// The reach is three standard deviations of a finger's slip.
const REACH_DEVIATIONS = 3;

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
  // When zoomed in, a tap anywhere on a wide marker or line means its centre.
  const deviationPx = Math.max(reachPx, candidate.sizePx) / REACH_DEVIATIONS;
  return (measureDistancePx(candidate.point, point) / deviationPx) ** 2 / 2;
}

/** Returns the candidate that a tap at `point` most likely means, or null if there is none. */
export function chooseCandidate(candidates, { point, reachPx, seriesInk }) {
  let best = null;
  let minCost = Infinity;
  for (const candidate of candidates) {
    let cost = candidate.inkCost + computeDistanceCost(candidate, point, reachPx);
    if (isGridLike(candidate)) cost += GRID_COST / (1 + (seriesInk?.votes ?? 0));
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
