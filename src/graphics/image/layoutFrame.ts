import { collapseWhitespace } from '../../engine/formatting/text';
import { estimateTextWidth } from '../text/estimateTextWidth';
import { needsSystemFont } from '../text/needsSystemFont';
import {
  findNarrowestSplit,
  findWidestLine,
  fitFontSize,
  type FittedText,
  type TextFitOptions,
} from '../text/fitText';
import { CANVAS_HEIGHT, CONTENT_WIDTH, SECTION_GAP } from './imageMetrics';

export const FRAME = {
  top: 14,
  footerHeight: 26,
  gap: 12,
  tagFontSize: 24,
  tagPadding: 10,
} as const;

/** By the number of texts in the header. */
const BADGE_SIZES = [52, 62, 74] as const;
/** A break inside a word must give type this much larger than a break between words. */
const MIN_WORD_BREAK_SIZE_RATIO = 1.35;

export interface HeaderText extends FittedText {
  lineHeight: number;
}

interface FrameLayout {
  title: HeaderText | null;
  subtitle: HeaderText | null;
  badgeSize: number;
  headerHeight: number;
  contentHeight: number;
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
  const atSpace = fitTwoLines(wrappedOptions, (character) => character === ' ');
  if (atSpace.fontSize * MIN_WORD_BREAK_SIZE_RATIO >= wrappedFontSize) {
    return atSpace;
  }
  // A combining mark has no width and stays with its base character.
  const atCharacter = fitTwoLines(
    wrappedOptions,
    (character) => estimateTextWidth(character, options.font, 1) > 0,
  );
  return atCharacter.fontSize > atSpace.fontSize * MIN_WORD_BREAK_SIZE_RATIO
    ? atCharacter
    : atSpace;
}

function layoutTitle(text: string, maxWidth: number): HeaderText {
  const isSystemFont = needsSystemFont(text);
  const fittedText = fitHeaderText(
    { text, font: 'display', maxWidth, maxFontSize: isSystemFont ? 36 : 46 },
    isSystemFont ? 23 : 29,
  );
  return { ...fittedText, lineHeight: fittedText.fontSize * (isSystemFont ? 1.35 : 1.04) };
}

function layoutSubtitle(text: string, maxWidth: number, maxFontSize: number): HeaderText {
  const fittedText = fitHeaderText({ text, font: 'textBold', maxWidth, maxFontSize }, 14);
  return { ...fittedText, lineHeight: fittedText.fontSize * (needsSystemFont(text) ? 1.4 : 1.25) };
}

/** A blank title or subtitle takes no space. */
export function layoutFrame(texts: { title: string; subtitle: string; tag: string }): FrameLayout {
  const titleText = collapseWhitespace(texts.title);
  const subtitleText = collapseWhitespace(texts.subtitle);
  const badgeSize = BADGE_SIZES[[titleText, subtitleText].filter(Boolean).length] ?? 0;
  const tagWidth =
    estimateTextWidth(texts.tag, 'display', FRAME.tagFontSize) + 2 * FRAME.tagPadding;
  const maxWidth = CONTENT_WIDTH - badgeSize - tagWidth - 2 * FRAME.gap - 8;
  const title = titleText ? layoutTitle(titleText, maxWidth) : null;
  const subtitle = subtitleText ? layoutSubtitle(subtitleText, maxWidth, title ? 17 : 24) : null;
  const getHeight = (text: HeaderText | null): number =>
    text ? text.lines.length * text.lineHeight : 0;
  const headerHeight = Math.ceil(Math.max(badgeSize, getHeight(title) + getHeight(subtitle)));
  return {
    title,
    subtitle,
    badgeSize,
    headerHeight,
    contentHeight: CANVAS_HEIGHT - FRAME.top - headerHeight - SECTION_GAP - FRAME.footerHeight,
  };
}
