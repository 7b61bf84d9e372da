import {
  createOutlineReader,
  type Outline,
  type OutlineRequest,
} from '@planner/client/queries/outline-reader';
import { MAX_ITEMS_PER_LIST } from '@planner/core/limits';
import type { Item } from '@planner/core/model/types';
import { useState } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { useDebouncedCallback } from '../../hooks/use-debounced-callback';
import { useServices } from '../../services/services-context';
import { useDataChange } from '../../data/use-data-change';
import type { OutlineSettings } from './use-outline-settings';

const FIRST_PAGE_SIZE = 200;
const PAGE_GROWTH_FACTOR = 4;
/** The range of rows that is read moves in steps of this size as the list scrolls. */
const RANGE_STEP = 20;
const ROW_COUNT_BEFORE_VIEWPORT = 40;
const ROW_COUNT_FROM_VIEWPORT = 80;
/** With "Hide ticked", a checked row stays this long after the last change, so it can be unchecked. */
const HIDE_CHECKED_DELAY_MS = 1_200;

export interface OutlineData {
  /** Undefined until the first read. */
  outline: Outline | undefined;
  setFirstVisibleIndex(index: number): void;
  loadMore(): void;
  loadAll(): void;
}

export function useOutline(item: Item, settings: OutlineSettings): OutlineData {
  const { id: itemId, rootId } = item;
  const { groupDef, includesAllLeaves, hidesChecked, expandedIds, isLoaded } = settings;
  const locale = useServices().locale.languageTag;
  const [readOutline] = useState(createOutlineReader);
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const [anchorIndex, setAnchorIndex] = useState(0);
  const grouping = groupDef && { def: groupDef, includesAllLeaves, locale };

  const request: OutlineRequest = {
    rootId,
    itemId,
    expandedIds,
    hidesChecked,
    grouping,
    limit,
    filterVersion: useDebouncedChangeCount(rootId, hidesChecked),
    range: {
      startIndex: anchorIndex - ROW_COUNT_BEFORE_VIEWPORT,
      endIndex: anchorIndex + ROW_COUNT_FROM_VIEWPORT,
    },
  };
  const { data: outline, isPlaceholderData } = useLocalQuery({
    queryKey: ['outline', request],
    rootId,
    queryFn: (database) => readOutline(database, request),
    enabled: isLoaded,
    keepPreviousData: true,
    structuralSharing: false,
  });

  return {
    outline,
    setFirstVisibleIndex: (index) => setAnchorIndex(index - (index % RANGE_STEP)),
    loadMore() {
      if (outline?.hasMore && !isPlaceholderData) setLimit(limit * PAGE_GROWTH_FACTOR);
    },
    loadAll: () => setLimit(Math.max(limit, MAX_ITEMS_PER_LIST)),
  };
}

function useDebouncedChangeCount(rootId: string, isEnabled: boolean): number {
  const [changeCount, setChangeCount] = useState(0);
  const scheduleIncrement = useDebouncedCallback(
    () => setChangeCount((count) => count + 1),
    HIDE_CHECKED_DELAY_MS,
  );
  useDataChange(rootId, () => {
    if (isEnabled) scheduleIncrement();
  });
  return changeCount;
}
