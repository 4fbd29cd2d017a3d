// Links peaks into straight chains. `bands[x]` lists the peaks { x, y, polarity } of one band of
// columns in order of y, so x is in bands and y in pixels.
import { LineFit } from './lineFit';

// How far a peak may lie from the line through the earlier ones. Curves exceed it and break up.
const LINK_TOLERANCE_PX = 0.9;
// A lens, or a page that is not quite flat, bows a long line.
const BOW_TOLERANCE_PX_PER_PEAK = 0.012;
// Bridges markers, crossing curves and the gaps of dashed lines.
const MAX_GAP_BANDS = 4;
// A line ends with this many consecutive peaks, so that it does not extend into a tick label.
const MIN_END_RUN_BANDS = 3;
// Chains grow in both directions, so most bands need not seed any.
const SEED_INTERVAL_BANDS = 3;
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
    const y = fit.predictY(band);
    const tolerance = LINK_TOLERANCE_PX + BOW_TOLERANCE_PX_PER_PEAK * fit.count;
    const peak = findNearestPeak(bands[band], y, tolerance, polarity);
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
function growChain(bands, seed, band, maxRisePerBand) {
  const { polarity } = seed;
  const second = findNearestPeak(bands[band + 1], seed.y, maxRisePerBand, polarity);
  const third =
    second && findNearestPeak(bands[band + 2], 2 * second.y - seed.y, LINK_TOLERANCE_PX, polarity);
  if (!third) {
    return [seed];
  }
  const fit = new LineFit([seed, second, third]);
  const right = extendChain(bands, fit, { firstBand: band + 3, direction: 1, polarity });
  const left = extendChain(bands, fit, { firstBand: band - 1, direction: -1, polarity });
  return left.reverse().concat(seed, second, third, right);
}

/** Returns chains of collinear peaks of one polarity. Chains may share peaks. */
export function linkPeaks(bands, maxRisePerBand) {
  const chains = [];
  const claimedPeaks = new Set();
  for (let band = 0; band < bands.length - 2; band += SEED_INTERVAL_BANDS) {
    for (const seed of bands[band]) {
      if (claimedPeaks.has(seed)) {
        continue;
      }
      const chain = growChain(bands, seed, band, maxRisePerBand);
      if (chain.length >= MIN_CLAIMING_PEAK_COUNT) {
        chains.push(chain);
        chain.forEach(peak => claimedPeaks.add(peak));
      }
    }
  }
  return chains;
}
