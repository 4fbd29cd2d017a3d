import { screen } from '@testing-library/react-native';
import { buildProject } from '../support/projectBuilders';
import {
  getButton,
  pressButton,
  readTable,
  renderProject,
  typeText,
} from '../support/screenActions';

const LOOP = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

let device;

beforeEach(async () => {
  device = await renderProject(
    buildProject({ step: 8, series: [{ label: 'A', values: LOOP }, { label: 'B' }] }),
  );
});

const loadField = async field =>
  (await device.loadStoredProject()).series.map(series => series[field]);

test.each([
  ['A ', 'Another series already has this name'],
  [' ', 'Enter a name'],
  ['a'.repeat(41), 'Use at most 40 characters'],
])('the label %j is refused: %s', async (text, message) => {
  await typeText('Name of series 2', 'Valid for a moment');
  await typeText('Name of series 2', text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
  expect(await loadField('label')).toEqual(['A', 'B']);
});

test('a duplicate label is saved once the other series is renamed', async () => {
  await typeText('Name of series 2', 'A');
  await typeText('Name of series 1', 'C');

  expect(await loadField('label')).toEqual(['C', 'A']);
});

test('a color can be chosen', async () => {
  await pressButton('Colour of series 2');
  await pressButton('Green');

  expect(await loadField('color')).toEqual(['#D55E00', '#009E73']);
});

test.each([
  ['Cancel', ['A', 'B']],
  ['Delete', ['B']],
])('answering %s to a deletion leaves %j', async (answer, expected) => {
  await pressButton('Delete series 1');
  await pressButton(answer);

  expect(await loadField('label')).toEqual(expected);
});

test('"Keep drawing order" keeps a loop in order', async () => {
  await pressButton('Keep drawing order');
  await pressButton('Next');

  expect(
    readTable()
      .slice(1)
      .map(([, x, y]) => [Number(x), Number(y)]),
  ).toEqual(LOOP);
});
