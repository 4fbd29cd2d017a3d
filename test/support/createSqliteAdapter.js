import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createDatabaseAdapter } from '../../src/features/device/databaseAdapter';

/** Returns the `databaseAdapter` service over WatermelonDB's SQLite adapter and a `.db` file. */
export function createSqliteAdapter(databasePath) {
  try {
    require('better-sqlite3')(':memory:').close();
  } catch (cause) {
    throw new Error(
      'The optional dependency better-sqlite3 is not built. Install Python and a C++ compiler, then run npm ci.',
      { cause },
    );
  }
  return createDatabaseAdapter(SQLiteAdapter, { dbName: databasePath, jsi: false });
}
