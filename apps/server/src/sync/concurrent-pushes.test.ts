import { generateId } from '@planner/core/model/ids';
import type { Operation } from '@planner/core/operations/operation';
import { sql } from 'kysely';
import {
  buildCreateItem,
  buildDelete,
  buildLink,
  buildRename,
  getResultCodes,
  queueOperation,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { setShareRole } from '../sharing/change-shares';

const fixture = setUpProtocolFixture();

function buildMove(itemId: string, parentId: string): Operation {
  return { name: 'moveItem', args: { itemId, parentId } };
}

/** Holds back all writes to `table` until every request waits for a lock, so that they overlap. */
async function runOverlapping<Response>(
  table: string,
  requests: (() => Promise<Response>)[],
): Promise<Response[]> {
  const { database, testDatabase } = fixture.server;
  const responses = await database.transaction().execute(async (transaction) => {
    await sql`lock table ${sql.table(table)} in share mode`.execute(transaction);
    const pendingResponses: Promise<Response>[] = [];
    // Requests that arrive together would share one statement.
    for (const sendRequest of requests) {
      pendingResponses.push(sendRequest());
      await testDatabase.waitForBlockedBackends(pendingResponses.length);
    }
    return pendingResponses;
  });
  return Promise.all(responses);
}

test('gives concurrent pushes consecutive sequences', async () => {
  const { owner, rootId, itemId } = fixture;

  const responses = await runOverlapping(
    'item',
    ['A', 'B', 'C'].map((title) => () => owner.push(rootId, buildRename(itemId, title))),
  );

  expect(responses.map((response) => response.changeSequence).sort()).toEqual([3, 4, 5]);
});

test('applies an edit once when two copies of its request overlap', async () => {
  const { owner, rootId, itemId } = fixture;
  const operation = queueOperation(buildRename(itemId, 'Oat milk'));

  const responses = await runOverlapping('item', [
    () => owner.push(rootId, operation),
    () => owner.push(rootId, operation),
  ]);

  expect(responses.map((response) => response.changeSequence)).toEqual([3, 3]);
});

test('stores one result when two copies of an edit that changes nothing overlap', async () => {
  const { owner, rootId, itemId } = fixture;
  const operation = queueOperation(buildRename(itemId, 'Milk'));

  const responses = await runOverlapping('item', [
    () => owner.push(rootId, operation),
    () => owner.push(rootId, operation),
  ]);

  expect(getResultCodes(...responses)).toEqual(['accepted', 'accepted']);
});

test('bases an edit on the value that an overlapping edit committed', async () => {
  const { owner, rootId, itemId } = fixture;

  const responses = await runOverlapping(
    'item',
    ['A', 'B'].map((title) => () => owner.push(rootId, buildRename(itemId, title))),
  );

  const [firstChange, secondChange] = responses
    .toSorted((left, right) => left.changeSequence - right.changeSequence)
    .map((response) => response.commit?.changeSets[0]?.[0]);
  expect(secondChange?.old).toEqual(firstChange?.new);
});

test('rejects an edit whose author loses the edit role between its read and its write', async () => {
  const { server, owner, rootId, itemId } = fixture;
  const editor = await fixture.addUser('edit');
  const share = await server.database
    .selectFrom('share')
    .select('id')
    .where('rootId', '=', rootId)
    .executeTakeFirstOrThrow();

  const { response } = await server.database.transaction().execute(async (transaction) => {
    await sql`lock table item in share mode`.execute(transaction);
    const pendingResponse = editor.push(rootId, buildRename(itemId, 'Oat milk'));
    await server.testDatabase.waitForBlockedBackends(1);
    const dependencies = { ...server, eventHub: server.getEventHub() };
    await setShareRole(dependencies, { rootId, userId: owner.userId }, share.id, 'view');
    return { response: pendingResponse };
  });

  expect(getResultCodes(await response)).toEqual(['forbidden']);
});

test('rejects one of two opposite moves', async () => {
  const { owner, rootId, itemId } = fixture;
  const otherItemId = await owner.createItem(rootId);

  const responses = await runOverlapping('item', [
    () => owner.push(rootId, buildMove(itemId, otherItemId)),
    () => owner.push(rootId, buildMove(otherItemId, itemId)),
  ]);

  expect(getResultCodes(...responses).sort()).toEqual(['accepted', 'moveIntoItself']);
});

test('rejects one of three dependsOn links that form a cycle across three lists', async () => {
  const { owner } = fixture;
  const [a, b, c] = [fixture.rootId, await owner.createList(), await owner.createList()];

  const responses = await runOverlapping('link', [
    () => owner.push(a, buildLink(a, b, 'dependsOn')),
    () => owner.push(b, buildLink(b, c, 'dependsOn')),
    () => owner.push(c, buildLink(c, a, 'dependsOn')),
  ]);

  expect(getResultCodes(...responses).sort()).toEqual(['accepted', 'accepted', 'dependencyCycle']);
});

test('removes a link when two restores would close a cycle across lists', async () => {
  const { owner } = fixture;
  const [a, b, c] = [fixture.rootId, await owner.createList(), await owner.createList()];
  const d = await owner.createList();
  const [deletionOfB, deletionOfD] = [
    queueOperation(buildDelete(b)),
    queueOperation(buildDelete(d)),
  ];
  await owner.push(a, buildLink(a, b, 'dependsOn'));
  await owner.push(b, buildLink(b, c, 'dependsOn'), deletionOfB);
  await owner.push(c, buildLink(c, d, 'dependsOn'));
  await owner.push(d, buildLink(d, a, 'dependsOn'), deletionOfD);

  const responses = await runOverlapping('item', [
    () =>
      owner.push(b, { name: 'restoreItems', args: { itemIds: [b], deletionId: deletionOfB.id } }),
    () =>
      owner.push(d, { name: 'restoreItems', args: { itemIds: [d], deletionId: deletionOfD.id } }),
  ]);

  const results = responses.flatMap((response) => response.results);
  expect(results.filter((result) => 'warning' in result)).toHaveLength(1);
});

test('rejects one of two inserts of the same item id into different lists', async () => {
  const { owner, rootId } = fixture;
  const otherRootId = await owner.createList();
  const itemId = generateId();

  const responses = await runOverlapping('item', [
    () => owner.push(rootId, buildCreateItem(itemId, rootId)),
    () => owner.push(otherRootId, buildCreateItem(itemId, otherRootId)),
  ]);

  expect(getResultCodes(...responses).sort()).toEqual(['accepted', 'invalid']);
});

test('runs an operation once when two copies of its request overlap', async () => {
  const { owner, rootId } = fixture;
  const itemId = generateId();
  const operation = queueOperation(buildCreateItem(itemId, rootId));

  const responses = await runOverlapping('item', [
    () => owner.push(rootId, operation),
    () => owner.push(rootId, operation),
  ]);

  const expectedResult = { operationId: operation.id, status: 'accepted', changeSequence: 3 };
  expect(responses.flatMap((response) => response.results)).toEqual([
    expectedResult,
    expectedResult,
  ]);
});
