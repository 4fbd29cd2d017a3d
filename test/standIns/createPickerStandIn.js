export const USER_PHOTO_PATH = '/gallery/My plot #1 100%.png';

/**
 * A stand-in for `react-native-image-crop-picker` that, like Android 9, returns the user's own file.
 * `results.camera` and `results.library` are each { bytes, mime } or { errorCode }.
 */
export function createPickerStandIn(fileSystem) {
  const ImagePicker = {
    results: {},
    calls: [],
    openCamera: options => pickImage('camera', options),
    openPicker: options => pickImage('library', options),
    clean: async () => {},
  };

  async function pickImage(source, options) {
    ImagePicker.calls.push(options);
    const { bytes, mime = 'image/png', errorCode } = ImagePicker.results[source];
    if (errorCode) {
      throw Object.assign(new Error(errorCode), { code: errorCode });
    }
    fileSystem.entries.set(USER_PHOTO_PATH, bytes);
    return { path: `file://${USER_PHOTO_PATH}`, mime };
  }

  return ImagePicker;
}
