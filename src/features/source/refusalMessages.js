import { MIN_CROP_PX } from '../measure/geometry';

export const REFUSAL_MESSAGES = {
  cameraDenied: {
    title: 'Camera access is off',
    message: 'To take a photo, allow the camera for Curvelift in Settings.',
  },
  libraryDenied: {
    title: 'Photo library access is off',
    message: 'To use your pictures, allow photos for Curvelift in Settings.',
  },
  unreadable: {
    title: "This image can't be opened",
    message: 'It may be damaged or not a picture. Try another one.',
  },
  tooSmall: {
    title: 'This picture is too small',
    message: `It must be at least ${MIN_CROP_PX} × ${MIN_CROP_PX} px. Try a larger copy.`,
  },
  storageFailed: {
    title: "The picture couldn't be saved",
    message: 'Storage may be full. Free some space and try again.',
  },
  cameraUnavailable: {
    title: "The camera isn't available",
    message: 'Choose a picture instead.',
  },
  pickerFailed: {
    title: "The picture couldn't be fetched",
    message: 'Try again, or use the other source.',
  },
};
