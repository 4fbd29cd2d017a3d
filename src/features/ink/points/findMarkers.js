import { computeMean, computeMedian } from '../statistics';
import { findOutlines } from './findOutlines';
import { measureHueDistance, measureInkColor } from './inkColor';
import { PATCH_RADIUS, getSampleIndex, measureDistancePx, toWorkingPoint } from './inkPatch';
import { MIN_INRADIUS } from './markerTemplates';

// The fraction of an outline that must lie on an edge. Less will do if its size is known.
const MIN_QUALITY = 0.55;
const MIN_FIXED_SIZE_QUALITY = 0.35;

// In samples of the base patch. A smaller cross has no arms to measure.
const MIN_CROSS_RADIUS = 2.5;

// A cross whose strokes are wider than this, relative to its size, has no distinct arms.
const MAX_CROSS_THICKNESS = 0.45;

// How far past its end a stroke is checked for a continuation, and how far its centre line lies
// inside the outline, in samples.
const OVERSHOOT_DISTANCE = 3.2;
const STROKE_INSET = 0.8;

// A continuation has at least this fraction of the contrast of the rim.
const OVERSHOOT_CONTRAST_FRACTION = 0.4;

// The fraction of stroke ends that may continue. A series's own line can prolong two of the four
// arms of a cross, and two step plots that enclose a cell prolong half of its sides' ends.
const MAX_OVERSHOOT = 0.5;
const MAX_HOLLOW_OVERSHOOT = 0.45;

// A closed outline in several colours is pieced together from several series. It loses this much
// quality per unit of mean hue distance beyond what JPEG noise causes.
const HUE_SPREAD_PENALTY = 1.5;
const NOISE_HUE_SPREAD = 0.06;

// Every third probe is enough to measure the fill and the spread of the hue.
const PROBE_STRIDE = 3;

// The interior is sampled at this fraction of the radius.
const INTERIOR_FRACTION = 0.3;

// A marker with less contrast inside than this fraction of its rim's is hollow.
const MAX_HOLLOW_FILL = 0.5;

// Outlines compete for the same ink if their centres are within this fraction of the larger's size.
const RIVAL_DISTANCE_FRACTION = 0.3;

function hasPlausibleSize({ patch, shape, radius, deformation }, baseSampleSizePx) {
  const baseRadius = (radius * patch.sampleSizePx) / baseSampleSizePx;
  return shape.isCross
    ? baseRadius >= MIN_CROSS_RADIUS && deformation <= MAX_CROSS_THICKNESS * radius
    : baseRadius * shape.inradius >= MIN_INRADIUS;
}

/** Returns the fraction of the outline's stroke ends at which the ink continues straight on. */
function measureOvershoot({ patch, shape, column, row, radius }, rimContrast) {
  const strokeRadius = radius - STROKE_INSET;
  const continuing = shape.strokeEnds.filter(({ x, y, directionX, directionY }) => {
    const index = getSampleIndex(
      column + strokeRadius * x + OVERSHOOT_DISTANCE * directionX,
      row + strokeRadius * y + OVERSHOOT_DISTANCE * directionY,
    );
    return patch.contrast[index] > OVERSHOOT_CONTRAST_FRACTION * rimContrast;
  });
  return continuing.length / (shape.strokeEnds.length || 1);
}

function measureInteriorContrast({ patch, shape, column, row, radius }) {
  const distance = INTERIOR_FRACTION * radius;
  return computeMedian(
    shape.probes
      .filter((_, index) => index % PROBE_STRIDE === 1)
      .map(({ x, y }) => patch.contrast[getSampleIndex(column + distance * x, row + distance * y)]),
  );
}

/** Returns the distance from the centre of the patch to the outline, or 0 from inside it. */
function measureGapPx({ patch, shape, column, row, radius }) {
  const tapX = (PATCH_RADIUS - column) / radius;
  const tapY = (PATCH_RADIUS - row) / radius;
  const isInside = shape.probes.every(
    ({ normalX, normalY, radiusGain }) => tapX * normalX + tapY * normalY <= radiusGain,
  );
  if (isInside) {
    return 0;
  }
  const gap = shape.probes
    .concat(shape.strokeEnds)
    .reduce(
      (min, { x, y }) => Math.min(min, Math.hypot(x - tapX, y - tapY)),
      Math.hypot(tapX, tapY),
    );
  return gap * radius * patch.sampleSizePx;
}

function measureHueSpread(patch, inkIndices, meanColor) {
  return computeMean(
    inkIndices
      .filter((_, position) => position % PROBE_STRIDE === 1)
      .map(index => measureHueDistance(measureInkColor(patch, [index]), meanColor)),
  );
}

function describeMarker(outline) {
  const { patch, shape, radius, deformation, quality, edges } = outline;
  const inkIndices = edges.map(edge => edge.inkIndex);
  const rimContrast = computeMedian(inkIndices.map(index => patch.contrast[index]));
  const color = measureInkColor(patch, inkIndices);
  const hueSpread = shape.isCross ? 0 : measureHueSpread(patch, inkIndices, color);
  return {
    point: toWorkingPoint(patch, outline),
    gapPx: measureGapPx(outline),
    color,
    sizePx: 2 * radius * patch.sampleSizePx,
    shape,
    relativeDeformation: deformation / radius,
    fill: Math.min(1, measureInteriorContrast(outline) / rimContrast),
    overshoot: measureOvershoot(outline, rimContrast),
    quality: quality - HUE_SPREAD_PENALTY * Math.max(0, hueSpread - NOISE_HUE_SPREAD),
  };
}

/** Lines that cross look like a cross, and the cell between them looks like a hollow polygon. */
function isLineJunction({ shape, fill, overshoot }) {
  const isHollow = !shape.isCross && fill < MAX_HOLLOW_FILL;
  return overshoot > (isHollow ? MAX_HOLLOW_OVERSHOOT : MAX_OVERSHOOT);
}

function measureQualityDeficit(marker, markers) {
  const rivals = markers.filter(
    ({ point, sizePx }) =>
      measureDistancePx(point, marker.point) <
      RIVAL_DISTANCE_FRACTION * Math.max(sizePx, marker.sizePx),
  );
  return Math.max(...rivals.map(rival => rival.quality)) - marker.quality;
}

/**
 * Returns the markers near the pyramid's centre, as candidates. Beyond a candidate's fields, each
 * has `fill` (0 hollow, 1 filled), `relativeDeformation` and the `quality` of its outline, and
 * `qualityDeficit`: by how much another outline fits the same ink better.
 */
export function findMarkers(pyramid, reachPx, seriesStyle) {
  const markers = findOutlines(pyramid, reachPx, seriesStyle)
    .filter(
      outline =>
        outline.quality >= (outline.isSizeFixed ? MIN_FIXED_SIZE_QUALITY : MIN_QUALITY) &&
        hasPlausibleSize(outline, pyramid.base.sampleSizePx),
    )
    .map(describeMarker)
    .filter(marker => !isLineJunction(marker));
  return markers.map(marker => ({
    ...marker,
    qualityDeficit: measureQualityDeficit(marker, markers),
  }));
}
