import { changeFormation } from '../engine/formation/changeFormation';
import type { Lineup, Squad } from '../types/squad';

type Arrangement = Pick<Lineup, 'formationId' | 'slots' | 'benchPlayerIds'>;

interface FormationChain {
  /** The arrangement before the first change. */
  origin: Arrangement;
  /** The bench after the latest change. */
  benchPlayerIds: readonly string[];
}

/**
 * Keyed by the slots that a formation change returned. Any edit of the slots or the bench makes a
 * new array and so ends the chain, while undo and redo restore the same arrays and continue it.
 */
const chainsBySlots = new WeakMap<Lineup['slots'], FormationChain>();

function findOrigin({ formationId, slots, benchPlayerIds }: Lineup): Arrangement {
  const chain = chainsBySlots.get(slots);
  return chain?.benchPlayerIds === benchPlayerIds
    ? chain.origin
    : { formationId, slots, benchPlayerIds };
}

/**
 * Computes each of several consecutive formation changes from the line-up before the first, so that
 * returning to its formation restores it exactly. The chain is not stored.
 */
export function chooseFormation(squad: Squad, formationId: string): Squad {
  if (formationId === squad.formationId) {
    return squad;
  }
  const origin = findOrigin(squad);
  const changedSquad = changeFormation({ ...squad, ...origin }, formationId);
  chainsBySlots.set(changedSquad.slots, { origin, benchPlayerIds: changedSquad.benchPlayerIds });
  return changedSquad;
}
