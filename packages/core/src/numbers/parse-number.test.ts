import { createSemanticDefDraft } from '../attributes/semantic-defs';
import { formatNumberForInput } from './format-number';
import { parseNumberInput, parseNumberText } from './parse-number';

const quantityDef = createSemanticDefDraft('quantity', 'EUR');
const priceDef = createSemanticDefDraft('price', 'EUR');

describe('parseNumberText', () => {
  test.each([
    ['3/8', 0.375],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['1/3', 0.333],
    ['.5', 0.5],
    ['2.', 2],
    ['0,125', 0.125],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ['1.234.567', 1234567],
    ['1,00,000', 100000],
    ['١٢٫٥', 12.5],
    ['-1', -1],
  ])('parses %s as %d in every locale', (text, expectedValue) => {
    expect(parseNumberText(text, 'en-US')).toBe(expectedValue);
    expect(parseNumberText(text, 'de-DE')).toBe(expectedValue);
  });

  test.each([
    ['1,500', 'en-US', 1500],
    ['1,500', 'de-DE', 1.5],
    ['1.500', 'en-US', 1.5],
    ['1.500', 'de-DE', 1500],
  ])('resolves the ambiguous text %s by locale %s', (text, locale, expectedValue) => {
    expect(parseNumberText(text, locale)).toBe(expectedValue);
  });

  test.each(['', '.', 'abc', '1/0', '1e3', '0x10', '1.2.3', '1 2', '2x4', '1,234,5', '--1'])(
    'returns null for "%s"',
    (text) => {
      expect(parseNumberText(text, 'en-US')).toBeNull();
    },
  );

  test.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG'])('reads back input text in %s', (locale) => {
    expect(parseNumberText(formatNumberForInput(1.125, locale), locale)).toBe(1.125);
  });
});

describe('parseNumberInput', () => {
  test.each([
    ['1/0', 'Enter a number, such as 2, 0.5 or 3/8.'],
    ['-1', "This can't be less than 0."],
    ['0.0001', 'Use up to 3 decimals.'],
    ['1000000000', 'This can be at most 999,999,999.'],
  ])('rejects quantity %s', (text, expectedError) => {
    expect(parseNumberInput(quantityDef, text, 'en-US').error).toBe(expectedError);
  });

  test.each([
    ['2,49', 'en-US'],
    ['2.49', 'en-US'],
    ['2,49', 'de-DE'],
    ['2.49', 'de-DE'],
    ['2,49 €', 'de-DE'],
    ['$2.49', 'en-US'],
  ])('parses price %s in %s', (text, locale) => {
    expect(parseNumberInput(priceDef, text, locale)).toEqual({ value: 2.49, error: null });
  });

  test('rejects a price with three decimals', () => {
    expect(parseNumberInput(priceDef, '0.004', 'en-US').error).toBe('Use up to 2 decimals.');
  });

  test('returns no value and no error for blank text', () => {
    expect(parseNumberInput(quantityDef, ' ', 'en-US')).toEqual({ value: null, error: null });
  });
});
