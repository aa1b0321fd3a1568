import type { MarkerLayout } from './layoutMarkers';

/**
 * Returns the index of the slot whose box contains the point or is nearest to it, within half a
 * shirt. Returns null when no slot is that near and for points outside the pitch.
 */
export function findSlotAtPoint(layout: MarkerLayout, x: number, y: number): number | null {
  'worklet';
  if (x < 0 || y < 0 || x > layout.width || y > layout.height) {
    return null;
  }
  const distances = layout.slots.map(({ left, top, width, height }) =>
    Math.hypot(Math.max(left - x, 0, x - left - width), Math.max(top - y, 0, y - top - height)),
  );
  const minDistance = Math.min(...distances);
  return minDistance <= layout.shirtSize / 2 ? distances.indexOf(minDistance) : null;
}
