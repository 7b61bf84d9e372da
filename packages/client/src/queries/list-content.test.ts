import { createTestList, executeOperation } from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import { getListContent } from './list-content';

const items = [{ title: 'A', children: [{ title: 'A1', children: ['A1a'] }, 'A2'] }, 'B'];

test('returns the items of a list in preorder', async () => {
  const client = await createOfflineClient();
  const { rootId } = await createTestList(client, { title: 'Root', items });

  const content = await getListContent(client.database, rootId, [rootId]);

  expect(content.items.map((item) => item.title)).toEqual(['Root', 'A', 'A1', 'A1a', 'A2', 'B']);
});

test('leaves out a deleted subtree', async () => {
  const client = await createOfflineClient();
  const { rootId, ids } = await createTestList(client, { items });
  await executeOperation(client, rootId, 'deleteItems', { itemIds: [ids.A1] });

  const content = await getListContent(client.database, rootId, [ids.A]);

  expect(content.items.map((item) => item.title)).toEqual(['A', 'A2']);
});

test('returns values with their types', async () => {
  const client = await createOfflineClient();
  const values = { quantity: 0.125, store: '12' };
  const { rootId, ids } = await createTestList(client, {
    template: 'bom',
    items: [{ title: 'Oil', values }],
  });

  const content = await getListContent(client.database, rootId, [ids.Oil]);

  expect(content.items[0].values).toEqual(values);
});
