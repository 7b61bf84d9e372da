import { createTestList, executeOperation, getChildTitles } from '../support/list-builder';
import { createOfflineClient } from '../support/offline-client';
import { openSqliteConnection } from '../support/sqlite-connection';

const STATEMENT_DURATION_MS = 20;

afterEach(() => jest.useRealTimers());

// Android runs no timer while the app is in the background, where the system can kill it.
test('commits an edit while no timer runs', async () => {
  const connection = openSqliteConnection();
  let isInBackground = false;
  const client = await createOfflineClient({
    ...connection,
    execute(sql, parameters) {
      if (isInBackground) jest.setSystemTime(Date.now() + STATEMENT_DURATION_MS);
      return connection.execute(sql, parameters);
    },
  });
  const { rootId, ids } = await createTestList(client, { items: ['Milk'] });
  jest.useFakeTimers();
  isInBackground = true;

  await executeOperation(client, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });

  expect(await getChildTitles(client, rootId)).toEqual(['Oat milk']);
}, 5_000);
