import { getItemLinks } from '@planner/client/queries/links';
import { createTestList, executeOperation } from '../support/list-builder';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 06: a dependency that closes a cycle is refused and not saved', async () => {
  const { driver, device } = check;
  const { rootId, ids } = await createTestList(device, { title: 'Plan', items: ['A', 'B'] });
  const link = { fromId: ids.A!, toId: ids.B!, toRootId: rootId, kind: 'dependsOn' } as const;
  await executeOperation(device, rootId, 'createLink', link);
  await check.openList('Plan');
  await driver.tap(`outline.row.${ids.B}.open`);
  await driver.tap('item.details');
  await driver.tap('links.dependencies.add');

  await driver.tap('add-link.result.A');

  await driver.expectText('Creates a loop');
  await driver.expectDisabled('add-link.confirm');
  await driver.tap('add-link.cancel');
  await driver.expectElement('links.incoming.dependsOn.A');
  await driver.expectNoElement('links.outgoing.dependsOn.A');
  await device.waitUntilSynced();
  expect(await getItemLinks(device.database, [ids.B!])).toMatchObject([link]);
});
