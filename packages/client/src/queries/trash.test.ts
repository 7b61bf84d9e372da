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
