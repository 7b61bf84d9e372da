import { NetworkError } from '@planner/client/api/errors';
import { getList } from '@planner/client/queries/lists';
import { DOWNLOAD_PAGES_PER_TRANSACTION } from '@planner/client/sync/list-puller';
import { generateId } from '@planner/core/model/ids';
import type { PullRequest } from '@planner/core/protocol/sync';
import { MAX_NOTES_LENGTH } from '@planner/core/limits';
import { MAX_PAGE_BYTES } from '@planner/server/sync/read-page';
import { createProtocolDevice } from '../support/protocol-device';
import { waitUntil } from '../support/wait-until';
import { setUpSyncTests } from './sync-fixture';

const ITEMS_PER_PAGE = Math.ceil(MAX_PAGE_BYTES / MAX_NOTES_LENGTH);
const PAGE_COUNT = DOWNLOAD_PAGES_PER_TRANSACTION + 1;
const ITEM_COUNT = PAGE_COUNT * ITEMS_PER_PAGE;

const { getServer, startDevice } = setUpSyncTests();

/** Starts a device whose first download takes more than one transaction. */
async function startLargeDownload() {
  const session = await getServer().createTestUser();
  const author = createProtocolDevice(getServer().url, session);
  const rootId = await author.createList();
  const fields = { parentId: rootId, title: 'Milk', notes: 'x'.repeat(MAX_NOTES_LENGTH) };
  for (let index = 0; index < PAGE_COUNT; index += 1) {
    const items = Array.from({ length: ITEMS_PER_PAGE }, () => ({ id: generateId(), ...fields }));
    await author.push(rootId, { name: 'createItems', args: { items } });
  }
  return { device: await startDevice(session), rootId };
}

test('a download resumes at the failed page and stores every item', async () => {
  const { device, rootId } = await startLargeDownload();
  const pageTokens: (string | undefined)[] = [];
  device.network.interceptors.pullRows = (sendRequest, request) => {
    const { pageToken } = request as PullRequest;
    const isRetry = pageTokens.includes(pageToken);
    pageTokens.push(pageToken);
    return isRetry ? sendRequest() : Promise.reject(new NetworkError('the first attempt fails'));
  };

  await device.waitUntilSynced();

  expect(await getList(device.database, rootId)).toMatchObject({ itemCount: ITEM_COUNT });
  expect(pageTokens).toHaveLength(2 * new Set(pageTokens).size);
});

test('downloadProgress rises with each page', async () => {
  const { device } = await startLargeDownload();
  const fractions = new Set<number | null>();
  device.events.on('statusChange', (status) => fractions.add(status.downloadProgress));

  await waitUntil('the download has ended', () => fractions.has(null));

  const percentages = [...fractions].map((fraction) => fraction && Math.round(fraction * 10) * 10);
  expect(percentages).toEqual([0, 20, 40, 60, 80, 100, null]);
});
