import type {
  ListsResponse,
  PullRequest,
  PullResponse,
  PushRequest,
  PushResponse,
} from '@planner/core/protocol/sync';
import type { HttpClient } from './http-client';

/** Long enough for a full batch or page on a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 60_000;

/** Every method rejects with `ApiError` or `NetworkError`. */
export interface SyncApi {
  getLists(token: string): Promise<ListsResponse>;
  pushOperations(token: string, request: PushRequest): Promise<PushResponse>;
  pullRows(token: string, request: PullRequest): Promise<PullResponse>;
}

export function createSyncApi({ sendRequest }: HttpClient): SyncApi {
  return {
    getLists: (token) => sendRequest({ method: 'GET', path: '/lists', token }),
    pushOperations: (token, body) =>
      sendRequest({
        method: 'POST',
        path: '/operations',
        token,
        body,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
    pullRows: (token, query) =>
      sendRequest({
        method: 'GET',
        path: '/items',
        token,
        query: { ...query },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      }),
  };
}
