import { CURRENCY_CODES, isCurrencyCode } from '../../src/data/currencies';
import { toCalendarDate } from '../../src/engine/formatting/calendarDate';
import { KIT_PATTERNS } from '../../src/types/badge';
import type { CalendarDate } from '../../src/types/player';
import { CellError } from './csv/cellError';
import { createDateParser } from './csv/createDateParser';
import { createNumberParser, parseEuroCents } from './csv/createNumberParser';
import { parseName, parsePersonName } from './csv/parseName';
import { type Column, type Columns, readTable, type Table } from './csv/readTable';
import {
  assertInputSize,
  CLUBS_FILE,
  COMPETITIONS_FILE,
  listPlayerFilePaths,
  RATES_FILE,
} from './inputFiles';

/** A smaller value is an amount in millions, or the first digits of a truncated one. */
const MIN_MARKET_VALUE_EUROS = 1000;
const UNKNOWN_VALUE_PATTERN = /^(|[-–—?]|n\/a|nan?|null|none|unknown)$/i;

function defineColumn<Value>(name: string, parseCell: (cell: string) => Value): Column<Value> {
  return { name, createParser: () => parseCell };
}

function defineNullableColumn<Value>(
  name: string,
  createParser: Column<Value>['createParser'],
): Column<Value | null> {
  const isKnown = (cell: string): boolean => !UNKNOWN_VALUE_PATTERN.test(cell);
  return {
    name,
    createParser(columnCells) {
      const parseCell = createParser(columnCells.filter(isKnown));
      return (cell) => (isKnown(cell) ? parseCell(cell) : null);
    },
  };
}

function parseId(cell: string): string {
  return cell.toLowerCase();
}

function parseCode(cell: string): string {
  return cell.toUpperCase();
}

function parseSeason(cell: string): string {
  return cell.replace(/^(\d{4})[-–/](?:\d\d)?(\d\d)$/, '$1-$2');
}

/** Spreadsheets take 4-3-3 for a date and save it as 04/03/2003. */
function parseFormationId(cell: string): string {
  return cell.replace(/^0?(\d)[-/.]0?(\d)[-/.](?:20)?0(\d)$/, '$1-$2-$3');
}

function parseKitPattern(cell: string): string {
  const key = cell.toLowerCase().replace(/[-_ ]/g, '');
  return KIT_PATTERNS.find((pattern) => pattern.toLowerCase() === key) ?? cell;
}

function parseAliases(cell: string): string[] {
  return cell
    .split(/ ?\| ?/)
    .filter(Boolean)
    .map(parseName);
}

function createBirthDateParser(columnCells: readonly string[]): (cell: string) => CalendarDate {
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

function parseMarketValue(cell: string): number {
  const cents = parseEuroCents(cell);
  if (cents > 0 && cents < MIN_MARKET_VALUE_EUROS * 100) {
    throw new CellError(`must be 0 or at least ${MIN_MARKET_VALUE_EUROS}; the unit is one euro`);
  }
  return cents;
}

function parseCurrencyCode(cell: string): string {
  const code = parseCode(cell);
  if (code !== '' && !isCurrencyCode(code)) {
    throw new CellError(`must be a currency that the app offers: ${CURRENCY_CODES.join(' ')}`);
  }
  return code;
}

const COMPETITION_COLUMNS = {
  id: defineColumn('id', parseId),
  name: defineColumn('name', parseName),
  countryCode: defineColumn('country', parseCode),
  season: defineColumn('season', parseSeason),
};

const CLUB_COLUMNS = {
  id: defineColumn('id', parseId),
  name: defineColumn('name', parseName),
  competitionId: defineColumn('competition_id', parseId),
  countryCode: defineColumn('country', parseCode),
  formationId: defineNullableColumn('formation', () => parseFormationId),
  initials: defineColumn('initials', parseName),
  primaryColor: defineColumn('primary_color', parseCode),
  secondaryColor: defineColumn('secondary_color', parseCode),
  kitPattern: defineColumn('kit_pattern', parseKitPattern),
  searchAliases: defineColumn('search_aliases', parseAliases),
};

const PLAYER_COLUMNS = {
  id: defineColumn('id', parseId),
  name: defineColumn('name', parsePersonName),
  shortName: defineColumn('short_name', parsePersonName),
  clubId: defineNullableColumn('club_id', () => parseId),
  position: defineColumn('position', parseCode),
  nationalityCode: defineColumn('nationality', parseCode),
  birthDate: defineNullableColumn('birth_date', createBirthDateParser),
  heightCm: defineNullableColumn('height_cm', createNumberParser),
  marketValue: defineNullableColumn('market_value_eur', () => parseMarketValue),
  kitNumber: defineNullableColumn('kit_number', createNumberParser),
  slotRole: defineNullableColumn('lineup_role', () => parseCode),
};

const RATE_COLUMNS = {
  currencyCode: defineColumn('currency', parseCurrencyCode),
  unitsPerEuro: defineNullableColumn('units_per_euro', createNumberParser),
};

type TableOf<Definition> = Definition extends Columns<infer Fields> ? Table<Fields> : never;

export interface InputTables {
  competitions: TableOf<typeof COMPETITION_COLUMNS>;
  clubs: TableOf<typeof CLUB_COLUMNS>;
  players: TableOf<typeof PLAYER_COLUMNS>;
  rates: TableOf<typeof RATE_COLUMNS>;
}

/** Converts the CSV cells to the snapshot's field names and units, without checking references. */
export function readInputTables(inputDirectory: string): InputTables {
  const playerFilePaths = listPlayerFilePaths(inputDirectory);
  assertInputSize(inputDirectory, [COMPETITIONS_FILE, CLUBS_FILE, RATES_FILE, ...playerFilePaths]);
  return {
    competitions: readTable(inputDirectory, [COMPETITIONS_FILE], COMPETITION_COLUMNS),
    clubs: readTable(inputDirectory, [CLUBS_FILE], CLUB_COLUMNS),
    players: readTable(inputDirectory, playerFilePaths, PLAYER_COLUMNS),
    rates: readTable(inputDirectory, [RATES_FILE], RATE_COLUMNS),
  };
}
