import { normalizeSearchText } from '../../engine/search/normalizeSearchText';
import type { SnapshotPlayer } from '../../types/snapshot';
import type { TableRow } from './statements';

/** Selects a Player from `players` joined with CLUB_JOIN. */
export const PLAYER_COLUMNS = `players.id AS id, source, players.name AS name,
  short_name AS shortName, birth_date AS birthDate, nationality_code AS nationalityCode,
  position, height_cm AS heightCm, market_value AS marketValue, club_id AS clubId,
  clubs.name AS clubName, players.kit_number AS kitNumber,
  original_player_id AS originalPlayerId`;

export const CLUB_JOIN = 'LEFT JOIN clubs ON clubs.id = players.club_id';

/** The lowest search_rank in use, or 0. A new custom player takes a rank below it. */
export const MIN_SEARCH_RANK = 'min(0, ifnull((SELECT min(search_rank) FROM players), 0))';

/** The columns that custom and database players share. */
export function toPlayerRow(player: SnapshotPlayer): TableRow & { id: string } {
  const { name, shortName } = player;
  return {
    id: player.id,
    name,
    short_name: shortName,
    birth_date: player.birthDate,
    nationality_code: player.nationalityCode,
    position: player.position,
    height_cm: player.heightCm,
    market_value: player.marketValue,
    club_id: player.clubId,
    kit_number: player.kitNumber,
    search_text: normalizeSearchText(
      name.endsWith(` ${shortName}`) ? name : `${name} ${shortName}`,
    ),
  };
}
