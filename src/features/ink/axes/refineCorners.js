import { findMaxBy } from '../statistics';
import { convertCornerToPoint, convertPointToCorner } from './corner';
import { findLineNear } from './findLineNear';
import { findLines } from './findLines';
import { computeBoundingQuad, estimatePerspective } from './perspective';
import { computeDetailScale } from './scales';
import { computeSearchRegion } from './searchRegion';
import { intersectLines, listSides, measureDistance } from './segment';
import { validateCorners } from './validateCorners';

// With its labels, a figure is about this much larger on each side than its plot area.
const FIGURE_MARGIN_FRACTION = 0.15;
// A corner with no ink is placed by eye, and may be off by this fraction of the diagonal.
const MAX_INFERRED_SHIFT_FRACTION = 0.1;

const getCyclicItem = (items, index) => items[(index + items.length) % items.length];

/**
 * Returns `vertices` with the one opposite the two axes moved to where the perspective puts it, or
 * null if no two adjacent `sideLines` have ink or the perspective is unknown.
 */
function inferOppositeVertex(bitmap, { vertices, sideLines, region }) {
  const listAxes = index => [getCyclicItem(sideLines, index - 1), sideLines[index]];
  const originIndex = findMaxBy(
    [0, 1, 2, 3].filter(index => !listAxes(index).includes(null)),
    index => Math.min(...listAxes(index).map(axis => axis.contrast)),
  );
  if (originIndex === null) {
    return null;
  }
  const lines = ['horizontal', 'vertical'].flatMap(direction =>
    findLines(bitmap, region, direction),
  );
  const perspective = estimatePerspective(bitmap, { axes: listAxes(originIndex), lines });
  if (!perspective) {
    return null;
  }
  const axisVertices = [-1, 0, 1].map(offset => getCyclicItem(vertices, originIndex + offset));
  const tapped = getCyclicItem(vertices, originIndex + 2);
  const maxShiftPx = MAX_INFERRED_SHIFT_FRACTION * measureDistance(vertices[originIndex], tapped);
  const inferred = computeBoundingQuad(perspective, axisVertices).find(
    vertex => measureDistance(vertex, tapped) <= maxShiftPx,
  );
  return inferred ? vertices.map(vertex => (vertex === tapped ? inferred : vertex)) : null;
}

/**
 * Returns the four tapped `corners` moved onto the lines of the frame that lie within `reachPx`, in
 * the same order. A side with no ink stays as tapped, unless the axes determine the perspective.
 */
export function refineCorners(sourceBitmap, { corners, reachPx }) {
  if (validateCorners(corners) !== null) {
    return corners;
  }
  const taps = corners.map(convertCornerToPoint);
  const region = computeSearchRegion(sourceBitmap, taps, FIGURE_MARGIN_FRACTION);
  const detailScale = computeDetailScale(region.w, region.h);
  const tappedSides = listSides(taps);
  const sideLines = tappedSides.map(side =>
    findLineNear(sourceBitmap, side, { reachPx, detailScale }),
  );
  const sides = sideLines.map((line, index) => line ?? tappedSides[index]);
  const vertices = sides.map((side, index) =>
    intersectLines(side, getCyclicItem(sides, index - 1)),
  );
  const inferredVertices = sideLines.includes(null)
    ? inferOppositeVertex(sourceBitmap, { vertices, sideLines, region })
    : null;
  const refined = (inferredVertices ?? vertices).map(convertPointToCorner);
  return validateCorners(refined) === null ? refined : corners;
}
