import { createClipboard } from '../../src/features/device/clipboard';
import { createFiles } from '../../src/features/device/files';
import { createImages } from '../../src/features/device/images';
import { createNotices } from '../../src/features/device/notices';
import { createPicker } from '../../src/features/device/picker';
import { createSettings } from '../../src/features/device/settings';
import { createShare } from '../../src/features/device/share';
import { createSystem } from '../../src/features/device/system';
import { createMemoryFileSystem } from '../standIns/createMemoryFileSystem';
import { createPickerStandIn } from '../standIns/createPickerStandIn';
import { createShareStandIn } from '../standIns/createShareStandIn';
import {
  createAsyncStorageStandIn,
  createClipboardStandIn,
  createSnackbarStandIn,
} from '../standIns/createSmallStandIns';
import { createSystemStandIn } from '../standIns/createSystemStandIn';
import { interceptDatabase, interceptMethods } from '../standIns/interceptCalls';
import { loadSkia } from './loadSkia';

/** CanvasKit's Skia, loading file URLs from the in-memory file system. */
async function loadDeviceSkia({ entries }) {
  const Skia = await loadSkia();
  const fromURI = async uri =>
    Skia.Data.fromBytes(entries.get(decodeURIComponent(new URL(uri).pathname)));
  return { ...Skia, Data: { fromURI } };
}

/**
 * Returns the app's real `services` over stand-in libraries, and those stand-ins. A test can replace
 * `beforeOperation(methodName, args)` to observe or fail file and database operations.
 */
export async function createTestDevice({
  databaseAdapter,
  entries,
  Platform = { OS: 'ios' },
  locale = 'en-GB',
} = {}) {
  const fileSystem = createMemoryFileSystem(entries);
  const receivedFiles = [];
  const device = {
    fileSystem,
    receivedFiles,
    Share: createShareStandIn(fileSystem, ({ fileName, bytes }) =>
      receivedFiles.push({ fileName, text: Buffer.from(bytes).toString() }),
    ),
    ImagePicker: createPickerStandIn(fileSystem),
    Clipboard: createClipboardStandIn(),
    Snackbar: createSnackbarStandIn(),
    system: createSystemStandIn(),
    announcements: [],
    beforeOperation: () => {},
  };
  const beforeCall = (methodName, args) => device.beforeOperation(methodName, args);
  const files = createFiles(interceptMethods(fileSystem, beforeCall));
  const AccessibilityInfo = { announceForAccessibility: text => device.announcements.push(text) };

  device.services = {
    databaseAdapter: interceptDatabase(databaseAdapter, beforeCall),
    files,
    images: createImages(await loadDeviceSkia(fileSystem), files),
    picker: createPicker(device.ImagePicker, files, Platform),
    share: createShare(device.Share, files),
    clipboard: createClipboard(device.Clipboard, Platform),
    notices: createNotices(device.Snackbar, {
      AccessibilityInfo,
      Keyboard: { dismiss() {} },
      Platform,
    }),
    settings: createSettings(createAsyncStorageStandIn()),
    system: createSystem(device.system, locale),
  };
  return device;
}

/** Makes the operations named `methodNames` fail, and every other one succeed. */
export function failOperations(device, ...methodNames) {
  device.beforeOperation = methodName => {
    if (methodNames.includes(methodName)) {
      throw new Error(`simulated failure: method=${methodName}`);
    }
  };
}
