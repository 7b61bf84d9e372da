import type { Outline } from '@planner/client/queries/outline-reader';
import type { OutlineEntry } from '@planner/client/queries/outline-structure';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { OutlineData } from './use-outline';

/** Returns a function that scrolls an item into view as soon as the outline contains it. */
export function useScrollToItem(
  listRef: RefObject<FlashListRef<OutlineEntry> | null>,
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
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index > startIndex && index < endIndex) return;
    void list.scrollToIndex({ index, viewPosition: 1, animated: true });
  }, [itemId, listRef, outline.entries]);

  return (requestedItemId) => {
    if (outline.hasMore) data.loadAll();
    setItemId(requestedItemId);
  };
}
