import { getChildren } from '@planner/client/queries/items';
import { createTestList } from '../support/list-builder';
import { waitUntil } from '../support/wait-until';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 10: a second device has the same order after two "Bolt" siblings are reordered', async () => {
  const { driver, device } = check;
  const { rootId } = await createTestList(device, { title: 'Parts', items: ['Bolt', 'Bolt'] });
  const getChildIds = async () => (await getChildren(device.database, rootId)).map(({ id }) => id);
  const [firstId, secondId] = await getChildIds();
  await check.openList('Parts');

  await driver.longPress(`outline.row.${secondId}.open`);
  await driver.tap('selection.more');
  await driver.tap('selection-menu.up');

  await waitUntil(
    'the move to reach the second device',
    async () => (await getChildIds())[0] !== firstId,
  );
  expect(await getChildIds()).toEqual([secondId, firstId]);
});
