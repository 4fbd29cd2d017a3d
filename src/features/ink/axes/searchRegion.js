/**
 * Returns the bounding rectangle {x, y, w, h} of `points`, enlarged on each side by
 * `marginFraction` of its longer side and limited to `bitmap`.
 */
export function computeSearchRegion(bitmap, points, marginFraction) {
  const xs = points.map(point => point[0]);
  const ys = points.map(point => point[1]);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const margin = marginFraction * Math.max(right - left, bottom - top);
  const x = Math.max(0, left - margin);
  const y = Math.max(0, top - margin);
  return {
    x,
    y,
    w: Math.min(bitmap.width, right + margin) - x,
    h: Math.min(bitmap.height, bottom + margin) - y,
  };
}
