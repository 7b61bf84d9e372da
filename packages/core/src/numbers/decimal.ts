/** A non-negative number, `coefficient * 10 ** exponent`. */
export interface Decimal {
  readonly coefficient: bigint;
  readonly exponent: number;
}

/**
 * Results are exact up to this many significant digits and truncated beyond. Without a bound, a
 * product over thousands of nesting levels exceeds the maximum size of a BigInt on Hermes.
 */
export const MAX_SIGNIFICANT_DIGITS = 200;

export const ZERO: Decimal = { coefficient: 0n, exponent: 0 };
export const ONE: Decimal = { coefficient: 1n, exponent: 0 };

const powersOfTen = [1n];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= 10n ** BigInt(exponent));
}

const COEFFICIENT_LIMIT = getPowerOfTen(MAX_SIGNIFICANT_DIGITS);

/** A value is below the precision of another whose exponent is greater by more than this. */
const MAX_EXPONENT_GAP = 2 * MAX_SIGNIFICANT_DIGITS;

const MAX_SCALED_DECIMAL_COUNT = 3;
/** A double holds every decimal number of up to 15 digits without ambiguity. */
const MAX_SCALED_COEFFICIENT = 1e15;

function createDecimal(coefficient: bigint, exponent: number): Decimal {
  if (coefficient === 0n) return ZERO;
  if (coefficient < COEFFICIENT_LIMIT) return { coefficient, exponent };
  const excessDigitCount = coefficient.toString().length - MAX_SIGNIFICANT_DIGITS;
  return {
    coefficient: coefficient / getPowerOfTen(excessDigitCount),
    exponent: exponent + excessDigitCount,
  };
}

/** Converts the decimal digits that `value` prints as, so 0.1 is exactly one tenth. */
export function toDecimal(value: number): Decimal {
  if (!Number.isFinite(value) || value < 0) {
    throw new RangeError(`value must be finite and non-negative, received ${value}`);
  }
  if (value === 0) return ZERO;
  if (value === 1) return ONE;
  // Stored values have few decimals, and scaling them is several times faster than parsing text.
  for (let decimalCount = 0; decimalCount <= MAX_SCALED_DECIMAL_COUNT; decimalCount += 1) {
    const scale = 10 ** decimalCount;
    const coefficient = Math.round(value * scale);
    if (coefficient / scale === value && coefficient < MAX_SCALED_COEFFICIENT) {
      return { coefficient: BigInt(coefficient), exponent: 0 - decimalCount };
    }
  }
  const [mantissa = '', exponent = '0'] = String(value).split('e');
  const [integerDigits = '', fractionDigits = ''] = mantissa.split('.');
  return createDecimal(
    BigInt(integerDigits + fractionDigits),
    Number(exponent) - fractionDigits.length,
  );
}

/** Returns a `toDecimal` that converts each distinct value once. A list repeats few quantities and prices. */
export function createDecimalConverter(): (value: number) => Decimal {
  const decimalsByValue = new Map<number, Decimal>();
  return (value) => {
    let decimal = decimalsByValue.get(value);
    if (!decimal) decimalsByValue.set(value, (decimal = toDecimal(value)));
    return decimal;
  };
}

/** Returns the nearest double, which is Infinity or 0 outside the range of doubles. */
export function toNumber(value: Decimal): number {
  return Number(`${value.coefficient}e${value.exponent}`);
}

export function isZero(value: Decimal): boolean {
  return value.coefficient === 0n;
}

export function multiplyDecimals(first: Decimal, second: Decimal): Decimal {
  if (first === ONE) return second;
  if (second === ONE) return first;
  return createDecimal(first.coefficient * second.coefficient, first.exponent + second.exponent);
}

/** Returns the coefficient of `value` at `exponent`, which is at most `value.exponent`. */
function scaleCoefficient(value: Decimal, exponent: number): bigint {
  if (value.exponent === exponent) return value.coefficient;
  return value.coefficient * getPowerOfTen(value.exponent - exponent);
}

export function addDecimals(first: Decimal, second: Decimal): Decimal {
  if (first.exponent === second.exponent) {
    return createDecimal(first.coefficient + second.coefficient, first.exponent);
  }
  if (isZero(first)) return second;
  if (isZero(second)) return first;
  if (first.exponent - second.exponent > MAX_EXPONENT_GAP) return first;
  if (second.exponent - first.exponent > MAX_EXPONENT_GAP) return second;
  const exponent = Math.min(first.exponent, second.exponent);
  return createDecimal(
    scaleCoefficient(first, exponent) + scaleCoefficient(second, exponent),
    exponent,
  );
}

/** Returns `minuend - subtrahend`, or zero if the difference is negative. */
export function subtractDecimals(minuend: Decimal, subtrahend: Decimal): Decimal {
  if (isZero(minuend) || isZero(subtrahend)) return minuend;
  if (minuend.exponent - subtrahend.exponent > MAX_EXPONENT_GAP) return minuend;
  if (subtrahend.exponent - minuend.exponent > MAX_EXPONENT_GAP) return ZERO;
  const exponent = Math.min(minuend.exponent, subtrahend.exponent);
  const difference = scaleCoefficient(minuend, exponent) - scaleCoefficient(subtrahend, exponent);
  return difference > 0n ? createDecimal(difference, exponent) : ZERO;
}

export type RoundingMode = 'halfUp' | 'up';

/** Returns `dividend / divisor`, rounded once to `decimalCount` decimals. `divisor` is above 0. */
export function divideDecimals(
  dividend: Decimal,
  divisor: Decimal,
  decimalCount: number,
  roundingMode: RoundingMode = 'halfUp',
): Decimal {
  if (isZero(dividend)) return ZERO;
  const shift = dividend.exponent - divisor.exponent + decimalCount;
  // The digits that a larger shift would add are beyond MAX_SIGNIFICANT_DIGITS.
  const boundedShift = Math.min(Math.abs(shift), MAX_EXPONENT_GAP);
  const numerator = dividend.coefficient * getPowerOfTen(shift > 0 ? boundedShift : 0);
  const denominator = divisor.coefficient * getPowerOfTen(shift < 0 ? boundedShift : 0);
  const quotient =
    roundingMode === 'up'
      ? (numerator + denominator - 1n) / denominator
      : (2n * numerator + denominator) / (2n * denominator);
  return createDecimal(quotient, Math.max(shift - MAX_EXPONENT_GAP, 0) - decimalCount);
}

export function roundDecimal(
  value: Decimal,
  decimalCount: number,
  roundingMode: RoundingMode = 'halfUp',
): Decimal {
  if (value.exponent >= -decimalCount) return value;
  return divideDecimals(value, ONE, decimalCount, roundingMode);
}

/** Returns every digit of `value`, with a decimal point and no grouping, as in a CSV file. */
export function toPlainText(value: Decimal, minDecimalCount = 0): string {
  const decimalCount = Math.max(-value.exponent, 0);
  const digits = (value.coefficient.toString() + '0'.repeat(Math.max(value.exponent, 0))).padStart(
    decimalCount + 1,
    '0',
  );
  const pointIndex = digits.length - decimalCount;
  let endIndex = digits.length;
  while (endIndex > pointIndex && digits[endIndex - 1] === '0') endIndex -= 1;
  const fractionDigits = digits.slice(pointIndex, endIndex).padEnd(minDecimalCount, '0');
  return digits.slice(0, pointIndex) + (fractionDigits && `.${fractionDigits}`);
}
