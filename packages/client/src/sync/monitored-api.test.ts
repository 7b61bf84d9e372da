import type { SyncApi } from '../api/sync-api';
import { monitorSyncApi } from './monitored-api';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [7_999, []],
  [8_000, [['offline']]],
])('a request without a response for %i ms reports %j', (elapsedMs, expectedCalls) => {
  const sendRequest = () => new Promise<never>(() => {});
  const syncApi: SyncApi = {
    getLists: sendRequest,
    pushOperations: sendRequest,
    pullRows: sendRequest,
  };
  const setConnection = jest.fn();
  void monitorSyncApi(syncApi, setConnection).getLists('token');

  jest.advanceTimersByTime(elapsedMs);

  expect(setConnection.mock.calls).toEqual(expectedCalls);
});
