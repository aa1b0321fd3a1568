import type { Squad } from '../../types/squad';
import { appendToBench, mapBackupIds, removeId, replaceId, updateSlot } from './lineupUpdates';
import { findSlotIndex, getSlot, isOnBench } from './selectors';

/** Moves the player when one slot is empty. Backups stay with their slots. */
export function swapSlotPlayers(
  squad: Squad,
  sourceSlotIndex: number,
  targetSlotIndex: number,
): Squad {
  const sourcePlayerId = getSlot(squad, sourceSlotIndex).playerId;
  const targetPlayerId = getSlot(squad, targetSlotIndex).playerId;
  if (sourcePlayerId === targetPlayerId) {
    return squad;
  }
  const updatedSquad = updateSlot(squad, sourceSlotIndex, { playerId: targetPlayerId });
  return updateSlot(updatedSquad, targetSlotIndex, { playerId: sourcePlayerId });
}

/** Moves a starter to the end of the bench. */
export function benchPlayer(squad: Squad, playerId: string): Squad {
  const slotIndex = findSlotIndex(squad, playerId);
  if (slotIndex === null) {
    return squad;
  }
  return appendToBench(updateSlot(squad, slotIndex, { playerId: null }), playerId);
}

/**
 * Moves a bench player into the slot and out of every backup list. The slot's previous starter
 * takes that player's bench index.
 */
export function startPlayer(squad: Squad, playerId: string, slotIndex: number): Squad {
  if (!isOnBench(squad, playerId)) {
    return squad;
  }
  const previousPlayerId = getSlot(squad, slotIndex).playerId;
  const benchPlayerIds =
    previousPlayerId === null
      ? removeId(squad.benchPlayerIds, playerId)
      : replaceId(squad.benchPlayerIds, playerId, previousPlayerId);
  const unlinkedSquad = mapBackupIds(squad, (ids) => removeId(ids, playerId));
  return updateSlot({ ...unlinkedSquad, benchPlayerIds }, slotIndex, { playerId });
}
