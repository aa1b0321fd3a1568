import type { Formation } from '../types/formation';
import { ELEVEN_A_SIDE_FORMATIONS } from './elevenASideFormations';
import { getRolePosition } from './roles';
import { SMALL_SIDED_FORMATIONS } from './smallSidedFormations';

export const MIN_TEAM_SIZE = 5;
export const FULL_TEAM_SIZE = 11;
/** Wing-backs with a smaller y belong to the midfield line. */
export const BACK_LINE_MIN_Y = 0.56;

export const FORMATIONS: readonly Formation[] = [
  ...ELEVEN_A_SIDE_FORMATIONS,
  ...SMALL_SIDED_FORMATIONS,
];

export const DEFAULT_FORMATION_ID = '4-3-3';

export const COMMON_FORMATION_IDS: readonly string[] = ['4-3-3', '4-2-3-1', '4-4-2', '3-5-2'];

const FORMATIONS_BY_ID = new Map(FORMATIONS.map((formation) => [formation.id, formation]));

export function findFormation(formationId: string): Formation | undefined {
  return FORMATIONS_BY_ID.get(formationId);
}

export function getFormation(formationId: string): Formation {
  const formation = findFormation(formationId);
  if (!formation) {
    throw new RangeError(`formationId must identify a formation, received "${formationId}"`);
  }
  return formation;
}

/** Returns undefined for a small-sided formation, which no team of a snapshot may have. */
export function findSnapshotFormation(formationId: string): Formation | undefined {
  return ELEVEN_A_SIDE_FORMATIONS.find(({ id }) => id === formationId);
}

export function isSmallSided({ slots }: Pick<Formation, 'slots'>): boolean {
  return slots.length < FULL_TEAM_SIZE;
}

/** Returns the number of defenders in the back line, sweeper included: 2, 3, 4 or 5. */
export function getBackLineSize(formation: Formation): number {
  return formation.slots.filter(
    (slot) => getRolePosition(slot.role) === 'DF' && slot.y >= BACK_LINE_MIN_Y,
  ).length;
}
