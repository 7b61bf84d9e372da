import { screen } from '@testing-library/react-native';
import { createTestList } from './list-builder';
import { setUpScreenTest } from './screen-test';

const app = setUpScreenTest();

test('launch starts signed out', async () => {
  await app.launch();

  expect(await screen.findByTestId('sign-in')).toBeOnTheScreen();
});

test('renderSignedIn stores the lists of the second device before the app starts', async () => {
  await createTestList(app.device, { title: 'Weekly' });
  app.network.setOnline(false);

  await app.renderSignedIn();

  expect(await screen.findByText('Weekly')).toBeOnTheScreen();
});

test('renderSignedIn opens the given path', async () => {
  await app.renderSignedIn('/settings');

  expect(await screen.findByTestId('settings')).toBeOnTheScreen();
});

test('the app receives a list that the second device creates later', async () => {
  await app.renderSignedIn();
  await screen.findByTestId('home.empty');

  await createTestList(app.device, { title: 'Weekly' });

  expect(await screen.findByText('Weekly')).toBeOnTheScreen();
});
