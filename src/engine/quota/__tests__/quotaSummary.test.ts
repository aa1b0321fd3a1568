import fc from 'fast-check';
import { buildRule, buildSquad, type SquadOptions } from '../../../../test/builders';
import type { QuotaSummary } from '../../../types/quota';
import { setMemberStatus } from '../../squad/memberEdits';
import { getMeterCells } from '../meterCells';
import { getQuotaSummary } from '../quotaSummary';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };
const counts = fc.record({
  foreignCount: fc.nat(16),
  youngForeignCount: fc.nat(10),
  foreignMax: fc.nat(14),
  youngForeignMax: fc.nat(6),
});

function buildSummary(options: SquadOptions) {
  const summary = getQuotaSummary(buildSquad(options));
  if (!summary) {
    throw new Error('options must enable the rule');
  }
  return summary;
}

describe('getQuotaSummary', () => {
  it('is null when the rule is off', () => {
    expect(getQuotaSummary(buildSquad({ foreignRule: buildRule({ enabled: false }) }))).toBeNull();
  });

  it.each([
    ['injured', 11],
    ['outgoing', 10],
    ['outOfSquad', 10],
  ] as const)('with one of 11 foreign players %s, counts %i', (status, expectedCount) => {
    const squad = setMemberStatus(buildSquad({ foreignCount: 11 }), 'foreign-1', status);

    expect(getQuotaSummary(squad)?.foreignCount).toBe(expectedCount);
  });

  it('counts surplus young players against unused foreign capacity', () => {
    expect(buildSummary({ foreignCount: 8, youngForeignCount: 6 })).toMatchObject({
      youngOverflowCount: 2,
      excessCount: 0,
    });
  });

  it('exceeds the quota by the larger of the foreign surplus and the combined surplus', () => {
    fc.assert(
      fc.property(counts, ({ foreignCount, youngForeignCount, ...maximums }) => {
        const { foreignMax, youngForeignMax } = maximums;
        const expectedExcess = Math.max(
          foreignCount - foreignMax,
          foreignCount + youngForeignCount - foreignMax - youngForeignMax,
          0,
        );

        const summary = buildSummary({
          foreignCount,
          youngForeignCount,
          foreignRule: buildRule(maximums),
        });

        expect(summary.excessCount).toBe(expectedExcess);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('getMeterCells', () => {
  function getCellsByKind(summary: QuotaSummary) {
    return Object.fromEntries(
      summary.limits.map((limit) => [limit.kind, getMeterCells(limit, summary)]),
    );
  }

  const foreignRule = buildRule({ foreignMax: 3, youngForeignMax: 1 });

  it('draws surplus young players in the unused foreign cells', () => {
    expect(
      getCellsByKind(buildSummary({ foreignCount: 1, youngForeignCount: 2, foreignRule })),
    ).toEqual({ foreign: ['filled', 'youngOverflow', 'empty'], youngForeign: ['filled'] });
  });

  it('draws excess cells after the capacity', () => {
    expect(getCellsByKind(buildSummary({ foreignCount: 4, foreignRule }))).toEqual({
      foreign: ['filled', 'filled', 'filled', 'excess'],
      youngForeign: ['empty'],
    });
  });

  it('draws a single meter without young capacity', () => {
    const summary = buildSummary({
      foreignCount: 1,
      youngForeignCount: 1,
      foreignRule: { ...foreignRule, youngForeignMax: 0, youngThreshold: null },
    });

    expect(getCellsByKind(summary)).toEqual({
      foreign: ['filled', 'filled', 'empty'],
    });
  });

  it('draws one cell for each foreign player, of which excessCount are excess', () => {
    fc.assert(
      fc.property(counts, ({ foreignCount, youngForeignCount, ...maximums }) => {
        const summary = buildSummary({
          foreignCount,
          youngForeignCount,
          foreignRule: buildRule(maximums),
        });

        const { foreign, youngForeign } = getCellsByKind(summary);

        const cells = [...foreign, ...(youngForeign ?? [])];
        expect(cells.filter((cell) => cell !== 'empty')).toHaveLength(
          foreignCount + youngForeignCount,
        );
        expect(cells.filter((cell) => cell === 'excess')).toHaveLength(summary.excessCount);
      }),
      RUN_OPTIONS,
    );
  });
});
