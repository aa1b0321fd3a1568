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

/** The fraction of a column that must be valid in one order for the other cells to be outliers. */
const MIN_ORDER_FRACTION = 0.8;

interface DateOrder {
  name: string;
  pattern: RegExp;
}

const DAY_FIRST: DateOrder = {
  name: 'day/month/year',
  pattern: /^(?<day>\d\d?)[-/.] ?(?<month>\d\d?)[-/.] ?(?<year>\d{4})$/,
};
const MONTH_FIRST: DateOrder = {
  name: 'month/day/year',
  pattern: /^(?<month>\d\d?)[-/.] ?(?<day>\d\d?)[-/.] ?(?<year>\d{4})$/,
};
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(st|nd|rd|th|\.)?[- /](?<month>[a-z]{3,})[.,]?[- /](?<year>\d{4})$/i,
  /^(?<month>[a-z]{3,})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})$/i,
  DAY_FIRST.pattern,
  MONTH_FIRST.pattern,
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

function listParseCandidates(cell: string): CalendarDate[] {
  return [...new Set(DATE_PATTERNS.flatMap((pattern) => parseWithPattern(cell, pattern) ?? []))];
}

function parseUnambiguousDate(cell: string): CalendarDate {
  const [date, otherDate] = listParseCandidates(cell);
  if (date === undefined) {
    throw new CellError('must be a valid date with a four-digit year, such as 2003-01-31');
  }
  if (otherDate !== undefined) {
    throw new CellError(`is ambiguous; write ${date} or ${otherDate}`);
  }
  return date;
}

/** Returns the order with more valid cells, if they are at least MIN_ORDER_FRACTION of all. */
function findColumnOrder(columnCells: readonly string[]): DateOrder | null {
  const countValidCells = ({ pattern }: DateOrder): number =>
    columnCells.filter((cell) => parseWithPattern(cell, pattern) !== null).length;
  const dayFirstCount = countValidCells(DAY_FIRST);
  const monthFirstCount = countValidCells(MONTH_FIRST);
  const hasMajority =
    Math.max(dayFirstCount, monthFirstCount) >= columnCells.length * MIN_ORDER_FRACTION;
  if (!hasMajority || dayFirstCount === monthFirstCount) {
    return null;
  }
  return dayFirstCount > monthFirstCount ? DAY_FIRST : MONTH_FIRST;
}

/**
 * Accepts every format with one interpretation. A value such as 01/02/2003 has two, so its whole
 * column must be valid in exactly one order. A cell that is invalid in that order throws.
 */
export function createDateParser(columnCells: readonly string[]): (cell: string) => CalendarDate {
  const order = findColumnOrder(columnCells);
  if (!order || !columnCells.some((cell) => listParseCandidates(cell).length > 1)) {
    return parseUnambiguousDate;
  }
  return (cell) => {
    const date = parseWithPattern(cell, order.pattern);
    if (date === null) {
      throw new CellError(`must be a valid ${order.name} date, like the rest of its column`);
    }
    return date;
  };
}
