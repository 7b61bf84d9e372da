import { importText } from '../../../../test/support/import-results';
import type { ImportOptions } from './types';

/** Imports a table with a title column and the column `header`, with one row per element of `cells`. */
function importColumn(header: string, cells: string[], options?: Partial<ImportOptions>) {
  const rows = cells.map((cell) => `Part\t${cell}`);
  return importText('a.tsv', [`Name\t${header}`, ...rows], options);
}

describe('quantities', () => {
  test.each([
    ['3/8', { Quantity: 0.375 }],
    ['1 1/2', { Quantity: 1.5 }],
    ['2x', { Quantity: 2 }],
    ['１２', { Quantity: 12 }],
    ['1.5e+01', { Quantity: 15 }],
    ['1,234.5', { Quantity: 1234.5 }],
    ['0', { Quantity: 0 }],
    ['2,5 m', { Quantity: 2.5, Unit: 'm' }],
    ['3 m²', { Quantity: 3, Unit: 'm²' }],
  ])('reads %s', async (cell, expectedValues) => {
    expect((await importColumn('Qty', [cell])).items[0]?.values).toEqual(expectedValues);
  });

  test.each(['0.0125', '1/3'])('reports rounding %s', async (cell) => {
    expect((await importColumn('Qty', [cell])).warningCodes).toEqual(['roundedNumber']);
  });

  test.each(['n/a', '-1', '1/0', '2-3', '#REF!', '9999999999'])(
    'keeps the unreadable cell %s in the notes',
    async (cell) => {
      expect(await importColumn('Qty', [cell, '1'])).toMatchObject({
        items: [{ notes: `Qty: ${cell}` }, {}],
        warningCodes: ['unreadableValue'],
      });
    },
  );
});

describe('prices', () => {
  test.each([
    ['Price', '46,1 €', { 'Price EUR': 46.1 }],
    ['Price', '$1,234.50', { 'Price USD': 1234.5 }],
    ['Price', 'CHF 12.-', { 'Price CHF': 12 }],
    ['Price', '19.249999999999996', { 'Price EUR': 19.25 }],
    ['Price (GBP)', '2', { 'Price GBP': 2 }],
    ['Price', '0.004', { 'Price EUR': 0.04, 'Price per': 10 }],
    ['Price', '1.1e-05', { 'Price EUR': 0.11, 'Price per': 10_000 }],
    ['Price', '3.3333333333', { 'Price EUR': 3.33 }],
  ])('reads %s %s', async (header, cell, expectedValues) => {
    expect((await importColumn(header, [cell])).items[0]?.values).toEqual(expectedValues);
  });

  test("reads $ as the device's dollar", async () => {
    const { items } = await importColumn('Price', ['$2'], { currencyCode: 'CAD' });
    expect(items[0]?.values).toEqual({ 'Price CAD': 2 });
  });

  test('takes the currency of each row from a currency column', async () => {
    const { items } = await importColumn('Price\tCurrency', ['2\tusd', '3\t€']);
    expect(items.map((item) => item.values)).toEqual([{ 'Price USD': 2 }, { 'Price EUR': 3 }]);
  });

  test('gives an item one price and keeps the other in the notes', async () => {
    const { items } = await importColumn('Price (EUR)\tPrice (USD)', ['2\t3']);
    expect(items).toMatchObject([{ values: { 'Price EUR': 2 }, notes: 'Price (USD): 3' }]);
  });

  test('reads a total without a price as the price of the whole quantity', async () => {
    const { items } = await importColumn('Qty\tTotal', ['3\t€10']);
    expect(items[0]?.values).toEqual({ Quantity: 3, 'Price EUR': 10, 'Price per': 3 });
  });

  test('asks for the currency of unmarked prices and follows the answer', async () => {
    expect(await importColumn('Price', ['2'], { answers: { currency: 'GBP' } })).toMatchObject({
      items: [{ values: { 'Price GBP': 2 } }],
      questions: [{ id: 'currency', selectedValue: 'GBP' }],
    });
  });
});

