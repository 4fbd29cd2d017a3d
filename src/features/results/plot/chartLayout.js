import { scaleLinear, scaleLog } from 'd3-scale';
import { DIGIT_WIDTH_EM, SPACING } from '../../../components/theme/tokens';
import { SCALES, createAxisMapping } from '../../measure/calibration';
import { computeTicks } from '../../measure/ticks';

export const CHART_FONT_SIZE = 12;
export const CHARACTER_WIDTH_DP = DIGIT_WIDTH_EM * CHART_FONT_SIZE;
export const TICK_LABEL_GAP_DP = 6;
export const TITLE_STRIP_DP = 24;

const TICK_LABEL_STRIP_DP = 22;
const MIN_TICK_SPACING_DP = { x: 56, y: 44 };

// Keeps the markers at either end off the frame.
const DOMAIN_PADDING = 0.025;

function padExtent(axis, { min, max }) {
  const { transform, invert } = SCALES[axis.scale];
  const padding = DOMAIN_PADDING * (transform(max) - transform(min));
  return { min: invert(transform(min) - padding), max: invert(transform(max) + padding) };
}

/** Maps data to screen in the direction that `axis` has in the image, so it stays reversed. */
function createScale(axis, { min, max }, startDp, endDp) {
  const { toPixel } = createAxisMapping(axis);
  const range = toPixel(min) < toPixel(max) ? [startDp, endDp] : [endDp, startDp];
  return (axis.scale === 'log10' ? scaleLog : scaleLinear)([min, max], range);
}

/** Returns { frame, x, y }: the plot area's edges, and each axis's { scale, ticks }. */
export function computeChartLayout({ axes, extents, size }) {
  const xExtent = padExtent(axes.x, extents.x);
  const yExtent = padExtent(axes.y, extents.y);
  const measureLabel = ({ label }) => label.length * CHARACTER_WIDTH_DP;

  const top = SPACING.lg;
  const bottom = size.height - TICK_LABEL_STRIP_DP - TITLE_STRIP_DP;
  const yTicks = computeTicks(axes.y.scale, yExtent, {
    length: bottom - top,
    minSpacing: MIN_TICK_SPACING_DP.y,
    characterWidth: 0,
  });

  const left = TITLE_STRIP_DP + Math.max(0, ...yTicks.map(measureLabel)) + 2 * TICK_LABEL_GAP_DP;
  const xTicks = computeTicks(axes.x.scale, xExtent, {
    length: size.width - SPACING.lg - left,
    minSpacing: MIN_TICK_SPACING_DP.x,
    characterWidth: CHARACTER_WIDTH_DP,
  });
  const right = size.width - Math.max(SPACING.lg, ...xTicks.map(tick => measureLabel(tick) / 2));

  return {
    frame: { left, top, right, bottom },
    x: { scale: createScale(axes.x, xExtent, left, right), ticks: xTicks },
    y: { scale: createScale(axes.y, yExtent, top, bottom), ticks: yTicks },
  };
}
