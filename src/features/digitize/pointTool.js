import { clampToContent, measureContentDistance } from '../../components/ImageCanvas/viewport';
import {
  findNearestPoint,
  fromWorkingPoint,
  previewPlacement,
  toWorkingPoint,
} from '../workspace/marking/placement';

// A tap farther than this from a point adds a new one, so that dense points are easy to place.
const SELECT_RADIUS_DP = 4;

// A tap that snaps this close to a point selects it: a second point there would be invisible.
const DUPLICATE_RADIUS_DP = 0.25;

/** Adds, selects, moves and deletes the `points` of the active series. */
export function createPointTool({ points, imageSize, snapTap, onAdd, onSelect, onMove, onDelete }) {
  function hitTest(position, radiusPx) {
    const point = findNearestPoint(points, position, radiusPx);
    return point && { id: point.id, position: fromWorkingPoint(point) };
  }

  function preview(gesture, previousDraft) {
    const { target, position, isTap, pixelsPerDp } = gesture;
    if (target && !isTap) {
      return { type: 'move', id: target.id, position: clampToContent(position, imageSize) };
    }
    if (
      target &&
      measureContentDistance(target.position, position) <= SELECT_RADIUS_DP * pixelsPerDp
    ) {
      return { type: 'select', ...target };
    }
    const placement = previewPlacement(gesture, previousDraft, { imageSize, snapTap });
    if (!placement) {
      return null;
    }
    const duplicate =
      placement.snappedPoint && hitTest(placement.position, DUPLICATE_RADIUS_DP * pixelsPerDp);
    return duplicate
      ? { ...placement, type: 'select', ...duplicate }
      : { ...placement, type: 'add' };
  }

  function commit({ type, id, position }) {
    if (type === 'select') {
      onSelect(id);
    } else if (type === 'move') {
      onMove({ id, ...toWorkingPoint(position) });
    } else {
      onAdd(toWorkingPoint(position));
    }
  }

  return { hitTest, preview, commit, remove: target => onDelete(target.id) };
}
