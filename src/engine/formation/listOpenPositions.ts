import { getRoleLabel } from '../../data/roles';
import { GOALKEEPER_AREA, ROLE_ZONES } from '../../data/roleZones';
import type { FieldPosition, FormationSlot } from '../../types/formation';
import type { Squad } from '../../types/squad';
import { getSlot } from '../squad/selectors';
import { moveSlot } from './moveSlot';

/** The fractions of a zone's width at which a move is tried. */
const WIDTH_FRACTIONS = [0.15, 0.5, 0.85];

const GOALKEEPER_TARGETS = [
  { side: 'left', x: GOALKEEPER_AREA.minX },
  { x: 0.5 },
  { side: 'right', x: GOALKEEPER_AREA.maxX },
] as const;

export interface OpenPosition extends FormationSlot {
  /** Distinguishes the goalkeeper's positions, which share one role. */
  side?: 'left' | 'right';
}

function listGoalkeeperPositions(squad: Squad, slotIndex: number): OpenPosition[] {
  const { role, x, y } = getSlot(squad, slotIndex);
  return GOALKEEPER_TARGETS.map((target) => ({ ...target, role, y })).filter(
    (target) =>
      target.x !== x && getSlot(moveSlot(squad, slotIndex, target), slotIndex).x === target.x,
  );
}

/**
 * Returns one position for each other role that moveSlot can give the slot, with that role. The
 * goalkeeper gets the left, center and right of the penalty area.
 */
export function listOpenPositions(squad: Squad, slotIndex: number): OpenPosition[] {
  const currentRole = getSlot(squad, slotIndex).role;
  if (currentRole === 'GK') {
    return listGoalkeeperPositions(squad, slotIndex);
  }
  const positions = ROLE_ZONES.flatMap(({ label, minX, maxX, minY, maxY }) =>
    WIDTH_FRACTIONS.map((fraction) => {
      const target: FieldPosition = { x: minX + (maxX - minX) * fraction, y: (minY + maxY) / 2 };
      const { role, x, y } = getSlot(moveSlot(squad, slotIndex, target), slotIndex);
      return { role, x, y };
    }).filter(({ role }) => role !== currentRole && getRoleLabel(role) === label),
  );
  return positions.filter(
    ({ role }, index) => positions.findIndex((other) => other.role === role) === index,
  );
}
