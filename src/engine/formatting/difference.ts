import { isolateLeftToRight, type TextDirection } from './bidi';

const NUMBER_PATTERN = /\d[\d.,]*/;

/** Returns a signed value, or null when difference is unknown or is shown as zero. */
export function formatDifference(
  difference: number | null,
  formatValue: (value: number) => string,
  direction: TextDirection,
): string | null {
  const text = formatValue(Math.abs(difference ?? 0));
  if (difference === null || text === formatValue(0)) {
    return null;
  }
  const sign = difference > 0 ? '+' : '−';
  return direction === 'rtl'
    ? text.replace(NUMBER_PATTERN, (number) => isolateLeftToRight(sign + number, direction))
    : sign + text;
}
