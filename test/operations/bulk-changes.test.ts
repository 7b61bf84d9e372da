import { getList } from '@planner/client/queries/lists';
import { createListFixture } from './list-fixture';

/** More than one page of `mapItemPages`, and more than one write of `applyOperation`. */
const CHILD_COUNT = 1_200;

function createLargeList() {
  const children = Array.from({ length: CHILD_COUNT }, (_, index) => ({
    title: `Part ${index}`,
    values: { store: 'Market' },
  }));
  return createListFixture({ template: 'bom', items: [{ title: 'Shed', children }] });
}

test('deleteItems deletes every page of a subtree', async () => {
  const { client, rootId, deleteItem } = await createLargeList();

  await deleteItem('Shed');

  expect((await getList(client.database, rootId)).itemCount).toBe(0);
});

test('restoreItems restores every page of a subtree', async () => {
  const { client, rootId, runOperation, deleteItem } = await createLargeList();

  await runOperation('restoreItems', await deleteItem('Shed'));

  expect((await getList(client.database, rootId)).itemCount).toBe(CHILD_COUNT + 1);
});

test('deleteAttributeDef clears every page of values', async () => {
  const { client, runOperation } = await createLargeList();

  await runOperation('deleteAttributeDef', { defId: 'store' });

  const values = client.database.selectFrom('attributeValue').select('value').distinct();
  expect(await values.execute()).toEqual([{ value: null }]);
});
