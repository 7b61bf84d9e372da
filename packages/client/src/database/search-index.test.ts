import { createOfflineClient } from '../../../../test/support/offline-client';
import { addItem, createTestList } from '../../../../test/support/list-builder';
import { indexNextBatch, updateSearchIndex } from './search-index';

test('the transaction that adds an item also indexes it', async () => {
  const client = await createOfflineClient();
  const { rootId } = await createTestList(client);

  await addItem(client, rootId, 'Milk');

  expect(await indexNextBatch(client.database)).toBe(false);
});

test('updateSearchIndex indexes a backlog of several transactions', async () => {
  const client = await createOfflineClient();
  const items = Array.from({ length: 2_100 }, (_, index) => `Part ${index}`);
  await createTestList(client, { items });

  await updateSearchIndex(client.database);

  const history = await client.database.selectFrom('itemHistory').select('title').execute();
  expect(history).toHaveLength(items.length);
});
