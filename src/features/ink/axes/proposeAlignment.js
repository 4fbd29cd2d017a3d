import { createFullRect, listRectVertices } from '../../measure/geometry';
import { toDegrees } from '../../measure/matrix';
import { findMaxBy } from '../statistics';
import { convertPointToCorner } from './corner';
import { findLines } from './findLines';
import { orderCorners } from './orderCorners';
import { computeBoundingQuad, estimatePerspective } from './perspective';
import { computeSearchRegion } from './searchRegion';
import { intersectLines, measureFraction, measureLength, measureTiltDeg } from './segment';
import { isCorner, isRightAngle, listAxisPairs } from './axisPairs';
import { selectGridLine } from './selectGridLine';
import { validateCorners } from './validateCorners';

// The filters need background on both sides of a frame that the crop touches.
const CROP_MARGIN_FRACTION = 0.015;
// Half a pixel over 1,000: not worth resampling the picture.
const MIN_ROTATION_DEG = 0.03;
// Anti-aliasing can give a level line in a small picture this much rise.
const MIN_RISE_PX = 0.35;

/** Returns the ends of `axis`, each moved to the corner that one of `lines` makes there, if any. */
function locateAxisEnds(axis, lines) {
  const corners = lines
    .filter(line => isCorner(axis, line))
    .map(line => intersectLines(axis, line));
  return [
    corners.find(corner => measureFraction(axis, corner) < 0.5) ?? axis.start,
    corners.find(corner => measureFraction(axis, corner) > 0.5) ?? axis.end,
  ];
}

function isLevel(line) {
  const limitDeg = Math.max(MIN_ROTATION_DEG, toDegrees(MIN_RISE_PX / measureLength(line)));
  return Math.abs(measureTiltDeg(line)) < limitDeg;
}

function proposeRotation(line) {
  return { rotationDeg: isLevel(line) ? 0 : -measureTiltDeg(line), corners: null };
}

function proposeFromAxes(bitmap, { axes, lines }) {
  const longerAxis = findMaxBy(axes, measureLength);
  if (axes.every(isLevel)) {
    return proposeRotation(longerAxis);
  }
  const perspective = estimatePerspective(bitmap, { axes, lines });
  if (!perspective) {
    return null;
  }
  if (perspective.vanishingPointCount === 0 && isRightAngle(...axes)) {
    return proposeRotation(longerAxis);
  }
  // Parallel lines that cross a grid at a slant are data, such as the flanks of a wave.
  if (perspective.vanishingPointCount < 2 && !isCorner(...axes)) {
    return null;
  }
  const axisEnds = axes.flatMap(axis => locateAxisEnds(axis, lines));
  const quad = computeBoundingQuad(perspective, axisEnds);
  const corners = orderCorners(quad.map(convertPointToCorner));
  return validateCorners(corners) === null ? { rotationDeg: 0, corners } : null;
}

/**
 * Resolves to the { rotationDeg, corners } of a geometry that straightens the plot in `crop` (null
 * for the whole picture), or to null when the ink does not determine it. `yieldControl` is awaited
 * between stages, and may throw to abort.
 */
export async function proposeAlignment(sourceBitmap, { crop, yieldControl }) {
  const cropVertices = listRectVertices(crop ?? createFullRect(sourceBitmap));
  const region = computeSearchRegion(sourceBitmap, cropVertices, CROP_MARGIN_FRACTION);
  await yieldControl();
  const horizontalLines = findLines(sourceBitmap, region, 'horizontal');
  await yieldControl();
  const lines = [...horizontalLines, ...findLines(sourceBitmap, region, 'vertical')];
  await yieldControl();

  for (const axes of listAxisPairs(lines)) {
    const proposal = proposeFromAxes(sourceBitmap, { axes, lines });
    if (proposal) {
      return proposal;
    }
  }
  const gridLine = selectGridLine(lines);
  return gridLine && proposeRotation(gridLine);
}
