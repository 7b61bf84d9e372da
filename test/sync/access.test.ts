import { NetworkError } from '@planner/client/api/errors';
import { NetworkError } from '@planner/client/api/errors';
import { getList } from '@planner/client/queries/lists';
import { getUnsyncedTexts } from '@planner/client/queries/unsynced-texts';
import { createTestList, executeOperation, getChildTitles } from '../support/list-builder';
import { waitUntil } from '../support/wait-until';
import { setUpSyncTests, syncInOrder } from './sync-fixture';

const { getServer, createSharedList } = setUpSyncTests();

async function createListWithOfflineEdit() {
  const sharedList = await createSharedList({ title: 'Weekly', items: ['Milk'] });
  const { editor, rootId, ids } = sharedList;
  editor.network.setOnline(false);
  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });
  return sharedList;
}

async function createListWithPrivateLink() {
  const sharedList = await createSharedList({ items: ['Shelf'] });
  const { owner, editor, rootId, ids } = sharedList;
  const tools = await createTestList(owner, { items: ['Drill'] });
  await executeOperation(owner, rootId, 'createLink', {
    fromId: ids.Shelf,
    toId: tools.ids.Drill,
    toRootId: tools.rootId,
    kind: 'uses',
  });
  await syncInOrder(owner, editor);
  return {
    editor,
    tools,
    getEditorLinks: () => editor.database.selectFrom('link').select('toId').execute(),
  };
}

test('rolls back the edit of an editor who became a viewer', async () => {
  const { editor, rootId } = await createListWithOfflineEdit();
  await getServer().grantShare(rootId, editor.user.id, 'view');

  await syncInOrder(editor);

  expect(await getChildTitles(editor, rootId)).toEqual(['Milk']);
  expect(editor.notices).toMatchObject([{ type: 'operationsRejected', code: 'forbidden' }]);
});

test('keeps the text of an edit to a revoked list', async () => {
  const { editor, rootId } = await createListWithOfflineEdit();
  await getServer().revokeShare(rootId, editor.user.id);

  await syncInOrder(editor);

  expect(await getUnsyncedTexts(editor.database)).toMatchObject([
    { listTitle: 'Weekly', text: 'Oat milk' },
  ]);
});

test('removes every row of a revoked list', async () => {
  const items = [{ title: 'Milk', values: { quantity: 2 } }];
  const { editor, rootId } = await createSharedList({ template: 'shopping', items });

  await getServer().revokeShare(rootId, editor.user.id);
  await editor.waitUntilSynced();

  for (const table of ['list', 'item', 'attributeDef', 'attributeValue']) {
    expect(await editor.database.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test("removes a list from the editor's device when the owner deletes it", async () => {
  const { owner, editor, rootId } = await createSharedList();

  await executeOperation(owner, rootId, 'deleteItems', { itemIds: [rootId] });
  await syncInOrder(owner, editor);

  expect(await getList(editor.database, rootId)).toBeNull();
});

test('does not send a link whose target the user cannot view', async () => {
  const { getEditorLinks } = await createListWithPrivateLink();

  expect(await getEditorLinks()).toEqual([]);
});

test('sends a link once the user can view its target', async () => {
  const { editor, tools, getEditorLinks } = await createListWithPrivateLink();

  await getServer().grantShare(tools.rootId, editor.user.id, 'view');

  const link = await waitUntil('the link arrives', async () => (await getEditorLinks())[0]);
  expect(link).toEqual({ toId: tools.ids.Drill });
});

test('removes a link that arrived live once the user loses its target', async () => {
  const { owner, editor, rootId, ids } = await createSharedList({ items: ['Shelf'] });
  const tools = await createTestList(owner, { items: ['Drill'] });
  await owner.waitUntilSynced();
  await getServer().grantShare(tools.rootId, editor.user.id, 'view');
  await editor.waitUntilSynced();
  await executeOperation(editor, rootId, 'createLink', {
    fromId: ids.Shelf,
    toId: tools.ids.Drill,
    toRootId: tools.rootId,
    kind: 'uses',
  });
  await editor.waitUntilSynced();

  await getServer().revokeShare(tools.rootId, editor.user.id);

  await waitUntil('the link is removed', async () => {
    const links = await editor.database.selectFrom('link').select('id').execute();
    return links.length === 0;
  });
});

test('ignores a page that was requested before the list was revoked and shared again', async () => {
  const { owner, editor } = await createSharedList();
  const { rootId, ids } = await createTestList(owner, { items: ['Milk'] });
  await owner.waitUntilSynced();
  const pageRead = Promise.withResolvers();
  const responseGate = Promise.withResolvers();
  editor.network.interceptors.pullRows = async (sendRequest, request) => {
    const page = await sendRequest();
    if (request.rootId !== rootId) return page;
    editor.network.interceptors = {};
    pageRead.resolve();
    return responseGate.promise.then(() => page);
  };
  await getServer().grantShare(rootId, editor.user.id, 'view');
  await pageRead.promise;
  await getServer().revokeShare(rootId, editor.user.id);
  await editor.waitUntilSynced();
  await executeOperation(owner, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });
  await owner.waitUntilSynced();
  await getServer().grantShare(rootId, editor.user.id, 'view');
  await editor.waitUntilSynced();

  responseGate.resolve();
  await editor.waitUntilSynced();

  expect(await getChildTitles(editor, rootId)).toEqual(['Oat milk']);
});

test('gives no notice for a revoked list that the user never saw', async () => {
  const { owner, editor } = await createSharedList();
  const { rootId } = await createTestList(owner);
  await owner.waitUntilSynced();
  const pullStart = Promise.withResolvers();
  editor.network.interceptors.pullRows = () => {
    pullStart.resolve();
    return Promise.reject(new NetworkError('the test blocks this request'));
  };
  await getServer().grantShare(rootId, editor.user.id, 'view');
  await pullStart.promise;

  await getServer().revokeShare(rootId, editor.user.id);
  await editor.waitUntilSynced();

  expect(editor.notices).toEqual([]);
});

test('drains an accepted operation whose response and revocation event were both lost', async () => {
  const { editor, rootId, ids } = await createSharedList({ items: ['Milk'] });
  editor.network.shouldDropMessage = () => true;
  editor.network.interceptors.pushOperations = async (sendRequest) => {
    editor.network.interceptors = {};
    await sendRequest();
    await getServer().revokeShare(rootId, editor.user.id);
    throw new NetworkError('the test loses this response');
  };

  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });

  await waitUntil('the queue is empty', () => editor.getSyncStatus().pendingOperationCount === 0);
  expect(await getUnsyncedTexts(editor.database)).toEqual([]);
});
