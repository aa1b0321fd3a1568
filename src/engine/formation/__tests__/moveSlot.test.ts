import fc from 'fast-check';
import { buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { movedSquadArbitrary } from '../../../../test/slotMoves';
import { MIN_SLOT_GAP } from '../findFreePosition';
import { getFormationLabel } from '../getFormationLabel';
import { listOpenPositions } from '../listOpenPositions';
import { moveSlot } from '../moveSlot';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const [GK, LB, LCB, DM, LCM, ST] = [0, 1, 2, 5, 6, 9];
const squad = buildSquad({
  formationId: '4-3-3',
  starters: buildPlayers(11),
  bench: [buildPlayer({ id: 'backup' })],
  backupIdsBySlotIndex: { [LB]: ['backup'] },
});

describe('moveSlot', () => {
  it('moves the slot with its starter and backups', () => {
    expect(moveSlot(squad, LB, { x: 0.1, y: 0.56 }).slots[LB]).toMatchObject({
      x: 0.1,
      y: 0.56,
      playerId: 'player-2',
      backupPlayerIds: ['backup'],
    });
  });

  it.each([
    ['LWB', { x: 0.1, y: 0.56 }],
    ['AM', { x: 0.5, y: 0.3 }],
    ['RWB', { x: 0.9, y: 0.55 }],
  ])('gives the role %s in that zone', (expectedRole, position) => {
    expect(moveSlot(squad, LB, position).slots[LB].role).toBe(expectedRole);
  });

  it('keeps the role of a slot that stays in its zone', () => {
    const advancedMidfield = buildSquad({ formationId: '4-1-4-1' });

    expect(moveSlot(advancedMidfield, 7, { x: 0.33, y: 0.3 }).slots[7].role).toBe('LCM');
  });

  it('names two slots of one zone by their sides', () => {
    const { slots } = moveSlot(squad, LCM, { x: 0.3, y: 0.55 });

    expect([slots[LCM].role, slots[DM].role]).toEqual(['LDM', 'RDM']);
  });

  it('stops beside a slot that is at the target', () => {
    expect(moveSlot(squad, LCM, { x: 0.5, y: 0.12 }).slots[LCM]).toMatchObject({
      x: 0.5,
      y: 0.235,
    });
  });

  it('keeps the goalkeeper in the penalty area', () => {
    expect(moveSlot(squad, GK, { x: 0.5, y: 0.3 }).slots[GK]).toMatchObject({
      role: 'GK',
      y: 0.865,
    });
  });

  it('returns the same squad for the current position', () => {
    expect(moveSlot(squad, LB, squad.slots[LB])).toBe(squad);
  });

  it('keeps every role unique through any sequence of drops', () => {
    fc.assert(
      fc.property(movedSquadArbitrary, ({ slots }) => {
        expect(new Set(slots.map(({ role }) => role)).size).toBe(slots.length);
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps MIN_SLOT_GAP between slots through any sequence of drops', () => {
    fc.assert(
      fc.property(movedSquadArbitrary, ({ slots }) => {
        const gapRatios = slots.flatMap((first, index) =>
          slots
            .slice(index + 1)
            .map((second) =>
              Math.max(
                Math.abs(first.x - second.x) / MIN_SLOT_GAP.x,
                Math.abs(first.y - second.y) / MIN_SLOT_GAP.y,
              ),
            ),
        );

        expect(Math.min(...gapRatios)).toBeGreaterThan(0.999);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('getFormationLabel', () => {
  it('keeps the label while every slot stays in its line', () => {
    expect(getFormationLabel(moveSlot(squad, ST, { x: 0.4, y: 0.12 }))).toBe('4-3-3');
  });

  it('counts the lines once a defender has moved into midfield', () => {
    expect(getFormationLabel(moveSlot(squad, LCB, { x: 0.3, y: 0.56 }))).toBe('3-2-2-3');
  });

  it('counts every outfield slot after any sequence of drops', () => {
    fc.assert(
      fc.property(movedSquadArbitrary, (movedSquad) => {
        const lineSizes = getFormationLabel(movedSquad).split('-').map(Number);

        expect(lineSizes.reduce((sum, size) => sum + size, 1)).toBe(movedSquad.slots.length);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('listOpenPositions', () => {
  it('lists positions that give the slot the listed role', () => {
    const positions = listOpenPositions(squad, LB);

    const roles = positions.map((position) => moveSlot(squad, LB, position).slots[LB].role);

    expect(roles).toEqual(positions.map(({ role }) => role));
  });

  it('offers a left-back the wing-back’s zone', () => {
    expect(listOpenPositions(squad, LB).map(({ role }) => role)).toContain('LWB');
  });

  it('offers the goalkeeper both sides of the penalty area', () => {
    expect(listOpenPositions(squad, GK)).toMatchObject([
      { role: 'GK', side: 'left', x: 0.3 },
      { role: 'GK', side: 'right', x: 0.7 },
    ]);
  });

  it('offers the center to a goalkeeper who has left it', () => {
    const movedSquad = moveSlot(squad, GK, { x: 0.3, y: 0.9 });

    expect(listOpenPositions(movedSquad, GK).map(({ x }) => x)).toEqual([0.5, 0.7]);
  });
});
