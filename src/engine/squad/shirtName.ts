import { collapseWhitespace, countCodePoints } from '../formatting/text';

export const SHIRT_NAME_MAX_LENGTH = 20;

/** Blank text is valid and means the player's own short name. Lengths are in code points. */
export function validateShirtName(text: string): 'tooLong' | null {
  return countCodePoints(collapseWhitespace(text)) > SHIRT_NAME_MAX_LENGTH ? 'tooLong' : null;
}

/** Returns the normalized name, or null for blank text. Throws if the text is invalid. */
export function parseShirtName(text: string): string | null {
  if (validateShirtName(text) !== null) {
    throw new RangeError(
      `text must be at most ${SHIRT_NAME_MAX_LENGTH} code points, received "${text}"`,
    );
  }
  return collapseWhitespace(text) || null;
}
