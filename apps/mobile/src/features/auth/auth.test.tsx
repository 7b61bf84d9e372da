import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestList } from '../../../../../test/support/list-builder';
import { enterText, pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { TEST_PASSWORD } from '../../../../../test/support/test-apis';
import { getMailedCode, getMailedLinkToken } from '../../../../../test/support/test-mailbox';

const app = setUpScreenTest();

async function submitSignUp(email: string): Promise<void> {
  await app.launch();
  await pressElement('sign-in.sign-up');
  await enterText('sign-up.name', 'Pat');
  await enterText('sign-up.email', email);
  await enterText('sign-up.password', TEST_PASSWORD);
  await pressElement('sign-up.submit');
}

async function requestMagicLinkPath(email: string): Promise<string> {
  await app.services.authClient.requestMagicLink(email);
  return `/magic-link?token=${getMailedLinkToken(await app.server.mailbox.takeMail(email))}`;
}

describe('sign-in', () => {
  test("shows the server's message for a wrong password", async () => {
    await app.launch();
    await enterText('sign-in.email', app.session.user.email);
    await enterText('sign-in.password', 'wrong-password');

    await pressElement('sign-in.submit');

    expect(await screen.findByRole('alert')).toHaveTextContent(/don't match/);
  });

  test('keeps the typed address when the server is unreachable', async () => {
    app.network.setOnline(false);
    await app.launch();
    await enterText('sign-in.email', 'pat@example.com');

    await pressElement('sign-in.magic-link');

    expect(await screen.findByTestId('sign-in.error')).toHaveTextContent(/reach the server/);
    expect(screen.getByTestId('sign-in.email')).toHaveDisplayValue('pat@example.com');
  });

  test('passes the typed address on to sign-up', async () => {
    await app.launch();
    await enterText('sign-in.email', 'pat+lists@example.com');

    await pressElement('sign-in.sign-up');

    expect(await screen.findByTestId('sign-up.email')).toHaveDisplayValue('pat+lists@example.com');
  });

  test('accepts a mailed code that is pasted with a space', async () => {
    const { email } = app.session.user;
    await app.launch();
    await enterText('sign-in.email', email);
    await pressElement('sign-in.magic-link');
    const code = getMailedCode(await app.server.mailbox.takeMail(email));

    await enterText('verify-code.code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByTestId('home')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  test('normalizes the address and opens Home after the mailed code', async () => {
    const email = `${randomUUID()}@example.com`;
    await submitSignUp(` ${email.toUpperCase()} `);

    await enterText('verify-code.code', getMailedCode(await app.server.mailbox.takeMail(email)));

    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
  });

  test('clears a wrong code and shows an error', async () => {
    const email = `${randomUUID()}@example.com`;
    await submitSignUp(email);
    const code = getMailedCode(await app.server.mailbox.takeMail(email));

    await enterText('verify-code.code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByTestId('verify-code.error')).toBeOnTheScreen();
    expect(screen.getByTestId('verify-code.code')).toHaveDisplayValue('');
  });
});

describe('"Send a new code"', () => {
  afterEach(() => jest.mocked(Date.now).mockRestore());

  /** Opens the code screen and advances the clock past its resend delay. */
  async function waitForResendButton(email: string): Promise<void> {
    await submitSignUp(email);
    await app.server.mailbox.takeMail(email);
    await screen.findByTestId('verify-code');
    const getRealTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 30_000);
    await screen.findByTestId('verify-code.resend');
  }

  test('mails a code that completes the sign-up', async () => {
    const email = `${randomUUID()}@example.com`;
    await waitForResendButton(email);

    await pressElement('verify-code.resend');
    await screen.findByText('A new code is on its way');
    await enterText('verify-code.code', getMailedCode(await app.server.mailbox.takeMail(email)));

    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
  });

  test('shows an error when the server is unreachable', async () => {
    await waitForResendButton(`${randomUUID()}@example.com`);
    app.network.setOnline(false);

    await pressElement('verify-code.resend');

    expect(await screen.findByTestId('verify-code.error')).toHaveTextContent(/reach the server/);
  });
});

describe('magic link', () => {
  test('signs in from a cold start', async () => {
    await createTestList(app.device, { title: 'Weekly' });

    await app.launch(await requestMagicLinkPath(app.session.user.email));

    expect(await screen.findByText('Weekly')).toBeOnTheScreen();
  });

  test('signs in from the code screen and leaves no screen beneath Home', async () => {
    await app.launch();
    await enterText('sign-in.email', app.session.user.email);
    await pressElement('sign-in.magic-link');
    const mail = await app.server.mailbox.takeMail(app.session.user.email);
    await screen.findByTestId('verify-code');

    router.navigate(`/magic-link?token=${getMailedLinkToken(mail)}`);

    await screen.findByText('No lists yet');
    expect(router.canGoBack()).toBe(false);
  });

  test('is refused the second time', async () => {
    const path = await requestMagicLinkPath(app.session.user.email);
    await app.launch(path);
    await screen.findByTestId('home');
    await app.launch(path);

    await pressElement('magic-link.confirm');

    expect(await screen.findByTestId('magic-link.error')).toBeOnTheScreen();
  });

  test('keeps the current account when the user declines', async () => {
    const otherUser = (await app.server.createTestUser()).user;
    await createTestList(app.device, { title: 'Weekly' });
    await app.renderSignedIn(await requestMagicLinkPath(otherUser.email));

    await pressElement('magic-link.stay');

    expect(await screen.findByText('Weekly')).toBeOnTheScreen();
  });

  test('replaces the current account when the user confirms', async () => {
    const otherUser = (await app.server.createTestUser()).user;
    await createTestList(app.device, { title: 'Weekly' });
    await app.renderSignedIn(await requestMagicLinkPath(otherUser.email));

    await pressElement('magic-link.confirm');

    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
    expect(await app.services.databases.hasDatabase(app.session.user.id)).toBe(false);
  });
});
