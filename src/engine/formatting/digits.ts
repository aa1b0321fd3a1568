/** Arabic-Indic, Persian, Thai and full-width digits. Each block starts at a multiple of 16. */
const NON_LATIN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59\uff10-\uff19]/g;

export function toLatinDigits(text: string): string {
  return text.replace(NON_LATIN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns null unless the text is a non-negative whole number. */
export function parseInteger(text: string): number | null {
  const digits = toLatinDigits(text.trim());
  const value = Number(digits);
  return /^\d+$/.test(digits) && Number.isSafeInteger(value) ? value : null;
}
