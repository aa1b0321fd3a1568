import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { INK, PAPER } from '../../../design-system';
import { BORDER_WIDTH } from '../../../graphics/image/imageMetrics';

const RADIUS = 7;

interface PanelProps {
  color?: string;
  /** Positions and sizes the panel. */
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** An outlined box with a hard shadow. Unlike Card, it ignores the app's color scheme. */
export function Panel({
  color = PAPER,
  style,
  contentStyle,
  children,
}: PropsWithChildren<PanelProps>): ReactElement {
  return (
    <View style={style}>
      <View style={styles.shadow} />
      <View style={[styles.face, { backgroundColor: color }, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: 4,
    bottom: -4,
    start: 4,
    end: -4,
    borderRadius: RADIUS,
    backgroundColor: INK,
  },
  face: {
    flexGrow: 1,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS,
    borderColor: INK,
    overflow: 'hidden',
  },
});
