import { createStore, del, entries as readEntries, set } from 'idb-keyval';
import { createMemoryFileSystem } from '../../test/standIns/createMemoryFileSystem';

/** The in-memory file system, written through to IndexedDB so that it survives a reload. */
export async function openBrowserFileSystem() {
  const store = createStore('curvelift-files', 'entries');
  const entries = new Map(await readEntries(store));
  const objectUrls = new Map();

  function persistEntry(path) {
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
    return entries.has(path) ? set(path, entries.get(path), store) : del(path, store);
  }

  function getObjectUrl(path) {
    if (!objectUrls.has(path)) {
      objectUrls.set(path, URL.createObjectURL(new Blob([entries.get(path) ?? ''])));
    }
    return objectUrls.get(path);
  }

  return { ...createMemoryFileSystem(entries, persistEntry), getObjectUrl };
}
