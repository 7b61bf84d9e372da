import { createHttpClient } from '@planner/client/api/http-client';
import { createSharingApi } from '@planner/client/api/sharing-api';
import { createSyncApi } from '@planner/client/api/sync-api';
import type { User } from '@planner/core/model/types';
import { createSession } from '@planner/server/access/sessions';
import { hashSecret } from '@planner/server/auth/secrets';
import type { ServerDatabase } from '@planner/server/database/schema';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './accounts';
import type { BuiltList } from './list-builder';
import { backdateLists, seedDemoData, type SeedTarget } from './seed-demo-data';

export interface SeededServer extends SeedTarget {
  lists: BuiltList[];
}

/** Creates the demo accounts in `database`, then writes their data through the server at `url`. */
export async function seedServer(server: {
  url: string;
  database: ServerDatabase;
}): Promise<SeededServer> {
  const { url: serverUrl, database } = server;
  const httpClient = createHttpClient({ serverUrl, fetch });
  const [sam, jo] = await Promise.all([
    createDemoAccount(database, DEMO_ACCOUNTS.sam),
    createDemoAccount(database, DEMO_ACCOUNTS.jo),
  ]);
  const target = {
    syncApi: createSyncApi(httpClient),
    sharingApi: createSharingApi(httpClient),
    tokens: { sam, jo },
  };
  const lists = await seedDemoData(target);
  await backdateLists(database, lists);
  return { ...target, lists };
}

/** Creates an account whose password is `DEMO_PASSWORD`, and returns a session token. */
export async function createDemoAccount(
  database: ServerDatabase,
  account: Omit<User, 'id'>,
): Promise<string> {
  const { id } = await database
    .insertInto('userAccount')
    .values({ ...account, passwordHash: await hashSecret(DEMO_PASSWORD) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return createSession(database, id);
}
