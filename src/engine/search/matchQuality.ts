import { canCorrectWords, findCorrections } from './corrections';
import { getNameKey } from './searchText';

/**
 * Best first.
 * - exact: the text is a whole name, short name, local name or alias.
 * - word: each typed word is a word of those names.
 * - prefix: each typed word starts a word of those names.
 * - related: some or all of the words name the player's club or nation.
 * - near: a word has a typing error.
 */
export const MATCH_QUALITIES = ['exact', 'word', 'prefix', 'related', 'near'] as const;
export type MatchQuality = (typeof MATCH_QUALITIES)[number];

/** searchText comes from createSearchText, and words from getSearchWords. */
export function getMatchQuality(searchText: string, words: readonly string[]): MatchQuality | null {
  if (words.length === 0) {
    return null;
  }
  const paddedText = ` ${searchText} `;
  const hasToken = (token: string): boolean => paddedText.includes(` ${token} `);
  const hasPrefix = (word: string): boolean => paddedText.includes(` ${word}`);
  if (hasToken(getNameKey(words))) {
    return 'exact';
  }
  if (words.every(hasPrefix)) {
    return words.every(hasToken) ? 'word' : 'prefix';
  }
  const hasCorrection = (word: string): boolean =>
    findCorrections(word, searchText.split(' ')).length > 0;
  const isNear =
    canCorrectWords(words) && words.every((word) => hasPrefix(word) || hasCorrection(word));
  return isNear ? 'near' : null;
}
