// Reads strips of a bitmap as one-dimensional profiles of luminance (0-255). The green channel
// stands in for luminance: it carries most of it, and takes a third of the time to read.
import {
  applyMatrix,
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  invertMatrix,
} from '../../measure/matrix';
import { measureAngleDeg, measureLength } from './segment';

export const BYTES_PER_PIXEL = 4;
const GREEN_OFFSET = 1;

/** Returns the projection in which `segment` runs from left to right at y = `halfHeight`. */
export function createStripProjection(segment, { scale, halfHeight }) {
  return {
    matrix: composeMatrices(
      createTranslation(-segment.start[0], -segment.start[1]),
      createRotation(-measureAngleDeg(segment)),
      createScaling(scale),
      createTranslation(0, halfHeight),
    ),
    width: Math.ceil(measureLength(segment) * scale),
    height: 2 * halfHeight,
  };
}

/** Returns `segment` with its endpoints mapped from the pixels of `projection` to the bitmap's. */
export function unprojectSegment(projection, segment) {
  const inverse = invertMatrix(projection.matrix);
  return {
    ...segment,
    start: applyMatrix(inverse, ...segment.start),
    end: applyMatrix(inverse, ...segment.end),
  };
}

/** Returns the mean profile down a band of `bandWidth` columns at every `bandPitch` columns. */
export function computeBandProfiles({ width, height, data }, { bandWidth, bandPitch }) {
  const profiles = [];
  const rowByteCount = BYTES_PER_PIXEL * width;
  const bandByteCount = BYTES_PER_PIXEL * bandWidth;
  for (let left = 0; left + bandByteCount <= rowByteCount; left += BYTES_PER_PIXEL * bandPitch) {
    const profile = new Uint8ClampedArray(height);
    for (let row = 0, start = left + GREEN_OFFSET; row < height; row++, start += rowByteCount) {
      const end = start + bandByteCount;
      let sum = 0;
      for (let index = start; index < end; index += BYTES_PER_PIXEL) {
        sum += data[index];
      }
      profile[row] = sum / bandWidth;
    }
    profiles.push(profile);
  }
  return profiles;
}

/** Returns the x of the centre of the band with the index `band`. */
export function locateBand({ bandWidth, bandPitch }, band) {
  return band * bandPitch + bandWidth / 2;
}

/** Returns the profile along each row of a patch. */
export function computeRowProfiles({ width, height, data }) {
  const pixelCount = width * height;
  const luminances = new Uint8Array(pixelCount);
  for (let pixel = 0, index = GREEN_OFFSET; pixel < pixelCount; pixel++, index += BYTES_PER_PIXEL) {
    luminances[pixel] = data[index];
  }
  return Array.from({ length: height }, (_, row) =>
    luminances.subarray(row * width, (row + 1) * width),
  );
}
