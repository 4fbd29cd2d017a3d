import { DIGIT_WIDTH_EM } from '../../../components/theme/tokens';
import { createAxisMapping, getAxisPixel } from '../../measure/calibration';
import { computeTicks } from '../../measure/ticks';

export const TICK_FONT_SIZE = 10;
const MIN_TICK_SPACING_DP = { x: 56, y: 40 };

// Keeps the ticks at the anchors themselves, despite rounding.
const ANCHOR_MARGIN_PX = 1;

/**
 * Returns the { label, pixel } of round ticks between the anchors of the valid `axis`, for the
 * visible working pixels from `startPx` to `endPx` at a zoom of `dpPerPixel`.
 */
export function computeCalibrationTicks(axis, { startPx, endPx, dpPerPixel }) {
  const anchorPixels = [axis.p1, axis.p2].map(anchor => getAxisPixel(axis, anchor));
  const firstPx = Math.max(startPx, Math.min(...anchorPixels) - ANCHOR_MARGIN_PX);
  const lastPx = Math.min(endPx, Math.max(...anchorPixels) + ANCHOR_MARGIN_PX);
  if (lastPx <= firstPx) {
    return [];
  }
  const { toValue, toPixel } = createAxisMapping(axis);
  const values = [toValue(firstPx), toValue(lastPx)];
  const ticks = computeTicks(
    axis.scale,
    { min: Math.min(...values), max: Math.max(...values) },
    {
      length: (lastPx - firstPx) * dpPerPixel,
      minSpacing: MIN_TICK_SPACING_DP[axis.kind],
      characterWidth: axis.kind === 'x' ? DIGIT_WIDTH_EM * TICK_FONT_SIZE : 0,
    },
  );
  return ticks.map(({ value, label }) => ({ label, pixel: toPixel(value) }));
}
