import { findMaxBy } from '../statistics';
import { findTicks } from './findTicks';
import { DETAIL_STROKE_RADIUS_PX, computeDetailScale, createStripProjection } from './profiles';
import { interpolatePoint, measureDistance, measureFraction, measureOffset } from './segment';
import { traceLines } from './traceLines';

// Lengths are in pixels at the detail scale.
const CONTEXT_RADIUS_PX = 80;
const MIN_AXIS_LENGTH_PX = 52;
const MAX_AXIS_SLOPE = 0.15;
const MAX_TICK_LENGTH_PX = 20;
const EDGE_BONUS = 2;

function findAxisLine(bitmap, { tap, window, reachPx, scale }) {
  const halfHeight = Math.ceil(reachPx * scale) + 2 * DETAIL_STROKE_RADIUS_PX + 2;
  const lines = traceLines(bitmap, createStripProjection(window, { scale, halfHeight }), {
    strokeRadius: DETAIL_STROKE_RADIUS_PX,
    maxSlope: MAX_AXIS_SLOPE,
    minWidth: MIN_AXIS_LENGTH_PX,
  }).filter(line => Math.abs(measureOffset(line, tap)) <= reachPx);
  return findMaxBy(
    lines,
    line => line.contrast * line.coverage ** 2 * (line.kind === 'edge' ? EDGE_BONUS : 1),
  );
}

export function snapAnchor(workingBitmap, { point, reachPx, axisKind }) {
  const scale = computeDetailScale(workingBitmap.width, workingBitmap.height);
  const { px, py } = point;
  const tap = [px, py];
  const radius = CONTEXT_RADIUS_PX / scale;
  const window =
    axisKind === 'x'
      ? { start: [px - radius, py], end: [px + radius, py] }
      : { start: [px, py - radius], end: [px, py + radius] };
  const line = findAxisLine(workingBitmap, { tap, window, reachPx, scale });
  if (!line) return null;
  const axis = {
    ...line,
    start: interpolatePoint(line, measureFraction(line, window.start)),
    end: interpolatePoint(line, measureFraction(line, window.end)),
  };
  const ticks = findTicks(workingBitmap, axis, scale).map(tick => ({
    ...tick,
    point: interpolatePoint(axis, tick.fraction),
  }));
  const isCorner = tick =>
    tick.gridContrast > 0.5 * line.contrast &&
    [line.start, line.end].some(
      end => measureDistance(end, tick.point) * scale < MAX_TICK_LENGTH_PX,
    );
  const candidates = ticks.filter(tick => measureDistance(tick.point, tap) <= reachPx);
  const corner = findMaxBy(candidates.filter(isCorner), tick => tick.gridContrast);
  let best = findMaxBy(
    candidates.filter(tick => tick !== corner),
    tick => tick.weight * (1 - 0.3 * (measureDistance(tick.point, tap) / reachPx) ** 2),
  );
  if (
    corner &&
    (!best ||
      best.contrast < 0.4 * corner.contrast ||
      ticks.some(
        tick =>
          tick !== corner &&
          tick !== best &&
          tick.weight > 0.6 * best.weight &&
          Math.abs(tick.position - best.position) < 2 * Math.abs(corner.position - best.position),
      ))
  )
    best = corner;
  return best && { px: best.point[0], py: best.point[1] };
}
