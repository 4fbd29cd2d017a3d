import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import IncrementalIndexedDbAdapter from 'lokijs/src/incremental-indexeddb-adapter';
import { createDatabaseAdapter } from '../../src/features/device/databaseAdapter';

/**
 * On a first start WatermelonDB deletes the empty database right after reading it, and LokiJS logs an
 * error if that read's transaction is still open. This waits for it.
 */
class SequentialIndexedDbAdapter extends IncrementalIndexedDbAdapter {
  deleteDatabase(name, callback) {
    const transaction = this.idb.transaction(this.idb.objectStoreNames, 'readwrite');
    transaction.oncomplete = () => super.deleteDatabase(name, callback);
  }
}

export const browserDatabase = createDatabaseAdapter(LokiJSAdapter, {
  dbName: 'curvelift',
  useWebWorker: false,
  useIncrementalIndexedDB: true,
  // LokiJS is durable only after its own autosave.
  extraLokiOptions: { autosaveInterval: 50, adapter: new SequentialIndexedDbAdapter() },
});
