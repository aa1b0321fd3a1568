import { buildPlayers, buildSquad } from '../../../../test/builders';
import { convertValueChange, listDifferingStarters } from '../compareSquads';
import { swapSlotPlayers } from '../slotEdits';

const MILLION_IN_CENTS = 100_000_000;

describe('listDifferingStarters', () => {
  const squad = buildSquad({ formationId: '4-4-2', starters: buildPlayers(11) });
  const getSlotIndex = (role: string) => squad.slots.findIndex((slot) => slot.role === role);

  it('lists the starters whose role changed', () => {
    const otherSquad = swapSlotPlayers(squad, getSlotIndex('LB'), getSlotIndex('RB'));

    expect(listDifferingStarters(squad, otherSquad)).toHaveLength(2);
  });

  it('ignores a swap between two slots with one label', () => {
    const otherSquad = swapSlotPlayers(squad, getSlotIndex('LCB'), getSlotIndex('RCB'));

    expect(listDifferingStarters(squad, otherSquad)).toEqual([]);
  });
});

describe('convertValueChange', () => {
  const rates = [{ currencyCode: 'USD', unitsPerEuro: 2 }];

  it.each([
    ['EUR', 194.6, 366.4, [195, 366, 171]],
    ['EUR', 95.5, 366.4, [95.5, 366, 270.5]],
    ['USD', 97.3, 183.2, [195, 366, 171]],
  ])(
    'subtracts the rounded %s figures of %d and %d million',
    (currencyCode, before, after, expected) => {
      const change = {
        before: before * MILLION_IN_CENTS,
        after: after * MILLION_IN_CENTS,
        difference: (after - before) * MILLION_IN_CENTS,
      };

      expect(Object.values(convertValueChange(change, { currencyCode, rates }))).toEqual(
        expected.map((millions) => millions * MILLION_IN_CENTS),
      );
    },
  );
});
