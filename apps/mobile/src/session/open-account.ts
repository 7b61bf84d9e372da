import { createPlannerClient } from '@planner/client/create-client';
import type { PlannerClient, SyncStatus } from '@planner/client/types';
import type { Session } from '@planner/core/protocol/auth';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { createLocalQueryClient } from '../data/local-query-client';
import { createServerQueryClient } from '../data/server-query-client';
import type { Services } from '../services/types';

/** Everything that exists only while one account is signed in. */
export interface OpenAccount {
  client: PlannerClient;
  localQueryClient: QueryClient;
  serverQueryClient: QueryClient;
  syncStatusStore: StoreApi<SyncStatus>;
  close(): Promise<void>;
}

export async function openAccount(services: Services, session: Session): Promise<OpenAccount> {
  const { databases, syncApi, realtimeSource } = services;
  const connection = await databases.openDatabase(session.user.id);
  const client = await createPlannerClient({ session, connection, syncApi, realtimeSource });

  const { queryClient: localQueryClient, stopRefreshing } = createLocalQueryClient(client);
  const { queryClient: serverQueryClient, stopPersisting } = await createServerQueryClient(client);
  const syncStatusStore = createStore(() => client.getSyncStatus());
  client.events.on('statusChange', (status) => syncStatusStore.setState(status));

  return {
    client,
    localQueryClient,
    serverQueryClient,
    syncStatusStore,
    async close() {
      stopRefreshing();
      stopPersisting();
      await client.close();
    },
  };
}
