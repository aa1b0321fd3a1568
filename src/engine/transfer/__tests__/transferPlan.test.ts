import fc from 'fast-check';

import { buildMember, buildPlayer, buildSquad } from '../../../../test/builders';
import { buildMoney, buildTerms, EUROS, POUNDS } from '../../../../test/transferFixtures';
import type { Money, TransferTerms } from '../../../types/transfer';
import { sumNumbers } from '../../math/arithmetic';
import { getPlanConstraints } from '../planConstraints';
import { addDeparture } from '../transferEdits';
import { getTransferPlan, isOverBudget, type PlanEntry } from '../transferPlan';

function buildSquadFromTerms(
  ins: Partial<TransferTerms>[],
  outs: Partial<TransferTerms>[] = [],
  budget: Money | null = null,
) {
  const signings = ins.map((terms, index) =>
    buildMember({
      player: buildPlayer({ id: `in-${index}` }),
      transfer: { ...buildTerms(terms), direction: 'in' },
    }),
  );
  const departures = outs.map((terms, index) =>
    buildMember({
      player: buildPlayer({ id: `out-${index}` }),
      status: 'outgoing',
      transfer: { ...buildTerms(terms), direction: 'out', previousStatus: 'none' },
    }),
  );
  return buildSquad({ bench: [...signings, ...departures], budget });
}

const SQUAD = buildSquadFromTerms(
  [{ fee: buildMoney(9) }, { fee: buildMoney(24) }],
  [{ fee: buildMoney(14) }, { fee: buildMoney(6.5) }],
  buildMoney(20),
);

it('totals the fees and what is left of the budget', () => {
  expect(getTransferPlan(SQUAD, EUROS)).toMatchObject({
    spent: buildMoney(33),
    received: buildMoney(20.5),
    netSpend: buildMoney(12.5),
    remainingBudget: buildMoney(7.5),
  });
});

it('lists the highest fee first', () => {
  const { ins } = getTransferPlan(SQUAD, EUROS);

  expect(ins.map(({ member }) => member.player.id)).toEqual(['in-1', 'in-0']);
});

it.each([
  [12.5, false],
  [12.4, true],
])('with a budget of %s million and a net spend of 12.5 is over budget: %s', (budget, expected) => {
  const plan = getTransferPlan({ ...SQUAD, budget: buildMoney(budget) }, EUROS);

  expect(isOverBudget(plan)).toBe(expected);
});

it('counts only permanent transfers without a fee as unknown', () => {
  const squad = buildSquadFromTerms([{ kind: 'loan' }, { kind: 'free' }], [{ kind: 'permanent' }]);

  expect(getTransferPlan(squad, EUROS).unknownFeeCount).toBe(1);
});

it('has no net spend when its only fee is unknown', () => {
  expect(getTransferPlan(buildSquadFromTerms([{}]), EUROS).isNetSpendKnown).toBe(false);
});

it('shows a fee without a rate as entered, and omits it from the totals', () => {
  const fee = buildMoney(50, 'TRY');

  expect(getTransferPlan(buildSquadFromTerms([{ fee }]), EUROS)).toMatchObject({
    ins: [{ fee }],
    spent: buildMoney(0),
    unknownFeeCount: 1,
  });
});

it('keeps a fee in the display currency when the rates change', () => {
  const fee = buildMoney(12.345, 'GBP');
  const currency = { ...POUNDS, rates: [{ currencyCode: 'GBP', unitsPerEuro: 0.7 }] };

  expect(getTransferPlan(buildSquadFromTerms([{ fee }]), currency).ins[0].fee).toEqual(fee);
});

it('lists a signing who is loaned out as an in and an out', () => {
  const squad = addDeparture(buildSquadFromTerms([{}]), 'in-0', buildTerms({ kind: 'loan' }));

  const { ins, outs } = getTransferPlan(squad, EUROS);

  expect([ins.length, outs.length]).toEqual([1, 1]);
});

it('has a net spend that equals the listed fees in any mix of currencies', () => {
  const fee = fc
    .tuple(fc.nat(200_000), fc.constantFrom('EUR', 'GBP'))
    .map(([thousands, currencyCode]) => buildMoney(thousands / 1000, currencyCode));
  const transfers = fc.array(fc.record({ fee }), { maxLength: 6 });
  const sumFees = (entries: PlanEntry[]) =>
    sumNumbers(entries.map((entry) => entry.fee?.cents ?? NaN));

  fc.assert(
    fc.property(transfers, transfers, (ins, outs) => {
      const plan = getTransferPlan(buildSquadFromTerms(ins, outs), POUNDS);
      expect(plan.netSpend.cents).toBe(sumFees(plan.ins) - sumFees(plan.outs));
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('getPlanConstraints', () => {
  it('limits the value to what is left of the budget', () => {
    expect(getPlanConstraints(SQUAD, { kind: 'bench' }, EUROS).maxValue).toBe(
      buildMoney(7.5).cents,
    );
  });

  it('keeps the categories that have capacity', () => {
    const squad = buildSquad({ foreignCount: 10 });

    const { categories } = getPlanConstraints(squad, { kind: 'bench' }, EUROS);

    expect(categories).toEqual(['domestic', 'youngForeign']);
  });
});
