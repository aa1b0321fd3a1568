import type { SlotRole } from '../../types/formation';
import type { Player } from '../../types/player';
import type { Lineup, SquadMember, SquadSlot } from '../../types/squad';

export function getSlot(lineup: Lineup, slotIndex: number): SquadSlot {
  const slot = lineup.slots[slotIndex];
  if (slot === undefined) {
    throw new RangeError(`slotIndex must be 0-${lineup.slots.length - 1}, received ${slotIndex}`);
  }
  return slot;
}

export function getSlotRole(lineup: Lineup, slotIndex: number): SlotRole {
  return getSlot(lineup, slotIndex).role;
}

export function findMember(lineup: Lineup, playerId: string | null): SquadMember | undefined {
  return playerId === null ? undefined : lineup.membersById[playerId];
}

export function getMember(lineup: Lineup, playerId: string): SquadMember {
  const member = findMember(lineup, playerId);
  if (!member) {
    throw new RangeError(`playerId must identify a squad member, received "${playerId}"`);
  }
  return member;
}

/** Returns the members on the pitch in slot order, without the empty slots. */
export function getStarters(lineup: Lineup): SquadMember[] {
  return lineup.slots.flatMap((slot) => findMember(lineup, slot.playerId) ?? []);
}

/** The bench as it is shown, with departures last. Returns benchPlayerIds when they already are. */
export function getBenchOrder({
  benchPlayerIds,
  membersById,
}: Pick<Lineup, 'benchPlayerIds' | 'membersById'>): readonly string[] {
  const isOutgoing = (playerId: string): boolean => membersById[playerId]?.status === 'outgoing';
  const orderedIds = [
    ...benchPlayerIds.filter((id) => !isOutgoing(id)),
    ...benchPlayerIds.filter(isOutgoing),
  ];
  return orderedIds.every((id, index) => id === benchPlayerIds[index])
    ? benchPlayerIds
    : orderedIds;
}

export function getBenchMembers(lineup: Lineup): SquadMember[] {
  return getBenchOrder(lineup).map((playerId) => getMember(lineup, playerId));
}

export function getBackupMembers(lineup: Lineup, slotIndex: number): SquadMember[] {
  return getSlot(lineup, slotIndex).backupPlayerIds.map((playerId) => getMember(lineup, playerId));
}

/** Returns the starters, then the bench. */
export function getMembers(lineup: Lineup): SquadMember[] {
  return [...getStarters(lineup), ...getBenchMembers(lineup)];
}

export function getMemberCount(lineup: Lineup): number {
  return Object.keys(lineup.membersById).length;
}

export function isAvailableMember(member: SquadMember): boolean {
  return member.status === 'none';
}

/** Injured players count. Outgoing and out-of-squad players do not. */
export function isCountedMember(member: SquadMember): boolean {
  return member.status === 'none' || member.status === 'injured';
}

export function getCountedMembers(lineup: Lineup): SquadMember[] {
  return getMembers(lineup).filter(isCountedMember);
}

/** The size that every screen states. getMemberCount includes uncounted members too. */
export function getSquadSize(lineup: Lineup): number {
  return getCountedMembers(lineup).length;
}

export function getUncountedMembers(lineup: Lineup): SquadMember[] {
  return getMembers(lineup).filter((member) => !isCountedMember(member));
}

/** Returns null when the player is not a starter. */
export function findSlotIndex(lineup: Lineup, playerId: string): number | null {
  const slotIndex = lineup.slots.findIndex((slot) => slot.playerId === playerId);
  return slotIndex === -1 ? null : slotIndex;
}

export function isOnBench(lineup: Lineup, playerId: string): boolean {
  return lineup.benchPlayerIds.includes(playerId);
}

/** Returns the indexes of the slots that the player backs up. */
export function getBackupSlotIndexes(lineup: Lineup, playerId: string): number[] {
  return lineup.slots.flatMap((slot, slotIndex) =>
    slot.backupPlayerIds.includes(playerId) ? slotIndex : [],
  );
}

/** A database player and their custom copy have the same person id. */
export function getPersonId(player: Player): string {
  return player.originalPlayerId ?? player.id;
}

/** Also true when the squad holds the player's custom copy, or the original of a copy. */
export function hasPlayer(lineup: Lineup, player: Player): boolean {
  const personId = getPersonId(player);
  return Object.values(lineup.membersById).some(
    (member) => getPersonId(member.player) === personId,
  );
}
