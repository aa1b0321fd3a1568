import type { NationCode } from '../../types/player';
import { normalizeSearchText } from './normalizeSearchText';
import type { NationMatcher } from './playerQuery';

/** Bounds the size of the SQL statement for pasted text. */
const MAX_WORD_COUNT = 12;

const CLUB_DESIGNATORS = new Set(['fc', 'afc', 'sfc', 'cf', 'sc', 'fk', 'sk', 'jk']);

/** An interpretation of the search words in which a leading or trailing phrase names a nation. */
export interface NationPhrase {
  nationCodes: readonly NationCode[];
  remainingWords: readonly string[];
}

/** Makes "Arsenal FC" equal to "Arsenal". Returns words unchanged when all are CLUB_DESIGNATORS. */
export function omitClubDesignators(words: string[]): string[] {
  const otherWords = words.filter((word) => !CLUB_DESIGNATORS.has(word));
  return otherWords.length > 0 ? otherWords : words;
}

export function getSearchWords(text: string): string[] {
  const normalizedText = normalizeSearchText(text);
  return normalizedText === ''
    ? []
    : omitClubDesignators(normalizedText.split(' ', MAX_WORD_COUNT));
}

/** Returns the longest nation phrase at each end of `words`: "al hilal saudi arabia". */
export function findNationPhrases(
  words: readonly string[],
  findNationCodes: NationMatcher,
): NationPhrase[] {
  function readPhrase(startIndex: number, endIndex: number): NationPhrase {
    return {
      nationCodes: findNationCodes(words.slice(startIndex, endIndex).join(' ')),
      remainingWords: [...words.slice(0, startIndex), ...words.slice(endIndex)],
    };
  }

  const wholePhrase = readPhrase(0, words.length);
  if (wholePhrase.nationCodes.length > 0) {
    return [wholePhrase];
  }

  const omittedCounts = words.slice(1).map((_, index) => index + 1);
  const trailingPhrases = omittedCounts.map((count) => readPhrase(count, words.length));
  const leadingPhrases = omittedCounts.map((count) => readPhrase(0, words.length - count));
  return [trailingPhrases, leadingPhrases].flatMap(
    (phrases) => phrases.find(({ nationCodes }) => nationCodes.length > 0) ?? [],
  );
}
