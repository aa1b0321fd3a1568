import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { LIGHT_COLORS, OUTLINE_WIDTH, RADII } from '../../../design-system';
import type { DropTarget } from '../../../engine/squad/resolveDropAction';
import { isSameTarget } from './boardGeometry';
import { useDragState } from './dragState';

interface DropHighlightProps {
  target: DropTarget;
  /** Positions the highlight in its parent. */
  style: StyleProp<ViewStyle>;
}

/** Visible while the dragged player is over target. */
export function DropHighlight({ target, style }: DropHighlightProps): ReactElement {
  const { target: activeTarget } = useDragState();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: isSameTarget(activeTarget.get(), target) ? 1 : 0,
  }));
  return (
    <Animated.View testID="drop-highlight" style={[styles.highlight, style, visibilityStyle]} />
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    borderWidth: OUTLINE_WIDTH + 1,
    borderRadius: RADII.lg,
    borderColor: LIGHT_COLORS.highlight,
    backgroundColor: `${LIGHT_COLORS.highlight}66`,
    pointerEvents: 'none',
  },
});
