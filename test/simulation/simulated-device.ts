import { setTimeout as sleep } from 'node:timers/promises';
import { NetworkError } from '@planner/client/api/errors';
import type { Session } from '@planner/core/protocol/auth';
import type { RequestInterceptor } from '../support/faulty-network';
import { openSqliteConnection } from '../support/sqlite-connection';
import { startTestDevice, type TestDevice } from '../support/test-device';
import type { Random } from './random';
import { assertValidDevice } from './tree-invariants';

const MAX_DELAY_MS = 30;
const MESSAGE_LOSS_PROBABILITY = 0.15;

export interface SimulatedDevice {
  session: Session;
  /** Replaced by `restartClient`. */
  client: TestDevice;
  /** The lists whose queued operations the device dropped, with a notice, because it lost access. */
  abandonedRootIds: Set<string>;
  /** Errors of the sync engine that no injected fault explains. */
  errors: unknown[];
  /** Checks the tree invariants, unless no row has changed since the last check. */
  assertValid(): Promise<void>;
  /** Drops the client with its requests in flight, and opens a new one on the same SQLite database. */
  restartClient(): Promise<void>;
  /** Goes online and injects no more faults. */
  stopFaults(): void;
  close(): Promise<void>;
}

export async function startSimulatedDevice(
  serverUrl: string,
  session: Session,
  random: Random,
): Promise<SimulatedDevice> {
  const sqlite = openSqliteConnection();
  const connection = { execute: sqlite.execute, close: async () => {} };
  const abandonedRootIds = new Set<string>();
  const errors: unknown[] = [];
  let hasUncheckedChanges = false;

  async function startClient(): Promise<TestDevice> {
    const client = await startTestDevice({ serverUrl, session, connection });
    const interceptor = createFaultInjector(random);
    client.network.interceptors = {
      getLists: interceptor,
      pushOperations: interceptor,
      pullRows: interceptor,
    };
    client.network.shouldDropMessage = () => random.hasChance(MESSAGE_LOSS_PROBABILITY);
    client.events.on('dataChange', () => (hasUncheckedChanges = true));
    client.events.on('syncError', (error) => {
      // A pull answers 404 after a revocation, and 409 after a purge between two pages.
      if (![404, 409].includes(error.status)) errors.push(error);
    });
    client.events.on('notice', (notice) => {
      if (notice.type === 'operationsRejected' && notice.code === 'listNotFound')
        abandonedRootIds.add(notice.rootId);
    });
    return client;
  }

  const device: SimulatedDevice = {
    session,
    client: await startClient(),
    abandonedRootIds,
    errors,
    async assertValid() {
      if (!hasUncheckedChanges) return;
      hasUncheckedChanges = false;
      await assertValidDevice(device.client.database);
    },
    async restartClient() {
      await device.client.close();
      device.client = await startClient();
    },
    stopFaults() {
      const { network } = device.client;
      network.interceptors = {};
      network.shouldDropMessage = () => false;
      network.setOnline(true);
    },
    async close() {
      await device.client.close();
      await sqlite.close();
    },
  };
  return device;
}

function createFaultInjector(random: Random): RequestInterceptor {
  const delayRandomly = () => sleep(random.getInteger(MAX_DELAY_MS));
  const faults = {
    none: (sendRequest) => sendRequest(),
    lostRequest: () => Promise.reject(new NetworkError('the request was lost')),
    lostResponse: (sendRequest) =>
      sendRequest().then(() => Promise.reject(new NetworkError('the response was lost'))),
    delayedRequest: (sendRequest) => delayRandomly().then(sendRequest),
    delayedResponse: (sendRequest) => sendRequest().finally(delayRandomly),
    repeatedRequest: (sendRequest) => Promise.race([sendRequest(), sendRequest()]),
    // The device gives up, and the request reaches the server afterwards.
    lateRequest(sendRequest) {
      delayRandomly()
        .then(sendRequest)
        .catch(() => undefined);
      return Promise.reject(new NetworkError('the request timed out'));
    },
  } satisfies Record<string, RequestInterceptor>;
  const weightedFaults = Object.values(faults).map(
    (fault) => [fault === faults.none ? 8 : 1, fault] as const,
  );
  return (sendRequest) => random.pickWeighted(weightedFaults)(sendRequest);
}
