import { screen } from '@testing-library/react-native';
import { createTestList } from '../../../../../test/support/list-builder';
import { waitForChildTitles } from '../../../../../test/support/outline-actions';
import { enterText, pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

test('moves an item under a search result', async () => {
  const items = ['Hinge', { title: 'Shed', children: ['Door'] }];
  const { rootId, ids } = await createTestList(app.device, { items });
  await app.renderSignedIn(`/sheets/move?rootId=${rootId}&itemIds=${ids.Hinge}`);
  await enterText('move.search', 'door');

  await pressElement('move.result.Door');
  await pressElement('move.confirm');

  await waitForChildTitles(app, ids.Door!, ['Hinge']);
});

test('copies an item to another list', async () => {
  const target = await createTestList(app.device, { title: 'Weekly' });
  const { rootId, ids } = await createTestList(app.device, { items: ['Hinge'] });
  await app.renderSignedIn(`/sheets/move?rootId=${rootId}&itemIds=${ids.Hinge}&mode=copy`);

  await pressElement('move.node.Weekly');
  await pressElement('move.confirm');

  await waitForChildTitles(app, target.rootId, ['Hinge']);
});

test('names a list that is no longer on the device', async () => {
  await app.renderSignedIn('/sheets/move?rootId=unknown&itemIds=unknown');

  expect(await screen.findByText('This list is no longer available')).toBeOnTheScreen();
});

test('clears the target when the search text changes', async () => {
  const { rootId, ids } = await createTestList(app.device, { items: ['Hinge', 'Shed'] });
  await app.renderSignedIn(`/sheets/move?rootId=${rootId}&itemIds=${ids.Hinge}`);
  await pressElement('move.node.Shed');

  await enterText('move.search', 'gate');

  expect(screen.getByTestId('move.confirm')).toBeDisabled();
});
