import { createTestDevice } from '../../../test/support/createTestDevice';

test.each([
  ['ios', ['Copied']],
  ['android', []],
])('on %s the app itself announces %j', async (OS, expected) => {
  const device = await createTestDevice({ Platform: { OS } });
  device.services.notices.showNotice('Copied');

  expect(device.announcements).toEqual(expected);
});
