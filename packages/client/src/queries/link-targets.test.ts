import { createTestList } from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import type { PlannerClient } from '../types';
import { findLinkTargets } from './link-targets';

let client: PlannerClient;

beforeEach(async () => {
  client = await createOfflineClient();
});

afterEach(() => client.close());

async function findTitles(itemId: string, text: string): Promise<string[]> {
  return (await findLinkTargets(client.database, itemId, text)).map((result) => result.title);
}

test('returns the siblings with their path for blank text', async () => {
  const items = [{ title: 'Frame', children: ['Leg', 'Rail'] }, 'Top'];
  const { ids } = await createTestList(client, { title: 'Bench', items });
  expect(await findLinkTargets(client.database, ids.Leg!, '')).toMatchObject([
    { title: 'Rail', path: ['Bench', 'Frame'] },
  ]);
});

test.each([
  ['C', ['Bench', 'A', 'B']],
  ['D', ['Bench', '…', 'B', 'C']],
  ['E', ['Bench', '…', 'C', 'D']],
])('gives the siblings of %s the path %j', async (title, expectedPath) => {
  const d = { title: 'D', children: ['E', 'E2'] };
  const items = [
    {
      title: 'A',
      children: [{ title: 'B', children: [{ title: 'C', children: [d, 'D2'] }, 'C2'] }],
    },
  ];
  const { ids } = await createTestList(client, { title: 'Bench', items });
  const [result] = await findLinkTargets(client.database, ids[title]!, '');
  expect(result?.path).toEqual(expectedPath);
});

test('leaves out the source item', async () => {
  const { ids } = await createTestList(client, { items: ['Saw', 'Saw blade'] });
  expect(await findTitles(ids.Saw!, 'saw')).toEqual(['Saw blade']);
});

test('returns matches in editable lists before those in view-only lists', async () => {
  const { rootId } = await createTestList(client, { items: ['Saw'] });
  await client.database
    .updateTable('list')
    .set({ role: 'view' })
    .where('rootId', '=', rootId)
    .execute();
  const { ids } = await createTestList(client, { items: ['Top', 'Circular saw'] });
  expect(await findTitles(ids.Top!, 'saw')).toEqual(['Circular saw', 'Saw']);
});
