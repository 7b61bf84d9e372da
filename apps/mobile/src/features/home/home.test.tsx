import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { createTestList, executeOperation } from '../../../../../test/support/list-builder';
import {
  enterText,
  failStatements,
  pressElement,
} from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { NEW_LIST_BUTTON_SIZE } from './new-list-button';

const app = setUpScreenTest();

async function createSharedList(title: string): Promise<void> {
  const owner = await app.startDevice(await app.server.createTestUser({ displayName: 'Jo' }));
  const { rootId } = await createTestList(owner, { title, items: ['Boxes', 'Tape'] });
  await owner.waitUntilSynced();
  await app.server.grantShare(rootId, app.session.user.id, 'view');
}

describe('Home', () => {
  test('shows the count, owner and role of a shared list', async () => {
    await createSharedList('Moving day');

    await app.renderSignedIn();

    expect(await screen.findByText('2 items · Just now · from Jo · View only')).toBeOnTheScreen();
    expect(screen.getByText('Shared with me')).toBeOnTheScreen();
  });

  test('keeps toasts above the New list button', async () => {
    await createTestList(app.device, { title: 'Weekly', items: [] });

    await app.renderSignedIn();

    await screen.findByTestId('home.new-list');
    const { bottom } = StyleSheet.flatten(screen.getByTestId('toast.host').props.style);
    expect(bottom).toBeGreaterThan(NEW_LIST_BUTTON_SIZE);
  });

  test('highlights a list that another device changes', async () => {
    const { rootId, ids } = await createTestList(app.device, { title: 'Weekly', items: ['Milk'] });
    await app.renderSignedIn();
    await screen.findByText('Weekly');

    await executeOperation(app.device, rootId, 'setChecked', {
      itemIds: [ids.Milk!],
      checked: true,
    });

    expect(await screen.findByTestId('home.remote-highlight')).toBeOnTheScreen();
  });

  test('offers a viewer neither editing nor deletion', async () => {
    await createSharedList('Moving day');
    await app.renderSignedIn();

    await userEvent.longPress(await screen.findByTestId('home.list.Moving day'));

    await screen.findByTestId('home.list-menu.export');
    expect(screen.queryByTestId('home.list-menu.details')).not.toBeOnTheScreen();
    expect(screen.queryByTestId('home.list-menu.delete')).not.toBeOnTheScreen();
  });

  test('restores a deleted list on Undo', async () => {
    await createTestList(app.device, { title: 'Weekly' });
    await app.renderSignedIn();
    await userEvent.longPress(await screen.findByTestId('home.list.Weekly'));
    await pressElement('home.list-menu.delete');
    await screen.findByText('No lists yet');

    await pressElement('toast.action');

    expect(await screen.findByTestId('home.list.Weekly')).toBeOnTheScreen();
  });
});

describe('the order of lists on Home', () => {
  async function renameOlderListRemotely(): Promise<void> {
    const { rootId } = await createTestList(app.device, { title: 'Older' });
    await app.device.waitUntilSynced();
    await createTestList(app.device, { title: 'Newer' });
    await app.renderSignedIn();
    await screen.findByText('Older');
    await executeOperation(app.device, rootId, 'updateItem', { itemId: rootId, title: 'Edited' });
    await screen.findByText('Edited');
  }

  /** FlashList recycles its cells, so their order in the tree is not their order on screen. */
  function getEditedRowIndex(): number {
    return screen.getByTestId('home.list.Edited').parent?.props.index;
  }

  test('stays while another device edits a list', async () => {
    await renameOlderListRemotely();

    expect(getEditedRowIndex()).toBe(1);
  });

  test('follows the last edit after a return to Home', async () => {
    await renameOlderListRemotely();
    await pressElement('home.settings');
    await screen.findByTestId('settings');

    router.back();

    await waitFor(() => expect(getEditedRowIndex()).toBe(0));
  });
});

describe('New list', () => {
  test('names the limit for a title of 121 characters', async () => {
    await app.renderSignedIn('/sheets/new-list');
    await enterText('new-list.title', 'a'.repeat(121));

    await pressElement('new-list.confirm');

    expect(await screen.findByTestId('new-list.title.error')).toHaveTextContent(/120/);
  });

  test('keeps the typed title when the discard confirmation is declined', async () => {
    jest.mocked(app.services.dialogs.requestConfirmation).mockResolvedValue(false);
    await app.renderSignedIn('/sheets/new-list');
    await enterText('new-list.title', 'Weekly');

    await pressElement('new-list.cancel');

    expect(app.services.dialogs.requestConfirmation).toHaveBeenCalled();
    expect(screen.getByTestId('new-list.title')).toHaveDisplayValue('Weekly');
  });

  test('keeps the typed title and tells the user when the local write fails', async () => {
    failStatements(app.services, 'insert into "pending_op"');
    await app.renderSignedIn('/sheets/new-list');
    await enterText('new-list.title', 'Weekly');

    await pressElement('new-list.confirm');

    expect(await screen.findByTestId('toast.message')).toHaveTextContent(/free space/);
    expect(screen.getByTestId('new-list.title')).toHaveDisplayValue('Weekly');
  });
});
