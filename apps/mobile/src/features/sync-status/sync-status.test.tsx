import { getItem } from '@planner/client/queries/items';
import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestList, executeOperation } from '../../../../../test/support/list-builder';
import {
  enterText,
  failStatements,
  pressElement,
} from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { startTestDevice, type TestDevice } from '../../../../../test/support/test-device';
import { waitUntil } from '../../../../../test/support/wait-until';
import { writeStoredSession } from '../../session/stored-session';

const app = setUpScreenTest();

/** Another user's list with the item Milk, which the app's user can edit. */
async function createSharedList() {
  const owner = await app.startDevice(await app.server.createTestUser());
  const { rootId, ids } = await createTestList(owner, { title: 'Weekly', items: ['Milk'] });
  await owner.waitUntilSynced();
  await app.server.grantShare(rootId, app.session.user.id, 'edit');
  return { owner, rootId, itemId: ids.Milk! };
}

/** Runs `editData` on the app's own database before the app starts. */
async function editAppData(editData: (device: TestDevice) => Promise<unknown>): Promise<void> {
  const { server, services, session } = app;
  const connection = await services.databases.openDatabase(session.user.id);
  const device = await startTestDevice({ serverUrl: server.url, session, connection });
  await device.waitUntilSynced();
  await editData(device);
  await device.close();
  await writeStoredSession(services.secureStorage, session);
}

async function launchWithForbiddenRename(): Promise<void> {
  const { rootId, itemId } = await createSharedList();
  await editAppData((device) => {
    device.network.setOnline(false);
    return executeOperation(device, rootId, 'updateItem', { itemId, title: 'Oat milk' });
  });
  await app.server.grantShare(rootId, app.session.user.id, 'view');
  await app.launch();
}

describe('notices', () => {
  test('a lost conflict shows a toast whose action restores the value', async () => {
    const { owner, rootId, itemId } = await createSharedList();
    owner.network.setOnline(false);
    await editAppData(async (device) => {
      await executeOperation(device, rootId, 'updateItem', { itemId, title: 'Oat milk' });
      await device.waitUntilSynced();
    });
    await executeOperation(owner, rootId, 'updateItem', { itemId, title: 'Soy milk' });
    await app.launch();
    owner.network.setOnline(true);
    await screen.findByText('Updated by someone else');

    await pressElement('toast.action');

    await waitUntil(
      'the restored title',
      async () => (await getItem(owner.database, itemId))?.title === 'Oat milk',
    );
  });

  test('a remote change that cannot be stored shows a toast', async () => {
    const { owner, rootId, itemId } = await createSharedList();
    await app.renderSignedIn();
    // The change can arrive as a commit or by a pull, which store it with different statements.
    failStatements(app.services, 'Soy milk');
    await app.launch();
    await screen.findByText('Weekly');

    await executeOperation(owner, rootId, 'updateItem', { itemId, title: 'Soy milk' });

    expect(await screen.findByText(/Couldn't sync. Check your phone/)).toBeOnTheScreen();
  });

  test('a revoked list is named in a toast', async () => {
    const { rootId } = await createSharedList();
    await app.renderSignedIn();
    await screen.findByText('Weekly');

    await app.server.revokeShare(rootId, app.session.user.id);

    expect(await screen.findByText('“Weekly” is no longer available')).toBeOnTheScreen();
  });

  test('a forbidden operation shows the view-access toast', async () => {
    await launchWithForbiddenRename();

    expect(await screen.findByText('You have view access')).toBeOnTheScreen();
  });

  test('a forbidden operation is reported by name and code only', async () => {
    await launchWithForbiddenRename();

    await screen.findByText('You have view access');

    expect(jest.mocked(app.services.crashReporter.reportRejectedOperation).mock.calls).toEqual([
      [{ operationName: 'updateItem', code: 'forbidden' }],
    ]);
  });

  test('the text of a forbidden operation can be copied from the banner on Home', async () => {
    await launchWithForbiddenRename();
    await pressElement('unsynced-banner.action');

    await pressElement('unsynced.0.copy');

    expect(app.services.clipboard.setText).toHaveBeenCalledWith('Oat milk');
  });

  test('the text of a forbidden operation can be dismissed in Settings', async () => {
    await launchWithForbiddenRename();
    await pressElement('home.settings');
    await pressElement('settings.sync.unsynced');

    await pressElement('unsynced.0.dismiss');

    expect(await screen.findByTestId('unsynced.empty')).toBeOnTheScreen();
  });
});

describe('triggers', () => {
  /** With a socket that never connects or closes, only a trigger causes another request. */
  async function launchWithoutRealtime(): Promise<jest.SpyInstance> {
    app.services.realtimeSource.connect = () => ({ subscribe() {}, close() {} });
    const getLists = jest.spyOn(app.services.syncApi, 'getLists');
    await app.renderSignedIn();
    await screen.findByTestId('home.empty');
    await waitFor(() => expect(getLists).toHaveBeenCalledTimes(1));
    return getLists;
  }

  test('requests the lists when the app resumes', async () => {
    const getLists = await launchWithoutRealtime();

    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');

    await waitFor(() => expect(getLists).toHaveBeenCalledTimes(2));
  });

  test('requests the lists when the network returns', async () => {
    const subscribe = jest.spyOn(app.services.network, 'subscribe');
    const getLists = await launchWithoutRealtime();

    for (const [listener] of subscribe.mock.calls) listener(true);

    await waitFor(() => expect(getLists).toHaveBeenCalledTimes(2));
  });
});

describe('unsaved text', () => {
  async function findKeptText(text: string) {
    await pressElement('unsynced-banner.action');
    return screen.findByText(text);
  }

  test('of the add bar is kept when the list is revoked', async () => {
    const { rootId } = await createSharedList();
    await app.renderSignedIn(`/items/${rootId}`);
    await enterText('quick-add.input', 'Rye bread');

    await app.server.revokeShare(rootId, app.session.user.id);

    expect(await findKeptText('Rye bread')).toBeOnTheScreen();
  });

  test('of the Rename panel is kept when another user deletes the item', async () => {
    const { owner, rootId, itemId } = await createSharedList();
    await app.renderSignedIn(`/items/${itemId}`);
    await pressElement('item.menu');
    await pressElement('item-menu.rename');
    await enterText('rename.input', 'Oat milk');

    await executeOperation(owner, rootId, 'deleteItems', { itemIds: [itemId] });

    expect(await findKeptText('Oat milk')).toBeOnTheScreen();
  });

  test('of the notes field is kept when the list is revoked', async () => {
    const { rootId, itemId } = await createSharedList();
    const invalidNotes = 'a'.repeat(5_001);
    await app.renderSignedIn(`/items/${itemId}`);
    await pressElement('item.details');
    await enterText('details.notes', invalidNotes);

    await app.server.revokeShare(rootId, app.session.user.id);

    expect(await findKeptText(invalidNotes)).toBeOnTheScreen();
  });
});
