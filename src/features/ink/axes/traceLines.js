// Finds straight lines by linking the peaks of neighbouring profiles. A line is a segment with a
// `kind` ('stroke' or 'edge'), a `polarity` (the sign of its response), a `contrast` in luminance
// levels and a `coverage`, the fraction of its length that has ink.
import { computeMedian } from '../statistics';
import { LineFit } from './lineFit';
import { linkPeaks } from './linkPeaks';
import { RESPONSE_FILTERS, estimateContrastThreshold, findPeaks } from './peaks';
import {
  computeBandProfiles,
  createStripProjection,
  locateBand,
  unprojectSegment,
} from './profiles';
import { OVERVIEW_REDUCTION, OVERVIEW_STROKE_RADIUS_PX } from './scales';
import { measureLength, measureMaxOffset } from './segment';

// Wide enough to average out noise and dots, and narrow enough to fit between ticks.
const STRIP_BAND_LAYOUT = { bandWidth: 4, bandPitch: 4 };
// A line along a segment may be tilted by about 8° from it.
const MAX_RELATIVE_SLOPE = 0.15;
// An edge beside a stroke with this fraction of its ink is the border of that stroke.
const MIN_BORDERED_INK_RATIO = 0.3;

function countSpannedBands(chain) {
  return chain[chain.length - 1].x - chain[0].x + 1;
}

function convertChainToLine(chain, kind, bandLayout) {
  const fit = new LineFit(chain);
  const [start, end] = [chain[0].x - 0.5, chain[chain.length - 1].x + 0.5].map(band => [
    locateBand(bandLayout, band),
    fit.predictY(band),
  ]);
  return {
    start,
    end,
    kind,
    polarity: chain[0].polarity,
    contrast: computeMedian(chain.map(peak => peak.contrast)),
    coverage: chain.length / countSpannedBands(chain),
  };
}

function isBorderOfStroke(edge, stroke) {
  return (
    stroke.contrast * measureLength(stroke) >
      MIN_BORDERED_INK_RATIO * edge.contrast * measureLength(edge) &&
    measureMaxOffset(stroke, edge) < 2 * OVERVIEW_STROKE_RADIUS_PX
  );
}

/**
 * Returns the lines that run from left to right in `projection`, which is at the overview's scale,
 * in the bitmap's pixels. A line may be returned more than once. `minWidth` is in overview pixels.
 */
export function traceLines(bitmap, projection, { bandLayout, maxSlope, minWidth }) {
  const profiles = computeBandProfiles(bitmap.readPatch(projection), bandLayout);
  if (profiles.length === 0) {
    return [];
  }
  const radius = OVERVIEW_STROKE_RADIUS_PX;
  const threshold = estimateContrastThreshold(profiles);
  const [strokes, edges] = ['stroke', 'edge'].map(kind => {
    const bands = profiles.map((profile, band) =>
      findPeaks(RESPONSE_FILTERS[kind](profile, radius), { threshold, radius }).map(peak => ({
        x: band,
        y: peak.position,
        contrast: peak.contrast,
        polarity: peak.polarity,
      })),
    );
    return linkPeaks(bands, maxSlope * bandLayout.bandPitch)
      .filter(chain => countSpannedBands(chain) * bandLayout.bandPitch >= minWidth)
      .map(chain => convertChainToLine(chain, kind, bandLayout));
  });
  const panelEdges = edges.filter(edge => !strokes.some(stroke => isBorderOfStroke(edge, stroke)));
  return [...strokes, ...panelEdges].map(line => unprojectSegment(projection, line));
}

/** Returns the lines in a strip of `reachPx` on each side of `segment`, in its direction. */
export function traceLinesAlong(bitmap, segment, { reachPx, detailScale, minLengthFraction }) {
  const scale = OVERVIEW_REDUCTION * detailScale;
  const filterMargin = 4 * OVERVIEW_STROKE_RADIUS_PX;
  const strip = createStripProjection(segment, {
    scale,
    halfHeight: Math.ceil(reachPx * scale) + filterMargin,
  });
  return traceLines(bitmap, strip, {
    bandLayout: STRIP_BAND_LAYOUT,
    maxSlope: MAX_RELATIVE_SLOPE,
    minWidth: minLengthFraction * strip.width,
  });
}
