import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateId } from '@planner/core/model/ids';
import { sql } from 'kysely';
import { executeOperation, getChildTitles } from '../support/list-builder';
import { openSqliteConnection } from '../support/sqlite-connection';
import { waitUntil } from '../support/wait-until';
import { setUpSyncTests, syncInOrder } from '../sync/sync-fixture';

const { getServer, startDevice, createSharedList } = setUpSyncTests();
const databaseDirectory = mkdtempSync(join(tmpdir(), 'planner-'));

afterAll(() => rmSync(databaseDirectory, { recursive: true }));

function addLongItems(device, rootId) {
  const items = Array.from({ length: 20 }, () => ({
    id: generateId(),
    parentId: rootId,
    title: 'Long',
    notes: 'x'.repeat(5_000),
  }));
  return executeOperation(device, rootId, 'createItems', { items });
}

/** SQLite raises a limit below the current size to that size, and then reports a full disk. */
function setMaxPageCount({ database }, pageCount) {
  return sql`pragma max_page_count = ${sql.lit(pageCount)}`.execute(database);
}

test('pushes a write after the app was killed before its push', async () => {
  const server = getServer();
  const databasePath = join(databaseDirectory, 'device.sqlite');
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    join(__dirname, 'killed-client.ts'),
    databasePath,
  ]);
  await once(child, 'exit');

  const session = await server.createTestUser();
  const device = await startDevice(session, { connection: openSqliteConnection(databasePath) });
  await device.waitUntilSynced();

  const items = await server.database
    .selectFrom('item')
    .select('title')
    .where('ownerId', '=', session.user.id)
    .orderBy('title')
    .execute();
  expect(items.map((item) => item.title)).toEqual(['Milk', 'Written before the kill']);
}, 60_000);

describe('on a full disk', () => {
  test('a write fails with the cause and leaves nothing behind', async () => {
    const { owner, rootId } = await createSharedList({ items: ['Milk'] });
    await setMaxPageCount(owner, 1);

    await expect(addLongItems(owner, rootId)).rejects.toMatchObject({ code: 'SQLITE_FULL' });

    expect(await getChildTitles(owner, rootId)).toEqual(['Milk']);
  });

  test('a remote change arrives once there is space', async () => {
    const { owner, editor, rootId } = await createSharedList();
    await setMaxPageCount(owner, 1);
    const syncError = new Promise((resolve) => owner.events.on('syncError', resolve));
    await addLongItems(editor, rootId);
    await syncError;

    await setMaxPageCount(owner, 1_000_000);
    await owner.waitUntilSynced();

    expect(await getChildTitles(owner, rootId)).toHaveLength(20);
  });
});

test('replays 5,000 queued operations in order', async () => {
  const { owner, editor, rootId } = await createSharedList();
  const titles = Array.from({ length: 5_000 }, (_, index) => `Item ${index}`);
  owner.network.setOnline(false);
  await owner.executeOperations(
    rootId,
    titles.map((title) => ({
      name: 'createItems',
      args: { items: [{ id: generateId(), parentId: rootId, title }] },
    })),
  );

  owner.network.setOnline(true);
  await waitUntil(
    'the queue is empty',
    () => owner.getSyncStatus().pendingOperationCount === 0,
    240_000,
  );
  await syncInOrder(editor);

  expect(await getChildTitles(editor, rootId)).toEqual(titles);
}, 300_000);
