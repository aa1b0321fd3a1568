import { getRoleLabel } from '../../data/roles';
import type { RoleLabel } from '../../types/formation';
import { addPlayerToBench, addPlayerToSlot, replaceMember } from './memberEdits';
import { findMember, findSlotIndex, getSlotRole, isOnBench } from './selectors';
import { startPlayer } from './slotEdits';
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

/** Returns null when the picked player will not start. */
export function findDestinationSlotIndex(
  squad: Squad,
  destination: PlayerDestination,
): number | null {
  switch (destination.kind) {
    case 'bench':
      return null;
    case 'slot':
      return destination.slotIndex;
    case 'replace':
      return findSlotIndex(squad, destination.playerId);
  }
}

/** After a slot, returns the next empty one, wrapping to the first. Otherwise returns null. */
export function findNextDestination(
  { slots }: Squad,
  destination: PlayerDestination,
): PlayerDestination | null {
  if (destination.kind !== 'slot') {
    return null;
  }
  const emptyIndexes = slots.flatMap(({ playerId }, index) =>
    playerId === null && index !== destination.slotIndex ? index : [],
  );
  const slotIndex = emptyIndexes.find((index) => index > destination.slotIndex) ?? emptyIndexes[0];
  return slotIndex === undefined ? null : { kind: 'slot', slotIndex };
}

/** The role of the destination's slot, or of the substitute being replaced. */
export function findDestinationRole(
  squad: Squad,
  destination: PlayerDestination,
): RoleLabel | undefined {
  const slotIndex = findDestinationSlotIndex(squad, destination);
  if (slotIndex !== null) {
    return getRoleLabel(getSlotRole(squad, slotIndex));
  }
  const player =
    destination.kind === 'replace' ? findMember(squad, destination.playerId)?.player : undefined;
  return player && (player.roles[0] ?? DEFAULT_ROLES[player.position]);
}

/**
 * A substitute swaps with the starter to replace. When destination.playerId is no longer a member,
 * player is added to the bench.
 */
export function addPlayerToDestination(
  squad: Squad,
  player: Player,
  destination: PlayerDestination,
): Squad {
  if (destination.kind === 'slot') {
    return addPlayerToSlot(squad, player, destination.slotIndex);
  }
  const slotIndex = findDestinationSlotIndex(squad, destination);
  if (slotIndex !== null && isOnBench(squad, player.id)) {
    return startPlayer(squad, player.id, slotIndex);
  }
  const replacedMember =
    destination.kind === 'replace' && findMemberOrCopy(squad, destination.playerId);
  return replacedMember
    ? replaceMember(squad, replacedMember.player.id, player)
    : addPlayerToBench(squad, player);
}
