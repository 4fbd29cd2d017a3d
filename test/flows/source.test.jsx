import { screen, waitFor } from '@testing-library/react-native';
import { USER_PHOTO_PATH } from '../standIns/createPickerStandIn';
import { waitForCanvas } from '../support/canvasActions';
import { failOperations } from '../support/createTestDevice';
import { drawPng } from '../support/drawPng';
import { buildProject } from '../support/projectBuilders';
import { renderApp } from '../support/renderApp';
import { pressButton, renderProject } from '../support/screenActions';

describe('for a new plot', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    await pressButton('New plot');
  });

  async function denyBothSources() {
    device.ImagePicker.results = {
      camera: { errorCode: 'E_NO_CAMERA_PERMISSION' },
      library: { errorCode: 'E_NO_LIBRARY_PERMISSION' },
    };
    await pressButton('Take photo');
    await pressButton('Choose picture');
  }

  async function expectRefusal(title) {
    await pressButton('Choose picture');
    await screen.findByText(title);
    expect(await device.loadStoredProjects()).toEqual([]);
    expect(await device.services.images.listNames()).toEqual([]);
  }

  test('both sources can be denied', async () => {
    await denyBothSources();

    expect(screen.getAllByText(/access is off/)).toHaveLength(2);
  });

  test('returning from Settings offers both sources again', async () => {
    await denyBothSources();
    await pressButton('Open Settings');

    expect(screen.getAllByLabelText(/^(Take photo|Choose picture)$/)).toHaveLength(2);
  });

  test('cancelling shows nothing', async () => {
    device.ImagePicker.results.library = { errorCode: 'E_PICKER_CANCELLED' };
    const textsBefore = screen.getAllByText(/./).length;
    await pressButton('Choose picture');

    expect(screen.getAllByText(/./)).toHaveLength(textsBefore);
  });

  test('an unreadable image leaves no project and no file', async () => {
    device.ImagePicker.results.library = { bytes: Buffer.from('not an image') };

    await expectRefusal("This image can't be opened");
  });

  test('an image under 50 px has its own message', async () => {
    device.ImagePicker.results.library = { bytes: await drawPng([], { width: 400, height: 49 }) };

    await expectRefusal('This picture is too small');
  });

  test('a project that cannot be stored leaves no file', async () => {
    failOperations(device, 'batch');

    await expectRefusal("The picture couldn't be saved");
  });

  test('a slow import shows progress', async () => {
    device.beforeOperation = () => new Promise(() => {});
    await pressButton('Choose picture');

    expect(screen.getByText('Importing the picture…')).toBeOnTheScreen();
  });

  test("the user's own photo is left in place", async () => {
    await pressButton('Choose picture');
    await waitForCanvas();

    expect(device.fileSystem.entries.has(USER_PHOTO_PATH)).toBe(true);
  });
});

describe('for a project with points', () => {
  const project = buildProject({ step: 1, furthestStep: 9, series: [{ values: [[1, 2]] }] });

  test('a new picture clears the marks after the warning', async () => {
    const device = await renderProject(project);
    await pressButton('Take photo');
    expect(screen.getByText('Changing this will clear anchors and points.')).toBeOnTheScreen();
    await pressButton('Clear');
    await waitForCanvas();

    expect(await device.loadStoredProject()).toMatchObject({
      furthestStep: 2,
      axes: { x: { p1: null } },
      series: [{ points: [] }],
    });
  });

  test('cancelling the picker after the warning loses nothing', async () => {
    const device = await renderProject(project);
    device.ImagePicker.results.camera = { errorCode: 'E_PICKER_CANCELLED' };
    await pressButton('Take photo');
    await pressButton('Clear');
    await waitFor(() => expect(device.ImagePicker.calls).toHaveLength(1));

    expect(await device.loadStoredProject()).toEqual(project);
  });
});
