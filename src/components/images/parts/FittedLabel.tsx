import type { ReactElement } from 'react';

import type { FontRole } from '../../../design-system';
import { needsSystemFont } from '../../../graphics/text/needsSystemFont';
import { fitFontSize } from '../../../graphics/text/fitText';
import { useFormatters } from '../../../i18n/useFormatters';
import { GraphicText } from '../../Graphic/GraphicText';

/** The system font is larger than Barlow Condensed at one size, and stacks marks above and below. */
const SYSTEM_FONT_RATIOS = { fontSize: 0.85, lineHeight: 1.4 };

interface FittedLabelProps {
  text: string;
  font: FontRole;
  fontSize: number;
  maxWidth: number;
  color: string;
  isUpperCase?: boolean;
}

/** One line of translated text, which shrinks to fit maxWidth. */
export function FittedLabel({
  text,
  font,
  fontSize,
  maxWidth,
  color,
  isUpperCase = false,
}: FittedLabelProps): ReactElement {
  const { toUpperCase } = useFormatters();
  const casedText = isUpperCase ? toUpperCase(text) : text;
  const isSystemFont = needsSystemFont(text);
  const maxFontSize = isSystemFont ? fontSize * SYSTEM_FONT_RATIOS.fontSize : fontSize;
  const fittedSize = fitFontSize({ text: casedText, font, maxWidth, maxFontSize });
  return (
    <GraphicText
      font={font}
      fontSize={fittedSize}
      lineHeight={isSystemFont ? fittedSize * SYSTEM_FONT_RATIOS.lineHeight : undefined}
      color={color}
    >
      {casedText}
    </GraphicText>
  );
}
