import { findSlotIndex, getSlot } from '../../engine/squad/selectors';
import type { Lineup } from '../../types/squad';

/** A substitute and a slot that they back up, or could. */
interface BackupLink {
  playerId: string;
  slotIndex: number;
  isLinked: boolean;
}

/** Pairs a starter's slot with every substitute, or a substitute with every slot. */
export function listBackupLinks(lineup: Lineup, memberId: string): BackupLink[] {
  const memberSlotIndex = findSlotIndex(lineup, memberId);
  const pairs =
    memberSlotIndex === null
      ? lineup.slots.map((_, slotIndex) => ({ playerId: memberId, slotIndex }))
      : lineup.benchPlayerIds.map((playerId) => ({ playerId, slotIndex: memberSlotIndex }));
  return pairs.map((pair) => ({
    ...pair,
    isLinked: getSlot(lineup, pair.slotIndex).backupPlayerIds.includes(pair.playerId),
  }));
}
