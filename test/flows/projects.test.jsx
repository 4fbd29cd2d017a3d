import { screen, waitFor } from '@testing-library/react-native';
import { version } from '../../package.json';
import { waitForCanvas } from '../support/canvasActions';
import { failOperations } from '../support/createTestDevice';
import { buildProject, buildUncalibratedProject } from '../support/projectBuilders';
import { renderApp } from '../support/renderApp';
import { getButton, openStoredProject, pressButton, typeText } from '../support/screenActions';

const pump = buildProject({
  name: 'Pump',
  step: 7,
  series: [
    {
      values: [
        [1, 2],
        [3, 4],
      ],
    },
  ],
});

let device;

beforeEach(async () => {
  device = await renderApp({
    projects: [pump, { ...buildUncalibratedProject(5), name: 'Strain' }],
  });
});

async function chooseAction(name, action) {
  await pressButton(`Menu for ${name}`);
  await pressButton(action);
}

test('a row shows the step reached, the series count and the date', () => {
  expect(screen.getByLabelText(/^Pump, Digitize · 1 series, (Today|Yesterday)/)).toBeOnTheScreen();
});

test('a renamed project moves to the top', async () => {
  await chooseAction('Pump', 'Rename');
  await typeText('Name', ' Fan ');
  await pressButton('Save');
  await screen.findByText('Fan');

  expect(screen.getAllByLabelText(/^Menu for/)[0]).toHaveAccessibleName('Menu for Fan');
});

test.each([
  [' ', 'Enter a name'],
  ['😀'.repeat(81), 'Use at most 80 characters'],
])('the name %j is refused inline', async (name, message) => {
  await chooseAction('Pump', 'Rename');
  await typeText('Name', name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('a duplicate keeps its image and points after the original is deleted', async () => {
  await chooseAction('Pump', 'Duplicate');
  await screen.findByText('Pump (copy)');
  await chooseAction('Pump', 'Delete');
  await pressButton('Delete');
  await waitFor(() => expect(screen.queryByText('Pump')).not.toBeOnTheScreen());
  await openStoredProject({ name: 'Pump (copy)', step: 7 });
  await waitForCanvas();

  expect(screen.getByLabelText('Series 1 · 2')).toBeOnTheScreen();
});

test('a failed duplication is reported', async () => {
  failOperations(device, 'copyFile');
  await chooseAction('Pump', 'Duplicate');

  await waitFor(() => expect(device.Snackbar.current?.text).toMatch(/couldn't be duplicated/));
});

test("About gives the package's version", async () => {
  await pressButton('About');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});
