import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { SPACING } from '../../tokens/dimensions';

/** From the keyboard to the caret: a footer with one button, and the field's lower padding. */
const CARET_OFFSET = 104;

/** Keeps the focused field above the keyboard and the footer. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      // Cancels the keyboard inset, because the screen or sheet already ends above the keyboard.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
