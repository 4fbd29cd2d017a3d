import { USER_PHOTO_PATH } from '../../../test/standIns/createPickerStandIn';
import { createTestDevice } from '../../../test/support/createTestDevice';

async function pickImage(source, result) {
  const device = await createTestDevice({ Platform: { OS: 'android' } });
  device.ImagePicker.results[source] = result;
  return { device, picked: await device.services.picker.pickImage(source) };
}

test.each([
  ['camera', 4000],
  ['library', 6000],
])('the %s is asked for a photo of full quality within %d px', async (source, maxSidePx) => {
  const { device } = await pickImage(source, { bytes: [] });

  expect(device.ImagePicker.calls).toEqual([
    {
      mediaType: 'photo',
      cropping: false,
      compressImageQuality: 1,
      compressImageMaxWidth: maxSidePx,
      compressImageMaxHeight: maxSidePx,
    },
  ]);
});

test('the path loses its scheme and is not decoded', async () => {
  expect((await pickImage('library', { bytes: [] })).picked.path).toBe(USER_PHOTO_PATH);
});

test.each([
  ['E_NO_LIBRARY_PERMISSION', 'libraryDenied'],
  ['E_NO_IMAGE_DATA_FOUND', 'unreadable'],
  ['E_CALLBACK_ERROR', 'pickerFailed'],
])('the camera error %s is reported as %s', async (errorCode, refusal) => {
  expect((await pickImage('camera', { errorCode })).picked).toEqual({ refusal });
});

test("cleaning up removes the picker's copies and not the user's photo", async () => {
  const { device } = await pickImage('library', { bytes: [] });
  await device.services.files.writeFile('/external/app/files/Pictures/capture.jpg', 'x', 'utf8');
  await device.services.files.writeFile('/external/app/cache/temp/copy.jpg', 'x', 'utf8');
  await device.services.picker.removeTemporaryFiles();

  const filePaths = [...device.fileSystem.entries]
    .filter(([, bytes]) => bytes)
    .map(([path]) => path);
  expect(filePaths).toEqual([USER_PHOTO_PATH]);
});
