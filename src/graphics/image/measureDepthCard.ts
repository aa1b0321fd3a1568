import { joinDetails } from '../../engine/formatting/details';
import { sumNumbers } from '../../engine/math/arithmetic';
import type { PitchSlot } from './arrangeOnPitch';
import type { Block, ImageColor, ImageElement, Span } from './imageElements';
import type { ImageEntry } from './imageEntry';
import { BORDER_WIDTH, getInnerSize, MIN_PITCH_NAME_FONT_SIZE } from './imageMetrics';
import {
  createFlag,
  createLabel,
  createLine,
  createMarks,
  createName,
  getSpansWidth,
} from './spans';
import { wrapName } from './wrapName';

export interface DepthCardStyle {
  /** The starter's. Backups are set smaller. */
  fontSize: number;
  hasDetails: boolean;
  minWidth: number;
  /** A name that is wider wraps. */
  maxWidth: number;
  maxBackupCount: number;
}

export interface DepthCardTexts {
  noStarter: string;
  noBackup: string;
}

interface Row {
  lines: Span[][];
  lineHeight: number;
  fill: ImageColor;
}

const INSET = BORDER_WIDTH + 3;
const LINE_HEIGHT_RATIO = 1.3;
const BACKUP_FONT_RATIO = 0.86;
const ROLE_FONT_RATIO = 0.72;
const DIVIDER_HEIGHT = 0.5;

function createEntryRow(
  entry: ImageEntry,
  fontSize: number,
  fill: ImageColor,
  { hasDetails, maxWidth }: DepthCardStyle,
): Row {
  const maxLineWidth = maxWidth - 2 * INSET;
  const names = wrapName(entry.name, fontSize, maxLineWidth).map((name) =>
    createName({ id: entry.id, name }, fontSize, 'ink'),
  );
  const detail = hasDetails ? joinDetails(entry.details) : '';
  const suffixes = [
    ...(hasDetails ? createFlag(entry, fontSize * 0.9) : []),
    ...createMarks(entry, fontSize * 0.9),
    ...(detail ? [createLabel(detail, { fontSize: fontSize * 0.8, color: 'subtleInk' })] : []),
  ];
  const isOneLine = names.length === 1 && getSpansWidth([...names, ...suffixes]) <= maxLineWidth;
  return {
    lines: isOneLine
      ? [[...names, ...suffixes]]
      : [...names.map((name) => [name]), suffixes].filter((spans) => spans.length > 0),
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    fill: entry.signingLabel === null ? fill : 'highlight',
  };
}

function createRows(slot: PitchSlot, style: DepthCardStyle, texts: DepthCardTexts): Row[] {
  const { fontSize, minWidth, maxBackupCount } = style;
  const backupFontSize = Math.max(MIN_PITCH_NAME_FONT_SIZE, fontSize * BACKUP_FONT_RATIO);
  const createTextRow = (text: string, size: number, color: ImageColor, fill: ImageColor): Row => ({
    lines: [[createLabel(text, { fontSize: size, color, maxWidth: minWidth - 2 * INSET })]],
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
  if (slot.backups.length === 0) {
    rows.push(createTextRow(texts.noBackup, backupFontSize * 0.92, 'errorText', 'errorTint'));
  }
  return rows;
}

/** A slot's role, starter and backups, one above the other. */
export function measureDepthCard(
  slot: PitchSlot,
  style: DepthCardStyle,
  texts: DepthCardTexts,
): Block {
  const rows = createRows(slot, style, texts);
  const getRowHeight = ({ lines, lineHeight }: Row): number => lines.length * lineHeight;
  const linesWidth = Math.max(...rows.flatMap(({ lines }) => lines.map(getSpansWidth)));
  return {
    width: Math.max(style.minWidth, linesWidth + 2 * INSET),
    height: sumNumbers(rows.map(getRowHeight)) + 2 * BORDER_WIDTH,
    place(rect) {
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
