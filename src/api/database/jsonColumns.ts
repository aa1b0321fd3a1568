/** A row as SQLite returns it: booleans are 0 or 1, and objects and arrays are JSON text. */
export type Stored<Model> = {
  [Key in keyof Model]: Model[Key] extends boolean
    ? number
    : NonNullable<Model[Key]> extends object
      ? string | Extract<Model[Key], null>
      : Model[Key];
};

export function formatJsonColumn(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value);
}

/** Value is inferred from the field that receives the result. */
export function parseJsonColumn<Value>(text: string | null): Value {
  return JSON.parse(text ?? 'null') as Value;
}
