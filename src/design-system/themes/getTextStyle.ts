import type { TextStyle } from 'react-native';

import { needsSystemFont } from '../../graphics/text/needsSystemFont';
import {
  BARLOW_FONTS,
  SYSTEM_FONTS,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantSpec,
} from '../tokens/typography';
import type { Theme } from './createTheme';

const BARLOW_LINE_HEIGHT_RATIO = 1.25;
/** Thai and Arabic stack marks above and below the line. */
const SYSTEM_LINE_HEIGHT_RATIO = 1.45;

export function getTextStyle(theme: Theme, variant: TextVariant, text: string): TextStyle {
  const spec: TextVariantSpec = TEXT_VARIANTS[variant];
  const usesSystemFont = (theme.usesSystemFont && !spec.isNumeric) || needsSystemFont(text);
  const fontSize = usesSystemFont ? (spec.systemFontSize ?? spec.fontSize) : spec.fontSize;
  return {
    ...(usesSystemFont ? SYSTEM_FONTS : BARLOW_FONTS)[spec.font],
    fontSize,
    lineHeight: Math.ceil(
      fontSize * (usesSystemFont ? SYSTEM_LINE_HEIGHT_RATIO : BARLOW_LINE_HEIGHT_RATIO),
    ),
    letterSpacing: spec.isUpperCase && !usesSystemFont ? 0.3 : 0,
  };
}
