import { type Decimal, isZero, toNumber } from './decimal';
import {
  getCurrencyFormat,
  getDecimalSeparator,
  getNumberFormat,
  MAX_DISPLAYED_DECIMAL_COUNT,
} from './intl-formats';

// Hermes formats doubles only, and a double holds an amount with two decimals exactly below this.
const MAX_PLAIN_VALUE = 1e13;
const MIN_PLAIN_VALUE = 10 ** -MAX_DISPLAYED_DECIMAL_COUNT;
const SCIENTIFIC_DIGIT_COUNT = 4;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function needsScientificNotation(value: Decimal): boolean {
  const approximation = toNumber(value);
  return !isZero(value) && (approximation >= MAX_PLAIN_VALUE || approximation < MIN_PLAIN_VALUE);
}

function formatScientific(value: Decimal, locale: string): string {
  const digits = value.coefficient.toString();
  const mantissa = Number(`${digits.slice(0, 1)}.${digits.slice(1, SCIENTIFIC_DIGIT_COUNT)}`);
  const superscript = String(value.exponent + digits.length - 1)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return `${getNumberFormat(locale).format(mantissa)}×10${superscript}`;
}

export function formatNumber(value: number | Decimal, locale: string): string {
  if (typeof value === 'number') return getNumberFormat(locale).format(value);
  if (needsScientificNotation(value)) return formatScientific(value, locale);
  return getNumberFormat(locale).format(toNumber(value));
}

/** Returns "4", or "0.5 l" with a unit. */
export function formatQuantity(
  quantity: number | Decimal,
  unit: string | null | undefined,
  locale: string,
): string {
  const text = formatNumber(quantity, locale);
  return unit ? `${text} ${unit}` : text;
}

export function formatMoney(
  amount: number | Decimal,
  currencyCode: string,
  locale: string,
): string {
  const format = getCurrencyFormat(locale, currencyCode);
  if (typeof amount === 'number') return format.format(amount);
  if (needsScientificNotation(amount)) return `${formatScientific(amount, locale)} ${currencyCode}`;
  return format.format(toNumber(amount));
}

/** Returns the text that an input starts with: no grouping, and `parseNumberText` reads it back. */
export function formatNumberForInput(value: number, locale: string, decimalCount?: number): string {
  const text = decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
  return text.replace('.', getDecimalSeparator(locale));
}
