import { computeMedian, findMaxBy } from '../statistics';
import { RESPONSE_FILTERS, estimateContrastThreshold, findPeaks } from './peaks';
import { computeRowProfiles, createStripProjection, unprojectSegment } from './profiles';
import { DETAIL_STROKE_RADIUS_PX } from './scales';
import { interpolatePoint } from './segment';

// The part of the window on each side of its middle that is examined.
const HALF_LENGTH_FRACTION = 0.25;

/** Returns the lines that cover most of the columns from `left` to `right` of `rows`. */
function findLevelLines(rows, left, right) {
  const profile = rows.map(row => computeMedian(row.subarray(left, right)));
  const options = {
    threshold: estimateContrastThreshold([profile]),
    radius: DETAIL_STROKE_RADIUS_PX,
  };
  return Object.entries(RESPONSE_FILTERS).flatMap(([kind, computeResponse]) =>
    findPeaks(computeResponse(profile, DETAIL_STROKE_RADIUS_PX), options).map(
      ({ position, contrast, polarity }) => ({
        start: [left, position],
        end: [right, position],
        kind,
        polarity,
        contrast,
      }),
    ),
  );
}

/**
 * Returns the strongest line that is parallel to `searchWindow` and within `reachPx` of it,
 * or null. The median along each row reveals an axis that cannot be traced, because it is fainter
 * than the noise or than its own dense ticks.
 */
export function findLevelAxis(bitmap, searchWindow, { reachPx, detailScale }) {
  const middlePart = {
    start: interpolatePoint(searchWindow, 0.5 - HALF_LENGTH_FRACTION),
    end: interpolatePoint(searchWindow, 0.5 + HALF_LENGTH_FRACTION),
  };
  const reach = reachPx * detailScale;
  const halfHeight = Math.ceil(reach) + 2 * DETAIL_STROKE_RADIUS_PX;
  const strip = createStripProjection(middlePart, { scale: detailScale, halfHeight });
  const rows = computeRowProfiles(bitmap.readPatch(strip));
  // At a corner the axis covers only one half.
  const middle = strip.width >> 1;
  const lines = [...findLevelLines(rows, 0, middle), ...findLevelLines(rows, middle, strip.width)];
  const strongest = findMaxBy(
    lines.filter(line => Math.abs(line.start[1] - halfHeight) <= reach),
    line => line.contrast,
  );
  return strongest && unprojectSegment(strip, { ...strongest, scale: detailScale });
}
