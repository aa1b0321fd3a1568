import type { Point } from '../pitch/projection';
import { separateCoordinates } from '../pitch/separateCoordinates';
import type { Block, Rect } from './imageElements';

/** x and y are the middle of the block's top edge. */
export interface AnchoredBlock extends Block, Point {}

type Axis = keyof Point;

/** The blocks that share a coordinate on one axis. They move together, so they stay aligned. */
interface Group {
  coordinate: number;
  blocks: AnchoredBlock[];
  min: number;
  max: number;
}

export const BLOCK_GAPS = { width: 5, height: 7 };
/** Groups keep this fraction of their distance on each axis, so the formation keeps its shape. */
const MIN_DISTANCE_RATIO = 0.55;
/** Weights for separating a diagonal pair vertically rather than horizontally, tried in order. */
const VERTICAL_WEIGHTS = [1, 0.6, 1.7, 3];

/** The distance on axis between the anchors of two blocks at which they do not overlap. */
function getClearance(first: AnchoredBlock, second: AnchoredBlock, axis: Axis): number {
  if (axis === 'x') {
    return (first.width + second.width) / 2 + BLOCK_GAPS.width;
  }
  const upperBlock = first.y < second.y ? first : second;
  return upperBlock.height + BLOCK_GAPS.height;
}

/** The axis on which two blocks are nearer to their clearance. */
function getSeparationAxis(
  first: AnchoredBlock,
  second: AnchoredBlock,
  verticalWeight: number,
): Axis {
  const horizontalRatio = Math.abs(first.x - second.x) / getClearance(first, second, 'x');
  const verticalRatio = Math.abs(first.y - second.y) / getClearance(first, second, 'y');
  return verticalWeight * verticalRatio > horizontalRatio ? 'y' : 'x';
}

function groupBlocks(blocks: readonly AnchoredBlock[], bounds: Rect, axis: Axis): Group[] {
  return [...new Set(blocks.map((block) => block[axis]))].map((coordinate) => {
    const members = blocks.filter((block) => block[axis] === coordinate);
    const halfWidth = Math.max(...members.map(({ width }) => width)) / 2;
    const height = Math.max(...members.map((block) => block.height));
    const range =
      axis === 'x'
        ? { min: bounds.x + halfWidth, max: bounds.x + bounds.width - halfWidth }
        : { min: bounds.y, max: bounds.y + bounds.height - height };
    return { coordinate, blocks: members, ...range };
  });
}

/** Maps each coordinate of groups to its separated coordinate. Returns null when they do not fit. */
function separateGroups(
  groups: readonly Group[],
  axis: Axis,
  verticalWeight: number,
): Map<number, number | undefined> | null {
  const coordinates = separateCoordinates(groups, {
    getTarget: ({ coordinate }) => coordinate,
    getMinDistance(lower, upper) {
      let distance = (upper.coordinate - lower.coordinate) * MIN_DISTANCE_RATIO;
      for (const first of lower.blocks) {
        for (const second of upper.blocks) {
          if (getSeparationAxis(first, second, verticalWeight) === axis) {
            distance = Math.max(distance, getClearance(first, second, axis));
          }
        }
      }
      return distance;
    },
    getMin: ({ min }) => min,
    getMax: ({ max }) => max,
  });
  return (
    coordinates && new Map(groups.map(({ coordinate }, index) => [coordinate, coordinates[index]]))
  );
}

/**
 * Moves blocks inside bounds until none overlap. Returns null when they do not fit, or when two of
 * them have the same anchor.
 */
export function separateBlocks(
  blocks: readonly AnchoredBlock[],
  bounds: Rect,
): AnchoredBlock[] | null {
  if (new Set(blocks.map(({ x, y }) => `${x},${y}`)).size < blocks.length) {
    return null;
  }
  const columns = groupBlocks(blocks, bounds, 'x');
  const rows = groupBlocks(blocks, bounds, 'y');
  for (const verticalWeight of VERTICAL_WEIGHTS) {
    const xs = separateGroups(columns, 'x', verticalWeight);
    const ys = xs && separateGroups(rows, 'y', verticalWeight);
    if (xs && ys) {
      return blocks.map((block) => ({
        ...block,
        x: xs.get(block.x) ?? block.x,
        y: ys.get(block.y) ?? block.y,
      }));
    }
  }
  return null;
}
