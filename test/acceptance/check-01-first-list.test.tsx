import { getAttributeDefs } from '@planner/client/queries/attribute-defs';
import { getLists } from '@planner/client/queries/lists';
import { waitUntil } from '../support/wait-until';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 01: a new Shopping list opens and has aisle, category and quantity attributes', async () => {
  const { driver, device } = check;
  await check.signIn();
  await driver.expectElement('home.empty');

  await driver.tap('home.empty.create');
  await driver.typeText('new-list.title', 'Weekly');
  await driver.tap('new-list.template.shopping');
  await driver.tap('new-list.confirm');

  await check.expectOpenItem('Weekly');
  const { rootId } = await waitUntil('the list to reach the second device', async () =>
    (await getLists(device.database)).at(0),
  );
  const attributeDefs = await getAttributeDefs(device.database, rootId);
  expect(attributeDefs.map(({ name }) => name)).toEqual(['Aisle', 'Category', 'Quantity']);
});
