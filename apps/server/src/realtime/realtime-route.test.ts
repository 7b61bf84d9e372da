import { generateId } from '@planner/core/model/ids';
import { PROTOCOL_VERSION } from '@planner/core/protocol/http';
import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import {
  buildDelete,
  buildRename,
  createProtocolDevice,
  queueOperation,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { openProtocolSocket } from '../../../../test/support/protocol-socket';

const fixture = setUpProtocolFixture();

describe('authenticate', () => {
  test.each([
    ['an unknown token', { token: 'unknown' }, CLOSE_CODES.sessionEnded],
    ['another protocolVersion', { protocolVersion: 0 }, CLOSE_CODES.updateRequired],
    ['a malformed deviceId', { deviceId: 'x' }, CLOSE_CODES.invalidMessage],
  ])('closes the socket for %s', async (_description, fields, expectedCode) => {
    const { server, owner } = fixture;
    const socket = await openProtocolSocket(server.url);

    socket.sendMessage({
      type: 'authenticate',
      token: owner.session.token,
      deviceId: owner.deviceId,
      protocolVersion: PROTOCOL_VERSION,
      ...fields,
    });

    expect(await socket.waitForClose()).toMatchObject({ code: expectedCode });
  });

  test('must precede subscribe', async () => {
    const socket = await openProtocolSocket(fixture.server.url);

    socket.sendMessage({ type: 'subscribe', rootIds: [fixture.rootId] });

    expect(await socket.waitForClose()).toMatchObject({ code: CLOSE_CODES.invalidMessage });
  });
});

describe('subscribe', () => {
  test('is answered with the sequences of the viewable lists only', async () => {
    const { owner, rootId } = fixture;
    const privateRootId = await (await fixture.addUser()).createList();
    const socket = await owner.connect();

    const lists = await socket.subscribe([rootId, privateRootId, generateId()]);

    expect(lists).toEqual([{ rootId, changeSequence: 2 }]);
  });

  test('replaces the earlier subscriptions', async () => {
    const { owner, rootId, itemId } = fixture;
    const socket = await (await fixture.addUser('view')).connect(rootId);
    await socket.subscribe([]);

    await owner.push(rootId, buildRename(itemId, 'A'));

    await socket.subscribe([]);
    expect(socket.messages).toEqual([]);
  });

  test('closes the socket if the session no longer exists', async () => {
    const { server, owner } = fixture;
    const socket = await owner.connect();
    await server.database.deleteFrom('session').where('userId', '=', owner.userId).execute();

    socket.sendMessage({ type: 'subscribe', rootIds: [] });

    expect(await socket.waitForClose()).toMatchObject({ code: CLOSE_CODES.sessionEnded });
  });
});

describe('a commit', () => {
  test('reaches a viewer', async () => {
    const { owner, rootId, itemId } = fixture;
    const socket = await (await fixture.addUser('view')).connect(rootId);

    const { commit } = await owner.push(rootId, buildRename(itemId, 'A'));

    expect(await socket.takeMessage('commit')).toEqual({ type: 'commit', commit });
  });

  test("reaches the author's other device", async () => {
    const { server, owner, rootId, itemId } = fixture;
    const socket = await createProtocolDevice(server.url, owner.session).connect(rootId);

    const { commit } = await owner.push(rootId, buildRename(itemId, 'A'));

    expect(await socket.takeMessage('commit')).toEqual({ type: 'commit', commit });
  });

  test('is announced without rows to the deviceId that pushed it', async () => {
    const { owner, rootId, itemId } = fixture;
    const socket = await owner.connect(rootId);

    const { changeSequence } = await owner.push(rootId, buildRename(itemId, 'A'));

    expect(await socket.takeMessage('listsAdvanced')).toEqual({
      type: 'listsAdvanced',
      lists: [{ rootId, changeSequence }],
    });
    expect(socket.messages).toEqual([]);
  });

  test('is announced again when its push is repeated', async () => {
    const { owner, rootId, itemId } = fixture;
    const operation = queueOperation(buildRename(itemId, 'A'));
    await owner.push(rootId, operation);
    const socket = await (await fixture.addUser('view')).connect(rootId);

    await owner.push(rootId, operation);

    const { lists } = await socket.takeMessage('listsAdvanced');
    expect(lists).toEqual([{ rootId, changeSequence: 3 }]);
  });

  test('does not reach a subscriber without access', async () => {
    const { owner, rootId, itemId } = fixture;
    const socket = await (await fixture.addUser()).connect(rootId);

    await owner.push(rootId, buildRename(itemId, 'A'));

    await socket.subscribe([]);
    expect(socket.messages).toEqual([]);
  });

  test.each([
    ['500 rows', { itemCount: 200, notes: '', values: { aisle: '1', category: 'Dairy' } }],
    ['256 kB', { itemCount: 60, notes: 'x'.repeat(5_000), values: {} }],
  ])('over %s is announced without its rows', async (_limit, { itemCount, ...fields }) => {
    const { owner, rootId } = fixture;
    const socket = await (await fixture.addUser('view')).connect(rootId);
    const items = Array.from({ length: itemCount }, () => ({
      id: generateId(),
      parentId: rootId,
      title: 'Milk',
      ...fields,
    }));

    await owner.push(rootId, { name: 'createItems', args: { items } });

    const { lists } = await socket.takeMessage('listsAdvanced');
    expect(lists).toEqual([{ rootId, changeSequence: 3 }]);
  });
});

describe('an access change', () => {
  test("tells the owner's other device about a new list", async () => {
    const { server, owner } = fixture;
    const socket = await createProtocolDevice(server.url, owner.session).connect();

    await owner.createList();

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });

  test('activates a subscription that had no access', async () => {
    const { server, rootId } = fixture;
    const device = await fixture.addUser();
    const socket = await device.connect(rootId);

    await server.grantShare(rootId, device.userId, 'view');

    const { lists } = await socket.takeMessage('listsAdvanced');
    expect(lists).toEqual([{ rootId, changeSequence: 2 }]);
  });

  test('ends the subscription of a revoked user', async () => {
    const { server, owner, rootId, itemId } = fixture;
    const viewer = await fixture.addUser('view');
    const socket = await viewer.connect(rootId);

    await server.revokeShare(rootId, viewer.userId);
    await owner.push(rootId, buildRename(itemId, 'A'));

    await socket.takeMessage('listsAdvanced');
    await socket.subscribe([]);
    expect(socket.messages).toEqual([{ type: 'accessChanged' }]);
  });

  test('replaces the commit that deletes a shared list', async () => {
    const { owner, rootId } = fixture;
    const socket = await (await fixture.addUser('edit')).connect(rootId);

    await owner.push(rootId, buildDelete(rootId));

    await socket.takeMessage('listsAdvanced');
    expect(socket.messages).toEqual([{ type: 'accessChanged' }]);
  });

  test('tells a grantee that a list was restored', async () => {
    const { owner, rootId } = fixture;
    const editor = await fixture.addUser('edit');
    const deletion = queueOperation(buildDelete(rootId));
    await owner.push(rootId, deletion);
    const socket = await editor.connect();

    await owner.push(rootId, {
      name: 'restoreItems',
      args: { itemIds: [rootId], deletionId: deletion.id },
    });

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });
});
