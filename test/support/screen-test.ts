import { getItem, type ItemWithValues } from '@planner/client/queries/items';
import type { Session } from '@planner/core/protocol/auth';
import { waitFor } from '@testing-library/react-native';
import { installApp, type AppInstallation } from './app-installation';
import type { Services } from '../../apps/mobile/src/services/types';
import { writeStoredSession } from '../../apps/mobile/src/session/stored-session';
import { setUpTestBackend, type TestBackend } from './test-backend';
import { startTestDevice, type TestDevice } from './test-device';

export interface ScreenTest extends TestBackend {
  /** An account that is new in each test. */
  session: Session;
  /** A second device of that account, to create lists on and to read what the app has synced. */
  device: TestDevice;
  /** The fakes are Jest mocks: `jest.mocked(services.files.pickFile).mockResolvedValue(file)`. */
  services: Services;
  /** Renders the app at `path`, signed in and with the account's lists already downloaded. */
  renderSignedIn(path?: string): Promise<void>;
  /** Renders the app at `path` with whatever it has stored: at first, no session. */
  launch(path?: string): Promise<void>;
  /** Waits until the item on `device` has `expectedFields`. Each field is compared as a whole. */
  waitForItem(itemId: string, expectedFields: Partial<ItemWithValues>): Promise<void>;
}

/**
 * Registers Jest hooks that give each test the real app on a real server.
 *
 * @example
 * const app = setUpScreenTest();
 *
 * test('shows the items of a list', async () => {
 *   const { rootId } = await createTestList(app.device, { items: ['Milk'] });
 *   await app.renderSignedIn(`/items/${rootId}`);
 *   expect(await screen.findByText('Milk')).toBeOnTheScreen();
 * });
 */
export function setUpScreenTest(): ScreenTest {
  const app = setUpTestBackend() as ScreenTest;
  let installation: AppInstallation;

  async function downloadLists(): Promise<void> {
    const { server, services, session } = app;
    const connection = await services.databases.openDatabase(session.user.id);
    const downloader = await startTestDevice({ serverUrl: server.url, session, connection });
    await downloader.waitUntilSynced();
    await downloader.close();
  }

  beforeEach(async () => {
    installation = await installApp(app.network.url);
    app.services = installation.services;
    app.launch = installation.launch;
    app.session = await app.server.createTestUser();
    app.device = await app.startDevice(app.session);
  });

  afterEach(() => installation.uninstall());

  app.renderSignedIn = async (path) => {
    await app.device.waitUntilSynced();
    await downloadLists();
    await writeStoredSession(app.services.secureStorage, app.session);
    await app.launch(path);
  };

  app.waitForItem = (itemId, expectedFields) =>
    waitFor(async () =>
      expect(await getItem(app.device.database, itemId)).toEqual(
        expect.objectContaining(expectedFields),
      ),
    );

  return app;
}
