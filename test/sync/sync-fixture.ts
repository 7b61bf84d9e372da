import { createTestList, type TestListOptions } from '../support/list-builder';
import { startTestDevice, type TestDevice, type TestDeviceOptions } from '../support/test-device';
import { startTestServer, type TestServer } from '../support/test-server';

/** Registers the hooks that start one server per test file and close each test's devices. */
export function setUpSyncTests() {
  let server: TestServer;
  const devices: TestDevice[] = [];

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  afterAll(() => server.close());

  async function startDevice(options: Omit<TestDeviceOptions, 'serverUrl'>) {
    const device = await startTestDevice({ serverUrl: server.url, ...options });
    devices.push(device);
    return device;
  }

  /** An owner and an editor, each with a device that has the same synced list. */
  async function createSharedList(options: TestListOptions = {}) {
    const ownerSession = await server.createTestUser();
    const owner = await startDevice({ session: ownerSession });
    const editor = await startDevice({ session: await server.createTestUser() });
    const { rootId, ids } = await createTestList(owner, options);
    await owner.waitUntilSynced();
    await server.grantShare(rootId, editor.user.id, 'edit');
    await editor.waitUntilSynced();
    return { owner, ownerSession, editor, rootId, ids };
  }

  return { getServer: () => server, startDevice, createSharedList };
}

/** Brings the devices online one after another, so that their queues arrive in this order. */
export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    device.network.setOnline(true);
    await device.waitUntilSynced();
  }
}
