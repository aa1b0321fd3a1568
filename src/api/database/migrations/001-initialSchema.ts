const CATALOG_TABLES = [
  `CREATE TABLE db_meta (
    version TEXT NOT NULL,
    season TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    downloaded_at TEXT NOT NULL,
    player_count INTEGER NOT NULL
  )`,
  `CREATE TABLE exchange_rates (
    currency_code TEXT NOT NULL PRIMARY KEY,
    units_per_euro REAL NOT NULL
  )`,
  `CREATE TABLE competitions (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    country_code TEXT NOT NULL,
    season TEXT NOT NULL,
    sort_index INTEGER NOT NULL
  )`,
  `CREATE TABLE clubs (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    competition_id TEXT NOT NULL REFERENCES competitions (id),
    country_code TEXT NOT NULL,
    formation_id TEXT,
    last_lineup_json TEXT NOT NULL,
    initials TEXT NOT NULL,
    primary_color TEXT NOT NULL,
    secondary_color TEXT NOT NULL,
    kit_pattern TEXT NOT NULL,
    search_aliases_json TEXT NOT NULL,
    search_text TEXT NOT NULL
  )`,
  'CREATE INDEX clubs_by_competition ON clubs (competition_id)',
  // search_rank is negative for custom players, so that they sort first.
  `CREATE TABLE players (
    search_rank INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    short_name TEXT NOT NULL,
    birth_date TEXT,
    nationality_code TEXT NOT NULL,
    position TEXT NOT NULL,
    height_cm INTEGER,
    market_value INTEGER,
    club_id TEXT REFERENCES clubs (id) ON DELETE SET NULL,
    kit_number INTEGER,
    search_text TEXT NOT NULL,
    source TEXT NOT NULL,
    original_player_id TEXT,
    CHECK ((source = 'custom') = (search_rank < 0))
  )`,
  'CREATE INDEX players_by_club ON players (club_id)',
  'CREATE INDEX players_by_nationality ON players (nationality_code)',
];

const SEARCH_INDEX = [
  // Normalized text never contains §, so no typed prefix matches a nation token.
  `CREATE VIEW player_search_content AS
    SELECT
      players.search_rank AS rowid,
      players.search_text AS name,
      clubs.search_text AS club,
      '§' || players.nationality_code AS nation
    FROM players LEFT JOIN clubs ON clubs.id = players.club_id`,
  `CREATE VIRTUAL TABLE player_search USING fts4 (
    name, club, nation, content="player_search_content", prefix="1,2,3", matchinfo=fts3
  )`,
];

/** Each has the columns of its live table, in the same order, and no constraints. */
const STAGING_TABLES = [
  'CREATE TABLE staged_exchange_rates AS SELECT * FROM exchange_rates',
  'CREATE TABLE staged_competitions AS SELECT * FROM competitions',
  'CREATE TABLE staged_clubs AS SELECT * FROM clubs',
  'CREATE TABLE staged_players AS SELECT * FROM players',
  'CREATE UNIQUE INDEX staged_players_by_id ON staged_players (id)',
];

const SQUAD_TABLES = [
  `CREATE TABLE squads (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    formation_id TEXT NOT NULL,
    pitch_style_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  // bench_index is NULL for a starter.
  `CREATE TABLE squad_members (
    squad_id TEXT NOT NULL REFERENCES squads (id) ON DELETE CASCADE,
    player_id TEXT NOT NULL REFERENCES players (id) ON DELETE RESTRICT,
    bench_index INTEGER,
    status TEXT NOT NULL,
    count_as TEXT NOT NULL,
    kit_number INTEGER,
    PRIMARY KEY (squad_id, player_id)
  )`,
  'CREATE INDEX squad_members_by_player ON squad_members (player_id)',
  // An empty slot has no row.
  `CREATE TABLE squad_slots (
    squad_id TEXT NOT NULL,
    slot_index INTEGER NOT NULL CHECK (slot_index BETWEEN 0 AND 10),
    player_id TEXT NOT NULL,
    PRIMARY KEY (squad_id, player_id),
    UNIQUE (squad_id, slot_index),
    FOREIGN KEY (squad_id, player_id) REFERENCES squad_members (squad_id, player_id)
      ON UPDATE CASCADE ON DELETE CASCADE
  )`,
  `CREATE TABLE slot_backups (
    squad_id TEXT NOT NULL,
    slot_index INTEGER NOT NULL CHECK (slot_index BETWEEN 0 AND 10),
    player_id TEXT NOT NULL,
    backup_index INTEGER NOT NULL,
    PRIMARY KEY (squad_id, player_id, slot_index),
    FOREIGN KEY (squad_id, player_id) REFERENCES squad_members (squad_id, player_id)
      ON UPDATE CASCADE ON DELETE CASCADE
  )`,
  `CREATE TABLE badges (
    squad_id TEXT NOT NULL PRIMARY KEY REFERENCES squads (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    layout TEXT NOT NULL,
    primary_color TEXT NOT NULL,
    secondary_color TEXT NOT NULL,
    kit_pattern TEXT NOT NULL,
    photo_file_name TEXT,
    flag_code TEXT,
    kit_number INTEGER,
    initials TEXT NOT NULL,
    is_user_edited INTEGER NOT NULL
  )`,
  `CREATE TABLE foreign_rules (
    squad_id TEXT NOT NULL PRIMARY KEY REFERENCES squads (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    home_nation TEXT NOT NULL,
    foreign_max INTEGER NOT NULL,
    young_foreign_max INTEGER NOT NULL,
    young_threshold TEXT
  )`,
  `CREATE TABLE image_prefs (
    squad_id TEXT NOT NULL REFERENCES squads (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    title TEXT,
    subtitle TEXT,
    show_title INTEGER NOT NULL,
    show_subtitle INTEGER NOT NULL,
    show_ages INTEGER NOT NULL,
    show_positions INTEGER NOT NULL,
    show_flags INTEGER NOT NULL,
    show_subs INTEGER NOT NULL,
    theme_id TEXT NOT NULL,
    PRIMARY KEY (squad_id, kind)
  )`,
];

export const INITIAL_SCHEMA: readonly string[] = [
  ...CATALOG_TABLES,
  ...SEARCH_INDEX,
  ...STAGING_TABLES,
  ...SQUAD_TABLES,
];
