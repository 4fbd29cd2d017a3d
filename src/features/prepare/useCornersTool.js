import { useState } from 'react';
import { useSelector } from 'react-redux';
import { clampToContent, measureContentDistance } from '../../components/ImageCanvas/viewport';
import { orderCorners } from '../ink/axes/orderCorners';
import { refineCorners } from '../ink/axes/refineCorners';
import { validateCorners } from '../ink/axes/validateCorners';
import { SNAP_REACH_DP } from '../ink/reach';
import { applyMatrix, invertMatrix } from '../measure/matrix';
import { selectSettings } from '../workspace/settingsSlice';

export const CORNER_COUNT = 4;

function toContentCorner(projection, { sx, sy }) {
  const [cx, cy] = applyMatrix(projection.matrix, sx, sy);
  return { cx, cy };
}

function toSourceCorner(projection, { cx, cy }) {
  const [sx, sy] = applyMatrix(invertMatrix(projection.matrix), cx, cy);
  return { sx, sy };
}

/**
 * The Corners tool, on the source `bitmap` shown through `projection`. Placing the fourth corner
 * moves all four onto the frame's lines; a corner dragged after that stays where it is dropped.
 */
export function useCornersTool(bitmap, projection) {
  const { isSnapEnabled } = useSelector(selectSettings);
  const [corners, setCorners] = useState([]);
  const contentCorners = projection
    ? corners.map(corner => toContentCorner(projection, corner))
    : [];
  const isComplete = corners.length === CORNER_COUNT;
  const error = isComplete ? validateCorners(orderCorners(corners)) : null;

  function appendCorner(corner, reachPx) {
    const placed = [...corners, corner];
    const canRefine = isSnapEnabled && placed.length === CORNER_COUNT;
    setCorners(
      canRefine ? refineCorners(bitmap, { corners: orderCorners(placed), reachPx }) : placed,
    );
  }

  const tool = {
    hitTest(position, radiusPx) {
      const distances = contentCorners.map(corner => measureContentDistance(corner, position));
      const index = distances.indexOf(Math.min(radiusPx, ...distances));
      return index >= 0 ? { index, position: contentCorners[index] } : null;
    },

    preview({ target, position, isTap, pixelsPerDp }) {
      const index = target && !isTap ? target.index : corners.length;
      return index < CORNER_COUNT
        ? { index, position: clampToContent(position, projection), pixelsPerDp }
        : null;
    },

    commit({ index, position, pixelsPerDp }) {
      const corner = toSourceCorner(projection, position);
      if (index === corners.length) {
        appendCorner(corner, SNAP_REACH_DP * pixelsPerDp);
      } else {
        setCorners(corners.map((other, otherIndex) => (otherIndex === index ? corner : other)));
      }
    },
  };

  return {
    tool,
    contentCorners,
    error,
    validCorners: isComplete && !error ? orderCorners(corners) : null,
    clearCorners: () => setCorners([]),
  };
}
