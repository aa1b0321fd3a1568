import type { TFunction } from 'i18next';

import type { QuotaSummary } from '../../types/quota';

export function formatVerdict({ excessCount }: QuotaSummary, t: TFunction): string {
  return excessCount > 0
    ? t('images.foreign.excess', { count: excessCount })
    : t('images.foreign.within');
}

/** "10+4", or "10" under a rule with no young capacity. */
export function formatQuotaPair(
  { youngForeignMax }: QuotaSummary,
  foreignValue: number,
  youngValue: number,
): string {
  return youngForeignMax === 0
    ? String(foreignValue + youngValue)
    : `${foreignValue}+${youngValue}`;
}
