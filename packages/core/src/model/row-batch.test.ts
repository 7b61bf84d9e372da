import { findRow, packRows, unpackRows } from './row-batch';

const COLUMNS = ['itemId', 'defId', 'value'];
const ROWS = [
  { itemId: 'a', defId: 'quantity', value: 1 },
  { itemId: 'b', defId: 'quantity', value: null },
];

test('states a column once if every row has the same value', () => {
  expect(packRows('attributeValue', COLUMNS, ROWS)).toEqual({
    table: 'attributeValue',
    constants: { defId: 'quantity' },
    columns: ['itemId', 'value'],
    rows: [
      ['a', 1],
      ['b', null],
    ],
  });
});

test.each([0, 1, 2])('unpackRows restores %i rows from JSON', (rowCount) => {
  const rows = ROWS.slice(0, rowCount);
  const json = JSON.stringify(packRows('attributeValue', COLUMNS, rows));

  expect(unpackRows(JSON.parse(json))).toEqual(rows);
});

test.each([
  ['itemId', 'b', ROWS[1]],
  ['defId', 'quantity', ROWS[0]],
  ['defId', 'price', undefined],
])('findRow with %s "%s" returns %j', (column, value, expectedRow) => {
  expect(findRow(packRows('attributeValue', COLUMNS, ROWS), column, value)).toEqual(expectedRow);
});
