/** Exceeds the player count of any snapshot. */
const TEMPORARY_RANK_OFFSET = 1_000_000_000;

const REFRESHED_COLUMNS = [
  'search_rank',
  'club_id',
  'name',
  'short_name',
  'birth_date',
  'nationality_code',
  'position',
  'height_cm',
  'market_value',
  'kit_number',
  'local_names_json',
  'local_short_names_json',
  'search_aliases_json',
  'roles_json',
  'second_nationality_code',
  'domestic_nation_codes_json',
  'is_unregistered',
  'search_text',
];

const IS_DATABASE_PLAYER = 'search_rank > 0';
const IS_SQUAD_MEMBER = 'id IN (SELECT player_id FROM squad_members)';
const IS_STAGED = 'id IN (SELECT id FROM staged_players)';

const DELETE_OLD_ROWS = [
  `DELETE FROM players WHERE ${IS_DATABASE_PLAYER} AND NOT ${IS_SQUAD_MEMBER}`,
  'DELETE FROM clubs',
  'DELETE FROM national_teams',
  'DELETE FROM competitions',
  'DELETE FROM exchange_rates',
  'DELETE FROM db_meta',
];

const REFRESH_ASSIGNMENTS = REFRESHED_COLUMNS.map(
  (column) => `${column} = (SELECT ${column} FROM staged_players WHERE id = players.id)`,
);

const COPY_STAGED_ROWS = [
  'INSERT INTO exchange_rates SELECT * FROM staged_exchange_rates',
  'INSERT INTO competitions SELECT * FROM staged_competitions',
  'INSERT INTO clubs SELECT * FROM staged_clubs',
  'INSERT INTO national_teams SELECT * FROM staged_national_teams',
  // ON DELETE RESTRICT protects squad members, so they are updated in place. Their old ranks
  // are reassigned first, because uniqueness is checked after each row.
  `UPDATE players SET search_rank = search_rank + ${TEMPORARY_RANK_OFFSET}
    WHERE ${IS_DATABASE_PLAYER}`,
  `UPDATE players SET ${REFRESH_ASSIGNMENTS.join(',')} WHERE ${IS_DATABASE_PLAYER} AND ${IS_STAGED}`,
  `INSERT INTO players SELECT * FROM staged_players WHERE NOT ${IS_SQUAD_MEMBER}`,
];

/**
 * Makes the staged rows live. Squad members that the snapshot lacks keep their rows until
 * DELETE_DROPPED_PLAYERS_SQL.
 */
export const REPLACE_ROWS_SQL: readonly string[] = [...DELETE_OLD_ROWS, ...COPY_STAGED_ROWS];

/** Follows the statements that turn those members into custom copies, in the same transaction. */
export const DELETE_DROPPED_PLAYERS_SQL = `DELETE FROM players WHERE search_rank > ${TEMPORARY_RANK_OFFSET}`;
