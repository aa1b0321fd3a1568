import type { TFunction } from 'i18next';

import { getTextDirection } from '../../../engine/formatting/bidi';
import { joinDetails } from '../../../engine/formatting/details';
import { sumNumbers } from '../../../engine/math/arithmetic';
import { getMeterCells } from '../../../engine/quota/meterCells';
import { getQuotaSummary } from '../../../engine/quota/quotaSummary';
import type { Meter } from '../../../graphics/image/imageElements';
import type { Verdict } from '../../../graphics/image/spans';
import {
  formatCounter,
  formatNamedValue,
  getLimitName,
  getVerdictTitle,
} from '../../../i18n/quotaTexts';
import type { LimitResult, QuotaSummary } from '../../../types/quota';
import type { ContentContext } from './contentContext';

export function createVerdict(summary: QuotaSummary, t: TFunction): Verdict {
  return { text: getVerdictTitle(summary, t), isWarning: summary.excessCount > 0 };
}

export function createLimitMeter(limit: LimitResult, summary: QuotaSummary): Meter {
  return {
    cells: getMeterCells(limit, summary),
    category: limit.kind === 'youngForeign' ? 'youngForeign' : 'foreign',
  };
}

/** Returns a text such as "Non-EU 2/3". */
export function formatLimit(
  limit: LimitResult,
  { rule }: QuotaSummary,
  { t, formatters }: ContentContext,
): string {
  const direction = getTextDirection(formatters.language);
  return formatNamedValue(getLimitName(limit.kind, rule, t), formatCounter(limit), direction);
}

/**
 * While young players fill open foreign places, their own counter is above its maximum. The two
 * limits are then shown as one sum, which agrees with the verdict.
 */
function listLimitTexts(summary: QuotaSummary, context: ContentContext): string[] {
  const { limits, rule, youngOverflowCount, excessCount } = summary;
  const formatEach = (limit: LimitResult): string => formatLimit(limit, summary, context);
  if (youngOverflowCount === 0 || excessCount > 0) {
    return limits.map(formatEach);
  }
  const summedLimits = limits.filter(({ kind }) => kind === 'foreign' || kind === 'youngForeign');
  const sumText = formatNamedValue(
    summedLimits.map(({ kind }) => getLimitName(kind, rule, context.t)).join(' + '),
    formatCounter({
      count: sumNumbers(summedLimits.map(({ count }) => count)),
      max: sumNumbers(summedLimits.map(({ max }) => max)),
    }),
    getTextDirection(context.formatters.language),
  );
  return [sumText, ...limits.filter((limit) => !summedLimits.includes(limit)).map(formatEach)];
}

/** The verdict and every limit on one line, or null while the rule is off. */
export function createQuotaLine(context: ContentContext): Verdict | null {
  const summary = getQuotaSummary(context.squad);
  if (!summary) {
    return null;
  }
  const { text, isWarning } = createVerdict(summary, context.t);
  return { text: joinDetails([text, ...listLimitTexts(summary, context)]), isWarning };
}
