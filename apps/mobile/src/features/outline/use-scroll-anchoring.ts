import type { OutlineEntry } from '@planner/client/queries/outline-structure';
import { useInsertionEffect, useRef, type RefObject } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { OutlineListHandle } from './list-layout';

/** Long enough for a local move to be written and read back. */
const LOCAL_MOVE_WINDOW_MS = 1_000;

/**
 * FlashList keeps the first visible row in position when `entries` changes. That is wrong while the
 * header is visible, which would scroll away, and when the user moves that row. Returns the function
 * to call before such a move.
 */
export function useScrollAnchoring(
  listRef: RefObject<OutlineListHandle | null>,
  scrollOffset: SharedValue<number>,
  entries: readonly OutlineEntry[],
): () => void {
  const lastMoveTimeRef = useRef(0);

  // FlashList corrects its offset in a layout effect, and an insertion effect runs before that.
  useInsertionEffect(() => {
    const list = listRef.current;
    if (!list) return;
    const isHeaderVisible = scrollOffset.get() < list.getFirstItemOffset();
    const isLocalMove = Date.now() - lastMoveTimeRef.current < LOCAL_MOVE_WINDOW_MS;
    if (isHeaderVisible || isLocalMove) list.prepareForLayoutAnimationRender();
  }, [entries, listRef, scrollOffset]);

  return () => {
    lastMoveTimeRef.current = Date.now();
  };
}
