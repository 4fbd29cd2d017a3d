import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { createClipboard } from '../src/features/device/clipboard';
import { createFiles } from '../src/features/device/files';
import { createImages } from '../src/features/device/images';
import { createNotices } from '../src/features/device/notices';
import { createPicker } from '../src/features/device/picker';
import { createSettings } from '../src/features/device/settings';
import { createShare } from '../src/features/device/share';
import { createSystem } from '../src/features/device/system';
import { createSystemStandIn } from '../test/standIns/createSystemStandIn';
import { interceptDatabase } from '../test/standIns/interceptCalls';
import { browserClipboard } from './standIns/browserClipboard';
import { browserDatabase } from './standIns/browserDatabase';
import { browserSnackbar } from './standIns/browserSnackbar';
import { createBrowserPicker } from './standIns/createBrowserPicker';
import { createBrowserShare } from './standIns/createBrowserShare';
import { openBrowserFileSystem } from './standIns/openBrowserFileSystem';

const FAILING_METHOD_BY_FAULT = { full: 'batch', broken: 'openAdapter' };

const asyncLocalStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

/** The app's own adapters over the browser's stand-ins. `parameters` selects simulated faults. */
export async function createBrowserServices(parameters) {
  const [CanvasKit, fileSystem] = await Promise.all([
    CanvasKitInit({ locateFile: () => canvasKitUrl }),
    openBrowserFileSystem(),
  ]);
  // A page cannot load a file URL.
  const files = { ...createFiles(fileSystem), toUri: fileSystem.getObjectUrl };

  function injectDatabaseFault(methodName) {
    if (methodName === FAILING_METHOD_BY_FAULT[parameters.get('database')]) {
      throw new Error(`simulated database fault: method=${methodName}`);
    }
  }

  const deniedSources = parameters.getAll('deny').flatMap(value => value.split(','));
  const services = {
    databaseAdapter: interceptDatabase(browserDatabase, injectDatabaseFault),
    files,
    images: createImages(JsiSkApi(CanvasKit), files),
    picker: createPicker(createBrowserPicker(fileSystem, deniedSources), files, Platform),
    share: createShare(createBrowserShare(fileSystem, parameters.get('share')), files),
    clipboard: createClipboard(browserClipboard, Platform),
    notices: createNotices(browserSnackbar, { AccessibilityInfo, Keyboard, Platform }),
    settings: createSettings(asyncLocalStorage),
    system: createSystem(createSystemStandIn(), parameters.get('locale') ?? navigator.language),
  };
  return { services, fileSystem, CanvasKit };
}
