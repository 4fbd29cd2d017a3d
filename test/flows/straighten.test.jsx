import { screen } from '@testing-library/react-native';
import { applyMatrix } from '../../src/features/measure/matrix';
import { getWorkingProjection } from '../../src/features/workspace/project';
import {
  readReadout,
  renderCanvasStep,
  setAnchor,
  tapImage,
  waitForCanvas,
} from '../support/canvasActions';
import { drawPng } from '../support/drawPng';
import { buildProject, buildUncalibratedProject } from '../support/projectBuilders';
import { getButton, pressButton, readTable, waitForStep } from '../support/screenActions';

// Clockwise from the top left.
const STRAIGHT_FRAME = [
  [100, 100],
  [900, 100],
  [900, 600],
  [100, 600],
];
const TILTED_FRAME = [
  [91.25, 100],
  [891.25, 86],
  [900, 586],
  [100, 600],
];
const PERSPECTIVE_FRAME = [
  [140, 100],
  [860, 100],
  [900, 600],
  [100, 600],
];

async function renderFrame(frame, project = buildUncalibratedProject(3)) {
  return renderCanvasStep(project, { imageBytes: await drawPng([[...frame, frame[0]]]) });
}

const addTapError = ([x, y]) => [x + 5, y - 4];

test('Align opens with a proposed rotation', async () => {
  await renderFrame(TILTED_FRAME);

  expect(await screen.findByText('Straightened by 1.0°')).toBeOnTheScreen();
});

test('Next during the search waits for the proposal and accepts it', async () => {
  const device = await renderFrame(TILTED_FRAME, buildUncalibratedProject(2));
  await pressButton('Next');
  await pressButton('Next');
  await waitForStep(4);

  expect((await device.loadStoredProject()).geometry.rotationDeg).toBeCloseTo(1.003, 1);
});

test('a straight screenshot gets exactly 0°', async () => {
  await renderFrame(STRAIGHT_FRAME);

  expect(await screen.findByText('Already straight')).toBeOnTheScreen();
});

test('a blank image gets no proposal', async () => {
  await renderCanvasStep(buildUncalibratedProject(3));

  expect(await screen.findByText('No clear axes found')).toBeOnTheScreen();
});

test('a skipped proposal stays skipped on a later visit', async () => {
  await renderFrame(TILTED_FRAME);
  await screen.findByText('Straightened by 1.0°');
  await pressButton('Skip');
  await pressButton('Back');
  await waitForCanvas();

  expect(screen.getByText('Not straightened')).toBeOnTheScreen();
});

test('step 6 straightens a tilt, and carries the marks along', async () => {
  const project = buildProject({
    step: 6,
    furthestStep: 9,
    x: { p2: { px: 900, py: 586 } },
    y: { p2: { px: 91.25, py: 100 } },
    series: [{ points: [{ id: 'point', px: 900, py: 586, order: 0 }] }],
  });
  await renderFrame(TILTED_FRAME, project);
  await screen.findByText('The plot leans by 1.0°');
  await pressButton('Straighten');
  await waitForCanvas();
  await pressButton('Step 9: Results');

  expect(readTable()[1].slice(1).map(Number)).toEqual([
    expect.closeTo(10, 2),
    expect.closeTo(0, 1),
  ]);
});

test('imprecise corner and anchor taps on a photo taken at an angle read its center as (5, 50)', async () => {
  const device = await renderFrame(PERSPECTIVE_FRAME);
  await pressButton('Corners');
  await waitForCanvas();
  await tapImage(...PERSPECTIVE_FRAME.map(addTapError));
  await pressButton('Apply');
  await pressButton('Next');
  await pressButton('Skip');
  await waitForCanvas();

  const { matrix } = getWorkingProjection(await device.loadStoredProject());
  const [topLeft, , bottomRight, origin] = PERSPECTIVE_FRAME.map(corner =>
    addTapError(applyMatrix(matrix, ...corner)),
  );
  await setAnchor('X1', origin, '0');
  await setAnchor('X2', bottomRight, '10');
  await setAnchor('Y1', origin, '0');
  await setAnchor('Y2', topLeft, '100');
  await pressButton('Next');
  await waitForCanvas();
  await tapImage(applyMatrix(matrix, 500, 336.842));

  expect(readReadout().map(Number)).toEqual([expect.closeTo(5, 2), expect.closeTo(50, 1)]);
});

test('crossed corners are refused with the reason', async () => {
  await renderFrame(PERSPECTIVE_FRAME);
  await pressButton('Corners');
  await waitForCanvas();
  await tapImage(...[0, 1, 3, 2].map(index => PERSPECTIVE_FRAME[index]));

  expect(screen.getByText(/cross/)).toBeOnTheScreen();
  expect(getButton('Apply')).toBeDisabled();
});
