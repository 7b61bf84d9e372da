import { toDecimal } from './decimal';
import { formatMoney, formatNumber, formatQuantity } from './format-number';

test.each([
  [0.8, 'EUR', 'en-US', '€0.80'],
  [1234.5, 'EUR', 'de-DE', '1.234,50\u00a0€'],
  [1200, 'JPY', 'en-US', '¥1,200'],
  [0.25, 'JPY', 'en-US', '¥0.25'],
])('formats %d %s in %s', (amount, currencyCode, locale, expectedText) => {
  expect(formatMoney(toDecimal(amount), currencyCode, locale)).toBe(expectedText);
});

test('appends the unit to a quantity', () => {
  expect(formatQuantity(0.5, 'l', 'de-DE')).toBe('0,5 l');
});

test.each([
  [{ coefficient: 19950n, exponent: 3006 }, '1.995×10³⁰¹⁰'],
  [{ coefficient: 5n, exponent: -3011 }, '5×10⁻³⁰¹¹'],
])('uses scientific notation outside the range of plain text', (value, expectedText) => {
  expect(formatNumber(value, 'en-US')).toBe(expectedText);
});
