import type { Session } from '@planner/core/protocol/auth';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { createTestApis, type TestApis } from '../../../../../test/support/test-apis';

const app = setUpScreenTest();
let api: TestApis;
let friend: Session;

beforeEach(async () => {
  api = createTestApis(app.server);
  friend = await app.server.createTestUser({ displayName: 'Mia' });
  jest.mocked(app.services.dialogs.requestConfirmation).mockResolvedValue(true);
});

/** Creates the group "Family" and opens it from the Groups screen. Returns its id. */
async function openGroup(owner: Session, member?: Session): Promise<string> {
  const { id } = await api.createGroup(owner.token, 'Family');
  if (member) await api.addGroupMember(owner.token, id, member.user.email);
  await app.renderSignedIn('/groups');
  await userEvent.press(await screen.findByTestId('groups.group.Family'));
  return id;
}

async function submitName(name: string): Promise<void> {
  await userEvent.paste(await screen.findByTestId('group-name.name'), name);
  await userEvent.press(screen.getByTestId('group-name.confirm'));
}

async function submitMember(email: string): Promise<void> {
  await userEvent.paste(screen.getByTestId('group.email'), email);
  await userEvent.press(screen.getByTestId('group.add'));
}

test('creating a group opens it', async () => {
  await app.renderSignedIn('/groups');
  await userEvent.press(await screen.findByTestId('groups.create'));

  await submitName('Flatmates');

  expect(await screen.findByRole('heading', { name: 'Flatmates' })).toBeOnTheScreen();
});

test('renaming a group changes its title', async () => {
  await openGroup(app.session);
  await userEvent.press(screen.getByTestId('group.rename'));

  await submitName('Flatmates');

  expect(await screen.findByRole('heading', { name: 'Flatmates' })).toBeOnTheScreen();
});

test('adding a member lists them', async () => {
  await openGroup(app.session);

  await submitMember(friend.user.email);

  expect(await screen.findByTestId(`group.member.${friend.user.email}`)).toBeOnTheScreen();
});

test("adding a member twice shows the server's error at the field", async () => {
  await openGroup(app.session, friend);

  await submitMember(friend.user.email);

  expect(await screen.findByTestId('group.email.error')).toHaveTextContent(/already in this group/);
});

test('removing a member ends their membership', async () => {
  await openGroup(app.session, friend);

  await userEvent.press(screen.getByRole('button', { name: 'Remove Mia' }));

  await waitFor(async () => expect(await api.getGroups(friend.token)).toEqual([]));
});

test.each([
  ['delete', () => openGroup(app.session)],
  ['leave', () => openGroup(friend, app.session)],
])('the action %s returns to an empty Groups screen', async (actionId, arrangeGroup) => {
  await arrangeGroup();

  await userEvent.press(screen.getByTestId(`group.${actionId}`));

  expect(await screen.findByTestId('groups.empty')).toBeOnTheScreen();
});

test('a group that is deleted while open says so', async () => {
  const groupId = await openGroup(friend, app.session);

  await api.deleteGroup(friend.token, groupId);

  expect(await screen.findByTestId('group.unavailable')).toBeOnTheScreen();
});
