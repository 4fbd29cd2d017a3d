import { act, screen, waitFor } from '@testing-library/react-native';
import { readReadout, renderCanvasStep, tapImage, waitForCanvas } from '../support/canvasActions';
import { failOperations } from '../support/createTestDevice';
import { buildProject } from '../support/projectBuilders';
import { getButton, pressButton, readTable, renderProject } from '../support/screenActions';

const project = buildProject({ series: [{ label: 'A', values: [[1.5, 2.25]] }] });

async function shareFile(device, buttonName = 'Share') {
  const expectedCount = device.receivedFiles.length + 1;
  await pressButton(buttonName);
  await waitFor(() => expect(device.receivedFiles).toHaveLength(expectedCount));
  return device.receivedFiles.at(-1);
}

async function waitForNotice(device) {
  await waitFor(() => expect(device.Snackbar.current).not.toBeNull());
  return device.Snackbar.current;
}

test('the readout, the table, the file and the clipboard show the same log value', async () => {
  const x = { scale: 'log10', p1: { px: 0, py: 600 }, v1: 1, p2: { px: 400, py: 600 }, v2: 1e4 };
  const device = await renderCanvasStep(
    buildProject({ step: 7, furthestStep: 9, x, series: [{}] }),
  );
  await tapImage([100, 350]);
  expect(readReadout()[0]).toBe('10.0000');
  await pressButton('Step 9: Results');
  await pressButton('Copy');

  expect(readTable()[1][1]).toBe('10.0000');
  expect((await shareFile(device)).text).toContain(',10.0000,');
  expect(device.Clipboard.text).toContain('\t10.0000\t');
});

test('with no points, Copy and Share are disabled', async () => {
  await renderProject(buildProject({ series: [{}] }));

  expect(screen.getByText('No data to export')).toBeOnTheScreen();
  expect(getButton('Copy')).toBeDisabled();
  expect(getButton('Share')).toBeDisabled();
});

describe('Share', () => {
  let device;

  beforeEach(async () => {
    device = await renderProject(project);
  });

  test('sends the file that the panel names', async () => {
    const file = await shareFile(device);

    expect(file).toEqual({
      fileName: 'Plot 2027-01-07 14-32.csv',
      text: 'series,x,y\r\nA,1.5000,2.2500\r\n',
    });
    expect(screen.getByText(file.fileName)).toBeOnTheScreen();
  });

  test('sends the new data after a change', async () => {
    await shareFile(device);
    await pressButton('Fewer decimals');

    expect((await shareFile(device)).text).toContain('A,1.500,2.250\r\n');
  });

  test('shows nothing for a dismissed sheet', async () => {
    device.Share.outcome = 'dismiss';
    await pressButton('Share');
    await waitFor(() => expect(device.Share.calls).toHaveLength(1));

    expect(device.Snackbar.current).toBeNull();
  });

  test('offers Retry after a failed sheet', async () => {
    device.Share.outcome = 'fail';
    await pressButton('Share');

    expect(await waitForNotice(device)).toMatchObject({
      text: "The file couldn't be shared",
      action: { text: 'Retry' },
    });
  });

  test('succeeds on Retry after a failed write', async () => {
    failOperations(device, 'writeFile');
    await pressButton('Share');
    const notice = await waitForNotice(device);
    failOperations(device);
    await act(notice.action.onPress);

    expect(device.receivedFiles).toHaveLength(1);
  });

  test('shows that it is busy during a slow write', async () => {
    device.beforeOperation = () => new Promise(() => {});
    await pressButton('Share');

    expect(screen.getByLabelText('Working')).toBeOnTheScreen();
  });

  test('uses the decimal comma chosen under Format', async () => {
    await pressButton('Format');
    await pressButton('Decimal comma');
    await pressButton('Done');

    expect(readTable()[1]).toEqual(['1', '1,5000', '2,2500']);
    expect((await shareFile(device)).text).toBe('series;x;y\r\nA;1,5000;2,2500\r\n');
  });
});

describe('on a German phone', () => {
  test.each([
    ['Decimal point', 'series,x,y\nA,1.5000,2.2500'],
    ['Decimal comma', 'series;x;y\nA;1,5000;2,2500'],
  ])('the first Share asks, and "%s" sends its preview', async (choice, preview) => {
    const device = await renderProject(project, { locale: 'de-DE' });
    await pressButton('Share');
    expect(screen.getByText(preview)).toBeOnTheScreen();
    await pressButton(choice);

    expect((await shareFile(device, 'Continue')).text.replaceAll('\r', '')).toBe(`${preview}\n`);
  });

  test('the question is asked once', async () => {
    const device = await renderProject(project, { locale: 'de-DE' });
    await pressButton('Copy');
    await pressButton('Decimal point');
    await pressButton('Continue');

    expect((await shareFile(device)).text).toContain('1.5000');
  });
});

describe('Copy', () => {
  test('confirms what reached the clipboard', async () => {
    const device = await renderProject(project);
    await pressButton('Copy');

    expect((await waitForNotice(device)).text).toBe('Copied 1 row');
  });

  test('leaves the confirmation to Android 13', async () => {
    const device = await renderProject(project, { Platform: { OS: 'android', Version: 33 } });
    await pressButton('Copy');
    await waitFor(() => expect(device.Clipboard.text).not.toBe(''));

    expect(device.Snackbar.current).toBeNull();
  });

  test('reports a write that the clipboard ignored', async () => {
    const device = await renderProject(project);
    device.Clipboard.isBroken = true;
    await pressButton('Copy');

    expect((await waitForNotice(device)).text).toBe("The table couldn't be copied");
  });

  test("offers Share for a table too large for Android's clipboard", async () => {
    const series = [1, 2].map(digit => ({
      label: String(digit).repeat(40),
      values: Array(2000).fill([1, 1]),
    }));
    const device = await renderProject(buildProject({ series }), {
      Platform: { OS: 'android', Version: 30 },
    });
    await pressButton('Copy');

    expect(await waitForNotice(device)).toMatchObject({
      text: 'This table is too large for the clipboard',
      action: { text: 'Share' },
    });
    expect(device.Clipboard.text).toBe('');
  });
});

test('a new project starts from the last-used decimals', async () => {
  const device = await renderProject(project);
  await pressButton('More decimals');
  await pressButton('Projects');
  await screen.findByText('New plot');
  await pressButton('New plot');
  await pressButton('Take photo');
  await waitForCanvas();

  expect(await device.loadStoredProject()).toMatchObject({
    step: 2,
    decimals: 5,
    hasChosenDecimals: false,
  });
});
