import type { TFunction } from 'i18next';

import type { QuotaSummary } from '../../types/quota';

export function formatVerdict({ excessCount }: QuotaSummary, t: TFunction): string {
  return excessCount > 0
    ? t('images.foreign.excess', { count: excessCount })
    : t('images.foreign.within');
}
