import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientBackgroundProps } from '../../types/injectedComponents';

/** Takes no children: the library crashes on iOS when its content contains a Modal. */
export function NativeGradientBackground({ colors }: GradientBackgroundProps): ReactElement {
  return (
    <LinearGradient colors={[...colors]} pointerEvents="none" style={StyleSheet.absoluteFill} />
  );
}
