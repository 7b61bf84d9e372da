import { getChildren } from '@planner/client/queries/items';
import { MAX_ITEM_TITLE_LENGTH } from '@planner/core/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestList,
  executeOperation,
  type TestListOptions,
} from '../../../../../test/support/list-builder';
import { submitQuickAddText } from '../../../../../test/support/outline-actions';
import {
  enterText,
  failStatements,
  pressElement,
} from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const INPUT = 'quick-add.input';
const app = setUpScreenTest();

async function openList(options: TestListOptions = {}) {
  const list = await createTestList(app.device, { template: 'shopping', ...options });
  await app.renderSignedIn(`/items/${list.rootId}`);
  return list;
}

function waitForChildren(parentId: string, expectedItems: object[]): Promise<void> {
  return waitFor(async () =>
    expect(await getChildren(app.device.database, parentId)).toMatchObject(expectedItems),
  );
}

test('stores the recognized quantity and unit', async () => {
  const { rootId } = await openList();
  await submitQuickAddText('cream 1/4 l');
  await waitForChildren(rootId, [{ title: 'cream', values: { quantity: 0.25, unit: 'l' } }]);
});

test('keeps the text as typed after a press on the quantity chip', async () => {
  const { rootId } = await openList();
  await enterText(INPUT, '5 spice');
  await fireEvent.press(screen.getByText('Quantity 5'));
  await fireEvent.press(screen.getByTestId('quick-add.submit'));
  await waitForChildren(rootId, [{ title: '5 spice' }]);
});

test('recognizes no quantity in a list without a quantity attribute', async () => {
  const { rootId } = await openList({ template: 'blank' });
  await submitQuickAddText('3 wishes');
  await waitForChildren(rootId, [{ title: '3 wishes' }]);
});

test('a suggestion brings the values of a deleted item', async () => {
  const items = [{ title: 'Olive oil', values: { aisle: '7' } }];
  const { rootId, ids } = await createTestList(app.device, { template: 'shopping', items });
  await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [ids['Olive oil']!] });
  await app.renderSignedIn(`/items/${rootId}`);
  await enterText(INPUT, '2 oli');
  await fireEvent.press(await screen.findByLabelText('Add Olive oil, Aisle 7'));
  await waitForChildren(rootId, [{ title: 'Olive oil', values: { aisle: '7', quantity: 2 } }]);
});

test('fast presses on the first suggestion add different items', async () => {
  const { rootId, ids } = await createTestList(app.device, {
    template: 'shopping',
    items: ['Eggs', 'Milk'],
  });
  await executeOperation(app.device, rootId, 'deleteItems', { itemIds: Object.values(ids) });
  await app.renderSignedIn(`/items/${rootId}`);
  await fireEvent(await screen.findByTestId(INPUT), 'focus');
  await pressElement('quick-add.suggestion.0');
  await fireEvent.press(screen.getByTestId('quick-add.suggestion.0'));
  await waitForChildren(rootId, [{ title: 'Eggs' }, { title: 'Milk' }]);
});

test('keeps typed text while another view is shown', async () => {
  await openList();
  await enterText(INPUT, '2 mil');
  await fireEvent.press(screen.getByTestId('item.view.totals'));
  await waitFor(() => expect(screen.queryByTestId(INPUT)).toBeNull());
  await pressElement('item.view.outline');
  expect(await screen.findByDisplayValue('2 mil')).toBeOnTheScreen();
});

test('the offer raises the quantity of the existing item', async () => {
  const { rootId } = await openList({ items: [{ title: 'Milk', values: { quantity: 2 } }] });
  await enterText(INPUT, 'mi');
  await fireEvent.press(await screen.findByLabelText('Raise Milk from 2 to 3'));
  await waitForChildren(rootId, [{ title: 'Milk', values: { quantity: 3 } }]);
});

test('Combine merges a submitted duplicate into the existing item', async () => {
  const { rootId, ids } = await openList({ items: ['Milk'] });
  await submitQuickAddText('2 milk');
  await fireEvent.press(await screen.findByText('Combine'));
  await waitForChildren(rootId, [{ id: ids.Milk, values: { quantity: 3 } }]);
});

test('pasted lines become nested items with quantities', async () => {
  const { rootId } = await openList();
  await enterText(INPUT, 'Tacos\r\n  500 g mince\r\nSoap\r\n');
  await waitForChildren(rootId, [{ title: 'Tacos' }, { title: 'Soap' }]);
  const [parent] = await getChildren(app.device.database, rootId);
  await waitForChildren(parent!.id, [{ title: 'mince', values: { quantity: 500, unit: 'g' } }]);
});

test('Undo deletes the pasted items', async () => {
  const { rootId } = await openList({ items: ['Milk'] });
  await enterText(INPUT, 'Eggs\nSoap');
  await waitForChildren(rootId, [{}, {}, {}]);
  await fireEvent.press(await screen.findByText('Undo'));
  await waitForChildren(rootId, [{ title: 'Milk' }]);
});

test('a line break typed at the end submits the text', async () => {
  const { rootId } = await openList();
  await enterText(INPUT, 'Milk');
  await enterText(INPUT, 'Milk\n');
  await waitForChildren(rootId, [{ title: 'Milk' }]);
});

test('keeps the order of entries that are submitted without waiting', async () => {
  const { rootId } = await openList();
  for (const text of ['1 l milk', 'eggs', 'soap\nrice', '2 lemons']) await submitQuickAddText(text);
  const expectedTitles = ['milk', 'eggs', 'soap', 'rice', 'lemons'];
  await waitForChildren(
    rootId,
    expectedTitles.map((title) => ({ title })),
  );
});

test('names the limit and keeps a title that is too long', async () => {
  const title = 'a'.repeat(MAX_ITEM_TITLE_LENGTH + 1);
  await openList();
  await submitQuickAddText(title);
  expect(screen.getByTestId('quick-add.error')).toHaveTextContent(/up to 1,000 characters/);
  expect(screen.getByTestId(INPUT)).toHaveDisplayValue(title);
});

test('restores the text after a failed write', async () => {
  failStatements(app.services, 'insert into "pending_op"');
  await openList();
  await submitQuickAddText('2 milk');
  await screen.findByText(/Couldn't save that/);
  expect(screen.getByTestId(INPUT)).toHaveDisplayValue('2 milk');
});

test('highlights the recognized amount in the field', async () => {
  await openList();
  await enterText(INPUT, 'cream 1/4 l');
  const highlight = screen.getByTestId('quick-add.highlight', { includeHiddenElements: true });
  expect(highlight).toHaveTextContent('1/4 l');
});

test.each([
  [[], true],
  [['Milk'], false],
])('in a list with the items %j, autoFocus is %s', async (items, expectedAutoFocus) => {
  await openList({ items });
  expect(await screen.findByTestId(INPUT)).toHaveProp('autoFocus', expectedAutoFocus);
});
