import { DEMONYM_ENDINGS, DEMONYM_PATTERNS, DEMONYMS } from '../data/demonyms';
import type { NationCode } from '../types/player';
import type { LanguageCode } from '../types/settings';
import { getLocaleData } from './localeData/getLocaleData';

/** Adds each ending both after and in place of a final vowel. Not every result is a real word. */
function listInflections(word: string, language: LanguageCode): string[] {
  const stem = word.replace(/([aeo]|ός|ος)$/, '');
  const endings = DEMONYM_ENDINGS[language] ?? [];
  return [word, ...endings.flatMap((ending) => [word + ending, stem + ending])];
}

/** Returns the phrases by which a search in the language names the people of a nation. */
export function listDemonyms(language: LanguageCode): { code: NationCode; phrase: string }[] {
  const listedDemonyms = (DEMONYMS[language]?.split(',') ?? []).flatMap((entry) => {
    const [code = '', ...words] = entry.trim().split(/\s+/);
    return words.map((word) => ({ code, word }));
  });
  const derivedDemonyms = (DEMONYM_PATTERNS[language] ?? []).flatMap((pattern) =>
    Object.entries(getLocaleData(language).nationNames).map(([code, name]) => ({
      code,
      word: pattern.replace('#', name),
    })),
  );
  return [...listedDemonyms, ...derivedDemonyms].flatMap(({ code, word }) =>
    [...new Set(listInflections(word, language))].map((phrase) => ({ code, phrase })),
  );
}
