// Usage: npx tsx test/stored-data/create-fixtures.ts format-<number>
// Writes what the current code stores on the server and on a device. It needs pg_dump on PATH.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { updateSearchIndex } from '@planner/client/database/search-index';
import { generateId, getLinkId } from '@planner/core/model/ids';
import type { Operation } from '@planner/core/operations/operation';
import { createTestList, executeOperation } from '../support/list-builder';
import { openSqliteConnection } from '../support/sqlite-connection';
import { createTestApis } from '../support/test-apis';
import { startTestDevice, type TestDevice } from '../support/test-device';
import { startTestServer, type TestServer } from '../support/test-server';
import { syncInOrder } from '../sync/sync-fixture';
import { OWNER_EMAIL } from './fixture-files';

const ITEMS = [
  {
    title: 'Shelf',
    notes: 'Oak\n“quoted” 🪵',
    values: { quantity: 2 },
    children: [{ title: 'Screw', values: { quantity: 0.125, 'price-EUR': 0.1 } }],
  },
  'Oil',
  'Offcut',
];

async function storeData(server: TestServer, databasePath: string): Promise<void> {
  const apis = createTestApis(server);
  const session = await apis.completeSignUp(OWNER_EMAIL);
  const owner = await startTestDevice({
    serverUrl: server.url,
    session,
    connection: openSqliteConnection(databasePath),
  });
  const editor = await startTestDevice({
    serverUrl: server.url,
    session: await server.createTestUser(),
  });
  const { rootId, ids } = await createTestList(owner, {
    title: 'Workbench',
    template: 'bom',
    items: ITEMS,
  });
  const tools = await createTestList(owner, {
    title: 'Tools',
    template: 'brain',
    items: ['Drill'],
  });
  const link = {
    fromId: ids.Shelf,
    toId: tools.ids.Drill,
    toRootId: tools.rootId,
    kind: 'uses',
  } as const;
  await executeOperation(owner, rootId, 'createLink', link);
  const deletion = await executeOperation(owner, rootId, 'deleteItems', { itemIds: [ids.Offcut] });
  await owner.waitUntilSynced();

  const group = await apis.createGroup(session.token, 'Family');
  await apis.addGroupMember(session.token, group.id, editor.user.email);
  await apis.createShare(session.token, rootId, { groupId: group.id, role: 'edit' });
  await apis.createShare(session.token, rootId, { email: 'pending@example.com', role: 'view' });
  await editor.waitUntilSynced();
  await createConflict(owner, editor, rootId, ids.Oil);
  await updateSearchIndex(owner.database);

  owner.network.setOnline(false);
  await createTestList(owner, { title: 'Created offline', items: ['Queued child'] });
  const operations: Operation[] = [
    {
      name: 'createItems',
      args: { items: [{ id: generateId(), parentId: rootId, title: 'Queued' }] },
    },
    { name: 'updateItem', args: { itemId: ids.Shelf, title: 'Top shelf' } },
    { name: 'setChecked', args: { itemIds: [ids.Screw], checked: true } },
    { name: 'changeCheckedQuantity', args: { itemId: ids.Shelf, delta: 1 } },
    { name: 'moveItem', args: { itemId: ids.Oil, parentId: ids.Shelf, position: 'first' } },
    {
      name: 'createAttributeDef',
      args: { id: 'finish', name: 'Finish', type: 'choice', options: ['Matt'] },
    },
    { name: 'setAttributeValue', args: { itemIds: [ids.Oil], defId: 'finish', value: 'Matt' } },
    {
      name: 'changeChoiceOption',
      args: { defId: 'finish', oldOption: 'Matt', newOption: 'Satin' },
    },
    { name: 'updateAttributeDef', args: { defId: 'finish', name: 'Sheen' } },
    { name: 'reorderAttributeDefs', args: { defIds: ['finish'] } },
    { name: 'deleteAttributeDef', args: { defId: 'store' } },
    { name: 'deleteLink', args: { linkId: getLinkId(link.fromId, link.kind, link.toId) } },
    { name: 'createLink', args: { ...link, kind: 'dependsOn' } },
    { name: 'restoreItems', args: { itemIds: [ids.Offcut], deletionId: deletion.operationIds[0] } },
    { name: 'deleteItems', args: { itemIds: [ids.Screw] } },
  ];
  const result = await owner.executeOperations(rootId, operations);
  if (result.status === 'rejected')
    throw new Error(`an operation was rejected with code "${result.code}"`);
  await Promise.all([owner.close(), editor.close()]);
}

async function createConflict(
  owner: TestDevice,
  editor: TestDevice,
  rootId: string,
  itemId: string,
): Promise<void> {
  for (const device of [owner, editor]) device.network.setOnline(false);
  await executeOperation(owner, rootId, 'updateItem', { itemId, notes: 'Linseed' });
  await executeOperation(editor, rootId, 'updateItem', { itemId, notes: 'Tung' });
  await syncInOrder(owner, editor);
}

function dumpDatabase(databaseUrl: string): string {
  const options = [
    '--no-owner',
    '--no-privileges',
    '--column-inserts',
    '--exclude-schema=graphile_worker',
  ];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  // Comments and psql's own commands are left out, so that one query can load the dump.
  return dump.replace(/^(--|\\).*\n/gm, '').replace(/\n{3,}/g, '\n\n');
}

async function main(): Promise<void> {
  const outputDirectory = join(__dirname, process.argv[2]);
  mkdirSync(outputDirectory);
  const server = await startTestServer();
  try {
    await storeData(server, join(outputDirectory, 'device.sqlite'));
    writeFileSync(join(outputDirectory, 'server.sql'), dumpDatabase(server.config.databaseUrl));
  } finally {
    await server.close();
  }
}

void main();
