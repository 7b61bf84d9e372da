import type { ShareRole } from '@planner/core/model/types';
import { buildDelete } from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();

async function shareThroughGroup(userId: string, role: ShareRole): Promise<void> {
  const { server, owner, rootId } = fixture;
  const { id: groupId } = await server.database
    .insertInto('userGroup')
    .values({ ownerId: owner.userId, name: 'Family' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await server.database.insertInto('groupMember').values({ groupId, userId }).execute();
  await server.database
    .insertInto('share')
    .values({ rootId, granteeGroupId: groupId, role, status: 'active' })
    .execute();
}

test('returns the summary of an owned list', async () => {
  expect(await fixture.owner.getLists()).toEqual([
    {
      rootId: fixture.rootId,
      role: 'owner',
      ownerName: 'Pat',
      changeSequence: 2,
      itemCount: 1,
      linkFingerprint: '0',
    },
  ]);
});

test.each([
  [undefined, 'view', 'view'],
  ['view', 'edit', 'edit'],
  ['edit', 'view', 'edit'],
] as const)(
  'combines the direct role %s and the group role %s into %s',
  async (directRole, groupRole, expectedRole) => {
    const device = await fixture.addUser(directRole);

    await shareThroughGroup(device.userId, groupRole);

    expect(await device.getLists()).toMatchObject([{ role: expectedRole }]);
  },
);

test('keeps the owner role for an owner who is in a grantee group', async () => {
  await shareThroughGroup(fixture.owner.userId, 'view');

  expect(await fixture.owner.getLists()).toMatchObject([{ role: 'owner' }]);
});

test('leaves out a list whose share is revoked', async () => {
  const viewer = await fixture.addUser('view');

  await fixture.server.revokeShare(fixture.rootId, viewer.userId);

  expect(await viewer.getLists()).toEqual([]);
});

test('returns a deleted list to its owner only', async () => {
  const { owner, rootId } = fixture;
  const editor = await fixture.addUser('edit');

  await owner.push(rootId, buildDelete(rootId));

  expect(await owner.getLists()).toMatchObject([{ rootId, itemCount: 0 }]);
  expect(await editor.getLists()).toEqual([]);
});
