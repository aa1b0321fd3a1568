import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Pressable } from '../../design-system';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import { useDragState } from './drag/dragState';
import { usePlayerDrag, type PlayerDragOptions } from './drag/usePlayerDrag';

interface DraggablePlayerProps extends PlayerDragOptions {
  label: string;
  testID: string;
  style: StyleProp<ViewStyle>;
  onAction: (name: PlayerActionName, playerId: string) => void;
}

const DRAGGED_OPACITY = 0.35;

/** The control around a marker: a tap opens the player's sheet and a pan drags the player. */
export function DraggablePlayer({
  label,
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
  const actions: { name: PlayerActionName; label: string }[] = [
    { name: 'move', label: t('editor.member.move') },
    slotIndex === null
      ? { name: 'backup', label: t('editor.backups.addSlot') }
      : { name: 'bench', label: t('editor.move.toBench') },
    { name: 'replace', label: t('editor.member.replace') },
    { name: 'remove', label: t('editor.member.remove') },
  ];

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
          accessibilityActions={actions}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = actions.find(({ name }) => name === nativeEvent.actionName);
            onAction(action?.name ?? 'details', playerId);
          }}
          onPress={() => onAction('details', playerId)}
          style={style}
        >
          {children}
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}
