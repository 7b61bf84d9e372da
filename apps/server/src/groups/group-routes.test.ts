import { MAX_GROUP_NAME_LENGTH } from '@planner/core/limits';
import {
  MAX_GROUPS_PER_OWNER,
  MAX_MEMBERS_PER_GROUP,
  type Group,
} from '@planner/core/protocol/sharing';
import {
  createProtocolDevice,
  type ProtocolDevice,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { generateEmail } from '../../../../test/support/test-apis';

const fixture = setUpProtocolFixture();
let ownerToken: string;
let groupId: string;
let member: ProtocolDevice;

beforeEach(async () => {
  ownerToken = fixture.owner.session.token;
  groupId = (await fixture.api.createGroup(ownerToken, 'Family')).id;
  await fixture.api.createShare(ownerToken, fixture.rootId, { groupId, role: 'edit' });
  member = await fixture.addUser();
});

function addMember(email = member.session.user.email): Promise<Group> {
  return fixture.api.addGroupMember(ownerToken, groupId, email);
}

async function getRootIds(device: ProtocolDevice): Promise<string[]> {
  return (await device.getLists()).map((list) => list.rootId);
}

describe('a group', () => {
  test('starts with its owner as the only member', async () => {
    expect(await fixture.api.getGroups(ownerToken)).toMatchObject([
      { name: 'Family', members: [{ userId: fixture.owner.userId }] },
    ]);
  });

  test('is renamed to the trimmed name', async () => {
    expect((await fixture.api.renameGroup(ownerToken, groupId, ' Flatmates ')).name).toBe(
      'Flatmates',
    );
  });

  test.each([' ', 'x'.repeat(MAX_GROUP_NAME_LENGTH + 1)])('rejects the name %j', async (name) => {
    await expect(fixture.api.createGroup(ownerToken, name)).rejects.toMatchObject({
      field: 'name',
    });
  });

  test('is refused past MAX_GROUPS_PER_OWNER', async () => {
    for (let count = 1; count < MAX_GROUPS_PER_OWNER; count += 1) {
      await fixture.api.createGroup(ownerToken, 'Club');
    }

    await expect(fixture.api.createGroup(ownerToken, 'Club')).rejects.toMatchObject({
      code: 'tooManyGroups',
    });
  });

  test("shows a member no other member's address", async () => {
    await addMember();
    await addMember(generateEmail());

    const [group] = await fixture.api.getGroups(member.session.token);

    expect(group?.members.map(({ email }) => email)).toEqual([null, member.session.user.email]);
  });

  test('cannot be left by its owner', async () => {
    await expect(fixture.api.leaveGroup(ownerToken, groupId)).rejects.toMatchObject({
      code: 'memberIsOwner',
    });
  });
});

describe('adding a member', () => {
  test("grants the group's lists", async () => {
    await addMember();

    expect(await getRootIds(member)).toEqual([fixture.rootId]);
  });

  test("notifies the other grantees of the group's lists", async () => {
    const socket = await (await fixture.addUser('view')).connect(fixture.rootId);

    await addMember();

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });

  test("without an account grants the group's lists at sign-up", async () => {
    const email = generateEmail();
    await addMember(email);
    await fixture.server.mailbox.takeMail(email);

    const invitee = createProtocolDevice(
      fixture.server.url,
      await fixture.api.completeSignUp(email),
    );

    expect(await getRootIds(invitee)).toEqual([fixture.rootId]);
  });

  test('twice is refused', async () => {
    await addMember();

    await expect(addMember()).rejects.toMatchObject({ code: 'alreadyMember', field: 'email' });
  });

  test('is refused past MAX_MEMBERS_PER_GROUP', async () => {
    const members = Array.from({ length: MAX_MEMBERS_PER_GROUP - 1 }, () => ({
      groupId,
      inviteEmail: generateEmail(),
    }));
    await fixture.server.database.insertInto('groupMember').values(members).execute();

    await expect(addMember()).rejects.toMatchObject({ code: 'tooManyMembers' });
  });
});

describe.each<[string, (memberId: string) => Promise<unknown>]>([
  ['removing a member', (memberId) => fixture.api.removeGroupMember(ownerToken, groupId, memberId)],
  ['leaving', () => fixture.api.leaveGroup(member.session.token, groupId)],
  ['deleting the group', () => fixture.api.deleteGroup(ownerToken, groupId)],
])('%s', (_description, endMembership) => {
  let memberId: string;

  beforeEach(async () => {
    memberId = (await addMember()).members.at(-1)?.id ?? '';
  });

  test("removes the member's access to the group's lists", async () => {
    await endMembership(memberId);

    expect(await getRootIds(member)).toEqual([]);
  });

  test('notifies the member', async () => {
    const socket = await member.connect(fixture.rootId);

    await endMembership(memberId);

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });

  test("ends the group's access to the member's own lists", async () => {
    await fixture.api.createShare(member.session.token, await member.createList(), {
      groupId,
      role: 'view',
    });

    await endMembership(memberId);

    expect(await getRootIds(fixture.owner)).toEqual([fixture.rootId]);
  });
});
