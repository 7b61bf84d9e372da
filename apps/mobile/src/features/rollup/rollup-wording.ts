import { type Decimal, isZero, subtractDecimals } from '@planner/core/numbers/decimal';
import { formatMoney, formatNumber, formatQuantity } from '@planner/core/numbers/format-number';
import { getSpentAmount } from '@planner/core/rollup/costs';
import { getOccurrencePath } from '@planner/core/rollup/occurrences';
import type { Cost, Occurrence, Part, UnitPrice } from '@planner/core/rollup/types';
import type { WorkStep } from '@planner/core/rollup/work-plan';
import { formatCount } from '@planner/core/text/format-count';
import { joinDetails } from '@planner/core/text/join-details';

const MAX_FORMULA_FACTOR_COUNT = 12;
const MAX_LISTED_NAME_COUNT = 2;

/** Returns "A", "A and B" or "A, B and 3 more". */
function joinNames(names: readonly string[], locale: string): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(' and ');
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return `${listedNames} and ${formatNumber(names.length - MAX_LISTED_NAME_COUNT, locale)} more`;
}

export function formatCosts(costs: readonly Cost[], locale: string): string[] {
  return costs.map((cost) => formatMoney(cost.amount, cost.currencyCode, locale));
}

/** Returns "€5.00 + $2.00". Currencies with nothing to report are left out. */
function formatNonZeroAmounts(
  costs: readonly Cost[],
  getAmount: (cost: Cost) => Decimal,
  locale: string,
): string {
  const amounts = costs.map((cost) => ({ ...cost, amount: getAmount(cost) }));
  const nonZeroAmounts = amounts.filter(({ amount }) => !isZero(amount));
  return formatCosts(nonZeroAmounts.length > 0 ? nonZeroAmounts : amounts.slice(0, 1), locale).join(
    ' + ',
  );
}

export function formatSpentCost(costs: readonly Cost[], locale: string): string {
  return formatNonZeroAmounts(costs, getSpentAmount, locale);
}

export function formatRemainingCost(costs: readonly Cost[], locale: string): string {
  return formatNonZeroAmounts(costs, (cost) => cost.remainingAmount, locale);
}

export function describeUnpricedParts(count: number, locale: string): string {
  return `${formatCount(count, 'part', locale)} ${count === 1 ? 'has' : 'have'} no price`;
}

export function describeUnitPrice(price: UnitPrice, unit: string | null, locale: string): string {
  const amount = formatMoney(price.amount, price.currencyCode, locale);
  if (price.packSize !== 1) return `${amount} per ${formatQuantity(price.packSize, unit, locale)}`;
  return unit ? `${amount} / ${unit}` : `${amount} each`;
}

export function isPartDone(part: Part): boolean {
  return isZero(part.remainingQuantity) && !isZero(part.quantity);
}

export function describePart(part: Part, showsStore: boolean, locale: string): string {
  const { unitPrice, unit, occurrences, stores, quantity, remainingQuantity } = part;
  const isPartlyDone = !isPartDone(part) && !isZero(subtractDecimals(quantity, remainingQuantity));
  return joinDetails([
    unitPrice && describeUnitPrice(unitPrice, unit, locale),
    occurrences.length > 1 && `in ${formatNumber(occurrences.length, locale)} places`,
    showsStore && joinNames(stores, locale),
    isPartlyDone && `${formatQuantity(remainingQuantity, unit, locale)} to go`,
  ]);
}

/** Returns the two nearest ancestors below the top item, such as "Kitchen › Drawer". */
export function describeLocation(occurrence: Occurrence): string {
  const { parent } = occurrence;
  if (!parent) return occurrence.title;
  return parent.parent?.parent ? `${parent.parent.title} › ${parent.title}` : parent.title;
}

/** Returns "2 Shelf × 4 Screw", or null if nothing multiplies the occurrence's own quantity. */
export function describeMultiplication(
  occurrence: Occurrence,
  buildCount: number,
  locale: string,
): string | null {
  const path = getOccurrencePath(occurrence).filter(
    (step) => step.quantity !== 1 || step === occurrence,
  );
  const describeFactor = (step: Occurrence) =>
    `${formatQuantity(step.quantity, step.unit, locale)} ${step.title}`;
  const endLength = MAX_FORMULA_FACTOR_COUNT / 2;
  const factors =
    path.length <= MAX_FORMULA_FACTOR_COUNT + 1
      ? path.map(describeFactor)
      : [
          ...path.slice(0, endLength).map(describeFactor),
          `(${formatNumber(path.length - MAX_FORMULA_FACTOR_COUNT, locale)} more levels)`,
          ...path.slice(-endLength).map(describeFactor),
        ];
  if (buildCount !== 1) factors.unshift(`${formatNumber(buildCount, locale)} builds`);
  return factors.length === 1 ? null : factors.join(' × ');
}

export function describeExcludedAssemblies(
  assemblies: readonly Occurrence[],
  locale: string,
): string {
  const names = joinNames(
    assemblies.map((assembly) => assembly.title),
    locale,
  );
  return assemblies.length === 1
    ? `The price of ${names} is left out, because its parts have their own.`
    : `The prices of ${names} are left out, because their parts have their own.`;
}

export function describeUnmetDependencies(
  { item, unmetDependencies }: WorkStep,
  locale: string,
): string {
  const names = joinNames(
    unmetDependencies.map((dependency) => dependency.toTitle),
    locale,
  );
  return item.checked ? `Ticked, but depends on ${names}` : `Depends on ${names}`;
}
