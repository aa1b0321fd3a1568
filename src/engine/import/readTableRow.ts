import { NATION_CODES_BY_FIFA_CODE } from '../../data/fifaCodes';
import { isNationCode } from '../../data/nations';
import { COLUMN_TERMS } from '../../data/teamListTerms';
import type { NationCode } from '../../types/player';
import type { EntryDetails } from '../../types/teamList';
import { createTermFinder } from './createTermFinder';
import { readItem, type ListItem } from './readItem';
import { readLabel, readLabelOrInitial } from './readLabel';

type Column = keyof typeof COLUMN_TERMS;

export interface TableHeader {
  delimiter: string;
  /** undefined for a column that is not read. */
  columns: readonly (Column | undefined)[];
}

/** Returns the nation whose whole name is text. */
export type NationFinder = (text: string) => NationCode | undefined;

/** Chad, Georgia, Israel and Jordan are also given names. */
const AMBIGUOUS_NATION_CODES: readonly NationCode[] = ['TCD', 'GEO', 'ISR', 'JOR'];
const DELIMITERS = ['\t', '|', ';', ','];

const findColumnByTerm = createTermFinder(COLUMN_TERMS);

function findColumn(cell: string): Column | undefined {
  return cell === '#' || cell === '№' ? 'kitNumber' : findColumnByTerm(cell);
}

/** A delimiter between double quotes belongs to the cell. */
function splitCells(line: string, delimiter: string): string[] {
  const pattern = new RegExp(`[${delimiter}]("[^"]*"|[^${delimiter}]*)`, 'g');
  // Each match starts at a delimiter, so the first cell needs one too.
  return [...`${delimiter}${line}`.matchAll(pattern)].map(([, cell = '']) =>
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

/** Reads an ISO or FIFA code, which may follow the name of a flag's image: "Germany GER". */
function findNationCode(cell: string): NationCode | undefined {
  const code = /(?:^|[a-z]\s)([A-Z]{3})$/.exec(cell)?.[1] ?? '';
  return isNationCode(code) ? code : NATION_CODES_BY_FIFA_CODE[code];
}

function readNation(cell: string): Partial<EntryDetails> {
  const nationalityCode = findNationCode(cell);
  return nationalityCode === undefined
    ? { nationName: cell || null, ...readItem(cell)?.details }
    : { nationalityCode };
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
      ...readLabelOrInitial(getCell('position')),
      ...readItem(getCell('kitNumber'))?.details,
      ...readNation(getCell('nation')),
      ...(birthDate && { birthDate }),
    },
  };
}

/** Turns each nation's name into a detail, unless the row would be left without a name. */
function readNationNames(items: ListItem[], findNation: NationFinder): ListItem[] {
  const readItems = items.map((item) => {
    const nationalityCode = findNation(item.name);
    return nationalityCode === undefined || AMBIGUOUS_NATION_CODES.includes(nationalityCode)
      ? item
      : { name: '', details: { nationalityCode, ...item.details } };
  });
  return readItems.some(({ name }) => name !== '') ? readItems : items;
}

/**
 * Returns null unless a cell holds only a detail, which distinguishes a table row from a list of
 * names.
 */
export function readHeaderlessRow(line: string, findNation: NationFinder): ListItem | null {
  const cells = splitCells(line, '\t').filter((cell) => cell !== '');
  // POR, CAM and ANG are both nation codes and positions. They are positions unless hasPosition.
  const hasPosition = cells.some((cell) => !findNationCode(cell) && readLabel(cell)?.position);
  const cellItems = cells.flatMap((cell) =>
    findNationCode(cell) !== undefined && (hasPosition || !readLabel(cell))
      ? { name: '', details: readNation(cell) }
      : (readItem(putGivenNameFirst(cell)) ?? []),
  );
  const items = cells.length > 1 ? readNationNames(cellItems, findNation) : cellItems;
  const namedItem = items.find(({ name }) => name !== '');
  if (!namedItem || items.every(({ name }) => name !== '')) {
    return null;
  }
  // The first number is the kit number. Later ones are ages, heights or statistics.
  const details = items.reduceRight((merged, item) => ({ ...merged, ...item.details }), {});
  return { name: namedItem.name, details };
}
