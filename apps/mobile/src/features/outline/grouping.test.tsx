import { getAttributeDefs } from '@planner/client/queries/attribute-defs';
import { getChildren } from '@planner/client/queries/items';
import { screen, waitFor } from '@testing-library/react-native';
import { executeOperation } from '../../../../../test/support/list-builder';
import {
  openList,
  submitQuickAddText,
  waitForChildTitles,
} from '../../../../../test/support/outline-actions';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

async function openGroupedList() {
  const items = [
    { title: 'Apples', values: { aisle: '1' } },
    { title: 'Rolls', values: { aisle: 'Bakery' } },
  ];
  const list = await openList(app, { template: 'shopping', items });
  await pressElement('group-by.open');
  await pressElement('group-by.attribute.aisle');
  await screen.findByTestId('outline.group.bakery');
  return list;
}

test("a header's add button gives the new item the group's value", async () => {
  const { rootId } = await openGroupedList();
  await pressElement('outline.group.bakery.add');

  await submitQuickAddText('Bagels');

  await waitForChildTitles(app, rootId, ['Apples', 'Rolls', 'Bagels']);
  const bagels = (await getChildren(app.device.database, rootId)).at(-1);
  expect(bagels?.values).toEqual({ aisle: 'Bakery' });
});

test('the order of the groups reaches a second device', async () => {
  const { rootId } = await openGroupedList();
  await pressElement('group-by.open');
  await pressElement('group-by.reorder');

  await pressElement('group-order.bakery.up');

  await waitFor(async () => {
    const [aisleDef] = await getAttributeDefs(app.device.database, rootId);
    expect(aisleDef?.groupOrder).toEqual(['bakery', '1']);
  });
});

test('stays after a relaunch', async () => {
  const { rootId } = await openGroupedList();

  await app.launch(`/items/${rootId}`);

  expect(await screen.findByTestId('outline.group.bakery')).toBeOnTheScreen();
});

test('ends when another device deletes the attribute', async () => {
  const { rootId } = await openGroupedList();

  await executeOperation(app.device, rootId, 'deleteAttributeDef', { defId: 'aisle' });

  expect(await screen.findByRole('button', { name: 'Group by' })).toBeOnTheScreen();
});

test('the Ungrouped header opens Fill in for its rows only', async () => {
  const items = ['Milk', { title: 'Rolls', values: { category: 'Bakery' } }];
  await openList(app, { template: 'shopping', items });
  await pressElement('group-by.open');
  await pressElement('group-by.attribute.category');

  await pressElement('outline.group.ungrouped.fill-in');

  expect(await screen.findAllByLabelText(/^Category of/)).toEqual([
    screen.getByLabelText('Category of Milk'),
  ]);
});
