import { CellError } from './cellError';

type DecimalSeparator = '.' | ',';

interface ParseCandidate {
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

function listParseCandidates(cell: string): ParseCandidate[] {
  const text = cell.replace(UNIT_PATTERN, '');
  return DECIMAL_SEPARATORS.filter((separator) => NUMBER_PATTERNS[separator].test(text)).map(
    (decimalSeparator) => {
      const parts = text.split(decimalSeparator).map((part) => part.replace(/[., ']/g, ''));
      return { decimalSeparator, value: Number(parts.join('.')) };
    },
  );
}

/** Lists the separators of the cells that have only one candidate. */
function listUsedSeparators(columnCells: readonly string[]): DecimalSeparator[] {
  const separators = columnCells
    .map(listParseCandidates)
    .flatMap((candidates) => (candidates.length === 1 ? candidates : []))
    .map(({ decimalSeparator }) => decimalSeparator);
  return [...new Set(separators)];
}

function requireParseCandidates(cell: string): ParseCandidate[] {
  const candidates = listParseCandidates(cell);
  if (candidates.length === 0) {
    throw new CellError('must be a number');
  }
  return candidates;
}

/**
 * Accepts decimal points or commas and digit grouping. A value such as 1,234 has two candidates,
 * so it is accepted only when exactly one of them is consistent with the rest of the column.
 */
export function createNumberParser(columnCells: readonly string[]): (cell: string) => number {
  const usedSeparators = listUsedSeparators(columnCells);
  const allowsGrouping = !columnCells.some((cell) => UNGROUPED_THOUSANDS_PATTERN.test(cell));

  return (cell) => {
    const candidates = requireParseCandidates(cell);
    const values = [...new Set(candidates.map(({ value }) => value))];
    const consistentValues = candidates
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
  const euros = Math.max(...requireParseCandidates(cell).map(({ value }) => value));
  return Math.round(euros * 100);
}
