import { shallowEqual } from 'react-redux';
import { encodeAxisRow, encodePointRow, encodeProjectRow, encodeSeriesRow } from './rows';

/** Drops the items that both arrays share at their start and end. One edit leaves at most one. */
function trimSharedItems(before, after) {
  const maxSharedCount = Math.min(before.length, after.length);
  let start = 0;
  while (start < maxSharedCount && before[start] === after[start]) {
    start++;
  }
  let endCount = 0;
  while (
    start + endCount < maxSharedCount &&
    before[before.length - 1 - endCount] === after[after.length - 1 - endCount]
  ) {
    endCount++;
  }
  return [before, after].map(items => items.slice(start, items.length - endCount));
}

function diffItems(table, beforeItems, afterItems, encodeRow) {
  const [beforeRows, afterRows] = trimSharedItems(beforeItems, afterItems).map(items =>
    items.map(encodeRow),
  );
  const unmatchedRows = new Map(beforeRows.map(row => [row.id, row]));
  const operations = [];
  for (const row of afterRows) {
    const beforeRow = unmatchedRows.get(row.id);
    unmatchedRows.delete(row.id);
    if (!shallowEqual(beforeRow, row)) {
      operations.push({ type: beforeRow ? 'update' : 'create', table, row });
    }
  }
  for (const row of unmatchedRows.values()) {
    operations.push({ type: 'delete', table, row });
  }
  return operations;
}

function diffPoints(beforeSeries, afterSeries) {
  const findPoints = (seriesList, id) => seriesList.find(series => series.id === id)?.points ?? [];
  const changedSeries = trimSharedItems(beforeSeries, afterSeries).flat();
  return [...new Set(changedSeries.map(series => series.id))].flatMap(id =>
    diffItems('data_points', findPoints(beforeSeries, id), findPoints(afterSeries, id), point =>
      encodePointRow(id, point),
    ),
  );
}

/**
 * Returns the operations { type, table, row } that turn the stored project `before` (null for a new
 * one) into `after`. Any change also writes the project's row, with `updatedAtMs`.
 */
export function diffProjects(before, after, updatedAtMs) {
  const beforeAxes = before ? [before.axes.x, before.axes.y] : [];
  const beforeSeries = before ? before.series : [];
  const childOperations = [
    ...diffItems('axes', beforeAxes, [after.axes.x, after.axes.y], axis =>
      encodeAxisRow(after.id, axis),
    ),
    ...diffItems('series', beforeSeries, after.series, series => encodeSeriesRow(after.id, series)),
    ...diffPoints(beforeSeries, after.series),
  ];
  const row = encodeProjectRow(after);
  if (childOperations.length === 0 && shallowEqual(encodeProjectRow(before), row)) {
    return [];
  }
  return [
    {
      type: before ? 'update' : 'create',
      table: 'projects',
      row: { ...row, updated_at: updatedAtMs },
    },
    ...childOperations,
  ];
}
