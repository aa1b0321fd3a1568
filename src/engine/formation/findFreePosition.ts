import type { FieldArea } from '../../data/roleZones';
import type { FieldPosition } from '../../types/formation';
import { clampToArea, getSquaredDistance } from '../math/geometry';

/** Two slots are at least this far apart on one axis, which allows five in a row or a column. */
export const MIN_SLOT_GAP = { x: 0.165, y: 0.135 } as const;
const TOLERANCE = 1e-9;

function roundCoordinate(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function isTooClose(first: FieldPosition, second: FieldPosition): boolean {
  return (
    Math.abs(first.x - second.x) < MIN_SLOT_GAP.x - TOLERANCE &&
    Math.abs(first.y - second.y) < MIN_SLOT_GAP.y - TOLERANCE
  );
}

/** Returns the position in area nearest to target that keeps MIN_SLOT_GAP from every other slot. */
export function findFreePosition(
  target: FieldPosition,
  otherSlots: readonly FieldPosition[],
  area: FieldArea,
): FieldPosition | null {
  const start = clampToArea(target, area);

  // On each axis, the nearest free position is at start or exactly one gap from another slot.
  function listCoordinates(axis: 'x' | 'y', min: number, max: number): number[] {
    const gap = MIN_SLOT_GAP[axis];
    return [start[axis], ...otherSlots.flatMap((slot) => [slot[axis] - gap, slot[axis] + gap])]
      .map(roundCoordinate)
      .filter((coordinate) => coordinate >= min && coordinate <= max);
  }

  const yCoordinates = listCoordinates('y', area.minY, area.maxY);
  let nearestPosition: FieldPosition | null = null;
  let minDistance = Infinity;
  for (const x of listCoordinates('x', area.minX, area.maxX)) {
    for (const y of yCoordinates) {
      const position = { x, y };
      const distance = getSquaredDistance(position, start);
      if (distance < minDistance && !otherSlots.some((slot) => isTooClose(slot, position))) {
        nearestPosition = position;
        minDistance = distance;
      }
    }
  }
  return nearestPosition;
}
