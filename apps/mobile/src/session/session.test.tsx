import { generateId } from '@planner/core/model/ids';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { startTestDevice } from '../../../../test/support/test-device';
import { createTestList, executeOperation } from '../../../../test/support/list-builder';
import { pressElement, signInAs } from '../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../test/support/screen-test';
import { waitUntil } from '../../../../test/support/wait-until';
import { readStoredSession, writeStoredSession } from './stored-session';

const app = setUpScreenTest();

/** Leaves the app's database with one pending createList operation for each title. */
async function storePendingLists(titles: string[]): Promise<void> {
  const { network, services, session } = app;
  network.setOnline(false);
  const connection = await services.databases.openDatabase(session.user.id);
  const device = await startTestDevice({ serverUrl: network.url, session, connection });
  for (const title of titles) {
    await executeOperation(device, generateId(), 'createList', {
      title,
      template: 'blank',
      attributeDefs: [],
    });
  }
  await device.close();
  await writeStoredSession(services.secureStorage, session);
}

/** Ends the app's session only: the second device keeps its own. */
async function launchWithExpiredSession(): Promise<void> {
  await writeStoredSession(app.services.secureStorage, { ...app.session, token: 'expired' });
  app.network.setOnline(true);
  await app.launch();
}

async function signOut(): Promise<void> {
  await pressElement('home.settings');
  await pressElement('settings.sign-out');
}

async function countServerLists(userId: string): Promise<number> {
  const roots = await app.server.database
    .selectFrom('item')
    .select('id')
    .where('ownerId', '=', userId)
    .where('parentId', 'is', null)
    .execute();
  return roots.length;
}

describe('launch', () => {
  test('opens the cached lists while the server is unreachable', async () => {
    await createTestList(app.device, { title: 'Weekly' });
    app.network.setOnline(false);

    await app.renderSignedIn();

    expect(await screen.findByText('Weekly')).toBeOnTheScreen();
    expect(await screen.findByTestId('sync-banner.offline')).toBeOnTheScreen();
  });

  test('discards a stored token that has no database', async () => {
    await writeStoredSession(app.services.secureStorage, app.session);

    await app.launch();

    await screen.findByTestId('sign-in');
    await waitFor(async () =>
      expect(await readStoredSession(app.services.secureStorage)).toBeNull(),
    );
  });

  test('asks for an update when the database has a newer user_version', async () => {
    jest.mocked(app.services.crashReporter.reportError).mockImplementation(() => {});
    await storePendingLists([]);
    const connection = await app.services.databases.openDatabase(app.session.user.id);
    await connection.execute('PRAGMA user_version = 999', []);
    await connection.close();

    await app.launch();

    expect(await screen.findByText('Update the app')).toBeOnTheScreen();
  });

  test('keeps pending operations when the database opens only on the second attempt', async () => {
    jest.mocked(app.services.crashReporter.reportError).mockImplementation(() => {});
    await storePendingLists(['Weekly']);
    jest
      .spyOn(app.services.databases, 'openDatabase')
      .mockRejectedValueOnce(new Error('disk full'));
    await app.launch();

    await pressElement('storage-failure.retry');

    expect(await screen.findByText('Weekly')).toBeOnTheScreen();
  });
});

describe('expired session', () => {
  test('sends all 20 pending operations after sign-in', async () => {
    await storePendingLists(Array.from({ length: 20 }, (_, index) => `List ${index}`));
    await launchWithExpiredSession();
    await screen.findByText('Your session has ended. 20 changes will sync once you sign in.');

    await pressElement('sync-banner.session-expired.action');
    await signInAs(app.server, app.session.user);

    await waitUntil(
      '20 lists on the server',
      async () => (await countServerLists(app.session.user.id)) === 20,
    );
    expect(await screen.findByTestId('home')).toBeOnTheScreen();
  });

  test('leaves no screen beneath Home after sign-in', async () => {
    await storePendingLists(['Weekly']);
    await launchWithExpiredSession();

    await pressElement('sync-banner.session-expired.action');
    await signInAs(app.server, app.session.user);

    await screen.findByTestId('home.list.Weekly');
    expect(router.canGoBack()).toBe(false);
  });

  test('keeps pending operations for their account when another user signs in', async () => {
    const otherUser = (await app.server.createTestUser()).user;
    await storePendingLists(['Weekly']);
    await launchWithExpiredSession();

    await pressElement('sync-banner.session-expired.action');
    await signInAs(app.server, otherUser);
    await screen.findByText('No lists yet');
    await signOut();
    await signInAs(app.server, app.session.user);

    expect(await screen.findByText('Weekly')).toBeOnTheScreen();
    expect(await countServerLists(otherUser.id)).toBe(0);
  });
});

describe('sign-out', () => {
  test('names the count of pending operations in its confirmation', async () => {
    const requestConfirmation = jest.mocked(app.services.dialogs.requestConfirmation);
    requestConfirmation.mockResolvedValue(false);
    await storePendingLists(['A', 'B', 'C']);
    await app.launch();

    await signOut();

    expect(requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: "3 changes haven't synced" }),
    );
    expect(screen.getByTestId('settings')).toBeOnTheScreen();
  });

  test('removes the token and the database', async () => {
    await app.renderSignedIn();

    await signOut();

    await screen.findByTestId('sign-in');
    await waitFor(async () =>
      expect(await readStoredSession(app.services.secureStorage)).toBeNull(),
    );
    expect(await app.services.databases.hasDatabase(app.session.user.id)).toBe(false);
  });

  test('neither shows nor sends the data of the first user after a second signs in', async () => {
    const otherUser = (await app.server.createTestUser()).user;
    await storePendingLists(['Private']);
    await app.launch();
    await signOut();
    await screen.findByTestId('sign-in');
    app.network.setOnline(true);

    await signInAs(app.server, otherUser);

    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
    expect(await countServerLists(otherUser.id)).toBe(0);
    expect(await countServerLists(app.session.user.id)).toBe(0);
  });
});
