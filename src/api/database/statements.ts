import type { SqlDatabase, SqlStatement, SqlValue } from '../../services/sqlDatabase';

/** The limit of SQLite before 3.32. */
export const MAX_PARAMETER_COUNT = 999;

/** Values by column name. Table and column names come from code, never from user input. */
export type TableRow = Readonly<Record<string, SqlValue>>;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

// The iOS binding may store a bound empty string as NULL, so it is written as a literal.
function getPlaceholder(value: SqlValue): string {
  return value === '' ? "''" : '?';
}

function formatPlaceholders(values: readonly SqlValue[]): string {
  return values.map(getPlaceholder).join(',');
}

/** The parameters that belong to formatPlaceholders(values). */
function getBoundValues(values: readonly SqlValue[]): SqlValue[] {
  return values.filter((value) => value !== '');
}

/** All rows must have the same columns in the same order. */
export function buildInsertStatements(table: string, rows: readonly TableRow[]): SqlStatement[] {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return [];
  }
  const columns = Object.keys(firstRow);
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  return splitIntoChunks(rows, rowsPerStatement).map((chunk) => {
    const valueLists = chunk.map((row) => Object.values(row));
    const tuples = valueLists.map((values) => `(${formatPlaceholders(values)})`);
    return {
      sql: `INSERT INTO ${table} (${columns.join(',')}) VALUES ${tuples.join(',')}`,
      // flat() takes several times as long as concat().
      parameters: getBoundValues(([] as SqlValue[]).concat(...valueLists)),
    };
  });
}

/**
 * Updates the row with `row.id`, or inserts it with the SQL expressions of `insertExpressions`
 * added. SQLite 3.9 has no UPSERT, and INSERT OR REPLACE would fire ON DELETE actions.
 */
export function buildUpsertStatements(
  table: string,
  row: TableRow & { id: string },
  insertExpressions: Readonly<Record<string, string>> = {},
): SqlStatement[] {
  const values = Object.values(row);
  const parameters = [...getBoundValues(values), row.id];
  const assignments = Object.entries(row).map(
    ([column, value]) => `${column} = ${getPlaceholder(value)}`,
  );
  const columns = [...Object.keys(row), ...Object.keys(insertExpressions)];
  const expressions = [formatPlaceholders(values), ...Object.values(insertExpressions)];
  return [
    { sql: `UPDATE ${table} SET ${assignments.join(',')} WHERE id = ?`, parameters },
    {
      sql: `INSERT INTO ${table} (${columns.join(',')}) SELECT ${expressions.join(',')}
        WHERE NOT EXISTS (SELECT 1 FROM ${table} WHERE id = ?)`,
      parameters,
    },
  ];
}

/** Runs the SELECT of `buildSql` once for every 999 ids. */
export async function selectRowsByIds<Row>(
  database: SqlDatabase,
  ids: readonly string[],
  buildSql: (placeholders: string) => string,
): Promise<Row[]> {
  const rowLists = await Promise.all(
    splitIntoChunks(ids, MAX_PARAMETER_COUNT).map((chunk) =>
      database.selectRows<Row>(buildSql(formatPlaceholders(chunk)), getBoundValues(chunk)),
    ),
  );
  return rowLists.flat();
}

/** For a value that one statement repeats too often to bind within MAX_PARAMETER_COUNT. */
export function formatLiteral(value: string | number | null): string {
  return typeof value === 'string' ? `'${value.replace(/'/g, "''")}'` : String(value);
}

export function formatLiteralList(values: readonly string[]): string {
  return `(${values.map(formatLiteral).join(',')})`;
}
