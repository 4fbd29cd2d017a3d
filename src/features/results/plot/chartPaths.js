import { line } from 'd3-shape';
import { buildCirclesPath, createCellFilter } from '../../../components/markerPath';

// A line skips vertices nearer than this to the previous one, which the screen cannot resolve.
const MIN_SEGMENT_LENGTH_DP = 1;
const CURVE_SAMPLE_COUNT = 200;

// With more points than this, a series's markers are smaller, so that they do not hide its line.
const MAX_SPARSE_POINT_COUNT = 60;
const MARKER_RADIUS_DP = { sparse: 3.5, dense: 2 };

const createLine = () =>
  line(
    ({ xDp }) => xDp,
    ({ yDp }) => yDp,
  ).digits(1);

const toScreenPoint = (layout, { x, y }) => ({ xDp: layout.x.scale(x), yDp: layout.y.scale(y) });

function dropShortSegments(screenPoints) {
  const kept = screenPoints.slice(0, 1);
  screenPoints.forEach(point => {
    const last = kept[kept.length - 1];
    if (Math.abs(point.xDp - last.xDp) + Math.abs(point.yDp - last.yDp) >= MIN_SEGMENT_LENGTH_DP) {
      kept.push(point);
    }
  });
  return kept;
}

/** Returns the SVG paths { linePath, markersPath } of a series's `rows`. */
export function buildSeriesPaths(rows, layout, size) {
  const screenPoints = dropShortSegments(rows.map(row => toScreenPoint(layout, row)));
  const radiusDp =
    rows.length > MAX_SPARSE_POINT_COUNT ? MARKER_RADIUS_DP.dense : MARKER_RADIUS_DP.sparse;
  const claimCell = createCellFilter(size, MARKER_RADIUS_DP.sparse);
  return {
    linePath: createLine()(screenPoints),
    markersPath: buildCirclesPath(
      screenPoints.filter(({ xDp, yDp }) => claimCell(xDp, yDp)),
      radiusDp,
    ),
  };
}

/** Returns the SVG path of `fit` over its x range, leaving out what a log axis cannot show. */
export function buildCurvePath(fit, layout) {
  const { top, bottom } = layout.frame;
  const startDp = layout.x.scale(fit.xRange.min);
  const stepDp = (layout.x.scale(fit.xRange.max) - startDp) / CURVE_SAMPLE_COUNT;
  const screenPoints = Array.from({ length: CURVE_SAMPLE_COUNT + 1 }, (_, index) => {
    const x = layout.x.scale.invert(startDp + index * stepDp);
    return toScreenPoint(layout, { x, y: fit.evaluate(x) });
  });
  return createLine().defined(({ yDp }) => yDp >= top && yDp <= bottom)(screenPoints) ?? '';
}
