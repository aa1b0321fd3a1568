import type { NationCode } from '../../types/player';
import { normalizeSearchText } from './normalizeSearchText';
import type { NationMatcher } from './playerQuery';
import { listSpellings } from './searchText';

/** A shorter prefix matches too many nations to be useful. */
const MIN_PREFIX_LENGTH = 3;

/** Matches a nation by its whole name, or by a prefix that starts at any word of its name. */
export function createNationMatcher(
  nationCodes: readonly NationCode[],
  getName: (code: NationCode) => string,
): NationMatcher {
  const nations = nationCodes.map((code) => ({
    code,
    paddedNames: listSpellings(getName(code)).map((name) => ` ${normalizeSearchText(name)}`),
  }));

  return (normalizedPhrase) => {
    const paddedPhrase = ` ${normalizedPhrase}`;
    const isPrefixAllowed = normalizedPhrase.length >= MIN_PREFIX_LENGTH;
    const isMatch = (paddedName: string): boolean =>
      isPrefixAllowed ? paddedName.includes(paddedPhrase) : paddedName === paddedPhrase;
    return nations.filter(({ paddedNames }) => paddedNames.some(isMatch)).map(({ code }) => code);
  };
}

/** Matches only a whole phrase, so that the start of a player's name does not name a nation. */
export function createPhraseMatcher(
  entries: readonly { code: NationCode; phrase: string }[],
): NationMatcher {
  const codesByPhrase = new Map<string, NationCode[]>();
  for (const { code, phrase } of entries) {
    for (const key of listSpellings(phrase).map(normalizeSearchText)) {
      codesByPhrase.set(key, [...(codesByPhrase.get(key) ?? []), code]);
    }
  }
  return (normalizedPhrase) => codesByPhrase.get(normalizedPhrase) ?? [];
}
