import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getItem } from '@planner/client/queries/items';
import { sql } from 'kysely';
import { createTestList } from '../support/list-builder';
import { waitUntil } from '../support/wait-until';
import { setUpSyncTests } from '../sync/sync-fixture';

const { getServer, startDevice } = setUpSyncTests();

/** Starts a push of two increments that stops between them, because the test locks the second item. */
async function startBlockedBatch() {
  const { database, createTestUser } = getServer();
  const device = await startDevice(await createTestUser());
  const items = ['First', 'Second'].map((title) => ({ title, values: { quantity: 10 } }));
  const { rootId, ids } = await createTestList(device, { template: 'shopping', items });
  await device.waitUntilSynced();
  const itemIds = [ids.First, ids.Second];

  const lock = await database.startTransaction().execute();
  await lock.selectFrom('item').select('id').where('id', '=', ids.Second).forUpdate().execute();
  await device.executeOperations(
    rootId,
    itemIds.map((itemId) => ({ name: 'changeCheckedQuantity', args: { itemId, delta: 1 } })),
  );
  const { pid: backendId } = await waitUntil(
    'the push waits for the lock',
    async () => {
      const { rows } = await sql`select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
      return rows[0];
    },
    30_000,
  );

  async function getCheckedQuantities() {
    await waitUntil('the queue is empty', () => device.getSyncStatus().pendingOperationCount === 0);
    return Promise.all(
      itemIds.map(async (itemId) => (await getItem(device.database, itemId)).checkedQuantity),
    );
  }
  return { backendId, releaseLock: () => lock.rollback().execute(), getCheckedQuantities };
}

/** Replaces the test's server by a process on the same port and database. */
async function startServerProcess() {
  const server = getServer();
  await server.stop();
  const { databaseUrl, smtpUrl, mailFrom, publicUrl } = server.config;
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    stdio: 'ignore',
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: mailFrom,
      PUBLIC_URL: publicUrl,
      PORT: new URL(server.url).port,
    },
  });
  await waitUntil(
    'the server process is healthy',
    () =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    60_000,
  );
  return serverProcess;
}

test('applies a batch once when the server is killed in the middle of it', async () => {
  const serverProcess = await startServerProcess();
  const exit = once(serverProcess, 'exit');
  const batch = await startBlockedBatch().finally(() => serverProcess.kill('SIGKILL'));
  await exit;

  await batch.releaseLock();
  await getServer().restart();

  expect(await batch.getCheckedQuantities()).toEqual([1, 1]);
}, 120_000);

test('applies a batch once when its database connection drops in the middle of it', async () => {
  const batch = await startBlockedBatch();

  await sql`select pg_terminate_backend(${batch.backendId})`.execute(getServer().database);
  await batch.releaseLock();

  expect(await batch.getCheckedQuantities()).toEqual([1, 1]);
});
