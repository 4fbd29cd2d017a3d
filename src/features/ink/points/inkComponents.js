// Connected components of the ink. Only those that lie wholly inside the patch are of interest:
// isolated markers, dashes and text, as opposed to lines, which leave it.
import {
  PATCH_BORDER,
  PATCH_SIZE,
  SAMPLE_COUNT,
  getSampleIndex,
  toPatchPosition,
} from './inkPatch';

const NEIGHBOR_STEPS = [-1, 0, 1]
  .flatMap(row => [-1, 0, 1].map(column => row * PATCH_SIZE + column))
  .filter(step => step !== 0);

// A point on the edge of the ink in one patch may be just beside it in a coarser one.
const SEED_STEPS = [0, ...NEIGHBOR_STEPS];

const IS_INTERIOR = Uint8Array.from({ length: SAMPLE_COUNT }, (_, index) =>
  [index % PATCH_SIZE, Math.floor(index / PATCH_SIZE)].every(
    coordinate => coordinate >= PATCH_BORDER && coordinate < PATCH_SIZE - PATCH_BORDER,
  ),
);

// Bounds the time of a flood fill. It is the area of the largest marker, in samples.
const MAX_COMPONENT_AREA = 450;

/** Labels the ink connected to `seed`. Returns its indices, or null if it is not isolated. */
function floodFill(inkBits, labels, seed, label) {
  const indices = [];
  const stack = [seed];
  labels[seed] = label;
  while (stack.length > 0) {
    const index = stack.pop();
    if (!IS_INTERIOR[index] || indices.push(index) > MAX_COMPONENT_AREA) {
      return null;
    }
    for (let direction = 0; direction < 8; direction++) {
      const neighbor = index + NEIGHBOR_STEPS[direction];
      if (inkBits[neighbor] & 1 && labels[neighbor] !== label) {
        // Only a fill that was abandoned leaves unlabelled ink beside its own.
        if (labels[neighbor] !== 0) {
          return null;
        }
        labels[neighbor] = label;
        stack.push(neighbor);
      }
    }
  }
  return indices;
}

/** Returns the centroid, and the sides of the rectangle that has the same second moments. */
function measureMoments(contrast, indices) {
  let [mass, sumX, sumY, sumXx, sumXy, sumYy] = [0, 0, 0, 0, 0, 0];
  for (let position = 0; position < indices.length; position++) {
    const index = indices[position];
    const weight = contrast[index];
    const x = index % PATCH_SIZE;
    const y = (index - x) / PATCH_SIZE;
    mass += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXx += weight * x * x;
    sumXy += weight * x * y;
    sumYy += weight * y * y;
  }
  const column = sumX / mass;
  const row = sumY / mass;
  const varianceX = sumXx / mass - column * column;
  const varianceY = sumYy / mass - row * row;
  const anisotropy = Math.hypot(varianceX - varianceY, 2 * (sumXy / mass - column * row));
  // A row of n samples has a variance of (n² - 1) / 12.
  const length = Math.sqrt(6 * (varianceX + varianceY + anisotropy) + 1);
  const breadth = Math.sqrt(6 * (varianceX + varianceY - anisotropy) + 1);
  return { column, row, length, breadth };
}

/**
 * Returns a function from a working point to the isolated component of the ink under it, as
 * { patch, indices, column, row, length, breadth } in samples, or null if there is none. It returns
 * the same object for every point of a component.
 */
export function createComponentFinder(patch) {
  const { inkBits, contrast } = patch;
  const labels = new Uint16Array(SAMPLE_COUNT);
  const components = [null];
  return point => {
    const { column, row } = toPatchPosition(patch, point);
    const index = getSampleIndex(column, row);
    const seed = index + (SEED_STEPS.find(step => inkBits[index + step] & 1) ?? 0);
    if (inkBits[seed] & 1 && labels[seed] === 0) {
      const indices = floodFill(inkBits, labels, seed, components.length);
      components.push(indices && { patch, indices, ...measureMoments(contrast, indices) });
    }
    return components[labels[seed]] ?? null;
  };
}
