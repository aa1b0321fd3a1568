import type { PitchStyle } from '../../data/pitchStyles';
import type { FieldPosition } from '../../types/formation';

export interface Point {
  x: number;
  y: number;
}

export interface Projection {
  width: number;
  height: number;
  /** Field width divided by field length on the ground plane, for drawing true circles. */
  aspectRatio: number;
  /** Maps field coordinates (0 to 1 between the lines, as in FormationSlot) to view coordinates. */
  projectPoint: (x: number, y: number) => Point;
}

const FLAT_MARGIN_RATIO = 0.035;
/** The far goal line's length relative to the near one's. */
const FAR_SCALE = 0.72;
/** The near goal line's length relative to the view's width. */
const NEAR_WIDTH_RATIO = 1.04;
/** The fraction of the view's height above the far goal line. */
const STAND_HEIGHT_RATIO = 0.17;
/** The ground plane is longer than the view shows, which flattens circles into ellipses. */
const FORESHORTENING = 0.8;

function createFlatProjection(width: number, height: number): Projection {
  const margin = Math.min(width, height) * FLAT_MARGIN_RATIO;
  const fieldWidth = width - 2 * margin;
  const fieldHeight = height - 2 * margin;
  return {
    width,
    height,
    aspectRatio: fieldWidth / fieldHeight,
    projectPoint: (x, y) => ({ x: margin + x * fieldWidth, y: margin + y * fieldHeight }),
  };
}

function createPerspectiveProjection(width: number, height: number): Projection {
  const top = height * STAND_HEIGHT_RATIO;
  const fieldHeight = height * (1 - FLAT_MARGIN_RATIO) - top;
  const nearWidth = width * NEAR_WIDTH_RATIO;
  return {
    width,
    height,
    aspectRatio: (nearWidth / fieldHeight) * FORESHORTENING,
    projectPoint: (x, y) => {
      // Depth is linear in y, and apparent size is its reciprocal.
      const scale = 1 / (y + (1 - y) / FAR_SCALE);
      return {
        x: width / 2 + (x - 0.5) * nearWidth * scale,
        y: top + (fieldHeight * (scale - FAR_SCALE)) / (1 - FAR_SCALE),
      };
    },
  };
}

export function createProjection(style: PitchStyle, width: number, height: number): Projection {
  return style.stadium
    ? createPerspectiveProjection(width, height)
    : createFlatProjection(width, height);
}

/** The inverse of projectPoint. A point outside the lines gives coordinates outside 0 to 1. */
export function unprojectPoint(
  { width, height, hasPerspective }: { width: number; height: number; hasPerspective: boolean },
  { x, y }: Point,
): FieldPosition {
  'worklet';
  if (!hasPerspective) {
    const margin = Math.min(width, height) * FLAT_MARGIN_RATIO;
    return { x: (x - margin) / (width - 2 * margin), y: (y - margin) / (height - 2 * margin) };
  }
  const top = height * STAND_HEIGHT_RATIO;
  const fieldHeight = height * (1 - FLAT_MARGIN_RATIO) - top;
  const scale = FAR_SCALE + ((y - top) * (1 - FAR_SCALE)) / fieldHeight;
  return {
    x: 0.5 + (x - width / 2) / (width * NEAR_WIDTH_RATIO * scale),
    y: (1 - FAR_SCALE / scale) / (1 - FAR_SCALE),
  };
}
