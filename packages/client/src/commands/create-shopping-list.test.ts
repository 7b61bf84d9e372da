import { type BomNode, createBomContent } from '../../../../test/support/bom-content';
import { createOfflineClient } from '../../../../test/support/offline-client';
import { computeRollup } from '@planner/core/rollup/compute-rollup';
import { getChildren } from '../queries/items';
import { getList } from '../queries/lists';
import type { PlannerClient } from '../types';
import { createShoppingList } from './create-shopping-list';

let client: PlannerClient;

beforeEach(async () => {
  client = await createOfflineClient();
});

afterEach(() => client.close());

async function createListFor(title: string, nodes: BomNode[]): Promise<string> {
  const rollup = await computeRollup(createBomContent(nodes));
  const result = await createShoppingList(client, { title, rollup, currencyCode: 'EUR' });
  if (result.status === 'rejected') throw new Error(`createShoppingList returned ${result.code}`);
  return result.rootId;
}

test('stores the parts with their values in two currencies', async () => {
  const rootId = await createListFor('Shopping', [
    { title: 'Leg', quantity: 4, euros: 9.5, store: 'Timber yard' },
    { title: 'Rope', quantity: 3, unit: 'm', dollars: 5, packSize: 10 },
  ]);
  expect(await getChildren(client.database, rootId)).toMatchObject([
    { title: 'Leg', values: { quantity: 4, 'price-EUR': 9.5, store: 'Timber yard' } },
    { title: 'Rope', values: { quantity: 10, unit: 'm', 'price-USD': 5, 'pack-size': 10 } },
  ]);
});

test('truncates the title to the limit of a list title', async () => {
  const rootId = await createListFor('🔩'.repeat(200), [{ title: 'Bolt' }]);
  expect(await getList(client.database, rootId)).toMatchObject({
    title: '🔩'.repeat(120),
    template: 'shopping',
  });
});
