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
