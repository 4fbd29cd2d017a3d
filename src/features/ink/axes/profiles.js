// Reads pixels as profiles: the luminance down a band of columns of a projected patch.
import {
  applyMatrix,
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  invertMatrix,
} from '../../measure/matrix';
import { measureAngleDeg, measureLength } from './segment';

const TRANSPOSITION_MATRIX = [0, 1, 0, 1, 0, 0, 0, 0, 1];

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

/** Returns `projection` with its rows and columns exchanged. */
export function transposeProjection({ matrix, width, height }) {
  return { matrix: composeMatrices(matrix, TRANSPOSITION_MATRIX), width: height, height: width };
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

/** Returns one profile of mean luminance (0-255) for each whole band of `bandWidth` columns. */
export function computeProfiles({ width, height, data }, bandWidth) {
  const profiles = [];
  for (let left = 0; left + bandWidth <= width; left += bandWidth) {
    const profile = new Float32Array(height);
    for (let row = 0; row < height; row++) {
      const start = 4 * (row * width + left);
      const end = start + 4 * bandWidth;
      let sum = 0;
      for (let index = start; index < end; index += 4) {
        sum += data[index] + 2 * data[index + 1] + data[index + 2];
      }
      profile[row] = sum / (4 * bandWidth);
    }
    profiles.push(profile);
  }
  return profiles;
}
