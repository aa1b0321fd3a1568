import { clampNumber } from '../../engine/math/arithmetic';
import type { FontRole } from './advanceWidths';
import { estimateTextWidth } from './estimateTextWidth';
import { listWordBreaks } from './listWordBreaks';
import { MIN_FONT_SIZE } from './minFontSize';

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

interface LineFitOptions extends Required<TextFitOptions> {
  canWrap?: boolean;
}

interface LegibleFitOptions extends TextFitOptions {
  /** The capacity of the shape behind the text, which exceeds maxWidth and maxFontSize. */
  limits: { width: number; fontSize: number };
}

const ELLIPSIS = '…';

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

/** Like fitFontSize, but returns null when the text exceeds limits at minFontSize. */
export function fitLegibleFontSize({
  limits,
  minFontSize = MIN_FONT_SIZE,
  ...options
}: LegibleFitOptions): number | null {
  const minWidth = estimateTextWidth(options.text, options.font, minFontSize);
  if (limits.fontSize < minFontSize || limits.width < minWidth) {
    return null;
  }
  return Math.max(minFontSize, fitFontSize(options));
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

/** Splits text between words, or inside a word when only that makes both lines fit in maxWidth. */
function splitIntoLines({ text, font, maxWidth, minFontSize }: LineFitOptions): string[] {
  const separatorBreaks = Array.from(text.matchAll(/[ \-・]/g)).map(({ index }) => [
    text.slice(0, index + 1).trim(),
    text.slice(index + 1).trim(),
  ]);
  const doLinesFit = (lines: string[]): boolean =>
    lines.every((line) => estimateTextWidth(line, font, minFontSize) <= maxWidth);
  const wordLines = findNarrowestSplit(text, separatorBreaks, font);
  if (doLinesFit(wordLines)) {
    return wordLines;
  }
  const brokenLines = findNarrowestSplit(text, listWordBreaks(text), font);
  return doLinesFit(brokenLines) ? brokenLines : wordLines;
}

/** Returns text, or its longest prefix that fits in maxWidth with an ellipsis. */
function truncateLine({ text, font, maxWidth, minFontSize }: LineFitOptions): string {
  const characters = Array.from(text);
  let line = text;
  while (characters.length > 1 && estimateTextWidth(line, font, minFontSize) > maxWidth) {
    characters.pop();
    line = characters.join('').replace(/[ -]+$/, '') + ELLIPSIS;
  }
  return line;
}

/** Shrinks text down to minFontSize, then wraps it onto two lines, and then truncates the lines. */
export function fitTextLines(options: LineFitOptions): FittedText {
  const { text, font, maxWidth, minFontSize, canWrap = true } = options;
  if (estimateTextWidth(text, font, minFontSize) <= maxWidth) {
    return { lines: [text], fontSize: Math.max(minFontSize, fitFontSize(options)) };
  }
  const lines = canWrap ? splitIntoLines(options) : [text];
  return {
    lines: lines.map((line) => truncateLine({ ...options, text: line })),
    fontSize: minFontSize,
  };
}
