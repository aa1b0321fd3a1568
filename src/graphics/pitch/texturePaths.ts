import type { PitchTexture } from '../../data/pitchStyles';
import { createRange } from '../../engine/math/arithmetic';
import { drawCircle, drawPolyline, drawRectangle, getNoise } from './groundPaths';
import type { Projection } from './projection';

/** One path, filled with the even-odd rule, or stroked when strokeWidth is set. */
interface TextureLayer {
  path: string;
  strokeWidth?: number;
  opacity?: number;
}

/** Textures extend past the lines, in field coordinates, to cover the whole view. */
const MIN_COORDINATE = -0.3;
const MAX_COORDINATE = 1.3;
const DOTS_PER_EDGE = 24;

/** The start of every step-th band of bandSize, with one band starting at 0.5. */
function getBandStarts(bandSize: number, step: number): number[] {
  const halfCount = Math.ceil((MAX_COORDINATE - 0.5) / (bandSize * step));
  return createRange(2 * halfCount + 1, -halfCount).map((index) => 0.5 + index * bandSize * step);
}

function drawRows(projection: Projection, size: number): string {
  return getBandStarts(size, 2)
    .map((y) => drawRectangle(projection, [MIN_COORDINATE, y], [MAX_COORDINATE, y + size]))
    .join('');
}

function drawColumns(projection: Projection, size: number): string {
  return getBandStarts(size, 2)
    .map((x) =>
      drawRectangle(projection, [x - size / 2, MIN_COORDINATE], [x + size / 2, MAX_COORDINATE]),
    )
    .join('');
}

function drawDiagonal(
  projection: Projection,
  centerX: number,
  size: number,
  slope: number,
): string {
  const shift = ((MAX_COORDINATE - 0.5) * slope) / projection.aspectRatio;
  return `${drawPolyline(projection, [
    [centerX - size / 2 - shift, MIN_COORDINATE],
    [centerX + size / 2 - shift, MIN_COORDINATE],
    [centerX + size / 2 + shift, MAX_COORDINATE],
    [centerX - size / 2 + shift, MAX_COORDINATE],
  ])}Z`;
}

function drawDiagonals(projection: Projection, slope: number): string {
  return createRange(9, -4)
    .map((index) => drawDiagonal(projection, 0.5 + index * 0.32, 0.16, slope))
    .join('');
}

function drawGrid(projection: Projection, size: number): string {
  return [
    ...getBandStarts(size, 1).map((x) =>
      drawPolyline(projection, [
        [x, MIN_COORDINATE],
        [x, MAX_COORDINATE],
      ]),
    ),
    ...getBandStarts(size * projection.aspectRatio, 1).map((y) =>
      drawPolyline(projection, [
        [MIN_COORDINATE, y],
        [MAX_COORDINATE, y],
      ]),
    ),
  ].join('');
}

/** Short strokes at scattered positions. length is a fraction of the view's width. */
function drawScatteredStrokes(
  { width, height }: Projection,
  count: number,
  length: number,
  channel: number,
): string {
  return createRange(count)
    .map((index) => {
      const x = getNoise(index, channel) * width;
      const y = getNoise(index, channel + 1) * height;
      return `M${x.toFixed(1)} ${y.toFixed(1)}h${(length * width * (0.3 + getNoise(index, channel + 2))).toFixed(2)}`;
    })
    .join('');
}

/** Wide curved strokes across the view, which simulate brush or eraser marks. */
function drawBrushStrokes({ width, height }: Projection, count: number, channel: number): string {
  return createRange(count)
    .map((index) => {
      const x = (getNoise(index, channel) - 0.4) * width;
      const y = ((index + 0.7) / count) * height;
      return `M${x} ${y}q${width * 0.35} ${-height * 0.13} ${width * 0.8} ${-height * 0.06}`;
    })
    .join('');
}

/** Overlapping dots along the four edges of the view, as one path to stroke with round caps. */
function drawEdgeDots({ width, height }: Projection): string {
  return createRange(DOTS_PER_EDGE)
    .map((index) => {
      const pathFraction = (index + 0.5) / DOTS_PER_EDGE;
      const getInset = (channel: number): number => (getNoise(index, channel) - 0.7) * width * 0.05;
      return [
        [pathFraction * width, getInset(1)],
        [pathFraction * width, height - getInset(2)],
        [getInset(3), pathFraction * height],
        [width - getInset(4), pathFraction * height],
      ]
        .map((point) => `M${point.join(' ')}h0.1`)
        .join('');
    })
    .join('');
}

const TEXTURES: Readonly<Record<PitchTexture, (projection: Projection) => TextureLayer[]>> = {
  stripes: (projection) => [{ path: drawRows(projection, 0.1) }],
  columns: (projection) => [{ path: drawColumns(projection, 1 / 9) }],
  checks: (projection) => [
    { path: drawRows(projection, 0.1), opacity: 0.7 },
    { path: drawColumns(projection, 1 / 7), opacity: 0.7 },
  ],
  rings: (projection) => {
    const spacing = 0.075 / Math.min(1, projection.aspectRatio);
    return [
      {
        path: createRange(12, 1)
          .map((index) => drawCircle(projection, [0.5, 0.5], index * spacing))
          .join(''),
      },
    ];
  },
  diamonds: (projection) => [
    { path: drawDiagonals(projection, 0.8), opacity: 0.7 },
    { path: drawDiagonals(projection, -0.8), opacity: 0.7 },
  ],
  sash: (projection) => [
    { path: drawDiagonal(projection, 0.5, 0.42, -0.5) },
    { path: [0.22, 0.78].map((x) => drawDiagonal(projection, x, 0.05, -0.5)).join('') },
  ],
  smudges: (projection) => [
    {
      path: drawBrushStrokes(projection, 5, 1),
      strokeWidth: projection.width * 0.17,
      opacity: 0.35,
    },
    {
      path: drawBrushStrokes(projection, 8, 2),
      strokeWidth: projection.width * 0.07,
      opacity: 0.35,
    },
    { path: drawScatteredStrokes(projection, 90, 0.004, 3), strokeWidth: projection.width * 0.004 },
  ],
  grid: (projection) => [
    { path: drawGrid(projection, 1 / 14), strokeWidth: projection.width * 0.003 },
  ],
  drifts: (projection) => [
    { path: drawRows(projection, 0.1), opacity: 0.35 },
    { path: drawEdgeDots(projection), strokeWidth: projection.width * 0.1 },
    { path: drawScatteredStrokes(projection, 70, 0.001, 1), strokeWidth: projection.width * 0.014 },
    {
      path: drawScatteredStrokes(projection, 140, 0.001, 5),
      strokeWidth: projection.width * 0.007,
    },
  ],
  paving: (projection) => [
    { path: drawGrid(projection, 0.2), strokeWidth: projection.width * 0.005 },
    {
      path: drawScatteredStrokes(projection, 320, 0.005, 1),
      strokeWidth: projection.width * 0.005,
    },
  ],
  gravel: (projection) => [
    { path: drawRows(projection, 0.1), opacity: 0.3 },
    {
      path: drawScatteredStrokes(projection, 260, 0.012, 1),
      strokeWidth: projection.width * 0.005,
    },
  ],
};

export function drawTexture(projection: Projection, texture: PitchTexture): TextureLayer[] {
  return TEXTURES[texture](projection);
}
