import { collapseWhitespace } from '../formatting/text';
import { validateShortName } from '../player/customPlayer';

/** Returns the normalized name, or null for blank text. It has the limit of a short name. */
export function parseShirtName(text: string): string | null {
  const error = validateShortName(text);
  if (error !== null) {
    throw new RangeError(`text must be a valid short name, received "${text}" (${error})`);
  }
  return collapseWhitespace(text) || null;
}
