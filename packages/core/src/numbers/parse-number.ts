import { getValueSchema, NUMBER_DECIMAL_COUNT, roundToDecimals } from '../attributes/value-schema';
import type { AttributeDefDraft } from '../model/drafts';
import { getValidationError } from '../model/field-schemas';
import { formatMoney } from './format-number';
import { getDecimalSeparator } from './intl-formats';

const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
// The low four bits of an Arabic-Indic or Persian digit's code point are its value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const DECIMAL_PATTERN = /^([\d.,' ]*?)(?:([.,])(\d*))?$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
const CURRENCY_AFFIX_PATTERN = /^[A-Z]{0,2}[$£¥₠-₿]|[$£¥₠-₿]$/g;

function normalizeNumberText(text: string): string {
  return text
    .replace(VULGAR_FRACTION_PATTERN, ' $&')
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066b', '.')
    .replaceAll('\u2044', '/')
    .replaceAll('\u2212', '-')
    .replaceAll('’', "'")
    .trim();
}

function parseFraction(text: string): number | null {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) return null;
  const [, integerPart = '0', numerator, denominator] = match;
  if (Number(denominator) === 0) return null;
  const value = Number(integerPart) + Number(numerator) / Number(denominator);
  return roundToDecimals(value, NUMBER_DECIMAL_COUNT);
}

function parseDecimal(text: string, locale: string): number | null {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match || !/\d/.test(text)) return null;
  const [, integerText = '', separator, fractionDigits = ''] = match;

  const hasLocalDecimalSeparator =
    /^\d*$/.test(integerText) && separator === getDecimalSeparator(locale);
  if (GROUPED_INTEGER_PATTERN.test(text) && !hasLocalDecimalSeparator)
    return Number(text.replace(/\D/g, ''));

  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!isIntegerValid || (separator && integerText.includes(separator))) return null;
  return Number(`0${integerText.replace(/\D/g, '')}.${fractionDigits}`);
}

/**
 * Parses "2.5", "2,5", "1,234.5", "3/8", "1 1/2" or "1½", or returns null. A point and a comma are
 * both decimal separators in every locale; `locale` decides only text such as "1,500". A fraction
 * is rounded to NUMBER_DECIMAL_COUNT decimals. The range is not validated.
 */
export function parseNumberText(text: string, locale: string): number | null {
  const normalizedText = normalizeNumberText(text);
  const unsignedText = normalizedText.replace(/^-/, '');
  const value = parseFraction(unsignedText) ?? parseDecimal(unsignedText, locale);
  if (value === null || value === 0) return value;
  return unsignedText === normalizedText ? value : -value;
}

/** Removes a typed symbol, or the one that `formatMoney` writes, such as "CHF" or "zł". */
function removeCurrency(
  text: string,
  currencyCode: string | null | undefined,
  locale: string,
): string {
  const symbol = currencyCode ? formatMoney(1, currencyCode, locale).replace(/\d[\d.,]*/, '') : '';
  return text.trim().replace(CURRENCY_AFFIX_PATTERN, '').replace(symbol.trim(), '').trim();
}

/** `value` is null for blank text, which clears the attribute. `error` is shown beside the field. */
export type NumberInputResult =
  { value: number | null; error: null } | { value: null; error: string };

/** Parses and validates typed text for a number or currency attribute. */
export function parseNumberInput(
  def: AttributeDefDraft,
  text: string,
  locale: string,
): NumberInputResult {
  const isCurrency = def.type === 'currency';
  const numberText = isCurrency ? removeCurrency(text, def.currencyCode, locale) : text.trim();
  if (numberText === '') return { value: null, error: null };

  const value = parseNumberText(numberText, locale);
  if (value === null) {
    const separator = getDecimalSeparator(locale);
    const error = isCurrency
      ? `Enter an amount, such as 2${separator}49.`
      : `Enter a number, such as 2, 0${separator}5 or 3/8.`;
    return { value: null, error };
  }
  const error = getValidationError(getValueSchema(def), value);
  return error === null ? { value, error } : { value: null, error };
}
