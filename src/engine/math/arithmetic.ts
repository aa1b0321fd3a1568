export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns max when min exceeds it. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns length consecutive integers from start. */
export function createRange(length: number, start = 0): number[] {
  return Array.from({ length }, (_, index) => start + index);
}
