import { addDecimals, ZERO } from '../numbers/decimal';
import { forEachInSlices } from '../scheduling';
import { addCost, addPackCost, type PackCost, roundPackCosts } from './costs';
import type { Occurrence, Part, PartSummary, UnitPrice } from './types';

interface PartAccumulator {
  part: Part;
  packCosts: PackCost[];
}

export function getPartKey({ title, unit }: Occurrence): string {
  const titleKey = title.trim().toLowerCase();
  // Stored text never contains NUL, so the key is unambiguous.
  return unit === null ? titleKey : `${titleKey}\0${unit.toLowerCase()}`;
}

function isSamePrice(first: UnitPrice, second: UnitPrice): boolean {
  return (
    first.amount === second.amount &&
    first.currencyCode === second.currencyCode &&
    first.packSize === second.packSize
  );
}

function createPart(key: string, occurrence: Occurrence): Part {
  return {
    key,
    title: occurrence.title.trim(),
    unit: occurrence.unit,
    quantity: ZERO,
    remainingQuantity: ZERO,
    costs: [],
    unitPrice: null,
    stores: [],
    unpricedCount: 0,
    occurrences: [],
  };
}

function addStore(stores: string[], store: string): void {
  if (stores.includes(store)) return;
  const storeKey = store.toLowerCase();
  if (!stores.some((knownStore) => knownStore.toLowerCase() === storeKey)) stores.push(store);
}

function addOccurrence({ part, packCosts }: PartAccumulator, occurrence: Occurrence): void {
  const { price, store, totalQuantity, remainingQuantity } = occurrence;
  part.occurrences.push(occurrence);
  const isUnchecked =
    part.remainingQuantity === part.quantity && remainingQuantity === totalQuantity;
  part.quantity = addDecimals(part.quantity, totalQuantity);
  part.remainingQuantity = isUnchecked
    ? part.quantity
    : addDecimals(part.remainingQuantity, remainingQuantity);
  if (store !== null) addStore(part.stores, store);
  if (price === null) {
    part.unpricedCount += 1;
    return;
  }
  if (packCosts.length === 0) part.unitPrice = price;
  else if (part.unitPrice && !isSamePrice(part.unitPrice, price)) part.unitPrice = null;
  addPackCost(packCosts, occurrence, price);
}

/** Merges the occurrences that have the same key. */
export async function mergeOccurrences(
  occurrences: readonly Occurrence[],
  getKey: (occurrence: Occurrence) => string,
): Promise<Part[]> {
  const parts: Part[] = [];
  const accumulators: PartAccumulator[] = [];
  const accumulatorsByKey = new Map<string, PartAccumulator>();
  await forEachInSlices(occurrences, (occurrence) => {
    const key = getKey(occurrence);
    let accumulator = accumulatorsByKey.get(key);
    if (!accumulator) {
      accumulator = { part: createPart(key, occurrence), packCosts: [] };
      accumulators.push(accumulator);
      accumulatorsByKey.set(key, accumulator);
    }
    addOccurrence(accumulator, occurrence);
  });
  await forEachInSlices(accumulators, ({ part, packCosts }) => {
    part.costs = roundPackCosts(packCosts);
    parts.push(part);
  });
  return parts;
}

export function createPartSummary(): PartSummary {
  return { parts: [], totals: [], unpricedPartCount: 0 };
}

export function addPart(summary: PartSummary, part: Part): void {
  summary.parts.push(part);
  for (const cost of part.costs) addCost(summary.totals, cost);
  if (part.unpricedCount > 0) summary.unpricedPartCount += 1;
}
