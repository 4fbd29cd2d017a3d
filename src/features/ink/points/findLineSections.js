// Cuts the strokes of a patch along its rows and columns. The midpoint of any chord through a
// stroke with parallel edges lies on the stroke's centre line.
import { measureInkColor } from './inkColor';
import { PATCH_BORDER, PATCH_RADIUS, PATCH_SIZE, getSampleIndex, toWorkingPoint } from './inkPatch';

// A chord ends where the contrast falls to this fraction of its peak, just inside the ink mask.
const CHORD_END_FRACTION = 0.55;

// Sobel magnitude below which a boundary is the soft edge of a shadow: 5 levels per sample.
const MIN_EDGE_GRADIENT = 40;

// Cosine of the largest angle between a stroke's two edges. Junctions and stroke ends exceed it.
const MIN_PARALLELISM = 0.8;

// Cosine of the largest angle between a chord and the stroke's normal: a little over 45°, so that
// either the rows or the columns cut each stroke.
const MIN_CHORD_COSINE = 0.65;

// A longer chord, in samples, may run along a thin stroke and not across a wide one.
const MAX_UNCHECKED_WIDTH = 7;

/** Returns the unit Sobel gradient at `index`, or null where there is no sharp edge. */
function measureEdgeNormal(contrast, index) {
  const falling = contrast[index + PATCH_SIZE + 1] - contrast[index - PATCH_SIZE - 1];
  const rising = contrast[index - PATCH_SIZE + 1] - contrast[index + PATCH_SIZE - 1];
  const x = falling + rising + 2 * (contrast[index + 1] - contrast[index - 1]);
  const y = falling - rising + 2 * (contrast[index + PATCH_SIZE] - contrast[index - PATCH_SIZE]);
  const magnitude = Math.sqrt(x * x + y * y);
  return magnitude >= MIN_EDGE_GRADIENT ? { x: x / magnitude, y: y / magnitude } : null;
}

/** Returns the chord through a run of ink, with its subpixel ends, or null if it has none. */
function measureChord(contrast, { start, end, step }) {
  let peakIndex = start;
  for (let index = start + step; index <= end; index += step) {
    if (contrast[index] > contrast[peakIndex]) {
      peakIndex = index;
    }
  }
  const level = CHORD_END_FRACTION * contrast[peakIndex];
  let first = start;
  let last = end;
  while (contrast[first] < level) {
    first += step;
  }
  while (contrast[last] < level) {
    last -= step;
  }
  if (contrast[first - step] >= level || contrast[last + step] >= level) {
    return null;
  }
  const lead = (contrast[first] - level) / (contrast[first] - contrast[first - step]);
  const trail = (contrast[last] - level) / (contrast[last] - contrast[last + step]);
  const length = (last - first) / step + lead + trail;
  return { first, last, peakIndex, length, centerOffset: length / 2 - lead };
}

/** Returns the distance from the centre of the patch to the ink of a section one sample long. */
function measureGap({ column, row, normalX, normalY, width }) {
  const x = PATCH_RADIUS - column;
  const y = PATCH_RADIUS - row;
  const across = Math.max(0, Math.abs(x * normalX + y * normalY) - width / 2);
  const along = Math.max(0, Math.abs(x * normalY - y * normalX) - 0.5);
  return Math.sqrt(across * across + along * along);
}

function isLongerThanWide(inkBits, { column, row, normalX, normalY, width }) {
  return [-width / 2, width / 2].some(
    distance => inkBits[getSampleIndex(column + distance * normalY, row - distance * normalX)] & 1,
  );
}

function measureSection(patch, run) {
  const { contrast, sampleSizePx } = patch;
  const chord = measureChord(contrast, run);
  const entry = chord && measureEdgeNormal(contrast, chord.first - run.step);
  const exit = entry && measureEdgeNormal(contrast, chord.last + run.step);
  if (!exit) {
    return null;
  }
  const parallelism = -(entry.x * exit.x + entry.y * exit.y);
  const normalLength = Math.sqrt(2 + 2 * parallelism);
  const normalX = (entry.x - exit.x) / normalLength;
  const normalY = (entry.y - exit.y) / normalLength;
  const isRow = run.step === 1;
  const chordCosine = isRow ? normalX : normalY;
  if (parallelism < MIN_PARALLELISM || chordCosine < MIN_CHORD_COSINE) {
    return null;
  }
  const column = (chord.first % PATCH_SIZE) + (isRow ? chord.centerOffset : 0);
  const row = Math.floor(chord.first / PATCH_SIZE) + (isRow ? 0 : chord.centerOffset);
  const stroke = { column, row, normalX, normalY, width: chord.length * chordCosine };
  if (stroke.width > MAX_UNCHECKED_WIDTH && !isLongerThanWide(patch.inkBits, stroke)) {
    return null;
  }
  return {
    point: toWorkingPoint(patch, stroke),
    gapPx: measureGap(stroke) * sampleSizePx,
    color: measureInkColor(patch, [chord.peakIndex]),
    sizePx: stroke.width * sampleSizePx,
    shape: null,
    normalX,
    normalY,
    parallelism,
    sampleSizePx,
  };
}

/**
 * Returns the runs of ink that come within `range` samples of the centre and end inside the patch.
 * `step` is the index step along a scan line and `stride` the step between scan lines.
 */
function findInkRuns(inkBits, range, step, stride) {
  const runs = [];
  for (let line = PATCH_RADIUS - range; line <= PATCH_RADIUS + range; line++) {
    const middle = line * stride + PATCH_RADIUS * step;
    const halfSpan = Math.ceil(Math.sqrt(range ** 2 - (line - PATCH_RADIUS) ** 2)) * step;
    const minIndex = middle - (PATCH_RADIUS - PATCH_BORDER) * step;
    const maxIndex = middle + (PATCH_RADIUS - PATCH_BORDER) * step;
    for (let index = middle - halfSpan; index <= middle + halfSpan; index += step) {
      if (inkBits[index] & 1) {
        let start = index;
        while (start > minIndex && inkBits[start - step] & 1) {
          start -= step;
        }
        while (index < maxIndex && inkBits[index + step] & 1) {
          index += step;
        }
        if (start > minIndex && index < maxIndex) {
          runs.push({ start, end: index, step });
        }
      }
    }
  }
  return runs;
}

/**
 * Returns cross-sections, about a sample apart, of the strokes near the patch's centre, as
 * candidates. Beyond a candidate's fields, each has the stroke's unit normal { normalX, normalY }
 * and the `parallelism` of its two edges, a cosine.
 */
export function findLineSections(patch, reachPx) {
  // Two more samples than the reach, for the neighbours that steady the chosen section.
  const range = Math.ceil(reachPx / patch.sampleSizePx) + 2;
  return findInkRuns(patch.inkBits, range, 1, PATCH_SIZE)
    .concat(findInkRuns(patch.inkBits, range, PATCH_SIZE, 1))
    .map(run => measureSection(patch, run))
    .filter(Boolean);
}
