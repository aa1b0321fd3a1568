import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Shirt } from '../../../components/Shirt';
import {
  DirectionView,
  DURATIONS_MS,
  LIGHT_COLORS,
  OUTLINE_WIDTH,
  RADII,
} from '../../../design-system';
import { findMember } from '../../../engine/squad/selectors';
import type { Squad } from '../../../types/squad';
import { isGoalkeeper } from '../../../engine/squad/isGoalkeeper';
import { useDragState } from './dragState';

interface DragOverlayProps {
  squad: Squad;
  playerId: string | null;
  shirtSize: number;
}

const LIFTED_SCALE = 1.5;
const RING_TO_SHIRT_RATIO = 2;
const LIFTED_ROTATION_DEGREES = -6;

/** The dragged shirt, centered on the pointer, in a dashed ring while it is over open pitch space. */
export function DragOverlay({ squad, playerId, shirtSize }: DragOverlayProps): ReactElement {
  const { draggedPlayerId, pointerPosition, target } = useDragState();
  const member = findMember(squad, playerId);
  // The shirt is drawn at its lifted size and scaled down, since a scaled-up SVG blurs.
  const size = shirtSize * LIFTED_SCALE;
  const liftProgress = useDerivedValue(() =>
    withTiming(draggedPlayerId.get() === null ? 0 : 1, { duration: DURATIONS_MS.press }),
  );
  const shirtStyle = useAnimatedStyle(() => ({
    opacity: draggedPlayerId.get() === null ? 0 : 1,
    transform: [
      { translateX: pointerPosition.get().x - size / 2 },
      { translateY: pointerPosition.get().y - size / 2 },
      { scale: (1 + (LIFTED_SCALE - 1) * liftProgress.get()) / LIFTED_SCALE },
      { rotate: `${LIFTED_ROTATION_DEGREES * liftProgress.get()}deg` },
    ],
  }));
  const ringSize = shirtSize * RING_TO_SHIRT_RATIO;
  const ringStyle = useAnimatedStyle(() => ({
    opacity: target.get()?.type === 'pitch' ? 1 : 0,
    transform: [
      { translateX: pointerPosition.get().x - ringSize / 2 },
      { translateY: pointerPosition.get().y - ringSize / 2 },
    ],
  }));

  return (
    <DirectionView direction="ltr" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.ring, { width: ringSize, height: ringSize }, ringStyle]} />
      <Animated.View testID="dragged-shirt" style={[{ width: size, height: size }, shirtStyle]}>
        {member && (
          <Shirt
            kit={squad.badge}
            size={size}
            kitNumber={member.kitNumber}
            isGoalkeeper={isGoalkeeper(squad, member)}
          />
        )}
      </Animated.View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderRadius: RADII.pill,
    borderColor: LIGHT_COLORS.highlight,
    backgroundColor: `${LIGHT_COLORS.highlight}33`,
  },
});
