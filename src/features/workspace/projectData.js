// The data values of a calibrated project, memoized per series: editing one series recomputes
// nothing for the others.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { chooseColumnFormats } from '../measure/numberFormat';
import { buildRows, computeExtents, computePointBounds } from '../measure/tableRows';

const getRows = weakMapMemoize(buildRows);
const getPointBounds = weakMapMemoize(computePointBounds);

export function getSeriesRows(series, axes) {
  return getRows(series.points, axes, series.keepDrawingOrder);
}

export function listNonEmptySeries(project) {
  return project.series.filter(series => series.points.length > 0);
}

const listBoundVertices = seriesList => seriesList.flatMap(series => getPointBounds(series.points));

export function getDataExtents(seriesList, axes) {
  return computeExtents(listBoundVertices(seriesList), axes);
}

export function hasOutOfRangePoints({ series, axes }) {
  return buildRows(listBoundVertices(series), axes, true).some(row => row.isOutOfRange);
}

/** Returns { x, y }, each the format that `formatNumber` takes. */
export function getColumnFormats({ axes, series, decimals, hasChosenDecimals }, decimalMark) {
  const extents = getDataExtents(series, axes);
  const { x, y } = chooseColumnFormats({ axes, extents, decimals, hasChosenDecimals });
  return { x: { ...x, decimalMark }, y: { ...y, decimalMark } };
}
