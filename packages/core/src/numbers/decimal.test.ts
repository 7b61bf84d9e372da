import {
  addDecimals,
  type Decimal,
  divideDecimals,
  MAX_SIGNIFICANT_DIGITS,
  multiplyDecimals,
  ONE,
  roundDecimal,
  subtractDecimals,
  toDecimal,
  toPlainText,
  ZERO,
} from './decimal';

function raiseToPower(base: number, exponent: number): Decimal {
  return Array.from({ length: exponent }, () => toDecimal(base)).reduce(multiplyDecimals);
}

test('adds without binary rounding error', () => {
  expect(toPlainText(addDecimals(toDecimal(0.1), toDecimal(0.2)))).toBe('0.3');
});

test('multiplies without binary rounding error', () => {
  expect(toPlainText(multiplyDecimals(toDecimal(1.1), toDecimal(1.1)))).toBe('1.21');
});

test('clamps a negative difference to zero', () => {
  expect(subtractDecimals(toDecimal(2), toDecimal(2.5))).toBe(ZERO);
});

test.each([
  [1.005, '1.01'],
  [1.004, '1.00'],
  [0.005, '0.01'],
  [7, '7.00'],
  [1e-7, '0.00'],
])('rounds %d half up to %s', (value, expectedText) => {
  expect(toPlainText(roundDecimal(toDecimal(value), 2), 2)).toBe(expectedText);
});

test.each([
  [101, 100, '2'],
  [100, 100, '1'],
  [0.001, 100, '1'],
])('rounds %d / %d up to %s', (dividend, divisor, expectedText) => {
  expect(toPlainText(divideDecimals(toDecimal(dividend), toDecimal(divisor), 0, 'up'))).toBe(
    expectedText,
  );
});

test('bounds the coefficient of a product of 10,000 factors', () => {
  const { coefficient } = raiseToPower(999_999.999, 10_000);
  expect(coefficient.toString()).toHaveLength(MAX_SIGNIFICANT_DIGITS);
});

test('ignores an addend below the precision of the sum', () => {
  expect(addDecimals(ONE, raiseToPower(0.5, 10_000))).toBe(ONE);
});

test('keeps the magnitude of a quotient with thousands of digits', () => {
  const quotient = divideDecimals(raiseToPower(10, 3_000), toDecimal(4), 2);
  expect(toPlainText(quotient)).toBe(`25${'0'.repeat(2_998)}`);
});

test.each([-1, NaN, Infinity])('toDecimal rejects %d', (value) => {
  expect(() => toDecimal(value)).toThrow(RangeError);
});
