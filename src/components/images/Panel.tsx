import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK } from '../../design-system';
import { BORDER_WIDTH, PANEL_SHADOW_OFFSET } from '../../graphics/image/imageMetrics';

const RADIUS = 6;

/** An outlined box with a hard shadow that fills its parent. Unlike Card, it ignores the theme. */
export function Panel({ color, children }: PropsWithChildren<{ color: string }>): ReactElement {
  return (
    <>
      <View style={styles.shadow} />
      <View style={[styles.face, { backgroundColor: color }]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: PANEL_SHADOW_OFFSET,
    bottom: -PANEL_SHADOW_OFFSET,
    start: PANEL_SHADOW_OFFSET,
    end: -PANEL_SHADOW_OFFSET,
    borderRadius: RADIUS,
    backgroundColor: INK,
  },
  face: {
    flex: 1,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS,
    borderColor: INK,
    overflow: 'hidden',
  },
});
