import { getPreference } from '@planner/client/queries/preferences';
import type { ClientEvents, PlannerClient } from '@planner/client/types';
import type { QueryClient } from '@tanstack/react-query';
import mitt from 'mitt';
import { createOfflineClient } from '../../../../test/support/offline-client';
import { waitUntil } from '../../../../test/support/wait-until';
import { createServerQueryClient } from './server-query-client';

const QUERY_KEY = ['members'];

const events = mitt<ClientEvents>();
let client: PlannerClient;
let queryClient: QueryClient;

beforeEach(async () => {
  events.all.clear();
  client = { ...(await createOfflineClient()), events };
  ({ queryClient } = await createServerQueryClient(client));
  await queryClient.fetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => ['Jo'],
    meta: { rootId: 'list-1' },
  });
  await waitForStoredCache((json) => json.includes('Jo'));
});

afterEach(() => client.close());

function waitForStoredCache(isExpected: (json: string) => boolean): Promise<boolean> {
  return waitUntil('the stored cache', async () =>
    isExpected((await getPreference<string>(client.database, 'serverQueries')) ?? ''),
  );
}

async function getDataAfterRestart(): Promise<unknown> {
  return (await createServerQueryClient(client)).queryClient.getQueryData(QUERY_KEY);
}

test('restores the data of a query whose last refetch failed', async () => {
  const queryFn = () => Promise.reject(new Error('offline'));

  await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, staleTime: 0 });

  await waitForStoredCache((json) => json.includes('"status":"error"'));
  expect(await getDataAfterRestart()).toEqual(['Jo']);
});

test('drops the stored queries of a removed rootId', async () => {
  events.emit('notice', { type: 'listRemoved', rootId: 'list-1', title: 'Weekly' });

  await waitForStoredCache((json) => !json.includes('Jo'));
  expect(await getDataAfterRestart()).toBeUndefined();
});

test('invalidates every query on accessChange', () => {
  events.emit('accessChange');

  expect(queryClient.getQueryState(QUERY_KEY)?.isInvalidated).toBe(true);
});
