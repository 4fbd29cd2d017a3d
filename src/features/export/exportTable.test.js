import { dsvFormat } from 'd3-dsv';
import fc from 'fast-check';
import {
  axisValuesArbitrary,
  createUniformArbitrary,
  specialTextArbitrary,
} from '../../../test/support/arbitraries';
import { buildProject } from '../../../test/support/projectBuilders';
import { formatNumber } from '../measure/numberFormat';
import { createTableItems } from '../results/table/tableItems';
import { getColumnFormats } from '../workspace/projectData';
import { exportTable, previewCsv } from './exportTable';

const exportValues = (values, options, decimalMark) =>
  exportTable(buildProject({ series: [{ label: 'A', values }], ...options }), decimalMark);

const readFirstRow = ({ csv }) => csv.split('\r\n')[1];
const parseRecords = (text, delimiter) =>
  dsvFormat(delimiter).parseRows(text.replace(/^\ufeff/, ''));

describe('layout', () => {
  test('the file has a header with units, sorted rows and CRLF line ends', () => {
    const { csv } = exportValues(
      [
        [5, 1],
        [2, 3],
      ],
      { x: { title: 'Time', unit: 's' } },
    );

    expect(csv).toBe('series,Time (s),y\r\nA,2.0000,3.0000\r\nA,5.0000,1.0000\r\n');
  });

  test('a decimal comma puts semicolons between fields', () => {
    expect(readFirstRow(exportValues([[1.5, 2.25]], {}, ','))).toBe('A;1,5000;2,2500');
  });

  test('non-ASCII text adds a byte-order mark to the file only', () => {
    const { csv, tsv } = exportValues([[1, 1]], { y: { unit: 'µA' } });

    expect([csv[0], tsv[0]]).toEqual(['\ufeff', 's']);
  });

  test('an empty series is left out', () => {
    const project = buildProject({ series: [{ label: 'Empty' }, { values: [[1, 1]] }] });

    expect(exportTable(project).csv).not.toContain('Empty');
  });

  test('with no points there is nothing to export', () => {
    expect(exportValues([])).toEqual({ error: 'No data to export' });
  });

  test('equal x values keep their drawing order', () => {
    const records = parseRecords(
      exportValues([
        [1, 30],
        [1, 10],
        [1, 20],
      ]).csv,
      ',',
    );

    expect(records.slice(1).map(record => Number(record[2]))).toEqual([30, 10, 20]);
  });

  test('the preview is the start of the file', () => {
    const project = buildProject({
      series: [
        { values: [[1, 2]] },
        {
          values: [
            [3, 4],
            [5, 6],
          ],
        },
      ],
    });

    expect(previewCsv(project, ',', 2).split('\n')).toEqual(
      exportTable(project, ',').csv.split('\r\n').slice(0, 3),
    );
  });
});

describe('numbers', () => {
  test.each([
    ['no digit grouping', [1234567.5, 0], { x: { v2: 2e6 } }, 'A,1234567.5000,0.0000'],
    ['no negative zero', [-1e-7, -2], {}, 'A,0.0000,-2.0000'],
    [
      'exponent form for one column',
      [12000, 3.2e-9],
      { x: { v2: 2e4 }, y: { v2: 1e-8 } },
      'A,12000.0000,3.2000e-9',
    ],
    [
      'more decimals for a narrow span',
      [4.999925, 1],
      { x: { v1: 4.99992, v2: 4.99993 } },
      'A,4.99992500,1.00000000',
    ],
    ['four decimals for a span of 0.1', [0.25, 1], { x: { v1: 0.2, v2: 0.3 } }, 'A,0.2500,1.0000'],
    [
      'exponent form for small log values',
      [1, 0.01],
      { y: { scale: 'log10', v1: 1e-3, v2: 1 } },
      'A,1.0000,1.0000e-2',
    ],
    ['a raised last-used count', [1.234, 5], { decimals: 0 }, 'A,1.23,5.00'],
    [
      'a chosen count in the same notation',
      [1.26, 3.24e-9],
      { y: { v2: 1e-8 }, decimals: 1, hasChosenDecimals: true },
      'A,1.3,3.2e-9',
    ],
  ])('%s', (_description, value, options, expected) => {
    expect(readFirstRow(exportValues([value], options))).toBe(expected);
  });
});

