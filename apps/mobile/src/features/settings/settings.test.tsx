import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  pressElement,
  setTestPassword,
} from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { TEST_PASSWORD } from '../../../../../test/support/test-apis';

const app = setUpScreenTest();

test('a changed display name is shown after an offline restart', async () => {
  await app.renderSignedIn('/settings');
  await pressElement('settings.display-name');
  await enterText('display-name.name', 'Robin');
  await pressElement('display-name.confirm');
  await screen.findByText('Robin');
  app.network.setOnline(false);

  await app.launch('/settings');

  expect(await screen.findByText('Robin')).toBeOnTheScreen();
});

test('an account without a password sets one without the current password', async () => {
  await app.renderSignedIn('/settings');
  await screen.findByText('Set a password');
  await pressElement('settings.password');
  await enterText('password.new', TEST_PASSWORD);

  await pressElement('password.confirm');

  await screen.findByText('Password saved');
  const credentials = { email: app.session.user.email, password: TEST_PASSWORD };
  await expect(app.services.authClient.logIn(credentials)).resolves.toBeDefined();
});

test('a wrong current password is shown at its field', async () => {
  await setTestPassword(app.server, app.session.user);
  await app.renderSignedIn('/sheets/password');
  await enterText('password.current', 'wrong-password');
  await enterText('password.new', 'harbour-thistle-12');

  await pressElement('password.confirm');

  expect(await screen.findByTestId('password.current.error')).toBeOnTheScreen();
});

test('the appearance setting survives a restart', async () => {
  await app.renderSignedIn('/settings');
  await pressElement('settings.appearance.dark');

  await app.launch('/settings');

  expect(await screen.findByTestId('settings.appearance.dark')).toBeSelected();
  expect(app.services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});

test('crash reports are enabled only by the switch', async () => {
  const { setEnabled } = app.services.crashReporter;
  await app.renderSignedIn('/settings');
  const crashReportSwitch = await screen.findByTestId('settings.crash-reports');
  expect(setEnabled).not.toHaveBeenCalledWith(true);

  await fireEvent(crashReportSwitch, 'valueChange', true);

  await waitFor(() => expect(setEnabled).toHaveBeenLastCalledWith(true));
});

test('deleting the account removes the database and opens sign-in', async () => {
  await app.renderSignedIn('/settings/delete-account');

  await pressElement('delete-account.submit');

  await screen.findByText('Your account was deleted');
  expect(screen.getByTestId('sign-in')).toBeOnTheScreen();
  expect(await app.services.databases.hasDatabase(app.session.user.id)).toBe(false);
});

test('deleting the account while offline shows an error and keeps the database', async () => {
  app.network.setOnline(false);
  await app.renderSignedIn('/settings/delete-account');

  await pressElement('delete-account.submit');

  expect(await screen.findByTestId('delete-account.error')).toBeOnTheScreen();
  expect(await app.services.databases.hasDatabase(app.session.user.id)).toBe(true);
});
