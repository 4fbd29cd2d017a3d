import { chooseCandidate } from './chooseCandidate';
import { findCandidates } from './findCandidates';
import { locateValue } from './locateValue';
export { describeSeriesInk } from './seriesInk';
export function snapPoint(bitmap, { point, reachPx, seriesInk }) {
  const markerStyle = seriesInk?.style.shape ? seriesInk.style : null;
  const candidates = findCandidates(bitmap, point, reachPx, markerStyle);
  const chosen = chooseCandidate(candidates, { point, reachPx, seriesInk });
  return chosen && locateValue(chosen, candidates, seriesInk?.style);
}
