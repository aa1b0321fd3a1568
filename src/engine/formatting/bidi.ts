const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps the order of text such as 11/10, 10+4 or 4-2-3-1 inside a right-to-left sentence. */
export function isolateLeftToRight(text: string, direction: 'ltr' | 'rtl'): string {
  return direction === 'rtl' ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
}
