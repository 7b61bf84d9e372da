import { getAttributeDefs } from '@planner/client/queries/attribute-defs';
import { getChildren, getItem } from '@planner/client/queries/items';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  createTestList,
  executeOperation,
  getChildTitles,
  type TestItem,
  type TestListOptions,
} from '../../../../../test/support/list-builder';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

async function openList(options: TestListOptions) {
  const list = await createTestList(app.device, options);
  await app.renderSignedIn(`/items/${list.rootId}`);
  await screen.findByTestId('outline.list');
  const getRowTestID = (title: string, control: string) =>
    `outline.row.${list.ids[title]}.${control}`;
  return { ...list, getRowTestID };
}

async function longPressElement(testID: string): Promise<void> {
  await userEvent.longPress(await screen.findByTestId(testID));
}

async function addItem(title: string): Promise<void> {
  await fireEvent.changeText(screen.getByTestId('quick-add.input'), title);
  await fireEvent(screen.getByTestId('quick-add.input'), 'submitEditing');
}

function getTitleElements() {
  return screen.queryAllByTestId(/^outline\.row\..*\.title$/);
}

function waitForChildTitles(parentId: string, expectedTitles: string[]): Promise<void> {
  return waitFor(async () =>
    expect(await getChildTitles(app.device, parentId)).toEqual(expectedTitles),
  );
}

describe('checking', () => {
  test('renders only the checked row again', async () => {
    const { getRowTestID } = await openList({ items: ['Milk', 'Eggs', 'Bread'] });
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
    const { getRowTestID } = await openList({ items: ['Milk', 'Eggs'] });
    await pressElement('item.menu');
    await pressElement('item-menu.hide-checked');
    await pressElement(getRowTestID('Milk', 'checkbox'));

    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Milk', checked: true }));

    expect(await screen.findByRole('checkbox', { name: 'Milk', checked: false })).toBeOnTheScreen();
  });

  test('with checked items hidden, checking the last item ends in the all-done state', async () => {
    const { getRowTestID } = await openList({ items: ['Milk'] });
    await pressElement('item.menu');
    await pressElement('item-menu.hide-checked');

    await pressElement(getRowTestID('Milk', 'checkbox'));

    expect(await screen.findByText('Everything here is ticked.')).toBeOnTheScreen();
  });
});

test('keeps an item expanded after a relaunch', async () => {
  const { rootId, getRowTestID } = await openList({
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
    const list = await openList({ items: ['Milk', 'Eggs'] });

    await renameMilkRemotely(list);

    const row = within(screen.getByTestId(`outline.row.${list.ids.Milk}`));
    expect(row.getByTestId('outline.remote-highlight')).toBeOnTheScreen();
  });

  test('keeps the text in the add bar', async () => {
    const list = await openList({ items: ['Milk'] });
    await fireEvent.changeText(screen.getByTestId('quick-add.input'), 'Brea');

    await renameMilkRemotely(list);

    expect(screen.getByTestId('quick-add.input')).toHaveDisplayValue('Brea');
  });
});

describe('selection', () => {
  afterEach(() => jest.restoreAllMocks());

  test('Indent nests the row under the previous one', async () => {
    const { ids, getRowTestID } = await openList({ items: ['Shed', 'Door'] });
    await longPressElement(getRowTestID('Door', 'open'));

    await pressElement('action-bar.indent');

    await waitForChildTitles(ids.Shed!, ['Door']);
  });

  test('Tick checks every selected row', async () => {
    const { getRowTestID } = await openList({ items: ['Milk', 'Eggs', 'Bread'] });
    await longPressElement(getRowTestID('Milk', 'open'));
    await pressElement(getRowTestID('Bread', 'open'));

    await pressElement('action-bar.check');

    expect(await screen.findByText('2 of 3 done')).toBeOnTheScreen();
  });

  test('"Set value" opens the editor for the selected rows', async () => {
    const { getRowTestID } = await openList({ template: 'shopping', items: ['Milk', 'Eggs'] });
    await longPressElement(getRowTestID('Milk', 'open'));
    await pressElement(getRowTestID('Eggs', 'open'));

    await pressElement('action-bar.attributes');

    expect(await screen.findByText('Set for 2 items')).toBeOnTheScreen();
  });

  test('ends when another device deletes the selected row', async () => {
    const { rootId, ids, getRowTestID } = await openList({ items: ['Milk', 'Eggs'] });
    await longPressElement(getRowTestID('Milk', 'open'));

    await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [ids.Milk!] });

    await waitFor(() => expect(screen.queryByTestId('action-bar')).not.toBeOnTheScreen());
  });

  test('ends on Android back, which stays on the page', async () => {
    const { getRowTestID } = await openList({ items: ['Milk'] });
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await longPressElement(getRowTestID('Milk', 'open'));
    await screen.findByTestId('action-bar');

    const isHandled = addListener.mock.lastCall?.[1]({} as never);

    expect(isHandled).toBe(true);
    expect(await screen.findByTestId('quick-add.input')).toBeOnTheScreen();
  });

  test('"Add below" inserts consecutive items in typing order', async () => {
    const { rootId, getRowTestID } = await openList({ items: ['First', 'Last'] });
    await longPressElement(getRowTestID('First', 'open'));
    await pressElement('selection.more');
    await pressElement('selection-menu.add-below');

    await addItem('Second');
    await screen.findByText('Second');
    await addItem('Third');

    await waitForChildTitles(rootId, ['First', 'Second', 'Third', 'Last']);
  });
});

