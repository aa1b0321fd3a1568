import type { Database } from 'sql.js';
import {
  CONNECTION_PRAGMAS,
  type SqlDatabase,
  type SqlStatement,
  type SqlValue,
} from '../../src/services/sqlDatabase';

function readRows<Row>(database: Database, sql: string, parameters: readonly SqlValue[]): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind([...parameters]);
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columnNames.forEach((columnName, index) => {
        row[columnName] = values[index];
      });
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(database: Database, statements: readonly SqlStatement[]): void {
  database.run('BEGIN');
  try {
    for (const { sql, parameters = [] } of statements) {
      database.run(sql, [...parameters]);
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

export function exportDatabase(database: Database): Uint8Array {
  const bytes = database.export();
  // export() reopens the connection, which resets these settings.
  database.run(CONNECTION_PRAGMAS.join(';'));
  return bytes;
}

/** A batch resolves after `onCommit`, which can persist the database. */
export function createSqlJsDatabase(
  database: Database,
  onCommit?: () => Promise<void>,
): SqlDatabase {
  let isConfigured = false;

  /** The pragmas read the file, so an unreadable one must reject a query rather than throw here. */
  function getConnection(): Database {
    if (!isConfigured) {
      database.run(CONNECTION_PRAGMAS.join(';'));
      isConfigured = true;
    }
    return database;
  }

  return {
    selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      return Promise.resolve().then(() => readRows<Row>(getConnection(), sql, parameters));
    },
    async executeBatch(statements) {
      runTransaction(getConnection(), statements);
      await onCommit?.();
    },
  };
}
