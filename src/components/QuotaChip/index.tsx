import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, COMPACT_MAX_TEXT_SCALE, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import type { QuotaSummary } from '../../types/quota';

interface QuotaChipProps {
  summary: QuotaSummary;
  /** Shows the counters without their names. */
  isCompact?: boolean;
}

/** The counters and the verdict as sentences, for a screen reader. */
export function getQuotaChipLabel(summary: QuotaSummary, t: TFunction): string {
  const { foreignCount, foreignMax, youngForeignCount, youngForeignMax, excessCount } = summary;
  return [
    t('common.quotaChip.spokenForeign', { used: foreignCount, max: foreignMax }),
    ...(youngForeignMax > 0
      ? [t('common.quotaChip.spokenYoung', { used: youngForeignCount, max: youngForeignMax })]
      : []),
    excessCount > 0
      ? t('common.quotaChip.spokenOver', { excess: excessCount })
      : t('common.quotaChip.spokenWithin'),
  ].join(' ');
}

export function QuotaChip({ summary, isCompact = false }: QuotaChipProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const foreignCounter = `${summary.foreignCount}/${summary.foreignMax}`;
  const youngCounter = `${summary.youngForeignCount}/${summary.youngForeignMax}`;
  const hasYoungCounter = summary.youngForeignMax > 0;
  const isOverQuota = summary.excessCount > 0;

  function getLabel(): string {
    if (isCompact) {
      return isolateLeftToRight(
        hasYoungCounter ? `${foreignCounter} + ${youngCounter}` : foreignCounter,
        direction,
      );
    }
    return hasYoungCounter
      ? t('common.quotaChip.foreignAndYoung', { foreignCounter, youngCounter })
      : t('common.quotaChip.foreign', { counter: foreignCounter });
  }

  return (
    <Chip
      label={getLabel()}
      tone={isOverQuota ? 'error' : 'neutral'}
      icon={isOverQuota ? 'warning' : 'quota'}
      maxScale={COMPACT_MAX_TEXT_SCALE}
    />
  );
}
