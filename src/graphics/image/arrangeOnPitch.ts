import { getPitchStyle } from '../../data/pitchStyles';
import { sumNumbers } from '../../engine/math/arithmetic';
import type { Kit } from '../../types/badge';
import { createProjection } from '../pitch/projection';
import type { Block, ImageElement, PitchElement, Rect } from './imageElements';
import type { ImageEntry } from './imageEntry';
import { getInnerSize } from './imageMetrics';
import { BLOCK_GAPS, separateBlocks, type AnchoredBlock } from './separateBlocks';

export interface PitchSlot {
  /** Field coordinates, as in FormationSlot. */
  x: number;
  y: number;
  roleLabel: string;
  starter: ImageEntry | null;
  backups: readonly ImageEntry[];
  /** False when no backup is available to play. */
  hasCover: boolean;
}

export interface PitchContent {
  pitchStyleId: string;
  kit: Kit;
  slots: readonly PitchSlot[];
}

export interface ArrangeOptions {
  rect: Rect;
  /** The field coordinate of the highest top edge that a block may have. */
  minY: number;
  measureSlot: (slot: PitchSlot) => Block;
}

const PADDING = 4;
export const MAX_BLOCKS_PER_ROW = 4;

function measureSlots(
  { pitchStyleId, slots }: PitchContent,
  { rect, minY, measureSlot }: ArrangeOptions,
): { blocks: AnchoredBlock[]; bounds: Rect } {
  const { width, height } = getInnerSize(rect);
  const { projectPoint } = createProjection(getPitchStyle(pitchStyleId), width, height);
  const top = Math.max(PADDING, projectPoint(0.5, minY).y);
  const blocks = slots.map((slot) => ({ ...measureSlot(slot), ...projectPoint(slot.x, slot.y) }));
  const minHeight = Math.min(...blocks.map((block) => block.height));
  return {
    bounds: { x: PADDING, y: top, width: width - 2 * PADDING, height: height - PADDING - top },
    // The shortest block is centered on its slot, and a taller one extends downward.
    blocks: blocks.map((block) => ({ ...block, y: block.y - minHeight / 2 })),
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
  const { blocks, bounds } = measureSlots(pitch, options);
  const children = separateBlocks(blocks, bounds)?.flatMap(
    ({ createElements, x, y, width, height }) =>
      createElements({ x: x - width / 2, y, width, height }),
  );
  return children ? createPitch(pitch, options.rect, children) : null;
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
  const { blocks, bounds } = measureSlots(pitch, options);
  const sortedBlocks = [...blocks].sort((first, second) => first.y - second.y);
  const rows: Block[][] = [];
  while (sortedBlocks.length > 0) {
    const row = sortedBlocks.splice(0, MAX_BLOCKS_PER_ROW);
    rows.push(row.sort((first, second) => first.x - second.x));
  }
  const rowHeights = rows.map((row) => Math.max(...row.map(({ height }) => height)));
  const gap = (bounds.height - sumNumbers(rowHeights)) / (rows.length + 1);
  const children = rows.flatMap((row, rowIndex) =>
    row.flatMap(({ width, height, createElements }, columnIndex) =>
      createElements({
        x: bounds.x + ((columnIndex + 0.5) * bounds.width) / row.length - width / 2,
        y: bounds.y + sumNumbers(rowHeights.slice(0, rowIndex)) + (rowIndex + 1) * gap,
        width,
        height,
      }),
    ),
  );
  return createPitch(pitch, options.rect, children);
}
