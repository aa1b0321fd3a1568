import { createRange } from '../../engine/math/arithmetic';
import type { Point, Projection } from './projection';

export type FieldPoint = readonly [x: number, y: number];

const SEGMENTS_PER_TURN = 56;

/**
 * A deterministic, uniformly distributed value from 0 to 1. Each channel gives an independent
 * sequence.
 */
export function getNoise(index: number, channel: number): number {
  const value = Math.sin(index * 12.9898 + channel * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

/** An SVG path through points in view coordinates. */
export function joinPoints(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function drawPolyline({ projectPoint }: Projection, points: readonly FieldPoint[]): string {
  return joinPoints(points.map(([x, y]) => projectPoint(x, y)));
}

export function drawRectangle(
  projection: Projection,
  [left, top]: FieldPoint,
  [right, bottom]: FieldPoint,
): string {
  return `${drawPolyline(projection, [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ])}Z`;
}

/** radius is a fraction of the field's width. Angles are in radians, clockwise from the x axis. */
export function drawArc(
  projection: Projection,
  [x, y]: FieldPoint,
  radius: number,
  startAngle: number,
  endAngle: number,
): string {
  const sweep = endAngle - startAngle;
  const segmentCount = Math.ceil((Math.abs(sweep) / (2 * Math.PI)) * SEGMENTS_PER_TURN);
  const points = createRange(segmentCount + 1).map((index): FieldPoint => {
    const angle = startAngle + (sweep * index) / segmentCount;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle) * projection.aspectRatio];
  });
  return drawPolyline(projection, points);
}

export function drawCircle(projection: Projection, center: FieldPoint, radius: number): string {
  return `${drawArc(projection, center, radius, 0, 2 * Math.PI)}Z`;
}
