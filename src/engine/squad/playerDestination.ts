import { getRoleLabel } from '../../data/roles';
import type { RoleLabel } from '../../types/formation';
import { addPlayerToBench, addPlayerToSlot, replaceMember } from './memberEdits';
import { findMember, findSlotIndex, getSlotRole } from './selectors';
import type { PlayerDestination } from '../../types/navigation';
import type { Player, Position } from '../../types/player';
import type { Squad } from '../../types/squad';
import { findMemberOrCopy } from './findMemberOrCopy';

/** A typical role for each position, for a substitute whose own roles are unknown. */
const DEFAULT_ROLES: Readonly<Record<Position, RoleLabel>> = {
  GK: 'GK',
  DF: 'CB',
  MF: 'CM',
  FW: 'ST',
};

/** The role of the destination's slot, or of the substitute being replaced. */
export function findDestinationRole(
  squad: Squad,
  destination: PlayerDestination,
): RoleLabel | undefined {
  if (destination.kind === 'bench') {
    return undefined;
  }
  if (destination.kind === 'slot') {
    return getRoleLabel(getSlotRole(squad, destination.slotIndex));
  }
  const slotIndex = findSlotIndex(squad, destination.playerId);
  if (slotIndex !== null) {
    return getRoleLabel(getSlotRole(squad, slotIndex));
  }
  const player = findMember(squad, destination.playerId)?.player;
  return player && (player.roles[0] ?? DEFAULT_ROLES[player.position]);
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
