export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Unlike String.slice, this never splits a surrogate pair. */
export function truncateCodePoints(text: string, maxCount: number): string {
  return Array.from(text).slice(0, Math.max(0, maxCount)).join('');
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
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
