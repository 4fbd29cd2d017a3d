import { readInkPatch } from './inkPatch';

// The longest reach, in samples. The rest of a patch holds the markers at its limit.
export const MAX_REACH_SAMPLES = 15;

// Samples along the figure's longer side. Lines are then 1 to 5 samples wide and most markers 5 to
// 20, whatever the resolution of the picture.
const SAMPLES_PER_FIGURE = 975;

// Magnifying a picture further only blurs its edges.
const MIN_SAMPLE_SIZE_PX = 0.75;

// The overview holds markers up to 5% of the figure wide. More reduction loses thin outlines.
const OVERVIEW_REDUCTION = 2;

// The range of the detail patch's resolution, relative to the base patch's.
const MIN_DETAIL_GAIN = 1.5;
const MAX_DETAIL_GAIN = 2;

/**
 * Reads the patches around `center`: `base` at the figure's scale, `overview` at half that
 * resolution for large markers, and `detail`, which is finer than `base` if the picture has the
 * pixels and `reachPx` is short, and is `base` otherwise. `base` covers a reach of `maxReachPx`.
 */
export function readPatchPyramid(bitmap, center, reachPx) {
  const reachSampleSizePx = reachPx / MAX_REACH_SAMPLES;
  const baseSizePx = Math.max(
    MIN_SAMPLE_SIZE_PX,
    getFigureReachPx(bitmap) / MAX_REACH_SAMPLES,
    reachSampleSizePx,
  );
  const detailSizePx = Math.max(1, baseSizePx / MAX_DETAIL_GAIN, reachSampleSizePx);
  const base = readInkPatch(bitmap, center, baseSizePx);
  const hasDetail = baseSizePx >= MIN_DETAIL_GAIN * detailSizePx;
  return {
    detail: hasDetail ? readInkPatch(bitmap, center, detailSizePx) : base,
    base,
    overview: readInkPatch(bitmap, center, OVERVIEW_REDUCTION * baseSizePx),
    maxReachPx: MAX_REACH_SAMPLES * baseSizePx,
  };
}

/** Returns about the reach of a tap on a phone that shows the whole of `bitmap`. */
export function getFigureReachPx({ width, height }) {
  return (MAX_REACH_SAMPLES * Math.max(width, height)) / SAMPLES_PER_FIGURE;
}
