import { getRoleLabel } from '../../data/roles';
import type { FormationSlot, RoleLabel } from '../../types/formation';

/** Counted from the own goal. Slots of one line are staggered, so y cannot identify the line. */
const LINE_INDEXES: Readonly<Record<RoleLabel, number>> = {
  GK: 0,
  LB: 1,
  CB: 1,
  RB: 1,
  LWB: 1,
  RWB: 1,
  DM: 2,
  LM: 3,
  CM: 3,
  RM: 3,
  AM: 4,
  SS: 4,
  LW: 5,
  ST: 5,
  RW: 5,
};

/** Returns the indexes of slots from the goalkeeper to the attack, each line from left to right. */
export function sortSlotIndexes(slots: readonly FormationSlot[]): number[] {
  return slots
    .map(({ role, x }, slotIndex) => ({
      slotIndex,
      lineIndex: LINE_INDEXES[getRoleLabel(role)],
      x,
    }))
    .sort((first, second) => first.lineIndex - second.lineIndex || first.x - second.x)
    .map(({ slotIndex }) => slotIndex);
}
