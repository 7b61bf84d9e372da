import { ApiError, NetworkError } from '@planner/client/api/errors';
import { getItem } from '@planner/client/queries/items';
import { getLists } from '@planner/client/queries/lists';
import { generateId } from '@planner/core/model/ids';
import { addItem, createTestList, executeOperation, getChildTitles } from '../support/list-builder';
import { waitUntil } from '../support/wait-until';
import { setUpSyncTests, syncInOrder } from './sync-fixture';

const { getServer, startDevice, createSharedList } = setUpSyncTests();

function checkItem(device, rootId, itemId) {
  return executeOperation(device, rootId, 'setChecked', { itemIds: [itemId], checked: true });
}

/** Records how many items are checked after each change on the device. */
function recordCheckedCounts(device) {
  const reads = [];
  device.events.on('dataChange', () => reads.push(getLists(device.database)));
  return async () => (await Promise.all(reads)).map(([list]) => list.checkedCount);
}

function rejectOffline() {
  return Promise.reject(new NetworkError('the test blocks this request'));
}

test('sends items added offline in their order', async () => {
  const { owner, editor, rootId } = await createSharedList();
  owner.network.setOnline(false);
  for (const title of ['Milk', 'Eggs', 'Bread']) await addItem(owner, rootId, title);

  await syncInOrder(owner, editor);

  expect(await getChildTitles(editor, rootId)).toEqual(['Milk', 'Eggs', 'Bread']);
});

test('keeps pending checks when a remote change arrives before the push', async () => {
  const { owner, editor, rootId, ids } = await createSharedList({ items: ['A', 'B'] });
  owner.network.interceptors.pushOperations = rejectOffline;
  await checkItem(owner, rootId, ids.A);
  await checkItem(owner, rootId, ids.B);
  const getCheckedCounts = recordCheckedCounts(owner);

  await addItem(editor, rootId, 'C');
  await waitUntil('C arrives', async () => (await getChildTitles(owner, rootId)).includes('C'));
  owner.network.interceptors = {};
  await owner.waitUntilSynced();

  expect(new Set(await getCheckedCounts())).toEqual(new Set([2]));
});

test('keeps checks made while an earlier request is in flight', async () => {
  const { owner, rootId, ids } = await createSharedList({ items: ['A', 'B', 'C'] });
  const responseGate = Promise.withResolvers();
  owner.network.interceptors.pushOperations = (sendRequest) =>
    sendRequest().finally(() => responseGate.promise);
  for (const title of ['A', 'B', 'C']) await checkItem(owner, rootId, ids[title]);
  const getCheckedCounts = recordCheckedCounts(owner);

  responseGate.resolve();
  await owner.waitUntilSynced();

  expect(new Set(await getCheckedCounts())).toEqual(new Set([3]));
});

test('applies an operation once, without a notice, when its response is lost', async () => {
  const items = [{ title: 'Glue', values: { quantity: 6 } }];
  const { owner, editor, rootId, ids } = await createSharedList({ template: 'shopping', items });
  owner.network.interceptors.pushOperations = (sendRequest) => {
    owner.network.interceptors = {};
    return sendRequest().then(rejectOffline);
  };

  await executeOperation(owner, rootId, 'changeCheckedQuantity', { itemId: ids.Glue, delta: 1 });
  await syncInOrder(owner, editor);

  expect((await getItem(editor.database, ids.Glue)).checkedQuantity).toBe(1);
  expect(owner.notices).toEqual([]);
});

test('keeps a list created offline when GET /lists answers before the push', async () => {
  const device = await startDevice(await getServer().createTestUser());
  device.network.interceptors.pushOperations = rejectOffline;
  device.network.setOnline(false);
  await createTestList(device, { title: 'Offline list' });

  device.network.setOnline(true);
  await waitUntil('the lists are fetched', () => device.getSyncStatus().hasFetchedLists);
  device.network.interceptors = {};
  await device.waitUntilSynced();

  expect((await getLists(device.database)).map((list) => list.title)).toEqual(['Offline list']);
});

