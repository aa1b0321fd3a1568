import { buildMember, buildPlayer, buildSquad } from '../../../../test/builders';
import { compareSquads } from '../compareSquads';
import { setMemberStatus } from '../memberEdits';
import { getAverageAge, getTotalValue } from '../statistics';

const TODAY = '2026-07-01';
const youngPlayer = buildPlayer({
  id: 'young',
  birthDate: '2006-01-01',
  marketValue: 9_000_000_000,
});
const oldPlayer = buildPlayer({ id: 'old', birthDate: '1995-01-01', marketValue: 100 });
const unknownPlayer = buildPlayer({ id: 'unknown', birthDate: null, marketValue: null });

describe('statistics', () => {
  const squad = buildSquad({
    starters: [youngPlayer, unknownPlayer],
    bench: [
      buildMember({ player: oldPlayer, status: 'injured' }),
      buildMember({ status: 'outgoing' }),
    ],
  });

  it('averages the known ages of counted members', () => {
    expect(getAverageAge(squad, TODAY)).toBe(25.5);
  });

  it('sums the known values of counted members', () => {
    expect(getTotalValue(squad)).toBe(9_000_000_100);
  });

  it('gives null, not zero, when nothing is known', () => {
    const unknownSquad = buildSquad({ starters: [unknownPlayer] });

    expect([getAverageAge(unknownSquad, TODAY), getTotalValue(unknownSquad)]).toEqual([null, null]);
  });
});

describe('compareSquads', () => {
  const beforeSquad = buildSquad({ starters: [oldPlayer] });

  it('lists the ins by value and the outs', () => {
    const { ins, outs } = compareSquads(
      beforeSquad,
      buildSquad({ bench: [unknownPlayer, youngPlayer] }),
      TODAY,
    );

    expect(ins.map(({ player }) => player.id)).toEqual(['young', 'unknown']);
    expect(outs.map(({ player }) => player.id)).toEqual(['old']);
  });

  it('lists an outgoing player as an out', () => {
    const afterSquad = setMemberStatus(beforeSquad, 'old', 'outgoing');

    expect(compareSquads(beforeSquad, afterSquad, TODAY).outs).toHaveLength(1);
  });

  it('treats a custom copy and its original as one person', () => {
    const afterSquad = buildSquad({
      bench: [buildPlayer({ id: 'copy', originalPlayerId: 'old' })],
    });

    expect(compareSquads(beforeSquad, afterSquad, TODAY)).toMatchObject({ ins: [], outs: [] });
  });

  it('reports the change in average age', () => {
    const { averageAge } = compareSquads(beforeSquad, buildSquad({ bench: [youngPlayer] }), TODAY);

    expect(averageAge).toEqual({ before: 31, after: 20, difference: -11 });
  });

  it('reports no difference when a value is unknown', () => {
    expect(compareSquads(beforeSquad, buildSquad(), TODAY).totalValue.difference).toBeNull();
  });

  it('counts each squad under its own rule', () => {
    const { quota } = compareSquads(beforeSquad, buildSquad({ foreignCount: 11 }), TODAY);

    expect(quota).toMatchObject({ before: null, after: { excessCount: 1 } });
  });
});
