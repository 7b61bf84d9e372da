import { purgeDeletedItems } from '@planner/core/model/purge';
import { parseQuickAddText } from '@planner/core/quick-add/parse-quick-add-text';
import {
  createTestList,
  executeOperation,
  type TestItem,
} from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import { updateSearchIndex } from '../database/search-index';
import { removeList } from '../sync/remove-list';
import type { PlannerClient } from '../types';
import { deleteHistoryTitle } from './item-history';
import { getSuggestions } from './suggestions';

let client: PlannerClient;

beforeEach(async () => {
  client = await createOfflineClient();
});
afterEach(() => client.close());

async function createShoppingList(items: TestItem[]) {
  const { rootId, ids } = await createTestList(client, { template: 'shopping', items });
  await updateSearchIndex(client.database);

  function suggestItems(text: string, isShoppingList = true) {
    const entry = parseQuickAddText(text, 'en-GB');
    return getSuggestions(client.database, { rootId, parentId: rootId, isShoppingList, entry });
  }
  return {
    rootId,
    ids,
    suggestItems,
    suggestTitles: async (text: string) => (await suggestItems(text)).map(({ title }) => title),
    deleteItem: (title: string) =>
      executeOperation(client, rootId, 'deleteItems', { itemIds: [ids[title]!] }),
  };
}

test('ranks an equal title, then prefixes by frequency, then other words', async () => {
  const list = await createShoppingList([
    'Oat milk',
    'Milk powder',
    'Milkshake',
    'Milkshake',
    'Milk',
    'Buttermilk',
  ]);
  expect(await list.suggestTitles('milk')).toEqual([
    'Milk',
    'Milkshake',
    'Milk powder',
    'Oat milk',
  ]);
});

test.each([
  ['creme', 'Crème fraîche'],
  ['100%_', '100%_juice'],
  ['牛', '牛乳'],
])('text %j matches only title %j', async (text, title) => {
  const list = await createShoppingList([title, '1000 grams']);
  expect(await list.suggestTitles(text)).toEqual([title]);
});

test('ignores the items of other lists', async () => {
  await createShoppingList(['Milk']);
  const list = await createShoppingList([]);
  expect(await list.suggestTitles('mi')).toEqual([]);
});

test('suggests only the new title of a renamed item', async () => {
  const list = await createShoppingList(['Mlik']);
  await executeOperation(client, list.rootId, 'updateItem', {
    itemId: list.ids.Mlik!,
    title: 'Milk',
  });
  expect(await list.suggestTitles('m')).toEqual(['Milk']);
});

test('a purged item keeps its last values, without its count', async () => {
  const list = await createShoppingList([
    { title: 'Milk', values: { aisle: '2', category: 'Dairy', quantity: 6 } },
  ]);
  const itemIds = [list.ids.Milk!];
  await executeOperation(client, list.rootId, 'setAttributeValue', {
    itemIds,
    defId: 'aisle',
    value: '4',
  });
  await list.deleteItem('Milk');
  await purgeDeletedItems(client.database, list.rootId, '9999');
  expect(await list.suggestItems('mi')).toEqual([
    { type: 'create', title: 'Milk', values: { aisle: '4', category: 'Dairy' }, isRemovable: true },
  ]);
});

test('empty text suggests the titles that the list no longer has', async () => {
  const list = await createShoppingList(['Milk', 'Eggs', 'Bread', 'Bread']);
  await list.deleteItem('Milk');
  await list.deleteItem('Bread');
  expect(await list.suggestTitles('')).toEqual(['Milk']);
});

test('offers to raise an unchecked item by the typed quantity', async () => {
  const list = await createShoppingList([{ title: 'Milk', values: { quantity: 2 } }]);
  expect(await list.suggestItems('3 mi')).toMatchObject([{ type: 'raise', raisedQuantity: 5 }]);
});

test('offers a new item when the typed unit differs', async () => {
  const list = await createShoppingList([{ title: 'Milk', values: { quantity: 2 } }]);
  expect(await list.suggestItems('1 l milk')).toMatchObject([{ type: 'create' }]);
});

test.each([
  [true, 'raise'],
  [false, 'create'],
])(
  'with isShoppingList %j an item under another parent gives type %s',
  async (isShoppingList, type) => {
    const list = await createShoppingList([{ title: 'Pizza', children: ['Olives'] }]);
    expect(await list.suggestItems('oli', isShoppingList)).toMatchObject([{ type }]);
  },
);

test('deleteHistoryTitle removes the title of a deleted item', async () => {
  const list = await createShoppingList(['Mlik']);
  await list.deleteItem('Mlik');
  await deleteHistoryTitle(client.database, list.rootId, 'Mlik');
  expect(await list.suggestTitles('m')).toEqual([]);
});

test('removeList removes the history', async () => {
  const { rootId } = await createShoppingList(['Milk']);
  const { database, user } = client;
  await removeList({ database, user, dataChanges: [], notices: [] }, rootId);
  expect(await database.selectFrom('itemHistory').selectAll().execute()).toEqual([]);
});
