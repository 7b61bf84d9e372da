import { getChildren } from '@planner/client/queries/items';
import { createTestList, type TestItem } from '../support/list-builder';
import { waitUntil } from '../support/wait-until';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const LEVEL_TITLES = Array.from({ length: 12 }, (_, index) => `Level ${index + 1}`);

const check = setUpAcceptanceCheck();

async function openChild(itemId: string, title: string): Promise<void> {
  await check.driver.tap(`outline.row.${itemId}.open`);
  await check.expectOpenItem(title);
}

test('check 02: the breadcrumb shows all levels after nesting items 12 levels deep', async () => {
  const { driver, device } = check;
  const { rootId } = await createTestList(device, { title: 'Deep' });
  await check.openList('Deep');

  let parentId = rootId;
  for (const title of LEVEL_TITLES) {
    await check.addItem(title);
    const child = await waitUntil(`"${title}" to reach the second device`, async () =>
      (await getChildren(device.database, parentId)).at(0),
    );
    await openChild(child.id, title);
    parentId = child.id;
  }

  for (const title of LEVEL_TITLES) await driver.expectText(title, { within: 'breadcrumb' });
});

test('check 02: each level of the breadcrumb opens its item', async () => {
  const { driver, device } = check;
  const items = LEVEL_TITLES.reduceRight<TestItem[]>(
    (children, title) => [{ title, children }],
    [],
  );
  const { ids } = await createTestList(device, { title: 'Deep', items });
  await check.openList('Deep');
  for (const title of LEVEL_TITLES) await openChild(ids[title]!, title);

  for (const title of LEVEL_TITLES.slice(0, -1).reverse()) {
    await driver.scrollToElement('breadcrumb', `breadcrumb.${ids[title]}`);
    await driver.tap(`breadcrumb.${ids[title]}`);
    await check.expectOpenItem(title);
  }
});
