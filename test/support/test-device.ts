import { createHttpClient } from '@planner/client/api/http-client';
import { createSyncTransport } from '@planner/client/api/sync-transport';
import { createPlannerClient } from '@planner/client/create-client';
import type { ClientOptions, PlannerClient, SyncNotice } from '@planner/client/types';
import type { Session } from '@planner/core/protocol/auth';
import { createFaultyNetwork, type FaultyNetwork } from './faulty-network';
import { openSqliteConnection } from './sqlite-connection';
import { waitUntil } from './wait-until';

const RETRY_DELAY_MS = 25;

export interface TestDevice extends PlannerClient {
  network: FaultyNetwork;
  /** Every notice so far. */
  notices: SyncNotice[];
  /** Resolves when the queue is empty and the device has the server's lists at their latest commit. */
  waitUntilSynced(): Promise<void>;
}

export interface TestDeviceOptions extends Partial<
  Pick<ClientOptions, 'connection' | 'getRetryDelayMs'>
> {
  serverUrl: string;
  session: Session;
  fetch?: typeof globalThis.fetch;
}

/** Starts a headless device: the real client on real SQLite, syncing with a real server. */
export async function startTestDevice({
  serverUrl,
  session,
  fetch = globalThis.fetch,
  connection = openSqliteConnection(),
  getRetryDelayMs = () => RETRY_DELAY_MS,
}: TestDeviceOptions): Promise<TestDevice> {
  const httpClient = createHttpClient({ serverUrl, fetch });
  const { syncApi, realtimeSource } = createSyncTransport(serverUrl, httpClient);
  const network = createFaultyNetwork(syncApi, realtimeSource);
  const client = await createPlannerClient({
    session,
    connection,
    syncApi: network.syncApi,
    realtimeSource: network.realtimeSource,
    getRetryDelayMs,
  });
  const notices: SyncNotice[] = [];
  client.events.on('notice', (notice) => notices.push(notice));
  client.requestSync();

  async function isSynced(): Promise<boolean> {
    if (client.getSyncStatus().pendingOperationCount > 0) return false;
    const { lists, syncEpoch } = await syncApi.getLists(session.token);
    const localLists = await client.database.selectFrom('list').selectAll().execute();
    return (
      localLists.length === lists.length &&
      lists.every(({ rootId, role, changeSequence }) =>
        localLists.some(
          (list) =>
            list.rootId === rootId &&
            list.role === role &&
            list.cursor === changeSequence &&
            list.syncEpoch === syncEpoch,
        ),
      )
    );
  }

  async function waitUntilSynced(): Promise<void> {
    await waitUntil(`the device of ${session.user.email} is synced`, isSynced);
  }

  return { ...client, network, notices, waitUntilSynced };
}
