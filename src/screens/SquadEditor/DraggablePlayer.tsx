import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Pressable } from '../../design-system';
import { getMemberActionProps } from '../../features/PlayerSheets/memberActions';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import { useDragState } from './drag/dragState';
import { usePlayerDrag, type PlayerDragOptions } from './drag/usePlayerDrag';

interface DraggablePlayerProps extends PlayerDragOptions {
  label: string;
  isCaptain: boolean;
  testID: string;
  style: StyleProp<ViewStyle>;
  onAction: (name: PlayerActionName, playerId: string) => void;
}

const DRAGGED_OPACITY = 0.35;

/** The control around a marker: a tap opens the player's sheet and a pan drags the player. */
export function DraggablePlayer({
  label,
  isCaptain,
  testID,
  style,
  onAction,
  children,
  ...dragOptions
}: PropsWithChildren<DraggablePlayerProps>): ReactElement {
  const { t } = useTranslation();
  const { playerId, slotIndex } = dragOptions;
  const { draggedPlayerId, target } = useDragState();
  const gesture = usePlayerDrag(dragOptions);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: draggedPlayerId.get() === playerId ? DRAGGED_OPACITY : 1,
  }));
  const actionProps = getMemberActionProps(
    { isStarter: slotIndex !== null, isCaptain },
    t,
    (name) => onAction(name, playerId),
  );

  // An unmounted gesture reports no end, as when a second pointer presses Undo during the drag.
  useEffect(
    () => () => {
      if (draggedPlayerId.get() === playerId) {
        draggedPlayerId.set(null);
        target.set(null);
      }
    },
    [draggedPlayerId, target, playerId],
  );

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={opacityStyle}>
        <Pressable
          label={label}
          testID={testID}
          {...actionProps}
          onPress={() => onAction('details', playerId)}
          style={style}
        >
          {children}
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}
