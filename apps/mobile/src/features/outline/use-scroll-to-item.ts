import type { Outline } from '@planner/client/queries/outline-reader';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { getRowTop, type OutlineListHandle } from './list-layout';
import type { OutlineData } from './use-outline';

/** Returns a function that scrolls an item into view as soon as the outline contains it. */
export function useScrollToItem(
  listRef: RefObject<OutlineListHandle | null>,
  scrollOffset: SharedValue<number>,
  outline: Outline,
  data: OutlineData,
): (itemId: string) => void {
  const [itemId, setItemId] = useState<string | null>(null);
  const scrolledItemIdRef = useRef<string | null>(null);

  useEffect(() => {
    const list = listRef.current;
    if (!list || itemId === scrolledItemIdRef.current) return;
    const index = outline.entries.findLastIndex((entry) => entry.id === itemId);
    if (index === -1) return;
    scrolledItemIdRef.current = itemId;
    const viewportTop = scrollOffset.get();
    const isVisible =
      getRowTop(list, index) >= viewportTop &&
      getRowTop(list, index + 1) <= viewportTop + list.getWindowSize().height;
    if (isVisible) return;
    void list.scrollToIndex({ index, viewPosition: 1, animated: true });
  }, [itemId, listRef, outline.entries, scrollOffset]);

  return (requestedItemId) => {
    if (outline.hasMore) data.loadAll();
    setItemId(requestedItemId);
  };
}
