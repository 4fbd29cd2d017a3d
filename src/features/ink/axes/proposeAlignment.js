import { createFullRect, listRectVertices } from '../../measure/geometry';
import { findMaxBy } from '../statistics';
import { convertPointToCorner } from './corner';
import { findLines } from './findLines';
import { orderCorners } from './orderCorners';
import { computeBoundingQuad, estimatePerspective } from './perspective';
import { computeDetailScale } from './profiles';
import { computeSearchRegion } from './searchRegion';
import { intersectLines, measureFraction, measureLength, measureTiltDeg } from './segment';
import { isCorner, isRightAngle, selectAxes } from './selectAxes';
import { validateCorners } from './validateCorners';

// The filters need background on both sides of a frame that the crop touches.
const CROP_MARGIN_FRACTION = 0.015;
// Half a pixel over 1,000: not worth resampling the picture.
const MIN_ROTATION_DEG = 0.03;
// Opposite sides that differ in length by less than this fraction need no perspective correction.
const MIN_CONVERGENCE = 0.002;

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

function proposeCorners(perspective, axes, lines) {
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

  const axes = selectAxes(lines);
  if (!axes) {
    return null;
  }
  if (axes.every(axis => Math.abs(measureTiltDeg(axis)) < MIN_ROTATION_DEG)) {
    return { rotationDeg: 0, corners: null };
  }
  const detailScale = computeDetailScale(region.w, region.h);
  const perspective = estimatePerspective(sourceBitmap, { axes, lines, detailScale });
  if (!perspective) {
    return null;
  }
  const hasPerspective = perspective.convergences.some(value => Math.abs(value) >= MIN_CONVERGENCE);
  if (hasPerspective || !isRightAngle(...axes)) {
    return proposeCorners(perspective, axes, lines);
  }
  const tiltDeg = measureTiltDeg(findMaxBy(axes, measureLength));
  return { rotationDeg: Math.abs(tiltDeg) < MIN_ROTATION_DEG ? 0 : -tiltDeg, corners: null };
}
