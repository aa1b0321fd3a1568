import { sumNumbers } from '../../engine/math/arithmetic';
import type { Block } from './imageElements';

export const COLUMN_GAP = 8;
const CENTERED_CELL_GAP = 5;

function getMaxHeight(cells: readonly Block[]): number {
  return Math.max(0, ...cells.map(({ height }) => height));
}

function sumColumnWidths(columnWidths: readonly number[]): number {
  return sumNumbers(columnWidths) + (columnWidths.length - 1) * COLUMN_GAP;
}

/** Widens columns to fill width: to equal widths if every column fits, or else by equal amounts. */
function stretchColumns(minWidths: readonly number[], width: number): number[] {
  const columnCount = minWidths.length;
  const equalWidth = (width + COLUMN_GAP) / columnCount - COLUMN_GAP;
  if (Math.max(...minWidths) <= equalWidth) {
    return minWidths.map(() => equalWidth);
  }
  const addedWidth = (width - sumColumnWidths(minWidths)) / columnCount;
  return minWidths.map((minWidth) => minWidth + addedWidth);
}

function measureGrid(cells: readonly Block[], minColumnWidths: readonly number[]): Block {
  const columnCount = minColumnWidths.length;
  const rowCount = Math.ceil(cells.length / columnCount);
  return {
    width: sumColumnWidths(minColumnWidths),
    height: rowCount * getMaxHeight(cells),
    createElements(rect) {
      const columnWidths = stretchColumns(minColumnWidths, rect.width);
      const height = rect.height / rowCount;
      return cells.flatMap((cell, index) => {
        const columnIndex = index % columnCount;
        return cell.createElements({
          x: rect.x + sumNumbers(columnWidths.slice(0, columnIndex)) + columnIndex * COLUMN_GAP,
          y: rect.y + Math.floor(index / columnCount) * height,
          width: columnWidths[columnIndex] ?? 0,
          height,
        });
      });
    },
  };
}

/** Returns one grid for each of cellGroups. The grids share their column widths, so they align. */
export function measureGrids(
  cellGroups: readonly (readonly Block[])[],
  columnCount: number,
): Block[] {
  const minColumnWidths = new Array<number>(columnCount).fill(0);
  for (const cells of cellGroups) {
    cells.forEach(({ width }, index) => {
      const columnIndex = index % columnCount;
      minColumnWidths[columnIndex] = Math.max(minColumnWidths[columnIndex] ?? 0, width);
    });
  }
  return cellGroups.map((cells) => measureGrid(cells, minColumnWidths));
}

/** Centers and balances the rows: six cells in up to five columns become two rows of three. */
export function measureCenteredGrid(cells: readonly Block[], maxColumnCount: number): Block {
  const rowCount = Math.ceil(cells.length / maxColumnCount);
  const columnCount = Math.ceil(cells.length / rowCount);
  const height = getMaxHeight(cells);
  return {
    width: columnCount * (Math.max(...cells.map(({ width }) => width)) + CENTERED_CELL_GAP),
    height: rowCount * (height + CENTERED_CELL_GAP),
    createElements(rect) {
      const width = rect.width / columnCount;
      const rowGap = (rect.height - rowCount * height) / (rowCount + 1);
      return cells.flatMap((cell, index) => {
        const rowIndex = Math.floor(index / columnCount);
        const emptyCount = Math.max(0, (rowIndex + 1) * columnCount - cells.length);
        return cell.createElements({
          x: rect.x + ((index % columnCount) + emptyCount / 2) * width,
          y: rect.y + rowGap + rowIndex * (height + rowGap),
          width,
          height,
        });
      });
    },
  };
}
