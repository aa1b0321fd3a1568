import { getFormation } from '../../data/formations';
import type { Squad, SquadSlot } from '../../types/squad';
import { matchSlots } from './matchSlots';

/**
 * Each slot moves whole, with its starter and its backups. When the formation has fewer slots,
 * the starters of the dropped ones go to the bench.
 */
export function changeFormation(squad: Squad, formationId: string): Squad {
  if (formationId === squad.formationId) {
    return squad;
  }
  const targetSlots = getFormation(formationId).slots;
  const sourceSlots = matchSlots(squad.slots, targetSlots);
  const firstUnusedId = Math.max(...squad.slots.map(({ id }) => id)) + 1;
  const slots = targetSlots.map((targetSlot, index): SquadSlot => ({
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
  return { ...squad, formationId, slots, benchPlayerIds };
}
