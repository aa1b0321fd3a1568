import { getPitchStyle } from '../../data/pitchStyles';
import { clampNumber } from '../../engine/math/arithmetic';
import {
  arrangeInRows,
  arrangeOnPitch,
  getMaxBlockWidth,
  MAX_BLOCKS_PER_ROW,
  type ArrangeOptions,
  type PitchContent,
  type PitchSlot,
} from './arrangeOnPitch';
import type { Block, PitchElement, Rect } from './imageElements';
import { MIN_PITCH_NAME_FONT_SIZE } from './imageMetrics';
import { measureMarker, type MarkerStyle } from './measureMarker';

interface LabelStyle {
  detailPosition: MarkerStyle['detailPosition'];
  hasBackup: boolean;
  minShirtSize: number;
  /** Wraps names so that this many fit side by side. */
  columnCount?: number;
}

/** Keeps the strikers' markers out of the opponent's goal area. */
const MIN_MARKER_Y = 0.062;
const SHIRT = { heightRatio: 0.118, widthRatio: 0.16, step: 4, minSize: 24 };
const FONT = { shirtRatio: 0.26, maxSize: 19 };

/** In order of preference. */
const LABEL_STYLES: readonly LabelStyle[] = [
  { detailPosition: 'inline', hasBackup: true, minShirtSize: 46 },
  { detailPosition: 'inline', hasBackup: false, minShirtSize: 44 },
  { detailPosition: 'below', hasBackup: false, minShirtSize: 40 },
  { detailPosition: 'none', hasBackup: false, minShirtSize: 38 },
  { detailPosition: 'none', hasBackup: false, minShirtSize: 34, columnCount: 4 },
  { detailPosition: 'none', hasBackup: false, minShirtSize: SHIRT.minSize, columnCount: 5 },
];

function measureEmptySlot(label: string, size: number, color: string): Block {
  return {
    width: size,
    height: size,
    createElements: (rect) => [{ type: 'emptyShirt', rect, color, label }],
  };
}

/** The starters on a pitch that fills rect, with the largest shirts that do not overlap. */
export function layoutLineupPitch(pitch: PitchContent, rect: Rect): PitchElement {
  const { foregroundColor } = getPitchStyle(pitch.pitchStyleId);
  const createOptions = (
    { detailPosition, hasBackup, columnCount }: Omit<LabelStyle, 'minShirtSize'>,
    shirtSize: number,
  ): ArrangeOptions => {
    const style: MarkerStyle = {
      kit: pitch.kit,
      shirtSize,
      fontSize: clampNumber(shirtSize * FONT.shirtRatio, MIN_PITCH_NAME_FONT_SIZE, FONT.maxSize),
      detailPosition,
      hasPlates: true,
      maxWidth: columnCount && getMaxBlockWidth(rect, columnCount),
    };
    const measureSlot = ({ starter, backups, roleLabel }: PitchSlot): Block =>
      starter
        ? measureMarker(starter, style, hasBackup ? backups[0] : undefined)
        : measureEmptySlot(roleLabel, shirtSize, foregroundColor);
    return { rect, minY: MIN_MARKER_Y, measureSlot };
  };

  const maxShirtSize = Math.min(rect.height * SHIRT.heightRatio, rect.width * SHIRT.widthRatio);
  for (const labelStyle of LABEL_STYLES) {
    const { minShirtSize } = labelStyle;
    for (
      let size = Math.max(maxShirtSize, minShirtSize);
      size >= minShirtSize;
      size -= SHIRT.step
    ) {
      const element = arrangeOnPitch(pitch, createOptions(labelStyle, size));
      if (element) {
        return element;
      }
    }
  }
  return arrangeInRows(
    pitch,
    createOptions(
      { detailPosition: 'none', hasBackup: false, columnCount: MAX_BLOCKS_PER_ROW },
      SHIRT.minSize,
    ),
  );
}
