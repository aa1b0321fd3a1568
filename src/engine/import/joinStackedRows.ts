import { readItem } from './readItem';
import { readLabel } from './readLabel';

const MIN_ROW_COUNT = 2;
const NUMBER_LINE = /^\s*\d\d?\s*$/;
const DATE_LINE = /^\s*\d{4}-\d\d-\d\d/;

function isPositionLine(line: string): boolean {
  return readLabel(line)?.position !== undefined;
}

function isNameLine(line: string): boolean {
  return !DATE_LINE.test(line) && Boolean(readItem(line)?.name);
}

/** A heading has names below it. A position with a name above and none below is a table's cell. */
function hasStackedRows(lines: readonly string[]): boolean {
  const indexes = lines.flatMap((line, index) => (isPositionLine(line) ? index : []));
  return (
    indexes.length >= MIN_ROW_COUNT &&
    indexes.every((index) => isNameLine(lines[index - 1] ?? '')) &&
    !isNameLine(lines[Math.max(...indexes) + 1] ?? '')
  );
}

/**
 * Some web tables are copied with a line for each of number, name, position and birth date. Joins
 * those lines with tabs, and returns any other list unchanged. Dates must be normalized.
 */
export function joinStackedRows(lines: readonly string[]): readonly string[] {
  if (!hasStackedRows(lines)) {
    return lines;
  }
  const isRowName = (index: number): boolean => isPositionLine(lines[index + 1] ?? '');
  const isRowNumber = (index: number): boolean =>
    NUMBER_LINE.test(lines[index] ?? '') && isRowName(index + 1);
  const isRowStart = (index: number): boolean =>
    isRowNumber(index) || (isRowName(index) && !isRowNumber(index - 1));
  const firstRowIndex = lines.findIndex((_, index) => isRowStart(index));
  return lines
    .map((line, index) => `${index < firstRowIndex || isRowStart(index) ? '\n' : '\t'}${line}`)
    .join('')
    .trimStart()
    .split('\n');
}
