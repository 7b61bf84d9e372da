import type { ClientEvents } from '@planner/client/types';
import { QueryObserver } from '@tanstack/react-query';
import mitt from 'mitt';
import { waitUntil } from '../../../../test/support/wait-until';
import { CONFIRMATION_DELAY_MS, createLocalQueryClient } from './local-query-client';

/** Observes a query whose result is the number of its own runs. */
function observeQuery(rootId: string | undefined) {
  const events = mitt<ClientEvents>();
  const { queryClient, stopRefreshing } = createLocalQueryClient({ events });
  const queryFn = jest.fn((): Promise<number> => Promise.resolve(queryFn.mock.calls.length));
  const observer = new QueryObserver(queryClient, {
    queryKey: ['rows'],
    queryFn,
    meta: { rootId },
  });
  observer.subscribe(() => {});
  return {
    queryFn,
    stopRefreshing,
    emitConfirmation: (changedRootId: string) =>
      events.emit('dataChange', { rootId: changedRootId, remoteItemIds: [], isConfirmation: true }),
    emitChange: (changedRootId: string) =>
      events.emit('dataChange', { rootId: changedRootId, remoteItemIds: [] }),
    async waitForResult(): Promise<number | undefined> {
      await new Promise(setImmediate);
      await waitUntil('the query is idle', () => queryClient.isFetching() === 0);
      return observer.getCurrentResult().data;
    },
  };
}

test.each([
  { rootId: 'list-1', changedRootId: 'list-1', expectedRunCount: 2 },
  { rootId: 'list-1', changedRootId: 'list-2', expectedRunCount: 1 },
  { rootId: undefined, changedRootId: 'list-2', expectedRunCount: 2 },
])(
  'a query with rootId $rootId has run $expectedRunCount times after a change to $changedRootId',
  async ({ rootId, changedRootId, expectedRunCount }) => {
    const query = observeQuery(rootId);
    await query.waitForResult();

    query.emitChange(changedRootId);

    expect(await query.waitForResult()).toBe(expectedRunCount);
  },
);

test('a change during the first read discards that read', async () => {
  const query = observeQuery('list-1');

  query.emitChange('list-1');

  expect(await query.waitForResult()).toBe(2);
});

test('a burst of 100 changes causes at most two reads', async () => {
  const query = observeQuery('list-1');
  await query.waitForResult();
  query.queryFn.mockClear();

  for (let index = 0; index < 100; index++) query.emitChange('list-1');

  await query.waitForResult();
  expect(query.queryFn.mock.calls.length).toBeLessThanOrEqual(2);
});

describe('a confirmation', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function observeConfirmedQuery() {
    const query = observeQuery('list-1');
    await jest.advanceTimersByTimeAsync(0);
    query.queryFn.mockClear();
    query.emitConfirmation('list-1');
    return query;
  }

  test.each([
    { elapsedMs: CONFIRMATION_DELAY_MS - 1, expectedReadCount: 0 },
    { elapsedMs: CONFIRMATION_DELAY_MS, expectedReadCount: 1 },
  ])(
    'has caused $expectedReadCount reads after $elapsedMs ms',
    async ({ elapsedMs, expectedReadCount }) => {
      const query = await observeConfirmedQuery();

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(query.queryFn).toHaveBeenCalledTimes(expectedReadCount);
    },
  );

  test('shares the read of the next change to its list', async () => {
    const query = await observeConfirmedQuery();

    query.emitChange('list-1');
    await jest.advanceTimersByTimeAsync(CONFIRMATION_DELAY_MS);

    expect(query.queryFn).toHaveBeenCalledTimes(1);
  });

  test('causes no read after stopRefreshing', async () => {
    const query = await observeConfirmedQuery();

    query.stopRefreshing();
    await jest.advanceTimersByTimeAsync(CONFIRMATION_DELAY_MS);

    expect(query.queryFn).not.toHaveBeenCalled();
  });
});
