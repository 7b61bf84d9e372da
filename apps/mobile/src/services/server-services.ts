import { createAccountApi } from '@planner/client/api/account-api';
import { createAuthClient } from '@planner/client/api/auth-client';
import { createHttpClient, type HttpClientOptions } from '@planner/client/api/http-client';
import { createSharingApi } from '@planner/client/api/sharing-api';
import { createSyncTransport } from '@planner/client/api/sync-transport';
import type { ServerServices } from './types';

export function createServerServices(options: HttpClientOptions): ServerServices {
  const httpClient = createHttpClient(options);
  return {
    authClient: createAuthClient(httpClient),
    accountApi: createAccountApi(httpClient),
    sharingApi: createSharingApi(httpClient),
    ...createSyncTransport(options.serverUrl, httpClient),
  };
}