describe('an ambiguous number', () => {
  test.each([
    ['Qty', 1000],
    ['Menge', 1],
  ])('under the header %s is asked about and defaults to %d', async (header, quantity) => {
    expect(await importColumn(header, ['1,000'])).toMatchObject({
      items: [{ values: { Quantity: quantity } }],
      questions: [{ id: 'decimalSeparator', options: [{ label: '1000' }, { label: '1' }] }],
    });
  });

  test('follows the answer', async () => {
    const { items } = await importColumn('Qty', ['1,000'], { answers: { decimalSeparator: ',' } });
    expect(items[0]?.values).toEqual({ Quantity: 1 });
  });

  test('follows its own column where columns use different separators', async () => {
    const { items } = await importColumn('Qty\tPrice', ['1,250\t$1.50', '0,5\t$2.00']);
    expect(items[0]?.values.Quantity).toBe(1.25);
  });

  test('is decided without a question by another number in the file', async () => {
    expect(await importColumn('Qty\tPrice', ['1,000\t46,1 €'])).toMatchObject({
      items: [{ values: { Quantity: 1 } }],
      questions: [],
    });
  });
});

describe('dates', () => {
  test.each(['2027-01-31', '2027/1/31', '31.01.2027', '31/01/27', '1/31/2027', 'Jan 31, 2027'])(
    'reads %s without a question',
    async (cell) => {
      expect(await importColumn('Due', [cell])).toMatchObject({
        items: [{ values: { Due: '2027-01-31' } }],
        questions: [],
      });
    },
  );

  test.each([
    ['dayFirst', '2027-02-01'],
    ['monthFirst', '2027-01-02'],
  ])('asks about 01/02/2027 and follows the answer %s', async (dateOrder, expectedDate) => {
    expect(await importColumn('Due', ['01/02/2027'], { answers: { dateOrder } })).toMatchObject({
      items: [{ values: { Due: expectedDate } }],
      questions: [{ id: 'dateOrder' }],
    });
  });

  test('takes the order from another date in the file', async () => {
    const { items } = await importColumn('Due', ['01/02/2027', '01/31/2027']);
    expect(items[0]?.values).toEqual({ Due: '2027-01-02' });
  });
});

describe('attribute types', () => {
  test.each([
    ['boolean', ['TRUE', 'no']],
    ['number', ['1', '2.5']],
    ['currency', ['€1', '2.50 €']],
    ['text', ['0042', '7']],
    ['text', ['0.03392']],
    ['text', ['-4']],
    ['text', ['2027-01-31 20:29']],
    ['text', ['2027-02-30']],
  ])('infers %s from %j', async (expectedType, cells) => {
    const { content } = await importColumn('Extra', cells);
    expect(content.attributeDefs).toMatchObject([{ name: 'Extra', type: expectedType }]);
  });

  test('takes the type of an existing definition with the same name', async () => {
    const existingDefs = [{ id: 'shelf', name: 'Shelf', type: 'text' as const }];
    const { items } = await importColumn('shelf', ['4'], { existingDefs });
    expect(items[0]?.values).toEqual({ Shelf: '4' });
  });
});

describe('limits', () => {
  test('shortens a long title and keeps all of it in the notes', async () => {
    const title = '😀'.repeat(1_001);
    expect(await importText('a.txt', title)).toMatchObject({
      items: [{ title: `${'😀'.repeat(999)}…`, notes: title }],
      warningCodes: ['shortenedText'],
    });
  });

  test('reports shortened notes', async () => {
    const { warningCodes } = await importColumn('Notes', ['a'.repeat(5_001)]);
    expect(warningCodes).toEqual(['shortenedText']);
  });

  test('keeps attributes beyond the limit in the notes', async () => {
    const headers = Array.from({ length: 120 }, (_, index) => `Field ${index}`);
    const { items } = await importColumn(headers.join('\t'), [headers.map(() => 'a').join('\t')]);
    expect(items[0]?.notes).toContain('Field 119: a');
  });

  test('removes and reports control characters', async () => {
    expect(await importText('a.txt', '\u001b[31mTea\u001b[0m\0')).toMatchObject({
      outline: ['Tea'],
      warningCodes: ['removedCharacters'],
    });
  });
});
