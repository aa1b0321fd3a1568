import { joinDetails } from '../../engine/formatting/details';
import { sumNumbers } from '../../engine/math/arithmetic';
import { createRange } from '../pitch/groundPaths';
import type { Block, ImageColor, ImageElement, Span } from './imageElements';
import type { EntrySection, ImageEntry } from './imageEntry';
import { MIN_NAME_FONT_SIZE } from './imageMetrics';
import {
  createFlag,
  createLabel,
  createLine,
  createMarks,
  createName,
  getSpansWidth,
} from './spans';

export interface ListStyle {
  fontSize: number;
  /** Each value omits a part of the one before. 'names' also runs on as text, without columns. */
  content: 'details' | 'flags' | 'numbers' | 'names';
}

export interface ListColors {
  name: ImageColor;
  detail: ImageColor;
  number: ImageColor;
}

interface ListOptions {
  width: number;
  style: ListStyle;
  colors: ListColors;
  maxColumnCount?: number;
}

export const BACKGROUND_COLORS: ListColors = {
  name: 'text',
  detail: 'subtleText',
  number: 'accent',
};

export const REGULAR_FONT_SIZE = 13;
/** Only a squad of more than 40 players, or of very long names, goes below MIN_NAME_FONT_SIZE. */
const SMALLEST_FONT_SIZE = 3;
export const ROW_HEIGHT_RATIO = 1.32;
const COLUMN_GAP = 8;
const MAX_COLUMN_COUNT = 5;
const HEADING = { height: 18, fontSize: 13, gap: 4 };

/** Returns one style for each whole font size from maxFontSize down to minFontSize. */
export function createListStyles(
  content: ListStyle['content'],
  maxFontSize: number,
  minFontSize = SMALLEST_FONT_SIZE,
): ListStyle[] {
  return createRange(maxFontSize - minFontSize + 1).map((step) => ({
    content,
    fontSize: maxFontSize - step,
  }));
}

/** The order in which a list gives way. Type above the regular size only uses spare room. */
export function getListStyles(maxFontSize: number): ListStyle[] {
  return [
    ...createListStyles('details', maxFontSize, REGULAR_FONT_SIZE),
    ...createListStyles('flags', REGULAR_FONT_SIZE, REGULAR_FONT_SIZE),
    ...createListStyles('numbers', REGULAR_FONT_SIZE, MIN_NAME_FONT_SIZE),
    ...createListStyles('names', REGULAR_FONT_SIZE),
  ];
}

export function createEntrySpans(
  entry: ImageEntry,
  { fontSize, content }: ListStyle,
  colors: ListColors,
): Span[] {
  const name = createName(entry, fontSize, colors.name);
  const marks = createMarks(entry, fontSize);
  if (content === 'names') {
    return [name, ...marks];
  }
  const number = createLabel(String(entry.kitNumber ?? '–'), { fontSize, color: colors.number });
  const detail = content === 'details' ? joinDetails(entry.details) : '';
  return [
    { ...number, width: Math.max(number.width, fontSize * 1.05), hasFixedWidth: true },
    ...(content === 'numbers' ? [] : createFlag(entry, fontSize)),
    name,
    ...marks,
    ...(detail ? [createLabel(detail, { fontSize: fontSize * 0.8, color: colors.detail })] : []),
  ];
}

function measureColumns(cells: readonly Span[][], columnCount: number, rowHeight: number): Block {
  const columnWidths = new Array<number>(columnCount).fill(0);
  cells.forEach((spans, index) => {
    const column = index % columnCount;
    columnWidths[column] = Math.max(columnWidths[column] ?? 0, getSpansWidth(spans));
  });
  const width = sumNumbers(columnWidths) + (columnCount - 1) * COLUMN_GAP;
  const rowCount = Math.ceil(cells.length / columnCount);
  return {
    width,
    height: rowCount * rowHeight,
    place(rect) {
      const equalWidth = (rect.width + COLUMN_GAP) / columnCount - COLUMN_GAP;
      const areEqual = Math.max(...columnWidths) <= equalWidth;
      const widths = columnWidths.map((columnWidth) =>
        areEqual ? equalWidth : columnWidth + (rect.width - width) / columnCount,
      );
      const height = rect.height / rowCount;
      return cells.map((spans, index) => {
        const column = index % columnCount;
        const x = rect.x + sumNumbers(widths.slice(0, column)) + column * COLUMN_GAP;
        const y = rect.y + Math.floor(index / columnCount) * height;
        return createLine({ x, y, width: widths[column] ?? 0, height }, spans);
      });
    },
  };
}

function measureRunningText(
  cells: readonly Span[][],
  { width, style, colors }: ListOptions,
): Block {
  const separator = createLabel('·', { fontSize: style.fontSize, color: colors.number });
  const rows: Span[][] = [];
  for (const spans of cells) {
    const lastRow = rows[rows.length - 1];
    if (lastRow && getSpansWidth([...lastRow, separator, ...spans]) <= width) {
      lastRow.push(separator, ...spans);
    } else {
      rows.push([...spans]);
    }
  }
  return measureColumns(rows, 1, style.fontSize * ROW_HEIGHT_RATIO);
}

/** Uses the most columns that fit. The block exceeds options.width when a single entry does. */
export function measureList(entries: readonly ImageEntry[], options: ListOptions): Block {
  const { width, style, colors, maxColumnCount = MAX_COLUMN_COUNT } = options;
  const cells = entries.map((entry) => createEntrySpans(entry, style, colors));
  if (style.content === 'names') {
    return measureRunningText(cells, options);
  }
  const rowHeight = style.fontSize * ROW_HEIGHT_RATIO;
  for (let columnCount = maxColumnCount; columnCount > 1; columnCount -= 1) {
    const block = measureColumns(cells, columnCount, rowHeight);
    if (block.width <= width) {
      return block;
    }
  }
  return measureColumns(cells, 1, rowHeight);
}

/** Stacks lists under their headings, on the image's background. */
export function measureSections(
  sections: readonly EntrySection[],
  options: Omit<ListOptions, 'colors'>,
): Block {
  const parts = sections.map(({ heading, entries }) => ({
    heading,
    list: measureList(entries, { ...options, colors: BACKGROUND_COLORS }),
  }));
  const listsHeight = sumNumbers(parts.map(({ list }) => list.height));
  const headingsHeight = Math.max(0, parts.length * (HEADING.height + HEADING.gap) - HEADING.gap);
  return {
    width: Math.max(0, ...parts.map(({ list }) => list.width)),
    height: headingsHeight + listsHeight,
    place(rect) {
      const stretchRatio = (rect.height - headingsHeight) / Math.max(listsHeight, 1);
      const elements: ImageElement[] = [];
      let { y } = rect;
      for (const { heading, list } of parts) {
        const label = createLabel(heading, {
          font: 'display',
          fontSize: HEADING.fontSize,
          color: 'accent',
          maxWidth: rect.width,
        });
        const height = list.height * stretchRatio;
        elements.push(
          createLine({ ...rect, y, height: HEADING.height }, [label]),
          ...list.place({ ...rect, y: y + HEADING.height, height }),
        );
        y += HEADING.height + height + HEADING.gap;
      }
      return elements;
    },
  };
}
