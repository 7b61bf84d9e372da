import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cleanup, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from '../../apps/mobile/src/app-providers';
import type { Services } from '../../apps/mobile/src/services/types';
import { createTestServices } from './test-services';

const ROUTES_DIRECTORY = join(__dirname, '../../apps/mobile/src/app');

/** The app on one device. Its storage persists between launches. */
export interface AppInstallation {
  services: Services;
  /** Renders the app at `path`, after terminating it if it runs. */
  launch(path?: string): Promise<void>;
  uninstall(): Promise<void>;
}

export async function installApp(serverUrl: string): Promise<AppInstallation> {
  const databaseDirectory = await mkdtemp(join(tmpdir(), 'planner-app-'));
  const services = createTestServices(serverUrl, databaseDirectory);

  return {
    services,
    async launch(path = '/') {
      await cleanup();
      // Sync updates the screen at any time, so React must not expect every update inside act().
      Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
      // This is AppRoot without require.context, which only Metro has. expo-router's renderRouter
      // would enable fake timers, which stop the server and the sync engine.
      await render(
        <AppProviders services={services}>
          <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={path} />
        </AppProviders>,
      );
    },
    async uninstall() {
      await cleanup();
      await rm(databaseDirectory, { recursive: true });
    },
  };
}
