import { NATION_ALIASES } from '../data/nationAliases';
import { NATION_CODES } from '../data/nations';
import { createNationMatcher } from '../engine/search/createNationMatcher';
import { normalizeSearchText } from '../engine/search/normalizeSearchText';
import type { NationMatcher } from '../engine/search/playerQuery';
import type { NationCode } from '../types/player';
import type { LanguageCode } from '../types/settings';
import { getLocaleData } from './localeData/getLocaleData';

const matchersByLanguage = new Map<LanguageCode, NationMatcher[]>();

/** Returns the code itself for a nation that this version of the app does not define. */
export function getNationName(code: NationCode, language: LanguageCode): string {
  return getLocaleData(language).nationNames[code] ?? code;
}

function getMatchers(language: LanguageCode): NationMatcher[] {
  const matchers = matchersByLanguage.get(language) ?? [
    createNationMatcher(NATION_CODES, (code) => getNationName(code, language)),
    createNationMatcher(NATION_CODES, (code) => getNationName(code, 'en')),
    createNationMatcher(Object.keys(NATION_ALIASES), (code) => NATION_ALIASES[code] ?? code),
  ];
  matchersByLanguage.set(language, matchers);
  return matchers;
}

/** Matches a word or phrase against the names in the language, the English names and the aliases. */
export function findNationCodes(searchWord: string, language: LanguageCode): NationCode[] {
  const phrase = normalizeSearchText(searchWord);
  return [...new Set(getMatchers(language).flatMap((matchNations) => matchNations(phrase)))];
}

/** Returns every nation, in the alphabetical order of the language. */
export function listNationCodes(language: LanguageCode): NationCode[] {
  const collator = new Intl.Collator(language);
  return [...NATION_CODES].sort((first, second) =>
    collator.compare(getNationName(first, language), getNationName(second, language)),
  );
}
