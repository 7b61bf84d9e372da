import {
  createTestList,
  executeOperation,
  type TestItem,
} from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import type { PlannerClient } from '../types';
import { getMapGraph } from './map';

let client: PlannerClient;

beforeEach(async () => {
  client = await createOfflineClient();
});

afterEach(() => client.close());

async function getTopItem(items: TestItem[]) {
  const { rootId } = await createTestList(client, { template: 'bom', items });
  return (await getMapGraph(client.database, rootId, rootId))?.topItem;
}

test('returns two levels of children and counts the third', async () => {
  const topItem = await getTopItem([
    { title: 'Frame', children: [{ title: 'Leg', children: ['Foot'] }] },
  ]);
  expect(topItem?.children).toMatchObject([
    { title: 'Frame', children: [{ title: 'Leg', childCount: 1, children: [] }] },
  ]);
});

test('returns quantity and unit', async () => {
  const topItem = await getTopItem([{ title: 'Oil', values: { quantity: 0.5, unit: 'l' } }]);
  expect(topItem?.children).toMatchObject([{ quantity: 0.5, unit: 'l' }]);
});

test('returns only the first of 300 children', async () => {
  const topItem = await getTopItem(Array.from({ length: 300 }, (_, index) => `Idea ${index}`));
  expect([topItem?.childCount, topItem?.children.length]).toEqual([300, 23]);
});

test("returns a grandchild's links", async () => {
  const { rootId, ids } = await createTestList(client, {
    items: [{ title: 'Frame', children: ['Leg'] }],
  });
  const tools = await createTestList(client, { items: ['Saw'] });
  const link = { fromId: ids.Leg!, toId: tools.ids.Saw!, toRootId: tools.rootId };
  await executeOperation(client, rootId, 'createLink', { ...link, kind: 'uses' });
  const graph = await getMapGraph(client.database, rootId, rootId);
  expect(graph?.links).toMatchObject([link]);
});
