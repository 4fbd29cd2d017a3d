import * as fileSystem from '@dr.pogodin/react-native-fs';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Skia } from '@shopify/react-native-skia';
import { createElement } from 'react';
import {
  AccessibilityInfo,
  AppRegistry,
  AppState,
  BackHandler,
  Keyboard,
  Linking,
  Platform,
} from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import Share from 'react-native-share';
import { Snackbar } from 'react-native-snackbar';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createClipboard } from './src/features/device/clipboard';
import { createDatabaseAdapter } from './src/features/device/databaseAdapter';
import { createFiles } from './src/features/device/files';
import { createImages } from './src/features/device/images';
import { createNotices } from './src/features/device/notices';
import { createPicker } from './src/features/device/picker';
import { createSettings } from './src/features/device/settings';
import { createShare } from './src/features/device/share';
import { createSystem } from './src/features/device/system';

// The name of both stores on the device. Changing it would hide everything that users have saved.
const STORAGE_NAME = 'curvelift';

const files = createFiles(fileSystem);

const services = {
  // WatermelonDB's JSI mode is not linked on Android, and on iOS it depends on the old bridge.
  databaseAdapter: createDatabaseAdapter(SQLiteAdapter, { dbName: STORAGE_NAME, jsi: false }),
  files,
  images: createImages(Skia, files),
  picker: createPicker(ImagePicker, files, Platform),
  share: createShare(Share, files),
  clipboard: createClipboard(Clipboard, Platform),
  notices: createNotices(Snackbar, { AccessibilityInfo, Keyboard, Platform }),
  settings: createSettings(createAsyncStorage(`${STORAGE_NAME}-settings`)),
  system: createSystem({ AppState, BackHandler, Linking }),
};

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
