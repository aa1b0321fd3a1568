import { clampNumber } from '../../engine/math/arithmetic';
import type { FontRole } from './advanceWidths';
import { estimateTextWidth } from './estimateTextWidth';

export interface TextFitOptions {
  text: string;
  font: FontRole;
  maxWidth: number;
  maxFontSize: number;
  minFontSize?: number;
}

export interface FittedText {
  lines: string[];
  fontSize: number;
}

/** Text with no break opportunity may shrink to this fraction of minFontSize. */
export const UNBREAKABLE_SHRINK_RATIO = 0.7;

/** Returns the largest font size at which text fits on one line, but not below minFontSize. */
export function fitFontSize({
  text,
  font,
  maxWidth,
  maxFontSize,
  minFontSize = 1,
}: TextFitOptions): number {
  const widthPerPoint = estimateTextWidth(text, font, 1);
  if (widthPerPoint * maxFontSize <= maxWidth) {
    return maxFontSize;
  }
  return clampNumber(maxWidth / widthPerPoint, minFontSize, maxFontSize);
}

export function findWidestLine(lines: readonly string[], font: FontRole): string {
  return lines.reduce((widest, line) =>
    estimateTextWidth(line, font, 1) > estimateTextWidth(widest, font, 1) ? line : widest,
  );
}

/** Returns the candidate whose widest line is narrowest, or the unsplit text if none is narrower. */
export function findNarrowestSplit(
  text: string,
  candidates: readonly string[][],
  font: FontRole,
): string[] {
  const getWidth = (lines: string[]): number =>
    estimateTextWidth(findWidestLine(lines, font), font, 1);
  return candidates.reduce(
    (best, lines) => (getWidth(lines) < getWidth(best) ? lines : best),
    [text],
  );
}

/** Splits after the space or hyphen that gives the narrowest result, if there is one. */
function splitIntoLines(text: string, font: FontRole): string[] {
  const candidates = Array.from(text.matchAll(/[ -]/g)).map(({ index }) => [
    text.slice(0, index + 1).trim(),
    text.slice(index + 1).trim(),
  ]);
  return findNarrowestSplit(text, candidates, font);
}

/** Shrinks text on one line down to minFontSize, then wraps it onto two lines. */
export function fitTextLines(options: TextFitOptions): FittedText {
  const { text, font, maxFontSize, minFontSize = 1 } = options;
  const wrapFontSize = Math.min(minFontSize, maxFontSize);
  const singleLineFontSize = fitFontSize({ ...options, minFontSize: 0 });
  if (singleLineFontSize >= wrapFontSize) {
    return { lines: [text], fontSize: singleLineFontSize };
  }
  const lines = splitIntoLines(text, font);
  const fontSize = fitFontSize({
    ...options,
    text: findWidestLine(lines, font),
    maxFontSize: wrapFontSize,
    minFontSize: wrapFontSize * UNBREAKABLE_SHRINK_RATIO,
  });
  return { lines, fontSize };
}
