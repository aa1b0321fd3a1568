import { CellError } from './cellError';

type DecimalSeparator = '.' | ',';

const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(\d+|[1-9]\d{0,2}([, '’]\d{3})+|[1-9]\d?(,\d{2})+,\d{3}|(?=\.))(\.\d+)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(\d+|[1-9]\d{0,2}([. '’]\d{3})+|(?=,))(,\d+)?(e[+-]?\d+)?$/i,
};

function parseWithSeparator(cell: string, separator: DecimalSeparator): number | null {
  const text = cell.replace(/^(€|EUR) ?| ?(€|EUR)$/, '');
  if (!NUMBER_PATTERNS[separator].test(text)) {
    return null;
  }
  const parts = text.split(separator).map((part) => part.replace(/[., '’]/g, ''));
  return Number(parts.join('.'));
}

function findPossibleSeparators(cell: string): DecimalSeparator[] {
  return DECIMAL_SEPARATORS.filter((separator) => parseWithSeparator(cell, separator) !== null);
}

/**
 * Accepts decimal points or commas and any digit grouping. A value such as 1,234 has two readings,
 * so it is accepted only when the column's other cells agree on one decimal separator.
 */
export function createNumberParser(columnCells: readonly string[]): (cell: string) => number {
  const provenSeparators = new Set(
    columnCells
      .map(findPossibleSeparators)
      .filter((separators) => separators.length === 1)
      .flat(),
  );

  return (cell) => {
    const readings = DECIMAL_SEPARATORS.flatMap((separator) => {
      const value = parseWithSeparator(cell, separator);
      return value === null ? [] : [{ separator, value }];
    });
    const [first, second] = readings;
    if (!first) {
      throw new CellError('must be a number');
    }
    if (!second || second.value === first.value) {
      return first.value;
    }
    if (provenSeparators.size !== 1) {
      throw new CellError(
        `is ambiguous (${first.value} or ${second.value}); remove the digit grouping or add a decimal digit`,
      );
    }
    return provenSeparators.has(first.separator) ? first.value : second.value;
  };
}
