import { ApiError, NetworkError } from '@planner/client/api/errors';
import { getLists } from '@planner/client/queries/lists';
import { getUnsyncedTexts } from '@planner/client/queries/unsynced-texts';
import { addItem, createTestList, getChildTitles } from '../support/list-builder';
import { setUpSyncTests, syncInOrder } from './sync-fixture';

const { getServer, startDevice, createSharedList } = setUpSyncTests();

describe.each([400, 413])('a push that the server keeps refusing with %i', (status) => {
  async function pushQueueWithRefusedOperation() {
    const sharedList = await createSharedList();
    const { owner, editor, rootId } = sharedList;
    owner.network.setOnline(false);
    for (const title of ['Milk', 'Refused', 'Eggs']) await addItem(owner, rootId, title);
    const refusal = new ApiError(status, {
      code: 'invalidRequest',
      message: 'Refused',
      field: 'operations',
    });
    owner.network.interceptors.pushOperations = (sendRequest, request) =>
      JSON.stringify(request).includes('Refused') ? Promise.reject(refusal) : sendRequest();
    await syncInOrder(owner, editor);
    return sharedList;
  }

  test('drops only the refused operation', async () => {
    const { owner, editor, rootId } = await pushQueueWithRefusedOperation();

    expect(await getChildTitles(owner, rootId)).toEqual(['Milk', 'Eggs']);
    expect(await getChildTitles(editor, rootId)).toEqual(['Milk', 'Eggs']);
  });

  test('keeps the text of the refused operation', async () => {
    const { owner } = await pushQueueWithRefusedOperation();

    expect(await getUnsyncedTexts(owner.database)).toMatchObject([{ text: 'Refused' }]);
  });
});

test('keeps an operation through 400 responses that name no operation', async () => {
  const { owner, editor, rootId } = await createSharedList();
  let failureCount = 0;
  owner.network.interceptors.pushOperations = () => {
    failureCount += 1;
    if (failureCount === 10) owner.network.interceptors = {};
    return Promise.reject(new ApiError(400, { code: 'invalidRequest', message: 'Truncated' }));
  };

  await addItem(owner, rootId, 'Milk');
  await syncInOrder(owner, editor);

  expect(await getChildTitles(editor, rootId)).toEqual(['Milk']);
});

test('sends a long queue over a connection on which large requests time out', async () => {
  const { owner, editor, rootId } = await createSharedList();
  const titles = Array.from({ length: 30 }, (_, index) => `Item ${index}`);
  owner.network.setOnline(false);
  for (const title of titles) await addItem(owner, rootId, title, 'x'.repeat(5_000));
  owner.network.interceptors.pushOperations = (sendRequest, request) =>
    JSON.stringify(request).length > 100_000
      ? Promise.reject(new NetworkError('the test times this request out'))
      : sendRequest();

  await syncInOrder(owner, editor);

  expect(await getChildTitles(editor, rootId)).toEqual(titles);
});

test('downloads many lists with at most 3 requests at a time', async () => {
  const session = await getServer().createTestUser();
  const firstDevice = await startDevice(session);
  for (let index = 0; index < 12; index += 1) await createTestList(firstDevice);
  await firstDevice.waitUntilSynced();
  let activeCount = 0;
  let maxActiveCount = 0;

  const newDevice = await startDevice(session);
  newDevice.network.interceptors.pullRows = (sendRequest) => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    return sendRequest().finally(() => (activeCount -= 1));
  };
  await newDevice.waitUntilSynced();

  expect(await getLists(newDevice.database)).toHaveLength(12);
  expect(maxActiveCount).toBeLessThanOrEqual(3);
});
