import { getItem } from '@planner/client/queries/items';
import { getUnsyncedTexts } from '@planner/client/queries/unsynced-texts';
import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { purgeExpiredData } from '@planner/server/sync/purge';
import { executeOperation, getChildTitles } from '../support/list-builder';
import { setUpSyncTests, syncInOrder } from '../sync/sync-fixture';

const { getServer, createSharedList } = setUpSyncTests();

/** The editor is offline with an edit of each item, while Shed is deleted and purged. */
async function returnAfterPurge() {
  const sharedList = await createSharedList({ items: ['Shed', 'Fence'] });
  const { owner, editor, rootId, ids } = sharedList;
  editor.network.setOnline(false);
  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Shed, title: 'Red shed' });
  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Fence, title: 'Red fence' });
  await executeOperation(owner, rootId, 'deleteItems', { itemIds: [ids.Shed] });
  await owner.waitUntilSynced();

  const { database, getEventHub } = getServer();
  const now = new Date(Date.now() + (TRASH_RETENTION_DAYS + 1) * 24 * 60 * 60 * 1000);
  await purgeExpiredData({ database, eventHub: getEventHub() }, now);
  await syncInOrder(editor, owner);
  return sharedList;
}

test('applies the queued edit of an item that was not purged', async () => {
  const { owner, rootId } = await returnAfterPurge();

  expect(await getChildTitles(owner, rootId)).toEqual(['Red fence']);
});

test('keeps the text of a queued edit of a purged item', async () => {
  const { editor } = await returnAfterPurge();

  expect(await getUnsyncedTexts(editor.database)).toMatchObject([{ text: 'Red shed' }]);
});

test.each(['owner', 'editor'])("removes the purged item from the %s's device", async (role) => {
  const sharedList = await returnAfterPurge();

  expect(await getItem(sharedList[role].database, sharedList.ids.Shed)).toBeNull();
});
