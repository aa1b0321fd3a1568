import { getRoleLabel } from '../../data/roles';
import { ROLE_ZONES } from '../../data/roleZones';
import type { FieldPosition, FormationSlot } from '../../types/formation';
import type { Squad } from '../../types/squad';
import { getSlot } from '../squad/selectors';
import { moveSlot } from './moveSlot';

/** The fractions of a zone's width at which a move is tried. */
const WIDTH_FRACTIONS = [0.15, 0.5, 0.85];

/** Returns one position for each other role that moveSlot can give the slot, with that role. */
export function listOpenPositions(squad: Squad, slotIndex: number): FormationSlot[] {
  const currentRole = getSlot(squad, slotIndex).role;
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
