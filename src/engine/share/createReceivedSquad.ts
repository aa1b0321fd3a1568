import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import type { SquadIdentity } from '../squad/createSquad';
import type { SquadDocument } from './squadDocument';

/** players holds the receiver's record for each of the document's members, at the same index. */
export function createReceivedSquad(
  { settings, slots, members, captainIndex }: SquadDocument,
  players: readonly Player[],
  { id, createdAt }: Omit<SquadIdentity, 'name'>,
): Squad {
  function getPlayer(index: number): Player {
    const player = players[index];
    if (!player) {
      throw new RangeError(`players must have an entry at index ${index}, has ${players.length}`);
    }
    return player;
  }

  const starterIndexes = slots.map(({ starterIndex }) => starterIndex);
  return {
    ...settings,
    id,
    slots: slots.map(({ starterIndex, backupIndexes, ...shape }) => ({
      ...shape,
      playerId: starterIndex === null ? null : getPlayer(starterIndex).id,
      backupPlayerIds: backupIndexes.map((index) => getPlayer(index).id),
    })),
    benchPlayerIds: players.flatMap((player, index) =>
      starterIndexes.includes(index) ? [] : player.id,
    ),
    membersById: Object.fromEntries(
      members.map((member, index) => [
        getPlayer(index).id,
        { ...member, player: getPlayer(index) },
      ]),
    ),
    captainId: captainIndex === null ? null : getPlayer(captainIndex).id,
    badge: { ...settings.badge, id, photoFileName: null },
    foreignRule: settings.foreignRule && { ...settings.foreignRule, id },
    createdAt,
    updatedAt: createdAt,
  };
}
