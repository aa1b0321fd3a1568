import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../graphics/image/imageElements';

interface ScaledViewProps {
  /** The size at which children are laid out. */
  contentSize: Size;
  scale: number;
}

export function getFitScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}

/** Has the layout size of its scaled children. A transform alone does not affect layout. */
export function ScaledView({
  contentSize: { width, height },
  scale,
  children,
}: PropsWithChildren<ScaledViewProps>): ReactElement {
  return (
    <View
      testID="scaled-image"
      style={[styles.viewport, { width: width * scale, height: height * scale }]}
    >
      <View style={[styles.content, { width, height, transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, start: 0, transformOrigin: 'top left' },
});
