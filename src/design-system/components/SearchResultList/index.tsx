import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../../primitives/Divider';
import { SPACING } from '../../tokens/dimensions';

// By default FlashList anchors the first visible row, which would hide matches inserted above it.
const WITHOUT_SCROLL_ANCHORING = { disabled: true };

interface SearchResultListProps<Item> extends FlashListProps<Item> {
  /** Identifies the search that produced `data`. A change scrolls to the top. */
  searchKey: string;
}

/** A virtualized list whose rows can be tapped while the keyboard is open. */
export function SearchResultList<Item>({
  searchKey,
  ...listProps
}: SearchResultListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
