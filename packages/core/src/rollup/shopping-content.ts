import { createSemanticDefDraft } from '../attributes/semantic-defs';
import { NUMBER_DECIMAL_COUNT } from '../attributes/value-schema';
import { MAX_NUMERIC_VALUE } from '../limits';
import type { AttributeDefDraft, ItemDraft, ListContent } from '../model/drafts';
import { generateId } from '../model/ids';
import type { Value, ValuesByDefId } from '../model/types';
import {
  addDecimals,
  type Decimal,
  divideDecimals,
  isZero,
  multiplyDecimals,
  roundDecimal,
  toDecimal,
  toNumber,
} from '../numbers/decimal';
import { forEachInSlices } from '../scheduling';
import { STORE_DEF } from './rollup-defs';
import type { Part, Rollup, UnitPrice } from './types';

/** The remaining quantity of a part at one store and price. */
interface Purchase {
  quantity: Decimal;
  store: string | null;
  price: UnitPrice | null;
  packSize: number | null;
}

/** An occurrence without a store or price takes the part's first, so the part is bought once. */
function getPurchases(part: Part): Purchase[] {
  const pricedOccurrence = part.occurrences.find((occurrence) => occurrence.price);
  const purchasesByKey = new Map<string, Purchase>();
  for (const occurrence of part.occurrences) {
    const { remainingQuantity } = occurrence;
    if (isZero(remainingQuantity)) continue;
    const store = occurrence.store ?? part.stores[0] ?? null;
    const { price, packSize } = occurrence.price ? occurrence : (pricedOccurrence ?? occurrence);
    const key = `${price?.amount} ${price?.currencyCode} ${packSize} ${store?.toLowerCase()}`;
    const purchase = purchasesByKey.get(key);
    if (purchase) purchase.quantity = addDecimals(purchase.quantity, remainingQuantity);
    else purchasesByKey.set(key, { quantity: remainingQuantity, store, price, packSize });
  }
  return [...purchasesByKey.values()];
}

function roundUpToPacks(quantity: Decimal, packSize: number | null): Decimal {
  if (packSize === null) return roundDecimal(quantity, NUMBER_DECIMAL_COUNT, 'up');
  const packCount = divideDecimals(quantity, toDecimal(packSize), 0, 'up');
  return multiplyDecimals(packCount, toDecimal(packSize));
}

/** Returns the parts that are still needed, as the children of `parentId` in a shopping list. */
export async function createShoppingContent(
  rollup: Rollup,
  parentId: string,
): Promise<ListContent> {
  // Defining these first keeps the currencies in the order of the totals.
  const leadingDefs = [
    createSemanticDefDraft('quantity', ''),
    ...rollup.totals
      .filter((total) => !isZero(total.remainingAmount))
      .map((total) => createSemanticDefDraft('price', total.currencyCode)),
  ];
  const defsById = new Map(leadingDefs.map((def) => [def.id, def]));
  const items: ItemDraft[] = [];

  function createValues(unit: string | null, purchase: Purchase): ValuesByDefId {
    const { store, price, packSize } = purchase;
    const currencyCode = price?.currencyCode ?? '';
    const quantity = toNumber(roundUpToPacks(purchase.quantity, packSize));
    const entries: [AttributeDefDraft, Value | null][] = [
      [createSemanticDefDraft('quantity', currencyCode), Math.min(quantity, MAX_NUMERIC_VALUE)],
      [createSemanticDefDraft('unit', currencyCode), unit],
      [createSemanticDefDraft('price', currencyCode), price?.amount ?? null],
      [createSemanticDefDraft('packSize', currencyCode), packSize],
      [STORE_DEF, store],
    ];
    const values: ValuesByDefId = {};
    for (const [def, value] of entries) {
      if (value === null) continue;
      values[def.id] = value;
      defsById.set(def.id, def);
    }
    return values;
  }

  await forEachInSlices(rollup.parts, (part) => {
    for (const purchase of getPurchases(part)) {
      const values = createValues(part.unit, purchase);
      items.push({ id: generateId(), parentId, title: part.title, values });
    }
  });
  return { attributeDefs: [...defsById.values()], items, links: [] };
}
