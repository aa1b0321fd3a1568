import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { formatLimits } from '../../engine/quota/formatLimits';
import type { QuotaSummary } from '../../types/quota';

export function getVerdictTitle({ excessCount }: QuotaSummary, t: TFunction): string {
  return excessCount > 0
    ? t('quota.verdict.over', { count: excessCount })
    : t('quota.verdict.within');
}

function describeUnusedCapacity(summary: QuotaSummary, t: TFunction): string {
  const unusedForeignCount = summary.foreignMax - summary.foreignCount - summary.youngOverflowCount;
  const unusedYoungCount = summary.youngForeignMax - summary.youngForeignCount;
  const sentences = [
    unusedForeignCount > 0 && t('quota.verdict.openForeign', { count: unusedForeignCount }),
    unusedYoungCount > 0 && t('quota.verdict.openYoung', { count: unusedYoungCount }),
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : t('quota.verdict.full');
}

/** Shows whether the squad is within its rule, and the difference from each maximum. */
export function QuotaVerdict({ summary }: { summary: QuotaSummary }): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { excessCount, youngOverflowCount } = summary;
  const limits = isolateLeftToRight(formatLimits(summary), direction);
  const sentences = [
    youngOverflowCount > 0 && t('quota.verdict.overflow', { count: youngOverflowCount }),
    excessCount > 0
      ? t('quota.verdict.release', { count: excessCount, limits })
      : describeUnusedCapacity(summary, t),
  ].filter(Boolean);
  return (
    <Banner
      tone={excessCount > 0 ? 'error' : 'success'}
      title={getVerdictTitle(summary, t)}
      message={sentences.join(' ')}
    />
  );
}
