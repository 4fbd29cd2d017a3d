// A candidate is a position that a tap may mean: a marker's centre or a cross-section of a line.
//   point    its centre, in working pixels
//   gapPx    the distance from the tap to its ink
//   color    see measureInkColor
//   sizePx   the width of the marker or of the line
//   shape    one of MARKER_SHAPES, or null for a line
//   inkCost  how unlikely it is to be data, judged by its ink alone
// Every cost in this folder is a negative log-likelihood, so costs add.
import { findLineSections } from './findLineSections';
import { findMarkers } from './findMarkers';
import { measureSaturation } from './inkColor';
import { measureDistancePx } from './inkPatch';
import { readPatchPyramid } from './patchPyramid';

// Costs of a marker, per unit of missing outline and of trailing a rival outline.
const MISSING_OUTLINE_COST = 10;
const QUALITY_DEFICIT_COST = 15;

// Lines enclose large empty cells by chance, so such an outline must be nearly complete. The cost
// is per unit of missing outline and per reach by which its width exceeds the usual one.
const LARGE_HOLLOW_COST = 30;
const USUAL_MARKER_REACHES = 0.9;

// A line costs as much as a marker with half of its outline missing, so a marker on a line wins.
const LINE_COST = 5.5;
const DIVERGING_EDGES_COST = 15;

// Cost per unit of log(strongest ink in reach / this ink), beyond what series differ by.
const WEAK_INK_COST = 4;
const SERIES_STRENGTH_SPREAD = 0.6;

// Grid lines and axes are grey, and within about 6° of horizontal or vertical.
const MAX_GRID_SLOPE = 0.1;
const MAX_GRID_SATURATION = 0.12;

// Sections this close to the centre of a clear marker, relative to its width, are its own strokes.
const MARKER_EXTENT_FRACTION = 0.7;
const MIN_CLEAR_MARKER_QUALITY = 0.7;

export function isGridLike({ shape, normalX, normalY, color }) {
  return (
    !shape &&
    Math.abs(normalX * normalY) < MAX_GRID_SLOPE &&
    measureSaturation(color) < MAX_GRID_SATURATION
  );
}

function computeMarkerCost({ quality, qualityDeficit, fill, sizePx }, maxReachPx) {
  const excessSize = Math.max(0, sizePx / maxReachPx - USUAL_MARKER_REACHES);
  const outlineCost = MISSING_OUTLINE_COST + LARGE_HOLLOW_COST * excessSize * (1 - fill);
  return outlineCost * (1 - quality) + QUALITY_DEFICIT_COST * qualityDeficit;
}

function computeInkCost(candidate, maxStrength, maxReachPx) {
  const weakness = Math.log(maxStrength / candidate.color.strength);
  const colorCost = isGridLike(candidate)
    ? WEAK_INK_COST * weakness
    : WEAK_INK_COST * Math.max(0, weakness - SERIES_STRENGTH_SPREAD);
  const shapeCost = candidate.shape
    ? computeMarkerCost(candidate, maxReachPx)
    : LINE_COST + DIVERGING_EDGES_COST * (1 - candidate.parallelism);
  return colorCost + shapeCost;
}

function isPartOfMarker(section, marker) {
  return measureDistancePx(section.point, marker.point) < MARKER_EXTENT_FRACTION * marker.sizePx;
}

/** Returns the candidates whose ink is within `reachPx` of `point`. `markerStyle` is optional. */
export function findCandidates(bitmap, point, reachPx, markerStyle) {
  const pyramid = readPatchPyramid(bitmap, point, reachPx);
  const isInReach = candidate => candidate.gapPx <= reachPx;
  const markers = findMarkers(pyramid, reachPx, markerStyle).filter(isInReach);
  const clearMarkers = markers.filter(
    marker => marker.quality >= MIN_CLEAR_MARKER_QUALITY && marker.qualityDeficit === 0,
  );
  const sections = findLineSections(pyramid.detail, reachPx).filter(
    section => isInReach(section) && !clearMarkers.some(marker => isPartOfMarker(section, marker)),
  );
  const candidates = markers.concat(sections);
  const maxStrength = Math.max(...candidates.map(candidate => candidate.color.strength));
  candidates.forEach(candidate => {
    candidate.inkCost = computeInkCost(candidate, maxStrength, pyramid.maxReachPx);
  });
  return candidates;
}
