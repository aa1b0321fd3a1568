import { CUSTOM_COPY_ID_PREFIX } from '../../engine/player/createCustomCopy';
import { MIN_SEARCH_RANK } from './playerRows';

/** Exceeds the player count of any snapshot. */
const TEMPORARY_RANK_OFFSET = 1_000_000_000;

/** The columns that a custom copy takes from its original, as createCustomCopy does. */
const COPIED_COLUMNS = [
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

const REFRESHED_COLUMNS = ['search_rank', 'club_id', ...COPIED_COLUMNS];

const IS_DATABASE_PLAYER = 'search_rank > 0';
const IS_SQUAD_MEMBER = 'id IN (SELECT player_id FROM squad_members)';
const IS_MISSING_MEMBER = `${IS_SQUAD_MEMBER} AND source = 'db'
  AND id NOT IN (SELECT id FROM staged_players)`;
const MISSING_MEMBER_IDS = `SELECT id FROM players WHERE ${IS_MISSING_MEMBER}`;
const COPY_ID_PREFIX = `'${CUSTOM_COPY_ID_PREFIX}'`;

const REPLACE_MISSING_MEMBERS = [
  // A copy from an earlier refresh is reused, with the user's edits.
  `INSERT INTO players (search_rank, id, source, original_player_id, ${COPIED_COLUMNS.join(',')})
    SELECT ${MIN_SEARCH_RANK} - search_rank, ${COPY_ID_PREFIX} || id, 'custom', id,
      ${COPIED_COLUMNS.join(',')}
    FROM players WHERE ${IS_MISSING_MEMBER}
      AND ${COPY_ID_PREFIX} || id NOT IN (SELECT id FROM players)`,
  // A squad that holds both the original and the copy keeps the copy.
  `DELETE FROM squad_members WHERE player_id IN (${MISSING_MEMBER_IDS}) AND EXISTS (
    SELECT 1 FROM squad_members AS copies WHERE copies.squad_id = squad_members.squad_id
      AND copies.player_id = ${COPY_ID_PREFIX} || squad_members.player_id)`,
  // Slots and backups follow through ON UPDATE CASCADE.
  `UPDATE squad_members SET player_id = ${COPY_ID_PREFIX} || player_id
    WHERE player_id IN (${MISSING_MEMBER_IDS})`,
];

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
  // are vacated first, because uniqueness is checked after each row.
  `UPDATE players SET search_rank = search_rank + ${TEMPORARY_RANK_OFFSET}
    WHERE ${IS_DATABASE_PLAYER}`,
  `UPDATE players SET ${REFRESH_ASSIGNMENTS.join(',')} WHERE ${IS_DATABASE_PLAYER}`,
  `INSERT INTO players SELECT * FROM staged_players WHERE NOT ${IS_SQUAD_MEMBER}`,
];

// No 'optimize' may follow in this transaction: SQLite 3.9 would discard the rebuilt terms.
const REBUILD_SEARCH_INDEX = "INSERT INTO player_search (player_search) VALUES ('rebuild')";

/** Replaces the live snapshot rows with the staged ones. Must run in one transaction. */
export const ACTIVATION_SQL: readonly string[] = [
  ...REPLACE_MISSING_MEMBERS,
  ...DELETE_OLD_ROWS,
  ...COPY_STAGED_ROWS,
  REBUILD_SEARCH_INDEX,
];
