import { sql } from 'kysely';
import {
  buildRename,
  getResultCodes,
  queueOperation,
  type ProtocolDevice,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { authenticateToken } from '../access/sessions';
import { createBatchStore } from './batch-store';
import { lockList } from './list-lock';
import { pushOperations } from './push-operations';

const fixture = setUpProtocolFixture();

interface Rename {
  device: ProtocolDevice;
  rootId: string;
  title: string;
}

/** Starts the pushes in one event loop iteration, so that they form one group. Each renames a root. */
async function startGroup(renames: Rename[]) {
  const { config, database } = fixture.server;
  const eventHub = fixture.server.getEventHub();
  const dependencies = { config, database, eventHub, batchStore: createBatchStore(database) };
  const sessions = await Promise.all(
    renames.map(({ device }) => authenticateToken(database, device.session.token)),
  );
  return renames.map(({ device: { deviceId }, rootId, title }, index) =>
    pushOperations(dependencies, sessions[index]!, {
      rootId,
      deviceId,
      operations: [queueOperation(buildRename(rootId, title))],
    }),
  );
}

async function createOtherList() {
  const device = await fixture.addUser();
  return { device, rootId: await device.createList() };
}

function getStoredItem(id: string) {
  return fixture.server.database
    .selectFrom('item')
    .select(['title', 'version', sql<string>`xmin::text`.as('transactionId')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

test('stores the edits of two lists in one transaction, each with its own version', async () => {
  const { owner, rootId } = fixture;
  const other = await createOtherList();

  await Promise.all(
    await startGroup([
      { device: owner, rootId, title: 'A' },
      { ...other, title: 'B' },
    ]),
  );

  const item = await getStoredItem(rootId);
  expect([item, await getStoredItem(other.rootId)]).toEqual([
    { title: 'A', version: 3, transactionId: item.transactionId },
    { title: 'B', version: 2, transactionId: item.transactionId },
  ]);
});

test('gives two pushes to the same list consecutive sequences', async () => {
  const { owner, rootId } = fixture;

  const responses = await Promise.all(
    await startGroup([
      { device: owner, rootId, title: 'A' },
      { device: owner, rootId, title: 'B' },
    ]),
  );

  expect(responses.map((response) => response.changeSequence)).toEqual([3, 4]);
});

test("authorizes each push with its own author's role", async () => {
  const viewer = await fixture.addUser('view');
  const other = await createOtherList();

  const responses = await Promise.all(
    await startGroup([
      { ...other, title: 'A' },
      { device: viewer, rootId: fixture.rootId, title: 'B' },
      { device: viewer, rootId: other.rootId, title: 'C' },
    ]),
  );

  expect(getResultCodes(...responses)).toEqual(['accepted', 'forbidden', 'listNotFound']);
});

test('sends a conflict with the commit of its own list only', async () => {
  const { owner, rootId } = fixture;
  const editor = await fixture.addUser('edit');
  const otherRootId = await owner.createList();
  await owner.push(rootId, buildRename(rootId, 'Replaced'));
  const socket = await owner.connect(rootId, otherRootId);
  const secondDevice = { ...owner, deviceId: editor.deviceId };

  await Promise.all(
    await startGroup([
      { device: secondDevice, rootId: otherRootId, title: 'A' },
      { device: editor, rootId, title: 'B' },
    ]),
  );

  const messages = [await socket.takeMessage('commit'), await socket.takeMessage('commit')];
  expect(
    Object.fromEntries(messages.map(({ commit }) => [commit.rootId, commit.conflicts])),
  ).toMatchObject({ [otherRootId]: [], [rootId]: [{ replacedValue: 'Replaced' }] });
});

test('answers a push while another list of its group is locked', async () => {
  const { server, owner, rootId } = fixture;
  const other = await createOtherList();

  const responses = await server.database.transaction().execute(async (transaction) => {
    await lockList(transaction, rootId);
    const pendingResponses = await startGroup([
      { device: owner, rootId, title: 'A' },
      { ...other, title: 'B' },
    ]);
    await pendingResponses[1];
    return pendingResponses;
  });

  expect(getResultCodes(...(await Promise.all(responses)))).toEqual(['accepted', 'accepted']);
});

test('fails only the push that PostgreSQL refuses', async () => {
  const { server, owner, rootId } = fixture;
  const other = await createOtherList();
  await sql`alter table item add check (title <> 'Refused')`.execute(server.database);

  const outcomes = await Promise.allSettled(
    await startGroup([
      { device: owner, rootId, title: 'Refused' },
      { ...other, title: 'B' },
    ]),
  );

  expect(outcomes.map((outcome) => outcome.status)).toEqual(['rejected', 'fulfilled']);
});
