import { sumNumbers } from '../../engine/math/arithmetic';
import type { Kit } from '../../types/badge';
import type { Block, ImageColor, ImageElement, Span } from './imageElements';
import type { ImageEntry } from './imageEntry';
import { MIN_PITCH_NAME_FONT_SIZE } from './imageMetrics';
import {
  createDetails,
  createLine,
  createName,
  createStatusMark,
  getNameHeight,
  getSpansWidth,
  PLATE_INSET,
} from './spans';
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

export interface ShirtLabel {
  spans: Span[];
  height: number;
  plateColor?: ImageColor;
}

/** Reserves width for the flag and the marks beside the shirt. */
const SHIRT_WIDTH_RATIO = 1.4;
/** As multiples of the font size of the line's name. */
const HEIGHT_RATIOS = { name: 1.38, details: 1.08, backup: 1.25 };
const BACKUP_MARK_SIZE = 11;

function createLabels(entry: ImageEntry, style: MarkerStyle): ShirtLabel[] {
  const { fontSize, detailPosition, hasPlates, maxWidth = Infinity } = style;
  const detailSpans = createDetails(entry, fontSize, 'subtleInk');
  const signingPlateColor = entry.signingLabel === null ? undefined : 'highlight';
  const plateColor = hasPlates ? 'paper' : signingPlateColor;
  const labels = wrapName(entry.name, fontSize, maxWidth - 2 * PLATE_INSET).map(
    (name): ShirtLabel => ({
      spans: [
        createName({ id: entry.id, name }, fontSize, 'ink'),
        ...(detailPosition === 'inline' ? detailSpans : []),
      ],
      height: plateColor
        ? getNameHeight(name, fontSize, HEIGHT_RATIOS.name)
        : fontSize * HEIGHT_RATIOS.name,
      plateColor,
    }),
  );
  if (detailPosition === 'below' && detailSpans.length > 0) {
    labels.push({
      spans: detailSpans,
      height: fontSize * HEIGHT_RATIOS.details,
      plateColor: hasPlates ? 'mutedPaper' : undefined,
    });
  }
  return labels;
}

function createBackupLabel(backup: ImageEntry): ShirtLabel {
  const fontSize = MIN_PITCH_NAME_FONT_SIZE;
  return {
    spans: [createName(backup, fontSize, 'paper'), ...createStatusMark(backup, BACKUP_MARK_SIZE)],
    height: getNameHeight(backup.name, fontSize, HEIGHT_RATIOS.backup),
    plateColor: 'ink',
  };
}

/** A shirt with labels centered under it. */
export function measureLabeledShirt(
  entry: ImageEntry,
  { kit, shirtSize }: Pick<MarkerStyle, 'kit' | 'shirtSize'>,
  labels: readonly ShirtLabel[],
): Block {
  const shirtWidth = shirtSize * SHIRT_WIDTH_RATIO;
  return {
    width: Math.max(
      shirtWidth,
      ...labels.map(
        ({ spans, plateColor }) => getSpansWidth(spans) + (plateColor ? 2 * PLATE_INSET : 0),
      ),
    ),
    height: shirtSize + sumNumbers(labels.map(({ height }) => height)),
    createElements(rect) {
      const x = rect.x + (rect.width - shirtWidth) / 2;
      const shirtRect = { x, y: rect.y, width: shirtWidth, height: shirtSize };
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

/** A shirt above its name, and above the name of backup when that is given. */
export function measureMarker(entry: ImageEntry, style: MarkerStyle, backup?: ImageEntry): Block {
  const labels = createLabels(entry, style);
  return measureLabeledShirt(
    entry,
    style,
    backup ? [...labels, createBackupLabel(backup)] : labels,
  );
}
