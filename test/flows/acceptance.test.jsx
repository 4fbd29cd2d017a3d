import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  renderCanvasStep,
  sendTouch,
  setAnchor,
  tapImage,
  waitForCanvas,
} from '../support/canvasActions';
import { buildProject, buildUncalibratedProject } from '../support/projectBuilders';
import { renderApp, restartApp } from '../support/renderApp';
import {
  getButton,
  openStoredProject,
  pressButton,
  readTable,
  renderProject,
  typeText,
  waitForStep,
} from '../support/screenActions';

const THREE_VALUES = [
  [1, 20],
  [4, 50],
  [8, 30],
];

test('a fresh install shows "No plots yet" and "New plot"', async () => {
  await renderApp();

  expect(screen.getByText('No plots yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New plot' })).toBeEnabled();
});

test('a library picture opens in a new project at the Crop step', async () => {
  const device = await renderApp();
  await pressButton('New plot');
  await pressButton('Choose picture');
  await waitForCanvas();

  expect(screen.getByRole('heading', { name: 'Crop' })).toBeOnTheScreen();
  expect(screen.getByTestId('plot-image')).toBeOnTheScreen();
  expect(await device.loadStoredProject()).toMatchObject({
    name: expect.stringMatching(/^Plot \d{4}-\d\d-\d\d \d\d:\d\d$/),
    step: 2,
  });
});

test('a denied camera offers Settings, and "Choose picture" still works', async () => {
  const device = await renderApp();
  device.ImagePicker.results.camera = { errorCode: 'E_NO_CAMERA_PERMISSION' };
  await pressButton('New plot');
  await pressButton('Take photo');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(getButton('Open Settings')).toBeEnabled();
  await pressButton('Choose picture');
  await waitForCanvas();
  expect(await waitForStep(2)).toBeOnTheScreen();
});

test('skipping Align and the fine crop opens Axes with no rotation', async () => {
  const device = await renderProject(buildUncalibratedProject(3));
  await pressButton('+0.1°');
  await pressButton('Skip');
  await pressButton('Skip');
  await waitForCanvas();

  expect(await device.loadStoredProject()).toMatchObject({
    step: 5,
    geometry: { rotationDeg: 0, crop2: null },
  });
});

test('with 0 at px 100 and 10 at px 600, px 350 reads 5.0000', async () => {
  await renderCanvasStep(buildUncalibratedProject(5));
  await setAnchor('X1', [100, 600], '0');
  await setAnchor('X2', [600, 600], '10');
  await setAnchor('Y1', [100, 600], '0');
  await setAnchor('Y2', [100, 100], '100');
  await pressButton('Next');
  await waitForCanvas();
  await tapImage([350, 300]);

  expect(screen.getByTestId('readout-x')).toHaveTextContent('5.0000');
});

test('0 on a log axis shows the reason and disables Next', async () => {
  await renderCanvasStep(buildProject({ step: 6, y: { v1: 1, v2: 1000 } }));
  fireEvent.press(screen.getAllByLabelText('Log')[1]);
  await typeText('Value at Y1', '0');

  expect(screen.getByText('Log scale needs positive values')).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

test('Undo restores a point that a long-press deleted', async () => {
  const project = buildProject({ step: 7, series: [{ values: THREE_VALUES }] });
  const device = await renderCanvasStep(project);
  await sendTouch('Down', [300, 350]);
  await screen.findByLabelText('Series 1 · 2');
  await sendTouch('Up', [300, 350]);
  await pressButton('Undo');

  expect((await device.loadStoredProject()).series).toEqual(project.series);
});

test('the table groups points under their series labels', async () => {
  await renderCanvasStep(buildProject({ step: 7, series: [{ values: [[1, 20]] }] }));
  await pressButton('New series');
  await tapImage([200, 400]);
  await pressButton('Next');
  await typeText('Name of series 1', 'Run A');
  await typeText('Name of series 2', 'Run B');
  await pressButton('Next');

  expect(readTable()).toEqual([
    ['Run A', '1 point'],
    ['1', '1.0000', '20.0000'],
    ['Run B', '1 point'],
    ['1', '2.0000', '40.0000'],
  ]);
});

test('Copy gives tab-separated rows with the header and 4 decimals', async () => {
  const device = await renderProject(
    buildProject({ x: { title: 'Time' }, series: [{ values: [[1, 20]] }] }),
  );
  await pressButton('Copy');

  await waitFor(() =>
    expect(device.Clipboard.text).toBe('series\tTime\ty\nSeries 1\t1.0000\t20.0000'),
  );
});

test('a linear fit of y = 2x + 1 gives a = 2, b = 1 and R² = 1', async () => {
  await renderProject(
    buildProject({ series: [{ values: [0, 1, 2, 3].map(x => [x, 2 * x + 1]) }] }),
  );
  await pressButton('Fits');
  await pressButton('Linear');

  expect(screen.getByTestId('fit-a')).toHaveTextContent('2.000');
  expect(screen.getByTestId('fit-b')).toHaveTextContent('1.000');
  expect(screen.getByTestId('fit-R²')).toHaveTextContent('1.0000');
});

test('Poly3 on 2 points shows "Needs at least 4 points"', async () => {
  await renderProject(buildProject({ series: [{ values: THREE_VALUES.slice(1) }] }));
  await pressButton('Fits');
  await pressButton('Poly3');

  expect(screen.getByText('Needs at least 4 points')).toBeOnTheScreen();
});

test('a project closed at Digitize resumes there with its points', async () => {
  const project = buildProject({ step: 7, series: [{}] });
  const device = await renderCanvasStep(project);
  await tapImage([200, 500], [300, 400], [400, 300]);
  await restartApp(device);
  await openStoredProject(project);
  await waitForCanvas();

  expect(screen.getByLabelText('Series 1 · 3')).toBeOnTheScreen();
});

test('deleting a project after confirming removes it and its image', async () => {
  const device = await renderApp({ projects: [buildProject({ name: 'Pump' })] });
  await pressButton('Menu for Pump');
  await pressButton('Delete');
  expect(screen.getByText('Delete “Pump”?')).toBeOnTheScreen();
  await pressButton('Delete');
  await screen.findByText('No plots yet');

  expect(await device.loadStoredProjects()).toEqual([]);
  expect(await device.services.images.listNames()).toEqual([]);
});
