// One-dimensional filters that find where a profile crosses a stroke or the edge of a panel.
import { computeMedian } from '../statistics';

// Fainter marks are lost in JPEG quantization. In luminance levels.
const MIN_CONTRAST = 2;
// About three standard deviations of the noise.
const NOISE_MULTIPLIER = 3;
const NOISE_SAMPLE_COUNT = 300;
// Resampling correlates the noise of adjacent pixels.
const NOISE_LAG_PX = 2;

/** Returns the contrast that a mark needs to be distinguished from the noise of `profiles`. */
export function estimateContrastThreshold(profiles) {
  const rowCount = profiles[0].length - NOISE_LAG_PX;
  const differences = [];
  for (let sample = 0; sample < NOISE_SAMPLE_COUNT; sample++) {
    const profile = profiles[sample % profiles.length];
    const row = Math.floor((sample * rowCount) / NOISE_SAMPLE_COUNT);
    differences.push(Math.abs(profile[row + NOISE_LAG_PX] - profile[row]));
  }
  return Math.max(MIN_CONTRAST, NOISE_MULTIPLIER * computeMedian(differences));
}

/**
 * Returns by how much each sample is darker (positive) or lighter (negative) than both samples
 * `radius` away. Edges and shading give 0.
 */
export function computeStrokeResponse(profile, radius) {
  const response = new Int16Array(profile.length);
  const end = profile.length - radius;
  for (let index = radius; index < end; index++) {
    const before = profile[index - radius] - profile[index];
    const after = profile[index + radius] - profile[index];
    if (before * after > 0) {
      response[index] = before * before < after * after ? before : after;
    }
  }
  return response;
}

/**
 * Returns the change of luminance across each sample, where it persists beyond the width of a
 * stroke. Strokes up to 2 × `radius` wide give 0.
 */
function computeEdgeResponse(profile, radius) {
  const response = new Int16Array(profile.length);
  const nearRadius = radius - 1;
  const farRadius = 2 * radius;
  const end = profile.length - farRadius;
  for (let index = farRadius; index < end; index++) {
    const near = profile[index + nearRadius] - profile[index - nearRadius];
    const far = profile[index + farRadius] - profile[index - farRadius];
    if (near * far > 0) {
      response[index] = near * near < far * far ? near : far;
    }
  }
  return response;
}

/** The filter for each `kind` of line. */
export const RESPONSE_FILTERS = { stroke: computeStrokeResponse, edge: computeEdgeResponse };

/** Returns the centroid of the samples that descend from the peak at `peakIndex`. */
function locatePeak(response, peakIndex, radius) {
  let weightSum = 1;
  let offsetSum = 0;
  for (let direction = -1; direction <= 1; direction += 2) {
    let previousWeight = 1;
    for (let distance = 1; distance <= radius; distance++) {
      const weight = response[peakIndex + direction * distance] / response[peakIndex];
      if (!(weight > 0 && weight <= previousWeight)) {
        break;
      }
      weightSum += weight;
      offsetSum += weight * direction * distance;
      previousWeight = weight;
    }
  }
  return peakIndex + 0.5 + offsetSum / weightSum;
}

/**
 * Returns the extrema of `response` that exceed `threshold` as { position, contrast, polarity },
 * in order of position. `polarity` is the sign of the response.
 */
export function findPeaks(response, { threshold, radius }) {
  const peaks = [];
  const end = response.length - 1;
  for (let index = 1; index < end; index++) {
    const value = response[index];
    if (value > threshold || value < -threshold) {
      const polarity = value > 0 ? 1 : -1;
      const contrast = polarity * value;
      if (contrast > polarity * response[index - 1] && contrast >= polarity * response[index + 1]) {
        peaks.push({ position: locatePeak(response, index, radius), contrast, polarity });
      }
    }
  }
  return peaks;
}
