import { openLocalDatabase } from '@planner/client/database/open-database';
import type { LocalDatabase } from '@planner/client/database/schema';
import type { AccountDatabases, ServerServices } from '../../apps/mobile/src/services/types';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo-data/accounts';
import { backdateLists, seedDemoData } from '../demo-data/seed-demo-data';
import { createDemoScript } from './demo-script';
import { createFakeAccountApi } from './fake-account-api';
import { createFakeAuthClient } from './fake-auth-client';
import { createFakeRealtimeSource } from './fake-realtime-source';
import { createFakeSharingApi } from './fake-sharing-api';
import { createFakeStore } from './fake-store';
import { createFakeSyncApi } from './fake-sync-api';

const DATABASE_NAME = 'fake-server';
const SAM = { id: 'demo-sam', ...DEMO_ACCOUNTS.sam };
const JO = { id: 'demo-jo', ...DEMO_ACCOUNTS.jo };

/** The server half of `Services` without a server. It holds the demo data and survives a restart. */
export function createFakeServerServices(
  databases: Pick<AccountDatabases, 'openDatabase'>,
): ServerServices {
  const store = createFakeStore(openSeededDatabase(databases));
  const syncApi = createFakeSyncApi(store);
  const realtimeSource = createFakeRealtimeSource(createDemoScript(store, syncApi));
  return {
    authClient: createFakeAuthClient(store),
    accountApi: createFakeAccountApi(store),
    sharingApi: createFakeSharingApi(store, () =>
      realtimeSource.emitMessage({ type: 'accessChanged' }),
    ),
    syncApi,
    realtimeSource,
  };
}

async function openSeededDatabase(
  databases: Pick<AccountDatabases, 'openDatabase'>,
): Promise<LocalDatabase> {
  const database = await openLocalDatabase(await databases.openDatabase(DATABASE_NAME));
  const store = createFakeStore(Promise.resolve(database));
  const isEmpty = await store.runTransaction(({ state }) => state.accounts.length === 0);
  if (!isEmpty) return database;

  await store.runTransaction(({ state }) => {
    state.accounts = [SAM, JO].map((user) => ({ user, password: DEMO_PASSWORD }));
  });
  const lists = await seedDemoData({
    syncApi: createFakeSyncApi(store),
    sharingApi: createFakeSharingApi(store, () => {}),
    tokens: { sam: SAM.id, jo: JO.id },
  });
  await backdateLists(database, lists);
  return database;
}
