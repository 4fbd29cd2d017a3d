import { createShareFlow } from './createShareFlow';

const prepareFile = async () => ({ fileName: 'Plot.csv', text: 'series,x,y' });

/** Each opened sheet stays pending until the test settles its entry in `sheets`. */
function setUpFlow({ isActive = true } = {}) {
  const sheets = [];
  const share = {
    writeExport: async () => '/cache/Plot.csv',
    openSheet: () => new Promise((resolve, reject) => sheets.push({ resolve, reject })),
  };
  const onFailure = jest.fn();
  const shareFile = createShareFlow({
    share,
    isActive: () => isActive,
    onBusyChange() {},
    onFailure,
  });
  function tapShare() {
    shareFile(prepareFile);
    return jest.advanceTimersByTimeAsync(0);
  }
  return { sheets, onFailure, tapShare };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap opens one sheet', async () => {
  const { sheets, tapShare } = setUpFlow();
  await Promise.all([tapShare(), tapShare()]);

  expect(sheets).toHaveLength(1);
});

test('a sheet that never settles releases the lock after two seconds', async () => {
  const { sheets, tapShare } = setUpFlow();
  await tapShare();
  await jest.advanceTimersByTimeAsync(2000);
  await tapShare();

  expect(sheets).toHaveLength(2);
});

test('the timeout is not a failure', async () => {
  const { onFailure, tapShare } = setUpFlow();
  await tapShare();
  await jest.runAllTimersAsync();

  expect(onFailure).not.toHaveBeenCalled();
});

test('a late result does not release the lock of a newer attempt', async () => {
  const { sheets, tapShare } = setUpFlow();
  await tapShare();
  await jest.advanceTimersByTimeAsync(2000);
  await tapShare();
  sheets[0].resolve();
  await jest.advanceTimersByTimeAsync(0);
  await tapShare();

  expect(sheets).toHaveLength(2);
});

test('no sheet opens after the screen was left', async () => {
  const { sheets, tapShare } = setUpFlow({ isActive: false });
  await tapShare();

  expect(sheets).toHaveLength(0);
});
