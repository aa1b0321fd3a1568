import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { KIT_PATTERNS } from '../../src/types/badge';
import { createDateParser } from './csv/createDateParser';
import { createNumberParser, parseEuroCents } from './csv/createNumberParser';
import { type Column, type Columns, readTable, type Table } from './csv/readTable';

export const PLAYERS_DIRECTORY = 'players';

/** Spreadsheets and macOS leave lock and metadata files that start with "~" or ".". */
const PLAYER_FILE_PATTERN = /^[^.~].*\.csv$/i;
const UNKNOWN_VALUE_PATTERN = /^(|[-–—?]|#?n\/a|nan?|null|none|unknown)$/i;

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
  return cell.split(/ ?\| ?/).filter(Boolean);
}

const COMPETITION_COLUMNS = {
  id: defineColumn('id', parseId),
  name: defineColumn('name', String),
  countryCode: defineColumn('country', parseCode),
  season: defineColumn('season', parseSeason),
};

const CLUB_COLUMNS = {
  id: defineColumn('id', parseId),
  name: defineColumn('name', String),
  competitionId: defineColumn('competition_id', parseId),
  countryCode: defineColumn('country', parseCode),
  formationId: defineNullableColumn('formation', () => parseFormationId),
  initials: defineColumn('initials', String),
  primaryColor: defineColumn('primary_color', parseCode),
  secondaryColor: defineColumn('secondary_color', parseCode),
  kitPattern: defineColumn('kit_pattern', parseKitPattern),
  searchAliases: defineColumn('search_aliases', parseAliases),
};

const PLAYER_COLUMNS = {
  id: defineColumn('id', parseId),
  name: defineColumn('name', String),
  shortName: defineColumn('short_name', String),
  clubId: defineNullableColumn('club_id', () => parseId),
  position: defineColumn('position', parseCode),
  nationalityCode: defineColumn('nationality', parseCode),
  birthDate: defineNullableColumn('birth_date', createDateParser),
  heightCm: defineNullableColumn('height_cm', createNumberParser),
  marketValue: defineNullableColumn('market_value_eur', () => parseEuroCents),
  kitNumber: defineNullableColumn('kit_number', createNumberParser),
  slotRole: defineNullableColumn('lineup_role', () => parseCode),
};

const RATE_COLUMNS = {
  currencyCode: defineColumn('currency', parseCode),
  unitsPerEuro: defineNullableColumn('units_per_euro', createNumberParser),
};

type TableOf<Definition> = Definition extends Columns<infer Fields> ? Table<Fields> : never;

export interface InputTables {
  competitions: TableOf<typeof COMPETITION_COLUMNS>;
  clubs: TableOf<typeof CLUB_COLUMNS>;
  players: TableOf<typeof PLAYER_COLUMNS>;
  rates: TableOf<typeof RATE_COLUMNS>;
}

function listPlayerFilePaths(inputDirectory: string): string[] {
  const directory = path.join(inputDirectory, PLAYERS_DIRECTORY);
  return (existsSync(directory) ? readdirSync(directory) : [])
    .filter((fileName) => PLAYER_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => `${PLAYERS_DIRECTORY}/${fileName}`);
}

/** Converts the CSV cells to the snapshot's field names and units, without validating the values. */
export function readInputTables(inputDirectory: string): InputTables {
  return {
    competitions: readTable(inputDirectory, ['competitions.csv'], COMPETITION_COLUMNS),
    clubs: readTable(inputDirectory, ['clubs.csv'], CLUB_COLUMNS),
    players: readTable(inputDirectory, listPlayerFilePaths(inputDirectory), PLAYER_COLUMNS),
    rates: readTable(inputDirectory, ['rates.csv'], RATE_COLUMNS),
  };
}
