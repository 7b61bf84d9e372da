import type { Decimal } from '../numbers/decimal';

/** `amount` buys `packSize` units. */
export interface UnitPrice {
  amount: number;
  exactAmount: Decimal;
  currencyCode: string;
  packSize: number;
}

/** One item of the subtree, with the quantities of its ancestors multiplied in. */
export interface Occurrence {
  itemId: string;
  title: string;
  parent: Occurrence | null;
  unit: string | null;
  store: string | null;
  price: UnitPrice | null;
  packSize: number | null;
  /** The item's own quantity, which is 1 without a value. */
  quantity: number;
  totalQuantity: Decimal;
  /** The share of `totalQuantity` that is not checked yet. */
  remainingQuantity: Decimal;
  hasChildren: boolean;
  hasPricedDescendant: boolean;
}

export interface Cost {
  currencyCode: string;
  amount: Decimal;
  remainingAmount: Decimal;
}

/** The occurrences that share a title and a unit. */
export interface Part {
  key: string;
  title: string;
  unit: string | null;
  quantity: Decimal;
  remainingQuantity: Decimal;
  /** One per currency, rounded to two decimals. Empty if no occurrence has a price. */
  costs: Cost[];
  /** The price of every priced occurrence, or null if there is none or they differ. */
  unitPrice: UnitPrice | null;
  stores: string[];
  /** The number of occurrences without a price. */
  unpricedCount: number;
  occurrences: Occurrence[];
}

export interface PartSummary {
  /** In the outline order of each part's first occurrence. */
  parts: Part[];
  /** The sum of the parts' costs, per currency. */
  totals: Cost[];
  /** The number of parts that have an occurrence without a price. */
  unpricedPartCount: number;
}

export interface Rollup extends PartSummary {
  buildCount: number;
  /** The occurrences of all parts, in outline order. */
  occurrences: Occurrence[];
  /** Priced items whose price is left out, because their descendants have prices. */
  excludedAssemblies: Occurrence[];
}

export interface RollupOptions {
  /** Multiplies every quantity. Defaults to 1. */
  buildCount?: number;
  /** The item whose subtree the content is. It is a part only if its price would be lost. */
  topItemId?: string;
}
