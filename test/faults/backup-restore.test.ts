import { getChildren } from '@planner/client/queries/items';
import { changeSyncEpoch } from '@planner/server/sync/sync-epoch';
import { sql } from 'kysely';
import { addItem, createTestList, executeOperation, getChildTitles } from '../support/list-builder';
import { setUpSyncTests, syncInOrder } from '../sync/sync-fixture';

const { getServer, startDevice, createSharedList } = setUpSyncTests();

/** Each table follows the tables that it references. */
const LIST_TABLES = [
  'list',
  'share',
  'item',
  'attribute_def',
  'attribute_value',
  'link',
  'operation_result',
  'field_write',
];

/** Copies the list tables, and returns the function that restores them as an operator would. */
async function createBackup() {
  const server = getServer();
  const { database } = server;
  await sql`drop schema if exists backup cascade; create schema backup`.execute(database);
  for (const table of LIST_TABLES)
    await sql.raw(`create table backup.${table} as table ${table}`).execute(database);

  return async () => {
    await server.stop();
    await sql.raw(`truncate ${LIST_TABLES.join()} cascade`).execute(database);
    for (const table of LIST_TABLES)
      await sql.raw(`insert into ${table} table backup.${table}`).execute(database);
    await changeSyncEpoch(database);
    await server.restart();
  };
}

test('a device takes the restored rows and keeps its queued operations', async () => {
  const { owner, editor, rootId } = await createSharedList({ items: ['In the backup'] });
  const restoreBackup = await createBackup();
  await addItem(owner, rootId, 'After the backup');
  await syncInOrder(owner, editor);
  editor.network.setOnline(false);
  await addItem(editor, rootId, 'Queued');

  await restoreBackup();
  await syncInOrder(editor, owner);

  expect(await getChildTitles(owner, rootId)).toEqual(['In the backup', 'Queued']);
});

test('an owner uploads a lost list again, with its queued operations', async () => {
  const restoreBackup = await createBackup();
  const items = [{ title: 'Screw', values: { quantity: 4 } }];
  const { owner, ownerSession, rootId } = await createSharedList({ template: 'bom', items });
  owner.network.setOnline(false);
  await addItem(owner, rootId, 'Queued');

  await restoreBackup();
  await syncInOrder(owner);

  const newDevice = await startDevice(ownerSession);
  await newDevice.waitUntilSynced();
  expect(await getChildren(newDevice.database, rootId)).toMatchObject([
    ...items,
    { title: 'Queued' },
  ]);
});

test('two devices of an owner upload a lost list once', async () => {
  const restoreBackup = await createBackup();
  const { owner, ownerSession, rootId } = await createSharedList({ items: ['Milk', 'Eggs'] });
  const secondDevice = await startDevice(ownerSession);
  await secondDevice.waitUntilSynced();

  await restoreBackup();
  await syncInOrder(owner, secondDevice);

  expect(await getChildTitles(secondDevice, rootId)).toEqual(['Milk', 'Eggs']);
});

test("an owner's second device keeps its queued edit of a lost list that the first has uploaded", async () => {
  const restoreBackup = await createBackup();
  const { owner, ownerSession, rootId, ids } = await createSharedList({ items: ['Milk'] });
  const secondDevice = await startDevice(ownerSession);
  await secondDevice.waitUntilSynced();
  secondDevice.network.setOnline(false);
  await executeOperation(secondDevice, rootId, 'updateItem', {
    itemId: ids.Milk,
    title: 'Oat milk',
  });

  await restoreBackup();
  await syncInOrder(owner);
  await syncInOrder(secondDevice, owner);

  expect(await getChildTitles(owner, rootId)).toEqual(['Oat milk']);
});

test('an owner uploads a link between two lost lists', async () => {
  const restoreBackup = await createBackup();
  const { owner, rootId, ids } = await createSharedList({ items: ['Shelf'] });
  const tools = await createTestList(owner, { items: ['Drill'] });
  await executeOperation(owner, rootId, 'createLink', {
    fromId: ids.Shelf,
    toId: tools.ids.Drill,
    toRootId: tools.rootId,
    kind: 'uses',
  });
  await owner.waitUntilSynced();

  await restoreBackup();
  await syncInOrder(owner);

  const links = await getServer()
    .database.selectFrom('link')
    .select('toId')
    .where('rootId', '=', rootId)
    .execute();
  expect(links).toEqual([{ toId: tools.ids.Drill }]);
});

test("an owner's second device adds the items that the first did not upload with a lost list", async () => {
  const restoreBackup = await createBackup();
  const { owner, ownerSession, rootId } = await createSharedList({ items: ['Milk'] });
  const secondDevice = await startDevice(ownerSession);
  await secondDevice.waitUntilSynced();
  owner.network.setOnline(false);
  await addItem(secondDevice, rootId, 'Eggs');
  await secondDevice.waitUntilSynced();
  secondDevice.network.setOnline(false);

  await restoreBackup();
  await syncInOrder(owner);
  await syncInOrder(secondDevice, owner);

  expect(await getChildTitles(owner, rootId)).toEqual(['Milk', 'Eggs']);
});
