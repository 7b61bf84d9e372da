import type { ItemDraft } from '../model/drafts';
import type { ValuesByDefId } from '../model/types';
import {
  createDecimalConverter,
  type Decimal,
  multiplyDecimals,
  subtractDecimals,
  toDecimal,
  ZERO,
} from '../numbers/decimal';
import { forEachInSlices } from '../scheduling';
import type { RollupDefs } from './rollup-defs';
import type { Occurrence, UnitPrice } from './types';

const NO_VALUES: ValuesByDefId = {};

function getNumberValue(values: ValuesByDefId, defId: string | undefined): number | null {
  const value = defId === undefined ? undefined : values[defId];
  return typeof value === 'number' ? value : null;
}

function getTextValue(values: ValuesByDefId, defId: string | undefined): string | null {
  const value = defId === undefined ? undefined : values[defId];
  return typeof value === 'string' ? value.trim() : null;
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
  const convertToDecimal = createDecimalConverter();
  let previous: Occurrence | null = null;

  function getUnitPrice(values: ValuesByDefId, packSize: number): UnitPrice | null {
    for (const { id, currencyCode } of defs.priceDefs) {
      const amount = values[id];
      if (typeof amount !== 'number') continue;
      return { amount, exactAmount: convertToDecimal(amount), currencyCode, packSize };
    }
    return null;
  }

  await forEachInSlices(items, (item) => {
    const { parentId, values = NO_VALUES } = item;
    // In preorder, the parent is the previous item or one of its ancestors.
    let parent = previous;
    while (parent && parent.itemId !== parentId) parent = parent.parent;
    const quantity = getNumberValue(values, defs.quantityDefId) ?? 1;
    const packSize = getNumberValue(values, defs.packSizeDefId);
    const ownQuantity = convertToDecimal(quantity);
    const totalQuantity = multiplyDecimals(parent?.totalQuantity ?? buildMultiplier, ownQuantity);
    const neededQuantity =
      parent && parent.remainingQuantity !== parent.totalQuantity
        ? multiplyDecimals(parent.remainingQuantity, ownQuantity)
        : totalQuantity;
    const occurrence: Occurrence = {
      itemId: item.id,
      title: item.title,
      parent,
      unit: getTextValue(values, defs.unitDefId),
      store: getTextValue(values, defs.storeDefId),
      price: getUnitPrice(values, packSize ?? 1),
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
    previous = occurrence;
  });
  return occurrences;
}

/** Returns the occurrences from the top of the subtree down to `occurrence`, inclusive. */
export function getOccurrencePath(occurrence: Occurrence): Occurrence[] {
  const path: Occurrence[] = [];
  for (let step: Occurrence | null = occurrence; step; step = step.parent) path.push(step);
  return path.reverse();
}
