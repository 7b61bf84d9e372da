import type { ShareRole } from '@planner/core/model/types';
import type { ServerConfig } from '@planner/server/config';
import { createProtocolDevice, type ProtocolDevice } from './protocol-device';
import { createTestApis, type TestApis } from './test-apis';
import { startTestServer, type TestServer } from './test-server';

export interface ProtocolFixture {
  server: TestServer;
  api: TestApis;
  /** A new user for each test. */
  owner: ProtocolDevice;
  /** The owner's list, at changeSequence 2. */
  rootId: string;
  /** The only child of the root, titled "Milk". */
  itemId: string;
  /** Returns a new user's device. With `role`, the user has that role on `rootId`. */
  addUser(role?: ShareRole): Promise<ProtocolDevice>;
}

/** Registers Jest hooks: one server for the file, and a new owner and list for each test. */
export function setUpProtocolFixture(overrides?: Partial<ServerConfig>): ProtocolFixture {
  const fixture = {
    async addUser(role) {
      const { server, rootId } = fixture;
      const device = createProtocolDevice(server.url, await server.createTestUser());
      if (role) await server.grantShare(rootId, device.userId, role);
      return device;
    },
  } as ProtocolFixture;

  beforeAll(async () => {
    fixture.server = await startTestServer(overrides);
    fixture.api = createTestApis(fixture.server);
  });
  beforeEach(async () => {
    fixture.owner = await fixture.addUser();
    fixture.rootId = await fixture.owner.createList();
    fixture.itemId = await fixture.owner.createItem(fixture.rootId);
  });
  afterAll(() => fixture.server.close());
  return fixture;
}
