import { getRoleLabel, getRolePosition, isRoleAllowed } from '../../data/roles';
import { ROLE_LABELS, type RoleLabel, type SlotRole } from '../../types/formation';
import type { Player } from '../../types/player';
import { areOppositeFlanks, getRoleDistance } from './roleDistance';

/** Multiplied by the role's index in player.roles. */
const ROLE_INDEX_COST = 0.2;
/** Replaces ROLE_INDEX_COST when player.roles is empty. */
const UNKNOWN_ROLES_COST = 0.4;
const OPPOSITE_FLANK_COST = 0.9;

/** The highest cost at which a player is still a natural choice for the role. */
export const MAX_NATURAL_FIT_COST = 1.3;

function getLabelChangeCost(ownLabel: RoleLabel, label: RoleLabel): number {
  const flankCost = areOppositeFlanks(ownLabel, label) ? OPPOSITE_FLANK_COST : 0;
  return getRoleDistance(ownLabel, label) + flankCost;
}

/**
 * Returns 0 for the player's best role, and more for a worse fit. Returns Infinity for a
 * goalkeeper outside the goal and for an outfield player in it.
 */
export function getRoleFitCost(
  { position, roles }: Pick<Player, 'position' | 'roles'>,
  role: SlotRole,
): number {
  const label = getRoleLabel(role);
  if (!isRoleAllowed(position, role)) {
    return Infinity;
  }
  const costs =
    roles.length > 0
      ? roles.map(
          (ownLabel, index) => index * ROLE_INDEX_COST + getLabelChangeCost(ownLabel, label),
        )
      : ROLE_LABELS.filter((ownLabel) => getRolePosition(ownLabel) === position).map(
          (ownLabel) => UNKNOWN_ROLES_COST + getLabelChangeCost(ownLabel, label),
        );
  return Math.min(...costs);
}
