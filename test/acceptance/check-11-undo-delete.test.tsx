import { getListContent } from '@planner/client/queries/list-content';
import { getList } from '@planner/client/queries/lists';
import { createTestList } from '../support/list-builder';
import { waitUntil } from '../support/wait-until';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

function waitForItemCount(rootId: string, expectedCount: number): Promise<boolean> {
  return waitUntil(`the second device to have ${expectedCount} items`, async () => {
    return (await getList(check.device.database, rootId))?.itemCount === expectedCount;
  });
}

test('check 11: Undo restores a deleted subtree in full', async () => {
  const { driver, device } = check;
  const shed = { title: 'Shed', children: ['Door', { title: 'Roof', children: ['Felt'] }] };
  const { rootId, ids } = await createTestList(device, { title: 'Garden', items: [shed, 'Gate'] });
  const expectedContent = await getListContent(device.database, rootId, [rootId]);
  await check.openList('Garden');
  await driver.longPress(`outline.row.${ids.Shed}.open`);
  await driver.tap('action-bar.delete');
  await driver.expectText('Deleted “Shed” and 3 items');
  await waitForItemCount(rootId, 1);

  await driver.tap('toast.action');

  await driver.expectElement(`outline.row.${ids.Shed}`);
  await waitForItemCount(rootId, 5);
  expect(await getListContent(device.database, rootId, [rootId])).toEqual(expectedContent);
});
