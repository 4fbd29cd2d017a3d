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

const isDeletion = ([type]) => type === 'destroyPermanently';

/**
 * LokiJS stores every index again on each save, and shifts a whole table for each row that it removes.
 * With 40,000 points that stalls edits and deletions, so this drops the indices and removes in bulk.
 */
class LargeTableLokiAdapter extends LokiJSAdapter {
  constructor(options) {
    super(options);
    this.updateCollections(collection => (collection.binaryIndices = {}));
  }

  updateCollections(updateCollection) {
    this.unsafeExecute({ loki: loki => loki.collections.forEach(updateCollection) }, () => {});
  }

  batch(operations, callback) {
    this.updateCollections(collection => {
      const rows = operations
        .filter(operation => isDeletion(operation) && operation[1] === collection.name)
        .map(([, , id]) => collection.by('id', id));
      if (rows.length > 0) {
        collection.remove(rows.length === 1 ? rows[0] : rows);
      }
    });
    super.batch(
      operations.filter(operation => !isDeletion(operation)),
      callback,
    );
  }
}

export const browserDatabase = createDatabaseAdapter(LargeTableLokiAdapter, {
  dbName: 'curvelift',
  useWebWorker: false,
  useIncrementalIndexedDB: true,
  // LokiJS is durable only after its own autosave.
  extraLokiOptions: { autosaveInterval: 50, adapter: new SequentialIndexedDbAdapter() },
});
