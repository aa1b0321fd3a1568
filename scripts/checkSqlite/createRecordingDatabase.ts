import type { SqlDatabase, SqlValue } from '../../src/services/sqlDatabase';

export interface RecordedStep {
  /** Input for the sqlite3 shell, with the parameters written as literals. */
  script: string;
  /** What the shell prints for `script` in its default list mode. */
  expectedOutput: string;
}

function formatLiteral(value: SqlValue | undefined): string {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);
}

function formatStatement(sql: string, parameters: readonly SqlValue[] = []): string {
  let parameterIndex = 0;
  return `${sql.replaceAll('?', () => formatLiteral(parameters[parameterIndex++]))};\n`;
}

/** Passes every call to `database` and appends it to `steps` when it succeeds. */
export function createRecordingDatabase(database: SqlDatabase, steps: RecordedStep[]): SqlDatabase {
  return {
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      const rows = await database.selectRows<Record<string, SqlValue>>(sql, parameters);
      steps.push({
        // Android binds every parameter of a SELECT as a string.
        script: formatStatement(sql, parameters.map(String)),
        expectedOutput: rows.map((row) => `${Object.values(row).join('|')}\n`).join(''),
      });
      return rows as Row[];
    },
    async executeBatch(statements) {
      await database.executeBatch(statements);
      const body = statements.map(({ sql, parameters }) => formatStatement(sql, parameters));
      steps.push({ script: `BEGIN;\n${body.join('')}COMMIT;\n`, expectedOutput: '' });
    },
  };
}
