import { getValueSchema } from '../attributes/value-schema';
import type { AttributeDefDraft } from '../model/drafts';
import { getValidationError } from '../model/field-schemas';
import type { ValuesByDefId } from '../model/types';
import { addQuantities, getAmount, isSameUnit, type Amount } from '../quantity/item-quantity';

/**
 * Returns the values that a new item takes from an earlier item of the same title. Dates, flags and
 * counts describe one occasion, and are left out. A price is per unit, so it needs the same unit.
 */
export function getReusableValues(
  defs: readonly AttributeDefDraft[],
  previousValues: ValuesByDefId,
  typedAmount: Amount,
): ValuesByDefId {
  const previousUnit = getAmount(defs, previousValues).unit;
  const reusesAmount = typedAmount.quantity === null && previousUnit !== null;
  const reusesPrice = reusesAmount || isSameUnit(typedAmount.unit, previousUnit);

  function isReusable({ semanticType, type }: AttributeDefDraft): boolean {
    if (semanticType === 'quantity' || semanticType === 'unit') return reusesAmount;
    if (semanticType === 'price' || semanticType === 'packSize') return reusesPrice;
    return type !== 'date' && type !== 'boolean';
  }

  const values: ValuesByDefId = {};
  for (const def of defs.filter(isReusable)) {
    const value = previousValues[def.id];
    // The definition can have changed since the earlier item was purged.
    if (value !== undefined && !getValidationError(getValueSchema(def), value)) {
      values[def.id] = value;
    }
  }
  return values;
}

/** Returns the quantity of an item after `typedAmount` is added, or null if the units differ. */
export function getRaisedQuantity(currentAmount: Amount, typedAmount: Amount): number | null {
  const currentQuantity = currentAmount.quantity ?? 1;
  if (typedAmount.quantity === null) {
    // One more "mince" is another 500 g, not 501 g.
    return addQuantities(currentQuantity, currentAmount.unit === null ? 1 : currentQuantity);
  }
  if (!isSameUnit(currentAmount.unit, typedAmount.unit)) return null;
  return addQuantities(currentQuantity, typedAmount.quantity);
}
