import { isCalendarDate } from '../../../src/engine/formatting/calendarDate';
import type { CalendarDate } from '../../../src/types/player';
import { CellError } from './cellError';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Spreadsheets append midnight to dates. Any other time may be a date shifted by a time zone. */
const MIDNIGHT_SUFFIX = /[ T](0?0:00(:00(\.0+)?)?(Z|\+00:?00)?|12:00(:00)? AM)$/i;

const DAY_FIRST_PATTERN = /^(?<day>\d\d?)[-/.] ?(?<month>\d\d?)[-/.] ?(?<year>\d{4})$/;
const MONTH_FIRST_PATTERN = /^(?<month>\d\d?)[-/.] ?(?<day>\d\d?)[-/.] ?(?<year>\d{4})$/;
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(st|nd|rd|th|\.)?[- /](?<month>[a-z]{3,})[.,]?[- /](?<year>\d{4})$/i,
  /^(?<month>[a-z]{3,})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})$/i,
  DAY_FIRST_PATTERN,
  MONTH_FIRST_PATTERN,
];

function parseWithPattern(cell: string, pattern: RegExp): CalendarDate | null {
  const match = pattern.exec(cell.replace(MIDNIGHT_SUFFIX, ''));
  if (!match) {
    return null;
  }
  const { year = '', month = '', day = '' } = match.groups ?? {};
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
  const date = `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/**
 * Accepts every spelling with one reading. A value such as 01/02/2003 has two, so it is accepted
 * only when the whole column is valid in exactly one of the two orders.
 */
export function createDateParser(columnCells: readonly string[]): (cell: string) => CalendarDate {
  const columnPatterns = [DAY_FIRST_PATTERN, MONTH_FIRST_PATTERN].filter((pattern) =>
    columnCells.every((cell) => parseWithPattern(cell, pattern) !== null),
  );
  const patterns = columnPatterns.length === 1 ? columnPatterns : DATE_PATTERNS;

  return (cell) => {
    const [date, otherDate] = new Set(
      patterns.flatMap((pattern) => parseWithPattern(cell, pattern) ?? []),
    );
    if (date === undefined) {
      throw new CellError('must be a valid date with a four-digit year, such as 2003-01-31');
    }
    if (otherDate !== undefined) {
      throw new CellError(`is ambiguous; write ${date} or ${otherDate}`);
    }
    return date;
  };
}
