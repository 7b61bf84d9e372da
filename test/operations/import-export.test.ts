import { importAsNewLists, importUnderItem } from '@planner/client/commands/import-lists';
import { deleteInsertions } from '@planner/client/commands/insert-content';
import { getAttributeDefs } from '@planner/client/queries/attribute-defs';
import { getBackupLists, getExportDocument } from '@planner/client/queries/export-content';
import { getLists } from '@planner/client/queries/lists';
import type { PlannerClient } from '@planner/client/types';
import { writeBackup } from '@planner/core/export/write-backup';
import { MAX_IMPORT_FILE_BYTES, MAX_NOTES_LENGTH } from '@planner/core/limits';
import type { ImportedList } from '@planner/core/import/types';
import { importText, summarizeItems } from '../support/import-results';
import { createTestList, executeOperation, getChildTitles } from '../support/list-builder';
import { createOfflineClient } from '../support/offline-client';

const CSV_LINES = ['Level,Item,Qty,Aisle', '1,Dairy,,', '2,Milk,2,4'];

let client: PlannerClient;
let otherClient: PlannerClient;

beforeEach(async () => {
  client = await createOfflineClient();
  otherClient = await createOfflineClient();
});

afterEach(() => Promise.all([client.close(), otherClient.close()]));

async function importIntoShoppingList() {
  const { rootId } = await createTestList(client, { template: 'shopping', items: ['Bread'] });
  const existingDefs = await getAttributeDefs(client.database, rootId);
  const { lists } = await importText('a.csv', CSV_LINES, { existingDefs });
  const receipt = await importUnderItem(client, lists[0]!, { id: rootId, rootId });
  if (receipt.status === 'rejected') throw new Error(`the import was rejected: ${receipt.code}`);
  return { rootId, receipt };
}

async function copyBackupToOtherClient(): Promise<ImportedList[]> {
  const json = await writeBackup(await getBackupLists(client.database), new Date(0));
  await importAsNewLists(otherClient, (await importText('a.json', json)).lists);
  return getBackupLists(otherClient.database);
}

test('importUnderItem appends items and reuses the definitions of the list', async () => {
  const { rootId } = await importIntoShoppingList();
  const { content } = (await getExportDocument(client.database, { id: rootId, rootId }))!;
  expect(content.attributeDefs.map((def) => def.name)).toEqual(['Aisle', 'Category', 'Quantity']);
  expect(summarizeItems(content)).toMatchObject([
    { depth: 1, title: 'Bread' },
    { depth: 1, title: 'Dairy' },
    { depth: 2, title: 'Milk', values: { Quantity: 2, Aisle: '4' } },
  ]);
});

test('deleteInsertions deletes only the imported items', async () => {
  const { rootId, receipt } = await importIntoShoppingList();
  await deleteInsertions(client, receipt.insertions);
  expect(await getChildTitles(client, rootId)).toEqual(['Bread']);
});

test('importAsNewLists reports increasing progress up to 1', async () => {
  const { lists } = await importText('a.txt', 'Item\n'.repeat(600));
  const fractions: number[] = [];
  await importAsNewLists(client, lists, (fraction) => fractions.push(fraction));
  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual([...fractions.slice(0, -1).sort(), 1]);
});

test('importAsNewLists leaves no list after a later one is rejected', async () => {
  const list = (await importText('a.csv', CSV_LINES)).lists[0]!;
  await importAsNewLists(client, [list, { ...list, title: '' }]);
  expect(await getLists(client.database)).toEqual([]);
});

test('a backup above MAX_IMPORT_FILE_BYTES can be read', async () => {
  const itemCount = Math.ceil(MAX_IMPORT_FILE_BYTES / MAX_NOTES_LENGTH);
  const { lists } = await importText('a.txt', 'Item\n'.repeat(itemCount));
  for (const item of lists[0]!.content.items) item.notes = 'a'.repeat(MAX_NOTES_LENGTH);

  const backup = await importText('a.json', await writeBackup(lists, new Date(0)));

  expect(backup.lists[0]?.content.items).toHaveLength(itemCount);
});

test('getExportDocument includes the top item of a subtree', async () => {
  const items = [{ title: 'Shelf', children: ['Screw'] }, 'Oil'];
  const { rootId, ids } = await createTestList(client, { items });
  const document = await getExportDocument(client.database, { id: ids.Shelf!, rootId });
  expect(document?.content.items.map((item) => item.title)).toEqual(['Shelf', 'Screw']);
});

test('a backup restores the template, notes, checked states and values', async () => {
  const child = { title: 'Screw', checked: true, notes: 'Brass', values: { 'price-EUR': 0.1 } };
  const items = [{ title: 'Shelf', children: [child] }];
  const { rootId } = await createTestList(client, { title: 'Shed', template: 'bom', items });
  await executeOperation(client, rootId, 'updateItem', { itemId: rootId, notes: 'By June' });

  const [list] = await copyBackupToOtherClient();

  expect(list).toMatchObject({ title: 'Shed', notes: 'By June', template: 'bom' });
  expect(list?.content.items).toMatchObject([{ title: 'Shelf' }, child]);
});

test('a backup restores a link across lists', async () => {
  const tools = await createTestList(client, { title: 'Tools', items: ['Saw'] });
  const shed = await createTestList(client, { title: 'Shed', items: ['Cut'] });
  const link = { fromId: shed.ids.Cut!, toId: tools.ids.Saw!, toRootId: tools.rootId };
  await executeOperation(client, shed.rootId, 'createLink', { ...link, kind: 'uses' });

  const lists = await copyBackupToOtherClient();

  const newTools = lists.find((list) => list.title === 'Tools')!;
  const newShed = lists.find((list) => list.title === 'Shed')!;
  expect(newShed.content.links).toEqual([
    {
      fromId: newShed.content.items[0]?.id,
      toId: newTools.content.items[0]?.id,
      toRootId: newTools.id,
      kind: 'uses',
    },
  ]);
});
