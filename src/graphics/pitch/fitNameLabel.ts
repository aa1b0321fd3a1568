import { estimateTextWidth } from '../text/estimateTextWidth';
import { findWidestLine, fitTextLines } from '../text/fitText';
import { MIN_FONT_SIZE } from '../text/minFontSize';
import { LABEL_RATIOS } from './markerMetrics';

interface NameLabelOptions {
  name: string;
  maxWidth: number;
  fontSize: number;
}

export interface FittedNameLabel {
  lines: string[];
  nameFontSize: number;
  lineHeight: number;
  borderWidth: number;
  horizontalPadding: number;
  height: number;
  /** The height beyond what getMarkerHeight() reserves. */
  excessHeight: number;
}

/** In multiples of the font size. */
const PADDING = { min: 0.12, max: 0.32 };
const LINE_HEIGHT = { single: 1.2, wrapped: 1.02 };

export function fitNameLabel({ name, maxWidth, fontSize }: NameLabelOptions): FittedNameLabel {
  const borderWidth = Math.max(1, Math.floor(fontSize / 13));
  const maxTextWidth = maxWidth - 2 * (borderWidth + fontSize * PADDING.min);
  const { lines, fontSize: nameFontSize } = fitTextLines({
    text: name,
    font: 'heading',
    maxWidth: maxTextWidth,
    maxFontSize: fontSize,
    minFontSize: MIN_FONT_SIZE,
  });
  const nameWidth = estimateTextWidth(findWidestLine(lines, 'heading'), 'heading', nameFontSize);

  const isWrapped = lines.length > 1;
  const lineHeight = nameFontSize * (isWrapped ? LINE_HEIGHT.wrapped : LINE_HEIGHT.single);
  const singleLineHeight = fontSize * LABEL_RATIOS.nameHeight;
  const height = isWrapped
    ? Math.max(singleLineHeight, 2 * (lineHeight + borderWidth) + fontSize * 0.1)
    : singleLineHeight;

  return {
    lines,
    nameFontSize,
    lineHeight,
    borderWidth,
    horizontalPadding: Math.min(
      fontSize * PADDING.max,
      fontSize * PADDING.min + Math.max(0, maxTextWidth - nameWidth) / 2,
    ),
    height,
    excessHeight: height - singleLineHeight,
  };
}
