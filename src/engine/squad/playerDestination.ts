import { getRolePosition } from '../../data/roles';
import { addPlayerToBench, addPlayerToSlot, replaceMember } from './memberEdits';
import { findMember, findSlotIndex, getSlotRole } from './selectors';
import type { PlayerDestination } from '../../types/navigation';
import type { Player, Position } from '../../types/player';
import type { Squad } from '../../types/squad';
import { findMemberOrCopy } from './findMemberOrCopy';

/** The position of the destination's slot, or of the substitute being replaced. */
export function findDestinationPosition(
  squad: Squad,
  destination: PlayerDestination,
): Position | undefined {
  switch (destination.kind) {
    case 'bench':
      return undefined;
    case 'slot':
      return getRolePosition(getSlotRole(squad, destination.slotIndex));
    case 'replace': {
      const slotIndex = findSlotIndex(squad, destination.playerId);
      return slotIndex === null
        ? findMember(squad, destination.playerId)?.player.position
        : getRolePosition(getSlotRole(squad, slotIndex));
    }
  }
}

/** When the member to replace has left the squad in the meantime, the player goes to the bench. */
export function addPlayerToDestination(
  squad: Squad,
  player: Player,
  destination: PlayerDestination,
): Squad {
  if (destination.kind === 'slot') {
    return addPlayerToSlot(squad, player, destination.slotIndex);
  }
  const replacedMember =
    destination.kind === 'replace' && findMemberOrCopy(squad, destination.playerId);
  return replacedMember
    ? replaceMember(squad, replacedMember.player.id, player)
    : addPlayerToBench(squad, player);
}
