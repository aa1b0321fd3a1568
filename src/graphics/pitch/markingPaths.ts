import { drawArc, drawCircle, drawPolyline, drawRectangle, type FieldPoint } from './groundPaths';
import type { Projection } from './projection';

const PENALTY_AREA = { halfWidth: 0.28, depth: 0.155 };
const GOAL_AREA = { halfWidth: 0.13, depth: 0.058 };
const PENALTY_SPOT_DEPTH = 0.108;
const CORNER_RADIUS = 0.025;
const CENTER: FieldPoint = [0.5, 0.5];

/** y is the goal line's coordinate and direction points from it into the field. */
const ENDS = [
  { y: 0, direction: 1 },
  { y: 1, direction: -1 },
] as const;

type End = (typeof ENDS)[number];

/** A fraction of the field's width, reduced on a wide view so that the circle stays in proportion. */
function getCircleRadius({ aspectRatio }: Projection): number {
  return Math.min(0.135, 0.125 / aspectRatio);
}

function drawArea(projection: Projection, end: End, area: typeof GOAL_AREA): string {
  const innerY = end.y + end.direction * area.depth;
  return drawPolyline(projection, [
    [0.5 - area.halfWidth, end.y],
    [0.5 - area.halfWidth, innerY],
    [0.5 + area.halfWidth, innerY],
    [0.5 + area.halfWidth, end.y],
  ]);
}

function getPenaltySpot({ y, direction }: End): FieldPoint {
  return [0.5, y + direction * PENALTY_SPOT_DEPTH];
}

function drawEnd(projection: Projection, end: End): string {
  const radius = getCircleRadius(projection);
  const distanceToEdge = (PENALTY_AREA.depth - PENALTY_SPOT_DEPTH) / projection.aspectRatio;
  const halfSweep = Math.acos(Math.min(1, distanceToEdge / radius));
  const fieldAngle = (end.direction * Math.PI) / 2;
  return [
    drawArea(projection, end, PENALTY_AREA),
    drawArea(projection, end, GOAL_AREA),
    halfSweep > 0
      ? drawArc(
          projection,
          getPenaltySpot(end),
          radius,
          fieldAngle - halfSweep,
          fieldAngle + halfSweep,
        )
      : '',
    drawArc(projection, [0, end.y], CORNER_RADIUS, 0, fieldAngle),
    drawArc(projection, [1, end.y], CORNER_RADIUS, fieldAngle, 2 * fieldAngle),
  ].join('');
}

/** Every line of the field, as one path to stroke. */
export function drawMarkings(projection: Projection): string {
  return [
    drawRectangle(projection, [0, 0], [1, 1]),
    drawPolyline(projection, [
      [0, 0.5],
      [1, 0.5],
    ]),
    drawCircle(projection, CENTER, getCircleRadius(projection)),
    ...ENDS.map((end) => drawEnd(projection, end)),
    // A zero-length segment with a round cap is not drawn on every platform.
    ...[CENTER, ...ENDS.map(getPenaltySpot)].map((spot) =>
      drawRectangle(
        projection,
        [spot[0] - 0.001, spot[1] - 0.001],
        [spot[0] + 0.001, spot[1] + 0.001],
      ),
    ),
  ].join('');
}

/** The penalty areas and the center circle, as one path to fill. */
export function drawZones(projection: Projection): string {
  return (
    ENDS.map((end) => `${drawArea(projection, end, PENALTY_AREA)}Z`).join('') +
    drawCircle(projection, CENTER, getCircleRadius(projection))
  );
}
