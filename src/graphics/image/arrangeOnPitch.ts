import { getPitchStyle } from '../../data/pitchStyles';
import { sumNumbers } from '../../engine/math/arithmetic';
import type { Kit } from '../../types/badge';
import { createProjection, type Point } from '../pitch/projection';
import { separateCoordinates } from '../pitch/separateCoordinates';
import type { Block, ImageElement, PitchElement, Rect } from './imageElements';
import type { ImageEntry } from './imageEntry';
import { getInnerSize } from './imageMetrics';

export interface PitchSlot {
  /** Field coordinates, as in FormationSlot. */
  x: number;
  y: number;
  roleLabel: string;
  starter: ImageEntry | null;
  backups: readonly ImageEntry[];
}

export interface PitchContent {
  pitchStyleId: string;
  kit: Kit;
  slots: readonly PitchSlot[];
}

export interface ArrangeOptions {
  rect: Rect;
  /** The field coordinate that no block rises above. */
  minY: number;
  measureSlot: (slot: PitchSlot) => Block;
}

/** The point is where the block's center would ideally be. */
interface Target extends Point {
  block: Block;
}

const PADDING = 4;
const BLOCK_GAPS = { width: 5, height: 7 };
/** Blocks keep this fraction of their distance on each axis, so the formation keeps its shape. */
const SHAPE_RETENTION = 0.55;
/** Weights for separating a diagonal pair vertically rather than horizontally, tried in order. */
const VERTICAL_WEIGHTS = [1, 0.6, 1.7, 3];
/** Orders slots that share a coordinate, which separateCoordinates would not separate. */
const TIE_BREAK_OFFSET = 1e-4;
export const MAX_BLOCKS_PER_ROW = 4;

function separateTargets(
  targets: readonly Target[],
  bounds: Rect,
  verticalWeight: number,
): ImageElement[] | null {
  const getClearance = (first: Target, second: Target, side: 'width' | 'height'): number =>
    (first.block[side] + second.block[side]) / 2 + BLOCK_GAPS[side];
  const isStacked = (first: Target, second: Target): boolean =>
    (verticalWeight * Math.abs(first.y - second.y)) / getClearance(first, second, 'height') >
    Math.abs(first.x - second.x) / getClearance(first, second, 'width');
  const separateAxis = (axis: 'x' | 'y', side: 'width' | 'height'): number[] | null =>
    separateCoordinates(targets, {
      getTarget: (target) => target[axis],
      getMinDistance: (lower, upper) =>
        Math.max(
          isStacked(lower, upper) === (axis === 'y') ? getClearance(lower, upper, side) : 0,
          (upper[axis] - lower[axis]) * SHAPE_RETENTION,
        ),
      getMin: ({ block }) => bounds[axis] + block[side] / 2,
      getMax: ({ block }) => bounds[axis] + bounds[side] - block[side] / 2,
    });
  const centerXs = separateAxis('x', 'width');
  const centerYs = centerXs && separateAxis('y', 'height');
  if (!centerXs || !centerYs) {
    return null;
  }
  return targets.flatMap(({ block: { width, height, place } }, index) =>
    place({
      x: (centerXs[index] ?? 0) - width / 2,
      y: (centerYs[index] ?? 0) - height / 2,
      width,
      height,
    }),
  );
}

function createTargets(
  { pitchStyleId, slots }: PitchContent,
  { rect, minY, measureSlot }: ArrangeOptions,
): { targets: Target[]; bounds: Rect } {
  const { width, height } = getInnerSize(rect);
  const { projectPoint } = createProjection(getPitchStyle(pitchStyleId), width, height);
  const top = Math.max(PADDING, projectPoint(0.5, minY).y);
  const blocks = slots.map((slot) => ({ slot, block: measureSlot(slot) }));
  const minHeight = Math.min(...blocks.map(({ block }) => block.height));
  return {
    bounds: { x: PADDING, y: top, width: width - 2 * PADDING, height: height - PADDING - top },
    targets: blocks.map(({ slot, block }, index) => {
      const { x, y } = projectPoint(slot.x, slot.y);
      const offset = index * TIE_BREAK_OFFSET;
      // A taller block extends downward, so that the blocks of one line share their top edge.
      return { x: x + offset, y: y + offset + (block.height - minHeight) / 2, block };
    }),
  };
}

function createPitch(
  { pitchStyleId, kit }: PitchContent,
  rect: Rect,
  children: readonly ImageElement[],
): PitchElement {
  return { type: 'pitch', rect, pitchStyleId, kit, children };
}

/** Puts one block near each slot without overlap. Returns null when they do not fit. */
export function arrangeOnPitch(pitch: PitchContent, options: ArrangeOptions): PitchElement | null {
  const { targets, bounds } = createTargets(pitch, options);
  for (const verticalWeight of VERTICAL_WEIGHTS) {
    const children = separateTargets(targets, bounds, verticalWeight);
    if (children) {
      return createPitch(pitch, options.rect, children);
    }
  }
  return null;
}

/** The widest block of which blockCount fit side by side on a pitch that fills rect. */
export function getMaxBlockWidth(rect: Rect, blockCount: number): number {
  return Math.floor((getInnerSize(rect).width - 2 * PADDING) / blockCount - BLOCK_GAPS.width);
}

/**
 * For slots that are too crowded to keep their shape: rows of MAX_BLOCKS_PER_ROW blocks, from the
 * attack to the goalkeeper.
 */
export function arrangeInRows(pitch: PitchContent, options: ArrangeOptions): PitchElement {
  const { targets, bounds } = createTargets(pitch, options);
  const sortedTargets = [...targets].sort((first, second) => first.y - second.y);
  const rows: Block[][] = [];
  while (sortedTargets.length > 0) {
    const row = sortedTargets.splice(0, MAX_BLOCKS_PER_ROW);
    rows.push(row.sort((first, second) => first.x - second.x).map(({ block }) => block));
  }
  const rowHeights = rows.map((row) => Math.max(...row.map(({ height }) => height)));
  const gap = (bounds.height - sumNumbers(rowHeights)) / (rows.length + 1);
  const children = rows.flatMap((row, rowIndex) =>
    row.flatMap(({ width, height, place }, column) =>
      place({
        x: bounds.x + ((column + 0.5) * bounds.width) / row.length - width / 2,
        y: bounds.y + sumNumbers(rowHeights.slice(0, rowIndex)) + (rowIndex + 1) * gap,
        width,
        height,
      }),
    ),
  );
  return createPitch(pitch, options.rect, children);
}
