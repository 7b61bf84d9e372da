import { forEachInSlices } from '../scheduling';
import { addPart, createPartSummary, getPartKey, mergeOccurrences } from './parts';
import type { PartSummary, Rollup } from './types';

export interface StoreGroup extends PartSummary {
  store: string | null;
}

function getStoreKey(store: string | null): string {
  return store?.toLowerCase() ?? '';
}

/**
 * Returns the parts of each store with their subtotals. Stores are in outline order, and parts
 * without a store come last. A part that two stores supply is a row in each.
 */
export async function groupPartsByStore(rollup: Rollup): Promise<StoreGroup[]> {
  const parts = await mergeOccurrences(
    rollup.occurrences,
    (occurrence) => `${getStoreKey(occurrence.store)}\0${getPartKey(occurrence)}`,
  );
  const groupsByStoreKey = new Map<string, StoreGroup>();
  await forEachInSlices(parts, (part) => {
    const store = part.stores[0] ?? null;
    const group = groupsByStoreKey.get(getStoreKey(store)) ?? { store, ...createPartSummary() };
    groupsByStoreKey.set(getStoreKey(store), group);
    addPart(group, part);
  });
  return [...groupsByStoreKey.values()].sort(
    (first, second) => Number(first.store === null) - Number(second.store === null),
  );
}
