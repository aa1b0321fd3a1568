import type { LanguageCode } from '../../types/settings';

export type TextDirection = 'ltr' | 'rtl';

export const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps the order of text such as 11/10, 10+4 or 4-2-3-1 inside a right-to-left sentence. */
export function isolateLeftToRight(text: string, direction: TextDirection): string {
  return direction === 'rtl' ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}

/** Lays out text in the direction of its first letter, independently of the text around it. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

export function getTextDirection(language: LanguageCode): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}
