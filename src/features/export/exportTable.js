import Papa from 'papaparse';
import { formatNumber } from '../measure/numberFormat';
import { formatAxisHeading } from '../measure/tableRows';
import { getColumnFormats, getSeriesRows, listNonEmptySeries } from '../workspace/projectData';
import { normalizeText } from '../workspace/textRules';

export const NO_DATA_MESSAGE = 'No data to export';

const BYTE_ORDER_MARK = '\ufeff';
const NON_ASCII = /[\u0080-\uffff]/;
const FORMULA_START = /^[=+\-@]/;

// Unquoted, a leading "#" starts a comment for many readers, and a spreadsheet that expects the
// other delimiter would split the text and find a formula.
const NEEDS_QUOTES = /^#|[,;][=+\-@]/;

/** Papa's own `escapeFormulae` would also prefix negative numbers, which are strings here. */
function escapeText(text) {
  const normalized = normalizeText(text);
  return FORMULA_START.test(normalized) ? `'${normalized}` : normalized;
}

/** Returns the header and at most `maxRowCount` rows, each as three strings. */
function buildRecords(project, decimalMark, maxRowCount = Infinity) {
  const { axes } = project;
  const formats = getColumnFormats(project, decimalMark);
  const records = [['series', ...[axes.x, axes.y].map(formatAxisHeading).map(escapeText)]];
  for (const series of project.series) {
    const label = escapeText(series.label);
    for (const { x, y } of getSeriesRows(series, axes)) {
      if (records.length > maxRowCount) {
        return records;
      }
      records.push([label, formatNumber(x, formats.x), formatNumber(y, formats.y)]);
    }
  }
  return records;
}

function joinRecords(records, delimiter, newline) {
  return Papa.unparse(records, { delimiter, newline, quotes: field => NEEDS_QUOTES.test(field) });
}

const getCsvDelimiter = decimalMark => (decimalMark === ',' ? ';' : ',');

/** Returns { csv, tsv }, the texts of the file and the clipboard, or { error } with no points. */
export function exportTable(project, decimalMark = '.') {
  if (listNonEmptySeries(project).length === 0) {
    return { error: NO_DATA_MESSAGE };
  }
  const records = buildRecords(project, decimalMark);
  const csv = `${joinRecords(records, getCsvDelimiter(decimalMark), '\r\n')}\r\n`;
  return {
    // Excel needs the mark to read UTF-8, but other readers add it to the first header.
    csv: NON_ASCII.test(csv) ? BYTE_ORDER_MARK + csv : csv,
    tsv: joinRecords(records, '\t', '\n'),
  };
}

/** Returns the header and the first `rowCount` rows of the file, for display. */
export function previewCsv(project, decimalMark, rowCount) {
  return joinRecords(
    buildRecords(project, decimalMark, rowCount),
    getCsvDelimiter(decimalMark),
    '\n',
  );
}
