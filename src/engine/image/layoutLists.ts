import { estimateTextWidth } from '../text/estimateTextWidth';
import type { ImageEntry } from './imageEntry';
import { MIN_NAME_FONT_SIZE } from './imageMetrics';
import { packRows, sumNumbers, type PackedRows } from './packRows';

export const LIST = {
  rowHeight: 18,
  nameFontSize: MIN_NAME_FONT_SIZE + 1,
  detailFontSize: 11,
  numberWidth: 15,
  flagWidth: 16,
  statusSize: 13,
  gap: 4,
} as const;

const COLUMN_COUNTS = [2, 3, 4, 5];
/** With more entries that span columns, a list stops reading as a table. */
const MAX_SPANNING_SHARE = 0.2;

export interface ListCell {
  entry: ImageEntry;
  columnSpan: number;
}

export interface ListLayout extends PackedRows<ListCell> {
  columnWidth: number;
}

export function estimateEntryWidth({ name, flagCode, detail, status }: ImageEntry): number {
  const partWidths = [
    LIST.numberWidth,
    flagCode === null ? 0 : LIST.flagWidth,
    estimateTextWidth(name, 'heading', LIST.nameFontSize),
    estimateTextWidth(detail ?? '', 'heading', LIST.detailFontSize),
    status === 'none' ? 0 : LIST.statusSize,
  ];
  return sumNumbers(partWidths.map((width) => (width > 0 ? width + LIST.gap : 0)));
}

/** Takes rows from the longest list first, so a short list is never cut for a long one. */
function shareRows(neededCounts: readonly number[], maxRowCount: number): number[] {
  const rowCounts = [...neededCounts];
  while (sumNumbers(rowCounts) > maxRowCount && Math.max(...rowCounts) > 1) {
    const largestCount = Math.max(...rowCounts);
    rowCounts[rowCounts.lastIndexOf(largestCount)] = largestCount - 1;
  }
  return rowCounts;
}

/** Lays out lists on shared columns in maxRowCount rows. A wide entry spans columns. */
export function layoutLists(
  lists: readonly (readonly ImageEntry[])[],
  width: number,
  maxRowCount: number,
): ListLayout[] {
  const entryWidths = lists.flat().map(estimateEntryWidth);
  const isTabular = (count: number): boolean =>
    entryWidths.filter((entryWidth) => entryWidth > width / count).length <=
    entryWidths.length * MAX_SPANNING_SHARE;
  const columnCount = Math.max(
    ...COLUMN_COUNTS.filter((count, index) => index === 0 || isTabular(count)),
  );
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
  const rowCounts = shareRows(
    lists.map((entries) => packList(entries, Infinity).rows.length),
    maxRowCount,
  );
  return lists.map((entries, index) => ({
    ...packList(entries, rowCounts[index] ?? 0),
    columnWidth,
  }));
}
