import { memo } from 'react';
import { Path } from 'react-native-svg';
import { SvgLayer } from '../../../components/ImageCanvas/SvgLayer';
import { SvgTag, measureTagWidth } from '../../../components/ImageCanvas/SvgTag';
import {
  clampToContent,
  clampValue,
  toContentPoint,
  toScreenPoint,
} from '../../../components/ImageCanvas/viewport';
import { CANVAS_COLORS } from '../../../components/theme/colors';
import { TICK_FONT_SIZE, computeCalibrationTicks } from './calibrationTicks';

const TICK_LENGTH_DP = 7;

// A zoomed-in view keeps the ticks this far inside its edges.
const EDGE_INSET_DP = 40;

/**
 * The ticks that the calibration `axes` implies, with their values, on the inner side of the axes so
 * that they can be compared with the printed labels outside. `hasGrid` extends them over the image.
 */
export const CalibrationOverlay = memo(function CalibrationOverlay({
  axes,
  imageSize,
  viewport,
  size,
  hasGrid = false,
}) {
  const first = clampToContent(toContentPoint(viewport, { xDp: 0, yDp: 0 }), imageSize);
  const last = clampToContent(
    toContentPoint(viewport, { xDp: size.width, yDp: size.height }),
    imageSize,
  );
  const computeAxisTicks = (axis, startPx, endPx) =>
    computeCalibrationTicks(axis, { startPx, endPx, dpPerPixel: viewport.scale }).map(tick => ({
      ...tick,
      ...toScreenPoint(viewport, tick.pixel, tick.pixel),
    }));
  const xTicks = computeAxisTicks(axes.x, first.cx, last.cx);
  const yTicks = computeAxisTicks(axes.y, first.cy, last.cy);

  const origin = toScreenPoint(viewport, axes.y.p1.px, axes.x.p1.py);
  const axisXDp = clampValue(origin.xDp, 0, size.width - EDGE_INSET_DP);
  const axisYDp = clampValue(origin.yDp, EDGE_INSET_DP, size.height);
  const buildLinesPath = (start, end) =>
    [
      ...xTicks.map(({ xDp }) => `M${xDp} ${start.yDp}V${end.yDp}`),
      ...yTicks.map(({ yDp }) => `M${start.xDp} ${yDp}H${end.xDp}`),
    ].join('');
  const tickPath = buildLinesPath(
    { xDp: axisXDp, yDp: axisYDp },
    { xDp: axisXDp + TICK_LENGTH_DP, yDp: axisYDp - TICK_LENGTH_DP },
  );
  const gridPath = buildLinesPath(
    toScreenPoint(viewport, first.cx, first.cy),
    toScreenPoint(viewport, last.cx, last.cy),
  );

  const createTag = (text, xDp, yDp) => ({ text, center: { xDp, yDp } });
  const measureHalfWidth = text => measureTagWidth(text, TICK_FONT_SIZE) / 2;
  const xTags = xTicks.map(({ label, xDp }) => createTag(label, xDp, axisYDp - 2 * TICK_LENGTH_DP));
  const overlapsXTag = ({ text, center }) =>
    xTags.some(
      xTag =>
        Math.abs(xTag.center.yDp - center.yDp) < 2 * TICK_LENGTH_DP - 1 &&
        Math.abs(xTag.center.xDp - center.xDp) <
          measureHalfWidth(xTag.text) + measureHalfWidth(text),
    );
  const yTags = yTicks
    .map(({ label, yDp }) =>
      createTag(label, axisXDp + TICK_LENGTH_DP + measureHalfWidth(label), yDp),
    )
    .filter(tag => !overlapsXTag(tag));

  return (
    <SvgLayer size={size}>
      {hasGrid && <Path d={gridPath} stroke={CANVAS_COLORS.grid} strokeWidth={0.75} />}
      <Path d={tickPath} stroke={CANVAS_COLORS.tick} strokeWidth={1.5} />
      {[...xTags, ...yTags].map((tag, index) => (
        <SvgTag
          key={index}
          fontSize={TICK_FONT_SIZE}
          fill={CANVAS_COLORS.tickTag}
          color={CANVAS_COLORS.mark}
          {...tag}
        />
      ))}
    </SvgLayer>
  );
});
