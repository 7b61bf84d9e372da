import { createTestList, getChildTitles } from '../support/list-builder';
import { waitUntil } from '../support/wait-until';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

// Not in alphabetical order, so that sorting by title fails the check.
const TITLES = ['Milk', 'Apples', 'Rice'];
// The proxy sends no network event, so the app reconnects at its next retry, within 60 seconds.
const RECONNECT_TIMEOUT_MS = 70_000;

const check = setUpAcceptanceCheck();

test('check 09: 3 items added offline reach the server in the same order', async () => {
  const { driver, device, network } = check;
  const { rootId } = await createTestList(device, { title: 'Weekly' });
  await check.openList('Weekly');
  await driver.expectElement('outline.empty');
  network.setOnline(false);
  for (const title of TITLES) await check.addItem(title);
  await driver.expectElement('sync-banner.offline');
  expect(await getChildTitles(device, rootId)).toEqual([]);

  network.setOnline(true);

  await waitUntil(
    'the items to reach the second device',
    async () => (await getChildTitles(device, rootId)).length === TITLES.length,
    RECONNECT_TIMEOUT_MS,
  );
  expect(await getChildTitles(device, rootId)).toEqual(TITLES);
});
