import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestList, type TestItem } from '../../../../../test/support/list-builder';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

/** Opens the page of the item "Flight" in a Travel list, and returns its id. */
async function openFlight(fields: Partial<Exclude<TestItem, string>> = {}): Promise<string> {
  const items = [{ title: 'Flight', ...fields }];
  const { ids } = await createTestList(app.device, { template: 'travel', items });
  await app.renderSignedIn(`/items/${ids.Flight}`);
  await screen.findByTestId('outline.list');
  return ids.Flight!;
}

test('the checkbox beside the title checks the item', async () => {
  const itemId = await openFlight();

  await pressElement('item.checkbox');

  await app.waitForItem(itemId, { checked: true });
});

test('the chip of a missing date opens its picker in Details', async () => {
  await openFlight();

  await pressElement('item.value.date');

  expect(await screen.findByTestId('details.values.date.today')).toBeOnTheScreen();
});

test.each([
  ['item.value.place', 'details.values.place.input'],
  ['item.add-notes', 'details.notes'],
])('%s focuses %s', async (chipTestID, inputTestID) => {
  await openFlight({ values: { place: 'Terminal 2' } });

  await pressElement(chipTestID);

  expect(await screen.findByTestId(inputTestID)).toHaveProp('autoFocus', true);
});

test('an item with children offers no missing values', async () => {
  await openFlight({ children: ['Check in'] });

  expect(screen.queryByTestId('item.value.date')).not.toBeOnTheScreen();
});

test('the menu of a leaf omits the actions on descendants', async () => {
  await openFlight();

  await pressElement('item.menu');

  await screen.findByTestId('item-menu.delete');
  expect(screen.queryByTestId('item-menu.check-all')).not.toBeOnTheScreen();
});

test('a link in the notes opens when pressed', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openFlight({ notes: 'Check in at example.com/check-in' });

  await fireEvent.press(screen.getByText('example.com/check-in'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/check-in');
});

test('the button beside the progress hides checked items', async () => {
  await openFlight({ children: [{ title: 'Check in', checked: true }] });

  await pressElement('item.hide-checked');

  expect(await screen.findByTestId('outline.all-done')).toBeOnTheScreen();
});
