import { createRange } from '../../engine/math/arithmetic';
import { findFirstFit } from './findFirstFit';
import type { Block, ImageColor, Span } from './imageElements';
import type { ImageEntry } from './imageEntry';
import { MIN_NAME_FONT_SIZE } from './imageMetrics';
import { measureGrids } from './measureGrids';
import {
  createDetails,
  createFlag,
  createLabel,
  createLine,
  createMarks,
  createName,
  getSpansWidth,
} from './spans';

export interface ListStyle {
  fontSize: number;
  /** Each value omits a part of the one before. 'names' is running text, without columns. */
  content: 'details' | 'flags' | 'numbers' | 'names';
}

export interface ListColors {
  name: ImageColor;
  detail: ImageColor;
  number: ImageColor;
}

export interface ListOptions {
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
const MAX_COLUMN_COUNT = 5;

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

/** In order of preference. The type shrinks to REGULAR_FONT_SIZE before any content is omitted. */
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
  return [
    { ...number, width: Math.max(number.width, fontSize * 1.05), hasFixedWidth: true },
    ...(content === 'numbers' ? [] : createFlag(entry, fontSize)),
    name,
    ...marks,
    ...(content === 'details' ? createDetails(entry, fontSize, colors.detail) : []),
  ];
}

function measureRow(spans: readonly Span[], { fontSize }: ListStyle): Block {
  return {
    width: getSpansWidth(spans),
    height: fontSize * ROW_HEIGHT_RATIO,
    createElements: (rect) => [createLine(rect, spans)],
  };
}

/** Joins the entries with dots, on lines of at most options.width. */
function wrapEntries(
  entries: readonly ImageEntry[],
  { width, style, colors }: ListOptions,
): Block[] {
  const separator = createLabel('·', { fontSize: style.fontSize, color: colors.number });
  const lines: Span[][] = [];
  for (const entry of entries) {
    const spans = createEntrySpans(entry, style, colors);
    const lastLine = lines[lines.length - 1];
    if (lastLine && getSpansWidth([...lastLine, separator, ...spans]) <= width) {
      lastLine.push(separator, ...spans);
    } else {
      lines.push(spans);
    }
  }
  return lines.map((spans) => measureRow(spans, style));
}

/**
 * Returns one list for each of entryGroups, all in the most columns that fit. The lists exceed
 * options.width when a single entry does.
 */
export function measureLists(
  entryGroups: readonly (readonly ImageEntry[])[],
  options: ListOptions,
): Block[] {
  const { width, style, colors, maxColumnCount = MAX_COLUMN_COUNT } = options;
  if (style.content === 'names') {
    return measureGrids(
      entryGroups.map((entries) => wrapEntries(entries, options)),
      1,
    );
  }
  const cellGroups = entryGroups.map((entries) =>
    entries.map((entry) => measureRow(createEntrySpans(entry, style, colors), style)),
  );
  return findFirstFit(
    createRange(maxColumnCount, 1).reverse(),
    (columnCount) => measureGrids(cellGroups, columnCount),
    (lists) => lists.every((list) => list.width <= width),
  );
}
