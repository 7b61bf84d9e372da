import { generateId } from '@planner/core/model/ids';
import type { Item } from '@planner/core/model/types';
import {
  buildRename,
  getPulledRows,
  getResultCodes,
  queueOperation,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();

async function getStoredItem(itemId: string): Promise<Item | undefined> {
  const { pages } = await fixture.owner.pull(fixture.rootId);
  return getPulledRows(pages, 'item').find((item) => item.id === itemId);
}

describe('a repeated operation', () => {
  test('returns its stored result and changes nothing', async () => {
    const { owner, rootId, itemId } = fixture;
    const operation = queueOperation(buildRename(itemId, 'A'));
    const { results } = await owner.push(rootId, operation);
    await owner.push(rootId, buildRename(itemId, 'B'));

    expect(await owner.push(rootId, operation)).toMatchObject({ results, commit: null });
  });

  test('runs once within one batch', async () => {
    const { owner, rootId, itemId } = fixture;
    const operation = queueOperation(buildRename(itemId, 'A'));

    await owner.push(rootId, operation, buildRename(itemId, 'B'), operation);

    expect(await getStoredItem(itemId)).toMatchObject({ title: 'B' });
  });

  test('stays rejected after the user gains the edit role', async () => {
    const { server, rootId, itemId } = fixture;
    const viewer = await fixture.addUser('view');
    const operation = queueOperation(buildRename(itemId, 'A'));
    await viewer.push(rootId, operation);
    await server.grantShare(rootId, viewer.userId, 'edit');

    expect(getResultCodes(await viewer.push(rootId, operation))).toEqual(['forbidden']);
  });

  test('stays accepted after the user loses access', async () => {
    const { server, rootId, itemId } = fixture;
    const editor = await fixture.addUser('edit');
    const operation = queueOperation(buildRename(itemId, 'A'));
    await editor.push(rootId, operation);
    await server.revokeShare(rootId, editor.userId);

    expect(getResultCodes(await editor.push(rootId, operation))).toEqual(['accepted']);
  });

  test("does not match another user's operation id", async () => {
    const { owner, rootId, itemId } = fixture;
    const editor = await fixture.addUser('edit');
    const id = generateId();
    await owner.push(rootId, { ...queueOperation(buildRename(itemId, 'A')), id });

    await editor.push(rootId, { ...queueOperation(buildRename(itemId, 'B')), id });

    expect(await getStoredItem(itemId)).toMatchObject({ title: 'B' });
  });
});
