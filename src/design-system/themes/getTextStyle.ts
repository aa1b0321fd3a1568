import type { TextStyle } from 'react-native';

import { needsSystemFont } from '../../graphics/text/estimateTextWidth';
import {
  BARLOW_FONTS,
  MAX_TEXT_SCALE,
  SYSTEM_FONTS,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantSpec,
} from '../tokens/typography';
import type { Theme } from './createTheme';

const BARLOW_LINE_HEIGHT_RATIO = 1.25;
/** Thai and Arabic stack marks above and below the line. */
const SYSTEM_LINE_HEIGHT_RATIO = 1.45;

/** The returned sizes include the system text scale, so the caller sets allowFontScaling to false. */
export function getTextStyle(
  theme: Theme,
  variant: TextVariant,
  text: string,
  maxScale = MAX_TEXT_SCALE,
): TextStyle {
  const spec: TextVariantSpec = TEXT_VARIANTS[variant];
  const usesSystemFont = (theme.usesSystemFont && !spec.isNumeric) || needsSystemFont(text);
  const scale = Math.min(theme.textScale, maxScale, spec.maxScale ?? maxScale);
  const fontSize =
    (usesSystemFont ? (spec.systemFontSize ?? spec.fontSize) : spec.fontSize) * scale;
  return {
    ...(usesSystemFont ? SYSTEM_FONTS : BARLOW_FONTS)[spec.font],
    fontSize,
    lineHeight: Math.ceil(
      fontSize * (usesSystemFont ? SYSTEM_LINE_HEIGHT_RATIO : BARLOW_LINE_HEIGHT_RATIO),
    ),
    letterSpacing: spec.isUpperCase && !usesSystemFont ? 0.3 : 0,
  };
}
