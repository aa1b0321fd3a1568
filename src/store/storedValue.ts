import * as v from 'valibot';

import type { KeyValueStorage } from '../services/keyValueStorage';

/** Resolves to null when the key is absent, or its value is not JSON that matches schema. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), await storage.getItem(key));
  return result.success ? result.output : null;
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