test('sends a link after the list that holds its target', async () => {
  const { owner, rootId, ids } = await createSharedList({ items: ['Shelf'] });
  owner.network.setOnline(false);
  await addItem(owner, rootId, 'Board');
  const tools = await createTestList(owner, { items: ['Drill'] });
  await executeOperation(owner, rootId, 'createLink', {
    fromId: ids.Shelf,
    toId: tools.ids.Drill,
    toRootId: tools.rootId,
    kind: 'uses',
  });

  await syncInOrder(owner);

  expect(await owner.database.selectFrom('link').select('toId').execute()).toEqual([
    { toId: tools.ids.Drill },
  ]);
});

test('syncs other lists while the server keeps failing on one', async () => {
  const { owner, editor, rootId } = await createSharedList();
  const failure = new ApiError(500, { code: 'internal', message: 'Internal error' });
  owner.network.interceptors.pushOperations = (sendRequest, request) =>
    request.rootId === rootId ? sendRequest() : Promise.reject(failure);
  await createTestList(owner);

  await addItem(owner, rootId, 'Milk');

  await waitUntil('Milk arrives', async () => (await getChildTitles(editor, rootId)).length > 0);
  expect(owner.getSyncStatus().pendingOperationCount).toBeGreaterThan(0);
});

test('keeps a new row once failed pushes have set the status to offline', async () => {
  const { owner, rootId } = await createSharedList({ items: ['Cached'] });
  owner.network.interceptors.pushOperations = rejectOffline;

  await addItem(owner, rootId, 'New');

  await waitUntil('the status is offline', () => owner.getSyncStatus().connection === 'offline');
  expect(await getChildTitles(owner, rootId)).toEqual(['Cached', 'New']);
});

test('pulls a change whose event was lost when sync is requested', async () => {
  const { owner, editor, rootId } = await createSharedList();
  owner.network.shouldDropMessage = () => true;
  await addItem(editor, rootId, 'Milk');
  await editor.waitUntilSynced();

  owner.requestSync();
  await owner.waitUntilSynced();

  expect(await getChildTitles(owner, rootId)).toEqual(['Milk']);
});

test('downloads a list of several pages in order', async () => {
  const titles = Array.from({ length: 5_000 }, (_, index) => `Item ${index}`);

  const { editor, rootId } = await createSharedList({ items: titles });

  expect(await getChildTitles(editor, rootId)).toEqual(titles);
});

test('sends a link once a pull shows that its target arrived', async () => {
  const { owner, rootId, ids } = await createSharedList({ items: ['Shelf'] });
  const tools = await createTestList(owner);
  await owner.waitUntilSynced();
  const responseGate = Promise.withResolvers();
  owner.network.interceptors.pushOperations = (sendRequest, request) =>
    request.rootId === rootId
      ? sendRequest()
      : sendRequest()
          .then(() => responseGate.promise)
          .then(rejectOffline);
  const drill = { id: generateId(), parentId: tools.rootId, title: 'Drill' };
  await executeOperation(owner, tools.rootId, 'createItems', { items: [drill] });
  await executeOperation(owner, rootId, 'createLink', {
    fromId: ids.Shelf,
    toId: drill.id,
    toRootId: tools.rootId,
    kind: 'uses',
  });

  responseGate.resolve();
  await owner.waitUntilSynced();

  expect(owner.notices).toEqual([]);
});

describe('isConfirmation', () => {
  function recordConfirmationFlags(device) {
    const flags = [];
    device.events.on('dataChange', ({ isConfirmation = false }) => flags.push(isConfirmation));
    return flags;
  }

  test('is set for the server result of an accepted edit, and not for the edit', async () => {
    const { owner, rootId, ids } = await createSharedList({ items: ['A'] });
    const flags = recordConfirmationFlags(owner);

    await checkItem(owner, rootId, ids.A);
    await owner.waitUntilSynced();

    expect(flags).toEqual([false, true]);
  });

  test('is not set if the batch also has a rejected edit', async () => {
    const { owner, rootId, ids } = await createSharedList({ items: ['A', 'B'] });
    owner.network.interceptors.pushOperations = async (sendRequest) => {
      const response = await sendRequest();
      const [accepted, { operationId }] = response.results;
      return {
        ...response,
        results: [accepted, { operationId, status: 'rejected', code: 'invalid' }],
      };
    };
    const flags = recordConfirmationFlags(owner);

    await owner.executeOperations(
      rootId,
      [ids.A, ids.B].map((itemId) => ({
        name: 'setChecked',
        args: { itemIds: [itemId], checked: true },
      })),
    );
    await owner.waitUntilSynced();

    expect(flags).toEqual([false, false]);
  });
});
