import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '../../tokens/dimensions';
import { SelectionRefContext } from '../OptionTile';

/** The target offset of the selected tile's top, as a fraction of the viewport's height. */
const SELECTION_VIEWPORT_FRACTION = 0.35;

export function SheetScrollView({
  scrollsToSelection,
  children,
}: PropsWithChildren<{ scrollsToSelection: boolean }>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectionRef = useRef<View>(null);

  function scrollToSelection({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (contentRef.current) {
      selectionRef.current?.measureLayout(contentRef.current, (_left, top) => {
        const y = Math.max(0, top - layout.height * SELECTION_VIEWPORT_FRACTION);
        scrollViewRef.current?.scrollTo({ y, animated: false });
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToSelection}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <SelectionRefContext value={scrollsToSelection ? selectionRef : null}>
          {children}
        </SelectionRefContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
