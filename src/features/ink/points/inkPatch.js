// A small resampled square of the working image, reduced to its contrast with the paper. Patch
// coordinates {column, row} are in samples, with sample centres at whole numbers.
import {
  applyMatrix,
  composeMatrices,
  createScaling,
  createTranslation,
} from '../../measure/matrix';
import { computeMedian } from '../statistics';

export const PATCH_RADIUS = 26;
export const PATCH_SIZE = 2 * PATCH_RADIUS + 1;
export const SAMPLE_COUNT = PATCH_SIZE * PATCH_SIZE;

// Samples along each side of the patch where the ink mask and gradients are not valid.
export const PATCH_BORDER = 3;

// Close to luma, which JPEG stores at full resolution, with enough blue to see yellow on white.
const CHANNEL_WEIGHTS = [0.3, 0.5, 0.2];

// Per channel, the weighted magnitude of each difference in level from -255 to 255.
const DIFFERENCE_TABLES = CHANNEL_WEIGHTS.map(weight =>
  Uint8ClampedArray.from({ length: 511 }, (_, index) => weight * Math.abs(index - 255)),
);

// Coprime with PATCH_SIZE, so that the paper is sampled evenly over all rows and columns.
const PAPER_SAMPLE_STRIDE = 25;
const PAPER_SAMPLE_INDICES = Array.from(
  { length: Math.floor(SAMPLE_COUNT / PAPER_SAMPLE_STRIDE) },
  (_, index) => index * PAPER_SAMPLE_STRIDE,
);

// Ink has this many times the median contrast, which measures the noise and shading of the paper,
// within bounds (0 to 255) that hold for a clean picture and for a patch crowded with ink.
const NOISE_MULTIPLE = 3.5;
const MIN_INK_THRESHOLD = 14;
const MAX_INK_THRESHOLD = 36;

// Ink ends where its contrast falls to this fraction of a neighbour's: just under half, so that a
// line centred between two samples keeps both.
const INK_EDGE_FRACTION = 0.45;

/** Returns the median colour of the samples on the bitmap. Beyond its edges a patch is white. */
function estimatePaperColor(data, bitmap, matrix) {
  const [left, top] = applyMatrix(matrix, 0, 0);
  const [right, bottom] = applyMatrix(matrix, bitmap.width, bitmap.height);
  const indices = PAPER_SAMPLE_INDICES.filter(index => {
    const column = index % PATCH_SIZE;
    const row = (index - column) / PATCH_SIZE;
    return column >= left && column < right && row >= top && row < bottom;
  });
  return CHANNEL_WEIGHTS.map(
    (_, channel) => computeMedian(indices.map(index => data[4 * index + channel])) ?? 255,
  );
}

function computeContrast(data, paperColor) {
  const [reds, greens, blues] = paperColor.map((paperLevel, channel) =>
    DIFFERENCE_TABLES[channel].subarray(255 - paperLevel),
  );
  const contrast = new Uint8ClampedArray(SAMPLE_COUNT);
  for (let index = 0, offset = 0; index < SAMPLE_COUNT; index++, offset += 4) {
    contrast[index] = reds[data[offset]] + greens[data[offset + 1]] + blues[data[offset + 2]];
  }
  return contrast;
}

function estimateInkThreshold(contrast) {
  const noise = computeMedian(PAPER_SAMPLE_INDICES.map(index => contrast[index]));
  return Math.min(
    MAX_INK_THRESHOLD,
    Math.max(MIN_INK_THRESHOLD, Math.round(NOISE_MULTIPLE * noise)),
  );
}

function packInkBits(contrast) {
  const threshold = estimateInkThreshold(contrast);
  const inkBits = new Int32Array(SAMPLE_COUNT);
  const twoRows = 2 * PATCH_SIZE;
  let bits = 0;
  for (let index = SAMPLE_COUNT - twoRows - 1; index >= twoRows; index--) {
    bits <<= 1;
    if (contrast[index] >= threshold) {
      const limit = (contrast[index] / INK_EDGE_FRACTION) | 0;
      if (
        contrast[index - 2] < limit &&
        contrast[index + 2] < limit &&
        contrast[index - twoRows] < limit &&
        contrast[index + twoRows] < limit &&
        contrast[index - 1] < limit &&
        contrast[index + 1] < limit &&
        contrast[index - PATCH_SIZE] < limit &&
        contrast[index + PATCH_SIZE] < limit
      ) {
        bits |= 1;
      }
    }
    inkBits[index] = bits;
  }
  return inkBits;
}

/**
 * Reads the patch around the working point `center`. `contrast` is each sample's unsigned
 * difference from the paper, so dark figures need no special case. Bit k of `inkBits[index]` is set
 * if sample `index + k` is ink, which lets one bitwise operation test 32 positions.
 */
export function readInkPatch(bitmap, center, sampleSizePx) {
  const matrix = composeMatrices(
    createTranslation(-center.px, -center.py),
    createScaling(1 / sampleSizePx),
    createTranslation(PATCH_SIZE / 2, PATCH_SIZE / 2),
  );
  const { data } = bitmap.readPatch({ matrix, width: PATCH_SIZE, height: PATCH_SIZE });
  const paperColor = estimatePaperColor(data, bitmap, matrix);
  const contrast = computeContrast(data, paperColor);
  return { center, sampleSizePx, data, paperColor, contrast, inkBits: packInkBits(contrast) };
}

/** Returns the index of the sample nearest to a position inside the patch. */
export function getSampleIndex(column, row) {
  return Math.round(row) * PATCH_SIZE + Math.round(column);
}

export function toWorkingPoint({ center, sampleSizePx }, { column, row }) {
  return {
    px: center.px + (column - PATCH_RADIUS) * sampleSizePx,
    py: center.py + (row - PATCH_RADIUS) * sampleSizePx,
  };
}

export function toPatchPosition({ center, sampleSizePx }, { px, py }) {
  return {
    column: PATCH_RADIUS + (px - center.px) / sampleSizePx,
    row: PATCH_RADIUS + (py - center.py) / sampleSizePx,
  };
}

export function measureDistancePx(first, second) {
  const deltaX = first.px - second.px;
  const deltaY = first.py - second.py;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}
