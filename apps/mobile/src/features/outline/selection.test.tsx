import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { executeOperation } from '../../../../../test/support/list-builder';
import {
  openList,
  submitQuickAddText,
  waitForChildTitles,
} from '../../../../../test/support/outline-actions';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

async function longPressElement(testID: string): Promise<void> {
  await userEvent.longPress(await screen.findByTestId(testID));
}

afterEach(() => jest.restoreAllMocks());

test('Indent nests the row under the previous one', async () => {
  const { ids, getRowTestID } = await openList(app, { items: ['Shed', 'Door'] });
  await longPressElement(getRowTestID('Door', 'open'));

  await pressElement('action-bar.indent');

  await waitForChildTitles(app, ids.Shed!, ['Door']);
});

test('Tick checks every selected row', async () => {
  const { getRowTestID } = await openList(app, { items: ['Milk', 'Eggs', 'Bread'] });
  await longPressElement(getRowTestID('Milk', 'open'));
  await pressElement(getRowTestID('Bread', 'open'));

  await pressElement('action-bar.check');

  expect(await screen.findByText('2 of 3 done')).toBeOnTheScreen();
});

test('"Set value" opens the editor for the selected rows', async () => {
  const { getRowTestID } = await openList(app, { template: 'shopping', items: ['Milk', 'Eggs'] });
  await longPressElement(getRowTestID('Milk', 'open'));
  await pressElement(getRowTestID('Eggs', 'open'));

  await pressElement('action-bar.attributes');

  expect(await screen.findByText('Set for 2 items')).toBeOnTheScreen();
});

test('ends when another device deletes the selected row', async () => {
  const { rootId, ids, getRowTestID } = await openList(app, { items: ['Milk', 'Eggs'] });
  await longPressElement(getRowTestID('Milk', 'open'));

  await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [ids.Milk!] });

  await waitFor(() => expect(screen.queryByTestId('action-bar')).not.toBeOnTheScreen());
});

test('ends on Android back, which stays on the page', async () => {
  const { getRowTestID } = await openList(app, { items: ['Milk'] });
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await longPressElement(getRowTestID('Milk', 'open'));
  await screen.findByTestId('action-bar');

  const isHandled = addListener.mock.lastCall?.[1]({} as never);

  expect(isHandled).toBe(true);
  expect(await screen.findByTestId('quick-add.input')).toBeOnTheScreen();
});

test('"Add below" inserts consecutive items in typing order', async () => {
  const { rootId, getRowTestID } = await openList(app, { items: ['First', 'Last'] });
  await longPressElement(getRowTestID('First', 'open'));
  await pressElement('selection.more');
  await pressElement('selection-menu.add-below');

  await submitQuickAddText('Second');
  await screen.findByText('Second');
  await submitQuickAddText('Third');

  await waitForChildTitles(app, rootId, ['First', 'Second', 'Third', 'Last']);
});
