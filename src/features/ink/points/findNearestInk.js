import { PATCH_RADIUS, PATCH_SIZE, SAMPLE_COUNT, toWorkingPoint } from './inkPatch';
import { MAX_REACH_SAMPLES } from './patchPyramid';

const SAMPLES_BY_DISTANCE = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
  const column = index % PATCH_SIZE;
  const row = Math.floor(index / PATCH_SIZE);
  return { index, column, row, distance: Math.hypot(column - PATCH_RADIUS, row - PATCH_RADIUS) };
})
  .filter(({ distance }) => distance <= MAX_REACH_SAMPLES)
  .sort((first, second) => first.distance - second.distance);

/** Returns the { point, gapPx } of the ink nearest to the patch's centre, or null if none is near. */
export function findNearestInk(patch) {
  const { inkBits, sampleSizePx } = patch;
  const sample = SAMPLES_BY_DISTANCE.find(({ index }) => inkBits[index] & 1);
  return sample
    ? { point: toWorkingPoint(patch, sample), gapPx: sample.distance * sampleSizePx }
    : null;
}
