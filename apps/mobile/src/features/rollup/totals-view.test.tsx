import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createTestList,
  executeOperation,
  type TestItem,
} from '../../../../../test/support/list-builder';
import { pressAsUser } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

const shelf: TestItem = {
  title: 'Shelf',
  values: { quantity: 2 },
  children: [{ title: 'Screw', values: { quantity: 4, 'price-EUR': 0.1, store: 'Market' } }],
};
const leg = { title: 'Leg', values: { quantity: 4, 'price-EUR': 9.5, store: 'Yard' } };

function createBench(items: TestItem[] = [shelf, leg]) {
  return createTestList(app.device, { title: 'Bench', template: 'bom', items });
}

async function renderTotals(items?: TestItem[]) {
  const list = await createBench(items);
  await app.renderSignedIn(`/items/${list.rootId}?view=totals`);
  return list;
}

async function renderTotalsWithDependency() {
  const { rootId, ids } = await createBench();
  const link = { fromId: ids.Shelf!, toId: ids.Leg!, toRootId: rootId };
  await executeOperation(app.device, rootId, 'createLink', { ...link, kind: 'dependsOn' });
  await app.renderSignedIn(`/items/${rootId}?view=totals`);
}

test('marks a part without a price', async () => {
  await renderTotals([leg, 'Oil']);

  expect(await screen.findByTestId('totals.part.Oil.cost')).toHaveTextContent('no price');
});

test('says that the price of an assembly is left out', async () => {
  await renderTotals([{ title: 'Frame', values: { 'price-EUR': 50 }, children: [leg] }]);

  expect(await screen.findByText(/The price of Frame is left out/)).toBeOnTheScreen();
});

test('shows the empty state for an item without children', async () => {
  await renderTotals([]);

  expect(await screen.findByText('Nothing to add up yet')).toBeOnTheScreen();
});

test('pressing a part shows its multiplication', async () => {
  await renderTotals();

  await pressAsUser('totals.part.Screw');

  expect(
    await screen.findByRole('button', { name: 'Shelf, 2 Shelf × 4 Screw, 8' }),
  ).toBeOnTheScreen();
});

test('a store that only one occurrence has is shown on that occurrence', async () => {
  await renderTotals([shelf, 'Screw']);

  await pressAsUser('totals.part.Screw');

  expect(await screen.findByTestId('whereUsed.occurrence.0')).toHaveTextContent(/Market/);
});

test('the build count multiplies the cost', async () => {
  await renderTotals();

  await pressAsUser('totals.buildCount.increment');

  expect(await screen.findByText('€77.60 left')).toBeOnTheScreen();
});

test('groups parts under their stores', async () => {
  await renderTotals();

  await pressAsUser('totals.mode.stores');

  expect(await screen.findByRole('heading', { name: 'Market' })).toBeOnTheScreen();
});

test('updates the cost so far when another device checks a part', async () => {
  const { rootId, ids } = await renderTotals();
  await screen.findByTestId('totals.total');

  await executeOperation(app.device, rootId, 'setChecked', { itemIds: [ids.Leg!], checked: true });

  expect(await screen.findByText('€38.00 so far')).toBeOnTheScreen();
});

test('lists an unmet dependency', async () => {
  await renderTotalsWithDependency();

  expect(await screen.findByTestId('totals.blocked.Shelf')).toHaveTextContent(/Depends on Leg/);
});

test('checking a dependency makes the dependent item ready', async () => {
  await renderTotalsWithDependency();
  await pressAsUser('totals.mode.steps');

  await pressAsUser('totals.ready.Leg.checkbox');

  expect(await screen.findByTestId('totals.ready.Shelf')).toBeOnTheScreen();
});

test('Shop opens a new list of the remaining parts', async () => {
  await renderTotals([shelf, { ...leg, checked: true }]);

  await pressAsUser('totals.shop');

  expect(await screen.findByText('Shopping for Bench')).toBeOnTheScreen();
  expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
});

test("the outline's running total follows a change", async () => {
  const { rootId, ids } = await createBench();
  await app.renderSignedIn(`/items/${rootId}`);
  await screen.findByText('€0.00 of €38.80');

  await executeOperation(app.device, rootId, 'setChecked', { itemIds: [ids.Leg!], checked: true });

  expect(await screen.findByText('€38.00 of €38.80')).toBeOnTheScreen();
});

test('a missing price leads to its field', async () => {
  await renderTotals([leg, 'Oil']);

  await pressAsUser('totals.addPrices');

  expect(await screen.findByLabelText('Price of Oil')).toBeOnTheScreen();
});

test('a part opens one editor for all of its occurrences', async () => {
  await renderTotals([shelf, 'Screw']);
  await pressAsUser('totals.part.Screw');

  await pressAsUser('whereUsed.editAll');

  expect(await screen.findByText('Set for 2 items')).toBeOnTheScreen();
});

test('the missing prices leave out the parts that have one', async () => {
  await renderTotals([leg, 'Oil']);

  await pressAsUser('totals.addPrices');

  await screen.findByLabelText('Price of Oil');
  expect(screen.queryByLabelText('Price of Leg')).toBeNull();
});

test('the empty state leads to the outline', async () => {
  await renderTotals([]);

  await pressAsUser('totals.addItems');

  expect(await screen.findByText('Add the first item')).toBeOnTheScreen();
});

test('Shop groups the new list by store', async () => {
  await renderTotals();

  await pressAsUser('totals.shop');

  expect(await screen.findByTestId(/^outline\.group\.market$/i)).toBeOnTheScreen();
});

describe('Shop after it has made a list', () => {
  beforeEach(async () => {
    await renderTotals();
    await pressAsUser('totals.shop');
    await screen.findByText('Shopping for Bench');
    await act(() => router.back());
    await pressAsUser('totals.shop');
  });

  test.each([
    ['open', 2],
    ['create', 3],
  ])('leaves the action %s with %d lists', async (actionId, expectedCount) => {
    await pressAsUser(`totals.shopMenu.${actionId}`);

    await screen.findByText('0 of 2 done');
    await act(() => router.dismissTo('/'));
    expect(await screen.findAllByTestId(/^home\.list\.[^.]+$/)).toHaveLength(expectedCount);
  });
});
