import { removeOrphanImages } from './imageFiles';
import { loadSettings } from './settingsSlice';

/** Rejects, having removed nothing, if the database cannot be opened or read. */
export function startApp() {
  return async (dispatch, _getState, { repository, services }) => {
    await Promise.all([repository.openDatabase(), dispatch(loadSettings())]);
    // Awaited, because the file of an import in progress would look like an orphan.
    await removeOrphanImages(services.images, repository);
    // Not awaited: it never rejects, and the first screen does not depend on it.
    services.share.removeExpiredExports();
  };
}