describe('text', () => {
  test.each([
    ['=1+1', "'=1+1"],
    ['+5 V', "'+5 V"],
    ['-20', "'-20"],
    ['@home', "'@home"],
    ['\t=A1', "'=A1"],
    ['a\tb\r\nc', 'a b c'],
    ['#1', '"#1"'],
    ['5" pipe', '"5"" pipe"'],
    ['a;=1', '"a;=1"'],
  ])('the label %j is written as %s in the file and on the clipboard', (label, expected) => {
    const { csv, tsv } = exportTable(buildProject({ series: [{ label, values: [[1, 1]] }] }));

    expect(csv).toContain(`\r\n${expected},1.0000`);
    expect(tsv).toContain(`\n${expected}\t1.0000`);
  });
});

describe('for any labels, scales and magnitudes', () => {
  const pointArbitrary = fc.record({
    px: createUniformArbitrary(0, 700),
    py: createUniformArbitrary(0, 700),
  });
  const axisArbitrary = fc
    .tuple(axisValuesArbitrary, specialTextArbitrary, specialTextArbitrary)
    .map(([values, title, unit]) => ({ ...values, title, unit }));
  const seriesArbitrary = fc.record({
    label: specialTextArbitrary,
    keepDrawingOrder: fc.constant(true),
    points: fc.array(pointArbitrary, { minLength: 1, maxLength: 5 }),
  });
  const exportArbitrary = fc
    .tuple(axisArbitrary, axisArbitrary, seriesArbitrary, fc.constantFrom('.', ','))
    .map(([x, y, series, decimalMark]) => {
      const project = buildProject({ x, y, series: [series] });
      const { csv, tsv } = exportTable(project, decimalMark);
      return {
        project,
        decimalMark,
        tsv,
        records: parseRecords(csv, decimalMark === ',' ? ';' : ','),
      };
    });
  const checkExports = predicate =>
    fc.assert(fc.property(exportArbitrary, predicate), { numRuns: 500 });

  function computeSpanFraction({ scale, v1, v2 }, field) {
    const value = Number(field.replace(',', '.'));
    return scale === 'log10' ? Math.log(value / v1) / Math.log(v2 / v1) : (value - v1) / (v2 - v1);
  }

  test('every record has three fields', () => {
    checkExports(({ project, records }) => {
      expect(records.map(record => record.length)).toEqual(
        Array(project.series[0].points.length + 1).fill(3),
      );
    });
  });

  test('every value is within 0.05% of its axis span', () => {
    checkExports(({ project: { axes, series }, records }) => {
      series[0].points.forEach(({ px, py }, index) => {
        const [, xField, yField] = records[index + 1];
        expect(
          Math.abs(computeSpanFraction(axes.x, xField) - (px - 100) / 500),
        ).toBeLessThanOrEqual(0.0005);
        expect(
          Math.abs(computeSpanFraction(axes.y, yField) - (600 - py) / 500),
        ).toBeLessThanOrEqual(0.0005);
      });
    });
  });

  test('no text starts like a formula', () => {
    checkExports(({ records: [header, [label]] }) => {
      expect([...header, label].filter(text => /^\s*[=+\-@]/.test(text))).toEqual([]);
    });
  });

  test('the clipboard equals the file', () => {
    checkExports(({ records, tsv }) => {
      expect(parseRecords(tsv, '\t')).toEqual(records);
    });
  });

  test('the table equals the file', () => {
    checkExports(({ project, decimalMark, records }) => {
      const formats = getColumnFormats(project, decimalMark);
      records.slice(1).forEach(([, ...fields], index) => {
        const { row } = createTableItems(project).getItem(index + 1);
        expect([formatNumber(row.x, formats.x), formatNumber(row.y, formats.y)]).toEqual(fields);
      });
    });
  });
});
