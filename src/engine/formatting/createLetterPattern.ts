const LETTER_PATTERN = /\p{L}/u;

/**
 * Compiles a pattern whose source has `\p{L}`, which must be outside any character class. Babel
 * expands each `\p{L}` of a literal to 9 KB of ranges, so the patterns share one expansion.
 */
export function createLetterPattern(source: string, flags: '' | 'g' = ''): RegExp {
  return new RegExp(
    source.split('\\p{L}').join(LETTER_PATTERN.source),
    LETTER_PATTERN.flags + flags,
  );
}
