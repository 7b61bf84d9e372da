import { createSemanticDefDraft } from '../attributes/semantic-defs';
import { formatEditableValue } from './format-value';
import { parseNumberInput } from './parse-number';

test.each([
  ['en-GB', 'EUR', '€1,249.50'],
  ['en-GB', 'USD', 'US$1,249.50'],
  ['en-GB', 'CHF', 'CHF\u00a01,249.50'],
  ['pl-PL', 'PLN', '1249,50\u00a0zł'],
  ['da-DK', 'DKK', '1.249,50\u00a0kr.'],
])('an editable amount in %s keeps the symbol of %s', (locale, currencyCode, expectedText) => {
  const def = createSemanticDefDraft('price', currencyCode);

  expect(formatEditableValue(def, 1249.5, locale)).toBe(expectedText);
});

test('an editable amount is parsed back in a right-to-left locale', () => {
  const def = createSemanticDefDraft('price', 'EGP');

  const text = formatEditableValue(def, 1249.5, 'ar-EG');

  expect(parseNumberInput(def, text, 'ar-EG').value).toBe(1249.5);
});

test('a currency symbol without digits clears the amount', () => {
  const def = createSemanticDefDraft('price', 'EUR');

  expect(parseNumberInput(def, '€', 'en-GB')).toEqual({ value: null, error: null });
});
