import { chooseCandidate } from './chooseCandidate';
import { findCandidates } from './findCandidates';
import { locateValue } from './locateValue';
import { readPatchPyramid } from './patchPyramid';
import { rateCandidates } from './rateCandidates';

export { describeSeriesInk } from './seriesInk';

/**
 * Returns the centre { px, py } of the marker or line that a tap at the working `point` means, or
 * null if there is no clear ink within `reachPx` of it. A marker counts if its ink is in reach or
 * surrounds the tap, even if its centre is farther. `seriesInk` is from `describeSeriesInk`.
 */
export function snapPoint(bitmap, { point, reachPx, seriesInk = null }) {
  const seriesStyle = seriesInk?.style;
  const pyramid = readPatchPyramid(bitmap, point, reachPx);
  const candidates = findCandidates(pyramid, reachPx, seriesStyle);
  const ratings = rateCandidates(candidates, pyramid);
  const chosen = chooseCandidate(ratings, { point, reachPx, seriesInk });
  return chosen && locateValue(chosen, candidates, seriesStyle);
}
