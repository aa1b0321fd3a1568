import type { TextStyle } from 'react-native';

import { MIN_FONT_SIZE } from '../../graphics/text/minFontSize';
import { needsSystemFont } from '../../graphics/text/needsSystemFont';
import {
  BARLOW_FONTS,
  SYSTEM_FONTS,
  TEXT_VARIANTS,
  type FontRole,
  type TextVariant,
  type TextVariantSpec,
} from '../tokens/typography';
import type { Theme } from './createTheme';

const BARLOW_LINE_HEIGHT_RATIO = 1.25;
/** Thai and Arabic stack marks above and below the line. */
const SYSTEM_LINE_HEIGHT_RATIO = 1.45;
const VIETNAMESE_LINE_HEIGHT_RATIO = 1.4;

const TALL_CAPITAL_PATTERN = /[ẨẪẮẰẲỂỄỔỖ]/;
const VIETNAMESE_LETTER_PATTERN = /[\u1ea0-\u1ef9]|\u0323/;
/** The glyphs that exceed BARLOW_LINE_HEIGHT_RATIO. In Barlow Condensed, a dot below does too. */
const OVERFLOW_PATTERNS: Record<FontRole, RegExp> = {
  text: TALL_CAPITAL_PATTERN,
  textBold: TALL_CAPITAL_PATTERN,
  heading: VIETNAMESE_LETTER_PATTERN,
  display: VIETNAMESE_LETTER_PATTERN,
};

/** A text view clips the glyphs that exceed its lines. */
export function getBarlowLineHeightRatio(font: FontRole, text: string): number {
  return OVERFLOW_PATTERNS[font].test(text)
    ? VIETNAMESE_LINE_HEIGHT_RATIO
    : BARLOW_LINE_HEIGHT_RATIO;
}

export function getTextStyle(theme: Theme, variant: TextVariant, text: string): TextStyle {
  const spec: TextVariantSpec = TEXT_VARIANTS[variant];
  const usesSystemFont = (theme.usesSystemFont && !spec.isNumeric) || needsSystemFont(text);
  const variantFontSize = usesSystemFont ? (spec.systemFontSize ?? spec.fontSize) : spec.fontSize;
  // The system multiplies fontSize by textScale, which is below 1 at its smallest settings.
  const fontSize = Math.max(variantFontSize, MIN_FONT_SIZE / theme.textScale);
  const lineHeightRatio = usesSystemFont
    ? SYSTEM_LINE_HEIGHT_RATIO
    : getBarlowLineHeightRatio(spec.font, text);
  return {
    ...(usesSystemFont ? SYSTEM_FONTS : BARLOW_FONTS)[spec.font],
    fontSize,
    lineHeight: Math.ceil(fontSize * lineHeightRatio),
    letterSpacing: spec.isUpperCase && !usesSystemFont ? 0.3 : 0,
  };
}
