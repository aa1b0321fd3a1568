import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import { mapItems, mapPlayerIds } from './lineupUpdates';

/**
 * Substitutes newer records of the same players, whose ids may differ. Each keeps their slot or
 * bench index, backup links, status, override and kit number.
 */
export function replacePlayers(squad: Squad, playersByOldId: ReadonlyMap<string, Player>): Squad {
  const members = Object.values(squad.membersById);
  const updatedMembers = mapItems(members, (member) => {
    const player = playersByOldId.get(member.player.id) ?? member.player;
    return player === member.player ? member : { ...member, player };
  });
  if (updatedMembers === members) {
    return squad;
  }
  const getNewId = (playerId: string): string => playersByOldId.get(playerId)?.id ?? playerId;
  return {
    ...mapPlayerIds(squad, getNewId),
    captainId: squad.captainId === null ? null : getNewId(squad.captainId),
    membersById: Object.fromEntries(updatedMembers.map((member) => [member.player.id, member])),
  };
}
