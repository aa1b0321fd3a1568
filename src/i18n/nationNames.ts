import { NATION_ALIASES } from '../data/nationAliases';
import { NATION_CODES } from '../data/nations';
import type { NationFinder } from '../engine/import/readTableRow';
import { createNationMatcher, createPhraseMatcher } from '../engine/search/createNationMatcher';
import { normalizeSearchText } from '../engine/search/normalizeSearchText';
import type { NationMatcher } from '../engine/search/playerQuery';
import type { NationCode } from '../types/player';
import { LANGUAGE_CODES, type LanguageCode } from '../types/settings';
import { listDemonyms } from './demonyms';
import { getLocaleData } from './localeData/getLocaleData';

/** The patterns test normalized text, in which Hangul is decomposed. */
const LANGUAGES_BY_SCRIPT: readonly [RegExp, LanguageCode[]][] = [
  [/[\u0370-\u03ff]/, ['el']],
  [/[\u0400-\u04ff]/, ['ru', 'uk']],
  [/[\u0600-\u06ff]/, ['ar']],
  [/[\u0e00-\u0e7f]/, ['th']],
  [/[\u1100-\u11ff]/, ['ko']],
  [/[\u3040-\u9fff]/, ['ja', 'zh']],
];

const matchAliases = createNationMatcher(
  Object.keys(NATION_ALIASES),
  (code) => NATION_ALIASES[code] ?? code,
);
const matchersByLanguage = new Map<LanguageCode, NationMatcher[]>();

/** Returns the code itself for a nation that this version of the app does not define. */
export function getNationName(code: NationCode, language: LanguageCode): string {
  return getLocaleData(language).nationNames[code] ?? code;
}

/** Every name of a nation: in each language, and its aliases. */
export function listNationNames(code: NationCode): string[] {
  const names = LANGUAGE_CODES.map((language) => getNationName(code, language));
  return [...new Set([...names, ...(NATION_ALIASES[code]?.split(', ') ?? [])])];
}

function getMatchers(language: LanguageCode): NationMatcher[] {
  const matchers = matchersByLanguage.get(language) ?? [
    createNationMatcher(NATION_CODES, (code) => getNationName(code, language)),
    createPhraseMatcher(listDemonyms(language)),
  ];
  matchersByLanguage.set(language, matchers);
  return matchers;
}

/**
 * Matches a word or phrase against the aliases, and against the names and demonyms of the
 * language, of English and of each language that is written in the phrase's script.
 */
export function findNationCodes(searchWord: string, language: LanguageCode): NationCode[] {
  const phrase = normalizeSearchText(searchWord);
  const scriptLanguages = LANGUAGES_BY_SCRIPT.find(([script]) => script.test(phrase))?.[1] ?? [];
  const languages = new Set<LanguageCode>([language, 'en', ...scriptLanguages]);
  const matchers = [...[...languages].flatMap(getMatchers), matchAliases];
  return [...new Set(matchers.flatMap((matchNations) => matchNations(phrase)))];
}

/** Finds a nation by its whole name in the language or in English. Indexes the names on first use. */
export function createNationFinder(language: LanguageCode): NationFinder {
  let matchName: NationMatcher | undefined;
  return (text) => {
    matchName ??= createPhraseMatcher(
      NATION_CODES.flatMap((code) => [
        { code, phrase: getNationName(code, language) },
        { code, phrase: getNationName(code, 'en') },
      ]),
    );
    return matchName(normalizeSearchText(text))[0];
  };
}

/** Returns every nation, in the alphabetical order of the language. */
export function listNationCodes(language: LanguageCode): NationCode[] {
  const collator = new Intl.Collator(language);
  return [...NATION_CODES].sort((first, second) =>
    collator.compare(getNationName(first, language), getNationName(second, language)),
  );
}
