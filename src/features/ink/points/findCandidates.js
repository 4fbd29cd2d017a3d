// A candidate is a position that a tap may mean: a marker's centre or a cross-section of a line.
//   point   its centre, in working pixels
//   gapPx   the distance from the tap to its ink
//   color   see measureInkColor
//   sizePx  the width of the marker or of the line
//   shape   the marker's shape, or null for a line
import { BLOB_QUALITY, describeBlob } from './describeBlob';
import { findLineSections } from './findLineSections';
import { findMarkers } from './findMarkers';
import { findNearestInk } from './findNearestInk';
import { createComponentFinder } from './inkComponents';
import { measureDistancePx } from './inkPatch';

// Ink this close to the centre of a clear marker, relative to its width, is part of the marker.
const MARKER_EXTENT_FRACTION = 0.7;
const MIN_CLEAR_MARKER_QUALITY = 0.7;

// An outline inside a clear marker and below this fraction of its width fits one of its corners.
const MAX_CORNER_SIZE_FRACTION = 0.55;

// Ink this many times stronger than a marker is drawn over it.
const MAX_PART_STRENGTH_RATIO = 3;

function isPartOfMarker(candidate, marker) {
  return (
    (!candidate.shape || candidate.sizePx < MAX_CORNER_SIZE_FRACTION * marker.sizePx) &&
    candidate.color.strength < MAX_PART_STRENGTH_RATIO * marker.color.strength &&
    measureDistancePx(candidate.point, marker.point) < MARKER_EXTENT_FRACTION * marker.sizePx
  );
}

/** Returns the symmetric blobs under the points of `seeds`, each a { point, gapPx }. */
function findBlobs({ base, overview }, seeds) {
  const [findSmall, findLarge] = [base, overview].map(createComponentFinder);
  const gapsPx = new Map();
  for (const { point, gapPx } of seeds) {
    const component = findSmall(point) ?? findLarge(point);
    if (component) {
      gapsPx.set(component, Math.min(gapPx, gapsPx.get(component) ?? Infinity));
    }
  }
  return Array.from(gapsPx, ([component, gapPx]) => describeBlob(component, gapPx)).filter(Boolean);
}

function removeMarkerParts(candidates, markers) {
  const clearMarkers = markers.filter(
    marker => marker.quality >= MIN_CLEAR_MARKER_QUALITY && marker.qualityDeficit === 0,
  );
  return clearMarkers.reduce(
    (remaining, marker) => remaining.filter(candidate => !isPartOfMarker(candidate, marker)),
    candidates,
  );
}

/** Returns the candidates whose ink is within `reachPx` of the pyramid's centre. */
export function findCandidates(pyramid, reachPx, seriesStyle) {
  const isInReach = candidate => candidate.gapPx <= reachPx;
  const markers = findMarkers(pyramid, reachPx, seriesStyle).filter(isInReach);
  const sections = findLineSections(pyramid.detail, reachPx).filter(isInReach);
  const candidates = removeMarkerParts(markers.concat(sections), markers);
  const seeds = candidates.filter(
    ({ shape, quality, qualityDeficit }) => !shape || quality + qualityDeficit < BLOB_QUALITY,
  );
  // A star has no parallel edges and may have no outline, so the nearest ink is a seed too.
  const nearestInk = markers.length === 0 ? findNearestInk(pyramid.base) : null;
  const blobs = findBlobs(pyramid, nearestInk ? [nearestInk, ...seeds] : seeds).filter(isInReach);
  return removeMarkerParts(candidates, blobs).concat(blobs);
}