test('a screen-reader action moves a row down', async () => {
  const { rootId, getRowTestID } = await openList({ items: ['Milk', 'Eggs'] });

  await fireEvent(await screen.findByTestId(getRowTestID('Milk', 'open')), 'accessibilityAction', {
    nativeEvent: { actionName: 'down' },
  });

  await waitForChildTitles(rootId, ['Eggs', 'Milk']);
});

describe('grouping', () => {
  async function openGroupedList() {
    const items = [
      { title: 'Apples', values: { aisle: '1' } },
      { title: 'Rolls', values: { aisle: 'Bakery' } },
    ];
    const list = await openList({ template: 'shopping', items });
    await pressElement('group-by.open');
    await pressElement('group-by.attribute.aisle');
    await screen.findByTestId('outline.group.bakery');
    return list;
  }

  test("a header's add button gives the new item the group's value", async () => {
    const { rootId } = await openGroupedList();
    await pressElement('outline.group.bakery.add');

    await addItem('Bagels');

    await waitForChildTitles(rootId, ['Apples', 'Rolls', 'Bagels']);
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
});

describe('the item page', () => {
  test('keeps a menu open that was pressed as soon as it appeared', async () => {
    const { rootId } = await createTestList(app.device, { items: ['Milk'] });
    await app.renderSignedIn(`/items/${rootId}`);

    await pressElement('item.menu');

    await screen.findByText('Milk');
    expect(await screen.findByTestId('item-menu.rename')).toBeOnTheScreen();
  });

  test('returns to Home with a message when another device deletes its item', async () => {
    const { rootId, ids, getRowTestID } = await openList({ items: ['Shed'] });
    await pressElement(getRowTestID('Shed', 'open'));
    await screen.findByText('Add the first item');

    await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [ids.Shed!] });

    expect(await screen.findByText('“Shed” was deleted')).toBeOnTheScreen();
    expect(await screen.findByTestId('home')).toBeOnTheScreen();
  });

  test('returns to Home when the owner revokes access', async () => {
    const owner = await app.startDevice(await app.server.createTestUser());
    const { rootId } = await createTestList(owner, { items: ['Shed'] });
    await owner.waitUntilSynced();
    await app.server.grantShare(rootId, app.session.user.id, 'edit');
    await app.renderSignedIn(`/items/${rootId}`);
    await screen.findByText('Shed');

    await app.server.revokeShare(rootId, app.session.user.id);

    expect(await screen.findByTestId('home')).toBeOnTheScreen();
  });

  test('returns to the parent with Undo after Delete in the menu', async () => {
    const { getRowTestID } = await openList({ items: ['Shed', 'Gate'] });
    await pressElement(getRowTestID('Shed', 'open'));
    await screen.findByText('Add the first item');
    await pressElement('item.menu');

    await pressElement('item-menu.delete');

    expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('reaches an ancestor that the breadcrumb omits', async () => {
    const levelTitles = Array.from({ length: 40 }, (_, index) => `Step ${index + 1}`);
    const items = levelTitles.reduceRight<TestItem[]>(
      (children, title) => [{ title, children }],
      [],
    );
    const { ids } = await createTestList(app.device, { items });
    await app.renderSignedIn(`/items/${ids['Step 40']}`);
    await pressElement('breadcrumb.all');

    await pressElement(`ancestors.${ids['Step 2']}`);

    await waitFor(() => expect(screen.getByTestId('item.title')).toHaveTextContent('Step 2'));
  });

  test('renames the list from the menu', async () => {
    const { rootId } = await openList({ title: 'Garden' });
    await pressElement('item.menu');
    await pressElement('item-menu.rename');
    await fireEvent.changeText(await screen.findByTestId('rename.input'), ' Allotment ');

    await pressElement('rename.confirm');

    await waitFor(async () =>
      expect((await getItem(app.device.database, rootId))?.title).toBe('Allotment'),
    );
  });

  test('keeps a list title that is too long in the field, with its limit', async () => {
    await openList({ title: 'Garden' });
    await pressElement('item.menu');
    await pressElement('item-menu.rename');
    await fireEvent.changeText(await screen.findByTestId('rename.input'), 'a'.repeat(121));

    await pressElement('rename.confirm');

    expect(screen.getByText('A list title can have up to 120 characters.')).toBeOnTheScreen();
  });

  test('"Add prices" creates a price attribute', async () => {
    const { rootId } = await openList({ template: 'blank' });
    await pressElement('item.menu');

    await pressElement('item-menu.add-prices');

    await waitFor(async () =>
      expect(await getAttributeDefs(app.device.database, rootId)).toMatchObject([
        { semanticType: 'price', currencyCode: app.services.locale.currencyCode },
      ]),
    );
  });
});
