import type { Formation } from '../../types/formation';
import type { SquadSlot } from '../../types/squad';

/** Returns empty slots in the shape of the formation. */
export function createSlots(formation: Formation): SquadSlot[] {
  return formation.slots.map((slot, id) => ({ ...slot, id, playerId: null, backupPlayerIds: [] }));
}
