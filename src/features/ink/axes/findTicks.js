// Finds the strokes that leave an axis at a right angle: ticks, grid lines and the other axis.
// Lengths are in pixels at the detail scale.
import { applyMatrix, invertMatrix } from '../../measure/matrix';
import { findMaxBy } from '../statistics';
import { measureAxisRange } from './measureAxisRange';
import { TICK_BASE, measureTick } from './measureTick';
import { computeStrokeResponse, estimateContrastThreshold, findPeaks } from './peaks';
import { BYTES_PER_PIXEL, computeRowProfiles, createStripProjection } from './profiles';
import { DETAIL_STROKE_RADIUS_PX } from './scales';
import { measureFraction, measureLength } from './segment';

// Beyond the end of a major tick only a grid line continues.
const MAX_TICK_LENGTH_PX = 20;
// Fainter marks beside an axis are JPEG ringing.
const MIN_TICK_CONTRAST_RATIO = 0.08;
// The other axis has at least this fraction of the contrast of this one.
const MIN_CORNER_CONTRAST_RATIO = 0.35;
// Black or grey ink on tinted paper stays below this, and the usual series colours above.
const MAX_NEUTRAL_SATURATION = 0.45;

function averageProfiles(profiles) {
  const { length } = profiles[0];
  const mean = new Float32Array(length);
  for (const profile of profiles) {
    for (let index = 0; index < length; index++) {
      mean[index] += profile[index] / profiles.length;
    }
  }
  return mean;
}

/** Returns whether the stroke at (`column`, `row`) differs in hue from the background beside it. */
function isStrokeColored({ width, data }, column, row) {
  const strokeOffset = BYTES_PER_PIXEL * (row * width + column);
  const backgroundOffset = strokeOffset + BYTES_PER_PIXEL * DETAIL_STROKE_RADIUS_PX;
  const contrasts = [0, 1, 2].map(channel =>
    Math.abs(data[strokeOffset + channel] - data[backgroundOffset + channel]),
  );
  return Math.min(...contrasts) < (1 - MAX_NEUTRAL_SATURATION) * Math.max(...contrasts);
}

/** Returns the ticks on one `side` (1 or -1) of the axis, which is the middle of `profiles`. */
function findSideTicks(patch, profiles, { side, threshold }) {
  const rows = Array.from(
    { length: MAX_TICK_LENGTH_PX + 1 },
    (_, distance) => profiles[MAX_TICK_LENGTH_PX + side * distance],
  );
  const base = averageProfiles(rows.slice(TICK_BASE.start, TICK_BASE.end));
  const response = computeStrokeResponse(base, DETAIL_STROKE_RADIUS_PX);
  const baseRow = MAX_TICK_LENGTH_PX + side * (TICK_BASE.start + 1);
  return findPeaks(response, { threshold, radius: DETAIL_STROKE_RADIUS_PX }).map(peak => ({
    ...peak,
    ...measureTick(rows, peak),
    baseRow,
    isColored: isStrokeColored(patch, Math.floor(peak.position), baseRow),
  }));
}

/** Keeps the heavier half of each stroke that crosses the axis. */
function mergeSides(ticks) {
  return ticks.filter(tick => {
    const halves = ticks.filter(
      other => Math.abs(other.position - tick.position) < DETAIL_STROKE_RADIUS_PX,
    );
    return findMaxBy(halves, half => half.weight) === tick;
  });
}

/**
 * Returns the ticks of the refined line `axis` that lie in `span`, a segment on the same line, as
 * { point, basePoint, weight, contrast, isColored, isCorner }. `basePoint` is where the stroke was
 * measured, beside the axis, and `point` is its projection on the axis.
 */
export function findTicks(bitmap, axis, span) {
  const { scale } = axis;
  const strip = createStripProjection(span, { scale, halfHeight: MAX_TICK_LENGTH_PX + 0.5 });
  const patch = bitmap.readPatch(strip);
  const profiles = computeRowProfiles(patch);
  const threshold = Math.max(
    estimateContrastThreshold(profiles),
    MIN_TICK_CONTRAST_RATIO * axis.contrast,
  );

  const spanLength = measureLength(span) * scale;
  const toPosition = point => Math.max(0, Math.round(measureFraction(span, point) * spanLength));
  const range = measureAxisRange(profiles, axis, {
    start: toPosition(axis.start),
    end: toPosition(axis.end),
  });

  const ticks = [-1, 1]
    .flatMap(side => findSideTicks(patch, profiles, { side, threshold }))
    .filter(({ position }) => position >= range.start && position <= range.end)
    // A panel can have dark ticks outside and light grid lines inside.
    .filter(({ polarity }) => axis.kind === 'edge' || polarity === axis.polarity);
  const toBitmap = invertMatrix(strip.matrix);
  return mergeSides(ticks).map(tick => ({
    point: applyMatrix(toBitmap, tick.position, MAX_TICK_LENGTH_PX + 0.5),
    basePoint: applyMatrix(toBitmap, tick.position, tick.baseRow + 0.5),
    weight: tick.weight,
    contrast: tick.contrast,
    isColored: tick.isColored,
    isCorner:
      tick.gridContrast >= MIN_CORNER_CONTRAST_RATIO * axis.contrast &&
      Math.min(tick.position - range.start, range.end - tick.position) <= MAX_TICK_LENGTH_PX,
  }));
}
