import { createTestList, type TestListOptions } from '../support/list-builder';
import { setUpTestBackend } from '../support/test-backend';
import type { TestDevice } from '../support/test-device';

/** Registers the hooks of `setUpTestBackend`, for tests with headless devices only. */
export function setUpSyncTests() {
  const backend = setUpTestBackend();
  const { startDevice } = backend;

  /** An owner and an editor, each with a device that has the same synced list. */
  async function createSharedList(options: TestListOptions = {}) {
    const { server } = backend;
    const ownerSession = await server.createTestUser();
    const owner = await startDevice(ownerSession);
    const editor = await startDevice(await server.createTestUser());
    const { rootId, ids } = await createTestList(owner, options);
    await owner.waitUntilSynced();
    await server.grantShare(rootId, editor.user.id, 'edit');
    await editor.waitUntilSynced();
    return { owner, ownerSession, editor, rootId, ids };
  }

  return { getServer: () => backend.server, startDevice, createSharedList };
}

/** Brings the devices online one after another, so that their queues arrive in this order. */
export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    device.network.setOnline(true);
    await device.waitUntilSynced();
  }
}
