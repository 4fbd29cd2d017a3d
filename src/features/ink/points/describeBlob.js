// Markers of a shape that has no outline in MARKER_SHAPES, such as stars and pentagons. When one
// stands alone, its rotational symmetry tells it from a letter, and its centroid is its centre.
import { measureInkColor } from './inkColor';
import { PATCH_SIZE, getSampleIndex, toWorkingPoint } from './inkPatch';

const BLOB_SHAPE = { name: 'blob', isCross: false, apexSign: 0 };

// The quality of an outline that is as credible as a symmetric blob.
export const BLOB_QUALITY = 0.75;

const MAX_ASPECT_RATIO = 1.2;

// In samples. A smaller component looks symmetric whatever its shape.
const MIN_BREADTH = 4;

// Six-fold and eight-fold symmetry are cases of these.
const SYMMETRY_ORDERS = [3, 4, 5];
const MIN_SYMMETRIC_FRACTION = 0.9;
const SYMMETRY_SAMPLE_COUNT = 24;

// A rotated sample may land on the flank of a thin stroke, with this fraction of its contrast.
const MIN_ROTATED_CONTRAST_FRACTION = 0.3;

function hasRotationalSymmetry({ patch: { contrast }, column, row }, indices, order) {
  const cosine = Math.cos((2 * Math.PI) / order);
  const sine = Math.sin((2 * Math.PI) / order);
  const symmetricIndices = indices.filter(index => {
    const x = (index % PATCH_SIZE) - column;
    const y = Math.floor(index / PATCH_SIZE) - row;
    const rotated = getSampleIndex(column + x * cosine - y * sine, row + x * sine + y * cosine);
    return contrast[rotated] >= MIN_ROTATED_CONTRAST_FRACTION * contrast[index];
  });
  return symmetricIndices.length >= MIN_SYMMETRIC_FRACTION * indices.length;
}

/** Returns `component` as a marker whose ink is `gapPx` from the tap, or null if it is not one. */
export function describeBlob(component, gapPx) {
  const { patch, indices, column, row, length, breadth } = component;
  if (breadth < MIN_BREADTH || length > MAX_ASPECT_RATIO * breadth) {
    return null;
  }
  const sampledIndices = Array.from(
    { length: SYMMETRY_SAMPLE_COUNT },
    (_, index) => indices[Math.floor((index * indices.length) / SYMMETRY_SAMPLE_COUNT)],
  );
  if (!SYMMETRY_ORDERS.some(order => hasRotationalSymmetry(component, sampledIndices, order))) {
    return null;
  }
  return {
    point: toWorkingPoint(patch, component),
    gapPx,
    color: measureInkColor(patch, sampledIndices),
    sizePx: length * patch.sampleSizePx,
    shape: BLOB_SHAPE,
    relativeDeformation: 0,
    fill: patch.inkBits[getSampleIndex(column, row)] & 1,
    quality: BLOB_QUALITY,
    qualityDeficit: 0,
  };
}
