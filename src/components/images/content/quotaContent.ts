import type { TFunction } from 'i18next';

import { getTextDirection } from '../../../engine/formatting/bidi';
import { joinDetails } from '../../../engine/formatting/details';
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

/** The verdict and every limit on one line, or null while the rule is off. */
export function createQuotaLine(context: ContentContext): Verdict | null {
  const summary = getQuotaSummary(context.squad);
  if (!summary) {
    return null;
  }
  const { text, isWarning } = createVerdict(summary, context.t);
  const limitTexts = summary.limits.map((limit) => formatLimit(limit, summary, context));
  return { text: joinDetails([text, ...limitTexts]), isWarning };
}
