// Finds straight lines by linking the peaks of neighbouring profiles. A line is a segment with a
// `kind` ('stroke' or 'edge'), a `polarity` (the sign of its response), a `contrast` in luminance
// levels and a `coverage`, the fraction of its length that has ink.
import { computeMedian } from '../statistics';
import { LineFit } from './lineFit';
import { BAND_WIDTH_PX, linkPeaks } from './linkPeaks';
import { RESPONSE_FILTERS, estimateContrastThreshold, findPeaks } from './peaks';
import { computeProfiles, createStripProjection, unprojectSegment } from './profiles';
import { OVERVIEW_REDUCTION, OVERVIEW_STROKE_RADIUS_PX } from './scales';
import { measureLength, measureMaxOffset } from './segment';

// A line along a segment may be tilted by about 8° from it.
const MAX_RELATIVE_SLOPE = 0.15;
// An edge beside a stroke with this fraction of its ink is the border of that stroke.
const MIN_BORDERED_INK_RATIO = 0.3;

function measureChainWidth(chain) {
  return chain[chain.length - 1].x - chain[0].x + BAND_WIDTH_PX;
}

function convertChainToLine(chain, kind) {
  const fit = new LineFit(chain);
  const width = measureChainWidth(chain);
  const left = chain[0].x - BAND_WIDTH_PX / 2;
  return {
    start: [left, fit.predictY(left)],
    end: [left + width, fit.predictY(left + width)],
    kind,
    polarity: chain[0].polarity,
    contrast: computeMedian(chain.map(peak => peak.contrast)),
    coverage: (chain.length * BAND_WIDTH_PX) / width,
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
export function traceLines(bitmap, projection, { maxSlope, minWidth }) {
  const profiles = computeProfiles(bitmap.readPatch(projection), BAND_WIDTH_PX);
  if (profiles.length === 0) {
    return [];
  }
  const radius = OVERVIEW_STROKE_RADIUS_PX;
  const threshold = estimateContrastThreshold(profiles);
  const [strokes, edges] = ['stroke', 'edge'].map(kind => {
    const bands = profiles.map((profile, band) =>
      findPeaks(RESPONSE_FILTERS[kind](profile, radius), { threshold, radius }).map(peak => ({
        x: (band + 0.5) * BAND_WIDTH_PX,
        y: peak.position,
        contrast: peak.contrast,
        polarity: peak.polarity,
      })),
    );
    return linkPeaks(bands, maxSlope)
      .filter(chain => measureChainWidth(chain) >= minWidth)
      .map(chain => convertChainToLine(chain, kind));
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
    maxSlope: MAX_RELATIVE_SLOPE,
    minWidth: minLengthFraction * strip.width,
  });
}
