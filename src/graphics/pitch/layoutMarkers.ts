import type { PitchStyle } from '../../data/pitchStyles';
import type { FieldPosition } from '../../types/formation';
import { clampNumber } from '../../engine/math/arithmetic';
import { MIN_FONT_SIZE } from '../text/minFontSize';
import { arrangeCells, getAvailableWidth, type Cell } from './arrangeCells';
import { getMarkerHeight } from './markerMetrics';
import { createProjection } from './projection';

interface MarkerLayoutOptions {
  formation: { slots: readonly FieldPosition[] };
  pitchStyle: PitchStyle;
  width: number;
  height: number;
  /** One value for all slots, or one for each slot, which allows larger shirts. */
  hasBackupLine?: boolean | readonly boolean[];
  /** The system's text scale. Values above 1.2 count as 1.2. */
  textScale?: number;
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
  hasPerspective: boolean;
  shirtSize: number;
  /** Sizes the labels. Their text is fitted separately, and is never below MIN_FONT_SIZE. */
  fontSize: number;
  /** In the order of the formation's slots. */
  slots: readonly MarkerBox[];
}

const MAX_TEXT_SCALE = 1.2;
const FONT_TO_SHIRT_RATIO = { preferred: 0.29, max: 0.62 };
const LABEL_WIDTH_EMS = { preferred: 7, max: 11 };
/** Reserves width for the flag and the status icon beside the shirt. */
const MIN_WIDTH_TO_SHIRT_RATIO = 1.3;
const MAX_MARKERS_PER_ROW = 5;
const BISECTION_STEP_COUNT = 6;
/** Orders slots at the same position, which arrangeCells could not otherwise separate. */
const TIE_BREAK_OFFSET = 0.001;

interface LayoutAttempt {
  layout: MarkerLayout;
  /** False when the markers could not be separated, and are at their slots' positions. */
  doesFit: boolean;
}

function attemptLayout(options: MarkerLayoutOptions, shirtSize: number): LayoutAttempt {
  const { formation, pitchStyle, width, height, hasBackupLine } = options;
  const { textScale = 1 } = options;
  const { projectPoint } = createProjection(pitchStyle, width, height);
  const gap = Math.min(width, height) * 0.005;
  const padding = gap * 2;
  const bounds = {
    left: padding,
    right: width - padding,
    // A marker may overlap the far boards, but not the stands.
    top: Math.max(padding, projectPoint(0.5, 0).y - shirtSize * 0.55),
    bottom: height - gap,
  };
  const fontSize = Math.min(
    Math.max(MIN_FONT_SIZE * 1.08, shirtSize * FONT_TO_SHIRT_RATIO.preferred) *
      clampNumber(textScale, 1, MAX_TEXT_SCALE),
    shirtSize * FONT_TO_SHIRT_RATIO.max,
  );
  const columnWidth = (bounds.right - bounds.left) / MAX_MARKERS_PER_ROW;
  const cellWidth = Math.max(
    shirtSize * MIN_WIDTH_TO_SHIRT_RATIO,
    Math.min(columnWidth, fontSize * LABEL_WIDTH_EMS.preferred),
  );
  const markerSize = { shirtSize, fontSize };
  const targets = formation.slots.map(({ x, y }, slotIndex): Cell => {
    const point = projectPoint(x, y);
    const slotHasBackupLine =
      typeof hasBackupLine === 'object' ? hasBackupLine[slotIndex] : hasBackupLine;
    // The goalkeeper is stacked with every slot, so an equal y is enough for a tie.
    const isTied = formation.slots
      .slice(0, slotIndex)
      .some((other, otherIndex) => other.y === y && (other.x === x || otherIndex === 0));
    return {
      centerX: point.x,
      top: point.y - getMarkerHeight(markerSize) / 2 - (isTied ? slotIndex * TIE_BREAK_OFFSET : 0),
      height: getMarkerHeight({ ...markerSize, hasBackupLine: slotHasBackupLine }) + gap,
    };
  });
  const arrangedCells = arrangeCells(targets, cellWidth, bounds);
  const cells = arrangedCells ?? targets;
  const slots = cells.map((cell) => {
    const boxWidth = clampNumber(
      getAvailableWidth(cell, cells, bounds) - gap,
      0,
      fontSize * LABEL_WIDTH_EMS.max,
    );
    return {
      centerX: cell.centerX,
      centerY: cell.top + shirtSize / 2,
      left: cell.centerX - boxWidth / 2,
      top: cell.top,
      width: boxWidth,
      height: cell.height - gap,
    };
  });
  const layout = {
    width,
    height,
    hasPerspective: Boolean(pitchStyle.stadium),
    shirtSize,
    fontSize,
    slots,
  };
  return { layout, doesFit: arrangedCells !== null };
}

/** Lays out the largest markers that neither overlap nor overflow the view. It never throws. */
export function layoutMarkers(options: MarkerLayoutOptions): MarkerLayout {
  const { width, height } = options;
  const maxShirtSize = Math.min(width * 0.14, height * 0.115);
  let bestAttempt = attemptLayout(options, maxShirtSize);
  if (bestAttempt.doesFit) {
    return bestAttempt.layout;
  }
  let lowerSize = 0;
  let upperSize = maxShirtSize;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const shirtSize = (lowerSize + upperSize) / 2;
    const attempt = attemptLayout(options, shirtSize);
    if (attempt.doesFit) {
      bestAttempt = attempt;
      lowerSize = shirtSize;
    } else {
      upperSize = shirtSize;
    }
  }
  return bestAttempt.layout;
}
