import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
} from 'react-native';

import { SPACING } from '../../tokens/dimensions';

/** Scrolls the focused field to the top when the keyboard reduces the viewport. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target'] | null>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < viewportHeightRef.current && contentRef.current) {
      focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - SPACING.md, animated: false }),
      );
    }
    viewportHeightRef.current = layout.height;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => (focusedFieldRef.current = target)}
        onBlur={() => (focusedFieldRef.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
