import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { DropTarget } from '../../../engine/squad/resolveDropAction';
import { useServices } from '../../../store/StoreProvider';
import type { Squad } from '../../../types/squad';
import type { BoardGeometry } from './boardGeometry';
import { DragOverlay } from './DragOverlay';
import { DragContext, type DragState } from './dragState';

interface DragProviderProps {
  squad: Squad;
  geometry: BoardGeometry;
  onDrop: DragState['onDrop'];
}

/** Shares one drag between the pitch and the bench, and draws the dragged shirt above both. */
export function DragProvider({
  squad,
  geometry,
  onDrop,
  children,
}: PropsWithChildren<DragProviderProps>): ReactElement {
  const { haptics } = useServices();
  const [touchedPlayerId, setTouchedPlayerId] = useState<string | null>(null);
  const sharedGeometry = useSharedValue(geometry);
  const benchScrollOffset = useSharedValue(0);
  const draggedPlayerId = useSharedValue<string | null>(null);
  const pointerPosition = useSharedValue({ x: 0, y: 0 });
  const target = useSharedValue<DropTarget | null>(null);

  useEffect(() => sharedGeometry.set(geometry), [sharedGeometry, geometry]);

  const dragState = useMemo(
    (): DragState => ({
      geometry: sharedGeometry,
      benchScrollOffset,
      draggedPlayerId,
      pointerPosition,
      target,
      onTouch: (playerId) => setTouchedPlayerId(playerId),
      playFeedback: () => haptics.playFeedback('selection'),
      onDrop,
    }),
    [sharedGeometry, benchScrollOffset, draggedPlayerId, pointerPosition, target, haptics, onDrop],
  );

  return (
    <DragContext value={dragState}>
      {children}
      <DragOverlay
        squad={squad}
        playerId={touchedPlayerId}
        shirtSize={geometry.markerLayout.shirtSize}
      />
    </DragContext>
  );
}
