import {
  MAX_ROTATION_DEG,
  MIN_CROP_PX,
  computeAlignedProjection,
  computeBoundingRect,
  computeTransferMatrix,
  createFullRect,
  intersectRects,
} from './geometry';
import { applyMatrix } from './matrix';

function listGeometryValues({ crop1, corners, quarterTurns, rotationDeg, crop2 }) {
  const listRectValues = rect => rect && [rect.x, rect.y, rect.w, rect.h];
  const cornerValues = corners?.map(({ sx, sy }) => [sx, sy]);
  return [listRectValues(crop1), cornerValues, quarterTurns, rotationDeg, listRectValues(crop2)];
}

export function isSameGeometry(first, second) {
  return JSON.stringify(listGeometryValues(first)) === JSON.stringify(listGeometryValues(second));
}

/** Limits a rotation to its range, and removes the binary noise that repeated steps of 0.1° add. */
export function normalizeRotation(rotationDeg) {
  const limitedDeg = Math.max(-MAX_ROTATION_DEG, Math.min(MAX_ROTATION_DEG, rotationDeg));
  return Number(limitedDeg.toFixed(6)) || 0;
}

/** Returns the fine crop of `geometry` in the aligned pixels of `realigned`, or null if too small. */
function transferFineCrop(sourceSize, geometry, realigned) {
  const { w, h } = geometry.crop2;
  const matrix = computeTransferMatrix(sourceSize, geometry, realigned);
  // Edge midpoints keep the size under a small rotation, where vertices would enlarge it each time.
  const midpoints = [
    applyMatrix(matrix, w / 2, 0),
    applyMatrix(matrix, w, h / 2),
    applyMatrix(matrix, w / 2, h),
    applyMatrix(matrix, 0, h / 2),
  ];
  const crop = intersectRects(
    computeBoundingRect(midpoints.map(midpoint => midpoint.map(Math.round))),
    createFullRect(computeAlignedProjection(sourceSize, realigned)),
  );
  return Math.min(crop.w, crop.h) >= MIN_CROP_PX ? crop : null;
}

/**
 * Applies `changes` to `geometry`. The fine crop is stored in aligned pixels, so it follows a new
 * alignment, and is dropped with a new first crop, whose added margin it would hide.
 */
export function reviseGeometry(sourceSize, geometry, changes) {
  const revised = { ...geometry, ...changes };
  if ('crop2' in changes || !geometry.crop2 || isSameGeometry(geometry, revised)) {
    return revised;
  }
  const realigned = { ...revised, crop2: null };
  const hasSameFirstCrop = isSameGeometry(geometry, { ...geometry, crop1: revised.crop1 });
  return hasSameFirstCrop
    ? { ...realigned, crop2: transferFineCrop(sourceSize, geometry, realigned) }
    : realigned;
}
