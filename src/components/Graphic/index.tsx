import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { DirectionView } from '../../design-system';

interface GraphicProps {
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The root of a drawing: fixed in size, never mirrored, and hidden from screen readers. */
export function Graphic({ width, height, style, testID, children }: GraphicProps): ReactElement {
  return (
    <DirectionView
      direction="ltr"
      aria-hidden
      testID={testID}
      style={[styles.root, { width, height }, style]}
    >
      {children}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  root: { pointerEvents: 'none' },
});
