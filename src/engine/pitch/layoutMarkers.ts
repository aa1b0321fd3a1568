import type { PitchStyle } from '../../data/pitchStyles';
import type { Formation } from '../../types/formation';
import { getMarkerHeight } from './markerMetrics';
import { createProjection, type Point } from './projection';
import { separateCoordinates } from './separateCoordinates';

export interface MarkerLayoutOptions {
  formation: Formation;
  pitchStyle: PitchStyle;
  width: number;
  height: number;
  hasDetailLine?: boolean;
  hasBackupLine?: boolean;
  /** The system's text scale. Values above 1.2 count as 1.2. */
  textScale?: number;
  /** Names wrap rather than shrink below this size. */
  minFontSize?: number;
}

/** The bounding box of a marker with its labels. Its width is also the maximum label width. */
export interface MarkerBox {
  /** The center of the shirt, which is at the top of the box. */
  centerX: number;
  centerY: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface MarkerLayout {
  width: number;
  height: number;
  shirtSize: number;
  fontSize: number;
  minFontSize: number;
  /** In the order of the formation's slots. */
  slots: readonly MarkerBox[];
}

interface Size {
  width: number;
  height: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const DEFAULT_MIN_FONT_SIZE = 10;
const MAX_TEXT_SCALE = 1.2;
const FONT_TO_SHIRT_RATIO = { preferred: 0.29, max: 0.62 };
const LABEL_WIDTH_EMS = { preferred: 7, max: 9 };
/** Room for the flag and the status icon beside the shirt. */
const MIN_WIDTH_TO_SHIRT_RATIO = 1.3;
const MAX_PLAYERS_ABREAST = 5;
const SHRINK_FACTOR = 0.97;
const MAX_ATTEMPT_COUNT = 80;
/** Markers keep this fraction of their distance on each axis, so the formation keeps its shape. */
const SHAPE_RETENTION = 0.45;
/** Weights for separating a diagonal pair vertically rather than horizontally, tried in order. */
const VERTICAL_WEIGHTS = [1, 0.6, 1.6, 2.6];

/** Returns the centers of non-overlapping cells near the targets, or null when they do not fit. */
function arrangeCells(targets: readonly Point[], cell: Size, bounds: Bounds): Point[] | null {
  for (const verticalWeight of VERTICAL_WEIGHTS) {
    const isStacked = (first: Point, second: Point): boolean =>
      (verticalWeight * Math.abs(first.y - second.y)) / cell.height >
      Math.abs(first.x - second.x) / cell.width;
    const xs = separateCoordinates(targets, {
      getTarget: ({ x }) => x,
      getMinDistance: (lower, upper) =>
        Math.max(isStacked(lower, upper) ? 0 : cell.width, (upper.x - lower.x) * SHAPE_RETENTION),
      min: bounds.left + cell.width / 2,
      max: bounds.right - cell.width / 2,
    });
    const ys = separateCoordinates(targets, {
      getTarget: ({ y }) => y,
      getMinDistance: (lower, upper) =>
        Math.max(isStacked(lower, upper) ? cell.height : 0, (upper.y - lower.y) * SHAPE_RETENTION),
      min: bounds.top + cell.height / 2,
      max: bounds.bottom - cell.height / 2,
    });
    if (xs && ys) {
      return xs.map((x, index) => ({ x, y: ys[index] ?? 0 }));
    }
  }
  return null;
}

/** The widest cell around center that reaches neither an edge nor the midpoint to a neighbor. */
function getAvailableWidth(
  center: Point,
  centers: readonly Point[],
  markerHeight: number,
  bounds: Bounds,
): number {
  const neighborDistances = centers
    .filter((other) => other !== center && Math.abs(other.y - center.y) < markerHeight)
    .map((other) => Math.abs(other.x - center.x));
  return Math.min(
    2 * (center.x - bounds.left),
    2 * (bounds.right - center.x),
    ...neighborDistances,
  );
}

function tryLayout(options: MarkerLayoutOptions, shirtSize: number): MarkerLayout | null {
  const { formation, pitchStyle, width, height } = options;
  const { textScale = 1, minFontSize = DEFAULT_MIN_FONT_SIZE } = options;
  const { projectPoint } = createProjection(pitchStyle, width, height);
  const gap = Math.min(width, height) * 0.005;
  const padding = gap * 2;
  const bounds = {
    left: padding,
    right: width - padding,
    // A forward may stand in front of the far boards, but not in the stands.
    top: Math.max(padding, projectPoint(0.5, 0).y - shirtSize * 0.7),
    bottom: height - padding,
  };
  const fontSize = Math.min(
    Math.max(minFontSize * 1.08, shirtSize * FONT_TO_SHIRT_RATIO.preferred) *
      Math.min(Math.max(textScale, 1), MAX_TEXT_SCALE),
    shirtSize * FONT_TO_SHIRT_RATIO.max,
  );
  const markerHeight = getMarkerHeight({ ...options, shirtSize, fontSize });
  const columnWidth = (bounds.right - bounds.left) / MAX_PLAYERS_ABREAST;
  const cell = {
    width: Math.max(
      shirtSize * MIN_WIDTH_TO_SHIRT_RATIO,
      Math.min(columnWidth, fontSize * LABEL_WIDTH_EMS.preferred),
    ),
    height: markerHeight + gap,
  };
  const targets = formation.slots.map(({ x, y }) => projectPoint(x, y));
  const centers = arrangeCells(targets, cell, bounds);
  if (!centers) {
    return null;
  }
  const slots = centers.map((center) => {
    const availableWidth = getAvailableWidth(center, centers, markerHeight, bounds);
    const boxWidth = Math.min(availableWidth - gap, fontSize * LABEL_WIDTH_EMS.max);
    const top = center.y - markerHeight / 2;
    return {
      centerX: center.x,
      centerY: top + shirtSize / 2,
      left: center.x - boxWidth / 2,
      top,
      width: boxWidth,
      height: markerHeight,
    };
  });
  return {
    width,
    height,
    shirtSize,
    fontSize,
    minFontSize: Math.min(minFontSize, fontSize),
    slots,
  };
}

/** Lays out the largest markers that neither overlap nor leave the view. */
export function layoutMarkers(options: MarkerLayoutOptions): MarkerLayout {
  const { width, height } = options;
  const maxShirtSize = Math.min(width * 0.14, height * 0.125);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const layout = tryLayout(options, maxShirtSize * SHRINK_FACTOR ** attempt);
    if (layout) {
      return layout;
    }
  }
  throw new RangeError(
    `Formation ${options.formation.id} does not fit width ${width} and height ${height}`,
  );
}
