import type { Session } from '@planner/core/protocol/auth';
import { startNetworkProxy, type NetworkProxy } from './network-proxy';
import { startTestDevice, type TestDevice, type TestDeviceOptions } from './test-device';
import { startTestServer, type TestServer } from './test-server';

type DeviceOverrides = Omit<TestDeviceOptions, 'serverUrl' | 'session'>;

export interface TestBackend {
  server: TestServer;
  /** The app's connection to `server`. Headless devices bypass it. */
  network: NetworkProxy;
  /** Starts a headless device, which is closed after the test. */
  startDevice(session: Session, options?: DeviceOverrides): Promise<TestDevice>;
}

/** Registers Jest hooks that run one server for the file. The fields are set inside tests only. */
export function setUpTestBackend(proxyPort = 0): TestBackend {
  const devices: TestDevice[] = [];
  const backend = {
    async startDevice(session, options) {
      const device = await startTestDevice({ serverUrl: backend.server.url, session, ...options });
      devices.push(device);
      return device;
    },
  } as TestBackend;

  beforeAll(async () => {
    backend.server = await startTestServer();
    backend.network = await startNetworkProxy(backend.server.url, proxyPort);
  });

  afterEach(async () => {
    backend.network.setOnline(true);
    await Promise.all(devices.splice(0).map((device) => device.close()));
  });

  afterAll(async () => {
    await backend.network.close();
    await backend.server.close();
  });

  return backend;
}
