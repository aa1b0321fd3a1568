import { estimateTextWidth } from '../text/estimateTextWidth';

/** A word with the space, hyphen or Japanese name separator after it. */
const WORD_PATTERN = /[^ \-・＝=·]*[ \-・＝=·]*/g;

/** Breaks name between words, and inside a word only when that word exceeds maxWidth. */
export function wrapName(name: string, fontSize: number, maxWidth: number): string[] {
  const isWithinWidth = (text: string): boolean =>
    estimateTextWidth(text.trim(), 'heading', fontSize) <= maxWidth;
  if (isWithinWidth(name)) {
    return [name];
  }
  const segments = (name.match(WORD_PATTERN) ?? []).flatMap((word) =>
    isWithinWidth(word) ? word : Array.from(word),
  );
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && !isWithinWidth(line + segment)) {
      lines.push(line);
      line = '';
    }
    line += segment;
  }
  return [...lines, line].map((text) => text.trim());
}
