import { createTestList } from '../support/list-builder';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 04: grouping by aisle shows the buckets "1" and "Ungrouped"', async () => {
  const { driver, device } = check;
  const aisleItems = ['Apples', 'Basil', 'Lemons'].map((title) => ({
    title,
    values: { aisle: '1' },
  }));
  const items = ['Candles', ...aisleItems];
  await createTestList(device, { title: 'Weekly', template: 'shopping', items });
  await check.openList('Weekly');

  await driver.tap('group-by.open');
  await driver.tap('group-by.attribute.aisle');

  await driver.expectText('1', { within: 'outline.group.1' });
  await driver.expectText('3 left', { within: 'outline.group.1' });
  await driver.expectText('Ungrouped', { within: 'outline.group.ungrouped' });
  await driver.expectText('1 left', { within: 'outline.group.ungrouped' });
});
