import { sumNumbers } from '../../engine/math/arithmetic';

export interface PackedRows<Item> {
  rows: Item[][];
  /** Items that did not fit. When above 0, the last row reserves width for the overflow label. */
  hiddenCount: number;
}

interface PackOptions<Item> {
  getSize: (item: Item) => number;
  rowSize: number;
  /** At least 1. */
  maxRowCount: number;
  overflowLabelSize: number;
}

/** Fills rows in order. */
export function packRows<Item>(
  items: readonly Item[],
  { getSize, rowSize, maxRowCount, overflowLabelSize }: PackOptions<Item>,
): PackedRows<Item> {
  const hasCapacity = (row: Item[], size: number): boolean =>
    sumNumbers(row.map(getSize)) + size <= rowSize;
  const allRows: Item[][] = [];
  for (const item of items) {
    const row = allRows[allRows.length - 1];
    if (row && hasCapacity(row, getSize(item))) {
      row.push(item);
    } else {
      allRows.push([item]);
    }
  }
  const rows = allRows.slice(0, maxRowCount);
  const lastRow = rows[rows.length - 1] ?? [];
  while (
    allRows.length > maxRowCount &&
    lastRow.length > 0 &&
    !hasCapacity(lastRow, overflowLabelSize)
  ) {
    lastRow.pop();
  }
  return { rows, hiddenCount: items.length - rows.flat().length };
}
