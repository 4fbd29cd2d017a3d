// Turns the chosen candidate into the position of the plotted value.
import { computeMean } from '../statistics';
import { measureDistancePx } from './inkPatch';

// Sections within this distance of the chosen one, and this close to its tangent, are averaged with
// it, which removes noise and the steps of an aliased line. Both are in samples.
const SMOOTHING_DISTANCE = 2.6;
const MAX_TANGENT_OFFSET = 0.7;

// R and ggplot2 draw an equilateral triangle around its centroid. matplotlib, gnuplot and
// spreadsheets draw one as tall as it is wide (a stretch of 0.07) around the middle of its bounding
// box, which is this fraction of the radius nearer to the apex. Blur adds up to 0.03 of stretch.
const MIN_TALL_TRIANGLE_STRETCH = 0.047;
const TALL_TRIANGLE_OFFSET = 0.27;

function locateMarkerValue(marker, seriesStyle) {
  const { point, shape, sizePx } = marker;
  // The series's median decides, so that all of its triangles follow one convention.
  const { relativeDeformation } = seriesStyle?.shape === shape ? seriesStyle : marker;
  const offset = relativeDeformation >= MIN_TALL_TRIANGLE_STRETCH ? TALL_TRIANGLE_OFFSET : 0;
  return { px: point.px, py: point.py + (shape.apexSign * offset * sizePx) / 2 };
}

function locateLineValue({ point, normalX, normalY, sampleSizePx }, candidates) {
  const offsetsPx = candidates
    .filter(
      other =>
        !other.shape && measureDistancePx(other.point, point) < SMOOTHING_DISTANCE * sampleSizePx,
    )
    .map(other => (other.point.px - point.px) * normalX + (other.point.py - point.py) * normalY)
    .filter(offsetPx => Math.abs(offsetPx) < MAX_TANGENT_OFFSET * sampleSizePx);
  const meanOffsetPx = computeMean(offsetsPx);
  return { px: point.px + meanOffsetPx * normalX, py: point.py + meanOffsetPx * normalY };
}

/** Returns the working point that `chosen`, one of `candidates`, stands for. */
export function locateValue(chosen, candidates, seriesStyle) {
  return chosen.shape
    ? locateMarkerValue(chosen, seriesStyle)
    : locateLineValue(chosen, candidates);
}
