import { getList } from '@planner/client/queries/lists';
import { createListFixture } from './list-fixture';

const items = [
  'First',
  { title: 'Shed', children: [{ title: 'Door', children: ['Hinge'] }, 'Roof'] },
  'Last',
];

test('deletes the whole subtree', async () => {
  const { getItemByTitle, deleteItem } = await createListFixture({ items });

  await deleteItem('Shed');

  expect((await getItemByTitle('Hinge')).deleted).toBe(true);
});

test('leaves deleted items out of itemCount and checkedCount', async () => {
  const { client, rootId, ids, runOperation, deleteItem } = await createListFixture({ items });
  await runOperation('setChecked', { itemIds: [ids.First, ids.Hinge], checked: true });

  await deleteItem('Shed');

  expect(await getList(client.database, rootId)).toMatchObject({ itemCount: 2, checkedCount: 1 });
});

test('restores an item at its index', async () => {
  const { runOperation, getTitles, deleteItem } = await createListFixture({ items });

  await runOperation('restoreItems', await deleteItem('Shed'));

  expect(await getTitles()).toEqual(['First', 'Shed', 'Last']);
});

test('keeps a child deleted when its parent, deleted later, is restored', async () => {
  const { ids, runOperation, getTitles, deleteItem } = await createListFixture({ items });
  await deleteItem('Door');

  await runOperation('restoreItems', await deleteItem('Shed'));

  expect(await getTitles(ids.Shed)).toEqual(['Roof']);
});

test('appends a restored item to the root when its parent stays deleted', async () => {
  const { runOperation, getTitles, deleteItem } = await createListFixture({ items });
  const doorDeletion = await deleteItem('Door');
  await deleteItem('Shed');

  await runOperation('restoreItems', doorDeletion);

  expect(await getTitles()).toEqual(['First', 'Last', 'Door']);
});

test('rejects restoring an item of a deleted list', async () => {
  const { rootId, runOperation, deleteItem } = await createListFixture({ items });
  const doorDeletion = await deleteItem('Door');
  await runOperation('deleteItems', { itemIds: [rootId] });

  const result = await runOperation('restoreItems', doorDeletion);

  expect(result).toEqual({ status: 'rejected', code: 'listNotFound' });
});
