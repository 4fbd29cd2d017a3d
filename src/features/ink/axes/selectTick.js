// Decides which of the ticks near a tap the user meant.
import { findMaxBy } from '../statistics';

// A tick at the limit of the reach loses this fraction of its weight: enough to separate equal
// ticks, and too little for a minor tick to outrank a major one.
const DISTANCE_PENALTY = 0.25;
// A coloured stroke on an axis is more often a curve or a marker than a tick.
const COLORED_WEIGHT_RATIO = 0.25;
// Ticks of one rank have at least this fraction of each other's weight.
const MIN_PEER_WEIGHT_RATIO = 0.7;
// A major tick has at least this fraction of the frame's contrast.
const MIN_MAJOR_CONTRAST_RATIO = 0.4;
// A tap that is this much nearer a corner than a tick, in squared reaches, means the corner.
const DECISIVE_DISTANCE_MARGIN = 0.55;

function scoreTick({ weight, isColored, offset }) {
  return weight * (isColored ? COLORED_WEIGHT_RATIO : 1) * (1 - DISTANCE_PENALTY * offset ** 2);
}

/**
 * Returns whether `tick` is a major one, and so the corner beside it has no label. Minor ticks
 * repeat at about their distance from the corner, and major ticks are never that dense.
 */
function isMajorBesideCorner(tick, corner, ticks) {
  const peerDistance = 2 * Math.abs(corner.offset - tick.offset);
  const hasPeer = ticks.some(
    other =>
      other !== tick &&
      other !== corner &&
      other.weight >= MIN_PEER_WEIGHT_RATIO * tick.weight &&
      Math.abs(other.offset - tick.offset) <= peerDistance,
  );
  return !hasPeer && !tick.isColored && tick.contrast >= MIN_MAJOR_CONTRAST_RATIO * corner.contrast;
}

/**
 * Returns the most important of `ticks` within reach, or null: a major tick, else a corner, else a
 * minor tick. Each has an `offset`, its signed distance from the tap along the axis in reaches.
 */
export function selectTick(ticks) {
  const candidates = ticks.filter(tick => tick.isInReach);
  const corner = findMaxBy(
    candidates.filter(tick => tick.isCorner),
    tick => tick.contrast,
  );
  const best = findMaxBy(
    candidates.filter(tick => tick !== corner),
    scoreTick,
  );
  if (!corner || !best) {
    return corner ?? best;
  }
  const isTapOnCorner = best.offset ** 2 - corner.offset ** 2 > DECISIVE_DISTANCE_MARGIN;
  return !isTapOnCorner && isMajorBesideCorner(best, corner, ticks) ? best : corner;
}
