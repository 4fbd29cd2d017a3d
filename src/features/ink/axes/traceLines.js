// Finds straight lines by linking the peaks of neighbouring profiles. A line is a segment with a
// `kind` ('stroke' or 'edge'), a `polarity` (the sign of its response), a `contrast` in luminance
// levels and a `coverage`, the fraction of its length that has ink.
import { computeMedian } from '../statistics';
import { LineFit } from './lineFit';
import { RESPONSE_FILTERS, estimateContrastThreshold, findPeaks } from './peaks';
import { readProfiles, unprojectSegment } from './profiles';

// Wide enough to average out noise and dots, narrow enough to keep a line at 45° distinct.
const BAND_WIDTH_PX = 4;
// How far a peak may lie from the line through the earlier ones. Curves exceed it and break up.
const LINK_TOLERANCE_PX = 0.9;
// Bridges markers, crossing curves and the gaps of dashed lines.
const MAX_GAP_BANDS = 6;
// A line ends with this many consecutive peaks, so that it does not extend into a tick label.
const MIN_END_RUN_BANDS = 3;
// The peaks of a chain this long would only seed the same chain again.
const MIN_CLAIMING_PEAK_COUNT = 6;

/** Returns the index of the first of the sorted `peaks` at or after `y`. */
function findLowerBound(peaks, y) {
  let low = 0;
  let high = peaks.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (peaks[middle].y < y) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function findNearestPeak(peaks, y, tolerance, polarity) {
  let nearest = null;
  let index = findLowerBound(peaks, y - tolerance);
  for (; index < peaks.length && peaks[index].y <= y + tolerance; index++) {
    const peak = peaks[index];
    if (
      peak.polarity === polarity &&
      (!nearest || Math.abs(peak.y - y) < Math.abs(nearest.y - y))
    ) {
      nearest = peak;
    }
  }
  return nearest;
}

/** Returns the peaks that continue `fit` from `firstBand` in `direction`, and adds them to it. */
function extendChain(bands, fit, { firstBand, direction, polarity }) {
  const chain = [];
  let gapLength = 0;
  let runLength = fit.count;
  let confirmedCount = 0;
  for (let band = firstBand; band >= 0 && band < bands.length; band += direction) {
    const y = fit.predictY((band + 0.5) * BAND_WIDTH_PX);
    const peak = findNearestPeak(bands[band], y, LINK_TOLERANCE_PX, polarity);
    if (peak) {
      fit.addPoint(peak);
      chain.push(peak);
      gapLength = 0;
      runLength += 1;
      if (runLength >= MIN_END_RUN_BANDS) {
        confirmedCount = chain.length;
      }
    } else {
      gapLength += 1;
      runLength = 0;
      if (gapLength > MAX_GAP_BANDS || 2 * gapLength >= fit.count) {
        break;
      }
    }
  }
  return chain.slice(0, confirmedCount);
}

/** Returns the collinear peaks through `seed`, from left to right. */
function growChain(bands, seed, band, maxSlope) {
  const { polarity } = seed;
  const next = findNearestPeak(bands[band + 1], seed.y, maxSlope * BAND_WIDTH_PX, polarity);
  if (!next) {
    return [seed];
  }
  const fit = new LineFit([seed, next]);
  const right = extendChain(bands, fit, { firstBand: band + 2, direction: 1, polarity });
  const left = extendChain(bands, fit, { firstBand: band - 1, direction: -1, polarity });
  return left.reverse().concat(seed, next, right);
}

function linkPeaks(bands, maxSlope) {
  const chains = [];
  for (let band = 0; band < bands.length - 1; band++) {
    for (const seed of bands[band]) {
      if (seed.isClaimed) {
        continue;
      }
      const chain = growChain(bands, seed, band, maxSlope);
      if (chain.length >= MIN_CLAIMING_PEAK_COUNT) {
        chains.push(chain);
        for (const peak of chain) {
          peak.isClaimed = true;
        }
      }
    }
  }
  return chains;
}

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

/**
 * Returns the lines that run from left to right in `projection`, in the bitmap's pixels. A line may
 * be returned more than once. `strokeRadius` and `minWidth` are in the projection's pixels.
 */
export function traceLines(bitmap, projection, { strokeRadius, maxSlope, minWidth }) {
  const profiles = readProfiles(bitmap, projection, BAND_WIDTH_PX);
  if (profiles.length === 0) {
    return [];
  }
  const peakOptions = { threshold: estimateContrastThreshold(profiles), radius: strokeRadius };
  return Object.entries(RESPONSE_FILTERS).flatMap(([kind, computeResponse]) => {
    const bands = profiles.map((profile, band) =>
      findPeaks(computeResponse(profile, strokeRadius), peakOptions).map(peak => ({
        x: (band + 0.5) * BAND_WIDTH_PX,
        y: peak.position,
        contrast: peak.contrast,
        polarity: peak.polarity,
        isClaimed: false,
      })),
    );
    return linkPeaks(bands, maxSlope)
      .filter(chain => measureChainWidth(chain) >= minWidth)
      .map(chain => unprojectSegment(projection, convertChainToLine(chain, kind)));
  });
}
