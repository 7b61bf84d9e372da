import { createListFixture } from '../../../../test/operations/list-fixture';
import { copyItems, moveItems } from './transfer-items';

const items = ['A', { title: 'B', values: { quantity: 2 }, children: ['B1'] }, 'C', 'Target'];

async function moveSelection() {
  const list = await createListFixture({ template: 'bom', items });
  const { client, rootId, ids } = list;
  const result = await moveItems(client, {
    rootId,
    itemIds: [ids.A, ids.B, ids.B1],
    target: { id: ids.Target, rootId },
  });
  return { ...list, result };
}

test('moves a selected descendant only as part of its selected ancestor', async () => {
  const { ids, getTitles } = await moveSelection();

  expect(await getTitles(ids.Target)).toEqual(['A', 'B']);
});

test('undoOperations return moved items to their indexes', async () => {
  const { client, rootId, result, getTitles } = await moveSelection();

  await client.executeOperations(rootId, result.undoOperations);

  expect(await getTitles()).toEqual(['A', 'B', 'C', 'Target']);
});

test('a copy creates only the attributes that its items use', async () => {
  const { client, rootId, ids } = await createListFixture({ template: 'bom', items });
  const targetList = await createListFixture({}, client);

  await copyItems(client, {
    rootId,
    itemIds: [ids.B],
    target: { id: targetList.rootId, rootId: targetList.rootId },
  });

  expect((await targetList.getDefs()).map((def) => def.name)).toEqual(['Quantity']);
});
