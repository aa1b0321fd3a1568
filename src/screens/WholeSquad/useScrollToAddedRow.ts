import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** Returns the list's ref. Scrolls to a member row that is inserted outside the viewport. */
export function useScrollToAddedRow<Item extends { type: string; key: string }>(
  items: readonly Item[],
): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousItemsRef = useRef(items);

  useEffect(() => {
    const previousKeys = new Set(previousItemsRef.current.map(({ key }) => key));
    const index = items.findIndex(({ type, key }) => type === 'member' && !previousKeys.has(key));
    previousItemsRef.current = items;
    const list = listRef.current;
    if (!list || index === -1) {
      return;
    }
    // The rows at both ends of this range may be only partly visible.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex) {
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  }, [items]);

  return listRef;
}
