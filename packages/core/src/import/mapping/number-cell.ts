import { parseNumberText } from '../../numbers/parse-number';
import { findCurrencyMarker } from '../currencies';

export type DecimalSeparator = '.' | ',';

export interface NumberCell {
  /** The value under each decimal separator. They differ only for text such as "1,000". */
  values: Record<DecimalSeparator, number>;
  /** The decimal separator that the text proves, if any. */
  separator: DecimalSeparator | null;
  /** The currency symbol or code before or after the number, or "". */
  currencyMarker: string;
  /** Other text after the number, or "". */
  unit: string;
  /** Whether the text is a fraction, such as "1/3", that `values` only approximate. */
  isApproximate: boolean;
}

const MAX_CELL_LENGTH = 48;
/** Fewer than a double holds, which removes a spreadsheet's noise, as in 19.249999999999996. */
const SIGNIFICANT_DIGIT_COUNT = 14;
const DIGIT = '\\d０-９¼-¾⅐-⅞';
const CELL_PATTERN = new RegExp(
  `^([^${DIGIT}\\s-]{0,3}?)\\s*(-?[.,]?[${DIGIT}](?:[${DIGIT}.,'’\\s/．，]*[${DIGIT}])?)` +
    `(?:e([+-]?\\d{1,2}))?(?:[.,]-+)?\\s*([^\\d\\s.,:/+-][^\\d]{0,15})?$`,
  'i',
);
const PLAIN_NUMBER_PATTERN = /^\d{1,9}(\.\d{1,2})?$/;
const MULTIPLIER_PATTERN = /^[x×]?$/i;

function getProvenSeparator(digits: string): DecimalSeparator | null {
  const separators = digits.match(/[.,]/g) ?? [];
  const lastSeparator = separators.at(-1) as DecimalSeparator | undefined;
  if (!lastSeparator) return null;
  const isGroupSeparator = separators.length > 1 && separators[0] === lastSeparator;
  if (!isGroupSeparator) return lastSeparator;
  return lastSeparator === '.' ? ',' : '.';
}

function isApproximateFraction(digits: string, value: number): boolean {
  const denominator = /[/⁄]\s?(\d+)$/.exec(digits.normalize('NFKC'))?.[1];
  return denominator !== undefined && !Number.isInteger(removeNoise(value * Number(denominator)));
}

/** A mantissa or a short number has no group separators, so it needs no slow locale lookup. */
function parseDigits(digits: string, exponent: string | undefined, locale: string): number | null {
  const pointDigits = digits.replace(',', '.');
  if (exponent) return Number(`${pointDigits}e${exponent}`);
  return PLAIN_NUMBER_PATTERN.test(pointDigits)
    ? Number(pointDigits)
    : parseNumberText(digits, locale);
}

export function removeNoise(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Parses text such as "2", "$1,234.50", "46,1 €", "1 1/2 m" or "1.1e-05", or returns null. */
export function parseNumberCell(text: string): NumberCell | null {
  if (PLAIN_NUMBER_PATTERN.test(text)) {
    const value = Number(text);
    const separator = text.includes('.') ? '.' : null;
    const values = { '.': value, ',': value };
    return { values, separator, currencyMarker: '', unit: '', isApproximate: false };
  }
  const match = text.length <= MAX_CELL_LENGTH ? CELL_PATTERN.exec(text) : null;
  if (!match) return null;
  const [, prefix = '', digits = '', exponent, suffix = ''] = match;
  if (!MULTIPLIER_PATTERN.test(prefix) && !findCurrencyMarker(prefix)) return null;

  const pointValue = parseDigits(digits, exponent, 'en');
  const commaValue = parseDigits(digits, exponent, 'de');
  if (pointValue === null || commaValue === null || Number.isNaN(pointValue)) return null;

  const currencyMarker = [prefix, suffix].find(findCurrencyMarker) ?? '';
  return {
    values: { '.': removeNoise(pointValue), ',': removeNoise(commaValue) },
    separator: pointValue === commaValue && !exponent ? getProvenSeparator(digits) : null,
    currencyMarker,
    unit: suffix === currencyMarker || MULTIPLIER_PATTERN.test(suffix) ? '' : suffix,
    isApproximate: isApproximateFraction(digits, pointValue),
  };
}
