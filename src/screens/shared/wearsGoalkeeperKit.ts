import { findSlotIndex, getSlotRole } from '../../engine/squad/selectors';
import type { Lineup, SquadMember } from '../../types/squad';

/** The slot decides for a starter, and the player's position for a substitute. */
export function wearsGoalkeeperKit(lineup: Lineup, { player }: SquadMember): boolean {
  const slotIndex = findSlotIndex(lineup, player.id);
  return (slotIndex === null ? player.position : getSlotRole(lineup, slotIndex)) === 'GK';
}
