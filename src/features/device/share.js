import { createId } from './createId';
import { toFileUrl } from './files';

// A recipient can read the file long after the sheet has closed, so exports are removed by age only.
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

/** The system's share sheet, over `react-native-share`. */
export function createShare(Share, files) {
  // Android's file provider exposes the internal cache and no other private directory.
  const exportsDirectory = `${files.cacheDirectory}/exports`;

  /** Never rejects: an export that cannot be removed now is removed by a later call. */
  async function removeExpiredExports() {
    const names = await files.listNames(exportsDirectory).catch(() => []);
    const isExpired = name => Date.now() - Number.parseInt(name, 10) > EXPORT_RETENTION_MS;
    await Promise.allSettled(
      names.filter(isExpired).map(name => files.removePath(`${exportsDirectory}/${name}`)),
    );
  }

  return {
    removeExpiredExports,

    /**
     * Writes `text` to a new directory, named after its creation time, and resolves to the file's
     * path. The recipient sees the name on disk, whatever `filename` option the sheet is given.
     */
    async writeExport(fileName, text) {
      await removeExpiredExports();
      const path = `${exportsDirectory}/${Date.now()}-${createId()}/${fileName}`;
      await files.writeFile(path, text, 'utf8');
      if (!(await files.exists(path))) {
        throw new Error(`export is missing after the write: path=${path}`);
      }
      return path;
    },

    /**
     * Rejects on failure. A dismissal resolves, as Android cannot tell it from a share. The promise
     * may never settle.
     */
    async openSheet(path) {
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      await Share.open({
        url: toFileUrl(path),
        type: 'text/csv',
        filename: fileName,
        subject: fileName,
        failOnCancel: false,
      });
    },
  };
}
