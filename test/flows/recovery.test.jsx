import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { DEFAULT_GEOMETRY } from '../../src/features/measure/geometry';
import { renderCanvasStep, tapImage } from '../support/canvasActions';
import { failOperations } from '../support/createTestDevice';
import { buildProject } from '../support/projectBuilders';
import { prepareDevice, renderApp } from '../support/renderApp';
import { getButton, openStoredProject, pressButton, readTable } from '../support/screenActions';

const project = buildProject({
  step: 7,
  geometry: { ...DEFAULT_GEOMETRY, rotationDeg: 1 },
  workingImagePath: 'lost.png',
  series: [{ values: [[1, 2]] }],
});

afterEach(() => jest.restoreAllMocks());

describe('when a save fails', () => {
  let device;

  beforeEach(async () => {
    device = await renderCanvasStep({ ...project, furthestStep: 9 });
    failOperations(device, 'batch');
    await tapImage([350, 350]);
  });

  test('the notice lasts, and the edit is in the results', async () => {
    await pressButton('Step 9: Results');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(readTable()[2]).toEqual(['2', '5.0000', '50.0000']);
  });

  test('Retry saves the edit and removes the notice', async () => {
    failOperations(device);
    await pressButton('Retry');

    expect((await device.loadStoredProject()).series[0].points).toHaveLength(2);
    expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
  });
});

test('a lost working image is rebuilt from the source', async () => {
  const device = await renderCanvasStep(project);
  const { workingImagePath } = await device.loadStoredProject();

  expect(await device.services.images.hasImage(workingImagePath)).toBe(true);
});

test('a working image that cannot be written offers another attempt', async () => {
  const device = await renderApp({ projects: [project] });
  failOperations(device, 'writeFile');
  await openStoredProject(project);
  await screen.findByText("The picture couldn't be prepared");
  failOperations(device);
  await pressButton('Try again');

  expect(await screen.findByTestId('canvas')).toBeOnTheScreen();
});

test('with both images lost, the results can still be exported', async () => {
  const device = await renderApp({ projects: [project] });
  await device.services.images.removeImage(project.imagePath);
  await openStoredProject(project);
  await screen.findByText('The picture is missing');
  await pressButton('Open results');

  expect(readTable()[1]).toEqual(['1', '1.0000', '2.0000']);
  expect(getButton('Share')).toBeEnabled();
});

test('with the source lost, the geometry cannot be changed', async () => {
  const atAlign = { ...project, step: 3 };
  const device = await renderApp({ projects: [atAlign] });
  await device.services.images.removeImage(project.imagePath);
  await openStoredProject(atAlign);
  await screen.findByText('The picture is missing');
  await pressButton('Skip');

  expect(await device.loadStoredProject()).toEqual({ ...project, step: 4 });
});

test('a database that will not open shows an error screen, and opens whole later', async () => {
  const device = await prepareDevice({ projects: [project] });
  failOperations(device, 'openAdapter');
  render(<App services={device.services} />);
  await screen.findByText("Your plots can't be opened");
  failOperations(device);
  await pressButton('Try again');

  expect(await screen.findByText(project.name)).toBeOnTheScreen();
});

test('a screen that throws shows an error screen that leads to Projects', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const corrupt = buildProject({ series: [{ values: [[1, 2]] }] });
  corrupt.axes.x.scale = 'unknown';
  await renderApp({ projects: [corrupt] });
  fireEvent.press(screen.getByText(corrupt.name));
  await screen.findByText('Something went wrong');
  await pressButton('Projects');

  expect(await screen.findByText(corrupt.name)).toBeOnTheScreen();
});
