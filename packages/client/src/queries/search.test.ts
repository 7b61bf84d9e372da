import { sql } from 'kysely';
import { createListFixture } from '../../../../test/operations/list-fixture';
import { deleteListRows } from '../database/row-store';
import { searchItems } from './search';

async function searchTitles({ client }, text, options = {}) {
  return (await searchItems(client.database, { text, ...options })).map((result) => result.title);
}

const TITLES = [
  'Crème fraîche',
  '牛乳とたまご',
  '100%_ cotton',
  '100 cotton',
  '2" nails',
  'Oat milk',
];

test.each([
  ['CREME', ['Crème fraîche']],
  ['fraîche crème', ['Crème fraîche']],
  ['たまご', ['牛乳とたまご']],
  ['牛乳', ['牛乳とたまご']],
  ['乳', ['牛乳とたまご']],
  ['100%_', ['100%_ cotton']],
  ['2" n', ['2" nails']],
  ['milk OR', []],
  ['  ', []],
])('finds for "%s" the titles %j', async (text, expectedTitles) => {
  expect(await searchTitles(await createListFixture({ items: TITLES }), text)).toEqual(
    expectedTitles,
  );
});

test('ranks an equal title, a title start, a substring and notes in that order', async () => {
  const list = await createListFixture({
    items: [{ title: 'Oil', notes: 'For the top' }, 'Worktop', 'Top coat', 'Top'],
  });

  expect(await searchTitles(list, 'top', { includesNotes: true })).toEqual([
    'Top',
    'Top coat',
    'Worktop',
    'Oil',
  ]);
});

test('finds an equal title behind more than `limit` other matches', async () => {
  const list = await createListFixture({ items: ['Top 1', 'Top 2', 'Top 3', 'Top'] });

  expect(await searchTitles(list, 'top', { limit: 2 })).toEqual(['Top', 'Top 1']);
});

test('does not count deleted matches or repeated matches towards `limit`', async () => {
  const list = await createListFixture({ items: ['Top', 'Top 1', 'Top 2', 'Worktop'] });

  await list.deleteItem('Top 1');

  expect(await searchTitles(list, 'top', { limit: 3 })).toEqual(['Top', 'Top 2', 'Worktop']);
});

test('finds a renamed item by its new title only', async () => {
  const list = await createListFixture({ items: ['Milk'] });
  await searchTitles(list, 'milk');

  await list.runOperation('updateItem', { itemId: list.ids.Milk, title: 'Cream' });

  expect([await searchTitles(list, 'milk'), await searchTitles(list, 'cream')]).toEqual([
    [],
    ['Cream'],
  ]);
});

test('leaves out a deleted item', async () => {
  const list = await createListFixture({ items: ['Milk'] });

  await list.deleteItem('Milk');

  expect(await searchTitles(list, 'milk')).toEqual([]);
});

test.each([
  ['Trip', []],
  ['Days', ['Trip']],
  ['Sintra', ['Trip', 'Days', 'Saturday']],
  ['Palace', ['Trip', '…', 'Saturday', 'Sintra']],
])('gives %s the path %j', async (text, expectedPath) => {
  const items = [
    {
      title: 'Days',
      children: [{ title: 'Saturday', children: [{ title: 'Sintra', children: ['Palace'] }] }],
    },
  ];
  const { client } = await createListFixture({ title: 'Trip', items });

  const [result] = await searchItems(client.database, { text });

  expect(result.path).toEqual(expectedPath);
});

test("removes a list's index entries with its rows", async () => {
  const list = await createListFixture({ items: ['Milk'] });
  await searchTitles(list, 'milk');

  await deleteListRows(list.client.database, list.rootId);

  expect((await sql`select * from search_index`.execute(list.client.database)).rows).toEqual([]);
});
