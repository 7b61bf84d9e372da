import type { Template } from '@planner/core/model/types';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestList, type TestItem } from '../../../../../test/support/list-builder';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

async function openFromMenu(actionId: string, items: TestItem[], template: Template = 'shopping') {
  const list = await createTestList(app.device, { template, items });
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

test('suggests the value that was submitted in the row before', async () => {
  const { ids } = await openFromMenu('fill-in', ['Bread', 'Rolls']);
  await fireEvent.changeText(await screen.findByLabelText('Aisle of Bread'), 'Bakery');
  await fireEvent(screen.getByLabelText('Aisle of Bread'), 'submitEditing');
  await fireEvent(screen.getByLabelText('Aisle of Rolls'), 'focus');
  await pressElement('fill-in.suggestion.Bakery');
  await app.waitForItem(ids.Rolls!, { values: { aisle: 'Bakery' } });
});

test("offers the day after the preceding sibling's date", async () => {
  const items = [{ title: 'Day 1', values: { date: '2027-02-28' }, children: ['Museum'] }, 'Day 2'];
  const { ids } = await openFromMenu('fill-in', items, 'travel');
  await pressElement(`fill-in.row.${ids['Day 2']}.next-day`);
  await app.waitForItem(ids['Day 2']!, { values: { date: '2027-03-01' } });
});

test('saves the option of a choice', async () => {
  const { ids } = await openFromMenu('fill-in', ['Goal'], 'brain');
  await pressElement('fill-in.attribute.priority');
  await pressElement(`fill-in.row.${ids.Goal}.button`);
  await pressElement(`fill-in.row.${ids.Goal}.option.High`);
  await app.waitForItem(ids.Goal!, { values: { priority: 'High' } });
});
