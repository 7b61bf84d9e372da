import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import {
  openDetails,
  PRICE_INPUT,
  QUANTITY_INPUT,
  STORE_INPUT,
} from '../../../../../test/support/details-actions';
import { createTestList, executeOperation } from '../../../../../test/support/list-builder';
import {
  enterText,
  enterTextAndBlur,
  failStatements,
  pressElement,
} from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { createTestApis } from '../../../../../test/support/test-apis';

const app = setUpScreenTest();

/** With checkedQuantity above 0, the quantity field has no autosave timer. */
async function openDetailsWithoutAutosave() {
  const { rootId, itemId } = await openDetails(app, { values: { quantity: 6 } });
  await executeOperation(app.device, rootId, 'changeCheckedQuantity', { itemId, delta: 2 });
  await executeOperation(app.device, rootId, 'updateItem', { itemId, title: 'Synced' });
  await screen.findByDisplayValue('Synced');
  return { rootId, itemId };
}

describe('saving', () => {
  test('saves a title after a pause in typing', async () => {
    const { itemId } = await openDetails(app);

    await enterText('details.title', ' Coach bolt ');

    await app.waitForItem(itemId, { title: 'Coach bolt' });
  });

  test('saves notes when the sheet closes', async () => {
    const { itemId } = await openDetails(app);

    await enterText('details.notes', 'Zinc plated');
    await pressElement('details.confirm');

    await app.waitForItem(itemId, { notes: 'Zinc plated' });
  });

  test('saves when the app leaves the foreground', async () => {
    const { itemId } = await openDetailsWithoutAutosave();

    await enterText(QUANTITY_INPUT, '12');
    await act(() => {
      for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
        if (type === 'change') listener('inactive');
      }
    });

    await app.waitForItem(itemId, { values: { quantity: 12 } });
  });

  test('checks the item', async () => {
    const { itemId } = await openDetails(app);

    await pressElement('details.checkbox');

    await app.waitForItem(itemId, { checked: true });
  });

  test('keeps the typed text and shows an error when the write fails', async () => {
    const { ids } = await createTestList(app.device, { items: ['Bolt'] });
    await app.renderSignedIn();
    failStatements(app.services, 'insert into "pending_op"');
    await app.launch(`/sheets/details/${ids.Bolt}`);

    await enterTextAndBlur('details.title', 'Coach bolt');

    expect(await screen.findByTestId('details.title.error')).toBeOnTheScreen();
    expect(screen.getByTestId('details.title')).toHaveDisplayValue('Coach bolt');
  });
});

describe('invalid text', () => {
  test("applies the list title's limit to a root item", async () => {
    const { rootId } = await createTestList(app.device);
    await app.renderSignedIn(`/sheets/details/${rootId}`);

    await enterText('details.title', 'a'.repeat(121));

    expect(screen.getByText('A list title can have up to 120 characters.')).toBeOnTheScreen();
  });

  test('stays in the field when the user declines to discard it', async () => {
    const { ids } = await createTestList(app.device, { items: ['Bolt'] });
    await app.renderSignedIn(`/items/${ids.Bolt}`);
    await pressElement('item.details');
    const requestConfirmation = jest.mocked(app.services.dialogs.requestConfirmation);
    requestConfirmation.mockResolvedValue(false);
    const notes = 'a'.repeat(5_001);

    await enterText('details.notes', notes);
    await pressElement('details.confirm');

    await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());
    expect(screen.getByTestId('details.notes')).toHaveDisplayValue(notes);
  });

  test('restores the original title when it is erased after an autosave', async () => {
    const { itemId } = await openDetails(app);
    await enterText('details.title', 'B');
    await app.waitForItem(itemId, { title: 'B' });

    await enterText('details.title', '');

    await app.waitForItem(itemId, { title: 'Bolt' });
  });
});

describe('remote changes', () => {
  test('keep the typed text of a focused field', async () => {
    const { rootId, itemId } = await openDetails(app);
    await enterText('details.title', 'Coach ');
    await app.waitForItem(itemId, { title: 'Coach' });

    await executeOperation(app.device, rootId, 'updateItem', { itemId, title: 'Nut', notes: 'M8' });

    await screen.findByDisplayValue('M8');
    expect(screen.getByTestId('details.title').props.value).toBe('Coach ');
  });

  test('are not overwritten by a field that was only focused', async () => {
    const { rootId, itemId } = await openDetails(app);
    await fireEvent(screen.getByTestId('details.title'), 'focus');
    await executeOperation(app.device, rootId, 'updateItem', { itemId, title: 'Nut' });
    await screen.findByDisplayValue('Nut');

    await fireEvent(screen.getByTestId('details.title'), 'blur');
    await pressElement('details.checkbox');

    await app.waitForItem(itemId, { title: 'Nut', checked: true });
  });

  test('show in a field after its edit has ended', async () => {
    const { rootId, itemId } = await openDetails(app);
    await enterTextAndBlur('details.title', 'Coach bolt');
    await app.waitForItem(itemId, { title: 'Coach bolt' });

    await executeOperation(app.device, rootId, 'updateItem', { itemId, title: 'Nut' });

    expect(await screen.findByDisplayValue('Nut')).toBeOnTheScreen();
  });

  test('that delete the item save the typed text to the deleted item', async () => {
    const { rootId, itemId } = await openDetailsWithoutAutosave();
    await enterText(QUANTITY_INPUT, '12');

    await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [itemId] });

    await screen.findByTestId('details.deleted');
    await app.waitForItem(itemId, { deleted: true, values: { quantity: 12 } });
  });
});

describe('links in notes', () => {
  test('open when pressed', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await openDetails(app, { notes: 'See example.com/bolts.' });

    await fireEvent.press(screen.getByRole('link'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/bolts');
  });

  test('exclude schemes other than http, https and mailto', async () => {
    await openDetails(app, {
      notes: 'file:///notes.txt ftp://example.com/a https://example.com/b',
    });

    expect(screen.getByRole('link')).toHaveTextContent('https://example.com/b');
  });
});

describe('a shared list', () => {
  async function openAsViewer() {
    const owner = await app.server.createTestUser();
    const ownerDevice = await app.startDevice(owner);
    const { rootId, ids } = await createTestList(ownerDevice, { template: 'bom', items: ['Bolt'] });
    await ownerDevice.waitUntilSynced();
    const apis = createTestApis(app.server);
    await apis.createShare(owner.token, rootId, { email: app.session.user.email, role: 'view' });
    await app.renderSignedIn(`/sheets/details/${ids.Bolt}`);
    await screen.findByTestId('details.view-only');
    return { rootId, ownerDevice };
  }

  test('disables every editor for a viewer', async () => {
    await openAsViewer();

    for (const testID of [
      'details.title',
      'details.checkbox',
      QUANTITY_INPUT,
      PRICE_INPUT,
      STORE_INPUT,
    ]) {
      expect(screen.getByTestId(testID)).toBeDisabled();
    }
  });

  test('shows the unavailable state once the list leaves the device', async () => {
    const { rootId, ownerDevice } = await openAsViewer();

    await executeOperation(ownerDevice, rootId, 'deleteItems', { itemIds: [rootId] });

    expect(await screen.findByTestId('details.unavailable')).toBeOnTheScreen();
  });
});

test('opens Trash from the deleted state', async () => {
  const { rootId, itemId } = await openDetails(app);
  await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [itemId] });

  await pressElement('details.deleted.open-trash');

  expect(await screen.findByTestId('trash.entry.Bolt')).toBeOnTheScreen();
});
