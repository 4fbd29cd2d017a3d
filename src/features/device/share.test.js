import fc from 'fast-check';
import { specialTextArbitrary } from '../../../test/support/arbitraries';
import { createTestDevice, failOperations } from '../../../test/support/createTestDevice';
import { createFileName } from '../export/createFileName';

const HOUR_MS = 60 * 60 * 1000;

let device;
let share;

beforeEach(async () => {
  device = await createTestDevice();
  share = device.services.share;
});
afterEach(() => jest.restoreAllMocks());

const shareText = async (fileName, text) =>
  share.openSheet(await share.writeExport(fileName, text));

function advanceClock(hourCount) {
  const laterMs = Date.now() + hourCount * HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(laterMs);
}

test('the sheet gets an encoded file URL in the cache, the type and the name', async () => {
  await shareText('#5 100% é.csv', 'x');

  expect(device.Share.calls).toEqual([
    {
      url: expect.stringMatching(
        /^file:\/\/\/app\/Caches\/exports\/[\w-]+\/%235%20100%25%20%C3%A9\.csv$/,
      ),
      type: 'text/csv',
      filename: '#5 100% é.csv',
      subject: '#5 100% é.csv',
      failOnCancel: false,
    },
  ]);
});

test('any project name arrives as its file name, with its text', async () => {
  await fc.assert(
    fc.asyncProperty(specialTextArbitrary.map(createFileName), async fileName => {
      await shareText(fileName, 'µ😀');
      expect(device.receivedFiles.pop()).toEqual({ fileName, text: 'µ😀' });
    }),
  );
});

test('a dismissed sheet resolves', async () => {
  device.Share.outcome = 'dismiss';

  await expect(shareText('Plot.csv', 'x')).resolves.toBeUndefined();
});

test('a failed sheet rejects', async () => {
  device.Share.outcome = 'fail';

  await expect(shareText('Plot.csv', 'x')).rejects.toThrow('not_available');
});

test('a write that leaves no file rejects', async () => {
  device.fileSystem.writeFile = async () => {};

  await expect(share.writeExport('Plot.csv', 'x')).rejects.toThrow('missing after the write');
});

test('a second export leaves the first file unchanged', async () => {
  const firstPath = await share.writeExport('Plot.csv', 'old');
  await shareText('Plot.csv', 'new');

  expect(Buffer.from(device.fileSystem.entries.get(firstPath)).toString()).toBe('old');
});

test.each([
  [23, true],
  [25, false],
])('after %d hours an export still exists: %s', async (hourCount, expected) => {
  const path = await share.writeExport('Plot.csv', 'x');
  advanceClock(hourCount);
  await share.writeExport('Other.csv', 'x');

  expect(device.fileSystem.entries.has(path)).toBe(expected);
});

test('an expired export that cannot be removed does not block sharing', async () => {
  await share.writeExport('Old.csv', 'x');
  advanceClock(25);
  failOperations(device, 'unlink');
  await shareText('New.csv', 'x');

  expect(device.receivedFiles).toHaveLength(1);
});
