import * as v from 'valibot';

import { createPlayerSearchText } from '../../engine/search/searchText';
import type { SqlStatement } from '../../services/sqlDatabase';
import type { Player } from '../../types/player';
import type { SnapshotPlayer } from '../../types/snapshot';
import { parseJsonColumn, type Stored } from './jsonColumns';
import { buildUpsertStatements, type TableRow } from './statements';
import { dateSchema } from './storedValueSchemas';

/** Selects a Stored<Player> from `players` joined with CLUB_JOIN. */
export const PLAYER_COLUMNS = `players.id AS id, source, players.name AS name,
  short_name AS shortName, birth_date AS birthDate,
  nullif(nationality_code, '') AS nationalityCode,
  position, height_cm AS heightCm, market_value AS marketValue, club_id AS clubId,
  ifnull(clubs.name, custom_club_name) AS clubName, players.kit_number AS kitNumber,
  original_player_id AS originalPlayerId, players.local_names_json AS localNames,
  local_short_names_json AS localShortNames, players.search_aliases_json AS searchAliases,
  roles_json AS roles, second_nationality_code AS secondNationalityCode,
  domestic_nation_codes_json AS domesticNationCodes, is_unregistered AS isUnregistered,
  ifnull(clubs.local_names_json, '{}') AS clubLocalNames`;

export const CLUB_JOIN = 'LEFT JOIN clubs ON clubs.id = players.club_id';

/** The lowest search_rank in use, or 0. A new custom player takes a rank below it. */
const MIN_SEARCH_RANK = 'min(0, ifnull((SELECT min(search_rank) FROM players), 0))';

export function toPlayer(row: Stored<Player>): Player {
  return {
    ...row,
    birthDate: v.parse(dateSchema, row.birthDate),
    localNames: parseJsonColumn(row.localNames),
    localShortNames: parseJsonColumn(row.localShortNames),
    searchAliases: parseJsonColumn(row.searchAliases),
    roles: parseJsonColumn(row.roles),
    domesticNationCodes: parseJsonColumn(row.domesticNationCodes),
    isUnregistered: Boolean(row.isUnregistered),
    clubLocalNames: parseJsonColumn(row.clubLocalNames),
  };
}

/** The columns that custom and database players share. */
export function toPlayerRow(player: Player | SnapshotPlayer): TableRow & { id: string } {
  return {
    id: player.id,
    name: player.name,
    short_name: player.shortName,
    birth_date: player.birthDate,
    // The released column is NOT NULL.
    nationality_code: player.nationalityCode ?? '',
    position: player.position,
    height_cm: player.heightCm,
    market_value: player.marketValue,
    club_id: player.clubId,
    kit_number: player.kitNumber,
    local_names_json: JSON.stringify(player.localNames),
    local_short_names_json: JSON.stringify(player.localShortNames),
    search_aliases_json: JSON.stringify(player.searchAliases),
    roles_json: JSON.stringify(player.roles),
    second_nationality_code: player.secondNationalityCode,
    domestic_nation_codes_json: JSON.stringify(player.domesticNationCodes),
    is_unregistered: Number(player.isUnregistered),
    search_text: createPlayerSearchText(player),
  };
}

/** Inserts or updates the row, but not the search index. */
export function buildCustomPlayerUpsert(player: Player): SqlStatement[] {
  const row = {
    ...toPlayerRow(player),
    source: player.source,
    original_player_id: player.originalPlayerId,
    custom_club_name: player.clubName,
  };
  return [
    { sql: 'UPDATE players SET is_edited = 1 WHERE id = ?', parameters: [player.id] },
    ...buildUpsertStatements('players', row, {
      search_rank: `${MIN_SEARCH_RANK} - 1`,
      is_edited: '0',
    }),
  ];
}
