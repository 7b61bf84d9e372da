import { CURRENCY_DECIMAL_COUNT, roundToDecimals } from '../../attributes/value-schema';
import { MAX_NUMERIC_VALUE } from '../../limits';
import { removeNoise } from './number-cell';

export interface ScaledPrice {
  amount: number;
  packSize: number;
  isRounded: boolean;
}

const CENT = 0.01;
/** More decimals than these are the result of a division in a spreadsheet, not a price. */
const MAX_DECIMAL_COUNT = 6;
const MAX_DECIMAL_COUNT_BELOW_CENT = 10;

/**
 * Multiplies `amount` and `packSize` by the smallest power of ten that leaves two decimals, so
 * 0.0035 each becomes 0.35 per 100. Rounds to cents if there is none within the limits.
 */
export function scalePrice(amount: number, packSize: number): ScaledPrice {
  const maxDecimalCount = amount < CENT ? MAX_DECIMAL_COUNT_BELOW_CENT : MAX_DECIMAL_COUNT;
  const exactAmount = amount < CENT ? roundToDecimals(amount, maxDecimalCount) : amount;
  for (let shift = 0; shift <= maxDecimalCount - CURRENCY_DECIMAL_COUNT; shift += 1) {
    const scaledAmount = removeNoise(exactAmount * 10 ** shift);
    const scaledPackSize = removeNoise(packSize * 10 ** shift);
    if (Math.max(scaledAmount, scaledPackSize) > MAX_NUMERIC_VALUE) break;
    if (roundToDecimals(scaledAmount, CURRENCY_DECIMAL_COUNT) === scaledAmount) {
      return { amount: scaledAmount, packSize: scaledPackSize, isRounded: exactAmount !== amount };
    }
  }
  return { amount: roundToDecimals(amount, CURRENCY_DECIMAL_COUNT), packSize, isRounded: true };
}
