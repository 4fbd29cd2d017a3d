import { act, screen } from '@testing-library/react-native';
import {
  dragOnImage,
  readReadout,
  renderCanvasStep,
  sendTouch,
  tapImage,
  waitForCanvas,
} from '../support/canvasActions';
import { drawPng } from '../support/drawPng';
import { buildProject } from '../support/projectBuilders';
import { restartApp } from '../support/renderApp';
import { openStoredProject, pressButton } from '../support/screenActions';

let device;
let project;

async function renderDigitize(series = [{}]) {
  project = buildProject({ step: 7, series });
  const imageBytes = await drawPng([
    [
      [200, 200],
      [400, 400],
    ],
  ]);
  device = await renderCanvasStep(project, { imageBytes });
}

const loadPoints = async (seriesIndex = 0) =>
  (await device.loadStoredProject()).series[seriesIndex].points;
const matchPoint = (px, py) => ({ px: expect.closeTo(px, 6), py: expect.closeTo(py, 6) });

describe('placing', () => {
  beforeEach(() => renderDigitize());

  test('a tap with no ink in reach is stored unrounded', async () => {
    await tapImage([100.25, 50.75]);

    expect(await loadPoints()).toMatchObject([matchPoint(100.25, 50.75)]);
  });

  test('a tap near the line px = py snaps onto it', async () => {
    await tapImage([306, 296]);
    const [{ px, py }] = await loadPoints();

    expect(Math.abs(px - py)).toBeLessThan(0.3);
  });

  test('a contact that moved to aim does not snap', async () => {
    await dragOnImage([360, 250], [306, 296]);

    expect(await loadPoints()).toMatchObject([matchPoint(306, 296)]);
  });

  test('Snap stays off after a restart', async () => {
    await pressButton('Snap');
    await restartApp(device);
    await openStoredProject(project);
    await waitForCanvas();
    await tapImage([306, 296]);

    expect(await loadPoints()).toMatchObject([matchPoint(306, 296)]);
  });

  test('the readout follows a contact that is still down', async () => {
    await sendTouch('Down', [500, 100]);
    await sendTouch('Move', [550, 200]);

    expect(readReadout()).toEqual(['9.0000', '80.0000']);
  });

  test('a cancelled touch adds nothing', async () => {
    await sendTouch('Down', [500, 100]);
    await sendTouch('Cancel', [500, 100]);

    expect(await loadPoints()).toEqual([]);
  });

  test('a tap off the image adds nothing', async () => {
    await tapImage([500, -80]);

    expect(await loadPoints()).toEqual([]);
  });
});

describe('with a point at (500, 200)', () => {
  beforeEach(() => renderDigitize([{ values: [[8, 80]] }]));

  test('a tap within 4 dp selects it', async () => {
    await tapImage([508, 200]);

    expect(readReadout()).toEqual(['8.0000', '80.0000']);
  });

  test('a tap 6 dp away adds another', async () => {
    await tapImage([516, 200]);

    expect(await loadPoints()).toHaveLength(2);
  });

  test('a drag from a fingertip away moves it by the distance dragged', async () => {
    await dragOnImage([530, 200], [630, 250]);

    expect(await loadPoints()).toMatchObject([matchPoint(600, 250)]);
  });

  test('another series can have a point in the same position', async () => {
    await pressButton('New series');
    await tapImage([500, 200]);

    expect(await loadPoints(1)).toMatchObject([matchPoint(500, 200)]);
  });

  test('the notice after "Delete point" undoes the deletion', async () => {
    await tapImage([500, 200]);
    await pressButton('Delete point');
    await act(async () => device.Snackbar.current.action.onPress());

    expect(await loadPoints()).toEqual(project.series[0].points);
  });

  test('a later edit dismisses that notice', async () => {
    await tapImage([500, 200]);
    await pressButton('Delete point');
    await tapImage([700, 200]);

    expect(device.Snackbar.current).toBeNull();
  });
});

test('the 2,001st point is refused with a message', async () => {
  await renderDigitize([{ values: Array(2000).fill([1, 1]) }]);
  await tapImage([700, 200]);

  expect(device.Snackbar.current.text).toMatch(/at most 2,000 points/);
  expect(screen.getByLabelText('Series 1 · 2000')).toBeOnTheScreen();
});

test('the 21st series is refused with a message', async () => {
  await renderDigitize(Array(20).fill({}));
  await pressButton('New series');

  expect(device.Snackbar.current.text).toBe('A plot holds at most 20 series');
});
