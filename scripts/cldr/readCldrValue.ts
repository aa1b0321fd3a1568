import { readFileSync } from 'node:fs';
import * as v from 'valibot';

export const STRING_TABLE_SCHEMA = v.record(v.string(), v.string());

/** Returns the value at keyPath in a JSON file of an installed CLDR package. */
export function readCldrValue<Schema extends v.GenericSchema>(
  modulePath: string,
  keyPath: readonly string[],
  schema: Schema,
): v.InferOutput<Schema> {
  const document: unknown = JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'));
  const value = keyPath.reduce(
    (parent, key) => v.parse(v.record(v.string(), v.unknown()), parent)[key],
    document,
  );
  return v.parse(schema, value);
}
