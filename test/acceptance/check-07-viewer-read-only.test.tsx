import { createTestList, getChildTitles } from '../support/list-builder';
import { createTestApis } from '../support/test-apis';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 07: the title field is disabled for a viewer and the title is unchanged', async () => {
  const { driver, server, session } = check;
  const owner = await server.createTestUser();
  const ownerDevice = await check.startDevice(owner);
  const { rootId, ids } = await createTestList(ownerDevice, { title: 'Weekly', items: ['Milk'] });
  await ownerDevice.waitUntilSynced();
  await createTestApis(server).createShare(owner.token, rootId, {
    email: session.user.email,
    role: 'view',
  });
  await check.openList('Weekly');
  await driver.tap(`outline.row.${ids.Milk}.open`);
  await check.expectOpenItem('Milk');

  await driver.tap('item.details');

  await driver.expectDisabled('details.title');
  await driver.expectFieldValue('details.title', 'Milk');
  expect(await getChildTitles(ownerDevice, rootId)).toEqual(['Milk']);
});
