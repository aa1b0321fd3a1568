import { OUTLINE_WIDTH, SPACING } from '../../../design-system';
import { findSlotAtPoint } from '../../../graphics/pitch/findSlotAtPoint';
import type { MarkerLayout } from '../../../graphics/pitch/layoutMarkers';
import type { DropTarget } from '../../../engine/squad/resolveDropAction';

/** The board is the pitch above the bench. It spans the window, and its origin is its top left. */
export interface BoardGeometry {
  width: number;
  height: number;
  markerLayout: MarkerLayout;
  benchPlayerIds: readonly string[];
  isBenchMirrored: boolean;
}

export interface Point {
  x: number;
  y: number;
}

export const PITCH_MARGIN = SPACING.md;
export const PITCH_ORIGIN: Point = { x: PITCH_MARGIN + OUTLINE_WIDTH, y: OUTLINE_WIDTH };

export const BENCH_HEADER_HEIGHT = 32;
export const BENCH_LIST_HEIGHT = 66;
export const BENCH_ITEM_WIDTH = 66;
/** The add button occupies this width before the list, on the start side. */
export const BENCH_LIST_INSET = PITCH_MARGIN + 48;

/** Returns the size of the area inside the pitch's outline. */
export function getPitchSize(
  boardWidth: number,
  boardHeight: number,
): { width: number; height: number } {
  return {
    width: boardWidth - 2 * PITCH_ORIGIN.x,
    height: boardHeight - BENCH_HEADER_HEIGHT - BENCH_LIST_HEIGHT - 2 * OUTLINE_WIDTH,
  };
}

/** benchScrollOffset is the distance from the start of the list, in either layout direction. */
export function findDropTarget(
  geometry: BoardGeometry,
  benchScrollOffset: number,
  { x, y }: Point,
): DropTarget | null {
  'worklet';
  const listTop = geometry.height - BENCH_LIST_HEIGHT;
  if (y < listTop - BENCH_HEADER_HEIGHT) {
    const slotIndex = findSlotAtPoint(
      geometry.markerLayout,
      x - PITCH_ORIGIN.x,
      y - PITCH_ORIGIN.y,
    );
    return slotIndex === null ? null : { type: 'slot', slotIndex };
  }
  if (y > geometry.height) {
    return null;
  }
  const listX = (geometry.isBenchMirrored ? geometry.width - x : x) - BENCH_LIST_INSET;
  const playerId =
    y >= listTop && listX >= 0
      ? geometry.benchPlayerIds[Math.floor((listX + benchScrollOffset) / BENCH_ITEM_WIDTH)]
      : undefined;
  return playerId === undefined ? { type: 'bench' } : { type: 'benchPlayer', playerId };
}

export function isSameTarget(first: DropTarget | null, second: DropTarget | null): boolean {
  'worklet';
  if (first?.type === 'slot' && second?.type === 'slot') {
    return first.slotIndex === second.slotIndex;
  }
  if (first?.type === 'benchPlayer' && second?.type === 'benchPlayer') {
    return first.playerId === second.playerId;
  }
  return first?.type === second?.type;
}
