import { getListContent } from '@planner/client/queries/list-content';
import { createTestList } from '../support/list-builder';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 03: moving A into its child B is rejected and changes nothing', async () => {
  const { driver, device } = check;
  const items = [{ title: 'A', children: ['B'] }];
  const { rootId, ids } = await createTestList(device, { title: 'Plan', items });
  const expectedContent = await getListContent(device.database, rootId, [rootId]);
  await check.openList('Plan');
  await driver.longPress(`outline.row.${ids.A}.open`);
  await driver.tap('action-bar.move');
  await driver.tap('move.expand.A');
  await driver.tap('move.node.B');

  await driver.tap('move.confirm');

  await driver.expectText("Can't move into itself");
  await driver.expectElement('move.node.B');
  await device.waitUntilSynced();
  expect(await getListContent(device.database, rootId, [rootId])).toEqual(expectedContent);
});
