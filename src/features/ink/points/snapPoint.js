import { composeMatrices, createScaling, createTranslation } from '../../measure/matrix';

const PATCH_RADIUS = 16;
const PATCH_SIZE = 2 * PATCH_RADIUS + 1;
const MIN_CONTRAST = 40;

/** Returns the `seriesInk` argument of `snapPoint` for a series with the given points. */
export function describeSeriesInk() {
  return null;
}

/** Returns the position of the strongest ink within `reachPx` of `point`, or null. */
export function snapPoint(bitmap, { point, reachPx }) {
  const scale = PATCH_RADIUS / reachPx;
  const matrix = composeMatrices(
    createTranslation(-point.px, -point.py),
    createScaling(scale),
    createTranslation(PATCH_SIZE / 2, PATCH_SIZE / 2),
  );
  const { data } = bitmap.readPatch({ matrix, width: PATCH_SIZE, height: PATCH_SIZE });
  const levels = Array.from(
    { length: PATCH_SIZE ** 2 },
    (_, index) => (data[4 * index] + data[4 * index + 1] + data[4 * index + 2]) / 3,
  );
  const background = Float32Array.from(levels).sort()[levels.length >> 1];
  let maxContrast = MIN_CONTRAST;
  let snapped = null;
  levels.forEach((level, index) => {
    const x = (index % PATCH_SIZE) - PATCH_RADIUS;
    const y = Math.floor(index / PATCH_SIZE) - PATCH_RADIUS;
    const contrast = Math.abs(level - background);
    if (Math.hypot(x, y) <= PATCH_RADIUS && contrast > maxContrast) {
      maxContrast = contrast;
      snapped = { px: point.px + x / scale, py: point.py + y / scale };
    }
  });
  return snapped;
}
