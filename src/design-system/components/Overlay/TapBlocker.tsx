import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayStore } from './overlayStore';

/**
 * Discards touches for TAP_BLOCK_DURATION_MS after a sheet, dialog or screen has opened or closed,
 * so that the second tap of a double tap does not press the control that is now at the tap point.
 */
export function TapBlocker({ children }: PropsWithChildren): ReactElement {
  const isTapBlocked = useOverlayStore((state) => state.isTapBlocked);
  return (
    // The capture handler intercepts a touch that was hit-tested before the overlay was mounted.
    <View onStartShouldSetResponderCapture={() => isTapBlocked} style={styles.fill}>
      {children}
      {isTapBlocked && (
        <View testID="tap-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
