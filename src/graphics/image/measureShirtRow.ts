import type { Kit } from '../../types/badge';
import type { Block, Span } from './imageElements';
import type { ImageEntry } from './imageEntry';
import type { ListColors } from './measureList';
import {
  createDetails,
  createFlag,
  createLine,
  createMarks,
  createName,
  DETAIL_FONT_RATIO,
  getSpansWidth,
} from './spans';

interface ShirtRowStyle {
  kit: Kit;
  /** The name's. The other dimensions are multiples of it. */
  fontSize: number;
}

interface ShirtRowLines {
  nameSpans: readonly Span[];
  /** When it is empty, the name is centered beside the shirt. */
  detailSpans: readonly Span[];
}

export const SHIRT_ROW_HEIGHT_RATIO = 2.35;
const RATIOS = { shirtSize: 1.95, gap: 0.35, nameHeight: 1.2, detailHeight: 0.92 };
/** A row's shirt is too small for marks. */
const NO_MARKS = { flagCode: null, isCaptain: false, status: 'none', signingLabel: null } as const;

/** A shirt beside two lines. */
export function measureShirtRow(
  entry: ImageEntry,
  { kit, fontSize }: ShirtRowStyle,
  { nameSpans, detailSpans }: ShirtRowLines,
): Block {
  const shirtSize = fontSize * RATIOS.shirtSize;
  const textOffset = shirtSize + fontSize * RATIOS.gap;
  const textWidth = Math.max(getSpansWidth(nameSpans), getSpansWidth(detailSpans));
  const nameHeight = fontSize * RATIOS.nameHeight;
  const detailHeight = detailSpans.length > 0 ? fontSize * RATIOS.detailHeight : 0;
  return {
    width: textOffset + textWidth,
    height: fontSize * SHIRT_ROW_HEIGHT_RATIO,
    createElements({ x, y, height }) {
      const shirtRect = { x, y: y + (height - shirtSize) / 2, width: shirtSize, height: shirtSize };
      const nameRect = {
        x: x + textOffset,
        y: y + (height - nameHeight - detailHeight) / 2,
        width: textWidth,
        height: nameHeight,
      };
      const detailRect = { ...nameRect, y: nameRect.y + nameHeight, height: detailHeight };
      return [
        { type: 'shirt', rect: shirtRect, kit, entry: { ...entry, ...NO_MARKS } },
        createLine(nameRect, nameSpans),
        ...(detailSpans.length > 0 ? [createLine(detailRect, detailSpans)] : []),
      ];
    },
  };
}

/** A shirt row with the flag, the marks and the details under the name. */
export function measureEntryRow(
  entry: ImageEntry,
  style: ShirtRowStyle,
  colors: ListColors,
): Block {
  const { fontSize } = style;
  const markSize = fontSize * DETAIL_FONT_RATIO;
  return measureShirtRow(entry, style, {
    nameSpans: [createName(entry, fontSize, colors.name)],
    detailSpans: [
      ...createFlag(entry, markSize),
      ...createMarks(entry, markSize),
      ...createDetails(entry, fontSize, colors.detail),
    ],
  });
}
