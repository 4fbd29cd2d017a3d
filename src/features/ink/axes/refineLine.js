import { computeMedian, findMaxBy } from '../statistics';
import { adaptToStrokeWidth } from './adaptToStrokeWidth';
import { LineFit } from './lineFit';
import { RESPONSE_FILTERS, findPeaks } from './peaks';
import {
  createStripProjection,
  locateBand,
  computeBandProfiles,
  unprojectSegment,
} from './profiles';
import { DETAIL_STROKE_RADIUS_PX } from './scales';

// Lengths are in pixels at the detail scale.
const BAND_LAYOUT = { bandWidth: 6, bandPitch: 12 };
// The largest error of a traced line.
const SEARCH_RADIUS_PX = 3;
const STRIP_HALF_HEIGHT_PX = SEARCH_RADIUS_PX + 2 * DETAIL_STROKE_RADIUS_PX + 1;
const MIN_SAMPLE_COUNT = 4;
// Samples beyond this multiple of the median residual are displaced by ticks, markers or curves.
const OUTLIER_MULTIPLIER = 3;
const REFIT_COUNT = 3;
// The median residual of a straight line is its noise, plus the steps of the pixel grid, plus the
// bow that a lens gives to a long one. Beyond the noise limit it is a row of text or of markers.
const MAX_NOISE_PX = 0.9;
const MAX_ALIASING_PX = 0.15;
const MAX_BOW_FRACTION = 0.001;

function measureResidual(fit, { x, y }) {
  return Math.abs(y - fit.predictY(x));
}

function measureMedianResidual(fit, samples) {
  return computeMedian(samples.map(sample => measureResidual(fit, sample)));
}

function refitWithoutOutliers(fit, samples) {
  const limit = Math.max(MAX_ALIASING_PX, OUTLIER_MULTIPLIER * measureMedianResidual(fit, samples));
  return new LineFit(samples.filter(sample => measureResidual(fit, sample) <= limit));
}

/** Returns the median difference between neighbouring samples, to which a curve adds little. */
function measureNoise(samples) {
  return computeMedian(samples.slice(1).map(({ y }, index) => Math.abs(y - samples[index].y)));
}

function sampleLine(profiles, { kind, polarity }) {
  return profiles.flatMap((profile, band) => {
    const response = RESPONSE_FILTERS[kind](profile, DETAIL_STROKE_RADIUS_PX);
    const peaks = findPeaks(response, { threshold: 0, radius: DETAIL_STROKE_RADIUS_PX }).filter(
      peak =>
        peak.polarity === polarity &&
        Math.abs(peak.position - STRIP_HALF_HEIGHT_PX) <= SEARCH_RADIUS_PX,
    );
    const strongest = findMaxBy(peaks, peak => peak.contrast);
    return strongest
      ? [{ x: locateBand(BAND_LAYOUT, band), y: strongest.position, contrast: strongest.contrast }]
      : [];
  });
}

/**
 * Measures `tracedLine` in detail. Returns it with sub-pixel endpoints, the `scale` at which it was
 * measured, its contrast at that scale and its median `residualPx`, or null if it is not straight.
 */
export function refineLine(bitmap, tracedLine, detailScale) {
  const line = adaptToStrokeWidth(bitmap, tracedLine, detailScale);
  const { scale } = line;
  const strip = createStripProjection(line, { scale, halfHeight: STRIP_HALF_HEIGHT_PX });
  const samples = sampleLine(computeBandProfiles(bitmap.readPatch(strip), BAND_LAYOUT), line);
  if (samples.length < MIN_SAMPLE_COUNT) {
    return null;
  }
  let fit = new LineFit(samples);
  for (let iteration = 0; iteration < REFIT_COUNT; iteration++) {
    fit = refitWithoutOutliers(fit, samples);
  }
  const residual = measureMedianResidual(fit, samples);
  const noise = measureNoise(samples);
  if (noise > MAX_NOISE_PX || residual > noise + MAX_ALIASING_PX + MAX_BOW_FRACTION * strip.width) {
    return null;
  }
  return unprojectSegment(strip, {
    ...line,
    start: [0, fit.predictY(0)],
    end: [strip.width, fit.predictY(strip.width)],
    contrast: computeMedian(samples.map(sample => sample.contrast)),
    residualPx: residual / scale,
  });
}
