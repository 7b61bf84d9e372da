import { createListFixture } from '../../../../test/operations/list-fixture';
import { getTrashEntries } from './trash';

const options = {
  title: 'Garden',
  items: [{ title: 'Shed', children: ['Door', 'Roof'] }, 'Fence'],
};

async function getCountsByTitle({ database }) {
  const entries = await getTrashEntries(database, 10);
  return Object.fromEntries(entries.map((entry) => [entry.title, entry.descendantCount]));
}

test('has one entry per deletion, with the descendants that it deleted', async () => {
  const { client, deleteItem } = await createListFixture(options);

  await deleteItem('Door');
  await deleteItem('Shed');

  expect(await getCountsByTitle(client)).toEqual({ Door: 0, Shed: 1 });
});

test('counts the descendants of each top item of one deletion', async () => {
  const { client, ids, runOperation } = await createListFixture(options);

  await runOperation('deleteItems', { itemIds: [ids.Shed, ids.Fence] });

  expect(await getCountsByTitle(client)).toEqual({ Shed: 2, Fence: 0 });
});

test('does not count the items of another deletion with the same deletedAt', async () => {
  const { client, rootId, ids } = await createListFixture(options);

  await client.executeOperations(rootId, [
    { name: 'deleteItems', args: { itemIds: [ids.Fence] } },
    { name: 'deleteItems', args: { itemIds: [ids.Shed] } },
  ]);

  expect(await getCountsByTitle(client)).toEqual({ Shed: 2, Fence: 0 });
});

test('shows a deleted list without its own entries', async () => {
  const { client, rootId, deleteItem, runOperation } = await createListFixture(options);
  await deleteItem('Fence');

  await runOperation('deleteItems', { itemIds: [rootId] });

  expect(await getCountsByTitle(client)).toEqual({ Garden: 3 });
});

test('leaves out a list that the user can only view', async () => {
  const { client, deleteItem } = await createListFixture(options);
  await deleteItem('Fence');

  await client.database.updateTable('list').set({ role: 'view' }).execute();

  expect(await getCountsByTitle(client)).toEqual({});
});

test('orders the siblings of one deletion by sortKey', async () => {
  const { client, ids, runOperation } = await createListFixture(options);

  await runOperation('deleteItems', { itemIds: [ids.Shed, ids.Fence] });

  expect(Object.keys(await getCountsByTitle(client))).toEqual(['Shed', 'Fence']);
});
