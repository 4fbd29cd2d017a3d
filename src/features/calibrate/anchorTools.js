import { clampToContent } from '../../components/ImageCanvas/viewport';
import { snapAnchor } from '../ink/axes/snapAnchor';
import {
  findNearestPoint,
  fromWorkingPoint,
  previewPlacement,
  toWorkingPoint,
} from '../workspace/marking/placement';

function hitTestAnchors(anchors, position, radiusPx) {
  const points = anchors.filter(({ point }) => point).map(anchor => ({ ...anchor.point, anchor }));
  const nearest = findNearestPoint(points, position, radiusPx);
  return nearest && { anchor: nearest.anchor, position: fromWorkingPoint(nearest) };
}

/** Step 5: places `anchor`. No other anchor can be grabbed, so Y1 can go on top of X1. */
export function createPlaceAnchorTool({ anchor, bitmap, isSnapEnabled, onPlace }) {
  const snapTap = isSnapEnabled
    ? tap => snapAnchor(bitmap, { ...tap, axisKind: anchor.kind })
    : null;
  return {
    hitTest: (position, radiusPx) => hitTestAnchors([anchor], position, radiusPx),
    preview: (gesture, previousDraft) =>
      previewPlacement(gesture, previousDraft, { imageSize: bitmap, snapTap }),
    commit: draft => onPlace(toWorkingPoint(draft.position)),
  };
}

/** Step 6: a tap selects an anchor and a drag moves it. Where two overlap, the selected one wins. */
export function createAdjustAnchorTool({ anchors, selectedAnchor, imageSize, onSelect, onMove }) {
  return {
    hitTest: (position, radiusPx) =>
      hitTestAnchors([selectedAnchor], position, radiusPx / 2) ??
      hitTestAnchors([selectedAnchor, ...anchors], position, radiusPx),

    preview: ({ target, position, isTap }) =>
      target && {
        anchor: target.anchor,
        isTap,
        position: isTap ? target.position : clampToContent(position, imageSize),
      },

    commit({ anchor, isTap, position }) {
      onSelect(anchor);
      if (!isTap) {
        onMove(anchor, toWorkingPoint(position));
      }
    },
  };
}
