import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../Banner';
import { SPACING } from '../../tokens/dimensions';
import { DURATIONS_MS } from '../../tokens/motion';
import { useOverlayStore } from './overlayStore';

/** Keeps the toast below the header's buttons. */
const TOAST_TOP_OFFSET = 58;

/** Shows the toast while modalId is the presented modal, or, without modalId, while none is. */
export function ToastHost({ modalId }: { modalId?: string }): ReactElement | null {
  const toast = useOverlayStore((state) => (state.modalIds[0] === modalId ? state.toast : null));
  const hideToast = useOverlayStore((state) => state.hideToast);
  const insets = useSafeAreaInsets();

  if (!toast) {
    return null;
  }
  const { tone, title, action } = toast;
  const hidingAction = action && {
    label: action.label,
    onPress: () => {
      hideToast(toast);
      action.onPress();
    },
  };
  return (
    <Animated.View
      entering={FadeInUp.duration(DURATIONS_MS.entry)}
      style={[
        styles.toast,
        { top: insets.top + TOAST_TOP_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Banner tone={tone} title={title} action={hidingAction} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Wider than any screen's content, so that no part of a covered control shows beside it.
  toast: { position: 'absolute', left: SPACING.sm, right: SPACING.sm },
});
