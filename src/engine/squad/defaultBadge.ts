import { DEFAULT_KITS, FIRST_DEFAULT_KIT } from '../../data/defaultKits';
import type { Badge, Kit } from '../../types/badge';
import type { LanguageCode } from '../../types/settings';
import { splitWords, truncateCodePoints } from '../formatting/text';
import { toUpperCase } from '../formatting/upperCase';

export const BADGE_INITIALS_MAX_LENGTH = 3;

const NON_WORD_PATTERN = /[^\p{L}\p{M}\p{N}\s]/gu;
const FALLBACK_INITIALS = 'XI';

/** Returns the first letter of each word, or the first letters of a name that has one word. */
export function getInitials(name: string, language: LanguageCode): string {
  const words = splitWords(name.replace(NON_WORD_PATTERN, ''));
  const letters = words.length > 1 ? words.map((word) => truncateCodePoints(word, 1)) : words;
  const initials = toUpperCase(letters.join(''), language);
  return truncateCodePoints(initials, BADGE_INITIALS_MAX_LENGTH) || FALLBACK_INITIALS;
}

export function getDefaultKit(kitIndex: number): Kit {
  return DEFAULT_KITS[kitIndex % DEFAULT_KITS.length] ?? FIRST_DEFAULT_KIT;
}

export function createDefaultBadge(id: string, initials: string, kitIndex: number): Badge {
  return {
    ...getDefaultKit(kitIndex),
    id,
    layout: 'shield',
    photoFileName: null,
    flagCode: null,
    kitNumber: null,
    initials,
    isUserEdited: false,
  };
}
