import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { DropTarget } from '../../../engine/squad/resolveDropAction';
import type { BoardGeometry, Point } from './boardGeometry';

/** Everything that changes during a drag is a shared value, so a drag causes no React render. */
export interface DragState {
  geometry: SharedValue<BoardGeometry>;
  benchScrollOffset: SharedValue<number>;
  draggedPlayerId: SharedValue<string | null>;
  /** In board coordinates. */
  pointerPosition: SharedValue<Point>;
  target: SharedValue<DropTarget | null>;
  /** Called on touch-down, so that the overlay has rendered the shirt before the drag starts. */
  onTouch: (playerId: string) => void;
  /** Called on a long press and over each new target. */
  playFeedback: () => void;
  onDrop: (playerId: string, target: DropTarget) => void;
}

export const DragContext = createContext<DragState | null>(null);

export function useDragState(): DragState {
  const dragState = useContext(DragContext);
  if (!dragState) {
    throw new Error('useDragState must be called inside DragProvider');
  }
  return dragState;
}
