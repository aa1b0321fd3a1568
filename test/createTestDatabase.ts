import initSqlJs from 'sql.js';
import { createSqlJsDatabase, exportDatabase } from '../dev/sqlJs/createSqlJsDatabase';
import type { SqlDatabase } from '../src/services/sqlDatabase';

export interface TestDatabase {
  sqlDatabase: SqlDatabase;
  /** The database file. Passing it to createTestDatabase simulates a restart. */
  exportBytes: () => Uint8Array;
}

/** Opens an in-memory database, empty or from a copy of `bytes`. It runs no migration. */
export async function createTestDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
  const { Database } = await initSqlJs();
  // sql.js copies with slice(), which shares the memory of a Buffer but not of a Uint8Array.
  const database = new Database(
    bytes && new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length),
  );
  return {
    sqlDatabase: createSqlJsDatabase(database),
    exportBytes: () => exportDatabase(database),
  };
}
