import type { ParseKeys, TFunction } from 'i18next';

import { getClassificationReason } from '../../engine/quota/classifyMember';
import type { Formatters } from '../../i18n/createFormatters';
import type { NationCode } from '../../types/player';
import type { ForeignRule } from '../../types/quota';
import type { SquadMember } from '../../types/squad';

/** The locale data has no demonyms, so only the most common passports have a translation key. */
const PASSPORT_KEYS = {
  BEL: 'quota.passport.belgian',
  DEU: 'quota.passport.german',
  ESP: 'quota.passport.spanish',
  FRA: 'quota.passport.french',
  HRV: 'quota.passport.croatian',
  IRL: 'quota.passport.irish',
  ITA: 'quota.passport.italian',
  NLD: 'quota.passport.dutch',
  POL: 'quota.passport.polish',
  PRT: 'quota.passport.portuguese',
} as const satisfies Record<NationCode, ParseKeys>;

function hasPassportKey(code: NationCode): code is keyof typeof PASSPORT_KEYS {
  return code in PASSPORT_KEYS;
}

/**
 * Returns the reason for the member's category, or null when it follows from the nation and age
 * that the row shows.
 */
export function describeReason(
  member: SquadMember,
  rule: ForeignRule,
  t: TFunction,
  { getNationName }: Formatters,
): string | null {
  const passportCode = member.player.secondNationalityCode ?? '';
  switch (getClassificationReason(member, rule)) {
    case 'override':
      return t('quota.page.overridden');
    case 'registered':
      return t('quota.reason.registered');
    case 'exemptNation':
      return t('quota.reason.exemptNation');
    case 'secondPassport':
      return hasPassportKey(passportCode)
        ? t(PASSPORT_KEYS[passportCode])
        : t('quota.reason.passport', { nation: getNationName(passportCode) });
    case 'birthDateUnknown':
      return t('quota.page.birthDateUnknown');
    case 'homeNation':
    case 'young':
    case 'foreignNation':
      return null;
  }
}
