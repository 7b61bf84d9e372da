import type { Role, ShareRole } from '@planner/core/model/types';
import { MAX_SHARES_PER_LIST, type ListSharing } from '@planner/core/protocol/sharing';
import {
  buildRename,
  createProtocolDevice,
  getResultCodes,
  type ProtocolDevice,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { generateEmail, TEST_PASSWORD } from '../../../../test/support/test-apis';
import { getMailedCode } from '../../../../test/support/test-mailbox';

const INVITES_PER_DAY = 5;

const fixture = setUpProtocolFixture({ invitesPerDay: INVITES_PER_DAY });
let grantee: ProtocolDevice;

beforeEach(async () => {
  grantee = await fixture.addUser();
});

function inviteEmail(email: string, role: ShareRole = 'edit'): Promise<ListSharing> {
  return fixture.api.createShare(fixture.owner.session.token, fixture.rootId, { email, role });
}

/** Returns the id of the new share. */
async function createShare(email = grantee.session.user.email): Promise<string> {
  return (await inviteEmail(email)).shares.at(-1)?.id ?? '';
}

function revokeShare(shareId: string): Promise<ListSharing> {
  return fixture.api.revokeShare(fixture.owner.session.token, fixture.rootId, shareId);
}

async function shareThroughGroup(role: ShareRole): Promise<ListSharing> {
  const { token } = fixture.owner.session;
  const group = await fixture.api.createGroup(token, 'Family');
  await fixture.api.addGroupMember(token, group.id, grantee.session.user.email);
  return fixture.api.createShare(token, fixture.rootId, { groupId: group.id, role });
}

async function getRoles(device: ProtocolDevice): Promise<Role[]> {
  return (await device.getLists()).map((list) => list.role);
}

async function signUpInvitee(email: string): Promise<ProtocolDevice> {
  await fixture.server.mailbox.takeMail(email);
  return createProtocolDevice(fixture.server.url, await fixture.api.completeSignUp(email));
}

describe('inviting a registered address', () => {
  test('grants the role', async () => {
    await inviteEmail(grantee.session.user.email, 'view');

    expect(await getRoles(grantee)).toEqual(['view']);
  });

  test('mails the list title', async () => {
    await createShare();

    const mail = await fixture.server.mailbox.takeMail(grantee.session.user.email);

    expect(mail.subject).toBe('Pat shared “Weekly” with you');
  });

  test('twice changes the role of the one share', async () => {
    await createShare();

    const { shares } = await inviteEmail(grantee.session.user.email, 'view');

    expect(shares).toMatchObject([{ role: 'view' }]);
  });

  test('after a revocation grants access again', async () => {
    await revokeShare(await createShare());

    await createShare();

    expect(await getRoles(grantee)).toEqual(['edit']);
  });

  test("rejects the owner's own address", async () => {
    await expect(inviteEmail(fixture.owner.session.user.email)).rejects.toMatchObject({
      code: 'granteeIsOwner',
      field: 'email',
    });
  });
});

describe('inviting an unknown address', () => {
  test('creates a pending share', async () => {
    const email = generateEmail();

    expect((await inviteEmail(email)).shares).toMatchObject([
      { grantee: { type: 'pending', email } },
    ]);
  });

  test('grants the role at sign-up, whatever the case of the address', async () => {
    await inviteEmail('Pat@Example.com');

    expect(await getRoles(await signUpInvitee('pat@example.com'))).toEqual(['edit']);
  });

  test('notifies the owner at sign-up', async () => {
    const email = generateEmail();
    await inviteEmail(email);
    const socket = await fixture.owner.connect(fixture.rootId);

    await signUpInvitee(email);

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });

  test('grants nothing at sign-up after a revocation', async () => {
    const email = generateEmail();
    const shareId = await createShare(email);
    await fixture.server.mailbox.takeMail(email);
    await revokeShare(shareId);

    const invitee = createProtocolDevice(
      fixture.server.url,
      await fixture.api.completeSignUp(email),
    );

    expect(await getRoles(invitee)).toEqual([]);
  });

  test('during its sign-up leaves no share pending', async () => {
    for (let index = 0; index < INVITES_PER_DAY; index += 1) {
      const email = generateEmail();
      const attempt = await fixture.api.signUp({
        email,
        displayName: 'Lee',
        password: TEST_PASSWORD,
      });
      const code = getMailedCode(await fixture.server.mailbox.takeMail(email));
      await Promise.all([fixture.api.verifyAttempt({ ...attempt, code }), inviteEmail(email)]);
    }

    const { shares } = await fixture.api.getListSharing(
      fixture.owner.session.token,
      fixture.rootId,
    );

    expect(shares.filter((share) => share.grantee.type === 'pending')).toEqual([]);
  });
});

describe('limits', () => {
  test('an invite past invitesPerDay is refused and creates no share', async () => {
    for (let index = 0; index < INVITES_PER_DAY; index += 1) await inviteEmail(generateEmail());

    await expect(createShare()).rejects.toMatchObject({ status: 429 });
    expect(await getRoles(grantee)).toEqual([]);
  });

  test('a share past MAX_SHARES_PER_LIST is refused', async () => {
    const shares = Array.from({ length: MAX_SHARES_PER_LIST }, () => ({
      rootId: fixture.rootId,
      inviteEmail: generateEmail(),
      role: 'view' as const,
      status: 'pending' as const,
    }));
    await fixture.server.database.insertInto('share').values(shares).execute();

    await expect(createShare()).rejects.toMatchObject({ code: 'tooManyShares' });
  });
});

describe('changing a share', () => {
  test('to view rejects the next operation', async () => {
    const { owner, rootId, itemId } = fixture;
    await fixture.api.setShareRole(owner.session.token, rootId, await createShare(), 'view');

    const response = await grantee.push(rootId, buildRename(itemId, 'Oat milk'));

    expect(getResultCodes(response)).toEqual(['forbidden']);
  });

  test('by revoking it removes the list', async () => {
    await revokeShare(await createShare());

    expect(await getRoles(grantee)).toEqual([]);
  });

  test('by revoking it notifies the grantee', async () => {
    const shareId = await createShare();
    const socket = await grantee.connect(fixture.rootId);

    await revokeShare(shareId);

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });

  test("notifies the list's other members", async () => {
    const socket = await (await fixture.addUser('view')).connect(fixture.rootId);

    await createShare();

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });
});

describe('leaving a list', () => {
  test("revokes the caller's share", async () => {
    await createShare();

    await fixture.api.leaveList(grantee.session.token, fixture.rootId);

    expect(await getRoles(grantee)).toEqual([]);
  });

  test('is refused when access comes from a group only', async () => {
    await shareThroughGroup('view');

    await expect(
      fixture.api.leaveList(grantee.session.token, fixture.rootId),
    ).rejects.toMatchObject({
      code: 'noOwnShare',
    });
  });
});

describe('members', () => {
  test('are listed once, with their highest role, after the owner', async () => {
    await inviteEmail(grantee.session.user.email, 'view');

    const { members } = await shareThroughGroup('edit');

    expect(members).toMatchObject([
      { userId: fixture.owner.userId, role: 'owner' },
      { userId: grantee.userId, role: 'edit' },
    ]);
  });

  test("reveal no other member's address to a grantee", async () => {
    await createShare();
    await inviteEmail(generateEmail());
    await fixture.addUser('edit');

    const sharing = await fixture.api.getListSharing(grantee.session.token, fixture.rootId);

    expect(JSON.stringify(sharing).match(/[\w-]+@example\.com/g)).toEqual([
      grantee.session.user.email,
    ]);
  });

  test('come with the group that gives a grantee access', async () => {
    await shareThroughGroup('view');

    const { shares } = await fixture.api.getListSharing(grantee.session.token, fixture.rootId);

    expect(shares).toMatchObject([{ grantee: { type: 'group', name: 'Family', memberCount: 2 } }]);
  });
});
