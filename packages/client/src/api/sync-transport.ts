import type { HttpClient } from './http-client';
import { createWebSocketRealtimeSource, type RealtimeSource } from './realtime-source';
import { createSyncApi, type SyncApi } from './sync-api';

export interface SyncTransport {
  syncApi: SyncApi;
  realtimeSource: RealtimeSource;
}

/**
 * Sends a small push on the realtime socket if one is open, and otherwise or after any failure by
 * HTTP. The server applies an operation once, so the repeat is safe, and only HTTP reports errors.
 */
export function createSyncTransport(serverUrl: string, httpClient: HttpClient): SyncTransport {
  const httpApi = createSyncApi(httpClient);
  const realtimeSource = createWebSocketRealtimeSource(serverUrl);
  return {
    realtimeSource,
    syncApi: {
      ...httpApi,
      async pushOperations(token, request) {
        const response = await realtimeSource.getPushChannel(token)?.sendPush(request);
        return response ?? httpApi.pushOperations(token, request);
      },
    },
  };
}
