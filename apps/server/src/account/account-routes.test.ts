import { PASSWORD_RESET_WINDOW_MINUTES } from '@planner/core/protocol/account';
import type { Session } from '@planner/core/protocol/auth';
import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import { sql } from 'kysely';
import {
  createProtocolDevice,
  getPulledRows,
  type ProtocolDevice,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { generateEmail, TEST_PASSWORD } from '../../../../test/support/test-apis';
import { getMailedLinkToken } from '../../../../test/support/test-mailbox';

const NEW_PASSWORD = 'cedar hinge lantern';

const fixture = setUpProtocolFixture();

describe('changing the display name', () => {
  test('returns the trimmed name', async () => {
    const { user } = await fixture.api.updateAccount(fixture.owner.session.token, {
      displayName: ' Sam ',
    });

    expect(user.displayName).toBe('Sam');
  });

  test("notifies the members of the user's lists", async () => {
    const socket = await (await fixture.addUser('view')).connect(fixture.rootId);

    await fixture.api.updateAccount(fixture.owner.session.token, { displayName: 'Sam' });

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });
});

describe('setting a password', () => {
  let email: string;
  let passwordSession: Session;

  beforeEach(async () => {
    email = generateEmail();
    await fixture.api.completeSignUp(email);
    passwordSession = await fixture.api.logIn({ email, password: TEST_PASSWORD });
  });

  async function changePassword(newPassword = NEW_PASSWORD): Promise<void> {
    await fixture.api.setPassword(passwordSession.token, {
      currentPassword: TEST_PASSWORD,
      newPassword,
    });
  }

  test('makes the new password valid', async () => {
    await changePassword();

    expect((await fixture.api.logIn({ email, password: NEW_PASSWORD })).user.email).toBe(email);
  });

  test.each([undefined, 'wrong password'])(
    'rejects currentPassword %j',
    async (currentPassword) => {
      await expect(
        fixture.api.setPassword(passwordSession.token, {
          currentPassword,
          newPassword: NEW_PASSWORD,
        }),
      ).rejects.toMatchObject({ status: 400, field: 'currentPassword' });
    },
  );

  test('rejects a common newPassword', async () => {
    await expect(changePassword('password1')).rejects.toMatchObject({ field: 'newPassword' });
  });

  test('needs no currentPassword for an account without one', async () => {
    const account = await fixture.api.setPassword(fixture.owner.session.token, {
      newPassword: NEW_PASSWORD,
    });

    expect(account.hasPassword).toBe(true);
  });

  test('needs no currentPassword right after a magic link', async () => {
    const { token } = await fixture.api.completeMagicLink(email);

    await fixture.api.setPassword(token, { newPassword: NEW_PASSWORD });

    expect((await fixture.api.logIn({ email, password: NEW_PASSWORD })).user.email).toBe(email);
  });

  test('needs currentPassword once the magic link is older than the reset window', async () => {
    const { token } = await fixture.api.completeMagicLink(email);
    await sql`
      update session
      set mail_verified_at = mail_verified_at - make_interval(mins => ${PASSWORD_RESET_WINDOW_MINUTES})
    `.execute(fixture.server.database);

    await expect(
      fixture.api.setPassword(token, { newPassword: NEW_PASSWORD }),
    ).rejects.toMatchObject({
      field: 'currentPassword',
    });
  });

  test('ends the other sessions and their sockets', async () => {
    const otherSession = await fixture.api.logIn({ email, password: TEST_PASSWORD });
    const socket = await createProtocolDevice(fixture.server.url, otherSession).connect();

    await changePassword();

    expect((await socket.waitForClose()).code).toBe(CLOSE_CODES.sessionEnded);
    await expect(fixture.api.getAccount(otherSession.token)).rejects.toMatchObject({ status: 401 });
  });

  test('cancels an unused magic link', async () => {
    await fixture.api.requestMagicLink(email);
    const linkToken = getMailedLinkToken(await fixture.server.mailbox.takeMail(email));

    await changePassword();

    await expect(fixture.api.verifyAttempt({ linkToken })).rejects.toMatchObject({
      code: 'attemptExpired',
    });
  });
});

describe('deleting an account', () => {
  function deleteAccount(device: ProtocolDevice): Promise<void> {
    return fixture.api.deleteAccount(device.session.token);
  }

  /** Searches every table, so that a table added later is covered too. */
  async function getTablesContaining(texts: string[]): Promise<string[]> {
    const { database } = fixture.server;
    const tableNames: string[] = [];
    for (const { schema = 'public', name } of await database.introspection.getTables()) {
      const { rows } = await sql`
        select from ${sql.id(schema, name)} as row where row::text ~ any(${texts}) limit 1
      `.execute(database);
      if (rows.length > 0) tableNames.push(name);
    }
    return tableNames;
  }

  test('leaves no row with the id, address or rootId of the user', async () => {
    const { owner, rootId } = fixture;
    const { token, user } = owner.session;
    const friend = await fixture.addUser('edit');
    const ownGroup = await fixture.api.createGroup(token, 'Family');
    await fixture.api.addGroupMember(token, ownGroup.id, friend.session.user.email);
    const friendGroup = await fixture.api.createGroup(friend.session.token, 'Club');
    await fixture.api.addGroupMember(friend.session.token, friendGroup.id, user.email);
    await fixture.server.grantShare(await friend.createList(), user.id, 'view');
    await fixture.api.requestMagicLink(user.email);
    const texts = [user.id, user.email, rootId];
    expect(await getTablesContaining(texts)).toContain('item');

    await deleteAccount(owner);

    expect(await getTablesContaining(texts)).toEqual([]);
  });

  test("closes the user's sockets", async () => {
    const socket = await fixture.owner.connect(fixture.rootId);

    await deleteAccount(fixture.owner);

    expect((await socket.waitForClose()).code).toBe(CLOSE_CODES.sessionEnded);
  });

  test("notifies the grantees of the user's lists", async () => {
    const socket = await (await fixture.addUser('view')).connect(fixture.rootId);

    await deleteAccount(fixture.owner);

    expect(await socket.takeMessage('accessChanged')).toBeDefined();
  });

  test("keeps the items that the user added to another user's list", async () => {
    const editor = await fixture.addUser('edit');
    const itemId = await editor.createItem(fixture.rootId);

    await deleteAccount(editor);

    const { pages } = await fixture.owner.pull(fixture.rootId);
    expect(getPulledRows(pages, 'item').map((item) => item.id)).toContain(itemId);
  });

  test('lets the address sign up again without its former shares', async () => {
    const editor = await fixture.addUser('edit');
    await deleteAccount(editor);

    const session = await fixture.api.completeSignUp(editor.session.user.email);

    expect(await createProtocolDevice(fixture.server.url, session).getLists()).toEqual([]);
  });
});
