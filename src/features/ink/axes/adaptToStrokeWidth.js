// Bold axes, as in figures drawn for slides or print, are too wide for the filters at the detail
// scale, and the widest are traced as two edges. Lengths are in pixels at the detail scale.
import { computeMedian, findMaxBy } from '../statistics';
import { computeStrokeResponse, findPeaks } from './peaks';
import { computeBandProfiles, createStripProjection, unprojectSegment } from './profiles';
import { interpolatePoint } from './segment';

// The widest stroke that the filters measure well, at half of its contrast.
const MAX_STROKE_WIDTH_PX = 4;
const MAX_BOLD_WIDTH_PX = 12;
// Fainter bands are parts of a panel between grid lines. In luminance levels.
const MIN_BOLD_CONTRAST = 50;
const SAMPLE_COLUMN_COUNT = 15;
const STRIP_HALF_HEIGHT_PX = 2 * MAX_BOLD_WIDTH_PX;

function readMedianProfile(bitmap, strip) {
  const bandLayout = { bandWidth: 1, bandPitch: Math.ceil(strip.width / SAMPLE_COLUMN_COUNT) };
  const columns = computeBandProfiles(bitmap.readPatch(strip), bandLayout);
  return columns[0].map((_, row) => computeMedian(columns.map(column => column[row])));
}

/** Returns the rows { top, bottom } between which `peak` keeps half of its contrast. */
function measurePeakRange(response, { position, contrast, polarity }) {
  const isInside = row => polarity * response[row] > contrast / 2;
  let top = Math.floor(position);
  let bottom = top;
  while (isInside(top - 1)) {
    top -= 1;
  }
  while (isInside(bottom)) {
    bottom += 1;
  }
  return { top, bottom };
}

/** Beyond the bitmap a patch is white, so a dark margin around the page would pass for a stroke. */
function isNearBorder({ width, height }, line, distancePx) {
  const [x, y] = interpolatePoint(line, 0.5);
  return Math.min(x, y, width - x, height - y) < distancePx;
}

/**
 * Returns the traced `line` with the `scale` at which to measure it and its ticks. If it is part of
 * a bold stroke, it is moved to the stroke's centre and its scale is below `detailScale`.
 */
export function adaptToStrokeWidth(bitmap, line, detailScale) {
  const thinLine = { ...line, scale: detailScale };
  if (
    line.contrast < MIN_BOLD_CONTRAST ||
    isNearBorder(bitmap, line, STRIP_HALF_HEIGHT_PX / detailScale)
  ) {
    return thinLine;
  }
  const strip = createStripProjection(line, {
    scale: detailScale,
    halfHeight: STRIP_HALF_HEIGHT_PX,
  });
  const response = computeStrokeResponse(readMedianProfile(bitmap, strip), MAX_BOLD_WIDTH_PX);
  const peaks = findPeaks(response, { threshold: MIN_BOLD_CONTRAST, radius: MAX_BOLD_WIDTH_PX });
  const measureOffset = peak => Math.abs(peak.position - STRIP_HALF_HEIGHT_PX);
  const nearest = findMaxBy(peaks, peak => -measureOffset(peak));
  if (!nearest) {
    return thinLine;
  }
  const { top, bottom } = measurePeakRange(response, nearest);
  const width = bottom - top;
  if (width <= MAX_STROKE_WIDTH_PX || measureOffset(nearest) > width) {
    return thinLine;
  }
  return unprojectSegment(strip, {
    ...line,
    start: [0, top + width / 2],
    end: [strip.width, top + width / 2],
    kind: 'stroke',
    polarity: nearest.polarity,
    scale: (detailScale * MAX_STROKE_WIDTH_PX) / width,
  });
}
