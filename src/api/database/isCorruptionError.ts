import * as v from 'valibot';

const CORRUPTION_MESSAGE_PATTERN = /malformed|corrupt|no such (table|column)|vtable constructor/i;

/** True when stored data is invalid, and false for a failure that a retry can fix. */
export function isCorruptionError(error: unknown): boolean {
  return (
    error instanceof SyntaxError ||
    v.isValiError(error) ||
    (error instanceof Error && CORRUPTION_MESSAGE_PATTERN.test(error.message))
  );
}
