import { screen } from '@testing-library/react-native';
import { buildProject } from '../support/projectBuilders';
import {
  getButton,
  layOutView,
  pressButton,
  readSvgTexts,
  readTable,
  renderProject,
} from '../support/screenActions';

const LINE = [0, 1, 2, 3].map(x => [x, 2 * x + 1]);

const renderValues = (values, options) =>
  renderProject(buildProject({ series: [{ values }], ...options }));

async function openPlot() {
  await pressButton('Plot');
  await layOutView(screen.getByTestId('chart'), 358, 358);
}

test('the table marks a point outside the axis range', async () => {
  await renderValues([
    [10, 50],
    [11, 50],
  ]);

  expect(
    readTable()
      .slice(1)
      .map(([index]) => index),
  ).toEqual(['1', '2 *']);
});

test.each([
  [0, 'Fewer decimals'],
  [10, 'More decimals'],
])('at %d decimals, "%s" is disabled', async (decimals, buttonName) => {
  await renderValues(LINE, { decimals, hasChosenDecimals: true });

  expect(getButton(buttonName)).toBeDisabled();
});

test('the plot has decade ticks on a log axis, and titles with units', async () => {
  await renderValues(LINE, {
    y: { scale: 'log10', v1: 0.1, v2: 1000, title: 'Current', unit: 'µA' },
  });
  await openPlot();

  expect(readSvgTexts().slice(-7)).toEqual(['0.1', '1', '10', '100', '1000', 'x', 'Current (µA)']);
});

test('the chosen fit is overlaid on the plot', async () => {
  await renderValues(LINE);
  await pressButton('Fits');
  await pressButton('Poly2');
  await openPlot();

  expect(screen.getByTestId('chart-fit')).toBeOnTheScreen();
  expect(screen.getByText('Poly2 fit of Series 1')).toBeOnTheScreen();
});

test('"Copy equation" copies the plain text for the chosen series', async () => {
  const device = await renderProject(
    buildProject({ series: [{ values: [[0, 0]] }, { label: 'B', values: LINE }] }),
  );
  await pressButton('Fits');
  await pressButton('B');
  await pressButton('Copy equation');

  expect(device.Clipboard.text).toBe('y = 2.000*x + 1.000');
});

test('R² is undefined for constant y', async () => {
  await renderValues([
    [1, 5],
    [2, 5],
  ]);
  await pressButton('Fits');

  expect(screen.getByTestId('fit-R²')).toHaveTextContent('undefined');
});

test('a negative R² of a fit to ln y is explained', async () => {
  await renderValues([10, 9, 8, 6, 3, 0.01].map((y, x) => [x, y]));
  await pressButton('Fits');
  await pressButton('Exponential');

  expect(screen.getByTestId('fit-R²')).toHaveTextContent('-7.6651');
  expect(screen.getAllByText(/^A negative R² means|^Fitted to ln y/)).toHaveLength(2);
});
