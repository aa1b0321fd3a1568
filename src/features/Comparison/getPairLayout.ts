import { OUTLINE_WIDTH, SPACING } from '../../design-system';

export const PITCH_GAP = SPACING.md;
/** A narrower pitch would truncate the names in a line of five. */
const MIN_PITCH_WIDTH = 272;
const HEIGHT_TO_WIDTH_RATIO = 1.1;
const MAX_PITCH_HEIGHT = 380;

interface PairLayout {
  isStacked: boolean;
  /** The area inside each pitch's outline. */
  pitchSize: { width: number; height: number };
}

/** Places two pitches side by side when columnWidth allows it, and otherwise stacks them. */
export function getPairLayout(columnWidth: number): PairLayout {
  const contentWidth = columnWidth - 2 * SPACING.lg;
  const halfWidth = (contentWidth - PITCH_GAP) / 2 - 2 * OUTLINE_WIDTH;
  const isStacked = halfWidth < MIN_PITCH_WIDTH;
  const width = isStacked ? contentWidth - 2 * OUTLINE_WIDTH : halfWidth;
  const height = Math.min(MAX_PITCH_HEIGHT, Math.round(width * HEIGHT_TO_WIDTH_RATIO));
  return { isStacked, pitchSize: { width, height } };
}
