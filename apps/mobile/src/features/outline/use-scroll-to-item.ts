import type { Outline } from '@planner/client/queries/outline-reader';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { size, spacing } from '../../ui/tokens';
import { getRowTop, type OutlineListHandle } from './list-layout';
import type { OutlineData } from './use-outline';

/** A toast about the item must not cover its row. */
const TOAST_CLEARANCE = size.row + spacing.xl;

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
    if (!list || itemId === null || itemId === scrolledItemIdRef.current) return;
    const index = outline.entries.findLastIndex((entry) => entry.id === itemId);
    if (index === -1) return;
    // The offset of a distant row is an estimate, so this repeats until the row has been read.
    if (outline.rowsById.has(itemId)) scrolledItemIdRef.current = itemId;
    const viewportHeight = list.getWindowSize().height;
    const currentOffset = scrollOffset.get();
    const maxOffset = getRowTop(list, index);
    const minOffset = getRowTop(list, index + 1) - viewportHeight;
    if (currentOffset >= minOffset && currentOffset <= maxOffset) return;
    const offset = Math.min(Math.max(currentOffset, minOffset + TOAST_CLEARANCE), maxOffset);
    // FlashList's scrollToIndex renders synchronously in steps, and can exceed React's update depth.
    list.scrollToOffset({ offset, animated: Math.abs(offset - currentOffset) < viewportHeight });
  }, [itemId, listRef, outline, scrollOffset]);

  return (requestedItemId) => {
    if (outline.hasMore) data.loadAll();
    setItemId(requestedItemId);
  };
}
