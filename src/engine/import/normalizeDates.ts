import { MONTH_PREFIXES } from '../../data/teamListTerms';
import type { CalendarDate } from '../../types/player';
import { isCalendarDate } from '../formatting/calendarDate';
import { createLetterPattern } from '../formatting/createLetterPattern';
import { normalizeSearchText } from '../search/normalizeSearchText';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A two-digit year below this is in the 2000s. */
const CENTURY_PIVOT = 40;

/** Every date pattern needs a four-digit year, or two numbers that one separator joins. */
const DATE_FRAGMENT = /\d{4}|\d[-./]\d/;
const YEAR_FIRST = /\b(\d{4}) ?[-./年년] ?(\d\d?) ?[-./月월] ?(\d\d?)(?!\d)[日일]?/g;
const YEAR_LAST = /\b(\d\d?)[-./](\d\d?)[-./](\d{4}|\d\d)\b/g;
const DAY_THEN_MONTH_NAME = createLetterPattern(
  String.raw`\b(\d\d?)(?:\.|st|nd|rd|th)?[ -](?:de )?(\p{L}{3,})\.?[ -](?:de )?(\d{4})\b`,
  'g',
);
const MONTH_NAME_THEN_DAY = createLetterPattern(
  String.raw`(\p{L}{3,12})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})\b`,
  'g',
);

/** A list is 'monthFirst' only when the second number of a date exceeds 12, as in 04/23/2004. */
export function detectDateOrder(lines: readonly string[]): DateOrder {
  return [...lines.join('\n').matchAll(YEAR_LAST)].some(([, , second]) => Number(second) > 12)
    ? 'monthFirst'
    : 'dayFirst';
}

/** Returns the month number as text, or '0' for a word that names no month. */
function findMonthNumber(word = ''): string {
  const normalizedWord = normalizeSearchText(word);
  const monthIndex = MONTH_PREFIXES.findIndex((prefixes) =>
    prefixes.split(',').some((prefix) => normalizedWord.startsWith(normalizeSearchText(prefix))),
  );
  return String(monthIndex + 1);
}

function formatDate(year = '', month = '', day = ''): CalendarDate {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  return `${year.padStart(4, century)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Replaces each valid date with its YYYY-MM-DD form, which holds no separator of a list. */
export function normalizeDates(line: string, order: DateOrder): string {
  function replaceDate(
    text: string,
    pattern: RegExp,
    readDate: (parts: string[]) => CalendarDate,
  ): string {
    return text.replace(pattern, (match, ...parts: string[]) => {
      const date = readDate(parts);
      return isCalendarDate(date) ? date : match;
    });
  }

  // Most lists have no date, and the patterns with month names are slow to compile and to run.
  if (!DATE_FRAGMENT.test(line)) {
    return line;
  }
  let text = replaceDate(line, YEAR_FIRST, ([year, month, day]) => formatDate(year, month, day));
  text = replaceDate(text, YEAR_LAST, ([first, second, year]) =>
    order === 'dayFirst' ? formatDate(year, second, first) : formatDate(year, first, second),
  );
  text = replaceDate(text, DAY_THEN_MONTH_NAME, ([day, month, year]) =>
    formatDate(year, findMonthNumber(month), day),
  );
  return replaceDate(text, MONTH_NAME_THEN_DAY, ([month, day, year]) =>
    formatDate(year, findMonthNumber(month), day),
  );
}
