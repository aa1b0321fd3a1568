import { estimateTextWidth } from '../text/estimateTextWidth';
import { needsSystemFont } from '../text/needsSystemFont';
import {
  findNarrowestSplit,
  findWidestLine,
  fitFontSize,
  type FittedText,
  type TextFitOptions,
} from '../text/fitText';

/** A break inside a word must give type this much larger than a break between words. */
const MIN_WORD_BREAK_SIZE_RATIO = 1.35;
/** Vietnamese letters with a dot below or two marks above, which would touch the next line. */
const STACKED_MARK_PATTERN = /[\u1ea0-\u1ef9]/;
/** Capitals with a cedilla, a comma or an ogonek below, which would touch the subtitle. */
const DESCENDER_PATTERN = /[ÇŞȘŢȚĄĘ]/;
const TITLE_LINE_HEIGHT_RATIOS = { regular: 1.04, withDescenders: 1.18, tall: 1.35 };

export interface HeaderText extends FittedText {
  lineHeight: number;
}

/** Returns the two lines with the largest type among the breaks that canBreakBefore allows. */
function fitTwoLines(
  options: TextFitOptions,
  canBreakBefore: (character: string) => boolean,
): FittedText {
  const { text, font } = options;
  const characters = Array.from(text);
  const candidates = characters
    .flatMap((character, index) => (index > 0 && canBreakBefore(character) ? index : []))
    .map((index) =>
      [characters.slice(0, index), characters.slice(index)].map((part) => part.join('').trim()),
    );
  const lines = findNarrowestSplit(text, candidates, font);
  return { lines, fontSize: fitFontSize({ ...options, text: findWidestLine(lines, font) }) };
}

/** Unlike fitTextLines, this also wraps scripts without spaces, and has no minimum size. */
function fitHeaderText(options: TextFitOptions, wrappedFontSize: number): FittedText {
  const singleLineFontSize = fitFontSize(options);
  if (singleLineFontSize >= wrappedFontSize * 0.9) {
    return { lines: [options.text], fontSize: singleLineFontSize };
  }
  const wrappedOptions = { ...options, maxFontSize: wrappedFontSize };
  const spaceSplit = fitTwoLines(wrappedOptions, (character) => character === ' ');
  if (spaceSplit.fontSize * MIN_WORD_BREAK_SIZE_RATIO >= wrappedFontSize) {
    return spaceSplit;
  }
  // A combining mark has no width and stays with its base character.
  const characterSplit = fitTwoLines(
    wrappedOptions,
    (character) => estimateTextWidth(character, options.font, 1) > 0,
  );
  return characterSplit.fontSize > spaceSplit.fontSize * MIN_WORD_BREAK_SIZE_RATIO
    ? characterSplit
    : spaceSplit;
}

function getTitleLineHeightRatio(text: string): number {
  const { regular, withDescenders, tall } = TITLE_LINE_HEIGHT_RATIOS;
  if (needsSystemFont(text) || STACKED_MARK_PATTERN.test(text)) {
    return tall;
  }
  return DESCENDER_PATTERN.test(text) ? withDescenders : regular;
}

export function fitTitle(text: string, maxWidth: number): HeaderText {
  const isSystemFont = needsSystemFont(text);
  const fittedText = fitHeaderText(
    { text, font: 'display', maxWidth, maxFontSize: isSystemFont ? 36 : 46 },
    isSystemFont ? 23 : 29,
  );
  return { ...fittedText, lineHeight: fittedText.fontSize * getTitleLineHeightRatio(text) };
}

export function fitSubtitle(text: string, maxWidth: number, maxFontSize: number): HeaderText {
  const fittedText = fitHeaderText({ text, font: 'textBold', maxWidth, maxFontSize }, 14);
  return { ...fittedText, lineHeight: fittedText.fontSize * (needsSystemFont(text) ? 1.4 : 1.25) };
}
