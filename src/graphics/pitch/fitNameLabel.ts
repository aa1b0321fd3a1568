import { estimateTextWidth } from '../text/estimateTextWidth';
import {
  UNBREAKABLE_SHRINK_RATIO,
  findWidestLine,
  fitFontSize,
  fitTextLines,
} from '../text/fitText';
import { LABEL_RATIOS } from './markerMetrics';

interface NameLabelOptions {
  name: string;
  detail: string | null;
  /** False when the layout has no line for the detail, which then follows the name if it fits. */
  hasDetailLine: boolean;
  maxWidth: number;
  fontSize: number;
  minFontSize: number;
}

export interface FittedNameLabel {
  lines: string[];
  nameFontSize: number;
  lineHeight: number;
  detailFontSize: number;
  isDetailInline: boolean;
  borderWidth: number;
  horizontalPadding: number;
  height: number;
  /** The height beyond what getMarkerHeight() reserves. */
  excessHeight: number;
}

/** In multiples of the font size. */
export const INLINE_DETAIL_GAP = 0.22;
const PADDING = { min: 0.12, max: 0.32 };
const LINE_HEIGHT = { single: 1.2, wrapped: 1.02 };

export function fitNameLabel(options: NameLabelOptions): FittedNameLabel {
  const { name, detail, hasDetailLine, maxWidth, fontSize, minFontSize } = options;
  const borderWidth = Math.max(1, Math.floor(fontSize / 13));
  const maxTextWidth = maxWidth - 2 * (borderWidth + fontSize * PADDING.min);
  const detailFontSize = fitFontSize({
    text: detail ?? '',
    font: 'heading',
    maxWidth: maxTextWidth,
    maxFontSize: fontSize * LABEL_RATIOS.detailFontSize,
  });
  const detailWidth = estimateTextWidth(detail ?? '', 'heading', detailFontSize);
  const inlineDetailWidth = detailWidth + fontSize * INLINE_DETAIL_GAP;
  const isDetailInline =
    detail !== null &&
    !hasDetailLine &&
    estimateTextWidth(name, 'heading', minFontSize) + inlineDetailWidth <= maxTextWidth;
  const suffixWidth = isDetailInline ? inlineDetailWidth : 0;

  const isDetailBelow = detail !== null && !isDetailInline;
  const fitOptions = {
    text: name,
    font: 'heading',
    maxWidth: maxTextWidth - suffixWidth,
    maxFontSize: fontSize,
  } as const;
  // A label gets at most one line more than the layout reserves.
  const { lines, fontSize: nameFontSize } =
    isDetailBelow && !hasDetailLine
      ? {
          lines: [name],
          fontSize: fitFontSize({
            ...fitOptions,
            minFontSize: minFontSize * UNBREAKABLE_SHRINK_RATIO,
          }),
        }
      : fitTextLines({ ...fitOptions, minFontSize });
  const nameWidth = estimateTextWidth(findWidestLine(lines, 'heading'), 'heading', nameFontSize);
  const remainingWidth = maxTextWidth - Math.max(nameWidth + suffixWidth, detailWidth);

  const isWrapped = lines.length > 1;
  const lineHeight = nameFontSize * (isWrapped ? LINE_HEIGHT.wrapped : LINE_HEIGHT.single);
  const singleLineHeight = fontSize * LABEL_RATIOS.nameHeight;
  const nameHeight = isWrapped
    ? Math.max(singleLineHeight, 2 * (lineHeight + borderWidth) + fontSize * 0.1)
    : singleLineHeight;
  const detailHeight = isDetailBelow ? fontSize * LABEL_RATIOS.detailHeight : 0;

  return {
    lines,
    nameFontSize,
    lineHeight,
    detailFontSize,
    isDetailInline,
    borderWidth,
    horizontalPadding: Math.min(
      fontSize * PADDING.max,
      fontSize * PADDING.min + Math.max(0, remainingWidth) / 2,
    ),
    height: nameHeight + detailHeight,
    excessHeight: nameHeight - singleLineHeight + (hasDetailLine ? 0 : detailHeight),
  };
}
