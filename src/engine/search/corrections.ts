import { distance } from 'fastest-levenshtein';

/** Shorter text is one edit away from too many names. */
const MIN_CORRECTED_TEXT_LENGTH = 3;
/** The length from which a word may be a misspelt prefix. */
const MIN_PREFIX_LENGTH = 5;
/** Bounds the size of the SQL statement. */
const MAX_CORRECTION_COUNT = 40;

/** A test that SQL can apply, and that every term within one edit of a word passes. */
export interface CandidatePattern {
  /** A term passes if it starts with head or ends with tail, and its length is in the range. */
  head: string;
  tail: string;
  minLength: number;
  maxLength: number;
  /** When true, a longer term also passes if it starts with head. */
  allowsLongerTerms: boolean;
}

/** One character separates head from tail, so that no transposition changes both. */
export function getCandidatePattern(word: string): CandidatePattern {
  const characters = [...word];
  const middleIndex = Math.floor(characters.length / 2);
  return {
    head: characters.slice(0, middleIndex).join(''),
    tail: characters.slice(middleIndex + 1).join(''),
    minLength: characters.length - 1,
    maxLength: characters.length + 1,
    allowsLongerTerms: characters.length >= MIN_PREFIX_LENGTH,
  };
}

export function canCorrectWords(words: readonly string[]): boolean {
  return words.join('').length >= MIN_CORRECTED_TEXT_LENGTH;
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/**
 * True when word is correction with a character omitted, doubled or transposed. A name has far
 * fewer of these variants than substitutions, so each is more probable.
 */
export function isLikelyError(word: string, correction: string): boolean {
  const collapseRepeats = (text: string): string => text.replace(/(.)\1/g, '$1');
  return (
    correction.length > word.length ||
    collapseRepeats(word) === collapseRepeats(correction) ||
    listTranspositions(word).includes(correction)
  );
}

/** Omits each inner character in turn, since it may have been typed in place of a space. */
export function listSpaceCorrections(word: string): string[] {
  const characters = [...word];
  return characters
    .slice(1, -1)
    .slice(0, MAX_CORRECTION_COUNT)
    .map((_, index) =>
      [...characters.slice(0, index + 1), ...characters.slice(index + 2)].join(''),
    );
}

/**
 * Returns the terms that are one typing error from word: an inserted, omitted or replaced
 * character, or two transposed ones. When there is none, returns the terms with such a prefix.
 */
export function findCorrections(word: string, terms: readonly string[]): string[] {
  const transpositions = listTranspositions(word);
  const isNear = (text: string): boolean =>
    Math.abs(text.length - word.length) <= 1 &&
    (transpositions.includes(text) || distance(word, text) === 1);
  const nearTerms = terms.filter(isNear);
  if (nearTerms.length > 0) {
    return nearTerms.slice(0, MAX_CORRECTION_COUNT);
  }

  const { head, allowsLongerTerms } = getCandidatePattern(word);
  const prefixLengths = [word.length - 1, word.length, word.length + 1];
  const hasNearPrefix = (term: string): boolean =>
    term.startsWith(head) &&
    !term.startsWith(word) &&
    prefixLengths.some((length) => isNear(term.slice(0, length)));
  return allowsLongerTerms ? terms.filter(hasNearPrefix).slice(0, MAX_CORRECTION_COUNT) : [];
}
