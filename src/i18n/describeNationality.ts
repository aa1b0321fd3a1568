import type { TFunction } from 'i18next';

import type { NationCode } from '../types/player';
import type { Formatters } from './createFormatters';

export function describeNationality(
  nationalityCode: NationCode | null,
  t: TFunction,
  { getNationName }: Formatters,
): string {
  return nationalityCode === null
    ? t('players.nationalityUnknown')
    : getNationName(nationalityCode);
}
