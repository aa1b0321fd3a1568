import {
  useCallback,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DirectionView } from '../../primitives/DirectionView';
import { useContentColumn } from '../../primitives/useContentColumn';
import { useTheme } from '../../themes/ThemeProvider';
import { DURATIONS_MS } from '../../tokens/motion';
import { useBlockTaps, useOverlayStore, useWindowInsets } from './overlayStore';
import { TapBlocker } from './TapBlocker';
import { ToastHost } from './ToastHost';

const PRESENTATION_TIMEOUT_MS = 1500;

interface ModalLayerProps {
  isVisible: boolean;
  onClose: () => void;
  /** Driven from 0 (hidden) to 1 (shown), for the content's own transition. */
  progress: SharedValue<number>;
}

/** A modal with a scrim. It waits until the previous modal has closed before it is presented. */
export function ModalLayer(props: PropsWithChildren<ModalLayerProps>): ReactElement | null {
  const [isMounted, setIsMounted] = useState(false);
  const handleDismissed = useCallback(() => setIsMounted(false), []);
  if (props.isVisible && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? <QueuedModal {...props} onDismissed={handleDismissed} /> : null;
}

function QueuedModal({
  isVisible,
  onClose,
  onDismissed,
  progress,
  children,
}: PropsWithChildren<ModalLayerProps & { onDismissed: () => void }>): ReactElement {
  const { colors, direction } = useTheme();
  const modalId = useId();
  const isFirstInQueue = useOverlayStore((state) => state.modalIds[0] === modalId);
  const enqueueModal = useOverlayStore((state) => state.enqueueModal);
  const dequeueModal = useOverlayStore((state) => state.dequeueModal);
  const blockTaps = useBlockTaps();
  const windowInsets = useWindowInsets();
  const { margin } = useContentColumn();
  const [hasShown, setHasShown] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasExited, setHasExited] = useState(false);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    enqueueModal(modalId);
    return () => dequeueModal(modalId);
  }, [modalId, enqueueModal, dequeueModal]);

  useEffect(() => blockTaps(), [isVisible, blockTaps]);

  // iOS does not present a modal while a system sheet, such as the share sheet, is still closing.
  useEffect(() => {
    if (Platform.OS !== 'ios' || !isVisible || !isFirstInQueue || hasShown) {
      return;
    }
    const timer = setTimeout(() => setAttemptCount(attemptCount + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isFirstInQueue, hasShown, attemptCount]);

  useEffect(() => {
    if (isVisible) {
      progress.set(withTiming(isFirstInQueue ? 1 : 0, { duration: DURATIONS_MS.sheet }));
      return;
    }
    progress.set(withTiming(0, { duration: DURATIONS_MS.entry }));
    // Only iOS reports a dismissal, and only of a modal that it has presented.
    const awaitsDismissal = Platform.OS === 'ios' && hasShown;
    const timer = setTimeout(
      awaitsDismissal ? () => setHasExited(true) : onDismissed,
      DURATIONS_MS.entry,
    );
    return () => clearTimeout(timer);
  }, [isVisible, isFirstInQueue, hasShown, progress, onDismissed]);

  function handleNativeDismiss(): void {
    setHasShown(false);
    setHasExited(false);
    onDismissed();
  }

  return (
    <Modal
      key={attemptCount}
      onShow={() => setHasShown(true)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFirstInQueue && !hasExited}
      onRequestClose={onClose}
      onDismiss={handleNativeDismiss}
    >
      <SafeAreaInsetsContext value={windowInsets}>
        <GestureHandlerRootView style={styles.fill}>
          <TapBlocker>
            <DirectionView
              direction={direction}
              // A flattened view would not receive the escape gesture.
              collapsable={false}
              // React would bubble focus to the form that rendered this modal, which then scrolls.
              onFocus={(event) => event.stopPropagation()}
              aria-hidden={!isVisible}
              onAccessibilityEscape={onClose}
              style={[styles.fill, !isVisible && styles.inert]}
            >
              <Animated.View
                style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
              >
                <Pressable
                  aria-hidden
                  accessible={false}
                  tabIndex={-1}
                  onPress={onClose}
                  style={styles.fill}
                />
              </Animated.View>
              <View style={[styles.fill, styles.passThrough, { marginHorizontal: margin }]}>
                <KeyboardAvoidingView
                  behavior="padding"
                  collapsable={false}
                  style={[styles.fill, isVisible ? styles.passThrough : styles.inert]}
                >
                  <RetainedContent isVisible={isVisible}>{children}</RetainedContent>
                </KeyboardAvoidingView>
                <ToastHost modalId={modalId} />
              </View>
            </DirectionView>
          </TapBlocker>
        </GestureHandlerRootView>
      </SafeAreaInsetsContext>
    </Modal>
  );
}

/** Keeps its last children during the exit transition, when the caller has already cleared them. */
function RetainedContent({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  const [lastVisibleChildren, setLastVisibleChildren] = useState(children);
  if (isVisible && children !== lastVisibleChildren) {
    setLastVisibleChildren(children);
  }
  return isVisible ? children : lastVisibleChildren;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
