export const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;
/** A movement with a smaller ratio of upward to sideways distance scrolls the bench. */
const MIN_DRAG_SLOPE = 0.5;

/** Decides by direction, since the first event of a fast touch exceeds both distances at once. */
export function classifyBenchMovement(
  translationX: number,
  translationY: number,
): 'drag' | 'scroll' | 'undecided' {
  'worklet';
  const sidewaysDistance = Math.abs(translationX);
  if (-translationY > Math.max(ACTIVATION_DISTANCE, sidewaysDistance * MIN_DRAG_SLOPE)) {
    return 'drag';
  }
  return sidewaysDistance > SCROLL_DISTANCE ? 'scroll' : 'undecided';
}
