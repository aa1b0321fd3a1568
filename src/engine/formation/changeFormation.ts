import { getFormation } from '../../data/formations';
import type { Squad } from '../../types/squad';
import { getSlot } from '../squad/selectors';
import { matchSlots } from './matchSlots';

/** Each slot moves whole, with its starter and its backups, so nobody leaves the pitch. */
export function changeFormation(squad: Squad, formationId: string): Squad {
  if (formationId === squad.formationId) {
    return squad;
  }
  const sourceSlotIndexes = matchSlots(getFormation(squad.formationId), getFormation(formationId));
  return { ...squad, formationId, slots: sourceSlotIndexes.map((index) => getSlot(squad, index)) };
}
