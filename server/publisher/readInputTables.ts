import { createNumberParser } from './csv/createNumberParser';
import { parseName, parsePersonName } from './csv/parseName';
import { type Column, type Columns, readTable, type Table } from './csv/readTable';
import {
  createBirthDateParser,
  parseAliases,
  parseBoolean,
  parseCode,
  parseCodes,
  parseCurrencyCode,
  parseFormationId,
  parseId,
  parseKitPattern,
  parseLocalNames,
  parseMarketValue,
  parseSeason,
} from './fieldParsers';
import {
  assertInputSize,
  CLUBS_FILE,
  COMPETITIONS_FILE,
  hasNationalTeamFiles,
  listPlayerFilePaths,
  NATIONAL_TEAM_PLAYERS_FILE,
  NATIONAL_TEAMS_FILE,
  RATES_FILE,
} from './inputFiles';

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

function makeOptional<Value>(column: Column<Value>): Column<Value> {
  return { ...column, isOptional: true };
}

function defineLocalNamesColumn(
  name: string,
  parseLocalName: (localName: string) => string,
): Column<Record<string, string>> {
  return makeOptional(defineColumn(name, (cell) => parseLocalNames(cell, parseLocalName)));
}

const COMPETITION_COLUMNS = {
  id: defineColumn('id', parseId),
  name: defineColumn('name', parseName),
  countryCode: defineColumn('country', parseCode),
  season: defineColumn('season', parseSeason),
  localNames: defineLocalNamesColumn('local_names', parseName),
};

const TEAM_COLUMNS = {
  id: defineColumn('id', parseId),
  formationId: defineNullableColumn('formation', () => parseFormationId),
  initials: defineColumn('initials', parseName),
  primaryColor: defineColumn('primary_color', parseCode),
  secondaryColor: defineColumn('secondary_color', parseCode),
  kitPattern: defineColumn('kit_pattern', parseKitPattern),
  searchAliases: defineColumn('search_aliases', parseAliases),
};

const CLUB_COLUMNS = {
  ...TEAM_COLUMNS,
  name: defineColumn('name', parseName),
  competitionId: defineColumn('competition_id', parseId),
  countryCode: defineColumn('country', parseCode),
  localNames: defineLocalNamesColumn('local_names', parseName),
};

const NATIONAL_TEAM_COLUMNS = {
  ...TEAM_COLUMNS,
  countryCode: defineColumn('nation', parseCode),
};

const MEMBER_COLUMNS = {
  kitNumber: defineNullableColumn('kit_number', createNumberParser),
  slotRole: defineNullableColumn('lineup_role', () => parseCode),
};

const NATIONAL_TEAM_PLAYER_COLUMNS = {
  teamId: defineColumn('team_id', parseId),
  playerId: defineColumn('player_id', parseId),
  ...MEMBER_COLUMNS,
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
  ...MEMBER_COLUMNS,
  roles: makeOptional(defineColumn('roles', parseCodes)),
  secondNationalityCode: makeOptional(defineNullableColumn('second_nationality', () => parseCode)),
  domesticNationCodes: makeOptional(defineColumn('domestic_nations', parseCodes)),
  isUnregistered: makeOptional(defineColumn('unregistered', parseBoolean)),
  localNames: defineLocalNamesColumn('local_names', parsePersonName),
  localShortNames: defineLocalNamesColumn('local_short_names', parsePersonName),
  searchAliases: makeOptional(defineColumn('search_aliases', parseAliases)),
};

const RATE_COLUMNS = {
  currencyCode: defineColumn('currency', parseCurrencyCode),
  unitsPerEuro: defineNullableColumn('units_per_euro', createNumberParser),
};

type TableOf<Definition> = Definition extends Columns<infer Fields> ? Table<Fields> : never;

export interface InputTables {
  competitions: TableOf<typeof COMPETITION_COLUMNS>;
  clubs: TableOf<typeof CLUB_COLUMNS>;
  nationalTeams: TableOf<typeof NATIONAL_TEAM_COLUMNS>;
  nationalTeamPlayers: TableOf<typeof NATIONAL_TEAM_PLAYER_COLUMNS>;
  players: TableOf<typeof PLAYER_COLUMNS>;
  rates: TableOf<typeof RATE_COLUMNS>;
}

/** Converts the CSV cells to the snapshot's field names and units, without checking references. */
export function readInputTables(inputDirectory: string): InputTables {
  const playerFilePaths = listPlayerFilePaths(inputDirectory);
  const hasNationalTeams = hasNationalTeamFiles(inputDirectory);
  assertInputSize(inputDirectory, [
    COMPETITIONS_FILE,
    CLUBS_FILE,
    NATIONAL_TEAMS_FILE,
    NATIONAL_TEAM_PLAYERS_FILE,
    RATES_FILE,
    ...playerFilePaths,
  ]);
  return {
    competitions: readTable(inputDirectory, [COMPETITIONS_FILE], COMPETITION_COLUMNS),
    clubs: readTable(inputDirectory, [CLUBS_FILE], CLUB_COLUMNS),
    nationalTeams: readTable(
      inputDirectory,
      hasNationalTeams ? [NATIONAL_TEAMS_FILE] : [],
      NATIONAL_TEAM_COLUMNS,
    ),
    nationalTeamPlayers: readTable(
      inputDirectory,
      hasNationalTeams ? [NATIONAL_TEAM_PLAYERS_FILE] : [],
      NATIONAL_TEAM_PLAYER_COLUMNS,
    ),
    players: readTable(inputDirectory, playerFilePaths, PLAYER_COLUMNS),
    rates: readTable(inputDirectory, [RATES_FILE], RATE_COLUMNS),
  };
}

/** Returns the rows of a national team's squad, in file order. */
export function listMemberRows(
  tables: InputTables,
  teamId: string,
): InputTables['nationalTeamPlayers']['rows'] {
  return tables.nationalTeamPlayers.rows.filter(({ fields }) => fields.teamId === teamId);
}
