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
    const pendingResponses = requests.map((sendRequest) => sendRequest());
    await testDatabase.waitForBlockedBackends(requests.length);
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
