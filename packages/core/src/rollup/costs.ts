import { CURRENCY_DECIMAL_COUNT } from '../attributes/value-schema';
import {
  addDecimals,
  type Decimal,
  divideDecimals,
  multiplyDecimals,
  ONE,
  roundDecimal,
  subtractDecimals,
  toDecimal,
} from '../numbers/decimal';
import type { Cost, Occurrence, UnitPrice } from './types';

// While nothing is checked, a remaining value is the same object as its total, which halves the
// arithmetic.

/** A cost whose amounts are still to be divided by `divisor`, so that it is rounded only once. */
export interface ExactCost extends Cost {
  divisor: Decimal;
}

export function getExactCost(occurrence: Occurrence, price: UnitPrice): ExactCost {
  const packPrice = toDecimal(price.amount);
  const { totalQuantity, remainingQuantity } = occurrence;
  const amount = multiplyDecimals(totalQuantity, packPrice);
  return {
    currencyCode: price.currencyCode,
    amount,
    remainingAmount:
      remainingQuantity === totalQuantity ? amount : multiplyDecimals(remainingQuantity, packPrice),
    divisor: toDecimal(price.packSize),
  };
}

function isSameDivisor(first: Decimal, second: Decimal): boolean {
  return first.coefficient === second.coefficient && first.exponent === second.exponent;
}

function addAmounts(sum: Cost, cost: Cost): void {
  const isUnchecked = sum.remainingAmount === sum.amount && cost.remainingAmount === cost.amount;
  sum.amount = addDecimals(sum.amount, cost.amount);
  sum.remainingAmount = isUnchecked
    ? sum.amount
    : addDecimals(sum.remainingAmount, cost.remainingAmount);
}

/** Adds `cost` to `sums`, which holds one entry per currency and divisor. Takes over `cost`. */
export function addExactCost(sums: ExactCost[], cost: ExactCost): void {
  const sum = sums.find(
    ({ currencyCode, divisor }) =>
      currencyCode === cost.currencyCode && isSameDivisor(divisor, cost.divisor),
  );
  if (sum) addAmounts(sum, cost);
  else sums.push(cost);
}

function addFractions(first: ExactCost, second: ExactCost): ExactCost {
  const addNumerators = (field: 'amount' | 'remainingAmount'): Decimal =>
    addDecimals(
      multiplyDecimals(first[field], second.divisor),
      multiplyDecimals(second[field], first.divisor),
    );
  return {
    currencyCode: first.currencyCode,
    amount: addNumerators('amount'),
    remainingAmount: addNumerators('remainingAmount'),
    divisor: multiplyDecimals(first.divisor, second.divisor),
  };
}

function roundAmount(amount: Decimal, divisor: Decimal): Decimal {
  return divisor === ONE
    ? roundDecimal(amount, CURRENCY_DECIMAL_COUNT)
    : divideDecimals(amount, divisor, CURRENCY_DECIMAL_COUNT);
}

/** Returns one cost per currency, each the exact sum of its entries rounded half up. */
export function roundExactCosts(exactCosts: readonly ExactCost[]): Cost[] {
  const sums: ExactCost[] = [];
  for (const cost of exactCosts) {
    const sum = sums.find(({ currencyCode }) => currencyCode === cost.currencyCode);
    if (sum) sums[sums.indexOf(sum)] = addFractions(sum, cost);
    else sums.push(cost);
  }
  return sums.map(({ currencyCode, amount, remainingAmount, divisor }) => {
    const roundedAmount = roundAmount(amount, divisor);
    return {
      currencyCode,
      amount: roundedAmount,
      remainingAmount:
        remainingAmount === amount ? roundedAmount : roundAmount(remainingAmount, divisor),
    };
  });
}

/** Adds `cost` to `totals`, which holds one entry per currency. */
export function addCost(totals: Cost[], cost: Cost): void {
  const total = totals.find(({ currencyCode }) => currencyCode === cost.currencyCode);
  if (total) addAmounts(total, cost);
  else totals.push({ ...cost });
}

/** The cost so far. It and `remainingAmount` always add up to `amount`. */
export function getSpentAmount(cost: Cost): Decimal {
  return subtractDecimals(cost.amount, cost.remainingAmount);
}
