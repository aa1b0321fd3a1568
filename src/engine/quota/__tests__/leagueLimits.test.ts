import fc from 'fast-check';
import {
  buildPlayer,
  buildPlayers,
  buildPresetRule,
  buildRule,
  buildSquad,
} from '../../../../test/builders';
import { addPlayerToBench, addPlayerToSlot, setMemberStatus } from '../../squad/memberEdits';
import { benchPlayer } from '../../squad/slotEdits';
import { findExceededLimit, findLimit, getQuotaSummary } from '../quotaSummary';

const buildBrazilians = (count: number, idPrefix = 'brazilian') =>
  buildPlayers(count, idPrefix, { nationalityCode: 'BRA' });

describe('Premier League', () => {
  const foreignRule = buildPresetRule('premier-league-2025-26');

  it.each([
    ['2004-01-01', 0],
    ['2003-12-31', 1],
  ])(
    'with the 18th player who is not home-grown born on %s has an excess of %i',
    (birthDate, expectedCount) => {
      const bench = [...buildBrazilians(17), buildPlayer({ nationalityCode: 'BRA', birthDate })];

      expect(getQuotaSummary(buildSquad({ bench, foreignRule }))?.excessCount).toBe(expectedCount);
    },
  );

  it('omits every under-21 from the squad size', () => {
    const bench = [...buildPlayers(26), ...buildPlayers(2, 'academy', { birthDate: '2006-01-01' })];

    const summary = getQuotaSummary(buildSquad({ bench, youngForeignCount: 3, foreignRule }));

    expect(findLimit(summary, 'squad')).toEqual({
      kind: 'squad',
      count: 26,
      max: 25,
      excessCount: 1,
    });
  });
});

it('includes young players in the squad size while their capacity is limited', () => {
  const squad = buildSquad({ youngForeignCount: 3, foreignRule: buildRule({ squadMax: 2 }) });

  expect(getQuotaSummary(squad)?.excessCount).toBe(1);
});

describe('Russia, with 13 foreign players of whom 9 start, and a Belarusian', () => {
  const squad = buildSquad({
    starters: [...buildBrazilians(9), buildPlayer({ nationalityCode: 'BLR' })],
    bench: buildBrazilians(4, 'substitute'),
    foreignRule: buildPresetRule('russian-premier-league-2025-26'),
  });

  it('meets the squad limit and exceeds startingForeignMax by 1', () => {
    expect(getQuotaSummary(squad)?.limits).toEqual([
      { kind: 'foreign', count: 13, max: 13, excessCount: 0 },
      { kind: 'starters', count: 9, max: 8, excessCount: 1 },
    ]);
  });

  it('has no excess once a foreign starter is benched', () => {
    expect(getQuotaSummary(benchPlayer(squad, 'brazilian-1'))?.excessCount).toBe(0);
  });

  it('does not count an outgoing starter', () => {
    expect(getQuotaSummary(setMemberStatus(squad, 'brazilian-1', 'outgoing'))?.excessCount).toBe(0);
  });
});

describe('J1, with five Brazilians and a Thai starting and a Brazilian on the bench', () => {
  const squad = buildSquad({
    starters: [...buildBrazilians(5), buildPlayer({ nationalityCode: 'THA' })],
    foreignCount: 1,
    foreignRule: buildPresetRule('j1-league-2025'),
  });
  const signing = buildPlayer({ id: 'signing', nationalityCode: 'ESP' });

  it('reports a match-sheet surplus of 1, not an excess', () => {
    expect(getQuotaSummary(squad)).toMatchObject({ excessCount: 0, matchSheetSurplusCount: 1 });
  });

  it('exceeds the limit on starters with a foreign signing in an empty slot', () => {
    expect(findExceededLimit(squad, addPlayerToSlot(squad, signing, 10))?.kind).toBe('starters');
  });

  it('exceeds no limit with a foreign signing on the bench', () => {
    expect(findExceededLimit(squad, addPlayerToBench(squad, signing))).toBeUndefined();
  });
});

it('reports the surplus of an MLS club as traded capacity, not as an excess', () => {
  const squad = buildSquad({ foreignCount: 10, foreignRule: buildPresetRule('mls-2025') });

  expect(getQuotaSummary(squad)).toMatchObject({ excessCount: 0, tradedCount: 2 });
});

it('has an excess exactly when one of its limits has', () => {
  const maximum = fc.option(fc.nat(12));
  const changes = fc.record({
    foreignMax: maximum,
    youngForeignMax: maximum,
    startingForeignMax: maximum,
    squadMax: maximum,
    isForeignMaxTradable: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.nat(11), fc.nat(6), changes, (starterCount, youngForeignCount, values) => {
      const summary = getQuotaSummary(
        buildSquad({
          starters: buildBrazilians(starterCount),
          youngForeignCount,
          foreignRule: buildRule(values),
        }),
      );

      expect(summary?.limits.some(({ excessCount }) => excessCount > 0)).toBe(
        summary?.excessCount !== 0,
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
