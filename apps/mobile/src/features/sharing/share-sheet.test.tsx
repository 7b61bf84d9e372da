import type { Role, ShareRole } from '@planner/core/model/types';
import type { Session } from '@planner/core/protocol/auth';
import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestList } from '../../../../../test/support/list-builder';
import { createProtocolDevice } from '../../../../../test/support/protocol-device';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { createTestApis, generateEmail } from '../../../../../test/support/test-apis';

const app = setUpScreenTest();
let friend: Session;

beforeEach(async () => {
  friend = await app.server.createTestUser({ displayName: 'Mia' });
  jest.mocked(app.services.dialogs.requestConfirmation).mockResolvedValue(true);
});

async function getRoles(session: Session): Promise<Role[]> {
  const lists = await createProtocolDevice(app.server.url, session).getLists();
  return lists.map((list) => list.role);
}

describe('for the owner', () => {
  let rootId: string;

  beforeEach(async () => {
    ({ rootId } = await createTestList(app.device, { title: 'Weekly' }));
    await app.device.waitUntilSynced();
  });

  async function openSheet(): Promise<void> {
    await app.renderSignedIn(`/sheets/share/${rootId}`);
    await screen.findByTestId('share.owner');
  }

  async function submitInvite(text: string, role: ShareRole = 'edit'): Promise<void> {
    await userEvent.paste(screen.getByTestId('share.recipient'), text);
    await userEvent.press(screen.getByTestId(`share.role.${role}`));
    await userEvent.press(screen.getByTestId('share.invite'));
  }

  async function pressFriendMenuAction(actionId: string): Promise<void> {
    await userEvent.press(screen.getByTestId(`share.member.${friend.user.email}`));
    await userEvent.press(await screen.findByTestId(`share.menu.${actionId}`));
  }

  test('an invite grants the selected role', async () => {
    await openSheet();

    await submitInvite(friend.user.email, 'view');

    await screen.findByTestId(`share.member.${friend.user.email}`);
    expect(await getRoles(friend)).toEqual(['view']);
  });

  test('a person from another list can be invited without typing', async () => {
    const otherList = await createTestList(app.device, { title: 'Party' });
    await app.device.waitUntilSynced();
    await openSheet();
    await submitInvite(friend.user.email);
    await screen.findByTestId(`share.member.${friend.user.email}`);
    await userEvent.press(screen.getByTestId('share.confirm'));
    await act(() => router.push(`/sheets/share/${otherList.rootId}`));

    await userEvent.press(await screen.findByTestId(`share.suggestion.${friend.user.email}`));
    await userEvent.press(screen.getByTestId('share.invite'));

    await screen.findByTestId(`share.member.${friend.user.email}`);
    expect(await getRoles(friend)).toEqual(['edit', 'edit']);
  });

  test('a user without groups can start one', async () => {
    await openSheet();

    await userEvent.press(await screen.findByTestId('share.new-group'));

    expect(await screen.findByTestId('group-name')).toBeOnTheScreen();
  });

  test('a pending invite becomes a member when the address signs up', async () => {
    const email = generateEmail();
    await openSheet();
    await submitInvite(email);
    await screen.findByTestId(`share.pending.${email}`);
    await app.server.mailbox.takeMail(email);

    await createTestApis(app.server).completeSignUp(email);

    expect(await screen.findByTestId(`share.member.${email}`)).toBeOnTheScreen();
  });

  test('a suggested group can be invited', async () => {
    await createTestApis(app.server).createGroup(app.session.token, 'Family');
    await openSheet();

    await userEvent.press(await screen.findByTestId('share.suggestion.Family'));
    await userEvent.press(screen.getByTestId('share.invite'));

    expect(await screen.findByTestId('share.group.Family')).toBeOnTheScreen();
  });

  test('an offline invite shows an error and keeps the typed address', async () => {
    await openSheet();
    app.network.setOnline(false);

    await submitInvite(friend.user.email);

    expect(await screen.findByTestId('share.recipient.error')).toHaveTextContent(/connection/);
    expect(screen.getByTestId('share.recipient')).toHaveDisplayValue(friend.user.email);
  });

  test('the role menu changes a role', async () => {
    await app.server.grantShare(rootId, friend.user.id, 'edit');
    await openSheet();

    await pressFriendMenuAction('view');

    await within(screen.getByTestId(`share.member.${friend.user.email}`)).findByText('Can view');
    expect(await getRoles(friend)).toEqual(['view']);
  });

  test('Remove revokes a share', async () => {
    await app.server.grantShare(rootId, friend.user.id, 'edit');
    await openSheet();

    await pressFriendMenuAction('remove');

    await waitFor(async () => expect(await getRoles(friend)).toEqual([]));
  });

  test('a view share says when a group grants edit', async () => {
    const api = createTestApis(app.server);
    const { id: groupId } = await api.createGroup(app.session.token, 'Family');
    await api.addGroupMember(app.session.token, groupId, friend.user.email);
    await api.createShare(app.session.token, rootId, { groupId, role: 'edit' });
    await app.server.grantShare(rootId, friend.user.id, 'view');

    await openSheet();

    expect(screen.getByText('Can edit through a group')).toBeOnTheScreen();
  });

  test("the item page shows the other members' avatars", async () => {
    await app.server.grantShare(rootId, friend.user.id, 'view');

    await app.renderSignedIn(`/items/${rootId}`);

    expect(await screen.findByRole('button', { name: 'Shared with Mia' })).toBeOnTheScreen();
  });
});

describe('for an editor', () => {
  beforeEach(async () => {
    const rootId = await createProtocolDevice(app.server.url, friend).createList();
    await app.server.grantShare(rootId, app.session.user.id, 'edit');
    await app.renderSignedIn(`/sheets/share/${rootId}`);
    await screen.findByTestId('share.member.Mia');
  });

  test('there is no invite form', () => {
    expect(screen.queryByTestId('share.recipient')).not.toBeOnTheScreen();
  });

  test('Leave returns to a Home without the list', async () => {
    await userEvent.press(screen.getByTestId('share.leave'));

    expect(await screen.findByTestId('home.empty')).toBeOnTheScreen();
  });
});
