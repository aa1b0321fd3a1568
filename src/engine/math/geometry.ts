import type { FieldArea } from '../../data/roleZones';
import type { FieldPosition } from '../../types/formation';
import { clampNumber } from './arithmetic';

export function getSquaredDistance(first: FieldPosition, second: FieldPosition): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return deltaX * deltaX + deltaY * deltaY;
}

/** Returns the position in area that is nearest to position. */
export function clampToArea({ x, y }: FieldPosition, area: FieldArea): FieldPosition {
  return { x: clampNumber(x, area.minX, area.maxX), y: clampNumber(y, area.minY, area.maxY) };
}
