import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, COMPACT_MAX_TEXT_SCALE, FLAG_WIDTHS, useTheme } from '../../design-system';
import type { TextDirection } from '../../engine/formatting/bidi';
import { joinDetails, joinDetailsInDirection } from '../../engine/formatting/details';
import { findLimit } from '../../engine/quota/quotaSummary';
import {
  describeLimit,
  formatCounter,
  formatNamedValue,
  getLimitName,
} from '../../i18n/quotaTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { LimitKind, QuotaSummary } from '../../types/quota';
import { Flag } from '../Flag';

const FLAG_WIDTH = FLAG_WIDTHS.xs;

interface QuotaChipProps {
  summary: QuotaSummary;
  /** Shows the counters without their names, such as "10/10 + 3/4". */
  isCompact?: boolean;
}

/** Returns a function that gives the counters, verdict and home nation for a screen reader. */
export function useQuotaChipLabel(): (summary: QuotaSummary) => string {
  const { t } = useTranslation();
  const { getNationName } = useFormatters();
  return (summary) => {
    const { rule, limits, excessCount } = summary;
    const unlimitedSentence = t('quota.limit.spokenUnlimited', {
      name: getLimitName('foreign', rule, t),
      used: summary.foreignCount + summary.youngForeignCount,
    });
    return [
      ...(rule.foreignMax === null ? [unlimitedSentence] : []),
      ...limits.map((limit) => describeLimit(limit, rule, t)),
      excessCount > 0
        ? t('common.quotaChip.spokenOver', { excess: excessCount })
        : t('common.quotaChip.spokenWithin'),
      t('quota.limit.homeNation', { nation: getNationName(rule.homeNation) }),
    ].join(' ');
  };
}

/** Returns null for a limit that does not apply. An unlimited foreign count has no maximum. */
function findCounter(summary: QuotaSummary, kind: LimitKind): string | null {
  const limit = findLimit(summary, kind);
  if (limit) {
    return formatCounter(limit);
  }
  return kind === 'foreign' ? String(summary.foreignCount + summary.youngForeignCount) : null;
}

function formatCompactLabel(summary: QuotaSummary, t: TFunction, direction: TextDirection): string {
  const youngCounter = findCounter(summary, 'youngForeign');
  const starterCounter = findCounter(summary, 'starters');
  const squadCounter = findCounter(summary, 'squad');
  const foreignCounters = [findCounter(summary, 'foreign'), youngCounter]
    .filter(Boolean)
    .join(' + ');
  return joinDetailsInDirection(
    [
      foreignCounters,
      starterCounter && formatNamedValue(t('quota.limit.startersShort'), starterCounter, direction),
      squadCounter,
    ],
    direction,
  );
}

function formatFullLabel(summary: QuotaSummary, t: TFunction, direction: TextDirection): string {
  const namesByKind: [LimitKind, string][] = [
    ['foreign', getLimitName('foreign', summary.rule, t)],
    ['youngForeign', t('quota.limit.young')],
    ['starters', t('quota.limit.startersShort')],
    ['squad', t('quota.limit.squad')],
  ];
  return joinDetails(
    namesByKind.map(([kind, name]) => {
      const counter = findCounter(summary, kind);
      return counter && formatNamedValue(name, counter, direction);
    }),
  );
}

/** The home nation's flag and a counter for each limit. */
export function QuotaChip({ summary, isCompact = false }: QuotaChipProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const isOverQuota = summary.excessCount > 0;
  return (
    <Chip
      label={
        isCompact
          ? formatCompactLabel(summary, t, direction)
          : formatFullLabel(summary, t, direction)
      }
      tone={isOverQuota ? 'error' : 'neutral'}
      icon={isOverQuota ? 'warning' : undefined}
      leading={<Flag nationCode={summary.rule.homeNation} width={FLAG_WIDTH} />}
      maxScale={COMPACT_MAX_TEXT_SCALE}
    />
  );
}
