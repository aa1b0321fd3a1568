import { toUpperCase } from '../../engine/formatting/upperCase';
import { estimateTextWidth, needsSystemFont } from '../../graphics/text/estimateTextWidth';
import { TEXT_VARIANTS } from '../tokens/typography';
import type { Theme } from './createTheme';

/** Leaves out Thai and CJK, which wrap without spaces. */
const WORD_PATTERN = /[^\s\u0e00-\u0e7f\u2e80-\ud7af\uff00-\uffef-]+/g;
const MIN_SCALE = 0.6;
/** Covers letter spacing, and a system font's Latin letters being wider than Barlow Bold's. */
const WIDTH_MARGIN = { barlow: 1.04, system: 1.15 };

/** The maxScale at which no word of a title is wider than maxWidth, so that none is broken. */
export function getWordFitScale(theme: Theme, title: string, maxWidth: number): number {
  const { font, fontSize, systemFontSize } = TEXT_VARIANTS.title;
  const usesSystemFont = theme.usesSystemFont || needsSystemFont(title);
  const wordWidths = (toUpperCase(title, theme.language).match(WORD_PATTERN) ?? []).map((word) =>
    usesSystemFont
      ? estimateTextWidth(word, 'textBold', systemFontSize) * WIDTH_MARGIN.system
      : estimateTextWidth(word, font, fontSize) * WIDTH_MARGIN.barlow,
  );
  return Math.max(MIN_SCALE, maxWidth / Math.max(1, ...wordWidths));
}
