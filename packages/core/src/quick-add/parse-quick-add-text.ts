import { numberValueSchema } from '../attributes/value-schema';
import { MAX_ITEM_TITLE_LENGTH } from '../limits';
import { getValidationError } from '../model/field-schemas';
import { parseNumberText } from '../numbers/parse-number';
import { isNonCountWord, isUnit } from './vocabulary';

export interface QuickAddEntry {
  title: string;
  quantity: number | null;
  unit: string | null;
}

const DIGIT = '[0-9０-９\u0660-\u0669\u06f0-\u06f9]';
const NUMBER = [
  `(?:${DIGIT}+ ?)?[¼-¾⅐-⅞]`,
  `(?:${DIGIT}+ )?${DIGIT}+/${DIGIT}+`,
  `${DIGIT}{1,3}(?: 000)+`,
  `[.,]?${DIGIT}+(?:[.,]${DIGIT}+)*`,
].join('|');
const UNIT = '[a-zà-ÿ]+[23²³]?';

const LEADING_MULTIPLIER_PATTERN = new RegExp(`^(?:(${NUMBER}) ?[x×]|[x×](${NUMBER})) (.+)$`, 'i');
const TRAILING_MULTIPLIER_PATTERN = new RegExp(
  `^(.+?)(?:,? [x×] ?(${NUMBER})|×(${NUMBER})|,? (${NUMBER}) ?[x×])$`,
  'i',
);
const LEADING_AMOUNT_PATTERN = new RegExp(`^(${NUMBER}) ?(${UNIT})\\.? (?:of |de )?(.+)$`, 'i');
const TRAILING_AMOUNT_PATTERN = new RegExp(`^(.+?)(?:[,:]| -)? (${NUMBER}) ?(${UNIT})$`, 'i');
const LEADING_COUNT_PATTERN = new RegExp(`^(${NUMBER}) (.+)$`);
const LEADING_SIZE_PATTERN = new RegExp(`^(?:${NUMBER}) ?(${UNIT})`, 'i');

/** Matches "00" (a flour), "10.30" (a time or a price) and "2027" (a year). */
const NON_COUNT_NUMBER_PATTERN = /^(?:0\d+|\d+[.,]\d0|(?!2000)(?:19|20)\d\d)$/;
const LEADING_SYMBOL_PATTERN = /^[%°"'″′$£¥₠-₿&+*/×=:.,–—-]/;
/** Matches the rest of "2 m x 3 m" after its first number. */
const SECOND_DIMENSION_PATTERN = /^[a-z]+ [x×] \d/i;
const SPACED_DIMENSION_PATTERN = /^\S+ [x×] [\d.,/]+(?: |$|mm|cm|")/i;
const NUMERIC_TITLE_PATTERN = /^[\d .,/-]*$/;
const FRACTION_PATTERN = /(\d+)\/(\d+)$/;
/** A title that ends like this continues in the number after it: "M4 x 20", "18 mm x 600". */
const OPEN_DIMENSION_PATTERN = /\d ?(?:mm|cm|in|")?$/i;

/** Longer text has no valid title, and the patterns take quadratic time on it. */
const MAX_PARSED_LENGTH = 2 * MAX_ITEM_TITLE_LENGTH;

/**
 * Splits "2 milk", "milk x2" or "cream 0.25 l" into a title, a quantity and a unit. Text in which the
 * number may belong to the name, such as "7up", "2x4 lumber" or "Bus 434", is all title.
 */
export function parseQuickAddText(text: string, locale: string): QuickAddEntry {
  const literalEntry = createLiteralEntry(text);
  if (literalEntry.title.length > MAX_PARSED_LENGTH) return literalEntry;
  const line = literalEntry.title.replace(/\s+/g, ' ');
  return (
    parseLeadingMultiplier(line, locale) ??
    parseTrailingMultiplier(line, locale) ??
    parseLeadingAmount(line, locale) ??
    parseLeadingCount(line, locale) ??
    parseTrailingAmount(line, locale) ??
    literalEntry
  );
}

export function createLiteralEntry(text: string): QuickAddEntry {
  return { title: text.trim(), quantity: null, unit: null };
}

function parseLeadingMultiplier(line: string, locale: string): QuickAddEntry | null {
  const [, numberBefore, numberAfter, title = ''] = LEADING_MULTIPLIER_PATTERN.exec(line) ?? [];
  // "2 x 4 lumber" is a dimension, whereas "2 x 500 g mince" is two packs.
  const isDimension =
    SPACED_DIMENSION_PATTERN.test(line) && !isUnit(LEADING_SIZE_PATTERN.exec(title)?.[1] ?? '');
  return isDimension ? null : createEntry(title, numberBefore ?? numberAfter, null, locale);
}

function parseTrailingMultiplier(line: string, locale: string): QuickAddEntry | null {
  const [, title = '', ...numberTexts] = TRAILING_MULTIPLIER_PATTERN.exec(line) ?? [];
  if (OPEN_DIMENSION_PATTERN.test(title)) return null;
  return createEntry(title, numberTexts.find(Boolean), null, locale);
}

function parseLeadingAmount(line: string, locale: string): QuickAddEntry | null {
  const [, numberText, unit = '', title = ''] = LEADING_AMOUNT_PATTERN.exec(line) ?? [];
  if (!isUnit(unit) || /^[x×] /i.test(title)) return null;
  return createEntry(title, numberText, unit, locale);
}

function parseLeadingCount(line: string, locale: string): QuickAddEntry | null {
  const [, numberText = '', title = ''] = LEADING_COUNT_PATTERN.exec(line) ?? [];
  const [firstWord = ''] = title.split(/[ ,:]/);
  const isCount =
    !NON_COUNT_NUMBER_PATTERN.test(numberText) &&
    !LEADING_SYMBOL_PATTERN.test(title) &&
    !isNonCountWord(firstWord) &&
    !SECOND_DIMENSION_PATTERN.test(title);
  return isCount ? createEntry(title, numberText, null, locale) : null;
}

function parseTrailingAmount(line: string, locale: string): QuickAddEntry | null {
  const [, title = '', numberText, unit = ''] = TRAILING_AMOUNT_PATTERN.exec(line) ?? [];
  if (!isUnit(unit) || / [x×]$/i.test(title)) return null;
  return createEntry(title, numberText, unit, locale);
}

function createEntry(
  title: string,
  numberText: string | undefined,
  unit: string | null,
  locale: string,
): QuickAddEntry | null {
  if (!numberText || isImproperFraction(numberText) || NUMERIC_TITLE_PATTERN.test(title))
    return null;
  const quantity = parseNumberText(numberText, locale);
  if (!quantity || getValidationError(numberValueSchema, quantity)) return null;
  return { title, quantity, unit: unit?.toLowerCase() ?? null };
}

/** "24/7" and the date "12/5" are not quantities. */
function isImproperFraction(numberText: string): boolean {
  const [, numerator, denominator] = FRACTION_PATTERN.exec(numberText) ?? [];
  return Number(numerator) >= Number(denominator);
}
