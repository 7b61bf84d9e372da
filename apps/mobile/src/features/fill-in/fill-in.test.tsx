import { getItem } from '@planner/client/queries/items';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestList, type TestItem } from '../../../../../test/support/list-builder';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

async function openFromMenu(actionId: string, items: TestItem[]) {
  const list = await createTestList(app.device, { template: 'shopping', items });
  await app.renderSignedIn(`/items/${list.rootId}`);
  await screen.findByTestId('outline.list');
  await fireEvent.press(await screen.findByTestId('item.menu'));
  await fireEvent.press(await screen.findByTestId(`item-menu.${actionId}`));
  return list;
}

async function enterValue(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await fireEvent(screen.getByLabelText(label), 'blur');
}

function waitForValues(itemId: string, expectedValues: object): Promise<void> {
  return waitFor(async () =>
    expect((await getItem(app.device.database, itemId))?.values).toEqual(expectedValues),
  );
}

test('saves the value of a nested item', async () => {
  const { ids } = await openFromMenu('fill-in', [{ title: 'Pizza', children: ['Olives'] }]);
  await enterValue('Aisle of Olives', '7');
  await waitForValues(ids.Olives!, { aisle: '7' });
});

test('Add prices opens the price column', async () => {
  const { ids } = await openFromMenu('add-prices', ['Milk']);
  await enterValue('Price of Milk', '1,19');
  await waitForValues(ids.Milk!, { [`price-${app.services.locale.currencyCode}`]: 1.19 });
});

test('shows an inline error for an invalid price', async () => {
  await openFromMenu('add-prices', ['Milk']);
  await enterValue('Price of Milk', '1.199');
  expect(screen.getByText('Use up to 2 decimals.')).toBeOnTheScreen();
});
