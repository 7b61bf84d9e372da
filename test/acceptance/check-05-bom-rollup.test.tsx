import { createTestList } from '../support/list-builder';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 05: the rollup of 2 shelves with 4 screws at 0.10 EUR shows 8 units and 0.80 EUR', async () => {
  const { driver, device } = check;
  const screw = { title: 'Screw', values: { quantity: 4, 'price-EUR': 0.1 } };
  const shelf = { title: 'Shelf', values: { quantity: 2 }, children: [screw] };
  await createTestList(device, { title: 'Bookcase', template: 'bom', items: [shelf] });
  await check.openList('Bookcase');

  await driver.tap('item.view.totals');

  await driver.expectText('8', { within: 'totals.part.Screw' });
  await driver.expectText('€0.80', { within: 'totals.part.Screw' });
});
