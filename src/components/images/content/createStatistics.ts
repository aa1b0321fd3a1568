import type { TFunction } from 'i18next';

import { getTextDirection, isolateLeftToRight } from '../../../engine/formatting/bidi';
import {
  convertValueChange,
  type SquadComparison,
  type ValueChange,
} from '../../../engine/squad/compareSquads';
import type { Statistic } from '../../../graphics/image/layoutComparison';
import type { Formatters } from '../../../i18n/createFormatters';
import type { QuotaSummary } from '../../../types/quota';
import { createVerdict } from './quotaContent';

const UNKNOWN_VALUE = '–';
const STATISTIC_COUNT = 3;

interface Localization extends Pick<Formatters, 'formatDifference' | 'language'> {
  t: TFunction;
}

function createStatistic(
  label: string,
  { before, after, difference }: ValueChange,
  format: (value: number) => string,
  { t, formatDifference }: Localization,
): Statistic {
  const differenceText = formatDifference(difference, format);
  const previousText =
    before === null ? '' : t('images.comparison.previousValue', { value: format(before) });
  return {
    label,
    value: after === null ? UNKNOWN_VALUE : format(after),
    difference: differenceText,
    note: difference !== null && !differenceText ? t('images.comparison.unchanged') : previousText,
  };
}

function createQuotaStatistic(
  before: QuotaSummary | null,
  after: QuotaSummary,
  { t, formatDifference, language }: Localization,
): Statistic {
  const getTotal = (summary: QuotaSummary): number =>
    summary.foreignCount + summary.youngForeignCount;
  const formatCounts = (summary: QuotaSummary): string =>
    summary.rule.youngForeignMax === 0
      ? String(summary.foreignCount)
      : `${summary.foreignCount}+${summary.youngForeignCount}`;
  const createNote = (previousCounts: string): string =>
    previousCounts === formatCounts(after)
      ? t('images.comparison.unchanged')
      : t('images.comparison.previousValue', {
          value: isolateLeftToRight(previousCounts, getTextDirection(language)),
        });
  return {
    label: t('images.comparison.foreignCount'),
    value: formatCounts(after),
    difference: formatDifference(before && getTotal(after) - getTotal(before), String),
    note: before ? createNote(formatCounts(before)) : '',
    verdict: createVerdict(after, t),
  };
}

/** The player count replaces the average age when hidden, and the quota when the rule is off. */
export function createStatistics(
  { averageAge, totalValue, playerCount, quota }: SquadComparison,
  showAges: boolean,
  {
    formatDecimal,
    formatDifference,
    formatInteger,
    formatExactMoney,
    displayCurrency,
    language,
  }: Formatters,
  t: TFunction,
): Statistic[] {
  const localization = { t, formatDifference, language };
  return [
    showAges
      ? createStatistic(t('images.comparison.averageAge'), averageAge, formatDecimal, localization)
      : null,
    createStatistic(
      t('images.comparison.totalValue'),
      convertValueChange(totalValue, displayCurrency),
      (cents) => formatExactMoney({ cents, currencyCode: displayCurrency.currencyCode }),
      localization,
    ),
    quota.after && createQuotaStatistic(quota.before, quota.after, localization),
    createStatistic(t('images.comparison.playerCount'), playerCount, formatInteger, localization),
  ]
    .filter((statistic) => statistic !== null)
    .slice(0, STATISTIC_COUNT);
}
