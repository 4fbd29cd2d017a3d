import { memo } from 'react';
import { Path } from 'react-native-svg';
import { SvgLayer } from '../../../components/ImageCanvas/SvgLayer';
import { SvgTag, measureTag } from '../../../components/ImageCanvas/SvgTag';
import {
  clampToContent,
  clampValue,
  toContentPoint,
  toScreenPoint,
} from '../../../components/ImageCanvas/viewport';
import { CANVAS_COLORS } from '../../../components/theme/colors';
import { TICK_FONT_SIZE, computeCalibrationTicks } from './calibrationTicks';

const TICK_LENGTH_DP = 7;

/** Returns the tag of `label` whose `alignment` point, as fractions of its size, is at `position`. */
function createTag(label, position, [alignX, alignY], canvasSize) {
  const { width, height } = measureTag(label, TICK_FONT_SIZE);
  const left = clampValue(position.xDp - alignX * width, 0, canvasSize.width - width);
  const top = clampValue(position.yDp - alignY * height, 0, canvasSize.height - height);
  return { text: label, width, height, center: { xDp: left + width / 2, yDp: top + height / 2 } };
}

function areOverlapping(first, second) {
  return (
    2 * Math.abs(first.center.xDp - second.center.xDp) < first.width + second.width - 1 &&
    2 * Math.abs(first.center.yDp - second.center.yDp) < first.height + second.height - 1
  );
}

/** Puts the tags along two lines through `corner`: above and right of them if `isInside`. */
function layOutTags({ xTicks, yTicks }, corner, isInside, canvasSize) {
  const xTags = xTicks.map(({ label, xDp }) =>
    createTag(label, { ...corner, xDp }, [0.5, isInside ? 1 : 0], canvasSize),
  );
  const yTags = yTicks.map(({ label, yDp }) =>
    createTag(label, { ...corner, yDp }, [isInside ? 0 : 1, 0.5], canvasSize),
  );
  return [...xTags, ...yTags.filter(yTag => !xTags.some(xTag => areOverlapping(xTag, yTag)))];
}

function buildTickLinesPath({ xTicks, yTicks }, start, end) {
  return [
    ...xTicks.map(({ xDp }) => `M${xDp} ${start.yDp}V${end.yDp}`),
    ...yTicks.map(({ yDp }) => `M${start.xDp} ${yDp}H${end.xDp}`),
  ].join('');
}

/**
 * The ticks that the calibration `axes` implies, with their values. With `isForChecking` they extend
 * into a grid and the values face the printed ones across the axes. Otherwise the values sit at the
 * image's edges, where they hide no data.
 */
export const CalibrationOverlay = memo(function CalibrationOverlay({
  axes,
  imageSize,
  viewport,
  size,
  isForChecking = false,
}) {
  const [first, last] = [
    { xDp: 0, yDp: 0 },
    { xDp: size.width, yDp: size.height },
  ].map(corner => clampToContent(toContentPoint(viewport, corner), imageSize));
  const computeScreenTicks = (axis, startPx, endPx) =>
    computeCalibrationTicks(axis, { startPx, endPx, dpPerPixel: viewport.scale }).map(
      ({ label, pixel }) => ({
        label,
        ...toScreenPoint(viewport, pixel, pixel),
      }),
    );
  const ticks = {
    xTicks: computeScreenTicks(axes.x, first.cx, last.cx),
    yTicks: computeScreenTicks(axes.y, first.cy, last.cy),
  };

  const origin = toScreenPoint(viewport, axes.y.p1.px, axes.x.p1.py);
  const tickEnd = { xDp: origin.xDp + TICK_LENGTH_DP, yDp: origin.yDp - TICK_LENGTH_DP };
  const bottomLeft = toScreenPoint(viewport, first.cx, last.cy);
  const topRight = toScreenPoint(viewport, last.cx, first.cy);
  const tags = layOutTags(ticks, isForChecking ? tickEnd : bottomLeft, isForChecking, size);

  return (
    <SvgLayer size={size}>
      {isForChecking && (
        <Path
          d={buildTickLinesPath(ticks, bottomLeft, topRight)}
          stroke={CANVAS_COLORS.grid}
          strokeWidth={0.75}
        />
      )}
      <Path
        d={buildTickLinesPath(ticks, origin, tickEnd)}
        stroke={CANVAS_COLORS.tick}
        strokeWidth={1.5}
      />
      {tags.map(({ text, center }, index) => (
        <SvgTag
          key={index}
          text={text}
          center={center}
          fontSize={TICK_FONT_SIZE}
          fill={CANVAS_COLORS.tickTag}
          color={CANVAS_COLORS.mark}
        />
      ))}
    </SvgLayer>
  );
});
