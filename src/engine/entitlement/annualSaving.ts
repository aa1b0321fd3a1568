import type { Plan } from '../../types/billing';

const MONTHS_PER_YEAR = 12;

/**
 * The fraction that the annual plan saves against twelve monthly payments, rounded down to a whole
 * percent so that it is never overstated. Null when a plan is missing or the saving is below 1%.
 */
export function getAnnualSaving(plans: readonly Plan[]): number | null {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const annualPlan = plans.find(({ id }) => id === 'annual');
  if (!monthlyPlan || !annualPlan) {
    return null;
  }
  const monthlyTotalMicros = monthlyPlan.priceMicros * MONTHS_PER_YEAR;
  const savedMicros = monthlyTotalMicros - annualPlan.priceMicros;
  const savedPercent = Math.floor((savedMicros * 100) / monthlyTotalMicros);
  return savedPercent > 0 ? savedPercent / 100 : null;
}
