import { findSlotIndex, getSlotRole } from './selectors';
import type { Lineup, SquadMember } from '../../types/squad';

/** Uses the slot's role for a starter, and the player's position for a substitute. */
export function isGoalkeeper(lineup: Lineup, { player }: SquadMember): boolean {
  const slotIndex = findSlotIndex(lineup, player.id);
  return (slotIndex === null ? player.position : getSlotRole(lineup, slotIndex)) === 'GK';
}
