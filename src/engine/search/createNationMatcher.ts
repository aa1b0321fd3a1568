import type { NationCode } from '../../types/player';
import { normalizeSearchText } from './normalizeSearchText';
import type { NationMatcher } from './playerQuery';

/** A shorter prefix matches too many nations to be useful. */
const MIN_PREFIX_LENGTH = 3;

/** Matches a nation by its whole name, or by a prefix that starts at any word of its name. */
export function createNationMatcher(
  nationCodes: readonly NationCode[],
  getName: (code: NationCode) => string,
): NationMatcher {
  const nations = nationCodes.map((code) => ({
    code,
    paddedName: ` ${normalizeSearchText(getName(code))}`,
  }));

  return (normalizedPhrase) => {
    const paddedPhrase = ` ${normalizedPhrase}`;
    const isPrefixAllowed = normalizedPhrase.length >= MIN_PREFIX_LENGTH;
    return nations
      .filter(({ paddedName }) =>
        isPrefixAllowed ? paddedName.includes(paddedPhrase) : paddedName === paddedPhrase,
      )
      .map(({ code }) => code);
  };
}
