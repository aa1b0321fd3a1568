import { sumNumbers } from '../../engine/math/arithmetic';
import type { PitchSlot } from './arrangeOnPitch';
import type { Block, ImageColor, ImageElement, Span } from './imageElements';
import type { ImageEntry } from './imageEntry';
import {
  BORDER_WIDTH,
  getInnerSize,
  MIN_PITCH_NAME_FONT_SIZE,
  PANEL_SHADOW_OFFSET,
} from './imageMetrics';
import {
  createDetails,
  createFlag,
  createLabel,
  createLine,
  createMarks,
  createName,
  getNameHeight,
  getSpansWidth,
} from './spans';
import { wrapName } from './wrapName';

export interface DepthCardStyle {
  /** The starter's. A backup's is smaller. */
  fontSize: number;
  hasDetails: boolean;
  minWidth: number;
  /** A name that is wider wraps. */
  maxWidth: number;
  maxBackupCount: number;
}

export interface DepthCardTexts {
  noStarter: string;
  noCover: string;
}

interface Row {
  lines: Span[][];
  lineHeight: number;
  fill: ImageColor;
}

const PADDING = 3;
/** The width of a card's block that is not available to its lines. */
const FRAME_WIDTH = 2 * (BORDER_WIDTH + PADDING) + PANEL_SHADOW_OFFSET;
const LINE_HEIGHT_RATIO = 1.3;
const BACKUP_FONT_RATIO = 0.86;
const ROLE_FONT_RATIO = 0.72;
const MARK_SIZE_RATIO = 0.9;
const DIVIDER_HEIGHT = 0.5;

function createEntryRow(
  entry: ImageEntry,
  fontSize: number,
  fill: ImageColor,
  { hasDetails, maxWidth }: DepthCardStyle,
): Row {
  const maxLineWidth = maxWidth - FRAME_WIDTH;
  const names = wrapName(entry.name, fontSize, maxLineWidth).map((name) =>
    createName({ id: entry.id, name }, fontSize, 'ink'),
  );
  const suffixes = [
    ...(hasDetails ? createFlag(entry, fontSize * MARK_SIZE_RATIO) : []),
    ...createMarks(entry, fontSize * MARK_SIZE_RATIO),
    ...(hasDetails ? createDetails(entry, fontSize, 'subtleInk') : []),
  ];
  const isOneLine = names.length === 1 && getSpansWidth([...names, ...suffixes]) <= maxLineWidth;
  return {
    lines: isOneLine
      ? [[...names, ...suffixes]]
      : [...names.map((name) => [name]), suffixes].filter((spans) => spans.length > 0),
    lineHeight: getNameHeight(entry.name, fontSize, LINE_HEIGHT_RATIO),
    fill: entry.signingLabel === null ? fill : 'highlight',
  };
}

function createRows(slot: PitchSlot, style: DepthCardStyle, texts: DepthCardTexts): Row[] {
  const { fontSize, minWidth, maxBackupCount } = style;
  const backupFontSize = Math.max(MIN_PITCH_NAME_FONT_SIZE, fontSize * BACKUP_FONT_RATIO);
  const createTextRow = (text: string, size: number, color: ImageColor, fill: ImageColor): Row => ({
    lines: [[createLabel(text, { fontSize: size, color, maxWidth: minWidth - FRAME_WIDTH })]],
    lineHeight: size * LINE_HEIGHT_RATIO,
    fill,
  });
  const rows = [
    slot.starter
      ? createEntryRow(slot.starter, fontSize, 'paper', style)
      : createTextRow(texts.noStarter, fontSize, 'subtleInk', 'paper'),
    ...slot.backups
      .slice(0, maxBackupCount)
      .map((backup) => createEntryRow(backup, backupFontSize, 'mutedPaper', style)),
  ];
  if (slot.roleLabel !== '') {
    rows.unshift(createTextRow(slot.roleLabel, fontSize * ROLE_FONT_RATIO, 'highlight', 'ink'));
  }
  if (!slot.hasCover) {
    rows.push(createTextRow(texts.noCover, backupFontSize * 0.92, 'errorText', 'errorTint'));
  }
  return rows;
}

/** A slot's role, starter and backups, one above the other. The block includes the shadow. */
export function measureDepthCard(
  slot: PitchSlot,
  style: DepthCardStyle,
  texts: DepthCardTexts,
): Block {
  const rows = createRows(slot, style, texts);
  const getRowHeight = ({ lines, lineHeight }: Row): number => lines.length * lineHeight;
  const linesWidth = Math.max(...rows.flatMap(({ lines }) => lines.map(getSpansWidth)));
  return {
    width: Math.max(style.minWidth, linesWidth + FRAME_WIDTH),
    height: sumNumbers(rows.map(getRowHeight)) + 2 * BORDER_WIDTH + PANEL_SHADOW_OFFSET,
    createElements(blockRect) {
      const rect = {
        ...blockRect,
        width: blockRect.width - PANEL_SHADOW_OFFSET,
        height: blockRect.height - PANEL_SHADOW_OFFSET,
      };
      const { width } = getInnerSize(rect);
      const children = rows.flatMap((row, rowIndex): ImageElement[] => {
        const y = sumNumbers(rows.slice(0, rowIndex).map(getRowHeight));
        const { lines, lineHeight: height, fill } = row;
        const dividerHeight = rowIndex === 0 ? 0 : DIVIDER_HEIGHT;
        const fillRect = {
          x: 0,
          y: y + dividerHeight,
          width,
          height: getRowHeight(row) - dividerHeight,
        };
        return [
          { type: 'fill', rect: fillRect, color: fill },
          ...lines.map((spans, index) =>
            createLine({ x: 0, y: y + index * height, width, height }, spans, 'center'),
          ),
        ];
      });
      return [{ type: 'panel', rect, fill: 'ink', children }];
    },
  };
}
