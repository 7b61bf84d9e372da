import { getAttributeDefs } from '@planner/client/queries/attribute-defs';
import { getItem } from '@planner/client/queries/items';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestList,
  executeOperation,
  type TestItem,
} from '../../../../../test/support/list-builder';
import { openList } from '../../../../../test/support/outline-actions';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

test('keeps a menu open that was pressed as soon as it appeared', async () => {
  const { rootId } = await createTestList(app.device, { items: ['Milk'] });
  await app.renderSignedIn(`/items/${rootId}`);

  await pressElement('item.menu');

  await screen.findByText('Milk');
  expect(await screen.findByTestId('item-menu.rename')).toBeOnTheScreen();
});

test('returns to the list with a message when another device deletes its item', async () => {
  const { rootId, ids, getRowTestID } = await openList(app, { items: ['Shed'] });
  await pressElement(getRowTestID('Shed', 'open'));
  await screen.findByText('Add the first item');

  await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [ids.Shed!] });

  expect(await screen.findByText('“Shed” was deleted')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByTestId('item.title')).toHaveTextContent('Test list'));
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
  const { getRowTestID } = await openList(app, { items: ['Shed', 'Gate'] });
  await pressElement(getRowTestID('Shed', 'open'));
  await screen.findByText('Add the first item');
  await pressElement('item.menu');

  await pressElement('item-menu.delete');

  expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('reaches an ancestor that the breadcrumb omits', async () => {
  const levelTitles = Array.from({ length: 40 }, (_, index) => `Step ${index + 1}`);
  const items = levelTitles.reduceRight<TestItem[]>((children, title) => [{ title, children }], []);
  const { ids } = await createTestList(app.device, { items });
  await app.renderSignedIn(`/items/${ids['Step 40']}`);
  await pressElement('breadcrumb.all');

  await pressElement(`ancestors.${ids['Step 2']}`);

  await waitFor(() => expect(screen.getByTestId('item.title')).toHaveTextContent('Step 2'));
});

test('renames the list from the menu', async () => {
  const { rootId } = await openList(app, { title: 'Garden' });
  await pressElement('item.menu');
  await pressElement('item-menu.rename');
  await fireEvent.changeText(await screen.findByTestId('rename.input'), ' Allotment ');

  await pressElement('rename.confirm');

  await waitFor(async () =>
    expect((await getItem(app.device.database, rootId))?.title).toBe('Allotment'),
  );
});

test('keeps a list title that is too long in the field, with its limit', async () => {
  await openList(app, { title: 'Garden' });
  await pressElement('item.menu');
  await pressElement('item-menu.rename');
  await fireEvent.changeText(await screen.findByTestId('rename.input'), 'a'.repeat(121));

  await pressElement('rename.confirm');

  expect(screen.getByText('A list title can have up to 120 characters.')).toBeOnTheScreen();
});

test('"Add prices" creates a price attribute', async () => {
  const { rootId } = await openList(app, { template: 'blank', items: ['Spade'] });
  await pressElement('item.menu');

  await pressElement('item-menu.add-prices');

  await waitFor(async () =>
    expect(await getAttributeDefs(app.device.database, rootId)).toMatchObject([
      { semanticType: 'price', currencyCode: app.services.locale.currencyCode },
    ]),
  );
});

test.each(['outline', 'totals'])(
  'shows the title in the top bar after a scroll in %s',
  async (view) => {
    await openList(app, { title: 'Garden', items: ['Spade'] });
    await pressElement(`item.view.${view}`);

    await screen.findByText('Spade');

    await fireEvent.scroll(screen.getByTestId(`${view}.list`), {
      nativeEvent: {
        contentOffset: { x: 0, y: 100 },
        contentSize: { width: 390, height: 2_000 },
        layoutMeasurement: { width: 390, height: 800 },
      },
    });

    expect(screen.getAllByRole('heading', { name: 'Garden' })).toHaveLength(2);
  },
);

test.each([
  ['check-all', 'Eggs', { checked: true }],
  ['delete-checked', 'Milk', { deleted: true }],
])('the menu action %s changes %s', async (actionId, title, expectedFields) => {
  const { ids } = await openList(app, { items: [{ title: 'Milk', checked: true }, 'Eggs'] });
  await pressElement('item.menu');

  await pressElement(`item-menu.${actionId}`);

  await app.waitForItem(ids[title]!, expectedFields);
});
