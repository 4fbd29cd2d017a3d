// Narrows the scan's many matches to a few fitted outlines, at a cost that a crowd cannot raise.
import { fitOutline } from './fitOutline';
import { PATCH_BORDER, PATCH_RADIUS } from './inkPatch';
import { scanMarkers } from './scanMarkers';

// How many outlines get the rough fit and how many of those the final fit: of any shape and size,
// and with the shape and size of the series's marker.
const OPEN_SEARCH = { roughCount: 14, finalCount: 7 };
const SERIES_SEARCH = { roughCount: 5, finalCount: 3 };

// Outlier thresholds of the successive least-squares steps, in samples.
const ROUGH_TOLERANCES = [1, 0.5];
const FINAL_TOLERANCES = [0.5, 0.35];

// Score that a match loses when its centre is at the limit of the reach.
const DISTANCE_PENALTY = 0.15;

// Matches closer than this many samples describe the same ink. The lower one is dropped if it has
// the same shape or trails by more than the margin.
const DUPLICATE_DISTANCE = 2.5;
const DUPLICATE_SCORE_MARGIN = 0.2;

// Resampling moves the edge of a thin stroke outward by about this many samples.
const EDGE_SPREAD = 0.4;

// The largest difference between a template's radius and the series's, in samples.
const RADIUS_TOLERANCE = 0.9;

/** Returns `outline` in the samples of `patch`, which has the same centre as its own patch. */
function transferOutline(outline, patch) {
  const scale = outline.patch.sampleSizePx / patch.sampleSizePx;
  return {
    patch,
    shape: outline.shape,
    column: PATCH_RADIUS + (outline.column - PATCH_RADIUS) * scale,
    row: PATCH_RADIUS + (outline.row - PATCH_RADIUS) * scale,
    radius: (outline.radius - EDGE_SPREAD) * scale + EDGE_SPREAD,
    deformation: outline.deformation * scale,
    isSizeFixed: outline.isSizeFixed,
  };
}

function isInsidePatch({ column, row, radius }) {
  const offset = Math.max(Math.abs(column - PATCH_RADIUS), Math.abs(row - PATCH_RADIUS));
  return offset + radius + PATCH_BORDER <= PATCH_RADIUS;
}

function finishFit(outline, { detail, base }) {
  const transferred = [detail, base]
    .map(patch => transferOutline(outline, patch))
    .find(isInsidePatch);
  const isFiner = transferred && transferred.patch !== outline.patch;
  return fitOutline(
    isFiner ? fitOutline(transferred, ROUGH_TOLERANCES) : outline,
    FINAL_TOLERANCES,
  );
}

/** Returns up to `count` distinct outlines, preferring a high `getScore` and a short distance. */
function selectBest(outlines, getScore, count, reachPx) {
  const ranked = outlines.map(outline => {
    const { sampleSizePx } = outline.patch;
    const x = (outline.column - PATCH_RADIUS) * sampleSizePx;
    const y = (outline.row - PATCH_RADIUS) * sampleSizePx;
    const score = getScore(outline);
    const rank = score - (DISTANCE_PENALTY * (x * x + y * y)) / (reachPx * reachPx);
    return { outline, shape: outline.shape, x, y, score, rank };
  });
  ranked.sort((first, second) => second.rank - first.rank);
  const selected = [];
  for (let index = 0; index < ranked.length && selected.length < count; index++) {
    const { outline, shape, x, y, score } = ranked[index];
    const limit = (DUPLICATE_DISTANCE * outline.patch.sampleSizePx) ** 2;
    const isDuplicate = selected.some(
      other =>
        (other.shape === shape || other.score - score > DUPLICATE_SCORE_MARGIN) &&
        (other.x - x) ** 2 + (other.y - y) ** 2 < limit,
    );
    if (!isDuplicate) {
      selected.push(ranked[index]);
    }
  }
  return selected.map(entry => entry.outline);
}

function fitBestMatches(matches, pyramid, { roughCount, finalCount }) {
  const { maxReachPx } = pyramid;
  const roughOutlines = selectBest(matches, match => match.score, roughCount, maxReachPx).map(
    match => fitOutline(match, ROUGH_TOLERANCES),
  );
  return selectBest(roughOutlines, outline => outline.quality, finalCount, maxReachPx).map(
    outline => finishFit(outline, pyramid),
  );
}

/** Returns the matches that resemble the marker `style`, resized to it. */
function listStyleMatches(matches, { shape, sizePx, relativeDeformation }) {
  const getRadius = patch => sizePx / 2 / patch.sampleSizePx;
  return matches
    .filter(
      match =>
        match.shape === shape && Math.abs(match.radius - getRadius(match.patch)) < RADIUS_TOLERANCE,
    )
    .map(({ patch, column, row, score }) => {
      const radius = getRadius(patch);
      const deformation = relativeDeformation * radius;
      return { patch, shape, column, row, radius, deformation, score, isSizeFixed: true };
    });
}

/**
 * Returns the outlines that fit the ink near the pyramid's centre. Several may describe one marker.
 * If `seriesStyle` is a marker, its known size locates markers that are mostly covered.
 */
export function findOutlines(pyramid, reachPx, seriesStyle) {
  const matches = scanMarkers(pyramid, reachPx);
  const styleMatches = seriesStyle?.shape ? listStyleMatches(matches, seriesStyle) : [];
  return [
    ...fitBestMatches(matches, pyramid, OPEN_SEARCH),
    ...fitBestMatches(styleMatches, pyramid, SERIES_SEARCH),
  ];
}
