import { computeBoundingRect, createFullRect, intersectRects } from '../../measure/geometry';

/**
 * Returns the bounding rectangle {x, y, w, h} of `points`, enlarged on each side by
 * `marginFraction` of its longer side and limited to `bitmap`.
 */
export function computeSearchRegion(bitmap, points, marginFraction) {
  const { x, y, w, h } = computeBoundingRect(points);
  const margin = marginFraction * Math.max(w, h);
  const enlarged = { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
  return intersectRects(enlarged, createFullRect(bitmap));
}
