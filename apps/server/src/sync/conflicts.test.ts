import {
  buildRename,
  createProtocolDevice,
  queueOperation,
  type ProtocolDevice,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();
let editor: ProtocolDevice;

beforeEach(async () => {
  editor = await fixture.addUser('edit');
  await fixture.owner.push(
    fixture.rootId,
    queueOperation(buildRename(fixture.itemId, 'Oat milk'), 2),
  );
});

async function pullConflicts(device: ProtocolDevice, cursor = 2): Promise<unknown[]> {
  return (await device.pull(fixture.rootId, { cursor })).conflicts;
}

function renameItem(device: ProtocolDevice, title: string, baseVersion: number): Promise<unknown> {
  return device.push(
    fixture.rootId,
    queueOperation(buildRename(fixture.itemId, title), baseVersion),
  );
}

test('sends the replaced value to the losing device in its next pull', async () => {
  await renameItem(editor, 'Soy milk', 2);

  expect(await pullConflicts(fixture.owner)).toEqual([
    { changeSequence: 4, itemId: fixture.itemId, field: 'title', replacedValue: 'Oat milk' },
  ]);
});

test('sends the conflict to the losing device with the commit', async () => {
  const socket = await fixture.owner.connect(fixture.rootId);

  await renameItem(editor, 'Soy milk', 2);

  const { commit } = await socket.takeMessage('commit');
  expect(commit.conflicts).toMatchObject([{ field: 'title', replacedValue: 'Oat milk' }]);
});

test('sends no conflict to a third device', async () => {
  const socket = await (await fixture.addUser('view')).connect(fixture.rootId);

  await renameItem(editor, 'Soy milk', 2);

  expect((await socket.takeMessage('commit')).commit.conflicts).toEqual([]);
});

test('sends no conflict to the winning device', async () => {
  await renameItem(editor, 'Soy milk', 2);

  expect(await pullConflicts(editor)).toEqual([]);
});

test('does not repeat a conflict at or before the cursor', async () => {
  await renameItem(editor, 'Soy milk', 2);

  expect(await pullConflicts(fixture.owner, 4)).toEqual([]);
});

test('records one conflict when a batch writes the field twice', async () => {
  const { owner, rootId, itemId } = fixture;

  await editor.push(rootId, buildRename(itemId, 'A'), buildRename(itemId, 'B'));

  expect(await pullConflicts(owner)).toMatchObject([{ replacedValue: 'Oat milk' }]);
});

test('records a conflict between two devices of one user', async () => {
  const { server, owner } = fixture;

  await renameItem(createProtocolDevice(server.url, owner.session), 'Soy milk', 2);

  expect(await pullConflicts(owner)).toHaveLength(1);
});

test('records a cleared attribute value as null', async () => {
  const { owner, rootId, itemId } = fixture;
  const args = { itemIds: [itemId], defId: 'aisle' };
  await owner.push(rootId, { name: 'setAttributeValue', args: { ...args, value: '1' } });
  await owner.push(rootId, { name: 'setAttributeValue', args: { ...args, value: null } });

  await editor.push(rootId, { name: 'setAttributeValue', args: { ...args, value: '2' } });

  expect(await pullConflicts(owner)).toMatchObject([{ field: 'value:aisle', replacedValue: null }]);
});

describe('records no conflict', () => {
  test('when baseVersion includes the earlier write', async () => {
    await fixture.owner.createItem(fixture.rootId);

    await renameItem(editor, 'Soy milk', 3);

    expect(await pullConflicts(fixture.owner)).toEqual([]);
  });

  test('for an equal value', async () => {
    await renameItem(editor, 'Oat milk', 2);

    expect(await pullConflicts(fixture.owner)).toEqual([]);
  });

  test("for a device's own earlier write", async () => {
    await renameItem(fixture.owner, 'Soy milk', 2);

    expect(await pullConflicts(fixture.owner)).toEqual([]);
  });

  test('for another field of the item', async () => {
    const { owner, rootId, itemId } = fixture;

    await editor.push(rootId, { name: 'updateItem', args: { itemId, notes: 'Chilled' } });

    expect(await pullConflicts(owner)).toEqual([]);
  });
});
