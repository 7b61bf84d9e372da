import { MAX_ITEM_TITLE_LENGTH } from '@planner/core/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { createTestList, executeOperation } from '../../../../test/support/list-builder';
import {
  enterText,
  failStatements,
  pressElement,
  signInAs,
} from '../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../test/support/screen-test';

const app = setUpScreenTest();

function createWeeklyList() {
  return createTestList(app.device, {
    title: 'Weekly',
    items: [{ title: 'Dairy', children: ['Milk'] }],
  });
}

function waitUntilUnmounted(testID: string): Promise<void> {
  return waitFor(() =>
    expect(screen.queryByTestId(testID, { includeHiddenElements: true })).toBeNull(),
  );
}

test('a deep link opens its item with Home beneath it', async () => {
  const { ids } = await createWeeklyList();
  await app.renderSignedIn(`/items/${ids.Dairy}`);
  await screen.findByText('Milk');

  router.back();

  expect(await screen.findByTestId('home.list.Weekly')).toBeOnTheScreen();
});

test('a deep link that arrives while signed out opens after sign-in', async () => {
  const { ids } = await createWeeklyList();
  await app.device.waitUntilSynced();
  await app.launch(`/items/${ids.Dairy}`);

  await signInAs(app.server, app.session.user);

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

test('a deep link that arrives on the sign-in screen opens after sign-in', async () => {
  const { ids } = await createWeeklyList();
  await app.device.waitUntilSynced();
  await app.launch();
  await screen.findByTestId('sign-in.email');
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  listener({ url: `nestedlists:///items/${ids.Dairy}` });
  await signInAs(app.server, app.session.user);

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
});

describe('a deep link above a sheet', () => {
  // expo-router warns about the one render in which the screen is above the sheet.
  let consoleWarn: jest.SpyInstance;
  beforeEach(() => {
    consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => consoleWarn.mockRestore());

  describe.each([
    { path: '/groups', expectedTestID: 'groups' },
    { path: '/magic-link?token=abc', expectedTestID: 'magic-link.signed-in' },
  ])('to $path', ({ path, expectedTestID }) => {
    beforeEach(async () => {
      await app.renderSignedIn('/sheets/new-list');
      await screen.findByTestId('new-list');
    });

    test('replaces the sheet', async () => {
      router.navigate(path);

      await waitUntilUnmounted('new-list');
      expect(screen.getByTestId(expectedTestID)).toBeOnTheScreen();
    });

    test('replaces a sheet with typed text after Discard', async () => {
      await enterText('new-list.title', 'Weekly');

      router.navigate(path);

      await waitUntilUnmounted('new-list');
      expect(screen.getByTestId(expectedTestID)).toBeOnTheScreen();
    });

    test('opens nothing after "Keep editing"', async () => {
      const requestConfirmation = jest.mocked(app.services.dialogs.requestConfirmation);
      requestConfirmation.mockResolvedValue(false);
      await enterText('new-list.title', 'Weekly');

      router.navigate(path);

      await waitFor(() => expect(requestConfirmation).toHaveBeenCalledTimes(1));
      await waitUntilUnmounted(expectedTestID);
      expect(screen.getByTestId('new-list.title')).toHaveDisplayValue('Weekly');
    });
  });
});

test('a link in a sheet opens nothing after one "Keep editing"', async () => {
  const requestConfirmation = jest.mocked(app.services.dialogs.requestConfirmation);
  requestConfirmation.mockResolvedValue(false);
  const { rootId, ids } = await createWeeklyList();
  const link = { fromId: ids.Milk!, toId: ids.Dairy!, toRootId: rootId, kind: 'uses' } as const;
  await executeOperation(app.device, rootId, 'createLink', link);
  await app.renderSignedIn(`/sheets/details/${ids.Milk}`);
  await enterText('details.title', 'a'.repeat(MAX_ITEM_TITLE_LENGTH + 1));

  await fireEvent.press(await screen.findByRole('button', { name: /^Dairy, Uses/ }));

  await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());
  expect(requestConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('item', { includeHiddenElements: true })).toBeNull();
});

test('the app reopens on the item last viewed', async () => {
  const { ids } = await createWeeklyList();
  await app.renderSignedIn(`/items/${ids.Dairy}`);
  await screen.findByText('Milk');

  await app.launch();

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(true);
});

test('the app reopens on Home after the user returned to it', async () => {
  const { ids } = await createWeeklyList();
  await app.renderSignedIn(`/items/${ids.Dairy}`);
  await screen.findByText('Milk');
  router.back();
  await screen.findByTestId('home.list.Weekly');

  await app.launch();

  expect(await screen.findByTestId('home.list.Weekly')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('Home shows a change that arrived while it was covered', async () => {
  const { rootId } = await createWeeklyList();
  await app.renderSignedIn();
  await pressElement('home.list.Weekly');
  await executeOperation(app.device, rootId, 'updateItem', { itemId: rootId, title: 'Monthly' });
  await waitFor(() => expect(screen.queryByText('Weekly')).not.toBeOnTheScreen());

  router.back();

  expect(await screen.findByTestId('home.list.Monthly')).toBeOnTheScreen();
});

test('an unknown path offers a way to Home', async () => {
  await app.renderSignedIn('/unknown-path');

  await pressElement('not-found.home');

  expect(await screen.findByTestId('home')).toBeOnTheScreen();
});

test('a screen whose query fails shows the error screen with a way to Home', async () => {
  const reportError = app.services.crashReporter.reportError;
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.renderSignedIn();
  failStatements(app.services, 'unreadable-item-id');
  await app.launch('/items/unreadable-item-id');

  await pressElement('error.home');

  expect(await screen.findByTestId('home')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalled();
  consoleError.mockRestore();
});
