import { createRange } from '../../engine/math/arithmetic';
import type { KitPattern } from '../../types/badge';

function drawRect(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function drawColumns(centers: readonly number[], width: number): string {
  return centers.map((center) => drawRect(center - width / 2, 0, width, 100)).join('');
}

function drawRows(centers: readonly number[], height: number): string {
  return centers.map((center) => drawRect(0, center - height / 2, 100, height)).join('');
}

function drawChecks(cellSize: number): string {
  const indexes = createRange(100 / cellSize);
  return indexes
    .flatMap((row) =>
      indexes
        .filter((column) => (row + column) % 2 === 0)
        .map((column) => drawRect(column * cellSize, row * cellSize, cellSize, cellSize)),
    )
    .join('');
}

/** The area in the kit's secondary color, in a 100 × 100 box, before it is clipped to a shape. */
export const PATTERN_PATHS: Readonly<Record<KitPattern, string>> = {
  solid: '',
  sleeves: drawColumns([12, 88], 24),
  stripes: drawColumns([17, 39, 61, 83], 11),
  pinstripes: drawColumns([14, 23, 32, 41, 50, 59, 68, 77, 86], 2),
  hoops: drawRows([27, 51, 75], 12),
  halves: drawRect(50, 0, 50, 100),
  quarters: drawRect(50, 0, 50, 50) + drawRect(0, 50, 50, 50),
  sash: 'M8 0h25l59 100h-25z',
  chevron: 'M0 -4 50 25 100 -4v15L50 40 0 11z',
  centerStripe: drawColumns([50], 20),
  chestBand: drawRows([33], 16),
  checks: drawChecks(12.5),
};
