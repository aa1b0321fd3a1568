/** Adds each column to the live table and to its staging table, which keeps them in one order. */
function addCatalogColumns(table: string, columns: readonly string[]): string[] {
  return [...addColumns(table, columns), ...addColumns(`staged_${table}`, columns)];
}

function addColumns(table: string, columns: readonly string[]): string[] {
  return columns.map((column) => `ALTER TABLE ${table} ADD COLUMN ${column}`);
}

const LOCAL_NAMES_COLUMN = "local_names_json TEXT NOT NULL DEFAULT '{}'";

const CATALOG_CHANGES = [
  ...addCatalogColumns('competitions', [LOCAL_NAMES_COLUMN]),
  ...addCatalogColumns('clubs', [LOCAL_NAMES_COLUMN]),
  ...addCatalogColumns('players', [
    LOCAL_NAMES_COLUMN,
    "local_short_names_json TEXT NOT NULL DEFAULT '{}'",
    "search_aliases_json TEXT NOT NULL DEFAULT '[]'",
    "roles_json TEXT NOT NULL DEFAULT '[]'",
    'second_nationality_code TEXT',
    "domestic_nation_codes_json TEXT NOT NULL DEFAULT '[]'",
    'is_unregistered INTEGER NOT NULL DEFAULT 0',
    'custom_club_name TEXT',
    'is_edited INTEGER',
  ]),
  // Version 1 discarded the snapshot fields that it did not know.
  ...addColumns('db_meta', ['needs_reinstall INTEGER NOT NULL DEFAULT 0']),
  'UPDATE db_meta SET needs_reinstall = 1',
  `CREATE TABLE national_teams (
    id TEXT NOT NULL PRIMARY KEY,
    country_code TEXT NOT NULL,
    formation_id TEXT,
    last_lineup_json TEXT NOT NULL,
    initials TEXT NOT NULL,
    primary_color TEXT NOT NULL,
    secondary_color TEXT NOT NULL,
    kit_pattern TEXT NOT NULL,
    search_aliases_json TEXT NOT NULL,
    members_json TEXT NOT NULL
  )`,
  'CREATE TABLE staged_national_teams AS SELECT * FROM national_teams',
  // Lists the terms of player_search and stores nothing.
  'CREATE VIRTUAL TABLE player_search_terms USING fts4aux (player_search)',
  // The check at launch fills it. Reading a damaged index here would fail the migration.
  'CREATE TABLE search_words (term TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID',
];

const SQUAD_CHANGES = [
  // A NULL slots_json means the slots of the squad's formation.
  ...addColumns('squads', [
    'slots_json TEXT',
    'is_name_user_edited INTEGER NOT NULL DEFAULT 1',
    'source_team_json TEXT',
    'budget_json TEXT',
  ]),
  ...addColumns('squad_members', [
    'shirt_name TEXT',
    'is_captain INTEGER NOT NULL DEFAULT 0',
    'transfer_json TEXT',
  ]),
  ...addColumns('foreign_rules', [
    "exempt_nation_codes_json TEXT NOT NULL DEFAULT '[]'",
    'starting_foreign_max INTEGER',
    'is_match_sheet_limit INTEGER NOT NULL DEFAULT 0',
    'squad_max INTEGER',
    'is_foreign_max_tradable INTEGER NOT NULL DEFAULT 0',
    "terminology TEXT NOT NULL DEFAULT 'foreign'",
  ]),
  ...addColumns('image_prefs', [
    'show_fees INTEGER NOT NULL DEFAULT 1',
    "format TEXT NOT NULL DEFAULT 'post'",
  ]),
  `UPDATE squad_members SET transfer_json =
    '{"direction":"out","kind":"permanent","fee":null,"clubName":null,"previousStatus":"none"}'
    WHERE status = 'outgoing'`,
];

export const PLANNING_SCHEMA: readonly string[] = [...CATALOG_CHANGES, ...SQUAD_CHANGES];
