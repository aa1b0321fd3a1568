import fc from 'fast-check';

import { FORMATIONS } from '../src/data/formations';
import { moveSlot } from '../src/engine/formation/moveSlot';
import { buildSquad } from './builders';

/** From -0.1 to 1.1: a drop on the pitch's margin is outside the range 0 to 1. */
const coordinate = fc.integer({ min: -100, max: 1100 }).map((value) => value / 1000);

export const positionArbitrary = fc.record({ x: coordinate, y: coordinate });

/** A squad of any formation after up to 30 calls of moveSlot. */
export const movedSquadArbitrary = fc
  .tuple(
    fc.constantFrom(...FORMATIONS),
    fc.array(fc.tuple(fc.nat(10), positionArbitrary), { maxLength: 30, size: 'max' }),
  )
  .map(([formation, drops]) =>
    drops.reduce(
      (squad, [slotIndex, position]) => moveSlot(squad, slotIndex % squad.slots.length, position),
      buildSquad({ formationId: formation.id }),
    ),
  );
