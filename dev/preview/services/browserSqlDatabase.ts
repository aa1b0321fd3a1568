import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlDatabase } from '../../../src/services/sqlDatabase';
import { createSqlJsDatabase, exportDatabase } from '../../sqlJs/createSqlJsDatabase';

const DATABASE_KEY = 'database';

/**
 * sql.js runs in memory, so the whole file is written to IndexedDB after each commit, until signal
 * aborts.
 */
export async function openBrowserSqlDatabase(signal: AbortSignal): Promise<SqlDatabase> {
  const [sqlJs, storedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(DATABASE_KEY),
  ]);
  const database = new sqlJs.Database(storedBytes);
  return createSqlJsDatabase(database, async () => {
    if (!signal.aborted) {
      await set(DATABASE_KEY, exportDatabase(database));
    }
  });
}
