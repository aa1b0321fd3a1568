import { sumNumbers } from '../../engine/math/arithmetic';
import { estimateTextWidth } from '../text/estimateTextWidth';
import { formatListDetail, type ImageEntry } from './imageEntry';
import { MIN_NAME_FONT_SIZE } from './imageMetrics';
import { packRows, type PackedRows } from './packRows';

export const LIST = {
  rowHeight: 18,
  nameFontSize: MIN_NAME_FONT_SIZE + 1,
  detailFontSize: 11,
  numberWidth: 15,
  flagWidth: 16,
  statusSize: 13,
  gap: 4,
} as const;

const MIN_COLUMN_COUNT = 2;
const COLUMN_COUNTS = [5, 4, 3];
/** The limit on entries that span columns, above which the columns appear misaligned. */
const MAX_SPANNING_SHARE = 0.2;

interface ListCell {
  entry: ImageEntry;
  columnSpan: number;
}

export interface ListLayout extends PackedRows<ListCell> {
  columnWidth: number;
}

export function estimateEntryWidth(entry: ImageEntry, nameFontSize = MIN_NAME_FONT_SIZE): number {
  const { name, flagCode, isCaptain, status } = entry;
  const partWidths = [
    LIST.numberWidth,
    flagCode === null ? 0 : LIST.flagWidth,
    estimateTextWidth(name, 'heading', nameFontSize),
    estimateTextWidth(formatListDetail(entry), 'heading', LIST.detailFontSize),
    isCaptain ? LIST.statusSize : 0,
    status === 'none' ? 0 : LIST.statusSize,
  ];
  return sumNumbers(partWidths.map((width) => (width > 0 ? width + LIST.gap : 0)));
}

/** Removes rows from the longest list first, so a short list is truncated last. */
function allocateRows(neededCounts: readonly number[], maxRowCount: number): number[] {
  const rowCounts = [...neededCounts];
  while (sumNumbers(rowCounts) > maxRowCount && Math.max(...rowCounts) > 1) {
    const largestCount = Math.max(...rowCounts);
    rowCounts[rowCounts.lastIndexOf(largestCount)] = largestCount - 1;
  }
  return rowCounts;
}

type Lists = readonly (readonly ImageEntry[])[];

function packLists(
  lists: Lists,
  width: number,
  columnCount: number,
  maxRowCount: number,
): ListLayout[] {
  const columnWidth = width / columnCount;
  const packList = (entries: readonly ImageEntry[], rowCount: number): PackedRows<ListCell> =>
    packRows(
      entries.map((entry) => ({
        entry,
        columnSpan: Math.min(Math.ceil(estimateEntryWidth(entry) / columnWidth), columnCount),
      })),
      {
        getSize: (cell) => cell.columnSpan,
        rowSize: columnCount,
        maxRowCount: rowCount,
        overflowLabelSize: 1,
      },
    );
  const rowCounts = allocateRows(
    lists.map((entries) => packList(entries, Infinity).rows.length),
    maxRowCount,
  );
  return lists.map((entries, index) => ({
    ...packList(entries, rowCounts[index] ?? 0),
    columnWidth,
  }));
}

/**
 * Lays out lists on shared columns in maxRowCount rows. It takes the most columns that hold every
 * entry, or narrower ones, which wide entries span, when that shows more players.
 */
export function layoutLists(lists: Lists, width: number, maxRowCount: number): ListLayout[] {
  const entryWidths = lists.flat().map((entry) => estimateEntryWidth(entry));
  const findColumnCount = (maxSpanningCount: number): number =>
    COLUMN_COUNTS.find(
      (count) =>
        entryWidths.filter((entryWidth) => entryWidth > width / count).length <= maxSpanningCount,
    ) ?? MIN_COLUMN_COUNT;
  const countHidden = (layouts: ListLayout[]): number =>
    sumNumbers(layouts.map(({ hiddenCount }) => hiddenCount));

  const regularLayouts = packLists(lists, width, findColumnCount(0), maxRowCount);
  const denseLayouts = packLists(
    lists,
    width,
    findColumnCount(entryWidths.length * MAX_SPANNING_SHARE),
    maxRowCount,
  );
  return countHidden(denseLayouts) < countHidden(regularLayouts) ? denseLayouts : regularLayouts;
}
