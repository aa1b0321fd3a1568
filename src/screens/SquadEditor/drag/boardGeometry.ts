import { OUTLINE_WIDTH, SPACING } from '../../../design-system';
import { findShirtAtPoint, findSlotAtPoint } from '../../../graphics/pitch/findSlotAtPoint';
import type { MarkerLayout } from '../../../graphics/pitch/layoutMarkers';
import { LABEL_RATIOS } from '../../../graphics/pitch/markerMetrics';
import { unprojectPoint } from '../../../graphics/pitch/projection';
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
const MIN_BENCH_ITEM_WIDTH = 64;
/** The add button occupies this width before the list, on the start side. */
export const BENCH_LIST_INSET = PITCH_MARGIN + 48;

/** Returns a width at which the board's edge halves an item, which shows that the bench scrolls. */
export function getBenchItemWidth(boardWidth: number): number {
  'worklet';
  const listWidth = boardWidth - BENCH_LIST_INSET;
  const wholeItemCount = Math.floor(listWidth / MIN_BENCH_ITEM_WIDTH - 0.5);
  return Math.floor(listWidth / (wholeItemCount + 0.5));
}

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

/** A starter may be dropped on open pitch space, while a substitute takes the nearest slot. */
function findPitchTarget(
  layout: MarkerLayout,
  { x, y }: Point,
  isStarter: boolean,
): DropTarget | null {
  'worklet';
  if (x < 0 || y < 0 || x > layout.width || y > layout.height) {
    return null;
  }
  const slotIndex = isStarter ? findShirtAtPoint(layout, x, y) : findSlotAtPoint(layout, x, y);
  if (slotIndex !== null) {
    return { type: 'slot', slotIndex };
  }
  // The pointer is at the center of the shirt. A slot's position is the center of shirt and label.
  const markerCenter = { x, y: y + (layout.fontSize * LABEL_RATIOS.nameHeight) / 2 };
  return isStarter ? { type: 'pitch', position: unprojectPoint(layout, markerCenter) } : null;
}

/** benchScrollOffset is the distance from the start of the list, in either layout direction. */
export function findDropTarget(
  geometry: BoardGeometry,
  benchScrollOffset: number,
  { x, y }: Point,
  isStarter: boolean,
): DropTarget | null {
  'worklet';
  const listTop = geometry.height - BENCH_LIST_HEIGHT;
  if (y < listTop - BENCH_HEADER_HEIGHT) {
    const pitchPoint = { x: x - PITCH_ORIGIN.x, y: y - PITCH_ORIGIN.y };
    return findPitchTarget(geometry.markerLayout, pitchPoint, isStarter);
  }
  if (y > geometry.height) {
    return null;
  }
  const listX = (geometry.isBenchMirrored ? geometry.width - x : x) - BENCH_LIST_INSET;
  const benchIndex = Math.floor((listX + benchScrollOffset) / getBenchItemWidth(geometry.width));
  const playerId = y >= listTop && listX >= 0 ? geometry.benchPlayerIds[benchIndex] : undefined;
  return playerId === undefined ? { type: 'bench' } : { type: 'benchPlayer', playerId };
}

/** All open space on the pitch is one target. */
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
