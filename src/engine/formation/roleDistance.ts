import type { RoleLabel } from '../../types/formation';

/** Similar roles are close: x runs from the left flank to the right, y from defense to attack. */
const ROLE_COORDINATES: Readonly<Record<RoleLabel, { x: number; y: number }>> = {
  GK: { x: 0, y: -1 },
  CB: { x: 0, y: 0 },
  LB: { x: -1.5, y: 0.5 },
  RB: { x: 1.5, y: 0.5 },
  LWB: { x: -1.5, y: 1 },
  RWB: { x: 1.5, y: 1 },
  DM: { x: 0, y: 1.3 },
  CM: { x: 0, y: 2 },
  LM: { x: -1.5, y: 2.2 },
  RM: { x: 1.5, y: 2.2 },
  AM: { x: 0, y: 3 },
  LW: { x: -1.5, y: 3.4 },
  RW: { x: 1.5, y: 3.4 },
  SS: { x: 0, y: 3.6 },
  ST: { x: 0, y: 4 },
};

/** Ignores the flank, so the distance from LB to RB is 0. */
export function getRoleDistance(firstLabel: RoleLabel, secondLabel: RoleLabel): number {
  const first = ROLE_COORDINATES[firstLabel];
  const second = ROLE_COORDINATES[secondLabel];
  return Math.hypot(Math.abs(first.x) - Math.abs(second.x), first.y - second.y);
}

export function areOppositeFlanks(firstLabel: RoleLabel, secondLabel: RoleLabel): boolean {
  return ROLE_COORDINATES[firstLabel].x * ROLE_COORDINATES[secondLabel].x < 0;
}
