import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { replacePlayers } from '../squad/replacePlayers';
import { findMember, getMembers, getPersonId } from '../squad/selectors';

/** True when name is the player's full, short or local name or an alias, ignoring case and accents. */
export function isNamesake(player: Player, name: string): boolean {
  return [
    player.name,
    player.shortName,
    ...Object.values(player.localNames),
    ...player.searchAliases,
  ]
    .map(normalizeSearchText)
    .includes(normalizeSearchText(name));
}

/** False unless playerId is a custom member and no other member is databasePlayer. */
export function canReplaceCustomPlayer(
  squad: Squad,
  playerId: string,
  databasePlayer: Player,
): boolean {
  return (
    findMember(squad, playerId)?.player.source === 'custom' &&
    getMembers(squad).every(
      ({ player }) => player.id === playerId || getPersonId(player) !== databasePlayer.id,
    )
  );
}

/** The member keeps their slot or bench index, backup links, number and transfer. */
export function replaceCustomPlayer(squad: Squad, playerId: string, databasePlayer: Player): Squad {
  return canReplaceCustomPlayer(squad, playerId, databasePlayer)
    ? replacePlayers(squad, new Map([[playerId, databasePlayer]]))
    : squad;
}
