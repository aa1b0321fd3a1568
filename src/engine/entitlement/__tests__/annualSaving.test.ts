import fc from 'fast-check';

import type { Plan } from '../../../types/billing';
import { getAnnualSaving } from '../annualSaving';

function buildPlans(monthlyMicros: number, annualMicros: number): Plan[] {
  return [
    { id: 'monthly', displayPrice: '', priceMicros: monthlyMicros },
    { id: 'annual', displayPrice: '', priceMicros: annualMicros },
  ];
}

it.each([
  ['44% for 2.99 and 19.99', 2_990_000, 19_990_000, 0.44],
  ['exactly 50% for the price of six months', 1_000_000, 6_000_000, 0.5],
  ['null for the price of twelve months', 1_000_000, 12_000_000, null],
  ['null when the annual plan costs more', 1_000_000, 13_000_000, null],
  ['null for prices of zero', 0, 0, null],
])('returns %s', (_description, monthlyMicros, annualMicros, expectedSaving) => {
  expect(getAnnualSaving(buildPlans(monthlyMicros, annualMicros))).toBe(expectedSaving);
});

it('returns null when the store offers one plan', () => {
  expect(getAnnualSaving(buildPlans(1_000_000, 6_000_000).slice(1))).toBeNull();
});

it('never overstates the saving', () => {
  const priceMicros = fc.integer({ min: 1, max: 1e12 });
  fc.assert(
    fc.property(priceMicros, priceMicros, (monthlyMicros, annualMicros) => {
      const exactSaving = Math.max(0, 1 - annualMicros / (12 * monthlyMicros));
      const saving = getAnnualSaving(buildPlans(monthlyMicros, annualMicros)) ?? 0;
      expect(saving).toBeLessThanOrEqual(exactSaving + Number.EPSILON);
    }),
    { seed: 1 },
  );
});
