import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@planner/core/durations';
import { MAX_NUMERIC_VALUE, TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { getLists } from '@planner/client/queries/lists';
import { purgeExpiredData } from '@planner/server/sync/purge';
import { createTestList } from '../support/list-builder';
import type { TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { assertEqualsServer, assertExactlyOnce, type OperationRecord } from './final-state';
import { COUNTER_TITLE, generateOperation } from './generate-operation';
import { createRandom, type Random } from './random';
import { startSimulatedDevice, type SimulatedDevice } from './simulated-device';
import { assertValidRows } from './tree-invariants';

const STEP_COUNT = 200;
const USER_COUNT = 3;
const INITIAL_ITEMS = [
  { title: COUNTER_TITLE, values: { quantity: MAX_NUMERIC_VALUE } },
  'A',
  'B',
  'C',
];

interface Simulation {
  server: TestServer;
  random: Random;
  devices: SimulatedDevice[];
  rootIds: string[];
  records: OperationRecord[];
}

type Step = (simulation: Simulation, device: SimulatedDevice) => Promise<unknown>;

const WEIGHTED_STEPS: [number, Step][] = [
  [120, executeRandomOperation],
  [12, executeOppositeMoves],
  [1, addList],
  [6, async (_simulation, { client }) => client.network.setOnline(false)],
  [18, async (_simulation, { client }) => client.network.setOnline(true)],
  [3, (_simulation, device) => device.restartClient()],
  [3, async (_simulation, { client }) => client.requestSync()],
  [8, changeAccess],
  [2, purgeTrash],
  [12, ({ random }) => sleep(random.getInteger(20))],
];

/**
 * Runs one seed and resolves to the number of accepted operations. The seed fixes the sequence of
 * steps. Requests run concurrently on real sockets, so their interleaving differs between runs.
 */
export async function runSimulation(server: TestServer, seed: number): Promise<number> {
  const random = createRandom(seed);
  const simulation: Simulation = { server, random, devices: [], rootIds: [], records: [] };
  const { devices } = simulation;
  try {
    await startDevices(simulation, seed);
    const schedule = Array.from(
      { length: STEP_COUNT },
      () => [random.pickWeighted(WEIGHTED_STEPS), random.pickElement(devices)] as const,
    );
    for (const [runStep, device] of schedule) {
      await runStep(simulation, device);
      await sleep(0);
      await Promise.all(devices.map(({ assertValid }) => assertValid()));
    }
    return await assertConvergence(simulation);
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}

/** Starts 3 to 5 devices of three users, with two lists that all of them can edit. */
async function startDevices(simulation: Simulation, seed: number): Promise<void> {
  const { server, random, devices } = simulation;
  const sessions = await Promise.all(
    Array.from({ length: USER_COUNT }, () => server.createTestUser()),
  );
  const deviceCount = USER_COUNT + random.getInteger(3);
  for (let index = 0; index < deviceCount; index += 1) {
    devices.push(
      await startSimulatedDevice(
        server.url,
        sessions[index % USER_COUNT],
        createRandom(seed * 10 + index),
      ),
    );
  }
  for (const owner of devices.slice(0, 2)) {
    const rootId = await addList(simulation, owner);
    await waitUntil(
      'the list is uploaded',
      () => owner.client.getSyncStatus().pendingOperationCount === 0,
    );
    for (const { user } of sessions.filter((session) => session !== owner.session)) {
      await server.grantShare(rootId, user.id, 'edit');
    }
  }
  for (const { client } of devices) client.requestSync();
}

async function addList({ rootIds }: Simulation, { client }: SimulatedDevice): Promise<string> {
  const { rootId } = await createTestList(client, { template: 'bom', items: INITIAL_ITEMS });
  rootIds.push(rootId);
  return rootId;
}

async function executeRandomOperation(
  simulation: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const { random, rootIds } = simulation;
  const rootId = random.pickElement(rootIds);
  await executeAndRecord(
    simulation,
    device,
    rootId,
    await generateOperation(device.client, rootId, random),
  );
}

/** Two devices move two items into each other at the same moment, which only the list lock orders. */
async function executeOppositeMoves(
  simulation: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const { random, devices } = simulation;
  const { database } = device.client;
  const rootId = random.pickElement(await getLists(database))?.rootId ?? '';
  const siblings = await database
    .selectFrom('item')
    .select('id')
    .where('parentId', '=', rootId)
    .where('title', '!=', COUNTER_TITLE)
    .where('deleted', '=', false)
    .execute();
  if (siblings.length < 2) return;
  const [{ id: firstId }, { id: secondId }] = siblings;
  await Promise.all([
    executeAndRecord(simulation, device, rootId, {
      name: 'moveItem',
      args: { itemId: firstId, parentId: secondId },
    }),
    executeAndRecord(simulation, random.pickElement(devices), rootId, {
      name: 'moveItem',
      args: { itemId: secondId, parentId: firstId },
    }),
  ]);
}

async function executeAndRecord(
  { records }: Simulation,
  device: SimulatedDevice,
  rootId: string,
  operation,
): Promise<void> {
  const { client } = device;
  const execution = client.executeOperations(rootId, [operation]);
  // This read waits for the connection right behind the write, so no push can come between them.
  const queue = client.database.selectFrom('pendingOp').select('id').execute();
  const [result, queuedRows] = await Promise.all([execution, queue]);
  const id = result.operationIds?.[0];
  if (queuedRows.some((row) => row.id === id)) records.push({ id, rootId, operation, device });
}

async function changeAccess(
  { server, random, rootIds }: Simulation,
  { session }: SimulatedDevice,
): Promise<void> {
  const rootId = random.pickElement(rootIds);
  const role = random.pickElement(['edit', 'edit', 'edit', 'view', null] as const);
  const list = await server.database
    .selectFrom('list')
    .select('ownerId')
    .where('rootId', '=', rootId)
    .executeTakeFirst();
  if (!list || list.ownerId === session.user.id) return;
  await (role
    ? server.grantShare(rootId, session.user.id, role)
    : server.revokeShare(rootId, session.user.id));
}

/** Purges everything that is in Trash now. */
async function purgeTrash({ server }: Simulation): Promise<void> {
  const now = new Date(Date.now() + TRASH_RETENTION_DAYS * DAY_MS);
  await purgeExpiredData({ database: server.database, eventHub: server.getEventHub() }, now);
}

async function assertConvergence({
  server,
  devices,
  rootIds,
  records,
}: Simulation): Promise<number> {
  for (const device of devices) device.stopFaults();
  await Promise.all(devices.map(waitUntilDrained));

  // A lost last event is found at the next resume or periodic refresh, which requestSync stands for.
  for (const { client } of devices) client.requestSync();
  let difference;
  await waitUntil(
    'every device equals the server',
    async () => {
      for (const { client } of devices) await client.waitUntilSynced();
      difference = await Promise.all(
        devices.map((device) => assertEqualsServer(device, server.database)),
      ).then(
        () => null,
        (error) => error,
      );
      return difference === null;
    },
    1_000,
  ).catch((error) => Promise.reject(difference ?? error));

  const selectRows = (table) =>
    server.database.selectFrom(table).selectAll().where('rootId', 'in', rootIds).execute();
  assertValidRows(await selectRows('item'), await selectRows('link'));
  assert.deepEqual(devices.flatMap((device) => device.errors).map(String), []);
  return assertExactlyOnce(records, server.database, rootIds);
}

/** The queue has to drain without a `requestSync`. The error names the operations that remain. */
async function waitUntilDrained({ client }: SimulatedDevice): Promise<void> {
  try {
    await waitUntil('the queue to drain', () => client.getSyncStatus().pendingOperationCount === 0);
  } catch (cause) {
    const queue = await client.database
      .selectFrom('pendingOp')
      .select(['rootId', 'prerequisiteRootId', 'acceptedSequence', 'payload'])
      .execute();
    const lists = await client.database.selectFrom('list').selectAll().execute();
    throw new Error(`the queue did not drain: ${JSON.stringify({ queue, lists })}`, { cause });
  }
}
