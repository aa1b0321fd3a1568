import { CURRENCY_CODES, isCurrencyCode } from '../../src/data/currencies';
import { toCalendarDate } from '../../src/engine/formatting/calendarDate';
import { KIT_PATTERNS } from '../../src/types/badge';
import type { CalendarDate } from '../../src/types/player';
import { CellError } from './csv/cellError';
import { createDateParser } from './csv/createDateParser';
import { parseEuroCents } from './csv/createNumberParser';
import { parseName } from './csv/parseName';

/** A smaller value is an amount in millions, or the first digits of a truncated one. */
const MIN_MARKET_VALUE_EUROS = 1000;

function splitList(cell: string): string[] {
  return cell.split(/ ?\| ?/).filter(Boolean);
}

export function parseId(cell: string): string {
  return cell.toLowerCase();
}

export function parseCode(cell: string): string {
  return cell.toUpperCase();
}

export function parseSeason(cell: string): string {
  return cell.replace(/^(\d{4})[-–/](?:\d\d)?(\d\d)$/, '$1-$2');
}

/** Spreadsheets parse 4-3-3 as a date and save it as 04/03/2003. */
export function parseFormationId(cell: string): string {
  return cell.replace(/^0?(\d)[-/.]0?(\d)[-/.](?:20)?0(\d)$/, '$1-$2-$3');
}

export function parseKitPattern(cell: string): string {
  const key = cell.toLowerCase().replace(/[-_ ]/g, '');
  return KIT_PATTERNS.find((pattern) => pattern.toLowerCase() === key) ?? cell;
}

export function parseAliases(cell: string): string[] {
  return splitList(cell).map(parseName);
}

export function createBirthDateParser(
  columnCells: readonly string[],
): (cell: string) => CalendarDate {
  const parseDate = createDateParser(columnCells);
  const today = toCalendarDate(new Date());
  return (cell) => {
    const date = parseDate(cell);
    if (date > today) {
      throw new CellError('must not be in the future');
    }
    return date;
  };
}

export function parseMarketValue(cell: string): number {
  const cents = parseEuroCents(cell);
  if (cents > 0 && cents < MIN_MARKET_VALUE_EUROS * 100) {
    throw new CellError(`must be 0 or at least ${MIN_MARKET_VALUE_EUROS}; the unit is one euro`);
  }
  return cents;
}

export function parseCurrencyCode(cell: string): string {
  const code = parseCode(cell);
  if (code !== '' && !isCurrencyCode(code)) {
    throw new CellError(`must be a currency that the app offers: ${CURRENCY_CODES.join(' ')}`);
  }
  return code;
}

export function parseCodes(cell: string): string[] {
  return [...new Set(splitList(parseCode(cell)))];
}

/** Spreadsheets save a checkbox as TRUE or FALSE. */
export function parseBoolean(cell: string): boolean {
  if (!/^(yes|true|no|false|)$/i.test(cell)) {
    throw new CellError('must be "yes" or empty');
  }
  return /^(yes|true)$/i.test(cell);
}

/** Reads "language:name" entries. The row's schema checks the language codes. */
export function parseLocalNames(
  cell: string,
  parseLocalName: (name: string) => string,
): Record<string, string> {
  const namesByLanguage = new Map<string, string>();
  for (const entry of splitList(cell)) {
    const [, language, name] = /^([a-z]+) ?: ?(.+)$/i.exec(entry) ?? [];
    if (language === undefined || name === undefined) {
      throw new CellError('must list language:name entries, such as it:Bayern Monaco');
    }
    if (namesByLanguage.has(language.toLowerCase())) {
      throw new CellError(`must have one name for ${language}`);
    }
    namesByLanguage.set(language.toLowerCase(), parseLocalName(name));
  }
  return Object.fromEntries(namesByLanguage);
}
