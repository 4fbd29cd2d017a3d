const STORAGE_KEY = 'settings';

/** The small preferences, as one JSON value in `@react-native-async-storage/async-storage`. */
export function createSettings(storage) {
  return {
    loadSettings: async () => JSON.parse(await storage.getItem(STORAGE_KEY)) ?? {},
    saveSettings: settings => storage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  };
}
