export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/** Run outside a transaction, in which the first has no effect. */
export const CONNECTION_PRAGMAS: readonly string[] = [
  'PRAGMA foreign_keys = ON',
  // In KiB, allocated as pages are read. The default of 2 MB makes each search reread its rows.
  'PRAGMA cache_size = -16000',
];

/** One SQLite connection, opened on first use with CONNECTION_PRAGMAS. */
export interface SqlDatabase {
  selectRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
  /** Runs all statements in one transaction. Rejects with an Error after a rollback. */
  executeBatch: (statements: readonly SqlStatement[]) => Promise<void>;
}
