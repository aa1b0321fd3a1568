import { CellError } from './cellError';

type DecimalSeparator = '.' | ',';

interface Reading {
  decimalSeparator: DecimalSeparator;
  value: number;
}

const UNIT_PATTERN = /^(€|EUR) ?| ?(€|EUR|cm)$/;
const UNGROUPED_THOUSANDS_PATTERN = /^\d{4}/;
const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}([, ']\d{3})+|[1-9]\d?(,\d\d)+,\d{3}|(?=\.))(\.\d+)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}([. ']\d{3})+|(?=,))(,\d+)?(e[+-]?\d+)?$/i,
};

function listReadings(cell: string): Reading[] {
  const text = cell.replace(UNIT_PATTERN, '');
  return DECIMAL_SEPARATORS.filter((separator) => NUMBER_PATTERNS[separator].test(text)).map(
    (decimalSeparator) => {
      const parts = text.split(decimalSeparator).map((part) => part.replace(/[., ']/g, ''));
      return { decimalSeparator, value: Number(parts.join('.')) };
    },
  );
}

/** Lists the separators of the cells that have only one reading. */
function listUsedSeparators(columnCells: readonly string[]): DecimalSeparator[] {
  const separators = columnCells
    .map(listReadings)
    .flatMap((readings) => (readings.length === 1 ? readings : []))
    .map(({ decimalSeparator }) => decimalSeparator);
  return [...new Set(separators)];
}

function requireReadings(cell: string): Reading[] {
  const readings = listReadings(cell);
  if (readings.length === 0) {
    throw new CellError('must be a number');
  }
  return readings;
}

/**
 * Accepts decimal points or commas and digit grouping. A value such as 1,234 has two readings,
 * so it is accepted only when exactly one of them is consistent with the rest of the column.
 */
export function createNumberParser(columnCells: readonly string[]): (cell: string) => number {
  const usedSeparators = listUsedSeparators(columnCells);
  const allowsGrouping = !columnCells.some((cell) => UNGROUPED_THOUSANDS_PATTERN.test(cell));

  return (cell) => {
    const readings = requireReadings(cell);
    const values = [...new Set(readings.map(({ value }) => value))];
    const consistentValues = readings
      .filter(({ decimalSeparator }) => usedSeparators.every((used) => used === decimalSeparator))
      .filter(({ decimalSeparator }) => allowsGrouping || cell.includes(decimalSeparator))
      .map(({ value }) => value);
    const [value, otherValue] = values.length === 1 ? values : consistentValues;
    if (value === undefined || otherValue !== undefined) {
      throw new CellError(
        `is ambiguous (${values.join(' or ')}); remove the digit grouping or add a fourth decimal`,
      );
    }
    return value;
  };
}

/** An amount in euros never has three decimals, so 500.000 and 500,000 are both grouped digits. */
export function parseEuroCents(cell: string): number {
  const euros = Math.max(...requireReadings(cell).map(({ value }) => value));
  return Math.round(euros * 100);
}
