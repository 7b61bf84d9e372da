import { useState } from 'react';
import { useDebouncedCallback } from '../hooks/use-debounced-callback';
import { useDataChange } from './use-data-change';

export const HIGHLIGHT_DURATION_MS = 1_600;

const NO_IDS: ReadonlySet<string> = new Set();

/** Returns the ids of the items that another device changed most recently, for a short time. */
export function useRemoteHighlights(rootId: string): ReadonlySet<string> {
  const [itemIds, setItemIds] = useState(NO_IDS);
  const scheduleReset = useDebouncedCallback(() => setItemIds(NO_IDS), HIGHLIGHT_DURATION_MS);
  useDataChange(rootId, ({ remoteItemIds }) => {
    if (remoteItemIds.length === 0) return;
    setItemIds(new Set(remoteItemIds));
    scheduleReset();
  });
  return itemIds;
}
