import { toRadians } from '../../measure/matrix';
import { findMaxBy } from '../statistics';
import { findLineNear } from './findLineNear';
import { computeDetailScale } from './scales';
import { measureLength, measureSkewDeg, measureTiltDeg } from './segment';

// A tilt is reported when it moves a value by more than this fraction of its axis's span.
const MAX_ERROR_FRACTION = 0.005;
// How far an unsnapped anchor may be from its line, as a fraction of the picture's longer side.
const ANCHOR_TOLERANCE_FRACTION = 0.01;
// Lines further than this from a right angle show perspective, which a rotation cannot correct.
const MAX_SKEW_DEG = 0.3;

function createAnchorSegment({ p1, p2 }) {
  return { start: [p1.px, p1.py], end: [p2.px, p2.py] };
}

/** Returns the largest error that `tiltDeg` causes between the anchors, as a fraction of a span. */
function computeErrorFraction({ x, y }, tiltDeg) {
  const aspectRatio = Math.abs((x.p2.px - x.p1.px) / (y.p2.py - y.p1.py));
  return Math.abs(Math.tan(toRadians(tiltDeg))) * Math.max(aspectRatio, 1 / aspectRatio);
}

/**
 * Returns { correctionDeg, errorFraction } if both anchor pairs of `axes` = { x, y } and the lines
 * under them show one tilt that is worth correcting, or else null. Adding `correctionDeg` to the
 * geometry's `rotationDeg` removes the tilt.
 */
export function detectTilt(workingBitmap, axes) {
  const segments = [axes.x, axes.y].map(createAnchorSegment);
  const anchorTiltsDeg = segments.map(measureTiltDeg);
  if (anchorTiltsDeg[0] * anchorTiltsDeg[1] <= 0) {
    return null;
  }
  const { width, height } = workingBitmap;
  const lines = segments.map(segment =>
    findLineNear(workingBitmap, segment, {
      reachPx: ANCHOR_TOLERANCE_FRACTION * Math.max(width, height),
      detailScale: computeDetailScale(width, height),
    }),
  );
  if (lines.includes(null) || Math.abs(measureSkewDeg(...lines)) > MAX_SKEW_DEG) {
    return null;
  }
  const tiltDeg = measureTiltDeg(findMaxBy(lines, measureLength));
  const errorFraction = computeErrorFraction(axes, tiltDeg);
  // A pair agrees with the ink if it is nearer to the ink's tilt than to level.
  const anchorsAgree = anchorTiltsDeg.every(
    anchorTiltDeg => Math.abs(anchorTiltDeg - tiltDeg) < Math.abs(anchorTiltDeg),
  );
  return anchorsAgree && errorFraction > MAX_ERROR_FRACTION
    ? { correctionDeg: -tiltDeg, errorFraction }
    : null;
}
