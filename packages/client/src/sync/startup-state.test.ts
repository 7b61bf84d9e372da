import { createListFixture } from '../../../../test/operations/list-fixture';
import { getPreference, setPreference } from '../queries/preferences';
import { HAS_FETCHED_LISTS_KEY, loadStartupState } from './startup-state';

test('returns the deviceId that the first start stored', async () => {
  const { database } = (await createListFixture()).client;
  const storedId = await getPreference(database, 'deviceId');

  expect((await loadStartupState(database)).deviceId).toBe(storedId);
});

test('counts the pending operations', async () => {
  const { client, deleteItem } = await createListFixture({ items: ['Milk'] });
  const { pendingOperationCount } = await loadStartupState(client.database);

  await deleteItem('Milk');

  expect((await loadStartupState(client.database)).pendingOperationCount).toBe(
    pendingOperationCount + 1,
  );
});

test.each([false, true])('returns hasFetchedLists %s', async (hasFetchedLists) => {
  const { database } = (await createListFixture()).client;
  if (hasFetchedLists) await setPreference(database, HAS_FETCHED_LISTS_KEY, true);

  expect((await loadStartupState(database)).hasFetchedLists).toBe(hasFetchedLists);
});
