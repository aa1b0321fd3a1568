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

/** The distance from a shirt's center within which a point is on that shirt, in shirt sizes. */
const SHIRT_RADIUS_RATIO = 0.85;

/** Stricter than findSlotAtPoint, so that open space remains between the markers. */
export function findShirtAtPoint(layout: MarkerLayout, x: number, y: number): number | null {
  'worklet';
  const distances = layout.slots.map(({ centerX, centerY }) =>
    Math.hypot(x - centerX, y - centerY),
  );
  const minDistance = Math.min(...distances);
  return minDistance <= layout.shirtSize * SHIRT_RADIUS_RATIO
    ? distances.indexOf(minDistance)
    : null;
}
