import { getSeriesRows, listNonEmptySeries } from '../../workspace/projectData';

/**
 * Returns the table as { itemCount, getItem(index) }: a heading item { key, series } before each
 * series's row items { key, row, rowNumber }. A series's rows are built when it scrolls into view.
 */
export function createTableItems(project) {
  let itemCount = 0;
  const sections = listNonEmptySeries(project).map(series => {
    const startIndex = itemCount;
    itemCount += series.points.length + 1;
    return { series, startIndex, endIndex: itemCount };
  });

  function getItem(index) {
    const { series, startIndex } = sections.find(({ endIndex }) => index < endIndex);
    const rowNumber = index - startIndex;
    const key = `${series.id}/${rowNumber}`;
    return rowNumber === 0
      ? { key, series }
      : { key, rowNumber, row: getSeriesRows(series, project.axes)[rowNumber - 1] };
  }

  return { itemCount, getItem };
}
