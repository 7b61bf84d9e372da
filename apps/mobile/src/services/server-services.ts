import { createAccountApi } from '@planner/client/api/account-api';
import { createAuthClient } from '@planner/client/api/auth-client';
import { createHttpClient, type HttpClientOptions } from '@planner/client/api/http-client';
import { createWebSocketRealtimeSource } from '@planner/client/api/realtime-source';
import { createSharingApi } from '@planner/client/api/sharing-api';
import { createSyncApi } from '@planner/client/api/sync-api';
import type { ServerServices } from './types';

export function createServerServices(options: HttpClientOptions): ServerServices {
  const httpClient = createHttpClient(options);
  return {
    authClient: createAuthClient(httpClient),
    accountApi: createAccountApi(httpClient),
    sharingApi: createSharingApi(httpClient),
    syncApi: createSyncApi(httpClient),
    realtimeSource: createWebSocketRealtimeSource(options.serverUrl),
  };
}
