import { getList } from '@planner/client/queries/lists';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createTestList, executeOperation } from '../../../../../test/support/list-builder';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { waitUntil } from '../../../../../test/support/wait-until';
import { size } from '../../ui/tokens';

const app = setUpScreenTest();

async function openTrashWithDeleted(title: 'Garden' | 'Shed'): Promise<string> {
  const items = [{ title: 'Shed', children: ['Door'] }];
  const { rootId, ids } = await createTestList(app.device, { title: 'Garden', items });
  await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [ids[title] ?? rootId] });
  await app.device.waitUntilSynced();
  await app.renderSignedIn('/trash');
  return rootId;
}

test('shows the list, size and remaining days of a deleted item', async () => {
  await openTrashWithDeleted('Shed');

  expect(await screen.findByText('1 item · From Garden')).toBeOnTheScreen();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

test('shows toasts at the bottom edge, since it has no bottom bar', async () => {
  await openTrashWithDeleted('Shed');

  const { bottom } = StyleSheet.flatten(screen.getByTestId('toast.host').props.style);

  expect(bottom).toBeLessThan(size.row);
});

test.each(['Shed', 'Garden'] as const)('restores %s with its descendants', async (title) => {
  const rootId = await openTrashWithDeleted(title);

  await pressElement(`trash.restore.${title}`);

  await screen.findByText('Trash is empty');
  await waitUntil(
    'the second device has items',
    async () => (await getList(app.device.database, rootId)).itemCount,
  );
  expect(await getList(app.device.database, rootId)).toMatchObject({
    deleted: false,
    itemCount: 2,
  });
});
