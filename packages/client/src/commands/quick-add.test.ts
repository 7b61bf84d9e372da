import { generateId } from '@planner/core/model/ids';
import type { Template, ValuesByDefId } from '@planner/core/model/types';
import { parseQuickAddText } from '@planner/core/quick-add/parse-quick-add-text';
import {
  createTestList,
  executeOperation,
  type TestItem,
} from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import { getAttributeDefs } from '../queries/attribute-defs';
import { getItem } from '../queries/items';
import type { PlannerClient } from '../types';
import { addEntry, mergeEntry } from './quick-add';

let client: PlannerClient;

beforeEach(async () => {
  client = await createOfflineClient();
});
afterEach(() => client.close());

function createList(items: TestItem[] = [], template: Template = 'shopping') {
  return createTestList(client, { template, items });
}

/** Returns the values of the new item. */
async function addText(rootId: string, text: string, presetValues?: ValuesByDefId) {
  const itemId = generateId();
  const destination = { rootId, parentId: rootId, presetValues, reusesValues: true };
  await addEntry(
    client,
    { ...destination, position: 'last' },
    itemId,
    parseQuickAddText(text, 'en-GB'),
  );
  return (await getItem(client.database, itemId))?.values;
}

function mergeText(itemId: string, text: string) {
  return mergeEntry(client, itemId, parseQuickAddText(text, 'en-GB'));
}

describe('addEntry', () => {
  test('creates the Unit attribute once', async () => {
    const { rootId } = await createList();
    await addText(rootId, 'cream 0.25 l');
    await addText(rootId, '500 g mince');
    const defs = await getAttributeDefs(client.database, rootId);
    expect(defs.map((def) => def.name)).toEqual(['Aisle', 'Category', 'Quantity', 'Unit']);
  });

  test('adds a missing option to a unit attribute of type choice', async () => {
    const { rootId } = await createList();
    await executeOperation(client, rootId, 'createAttributeDef', {
      id: 'measure',
      name: 'Measure',
      type: 'choice',
      semanticType: 'unit',
      options: ['kg'],
    });
    expect(await addText(rootId, '2 l milk')).toEqual({ quantity: 2, measure: 'l' });
  });

  test('presetValues override the reused values', async () => {
    const { rootId } = await createList([
      { title: 'Milk', values: { aisle: '2', category: 'Dairy' } },
    ]);
    expect(await addText(rootId, 'milk', { aisle: '4' })).toEqual({
      aisle: '4',
      category: 'Dairy',
    });
  });

  test.each([
    ['rope', { quantity: 2, unit: 'm', 'price-EUR': 1.5 }],
    ['rope 5 m', { quantity: 5, unit: 'm', 'price-EUR': 1.5 }],
    ['3 rope', { quantity: 3 }],
  ])('text %j reuses a price only with its unit', async (text, expectedValues) => {
    const values = { quantity: 2, unit: 'm', 'price-EUR': 1.5 };
    const { rootId } = await createList([{ title: 'Rope', values }], 'bom');
    expect(await addText(rootId, text)).toEqual(expectedValues);
  });

  test('does not reuse a date', async () => {
    const values = { date: '2027-05-01', place: 'Porto' };
    const { rootId } = await createList([{ title: 'Market', values }], 'travel');
    expect(await addText(rootId, 'Market')).toEqual({ place: 'Porto' });
  });
});

describe('mergeEntry', () => {
  test.each([
    [{}, 'milk', 2],
    [{ quantity: 2 }, '3 milk', 5],
    [{ quantity: 500, unit: 'ml' }, 'milk', 1000],
    [{ quantity: 0.1, unit: 'l' }, 'milk 0.2 l', 0.3],
  ])('raises %j by %j to %d', async (values, text, expectedQuantity) => {
    const { ids } = await createList([{ title: 'Milk', values }], 'bom');
    await mergeText(ids.Milk!, text);
    expect((await getItem(client.database, ids.Milk!))?.values.quantity).toBe(expectedQuantity);
  });

  test.each([
    ['milk', { quantity: 2, unit: 'l' }],
    ['3 milk', { quantity: 3 }],
  ])('text %j unchecks a checked item with values %j', async (text, expectedValues) => {
    const values = { quantity: 2, unit: 'l' };
    const { ids } = await createList([{ title: 'Milk', checked: true, values }], 'bom');
    await mergeText(ids.Milk!, text);
    const item = await getItem(client.database, ids.Milk!);
    expect([item?.checked, item?.values]).toEqual([false, expectedValues]);
  });

  test('undoOperations restore the checked state and the quantity', async () => {
    const { rootId, ids } = await createList([
      { title: 'Milk', checked: true, values: { quantity: 2 } },
    ]);
    const merge = await mergeText(ids.Milk!, '5 milk');
    await client.executeOperations(rootId, merge.status === 'accepted' ? merge.undoOperations : []);
    expect(await getItem(client.database, ids.Milk!)).toMatchObject({
      checked: true,
      values: { quantity: 2 },
    });
  });
});
