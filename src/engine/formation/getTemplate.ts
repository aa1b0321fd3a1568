import { DEFAULT_FORMATION_ID, findFormation, getFormation } from '../../data/formations';
import type { Formation } from '../../types/formation';

/** Returns the default formation for a stored formationId that this app does not know. */
export function getTemplate(formationId: string): Formation {
  return findFormation(formationId) ?? getFormation(DEFAULT_FORMATION_ID);
}
