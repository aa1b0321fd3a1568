import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

import { CONNECTION_PRAGMAS, type SqlDatabase, type SqlValue } from '../sqlDatabase';
import { rejectAfterTimeout } from './rejectAfterTimeout';

export const OPEN_TIMEOUT_MS = 15_000;

/** The library's type declarations omit sqlBatch, its only atomic multi-statement call. */
interface Connection extends SQLiteDatabase {
  sqlBatch(statements: [sql: string, parameters: SqlValue[]][]): Promise<unknown>;
}

/** The library rejects with plain objects. */
function throwAsError(failure: { message: string }): never {
  throw new Error(failure.message);
}

async function openConnection(): Promise<Connection> {
  SQLite.enablePromise(true);
  // The promise form resolves before the native open and drops its failure, so pass callbacks.
  const database = await new Promise<SQLiteDatabase>((resolve, reject) => {
    // iOS backs up 'Library' but not 'default'. Changing name or location opens an empty database.
    SQLite.openDatabase({ name: 'squadsheet.db', location: 'Library' }, resolve, reject);
  });
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.executeSql(pragma).catch(throwAsError);
  }
  return database as Connection;
}

export function createNativeSqlDatabase(): SqlDatabase {
  let connectionPromise: Promise<Connection> | null = null;

  function getConnection(): Promise<Connection> {
    // On iOS a failed sqlite3_open_v2 calls neither callback.
    connectionPromise ??= rejectAfterTimeout(
      openConnection(),
      OPEN_TIMEOUT_MS,
      'openDatabase',
    ).catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const connection = await getConnection();
      const [resultSet] = await connection.executeSql(sql, [...parameters]).catch(throwAsError);
      return resultSet.rows.raw() as Row[];
    },
    async executeBatch(statements) {
      const connection = await getConnection();
      await connection
        .sqlBatch(statements.map(({ sql, parameters = [] }) => [sql, [...parameters]]))
        .catch(throwAsError);
    },
  };
}
