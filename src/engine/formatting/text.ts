export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Unlike String.slice, this never splits a surrogate pair. */
export function truncateCodePoints(text: string, maxCount: number): string {
  return Array.from(text).slice(0, Math.max(0, maxCount)).join('');
}

/** Matches text of only zero-width, directional, filler and variation characters, or of none. */
const INVISIBLE_TEXT_PATTERN =
  /^(?:[\u00AD\u061C\u115F\u1160\u180E\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFFA0]|[\uFE00-\uFE0F]|\u034F)*$/;

/** Omits invisible words. Joiners and marks inside a visible word are kept. */
export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => !INVISIBLE_TEXT_PATTERN.test(word));
}

/** Trims the text and replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return splitWords(text).join(' ');
}

/** Returns null for valid text. maxLength is in code points, after collapsing whitespace. */
export function validateRequiredText(
  text: string,
  maxLength: number,
): 'required' | 'tooLong' | null {
  const length = countCodePoints(collapseWhitespace(text));
  if (length === 0) {
    return 'required';
  }
  return length > maxLength ? 'tooLong' : null;
}

/** Replaces each space with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
