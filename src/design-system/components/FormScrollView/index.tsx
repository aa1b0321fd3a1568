import {
  createContext,
  useContext,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../tokens/dimensions';

type MeasurableView = Pick<View, 'measureLayout'>;
type ScrollToView = (view: MeasurableView | null) => void;

const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** Returns a function that scrolls view to the top of its form, or null outside a FormScrollView. */
export function useScrollToView(): ScrollToView | null {
  return useContext(ScrollToViewContext);
}

/** Scrolls the focused field to the top when the keyboard reduces the viewport. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target'] | null>(null);
  const viewportHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function scrollToView(view: MeasurableView | null, animated = !isMotionReduced): void {
    if (contentRef.current) {
      view?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - SPACING.md, animated }),
      );
    }
  }

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < viewportHeightRef.current) {
      scrollToView(focusedFieldRef.current, false);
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
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
