import { DEFAULT_KITS, FIRST_DEFAULT_KIT } from '../../data/defaultKits';
import type { Badge, Kit } from '../../types/badge';
import type { LanguageCode } from '../../types/settings';
import { splitWords, truncateCodePoints } from '../formatting/text';
import { mustKeepCase, toUpperCase } from '../formatting/upperCase';

export const BADGE_INITIALS_MAX_LENGTH = 3;

const NON_WORD_PATTERN = /[^\p{L}\p{M}\p{N}\s]/gu;
/** ال or its transliteration at the start of a word. It is not an article in الله. */
const ARABIC_ARTICLE_PATTERN = /(^|\s)(?:ال(?!له(?:\s|$))|al[- ])(?=\p{L}{2})/giu;
const FALLBACK_INITIALS = 'FC';

/** Returns the first letter of each word, or the first letters of a name that has one word. */
export function getInitials(name: string, language: LanguageCode): string {
  const words = splitWords(
    name.replace(ARABIC_ARTICLE_PATTERN, '$1').replace(NON_WORD_PATTERN, ''),
  );
  const letters = words.length > 1 ? words.map((word) => truncateCodePoints(word, 1)) : words;
  const typedInitials = truncateCodePoints(letters.join(''), BADGE_INITIALS_MAX_LENGTH);
  const initials =
    words.length === 1 && mustKeepCase(typedInitials, language)
      ? typedInitials
      : toUpperCase(typedInitials, language);
  // Upper-casing can turn one letter into two.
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
