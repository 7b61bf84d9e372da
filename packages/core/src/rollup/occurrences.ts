import type { ItemDraft } from '../model/drafts';
import {
  type Decimal,
  multiplyDecimals,
  subtractDecimals,
  toDecimal,
  ZERO,
} from '../numbers/decimal';
import { forEachInSlices } from '../scheduling';
import type { RollupDefs } from './rollup-defs';
import type { Occurrence, UnitPrice } from './types';

function getNumberValue(item: ItemDraft, defId: string | undefined): number | null {
  const value = defId === undefined ? undefined : item.values?.[defId];
  return typeof value === 'number' ? value : null;
}

function getTextValue(item: ItemDraft, defId: string | undefined): string | null {
  const value = defId === undefined ? undefined : item.values?.[defId];
  return typeof value === 'string' ? value.trim() : null;
}

function getUnitPrice(item: ItemDraft, defs: RollupDefs, packSize: number): UnitPrice | null {
  for (const { id, currencyCode } of defs.priceDefs) {
    const amount = getNumberValue(item, id);
    if (amount !== null) return { amount, currencyCode, packSize };
  }
  return null;
}

function subtractCheckedQuantity(item: ItemDraft, quantity: number, needed: Decimal): Decimal {
  if (item.checked) return ZERO;
  if (!item.checkedQuantity) return needed;
  return subtractDecimals(needed, toDecimal(Math.min(item.checkedQuantity, quantity)));
}

function markAncestorsOfPricedItem(parent: Occurrence | null): void {
  for (
    let ancestor = parent;
    ancestor && !ancestor.hasPricedDescendant;
    ancestor = ancestor.parent
  ) {
    ancestor.hasPricedDescendant = true;
  }
}

/** Returns one occurrence per item. `items` is in preorder, so a single pass needs no recursion. */
export async function computeOccurrences(
  items: readonly ItemDraft[],
  defs: RollupDefs,
  buildCount: number,
): Promise<Occurrence[]> {
  const buildMultiplier = toDecimal(buildCount);
  const occurrences: Occurrence[] = [];
  const occurrencesByItemId = new Map<string, Occurrence>();

  await forEachInSlices(items, (item) => {
    const parent = occurrencesByItemId.get(item.parentId) ?? null;
    const quantity = getNumberValue(item, defs.quantityDefId) ?? 1;
    const packSize = getNumberValue(item, defs.packSizeDefId);
    const ownQuantity = toDecimal(quantity);
    const totalQuantity = multiplyDecimals(parent?.totalQuantity ?? buildMultiplier, ownQuantity);
    const neededQuantity =
      parent && parent.remainingQuantity !== parent.totalQuantity
        ? multiplyDecimals(parent.remainingQuantity, ownQuantity)
        : totalQuantity;
    const occurrence: Occurrence = {
      itemId: item.id,
      title: item.title,
      parent,
      unit: getTextValue(item, defs.unitDefId),
      store: getTextValue(item, defs.storeDefId),
      price: getUnitPrice(item, defs, packSize ?? 1),
      packSize,
      quantity,
      totalQuantity,
      remainingQuantity: subtractCheckedQuantity(item, quantity, neededQuantity),
      hasChildren: false,
      hasPricedDescendant: false,
    };
    if (parent) parent.hasChildren = true;
    if (occurrence.price) markAncestorsOfPricedItem(parent);
    occurrences.push(occurrence);
    occurrencesByItemId.set(item.id, occurrence);
  });
  return occurrences;
}

/** Returns the occurrences from the top of the subtree down to `occurrence`, inclusive. */
export function getOccurrencePath(occurrence: Occurrence): Occurrence[] {
  const path: Occurrence[] = [];
  for (let step: Occurrence | null = occurrence; step; step = step.parent) path.push(step);
  return path.reverse();
}
