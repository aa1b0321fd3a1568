import {
  useCompetingGestures,
  usePanGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useContentColumn } from '../../../design-system';
import {
  BENCH_LIST_HEIGHT,
  findDropTarget,
  isSameTarget,
  PITCH_ORIGIN,
  type Point,
} from './boardGeometry';
import { useDragState } from './dragState';

export interface PlayerDragOptions {
  playerId: string;
  /** Null for a substitute. */
  slotIndex: number | null;
  /** A worklet that runs on the UI thread before the drop reaches the store. */
  onPitchDrop?: (position: Point) => void;
}

interface PointerPosition {
  absoluteX: number;
  y: number;
}

const ACTIVATION_DISTANCE = 6;
/**
 * Exceeds the list's scroll threshold, so that one event of a fast diagonal drag does not fail the
 * gesture.
 */
const SCROLL_DISTANCE = 40;
const LONG_PRESS_DURATION_MS = 300;

/**
 * A substitute's drag starts on an upward pan or a long press, since a horizontal pan scrolls the
 * bench. Attach the gesture to a view whose top edge is that of the player's slot or the bench
 * list.
 */
export function usePlayerDrag({
  playerId,
  slotIndex,
  onPitchDrop,
}: PlayerDragOptions): ComposedGesture {
  const {
    geometry,
    benchScrollOffset,
    draggedPlayerId,
    pointerPosition,
    target,
    onTouch,
    playFeedback,
    onDrop,
  } = useDragState();
  const boardLeft = useContentColumn().margin;
  const isSubstitute = slotIndex === null;

  const trackPointer = (event: PointerPosition): void => {
    'worklet';
    if (draggedPlayerId.get() !== playerId) {
      return;
    }
    const board = geometry.get();
    const slotBox = slotIndex === null ? undefined : board.markerLayout.slots[slotIndex];
    const viewTop = slotBox ? PITCH_ORIGIN.y + slotBox.top : board.height - BENCH_LIST_HEIGHT;
    // y is relative to the view, so it stays valid when a banner moves the board in the window.
    const position = { x: event.absoluteX - boardLeft, y: viewTop + event.y };
    const hitTarget = findDropTarget(board, benchScrollOffset.get(), position, !isSubstitute);
    const isAccepted =
      hitTarget?.type === 'slot' ? hitTarget.slotIndex !== slotIndex : !isSubstitute;
    const nextTarget = isAccepted ? hitTarget : null;
    pointerPosition.set(position);
    if (nextTarget && nextTarget.type !== 'pitch' && !isSameTarget(nextTarget, target.get())) {
      scheduleOnRN(playFeedback);
    }
    target.set(nextTarget);
  };

  const startDrag = (event: PointerPosition): void => {
    'worklet';
    // A second pointer on another player must not replace draggedPlayerId.
    if (draggedPlayerId.get() === null) {
      draggedPlayerId.set(playerId);
      trackPointer(event);
    }
  };

  const endDrag = (event: { canceled: boolean }): void => {
    'worklet';
    if (draggedPlayerId.get() !== playerId) {
      return;
    }
    const dropTarget = event.canceled ? null : target.get();
    draggedPlayerId.set(null);
    target.set(null);
    if (dropTarget?.type === 'slot' || dropTarget?.type === 'pitch') {
      onPitchDrop?.(pointerPosition.get());
    }
    if (dropTarget) {
      scheduleOnRN(onDrop, playerId, dropTarget);
    }
  };

  const dragGesture = usePanGesture({
    testID: `drag-${playerId}`,
    minDistance: isSubstitute ? undefined : ACTIVATION_DISTANCE,
    activeOffsetY: isSubstitute ? -ACTIVATION_DISTANCE : undefined,
    failOffsetX: isSubstitute ? [-SCROLL_DISTANCE, SCROLL_DISTANCE] : undefined,
    onBegin: () => {
      if (draggedPlayerId.get() === null) {
        scheduleOnRN(onTouch, playerId);
      }
    },
    onActivate: startDrag,
    onUpdate: trackPointer,
    onDeactivate: endDrag,
  });
  const longPressGesture = usePanGesture({
    testID: `long-press-${playerId}`,
    enabled: isSubstitute,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: (event) => {
      scheduleOnRN(playFeedback);
      startDrag(event);
    },
    onUpdate: trackPointer,
    onDeactivate: endDrag,
  });
  return useCompetingGestures(dragGesture, longPressGesture);
}
