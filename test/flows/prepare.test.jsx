import { act, fireEvent, screen } from '@testing-library/react-native';
import { dragOnImage, renderCanvasStep } from '../support/canvasActions';
import { buildProject, buildUncalibratedProject } from '../support/projectBuilders';
import { getButton, pressButton, waitForStep } from '../support/screenActions';

const WARNING = 'Changing this will clear anchors and points.';

const loadGeometry = async device => (await device.loadStoredProject()).geometry;

test('a dragged crop corner is saved at once', async () => {
  const device = await renderCanvasStep(buildUncalibratedProject(2));
  await dragOnImage([0, 0], [60, 40]);

  expect((await loadGeometry(device)).crop1).toEqual({ x: 60, y: 40, w: 940, h: 660 });
});

test('Reset restores the whole image', async () => {
  await renderCanvasStep(buildUncalibratedProject(2));
  await dragOnImage([0, 0], [60, 40]);
  await pressButton('Reset');

  expect(screen.getByText('1000 × 700 px')).toBeOnTheScreen();
});

test('three steps of 0.1° give exactly 0.3°', async () => {
  const device = await renderCanvasStep(buildUncalibratedProject(3));
  for (let pressCount = 0; pressCount < 3; pressCount++) {
    await pressButton('+0.1°');
  }

  expect((await loadGeometry(device)).rotationDeg).toBe(0.3);
});

test('the rotation stops at the end of the slider', async () => {
  const device = await renderCanvasStep(buildUncalibratedProject(3));
  const slider = screen.getByLabelText('Rotation');
  fireEvent(slider, 'slidingComplete', slider.props.minimumValue);
  await pressButton('−0.1°');

  expect((await loadGeometry(device)).rotationDeg).toBe(-45);
});

test('a turn to the left is three quarter turns', async () => {
  const device = await renderCanvasStep(buildUncalibratedProject(3));
  await pressButton('Turn left 90°');

  expect((await loadGeometry(device)).quarterTurns).toBe(3);
});

test('Level by line cancels the angle of the line', async () => {
  await renderCanvasStep(buildUncalibratedProject(3));
  await pressButton('Level by line');
  await dragOnImage([100, 300], [900, 370]);

  expect(screen.getByText('−5.0°')).toBeOnTheScreen();
});

test("Android's Back goes to the previous step, and the later one stays reachable", async () => {
  const device = await renderCanvasStep(buildUncalibratedProject(4));
  await act(async () => device.system.pressHardwareBack());
  await waitForStep(3);

  expect(getButton('Step 4: Fine crop')).toBeEnabled();
  expect(getButton('Step 5: Axes')).toBeDisabled();
});

describe('with anchors and points', () => {
  const project = buildProject({ step: 2, furthestStep: 9, series: [{ values: [[5, 50]] }] });

  async function cropAndAnswer(answer) {
    const device = await renderCanvasStep(project);
    await dragOnImage([0, 0], [60, 40]);
    await pressButton('Next');
    await pressButton(answer);
    return device.loadStoredProject();
  }

  test('a change that was reverted gives no warning', async () => {
    await renderCanvasStep(project);
    await dragOnImage([0, 0], [60, 40]);
    await dragOnImage([60, 40], [0, 0]);
    await pressButton('Next');

    expect(await waitForStep(3)).toBeOnTheScreen();
  });

  test('leaving through the step bar warns too', async () => {
    await renderCanvasStep(project);
    await dragOnImage([0, 0], [60, 40]);
    await pressButton('Step 9: Results');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('Cancel changes nothing', async () => {
    expect(await cropAndAnswer('Cancel')).toEqual(project);
  });

  test('Clear removes the anchors and points', async () => {
    expect(await cropAndAnswer('Clear')).toMatchObject({
      furthestStep: 5,
      axes: { y: { p2: null } },
      series: [{ points: [] }],
    });
  });

  test('"Keep them" moves the marks with the image', async () => {
    expect(await cropAndAnswer('Keep them')).toMatchObject({
      axes: { y: { p2: { px: 40, py: 60 } } },
      series: [{ points: [{ px: 290, py: 310 }] }],
    });
  });
});
