import { createShoppingList } from '@planner/client/commands/create-shopping-list';
import { duplicateItems, duplicateList } from '@planner/client/commands/duplicate';
import { importAsNewLists, importUnderItem } from '@planner/client/commands/import-lists';
import { deleteInsertions } from '@planner/client/commands/insert-content';
import { addPastedContent } from '@planner/client/commands/quick-add';
import { copyItems } from '@planner/client/commands/transfer-items';
import { getUnfinishedInsertions } from '@planner/client/commands/unfinished-insertions';
import { getListContent } from '@planner/client/queries/list-content';
import { getLists } from '@planner/client/queries/lists';
import { setPreference } from '@planner/client/queries/preferences';
import type { PlannerClient } from '@planner/client/types';
import { computeRollup } from '@planner/core/rollup/compute-rollup';
import { createTestList, getChildTitles } from '../support/list-builder';
import { createOfflineClient } from '../support/offline-client';

/** More than one `createItems` operation holds. */
const PART_COUNT = 300;

async function createSource() {
  const client = await createOfflineClient();
  const children = Array.from({ length: PART_COUNT }, (_, index) => `Part ${index}`);
  const { rootId, ids } = await createTestList(client, { items: [{ title: 'Shed', children }] });
  const itemIds = [ids.Shed];
  const content = await getListContent(client.database, rootId, itemIds);
  const list = { id: 'list', title: 'Shed', notes: '', template: 'blank', values: {}, content };
  return { client, rootId, itemIds, content, list, target: { id: rootId, rootId } };
}

type Source = Awaited<ReturnType<typeof createSource>>;

const COMMANDS: Record<string, (source: Source) => Promise<unknown>> = {
  importAsNewLists: ({ client, list }) => importAsNewLists(client, [list]),
  importUnderItem: ({ client, list, target }) => importUnderItem(client, list, target),
  duplicateItems: ({ client, rootId, itemIds }) => duplicateItems(client, rootId, itemIds),
  duplicateList: ({ client, rootId }) => duplicateList(client, rootId),
  copyItems: ({ client, rootId, itemIds, target }) =>
    copyItems(client, { rootId, itemIds, target }),
  addPastedContent({ client, rootId, content }) {
    const destination = { rootId, parentId: rootId, position: 'last', reusesValues: false };
    return addPastedContent(client, destination, content, 'en');
  },
  async createShoppingList({ client, itemIds, content }) {
    const rollup = await computeRollup(content, { topItemId: itemIds[0] });
    return createShoppingList(client, { title: 'Shopping', rollup, currencyCode: 'EUR' });
  },
};

function interruptSecondChunk(client: PlannerClient): PlannerClient {
  let chunkCount = 0;
  return {
    ...client,
    executeOperations(rootId, operations) {
      if (operations[0]?.name === 'createItems') chunkCount += 1;
      if (chunkCount === 2) throw new Error('interrupted');
      return client.executeOperations(rootId, operations);
    },
  };
}

describe.each(Object.entries(COMMANDS))('%s', (_name, runCommand) => {
  test('leaves no record when it finishes', async () => {
    const source = await createSource();

    await runCommand(source);

    expect((await getUnfinishedInsertions(source.client.database)).keys).toEqual([]);
  });

  test('records exactly what it stored before an interruption', async () => {
    const { client, ...source } = await createSource();
    const command = runCommand({ ...source, client: interruptSecondChunk(client) });
    await expect(command).rejects.toThrow('interrupted');

    await deleteInsertions(client, (await getUnfinishedInsertions(client.database)).insertions);

    expect(await getLists(client.database)).toMatchObject([{ itemCount: PART_COUNT + 1 }]);
  });
});

test('a record without an action is that of an import', async () => {
  const { client, rootId, itemIds } = await createSource();
  const insertion = { rootId, topItemIds: itemIds };
  await setPreference(client.database, 'unfinishedImport.1', insertion, rootId);

  expect(await getUnfinishedInsertions(client.database)).toMatchObject({
    action: 'import',
    insertions: [insertion],
  });
});

test('duplicateItems leaves no copy after a later item is rejected', async () => {
  const { client, rootId, itemIds } = await createSource();

  await duplicateItems(client, rootId, [...itemIds, 'missing']);

  expect(await getChildTitles(client, rootId)).toEqual(['Shed']);
});
