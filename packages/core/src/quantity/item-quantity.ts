import { findSemanticDef } from '../attributes/semantic-defs';
import { NUMBER_DECIMAL_COUNT, roundToDecimals } from '../attributes/value-schema';
import { MAX_NUMERIC_VALUE } from '../limits';
import type { AttributeDefDraft } from '../model/drafts';
import type { ValuesByDefId } from '../model/types';
import { foldText } from '../text/fold-text';

export interface Amount {
  quantity: number | null;
  unit: string | null;
}

const SMALL_UNITS: ReadonlySet<string> = new Set([
  'g',
  'gr',
  'gram',
  'grams',
  'gramm',
  'grammes',
  'gramos',
  'ml',
  'cl',
  'oz',
  'ounces',
]);
const SMALL_UNIT_STEPS = [100, 50, 10];
const FRACTIONAL_STEPS = [1, 0.5, 0.25, 0.125];
const FALLBACK_STEP = 0.1;

export function getAmount(defs: readonly AttributeDefDraft[], values: ValuesByDefId): Amount {
  const quantity = values[findSemanticDef(defs, 'quantity')?.id ?? ''];
  const unit = values[findSemanticDef(defs, 'unit')?.id ?? ''];
  return {
    quantity: typeof quantity === 'number' ? quantity : null,
    unit: typeof unit === 'string' ? unit : null,
  };
}

export function getPackSize(
  defs: readonly AttributeDefDraft[],
  values: ValuesByDefId,
): number | null {
  const packSize = values[findSemanticDef(defs, 'packSize')?.id ?? ''];
  return typeof packSize === 'number' ? packSize : null;
}

/** The first price of "500 g mince" is for 500 g, not for one gram. Null if a price is for one unit. */
export function getImpliedPackSize(
  defs: readonly AttributeDefDraft[],
  values: ValuesByDefId,
): number | null {
  const { quantity, unit } = getAmount(defs, values);
  const hasPrice = defs.some((def) => def.semanticType === 'price' && def.id in values);
  if (hasPrice || getPackSize(defs, values) !== null || !isSmallUnit(unit)) return null;
  return quantity === 0 ? null : quantity;
}

function isSmallUnit(unit: string | null): boolean {
  return SMALL_UNITS.has(foldText(unit ?? ''));
}

/** Ignores case and an English plural, so "1 can" and "2 cans" add up. */
export function isSameUnit(first: string | null, second: string | null): boolean {
  const normalizeUnit = (unit: string | null) => foldText(unit ?? '').replace(/(..)s$/, '$1');
  return normalizeUnit(first) === normalizeUnit(second);
}

export function addQuantities(first: number, second: number): number {
  const sum = roundToDecimals(first + second, NUMBER_DECIMAL_COUNT);
  return Math.min(Math.max(sum, 0), MAX_NUMERIC_VALUE);
}

/** Returns what one press of a stepper adds: 1 for 6, 0.25 for 0.75 l, and 100 for 500 g. */
export function getQuantityStep({ quantity, unit }: Amount): number {
  const steps = isSmallUnit(unit) ? [...SMALL_UNIT_STEPS, ...FRACTIONAL_STEPS] : FRACTIONAL_STEPS;
  return steps.find((step) => (quantity ?? 1) % step === 0) ?? FALLBACK_STEP;
}
