import * as v from 'valibot';

const MAX_COLUMN_COUNT = 64;

/** Transposes rows into one array for each field, which compresses much better. */
export function toColumns<Row extends object>(rows: readonly Row[]): Record<string, unknown[]> {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  return Object.fromEntries(fields.map((field) => [field, rows.map((row) => row[field])]));
}

function toRows(columns: Record<string, unknown[]>): unknown[] {
  const entries = Object.entries(columns);
  const [firstColumn = []] = Object.values(columns);
  return firstColumn.map((_, rowIndex) =>
    Object.fromEntries(entries.map(([field, values]) => [field, values[rowIndex]])),
  );
}

/** Reverses toColumns. It bounds the table before it builds and validates the rows. */
export function createColumnsSchema<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
  maxRowCount: number,
): v.GenericSchema<unknown, Row[]> {
  return v.pipe(
    v.record(v.string(), v.pipe(v.array(v.unknown()), v.maxLength(maxRowCount))),
    v.maxEntries(MAX_COLUMN_COUNT),
    v.transform(toRows),
    v.array(rowSchema),
  );
}
