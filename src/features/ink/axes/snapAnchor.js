import { findLevelAxis } from './findLevelAxis';
import { findTicks } from './findTicks';
import { computeDetailScale } from './scales';
import { interpolatePoint, measureDistance, measureFraction, measureLength } from './segment';
import { selectTick } from './selectTick';
import { traceAxis } from './traceAxis';

// How far along the axis to look on each side of the tap, in pixels at the detail scale: about a
// decade of a log axis, so that some of the axis is clear of minor ticks.
const WINDOW_RADIUS_PX = 192;

/** Returns the tick on `axis` that a tap in the middle of `searchWindow` selects, or null. */
function findTappedTick(bitmap, { axis, searchWindow, reachPx }) {
  const tap = interpolatePoint(searchWindow, 0.5);
  const projectOnAxis = point => interpolatePoint(axis, measureFraction(axis, point));
  const span = { start: projectOnAxis(searchWindow.start), end: projectOnAxis(searchWindow.end) };
  const ticks = findTicks(bitmap, axis, span).map(tick => ({
    ...tick,
    offset: ((measureFraction(span, tick.point) - 0.5) * measureLength(span)) / reachPx,
    isInReach: measureDistance(tick.point, tap) <= reachPx,
  }));
  return selectTick(ticks);
}

/**
 * Returns the {px, py} within `reachPx` of `point` where a tick, a grid line or the frame meets the
 * axis of `axisKind` ('x' or 'y'), or null if there is none.
 */
export function snapAnchor(workingBitmap, { point: { px, py }, reachPx, axisKind }) {
  const detailScale = computeDetailScale(workingBitmap.width, workingBitmap.height);
  const radiusPx = WINDOW_RADIUS_PX / detailScale;
  const searchWindow =
    axisKind === 'x'
      ? { start: [px - radiusPx, py], end: [px + radiusPx, py] }
      : { start: [px, py - radiusPx], end: [px, py + radiusPx] };
  const options = { reachPx, detailScale };
  for (const findAxis of [traceAxis, findLevelAxis]) {
    const axis = findAxis(workingBitmap, searchWindow, options);
    const tick = axis && findTappedTick(workingBitmap, { axis, searchWindow, reachPx });
    if (tick) {
      return { px: tick.point[0], py: tick.point[1] };
    }
  }
  return null;
}
