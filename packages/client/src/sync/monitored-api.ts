import { ApiError } from '../api/errors';
import type { SyncApi } from '../api/sync-api';
import type { SyncStatus } from '../types';

const OVERDUE_AFTER_MS = 8_000;

const CONNECTION_STATES_BY_STATUS: Record<number, SyncStatus['connection']> = {
  401: 'sessionExpired',
  426: 'updateRequired',
  502: 'offline',
  503: 'offline',
  504: 'offline',
};

/** Wraps `syncApi` to report what each request reveals about the connection. */
export function monitorSyncApi(
  syncApi: SyncApi,
  setConnection: (connection: SyncStatus['connection']) => void,
): SyncApi {
  async function monitorRequest<Response>(request: Promise<Response>): Promise<Response> {
    const overdueTimer = setTimeout(() => setConnection('offline'), OVERDUE_AFTER_MS);
    try {
      const response = await request;
      setConnection('online');
      return response;
    } catch (error) {
      const connection =
        error instanceof ApiError ? CONNECTION_STATES_BY_STATUS[error.status] : 'offline';
      if (connection) setConnection(connection);
      throw error;
    } finally {
      clearTimeout(overdueTimer);
    }
  }

  return {
    getLists: (token) => monitorRequest(syncApi.getLists(token)),
    pushOperations: (token, request) => monitorRequest(syncApi.pushOperations(token, request)),
    pullRows: (token, request) => monitorRequest(syncApi.pullRows(token, request)),
  };
}
