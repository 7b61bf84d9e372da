import { getLinkId } from '@planner/core/model/ids';
import {
  buildDelete,
  buildLink,
  getPulledRows,
  getResultCodes,
  queueOperation,
  type ProtocolDevice,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();
let privateRootId: string;
let editor: ProtocolDevice;

beforeEach(async () => {
  privateRootId = await fixture.owner.createList();
  editor = await fixture.addUser('edit');
});

async function linkToPrivateList(): Promise<void> {
  await fixture.owner.push(fixture.rootId, buildLink(fixture.rootId, privateRootId));
}

async function getFingerprint(device: ProtocolDevice): Promise<string | undefined> {
  const lists = await device.getLists();
  return lists.find((list) => list.rootId === fixture.rootId)?.linkFingerprint;
}

describe('a pull', () => {
  test('holds a cross-list link in its completion and not in its batches', async () => {
    await linkToPrivateList();

    const { crossListLinks, pages } = await fixture.owner.pull(fixture.rootId);

    expect(crossListLinks).toMatchObject([{ toRootId: privateRootId }]);
    expect(getPulledRows(pages, 'link')).toEqual([]);
  });

  test('holds a link within the list in its batches', async () => {
    const { owner, rootId, itemId } = fixture;
    await owner.push(rootId, buildLink(itemId, rootId));

    const { crossListLinks, pages } = await owner.pull(rootId);

    expect(crossListLinks).toEqual([]);
    expect(getPulledRows(pages, 'link')).toMatchObject([{ fromId: itemId }]);
  });

  test('reveals nothing of a target that the user cannot view', async () => {
    await linkToPrivateList();

    expect(JSON.stringify(await editor.pull(fixture.rootId))).not.toContain(privateRootId);
  });
});

describe('a commit', () => {
  test('leaves out the link for a subscriber who cannot view its target', async () => {
    const socket = await editor.connect(fixture.rootId);

    await linkToPrivateList();

    expect((await socket.takeMessage('commit')).commit.changeSets).toEqual([[]]);
  });

  test('holds the link for a subscriber who can view its target', async () => {
    await fixture.server.grantShare(privateRootId, editor.userId, 'view');
    const socket = await editor.connect(fixture.rootId);

    await linkToPrivateList();

    const { commit } = await socket.takeMessage('commit');
    expect(commit.changeSets).toMatchObject([[{ table: 'link' }]]);
  });

  test("leaves out a hidden link that the author's restore removed", async () => {
    const { owner, rootId, itemId } = fixture;
    const deletion = queueOperation(buildDelete(itemId));
    await owner.push(
      rootId,
      buildLink(itemId, privateRootId, 'dependsOn'),
      {
        name: 'createLink',
        args: { fromId: rootId, toId: itemId, toRootId: rootId, kind: 'dependsOn' },
      },
      deletion,
    );
    await owner.push(privateRootId, buildLink(privateRootId, rootId, 'dependsOn'));

    const response = await editor.push(rootId, {
      name: 'restoreItems',
      args: { itemIds: [itemId], deletionId: deletion.id },
    });

    expect(response.results).toMatchObject([{ warning: 'cyclicLinkRemoved' }]);
    expect(JSON.stringify(response)).not.toContain(privateRootId);
  });
});

test('rejects a link to a list that the author cannot view', async () => {
  const response = await editor.push(fixture.rootId, buildLink(fixture.rootId, privateRootId));

  expect(getResultCodes(response)).toEqual(['itemNotFound']);
});

describe('linkFingerprint', () => {
  beforeEach(linkToPrivateList);

  test('is the same in GET /lists and in a pull', async () => {
    const { linkFingerprint } = await fixture.owner.pull(fixture.rootId);

    expect(await getFingerprint(fixture.owner)).toBe(linkFingerprint);
  });

  test('changes when the user gains access to a target', async () => {
    const previousFingerprint = await getFingerprint(editor);

    await fixture.server.grantShare(privateRootId, editor.userId, 'view');

    expect(await getFingerprint(editor)).not.toBe(previousFingerprint);
  });

  test('changes when a link is deleted', async () => {
    const { owner, rootId } = fixture;
    const previousFingerprint = await getFingerprint(owner);

    const linkId = getLinkId(rootId, 'related', privateRootId);
    await owner.push(rootId, { name: 'deleteLink', args: { linkId } });

    expect(await getFingerprint(owner)).not.toBe(previousFingerprint);
  });
});
