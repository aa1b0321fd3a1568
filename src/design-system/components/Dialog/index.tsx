import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { ModalLayer } from '../Overlay/ModalLayer';
import { useWindowInsets } from '../Overlay/overlayStore';
import { Text } from '../../primitives/Text';
import { SPACING } from '../../tokens/dimensions';
import type { LabelledAction } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';

const INITIAL_SCALE = 0.94;

interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  /** A third button, between the other two. */
  extraAction?: LabelledAction;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called for the backdrop and the back button. Defaults to onCancel. */
  onDismiss?: () => void;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  extraAction,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
}: DialogProps): ReactElement {
  const insets = useWindowInsets();
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get() }],
  }));
  return (
    <ModalLayer isVisible={isVisible} onClose={onDismiss} progress={progress}>
      <Animated.View
        accessibilityViewIsModal
        style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }, entryStyle]}
      >
        <Card style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSubtle" style={styles.message}>
              {message}
            </Text>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
            {extraAction && <Button {...extraAction} variant="secondary" />}
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </ScrollView>
        </Card>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: SPACING.xl, pointerEvents: 'box-none' },
  card: { flexShrink: 1 },
  content: { gap: SPACING.md, padding: SPACING.xl },
  message: { marginBottom: SPACING.sm },
});
