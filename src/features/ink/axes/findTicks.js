// Finds the strokes that leave an axis at a right angle: ticks, grid lines and the other axis.
import { computeSum } from '../statistics';
import { computeStrokeResponse, estimateContrastThreshold, findPeaks } from './peaks';
import {
  DETAIL_STROKE_RADIUS_PX,
  createStripProjection,
  readProfiles,
  transposeProjection,
} from './profiles';
import { measureLength } from './segment';

// Distances from the centre of the axis, in pixels at the detail scale.
// The first row that is clear of the axis line.
const FIRST_ROW_PX = 2;
// The rows that even a minor tick reaches.
const BASE_ROW_COUNT = 3;
// Beyond the end of a major tick, where only a grid line continues.
const LAST_ROW_PX = 18;
// A grid line adds to a tick's weight as this length of stroke would.
const GRID_LINE_WEIGHT_PX = 3;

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

/** Returns the stroke's contrast in each of `rows`. It never rises, which excludes detached text. */
function followStroke(rows, { position, polarity }) {
  const index = Math.floor(position);
  let contrast = Infinity;
  return rows.map(row => {
    const before = polarity * (row[index - DETAIL_STROKE_RADIUS_PX] - row[index]);
    const after = polarity * (row[index + DETAIL_STROKE_RADIUS_PX] - row[index]);
    contrast = Math.max(0, Math.min(contrast, (before + after) / 2));
    return contrast;
  });
}

/** `rows` run along one side of the axis, nearest first. */
function findSideTicks(rows, threshold) {
  const base = averageProfiles(rows.slice(0, BASE_ROW_COUNT));
  const response = computeStrokeResponse(base, DETAIL_STROKE_RADIUS_PX);
  return findPeaks(response, { threshold, radius: DETAIL_STROKE_RADIUS_PX }).map(peak => {
    const contrasts = followStroke(rows.slice(1), peak);
    const gridContrast = contrasts[contrasts.length - 1];
    const tickWeight = computeSum(contrasts) - contrasts.length * gridContrast;
    return { ...peak, gridContrast, weight: tickWeight + GRID_LINE_WEIGHT_PX * gridContrast };
  });
}

/**
 * Returns the ticks on either side of `axis` in order along it, as { fraction, contrast,
 * gridContrast, weight }.
 */
export function findTicks(bitmap, axis, scale) {
  const strip = createStripProjection(axis, { scale, halfHeight: LAST_ROW_PX + 0.5 });
  const rows = readProfiles(bitmap, transposeProjection(strip), 1);
  const threshold = estimateContrastThreshold(rows);
  const ticks = [
    ...findSideTicks(rows.slice(LAST_ROW_PX + FIRST_ROW_PX), threshold),
    ...findSideTicks(rows.slice(0, LAST_ROW_PX - FIRST_ROW_PX + 1).reverse(), threshold),
  ];
  return ticks
    .filter(tick => axis.kind === 'edge' || tick.polarity === axis.polarity)
    .filter(tick => tick.weight > 3 * threshold)
    .filter(
      (tick, _, all) =>
        !all.some(
          other => Math.abs(other.position - tick.position) < 2.5 && other.weight > tick.weight,
        ),
    )
    .map(tick => ({ ...tick, fraction: tick.position / (measureLength(axis) * scale) }))
    .sort((first, second) => first.fraction - second.fraction);
}
