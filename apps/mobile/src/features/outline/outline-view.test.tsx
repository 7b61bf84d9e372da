import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createTestList, executeOperation } from '../../../../../test/support/list-builder';
import { openList, waitForChildTitles } from '../../../../../test/support/outline-actions';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

function getTitleElements() {
  return screen.queryAllByTestId(/^outline\.row\..*\.title$/);
}

describe('checking', () => {
  test('renders only the checked row again', async () => {
    const { getRowTestID } = await openList(app, { items: ['Milk', 'Eggs', 'Bread'] });
    await screen.findByText('0 of 3 done');
    // A row passes a new style array to its title in each render.
    const previousStyles = getTitleElements().map((element) => element.props.style);

    await pressElement(getRowTestID('Eggs', 'checkbox'));

    await screen.findByText('1 of 3 done');
    await screen.findByRole('checkbox', { name: 'Eggs', checked: true });
    await app.device.waitUntilSynced();
    const renderedTitles = getTitleElements()
      .filter((element) => !previousStyles.includes(element.props.style))
      .map((element) => element.props.children);
    expect(renderedTitles).toEqual(['Eggs']);
  });

  test('with checked items hidden, a second press unchecks the same item', async () => {
    const { getRowTestID } = await openList(app, { items: ['Milk', 'Eggs'] });
    await pressElement('item.menu');
    await pressElement('item-menu.hide-checked');
    await pressElement(getRowTestID('Milk', 'checkbox'));

    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Milk', checked: true }));

    expect(await screen.findByRole('checkbox', { name: 'Milk', checked: false })).toBeOnTheScreen();
  });

  test('with checked items hidden, checking the last item ends in the all-done state', async () => {
    const { getRowTestID } = await openList(app, { items: ['Milk'] });
    await pressElement('item.menu');
    await pressElement('item-menu.hide-checked');

    await pressElement(getRowTestID('Milk', 'checkbox'));

    expect(await screen.findByText('Everything here is ticked.')).toBeOnTheScreen();
  });

  test.each([
    ['outline.uncheck-all', { checked: false }],
    ['outline.delete-checked', { deleted: true }],
  ])('%s resets a list in the all-done state', async (testID, expectedFields) => {
    const { ids } = await openList(app, { items: [{ title: 'Milk', checked: true }] });
    await pressElement('item.hide-checked');

    await pressElement(testID);

    await app.waitForItem(ids.Milk!, expectedFields);
  });
});

test('keeps an item expanded after a relaunch', async () => {
  const { rootId, getRowTestID } = await openList(app, {
    items: [{ title: 'Shed', children: ['Door'] }],
  });
  await pressElement(getRowTestID('Shed', 'expand'));
  await screen.findByText('Door');

  await app.launch(`/items/${rootId}`);

  expect(await screen.findByText('Door')).toBeOnTheScreen();
});

describe('a remote change', () => {
  async function renameMilkRemotely({ rootId, ids }: Awaited<ReturnType<typeof openList>>) {
    await executeOperation(app.device, rootId, 'updateItem', { itemId: ids.Milk!, title: 'Soy' });
    await screen.findByText('Soy');
  }

  test('highlights its row', async () => {
    const list = await openList(app, { items: ['Milk', 'Eggs'] });

    await renameMilkRemotely(list);

    const row = within(screen.getByTestId(`outline.row.${list.ids.Milk}`));
    expect(row.getByTestId('outline.remote-highlight')).toBeOnTheScreen();
  });

  test('keeps the text in the add bar', async () => {
    const list = await openList(app, { items: ['Milk'] });
    await fireEvent.changeText(screen.getByTestId('quick-add.input'), 'Brea');

    await renameMilkRemotely(list);

    expect(screen.getByTestId('quick-add.input')).toHaveDisplayValue('Brea');
  });
});

test('a screen-reader action moves a row down', async () => {
  const { rootId, getRowTestID } = await openList(app, { items: ['Milk', 'Eggs'] });

  await fireEvent(await screen.findByTestId(getRowTestID('Milk', 'open')), 'accessibilityAction', {
    nativeEvent: { actionName: 'down' },
  });

  await waitForChildTitles(app, rootId, ['Eggs', 'Milk']);
});

test.each([
  [1, '€0.40'],
  [6, '€0.40 each'],
])('a row with quantity %d shows its price as "%s"', async (quantity, expectedText) => {
  const items = [{ title: 'Bolt', values: { quantity, 'price-EUR': 0.4 } }];

  const { getRowTestID } = await openList(app, { template: 'bom', items });

  expect(await screen.findByTestId(getRowTestID('Bolt', 'open'))).toHaveAccessibleName(
    `Bolt, ${expectedText}`,
  );
});

test("formats the counts in a row's accessible name for the locale", async () => {
  const children = Array.from({ length: 1_000 }, () => 'Guest');

  const { getRowTestID } = await openList(app, { items: [{ title: 'Wedding', children }] });

  expect(await screen.findByTestId(getRowTestID('Wedding', 'expand'))).toHaveAccessibleName(
    'Items in Wedding: 0 of 1,000 done',
  );
});

test('raises toasts when the bottom bar grows', async () => {
  await openList(app, { items: ['Milk'] });
  const layout = { x: 0, y: 0, width: 390, height: 150 };

  await fireEvent(screen.getByTestId('outline.bottom-bar'), 'layout', { nativeEvent: { layout } });

  const { bottom } = StyleSheet.flatten(screen.getByTestId('toast.host').props.style);
  expect(bottom).toBeGreaterThan(layout.height);
});

test('disables the checkboxes and the add bar for a viewer', async () => {
  const owner = await app.startDevice(await app.server.createTestUser());
  const { rootId } = await createTestList(owner, { items: ['Milk'] });
  await owner.waitUntilSynced();
  await app.server.grantShare(rootId, app.session.user.id, 'view');

  await app.renderSignedIn(`/items/${rootId}`);

  expect(await screen.findByRole('checkbox', { name: 'Milk' })).toBeDisabled();
  expect(screen.getByTestId('quick-add.input')).toBeDisabled();
});
