import type { Squad } from '../../types/squad';
import { removeId, updateSlot } from './lineupUpdates';
import { getSlot, isOnBench } from './selectors';

/** Only a bench player can be a backup, and may back up several slots. */
export function linkBackup(squad: Squad, playerId: string, slotIndex: number): Squad {
  const { backupPlayerIds } = getSlot(squad, slotIndex);
  if (!isOnBench(squad, playerId) || backupPlayerIds.includes(playerId)) {
    return squad;
  }
  return updateSlot(squad, slotIndex, { backupPlayerIds: [...backupPlayerIds, playerId] });
}

export function unlinkBackup(squad: Squad, playerId: string, slotIndex: number): Squad {
  const { backupPlayerIds } = getSlot(squad, slotIndex);
  if (!backupPlayerIds.includes(playerId)) {
    return squad;
  }
  return updateSlot(squad, slotIndex, { backupPlayerIds: removeId(backupPlayerIds, playerId) });
}

/** Moves the backup one index towards the start of the slot's list. */
export function promoteBackup(squad: Squad, playerId: string, slotIndex: number): Squad {
  const currentIds = getSlot(squad, slotIndex).backupPlayerIds;
  const index = currentIds.indexOf(playerId);
  if (index < 1) {
    return squad;
  }
  const backupPlayerIds = [...removeId(currentIds, playerId)];
  backupPlayerIds.splice(index - 1, 0, playerId);
  return updateSlot(squad, slotIndex, { backupPlayerIds });
}

export function toggleBackup(squad: Squad, playerId: string, slotIndex: number): Squad {
  return getSlot(squad, slotIndex).backupPlayerIds.includes(playerId)
    ? unlinkBackup(squad, playerId, slotIndex)
    : linkBackup(squad, playerId, slotIndex);
}
