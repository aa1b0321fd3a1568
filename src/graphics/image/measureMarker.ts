import { joinDetails } from '../../engine/formatting/details';
import { sumNumbers } from '../../engine/math/arithmetic';
import type { Kit } from '../../types/badge';
import type { Block, ImageColor, ImageElement, Rect, Span } from './imageElements';
import type { ImageEntry } from './imageEntry';
import { MIN_PITCH_NAME_FONT_SIZE } from './imageMetrics';
import { createLabel, createLine, createName, getSpansWidth, PLATE_INSET } from './spans';
import { wrapName } from './wrapName';

export interface MarkerStyle {
  kit: Kit;
  shirtSize: number;
  fontSize: number;
  detailPosition: 'inline' | 'below' | 'none';
  /** Plates make the labels legible on a pitch. */
  hasPlates: boolean;
  /** A name that is wider wraps. */
  maxWidth?: number;
}

interface Label {
  spans: Span[];
  height: number;
  plateColor?: ImageColor;
}

/** Reserves width for the flag and the marks beside the shirt. */
const SHIRT_WIDTH_RATIO = 1.4;
const NAME_HEIGHT_RATIO = 1.38;
const DETAIL_RATIOS = { fontSize: 0.8, height: 1.08 };

function createLabels(entry: ImageEntry, style: MarkerStyle, backup?: ImageEntry): Label[] {
  const { fontSize, detailPosition, hasPlates, maxWidth = Infinity } = style;
  const detailText = detailPosition === 'none' ? '' : joinDetails(entry.details);
  const detailFontSize = fontSize * DETAIL_RATIOS.fontSize;
  const detail = createLabel(detailText, { fontSize: detailFontSize, color: 'subtleInk' });
  const isHighlighted = !hasPlates && entry.signingLabel !== null;
  const plateColor = hasPlates ? 'paper' : undefined;
  const labels = wrapName(entry.name, fontSize, maxWidth - 2 * PLATE_INSET).map((name): Label => ({
    spans: [
      createName({ id: entry.id, name }, fontSize, 'ink'),
      ...(detailText && detailPosition === 'inline' ? [detail] : []),
    ],
    height: fontSize * NAME_HEIGHT_RATIO,
    plateColor: isHighlighted ? 'highlight' : plateColor,
  }));
  if (detailText && detailPosition === 'below') {
    labels.push({
      spans: [detail],
      height: fontSize * DETAIL_RATIOS.height,
      plateColor: hasPlates ? 'mutedPaper' : undefined,
    });
  }
  if (backup) {
    labels.push({
      spans: [createName(backup, MIN_PITCH_NAME_FONT_SIZE, 'paper')],
      height: MIN_PITCH_NAME_FONT_SIZE * 1.25,
      plateColor: 'ink',
    });
  }
  return labels;
}

/** A shirt above its name, and above the name of backup when that is given. */
export function measureMarker(entry: ImageEntry, style: MarkerStyle, backup?: ImageEntry): Block {
  const { kit, shirtSize } = style;
  const labels = createLabels(entry, style, backup);
  const shirtWidth = shirtSize * SHIRT_WIDTH_RATIO;
  return {
    width: Math.max(
      shirtWidth,
      ...labels.map(
        ({ spans, plateColor }) => getSpansWidth(spans) + (plateColor ? 2 * PLATE_INSET : 0),
      ),
    ),
    height: shirtSize + sumNumbers(labels.map(({ height }) => height)),
    place(rect) {
      const x = rect.x + (rect.width - shirtWidth) / 2;
      const shirtRect: Rect = { x, y: rect.y, width: shirtWidth, height: shirtSize };
      const elements: ImageElement[] = [{ type: 'shirt', rect: shirtRect, kit, entry }];
      let y = rect.y + shirtSize;
      for (const { spans, height, plateColor } of labels) {
        elements.push(createLine({ ...rect, y, height }, spans, 'center', plateColor));
        y += height;
      }
      return elements;
    },
  };
}
