import { getFormation } from '../../data/formations';
import type { Formation } from '../../types/formation';
import type { Squad, SquadSlot } from '../../types/squad';
import { hasTemplateShape } from './getFormationLabel';
import { getTemplate } from './getTemplate';
import { matchSlots } from './matchSlots';

/** sourceSlots holds, for each slot of formation, the slot of squad that moves there. */
function arrangeSlots(
  squad: Squad,
  formation: Formation,
  sourceSlots: readonly (SquadSlot | null)[],
): Squad {
  const firstUnusedId = Math.max(...squad.slots.map(({ id }) => id)) + 1;
  const slots = formation.slots.map((targetSlot, index): SquadSlot => ({
    ...(sourceSlots[index] ?? { id: firstUnusedId + index, playerId: null, backupPlayerIds: [] }),
    ...targetSlot,
  }));
  const benchedPlayerIds = squad.slots
    .filter((slot) => !sourceSlots.includes(slot))
    .flatMap(({ playerId }) => playerId ?? []);
  const benchPlayerIds =
    benchedPlayerIds.length === 0
      ? squad.benchPlayerIds
      : [...squad.benchPlayerIds, ...benchedPlayerIds];
  return { ...squad, formationId: formation.id, slots, benchPlayerIds };
}

/**
 * Each slot keeps its starter and its backups. When the formation has fewer slots, the starters of
 * the dropped ones go to the bench.
 */
export function changeFormation(squad: Squad, formationId: string): Squad {
  if (formationId === squad.formationId) {
    return squad;
  }
  const formation = getFormation(formationId);
  return arrangeSlots(squad, formation, matchSlots(squad, formation.slots));
}

/** Returns each moved slot to its position and role in the template. */
export function resetShape(squad: Squad): Squad {
  const template = getTemplate(squad.formationId);
  return hasTemplateShape(squad) ? squad : arrangeSlots(squad, template, squad.slots);
}
