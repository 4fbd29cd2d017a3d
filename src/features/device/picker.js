// Any quality below 1 makes Android convert a PNG to JPEG.
const SHARED_OPTIONS = { mediaType: 'photo', cropping: false, compressImageQuality: 1 };

const CAMERA_MAX_SIDE_PX = 4000;

// Android's picker turns transparency black when it scales, so library images up to this size
// arrive untouched and the images service reduces them.
const LIBRARY_MAX_SIDE_PX = 6000;

const REFUSALS_BY_ERROR_CODE = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'cameraDenied',
  E_NO_LIBRARY_PERMISSION: 'libraryDenied',
  E_NO_IMAGE_DATA_FOUND: 'unreadable',
  E_CANNOT_SAVE_IMAGE: 'storageFailed',
  E_CAMERA_IS_NOT_AVAILABLE: 'cameraUnavailable',
  E_CANNOT_LAUNCH_CAMERA: 'cameraUnavailable',
  E_FAILED_TO_OPEN_CAMERA: 'cameraUnavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'cameraUnavailable',
};

function createOptions(maxSidePx) {
  return { ...SHARED_OPTIONS, compressImageMaxWidth: maxSidePx, compressImageMaxHeight: maxSidePx };
}

/** The camera and the photo library, over `react-native-image-crop-picker`. */
export function createPicker(ImagePicker, files, Platform) {
  return {
    /**
     * `source` is 'camera' or 'library'. Resolves to { path, mimeType } or { refusal }. `path` can be
     * the user's own photo: it must never be moved or deleted.
     */
    async pickImage(source) {
      try {
        const image = await (source === 'camera'
          ? ImagePicker.openCamera(createOptions(CAMERA_MAX_SIDE_PX))
          : ImagePicker.openPicker(createOptions(LIBRARY_MAX_SIDE_PX)));
        // Android prefixes the scheme without encoding the path.
        return { path: image.path.replace(/^file:\/\//, ''), mimeType: image.mime };
      } catch (error) {
        return { refusal: REFUSALS_BY_ERROR_CODE[error.code] ?? 'pickerFailed' };
      }
    },

    /** Removes the picker's own temporary copies, all of which are in app-private directories. */
    async removeTemporaryFiles() {
      const removals = [ImagePicker.clean()];
      if (Platform.OS === 'android' && files.externalDirectory) {
        removals.push(files.removePath(`${files.externalDirectory}/Pictures`));
      }
      if (Platform.OS === 'android' && files.externalCacheDirectory) {
        removals.push(files.removePath(`${files.externalCacheDirectory}/temp`));
      }
      // A copy that cannot be removed now is removed after the next import.
      await Promise.allSettled(removals);
    },
  };
}
