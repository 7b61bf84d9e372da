import { fireEvent, screen } from '@testing-library/react-native';
import { createTestList, type TestItem } from '../../../../../test/support/list-builder';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

async function openFromMenu(actionId: string, items: TestItem[]) {
  const list = await createTestList(app.device, { template: 'shopping', items });
  await app.renderSignedIn(`/items/${list.rootId}`);
  await screen.findByTestId('outline.list');
  await pressElement('item.menu');
  await pressElement(`item-menu.${actionId}`);
  return list;
}

async function enterValue(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await fireEvent(screen.getByLabelText(label), 'blur');
}

test('saves the value of a nested item', async () => {
  const { ids } = await openFromMenu('fill-in', [{ title: 'Pizza', children: ['Olives'] }]);
  await enterValue('Aisle of Olives', '7');
  await app.waitForItem(ids.Olives!, { values: { aisle: '7' } });
});

test('Add prices opens the price column', async () => {
  const { ids } = await openFromMenu('add-prices', ['Milk']);
  await enterValue('Price of Milk', '1,19');
  await app.waitForItem(ids.Milk!, {
    values: { [`price-${app.services.locale.currencyCode}`]: 1.19 },
  });
});

test('shows an inline error for an invalid price', async () => {
  await openFromMenu('add-prices', ['Milk']);
  await enterValue('Price of Milk', '1.199');
  expect(screen.getByText('Use up to 2 decimals.')).toBeOnTheScreen();
});

test('the Next key near the end of a page loads the following rows', async () => {
  await openFromMenu(
    'fill-in',
    Array.from({ length: 61 }, (_, index) => `Part ${index + 1}`),
  );
  await fireEvent(await screen.findByLabelText('Aisle of Part 58'), 'submitEditing');
  expect(await screen.findByLabelText('Aisle of Part 61')).toBeOnTheScreen();
});
