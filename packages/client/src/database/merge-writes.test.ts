import { packRows, unpackRows } from '@planner/core/model/row-batch';
import { mergeWrites } from './merge-writes';
import type { RowWrite } from './row-store';

function createWrite(eventType: RowWrite['eventType'], ...rows: Record<string, unknown>[]) {
  return { ...packRows('item', Object.keys(rows[0]!), rows), eventType };
}

test('merges updates of different rows into one write', () => {
  const rows = [
    { id: 'a', title: 'Milk' },
    { id: 'b', title: 'Eggs' },
  ];

  const writes = mergeWrites(rows.map((row) => createWrite('UPDATE', row)));

  expect(Array.from(writes, unpackRows)).toEqual([rows]);
});

test('keeps the last value of each column of one row', () => {
  const writes = mergeWrites([
    createWrite('UPDATE', { id: 'a', title: 'Milk', checked: true }),
    createWrite('UPDATE', { id: 'a', title: 'Eggs' }),
  ]);

  expect(Array.from(writes, unpackRows)).toEqual([[{ id: 'a', title: 'Eggs', checked: true }]]);
});

test.each([
  ['a delete', createWrite('DELETE', { id: 'a' })],
  ['an update of two rows', createWrite('UPDATE', { id: 'a', title: '' }, { id: 'b', title: '' })],
])('keeps the order around %s', (_description, write) => {
  const update = createWrite('UPDATE', { id: 'a', title: 'Milk' });

  expect([...mergeWrites([update, write, update])]).toEqual([update, write, update]);
});
