import { clampValue } from '../../components/ImageCanvas/viewport';
import { MIN_CROP_PX } from '../measure/geometry';

/** Returns which part of an interval is at `coordinate`: 'start', 'end', 'inside' or 'outside'. */
function locateInInterval(start, length, coordinate, radiusPx) {
  const startDistance = Math.abs(coordinate - start);
  const endDistance = Math.abs(coordinate - start - length);
  if (Math.min(startDistance, endDistance) <= radiusPx) {
    return startDistance < endDistance ? 'start' : 'end';
  }
  return coordinate > start && coordinate < start + length ? 'inside' : 'outside';
}

/** Returns [start, length] after dragging `part` of an interval, kept within [0, limit]. */
function dragInterval({ start, length, limit }, part, delta) {
  if (part === 'start') {
    const newStart = clampValue(start + delta, 0, start + length - MIN_CROP_PX);
    return [newStart, start + length - newStart];
  }
  if (part === 'end') {
    return [start, clampValue(length + delta, MIN_CROP_PX, limit - start)];
  }
  return part === 'whole'
    ? [clampValue(start + delta, 0, limit - length), length]
    : [start, length];
}

/** Resizes `rect` by its corners and edges, or moves it, in whole pixels inside `imageSize`. */
export function createCropTool({ rect, imageSize, onChange }) {
  return {
    hitTest(position, radiusPx) {
      const xPart = locateInInterval(rect.x, rect.w, position.cx, radiusPx);
      const yPart = locateInInterval(rect.y, rect.h, position.cy, radiusPx);
      if (xPart === 'outside' || yPart === 'outside') {
        return null;
      }
      return xPart === 'inside' && yPart === 'inside'
        ? { position, xPart: 'whole', yPart: 'whole' }
        : { position, xPart, yPart };
    },

    preview({ target, start, position, isTap }) {
      if (!target || isTap) {
        return null;
      }
      const [x, w] = dragInterval(
        { start: rect.x, length: rect.w, limit: imageSize.width },
        target.xPart,
        Math.round(position.cx - start.cx),
      );
      const [y, h] = dragInterval(
        { start: rect.y, length: rect.h, limit: imageSize.height },
        target.yPart,
        Math.round(position.cy - start.cy),
      );
      return { rect: { x, y, w, h } };
    },

    commit: draft => onChange(draft.rect),
  };
}
