import { screen } from '@testing-library/react-native';
import {
  dragOnImage,
  renderCanvasStep,
  setAnchor,
  tapImage,
  waitForCanvas,
} from '../support/canvasActions';
import { buildProject, buildUncalibratedProject } from '../support/projectBuilders';
import { restartApp } from '../support/renderApp';
import {
  getButton,
  openStoredProject,
  pressButton,
  readSvgTexts,
  typeText,
} from '../support/screenActions';

describe('Axes', () => {
  const project = buildUncalibratedProject(5);

  test('an anchor too close to the first cannot be set', async () => {
    await renderCanvasStep(project);
    await setAnchor('X1', [100, 600], '0');
    await setAnchor('X2', [115, 300], '10');

    expect(
      screen.getByText('X1 and X2 must be at least 20 px apart horizontally'),
    ).toBeOnTheScreen();
    expect(getButton('Set X2')).toBeDisabled();
  });

  test.each([
    ['10e-3', '= 0.01'],
    ['1,000', /Type 1000 or 1\.000/],
    ['0.2abc', /Not a number/],
  ])('typing %s shows %s', async (text, expected) => {
    await renderCanvasStep(project);
    await tapImage([100, 600]);
    await typeText('Value at X1', text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a restart resumes at the next anchor', async () => {
    const device = await renderCanvasStep(project);
    await setAnchor('X1', [100, 600], '0');
    await restartApp(device);
    await openStoredProject(project);
    await waitForCanvas();

    expect(screen.getByLabelText('Value at X2')).toBeOnTheScreen();
  });
});

describe('Axis titles', () => {
  const project = buildProject({
    step: 6,
    furthestStep: 9,
    x: { title: 'Time', v1: 200, v2: 300 },
    y: { scale: 'log10', p1: { px: 100, py: 500 }, v1: 1, v2: 100 },
  });
  let device;

  beforeEach(async () => {
    device = await renderCanvasStep(project);
  });

  const loadAxes = async () => (await device.loadStoredProject()).axes;

  test('the overlay of a log axis shows 10 between 1 and 100, and no 50', () => {
    expect(readSvgTexts().filter(text => Number(text) < 200)).toEqual(['1', '10', '100']);
  });

  test('deleting a value digit by digit leaves the saved calibration as it was', async () => {
    for (const text of ['10', '1', '']) {
      await typeText('Value at Y2', text);
    }

    expect(await loadAxes()).toEqual(project.axes);
  });

  test('an invalid value makes later steps unreachable', async () => {
    await typeText('Value at X2', '200');

    expect(getButton('Step 9: Results')).toBeDisabled();
  });

  test('a dragged anchor is saved where it is dropped', async () => {
    await dragOnImage([600, 600], [700.25, 590]);

    expect((await loadAxes()).x.p2).toEqual({
      px: expect.closeTo(700.25, 6),
      py: expect.closeTo(590, 6),
    });
  });

  test('an anchor dragged onto its pair is not saved', async () => {
    await dragOnImage([600, 600], [105, 650]);

    expect(await loadAxes()).toEqual(project.axes);
  });

  test('a nudge moves the tapped anchor', async () => {
    await tapImage([100, 100]);
    await pressButton('Nudge up');

    expect((await loadAxes()).y.p2.py).toBeLessThan(100);
  });

  test('a title and a unit are saved trimmed', async () => {
    await typeText('Y title', ' Current ');
    await typeText('Y unit', 'µA');

    expect((await loadAxes()).y).toMatchObject({ title: 'Current', unit: 'µA' });
  });

  test.each([
    ['X title', 60],
    ['X unit', 20],
  ])('the %s is limited to %d characters', async (label, maxLength) => {
    await typeText(label, 'a'.repeat(maxLength + 1));

    expect(screen.getByText(`Use at most ${maxLength} characters`)).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });
});
