import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createTestList,
  executeOperation,
  type TestItem,
} from '../../../../../test/support/list-builder';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

const VIEWPORT = { x: 0, y: 0, width: 390, height: 600 };

async function waitForMap(title: string): Promise<void> {
  await screen.findByRole('heading', { name: title });
  await fireEvent(screen.getByTestId('map.viewport'), 'layout', {
    nativeEvent: { layout: VIEWPORT },
  });
  await screen.findByTestId('map.canvas');
}

async function pressNode(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderMap(items: TestItem[]) {
  const list = await createTestList(app.device, { title: 'Bench', items });
  await app.renderSignedIn(`/items/${list.rootId}?view=map`);
  await waitForMap('Bench');
  return list;
}

test('pressing a node opens the map of that item', async () => {
  await renderMap([{ title: 'Frame', children: [{ title: 'Leg', children: ['Foot'] }] }]);

  await pressNode('Frame, in Bench, 1 item');

  await waitForMap('Frame');
  expect(screen.getByRole('button', { name: 'Foot, in Leg' })).toBeOnTheScreen();
});

test('Back retraces a route that returns to an earlier item', async () => {
  const { rootId } = await renderMap([]);
  const tools = await createTestList(app.device, { title: 'Tools', items: ['Saw'] });
  const link = { fromId: rootId, toId: tools.ids.Saw!, toRootId: tools.rootId };
  await executeOperation(app.device, rootId, 'createLink', { ...link, kind: 'uses' });
  await pressNode(/^Bench uses Saw/);
  await waitForMap('Saw');
  await pressNode(/^Saw used by Bench/);
  await waitForMap('Bench');

  await act(() => router.back());

  expect(await screen.findByRole('heading', { name: 'Saw' })).toBeOnTheScreen();
});

test('pressing the node for hidden children opens the outline', async () => {
  await renderMap(Array.from({ length: 300 }, (_, index) => `Idea ${index}`));

  await pressNode('277 more items in Bench');

  expect(await screen.findByText('0 of 300 done')).toBeOnTheScreen();
});

test('an empty map leads to the outline', async () => {
  await renderMap([]);

  await pressNode('Add items');

  expect(await screen.findByText('Add the first item')).toBeOnTheScreen();
});

test('a map that is too small to read when fitted offers to zoom in again', async () => {
  await renderMap(Array.from({ length: 24 }, (_, index) => `Idea ${index}`));

  await pressNode('Fit to screen');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
