export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/** One SQLite connection, opened on first use with foreign keys enforced. */
export interface SqlDatabase {
  selectRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
  /** Runs all statements in one transaction. Rejects with an Error after a rollback. */
  executeBatch: (statements: readonly SqlStatement[]) => Promise<void>;
}
