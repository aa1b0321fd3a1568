import { getRoleLabel } from '../../data/roles';
import type { FormationSlot, RoleLabel } from '../../types/formation';
import type { SquadSlot } from '../../types/squad';
import { solveAssignment } from './solveAssignment';

/** Each cost exceeds the sum of all lesser ones, so that they rank the criteria. */
const LABEL_CHANGE_COST = 10_000;
const SIDE_CHANGE_COST = 500;

/** Similar roles are close: x separates central roles from wide ones, y defense from attack. */
const ROLE_COORDINATES: Readonly<Record<RoleLabel, { x: number; y: number }>> = {
  GK: { x: 0, y: -1 },
  CB: { x: 0, y: 0 },
  LB: { x: 1.5, y: 0.5 },
  RB: { x: 1.5, y: 0.5 },
  LWB: { x: 1.5, y: 1 },
  RWB: { x: 1.5, y: 1 },
  DM: { x: 0, y: 1.3 },
  CM: { x: 0, y: 2 },
  LM: { x: 1.5, y: 2.2 },
  RM: { x: 1.5, y: 2.2 },
  AM: { x: 0, y: 3 },
  LW: { x: 1.5, y: 3.4 },
  RW: { x: 1.5, y: 3.4 },
  SS: { x: 0, y: 3.6 },
  ST: { x: 0, y: 4 },
};

function getSquaredDistance(
  first: { x: number; y: number },
  second: { x: number; y: number },
): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return deltaX * deltaX + deltaY * deltaY;
}

function getMoveCost(source: FormationSlot, target: FormationSlot): number {
  const sourceLabel = getRoleLabel(source.role);
  const targetLabel = getRoleLabel(target.role);
  const isSideChanged = (source.x - 0.5) * (target.x - 0.5) < 0;
  return (
    (sourceLabel === targetLabel ? 0 : LABEL_CHANGE_COST) +
    (isSideChanged ? SIDE_CHANGE_COST : 0) +
    getSquaredDistance(ROLE_COORDINATES[sourceLabel], ROLE_COORDINATES[targetLabel]) +
    getSquaredDistance(source, target)
  );
}

/** Exceeds the cost of any move, so that an empty slot is dropped before an occupied one. */
const BENCH_COST = 1_000_000;

/**
 * Returns, for each target slot, the source slot that moves there, or null when none is left.
 * The lists may differ in length. Index 0 of each is the goalkeeper.
 */
export function matchSlots(
  sourceSlots: readonly SquadSlot[],
  targetSlots: readonly FormationSlot[],
): (SquadSlot | null)[] {
  // The shorter list is padded with undefined, which makes the cost matrix square.
  const size = Math.max(sourceSlots.length, targetSlots.length) - 1;
  const outfieldIndexes = Array.from({ length: size }, (_, index) => index + 1);
  const costs = outfieldIndexes.map((targetIndex) =>
    outfieldIndexes.map((sourceIndex) => {
      const source = sourceSlots[sourceIndex];
      const target = targetSlots[targetIndex];
      if (source && target) {
        return getMoveCost(source, target);
      }
      return source?.playerId ? BENCH_COST : 0;
    }),
  );
  const sourceIndexes = [0, ...solveAssignment(costs).map((column) => column + 1)];
  return sourceIndexes.slice(0, targetSlots.length).map((index) => sourceSlots[index] ?? null);
}
