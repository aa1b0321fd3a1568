import type { TFunction } from 'i18next';

import { joinDetails } from '../engine/formatting/details';
import { getAverageAge, getTotalValue } from '../engine/squad/statistics';
import type { CalendarDate } from '../types/player';
import type { Squad } from '../types/squad';
import type { Formatters } from './createFormatters';

/** Returns "Avg age 27.3 · €300M" without its unknown parts, so '' for an empty squad. */
export function describeStatistics(
  squad: Squad,
  today: CalendarDate,
  t: TFunction,
  { formatDecimal, formatMoney }: Formatters,
): string {
  const averageAge = getAverageAge(squad, today);
  const totalValue = getTotalValue(squad);
  return joinDetails([
    averageAge !== null && t('editor.averageAge', { age: formatDecimal(averageAge) }),
    totalValue !== null && formatMoney(totalValue),
  ]);
}
