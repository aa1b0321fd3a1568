import { getRoleLabel } from '../../data/roles';
import type { FormationSlot, RoleLabel, SlotRole } from '../../types/formation';
import type { Player } from '../../types/player';
import type { Lineup, SquadSlot } from '../../types/squad';
import { getSquaredDistance } from '../math/geometry';
import { findMember } from '../squad/selectors';
import { getRoleDistance } from './roleDistance';
import { getRoleFitCost } from './roleFit';
import { solveAssignment } from './solveAssignment';

// Costs are on the scale of getDistanceCost, where a move of one line is about 1.

/** Exceeds the cost of any move, so that an empty slot is dropped before an occupied one. */
const BENCH_COST = 1_000_000;
const SIDE_CHANGE_COST = 500;
/**
 * Exceeds MAX_ROLE_MISMATCH_COST, so that player.roles never overrides the role that the user
 * assigned.
 */
const LABEL_CHANGE_COST = 0.5;
const MAX_ROLE_MISMATCH_COST = 0.45;
/** Also applies within a label, as from LCB to CB. */
const ROLE_CHANGE_COST = 0.05;
/** Scales the move cost of an empty slot, so that occupied slots take precedence. */
const EMPTY_SLOT_WEIGHT = 0.01;
/** Of two mirrored assignments, selects the one that gives the right-hand slot the smaller y. */
const TIE_BREAK_WEIGHT = 0.001;

/** Grows faster than the distance, so that two short moves cost less than one long move. */
function getDistanceCost(sourceLabel: RoleLabel, targetLabel: RoleLabel): number {
  const squaredDistance = getRoleDistance(sourceLabel, targetLabel) ** 2;
  return squaredDistance * (1 + squaredDistance / 2);
}

/** Rises from 0, for the player's best role, to MAX_ROLE_MISMATCH_COST. */
function getRoleMismatchCost(player: Player, role: SlotRole): number {
  return MAX_ROLE_MISMATCH_COST * (1 - 1 / (1 + getRoleFitCost(player, role)));
}

function getMoveCost(lineup: Lineup, source: SquadSlot, target: FormationSlot): number {
  const sourceLabel = getRoleLabel(source.role);
  const targetLabel = getRoleLabel(target.role);
  const isSideChanged = (source.x - 0.5) * (target.x - 0.5) < 0;
  const shapeCost =
    (isSideChanged ? SIDE_CHANGE_COST : 0) +
    (sourceLabel === targetLabel ? 0 : LABEL_CHANGE_COST) +
    (source.role === target.role ? 0 : ROLE_CHANGE_COST) +
    getDistanceCost(sourceLabel, targetLabel) +
    getSquaredDistance(source, target) +
    TIE_BREAK_WEIGHT * (source.x - 0.5) * target.y;
  const member = findMember(lineup, source.playerId);
  return member
    ? shapeCost + getRoleMismatchCost(member.player, target.role)
    : shapeCost * EMPTY_SLOT_WEIGHT;
}

/**
 * Returns, for each target slot, the slot of lineup that moves there, or null when none is left.
 * The lists may differ in length. Index 0 of each is the goalkeeper.
 */
export function matchSlots(
  lineup: Lineup,
  targetSlots: readonly FormationSlot[],
): (SquadSlot | null)[] {
  const sourceSlots = lineup.slots;
  // The shorter list is padded with undefined, which makes the cost matrix square.
  const size = Math.max(sourceSlots.length, targetSlots.length) - 1;
  const outfieldIndexes = Array.from({ length: size }, (_, index) => index + 1);
  const costs = outfieldIndexes.map((targetIndex) =>
    outfieldIndexes.map((sourceIndex) => {
      const source = sourceSlots[sourceIndex];
      const target = targetSlots[targetIndex];
      if (source && target) {
        return getMoveCost(lineup, source, target);
      }
      return source?.playerId ? BENCH_COST : 0;
    }),
  );
  const sourceIndexes = [0, ...solveAssignment(costs).map((column) => column + 1)];
  return sourceIndexes.slice(0, targetSlots.length).map((index) => sourceSlots[index] ?? null);
}
