import type { ParseKeys, TFunction } from 'i18next';

import type { LeagueId, RulePreset } from '../data/rulePresets';
import {
  getTextDirection,
  isolateLeftToRight,
  type TextDirection,
} from '../engine/formatting/bidi';
import { joinDetails } from '../engine/formatting/details';
import { formatList } from '../engine/formatting/list';
import { formatLimits } from '../engine/quota/formatLimits';
import type {
  LimitKind,
  LimitResult,
  QuotaCategory,
  QuotaSummary,
  QuotaTerminology,
  RuleValues,
} from '../types/quota';
import type { LanguageCode } from '../types/settings';

const LEAGUE_KEYS = {
  'super-lig': 'quota.league.superLig',
  'saudi-pro-league': 'quota.league.saudiProLeague',
  'indonesia-super-league': 'quota.league.indonesiaSuperLeague',
  'premier-league': 'quota.league.premierLeague',
  'la-liga': 'quota.league.laLiga',
  'ligue-1': 'quota.league.ligue1',
  'serie-a': 'quota.league.serieA',
  'russian-premier-league': 'quota.league.russianPremierLeague',
  'liga-mx': 'quota.league.ligaMx',
  brasileirao: 'quota.league.brasileirao',
  'j1-league': 'quota.league.j1League',
  'k-league-1': 'quota.league.kLeague1',
  mls: 'quota.league.mls',
} as const satisfies Record<LeagueId, ParseKeys>;

const CATEGORY_KEYS = {
  foreign: {
    domestic: 'common.countAs.domestic',
    foreign: 'common.countAs.foreign',
    youngForeign: 'common.countAs.youngForeign',
  },
  nonEu: {
    domestic: 'quota.term.euOrExempt',
    foreign: 'quota.term.nonEu',
    youngForeign: 'quota.term.youngNonEu',
  },
  homeGrown: {
    domestic: 'quota.term.homeGrown',
    foreign: 'quota.term.notHomeGrown',
    youngForeign: 'quota.term.under21',
  },
  locallyTrained: {
    domestic: 'quota.term.locallyTrained',
    foreign: 'quota.term.trainedAbroad',
    youngForeign: 'quota.term.under22',
  },
  international: {
    domestic: 'common.countAs.domestic',
    foreign: 'quota.term.international',
    youngForeign: 'quota.term.youngInternational',
  },
} as const satisfies Record<QuotaTerminology, Record<QuotaCategory, ParseKeys>>;

const SPOKEN_KEYS = {
  foreign: 'common.quotaChip.spokenForeign',
  youngForeign: 'common.quotaChip.spokenYoung',
} as const;

type Terminology = Pick<RuleValues, 'terminology'>;

export function getLeagueName({ leagueId }: RulePreset, t: TFunction): string {
  return t(LEAGUE_KEYS[leagueId]);
}

export function formatSeasons({ seasons }: RulePreset, language: LanguageCode): string {
  const direction = getTextDirection(language);
  return formatList(
    seasons.map((season) => isolateLeftToRight(season, direction)),
    language,
  );
}

/** Returns a name such as "Süper Lig 2025-26". */
export function getPresetName(preset: RulePreset, t: TFunction, language: LanguageCode): string {
  return t('quota.rule.leagueSeason', {
    league: getLeagueName(preset, t),
    season: formatSeasons(preset, language),
  });
}

/** Returns the league's own word, such as "Non-EU". */
export function getCategoryName(category: QuotaCategory, rule: Terminology, t: TFunction): string {
  return t(CATEGORY_KEYS[rule.terminology][category]);
}

export function getLimitName(kind: LimitKind, rule: Terminology, t: TFunction): string {
  switch (kind) {
    case 'starters':
      return t('quota.limit.starters');
    case 'squad':
      return t('quota.limit.squad');
    default:
      return getCategoryName(kind, rule, t);
  }
}

/** Returns "9/8". */
export function formatCounter({ count, max }: Pick<LimitResult, 'count' | 'max'>): string {
  return `${count}/${max}`;
}

/** Returns "Squad 21/25", with a no-break space, so that a line never starts with the value. */
export function formatNamedValue(name: string, value: string, direction: TextDirection): string {
  return `${name}\u00a0${isolateLeftToRight(value, direction)}`;
}

/** Returns a sentence for a screen reader, such as "Non-EU: 2 of 3." */
export function describeLimit(limit: LimitResult, rule: Terminology, t: TFunction): string {
  const { kind, count, max } = limit;
  if (rule.terminology === 'foreign' && (kind === 'foreign' || kind === 'youngForeign')) {
    return t(SPOKEN_KEYS[kind], { used: count, max });
  }
  return t('quota.limit.spoken', { name: getLimitName(kind, rule, t), used: count, max });
}

/** Returns the maximums in a line, such as "Foreign 13 · On the pitch 8". */
export function describeRule(rule: RuleValues, t: TFunction, direction: TextDirection): string {
  const describeMaximum = (name: string, max: string | number | null): string | null =>
    max === null ? null : formatNamedValue(name, String(max), direction);
  const startersName = rule.isMatchSheetLimit
    ? t('quota.limit.matchSheet')
    : getLimitName('starters', rule, t);
  return (
    joinDetails([
      describeMaximum(getLimitName('foreign', rule, t), formatLimits(rule)),
      describeMaximum(startersName, rule.startingForeignMax),
      describeMaximum(getLimitName('squad', rule, t), rule.squadMax),
    ]) || t('quota.limit.none')
  );
}

export function getVerdictTitle({ limits, excessCount }: QuotaSummary, t: TFunction): string {
  if (excessCount === 0) {
    return t('quota.verdict.within');
  }
  return limits.some((limit) => limit.kind !== 'starters' && limit.excessCount > 0)
    ? t('quota.verdict.over', { count: excessCount })
    : t('quota.verdict.overOnPitch', { count: excessCount });
}

function describeFix({ kind, excessCount }: LimitResult, rule: Terminology, t: TFunction): string {
  return kind === 'starters'
    ? t('quota.verdict.bench', { name: getCategoryName('foreign', rule, t), count: excessCount })
    : t('quota.verdict.letGo', { name: getLimitName(kind, rule, t), count: excessCount });
}

/** Returns the sentences that say how to fix each exceeded limit. */
export function listFixes({ limits, rule }: QuotaSummary, t: TFunction): string[] {
  return limits
    .filter((limit) => limit.excessCount > 0)
    .map((limit) => describeFix(limit, rule, t));
}

/** Returns the sentences that explain a surplus which is not an excess. */
export function listNotes(summary: QuotaSummary, t: TFunction): string[] {
  const { youngOverflowCount, tradedCount, matchSheetSurplusCount } = summary;
  return [
    youngOverflowCount > 0 && t('quota.verdict.overflow', { count: youngOverflowCount }),
    tradedCount > 0 && t('quota.verdict.traded', { count: tradedCount }),
    matchSheetSurplusCount > 0 && t('quota.verdict.sitOut', { count: matchSheetSurplusCount }),
  ].filter((note) => note !== false);
}
