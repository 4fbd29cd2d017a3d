import { DIGIT_WIDTH_EM } from '../../../components/theme/tokens';
import { createAxisMapping } from '../../measure/calibration';
import { computeTicks } from '../../measure/ticks';

export const TICK_FONT_SIZE = 10;
const MIN_TICK_SPACING_DP = { x: 56, y: 40 };

/**
 * Returns the { label, pixel } of round ticks on the valid `axis` between two working pixels, spaced
 * for a zoom of `dpPerPixel`.
 */
export function computeCalibrationTicks(axis, { startPx, endPx, dpPerPixel }) {
  if (endPx <= startPx) {
    return [];
  }
  const { toValue, toPixel } = createAxisMapping(axis);
  const values = [toValue(startPx), toValue(endPx)];
  const ticks = computeTicks(
    axis.scale,
    { min: Math.min(...values), max: Math.max(...values) },
    {
      length: (endPx - startPx) * dpPerPixel,
      minSpacing: MIN_TICK_SPACING_DP[axis.kind],
      characterWidth: axis.kind === 'x' ? DIGIT_WIDTH_EM * TICK_FONT_SIZE : 0,
    },
  );
  return ticks.map(({ value, label }) => ({ label, pixel: toPixel(value) }));
}
