import { NATION_ALIASES } from '../data/nationAliases';
import { NATION_CODES } from '../data/nations';
import { normalizeSearchText } from '../engine/search/normalizeSearchText';
import type { NationCode } from '../types/player';
import type { LanguageCode } from '../types/settings';
import { getLocaleData } from './localeData/getLocaleData';

interface SearchEntry {
  code: NationCode;
  /** Normalized words, each preceded by a space. */
  searchText: string;
}

const searchEntriesByLanguage = new Map<LanguageCode, SearchEntry[]>();

/** Returns the code itself for a nation that this version of the app does not know. */
export function getNationName(code: NationCode, language: LanguageCode): string {
  return getLocaleData(language).nationNames[code] ?? code;
}

function getSearchEntries(language: LanguageCode): SearchEntry[] {
  const entries =
    searchEntriesByLanguage.get(language) ??
    NATION_CODES.map((code) => {
      const names = [
        getNationName(code, language),
        getNationName(code, 'en'),
        NATION_ALIASES[code],
      ];
      return { code, searchText: ` ${normalizeSearchText(names.join(' '))}` };
    });
  searchEntriesByLanguage.set(language, entries);
  return entries;
}

/** Matches the start of any word of a nation's name in the language, its English name or an alias. */
export function findNationCodes(searchWord: string, language: LanguageCode): NationCode[] {
  const prefix = normalizeSearchText(searchWord);
  if (prefix === '') {
    return [];
  }
  return getSearchEntries(language)
    .filter((entry) => entry.searchText.includes(` ${prefix}`))
    .map((entry) => entry.code);
}

/** Returns every nation, in the alphabetical order of the language. */
export function listNationCodes(language: LanguageCode): NationCode[] {
  const collator = new Intl.Collator(language);
  return [...NATION_CODES].sort((first, second) =>
    collator.compare(getNationName(first, language), getNationName(second, language)),
  );
}
