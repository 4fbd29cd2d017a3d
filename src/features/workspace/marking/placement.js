// What the tools that place anchors and points have in common.
import { clampToContent, measureContentDistance } from '../../../components/ImageCanvas/viewport';
import { SNAP_REACH_DP } from '../../ink/reach';

// From step 5 on, the canvas's content is the working image.
export const toWorkingPoint = ({ cx, cy }) => ({ px: cx, py: cy });
export const fromWorkingPoint = ({ px, py }) => ({ cx: px, cy: py });

/** Returns the first of the working `points` nearest to `position`, or null beyond `radiusPx`. */
export function findNearestPoint(points, { cx, cy }, radiusPx) {
  let nearestPoint = null;
  let minSquaredDistance = radiusPx * radiusPx;
  points.forEach(point => {
    const deltaX = point.px - cx;
    const deltaY = point.py - cy;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance < minSquaredDistance) {
      nearestPoint = point;
      minSquaredDistance = squaredDistance;
    }
  });
  return nearestPoint;
}

/**
 * Returns the draft { position, snappedPoint } of a new mark, or null off the image. Only a tap
 * snaps. `snapTap({ point, reachPx })`, which is null while Snap is off, runs once per gesture, so the
 * mark lands where the loupe showed it.
 */
export function previewPlacement(gesture, previousDraft, { imageSize, snapTap }) {
  const reachPx = SNAP_REACH_DP * gesture.pixelsPerDp;
  const position = clampToContent(gesture.position, imageSize);
  if (measureContentDistance(position, gesture.position) > reachPx) {
    return null;
  }
  if (!gesture.isTap || !snapTap) {
    return { position };
  }
  const snappedPoint =
    previousDraft?.snappedPoint === undefined
      ? snapTap({ point: toWorkingPoint(position), reachPx })
      : previousDraft.snappedPoint;
  return { position: snappedPoint ? fromWorkingPoint(snappedPoint) : position, snappedPoint };
}
