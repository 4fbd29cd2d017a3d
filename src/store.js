import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createAutosave, createAutosaveMiddleware } from './features/workspace/autosave';
import { createBitmapCache } from './features/workspace/bitmapCache';
import { createRepository } from './features/workspace/db/repository';
import { saveStatusSlice, setSaveFailed } from './features/workspace/saveStatusSlice';
import { settingsSlice } from './features/workspace/settingsSlice';
import { workspaceSlice } from './features/workspace/workspaceSlice';

export function createStore(services) {
  const repository = createRepository(services.databaseAdapter);
  const bitmapCache = createBitmapCache(services.images);
  const autosave = createAutosave({
    repository,
    images: services.images,
    onSaveSettled: ({ hasFailed }) => store.dispatch(setSaveFailed(hasFailed)),
  });

  const store = configureStore({
    reducer: combineSlices(workspaceSlice, settingsSlice, saveStatusSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, repository, autosave, bitmapCache } },
        // Both development checks would walk all 40,000 points on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createAutosaveMiddleware(autosave)),
  });
  return store;
}
