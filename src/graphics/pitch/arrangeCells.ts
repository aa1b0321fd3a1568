import { separateCoordinates } from './separateCoordinates';

/** The minimum size of one marker. All cells have the same minimum width. */
export interface Cell {
  centerX: number;
  top: number;
  height: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Cells keep this fraction of their distance on each axis, so the formation keeps its shape. */
const SHAPE_RETENTION = 0.6;
/** Weights for separating a diagonal pair vertically rather than horizontally, tried in order. */
const VERTICAL_WEIGHTS = [1, 0.6, 1.6, 2.6];
const TOLERANCE = 1e-6;

/**
 * Moves targets apart until none overlaps another, or returns null when they do not fit in bounds.
 * The first target is the goalkeeper, which is constrained behind the defense and never displaces
 * it.
 */
export function arrangeCells(
  targets: readonly Cell[],
  cellWidth: number,
  bounds: Bounds,
): Cell[] | null {
  const [goalkeeper] = targets;
  for (const verticalWeight of VERTICAL_WEIGHTS) {
    const isStacked = (first: Cell, second: Cell): boolean =>
      first === goalkeeper ||
      second === goalkeeper ||
      (verticalWeight * Math.abs(first.top - second.top)) / Math.min(first.height, second.height) >
        Math.abs(first.centerX - second.centerX) / cellWidth;
    const centerXs = separateCoordinates(targets, {
      getTarget: ({ centerX }) => centerX,
      getMinDistance: (left, right) =>
        Math.max(
          isStacked(left, right) ? 0 : cellWidth,
          (right.centerX - left.centerX) * SHAPE_RETENTION,
        ),
      getMin: () => bounds.left + cellWidth / 2,
      getMax: () => bounds.right - cellWidth / 2,
    });
    const tops = separateCoordinates(targets, {
      getTarget: ({ top }) => top,
      getMinDistance: (above, below) =>
        Math.max(
          isStacked(above, below) ? above.height : 0,
          (below.top - above.top) * SHAPE_RETENTION,
        ),
      getMin: () => bounds.top,
      getMax: ({ height }) => bounds.bottom - height,
    });
    if (centerXs && tops) {
      return targets.map((target, index) => ({
        centerX: centerXs[index] ?? target.centerX,
        top: tops[index] ?? target.top,
        height: target.height,
      }));
    }
  }
  return null;
}

/** The width to which cell can grow without passing an edge or the midpoint to a neighbor. */
export function getAvailableWidth(cell: Cell, cells: readonly Cell[], bounds: Bounds): number {
  const isAbove = (first: Cell, second: Cell): boolean =>
    first.top + first.height <= second.top + TOLERANCE;
  const neighborDistances = cells
    .filter((other) => other !== cell && !isAbove(other, cell) && !isAbove(cell, other))
    .map((other) => Math.abs(other.centerX - cell.centerX));
  return Math.min(
    2 * (cell.centerX - bounds.left),
    2 * (bounds.right - cell.centerX),
    ...neighborDistances,
  );
}
