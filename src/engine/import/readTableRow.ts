import { isNationCode } from '../../data/nations';
import { COLUMN_TERMS } from '../../data/teamListTerms';
import type { EntryDetails } from '../../types/teamList';
import { createTermFinder } from './createTermFinder';
import { readItem, readLabel, type ListItem } from './readItem';

type Column = keyof typeof COLUMN_TERMS;

export interface TableHeader {
  delimiter: string;
  /** undefined for a column that is not read. */
  columns: readonly (Column | undefined)[];
}

const DELIMITERS = ['\t', '|', ';', ','];

const findColumnByTerm = createTermFinder(COLUMN_TERMS);

function findColumn(cell: string): Column | undefined {
  return cell === '#' || cell === '№' ? 'kitNumber' : findColumnByTerm(cell);
}

/** A delimiter between double quotes belongs to the cell. */
function splitCells(line: string, delimiter: string): string[] {
  const pattern = new RegExp(`(?:^|[${delimiter}])("[^"]*"|[^${delimiter}]*)`, 'g');
  return [...` ${line}`.replace(/^ "/, '"').matchAll(pattern)].map(([, cell = '']) =>
    cell.replace(/"/g, '').trim(),
  );
}

/** A header names the column of the names, and needs a second known column unless it has tabs. */
export function readTableHeader(line: string): TableHeader | null {
  const delimiter = DELIMITERS.find((candidate) => line.includes(candidate));
  if (delimiter === undefined) {
    return null;
  }
  const columns = splitCells(line, delimiter).map(findColumn);
  const hasNames = columns.includes('name') || columns.includes('familyName');
  const minColumnCount = delimiter === '\t' ? 1 : 2;
  return hasNames && columns.filter(Boolean).length >= minColumnCount
    ? { delimiter, columns }
    : null;
}

/** "Smith, John" becomes "John Smith". */
export function putGivenNameFirst(text: string): string {
  return text.replace(/(\p{L}[^,\d()]*), *([^,\d()]*[\p{L}.])/u, '$2 $1');
}

function readNation(cell: string): Partial<EntryDetails> {
  return isNationCode(cell)
    ? { nationalityCode: cell }
    : { nationName: cell || null, ...readItem(cell)?.details };
}

/** Returns null when the row has no readable name. */
export function readTableRow(line: string, { delimiter, columns }: TableHeader): ListItem | null {
  const cells = splitCells(line, delimiter);
  const getCell = (column: Column): string =>
    cells.filter((_, index) => columns[index] === column).join(' ');
  const item = readItem(`${putGivenNameFirst(getCell('name'))} ${getCell('familyName')}`);
  if (!item?.name) {
    return null;
  }
  const birthDate = readItem(getCell('birthDate'))?.details.birthDate;
  return {
    name: item.name,
    details: {
      ...item.details,
      ...readLabel(getCell('position')),
      ...readItem(getCell('kitNumber'))?.details,
      ...readNation(getCell('nation')),
      ...(birthDate && { birthDate }),
    },
  };
}

/** Returns null unless a cell holds only a detail, which tells a table's row from a row of names. */
export function readHeaderlessRow(line: string): ListItem | null {
  const cells = splitCells(line, '\t').filter((cell) => cell !== '');
  const items = cells.flatMap((cell) =>
    isNationCode(cell)
      ? { name: '', details: readNation(cell) }
      : (readItem(putGivenNameFirst(cell)) ?? []),
  );
  const namedItem = items.find(({ name }) => name !== '');
  if (!namedItem || items.every(({ name }) => name !== '')) {
    return null;
  }
  // The first number is the kit number. Later ones are ages, heights or statistics.
  const details = items.reduceRight((merged, item) => ({ ...merged, ...item.details }), {});
  return { name: namedItem.name, details };
}
