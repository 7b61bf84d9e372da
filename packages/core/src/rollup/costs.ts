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

/** The cost of the occurrences with one currency and pack size, before the division by that size. */
export interface PackCost extends Cost {
  packSize: number;
}

/** A cost whose amounts are still to be divided by `divisor`, so that it is rounded only once. */
interface ExactCost extends Cost {
  divisor: Decimal;
}

function addAmounts(sum: Cost, amount: Decimal, remainingAmount: Decimal): void {
  const isUnchecked = sum.remainingAmount === sum.amount && remainingAmount === amount;
  sum.amount = addDecimals(sum.amount, amount);
  sum.remainingAmount = isUnchecked
    ? sum.amount
    : addDecimals(sum.remainingAmount, remainingAmount);
}

/** Adds the cost of `occurrence` to `sums`, which holds one entry per currency and pack size. */
export function addPackCost(sums: PackCost[], occurrence: Occurrence, price: UnitPrice): void {
  const { totalQuantity, remainingQuantity } = occurrence;
  const { exactAmount: packPrice, currencyCode, packSize } = price;
  const amount = multiplyDecimals(totalQuantity, packPrice);
  const remainingAmount =
    remainingQuantity === totalQuantity ? amount : multiplyDecimals(remainingQuantity, packPrice);
  for (const sum of sums) {
    if (sum.currencyCode === currencyCode && sum.packSize === packSize)
      return addAmounts(sum, amount, remainingAmount);
  }
  sums.push({ currencyCode, amount, remainingAmount, packSize });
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
export function roundPackCosts(packCosts: readonly PackCost[]): Cost[] {
  const sums: ExactCost[] = [];
  for (const { currencyCode, amount, remainingAmount, packSize } of packCosts) {
    const cost = { currencyCode, amount, remainingAmount, divisor: toDecimal(packSize) };
    const sum = sums.find((candidate) => candidate.currencyCode === currencyCode);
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
  if (total) addAmounts(total, cost.amount, cost.remainingAmount);
  else totals.push({ ...cost });
}

/** The cost so far. It and `remainingAmount` always add up to `amount`. */
export function getSpentAmount(cost: Cost): Decimal {
  return subtractDecimals(cost.amount, cost.remainingAmount);
}
