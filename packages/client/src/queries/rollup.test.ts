import { toPlainText } from '@planner/core/numbers/decimal';
import {
  type BomNode,
  createBomChain,
  createBomContent,
} from '../../../../test/support/bom-content';
import { createTestList, executeOperation } from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import { createListWithContent } from '../commands/create-list';
import type { PlannerClient } from '../types';
import { getRollup, getRunningTotals, getTotals } from './rollup';

let client: PlannerClient;

beforeEach(async () => {
  client = await createOfflineClient();
});

afterEach(() => client.close());

async function createBomList(nodes: BomNode[]): Promise<string> {
  const content = createBomContent(nodes);
  const result = await createListWithContent(client, { title: 'Build', template: 'bom', content });
  if (result.status === 'rejected')
    throw new Error(`createListWithContent returned ${result.code}`);
  return result.rootId;
}

async function getQuantities(itemId: string): Promise<string[] | undefined> {
  const rollup = await getRollup(client.database, itemId);
  return rollup?.parts.map((part) => `${toPlainText(part.quantity)} ${part.title}`);
}

function createShelfList() {
  const screw = { title: 'Screw', values: { quantity: 4, 'price-EUR': 0.1 } };
  return createTestList(client, {
    template: 'bom',
    items: [{ title: 'Shelf', values: { quantity: 2 }, children: [screw, 'Board'] }, 'Oil'],
  });
}

describe('getRollup', () => {
  test('returns the parts in outline order', async () => {
    const { rootId } = await createShelfList();
    expect(await getQuantities(rootId)).toEqual(['8 Screw', '2 Board', '1 Oil']);
  });

  test('counts the top item of a subtree as an ancestor', async () => {
    const { ids } = await createShelfList();
    expect(await getQuantities(ids.Shelf!)).toEqual(['8 Screw', '2 Board']);
  });

  test('reads unit, store, price, pack size and progress', async () => {
    const rootId = await createBomList([
      {
        title: '"Rope"',
        quantity: 6,
        unit: 'm',
        store: 'Dock',
        dollars: 4.35,
        packSize: 2,
        checkedQuantity: 1.5,
      },
    ]);
    const rollup = await getRollup(client.database, rootId);
    expect(rollup?.parts).toMatchObject([
      {
        title: '"Rope"',
        unit: 'm',
        stores: ['Dock'],
        unitPrice: { amount: 4.35, currencyCode: 'USD', packSize: 2 },
        remainingQuantity: { coefficient: 45n, exponent: -1 },
      },
    ]);
  });

  test('a checked assembly leaves none of its parts remaining', async () => {
    const rootId = await createBomList([
      { title: 'Shelf', checked: true, children: [{ title: 'Board' }] },
      { title: 'Oil' },
    ]);
    const rollup = await getRollup(client.database, rootId);
    expect(rollup?.parts.map((part) => toPlainText(part.remainingQuantity))).toEqual(['0', '1']);
  });

  test('ignores a cleared value', async () => {
    const { rootId, ids } = await createShelfList();
    await executeOperation(client, rootId, 'setAttributeValue', {
      itemIds: [ids.Shelf!],
      defId: 'quantity',
      value: null,
    });
    expect(await getQuantities(rootId)).toEqual(['4 Screw', '1 Board', '1 Oil']);
  });

  test('leaves out deleted items', async () => {
    const { rootId, ids } = await createShelfList();
    await executeOperation(client, rootId, 'deleteItems', { itemIds: [ids.Shelf!] });
    expect(await getQuantities(rootId)).toEqual(['1 Oil']);
  });

  test('returns null for a deleted item', async () => {
    const { rootId, ids } = await createShelfList();
    await executeOperation(client, rootId, 'deleteItems', { itemIds: [ids.Shelf!] });
    expect(await getRollup(client.database, ids.Shelf!)).toBeNull();
  });

  test('works in a list without attributes', async () => {
    const { rootId } = await createTestList(client, { items: ['Idea', 'idea'] });
    expect(await getQuantities(rootId)).toEqual(['2 Idea']);
  });

  test('ends when parent ids form a cycle', async () => {
    const { ids } = await createShelfList();
    await client.database
      .updateTable('item')
      .set({ parentId: ids.Board })
      .where('id', '=', ids.Shelf!)
      .execute();
    expect(await getQuantities(ids.Shelf!)).toEqual(['8 Screw', '2 Board']);
  });

  test('reads a 10,000-level chain across pages', async () => {
    const rootId = await createBomList([
      { title: 'Top', quantity: 3, children: [createBomChain(10_000, 1, { title: 'Atom' })] },
    ]);
    expect(await getQuantities(rootId)).toEqual(['3 Atom']);
  });
});

describe('getTotals', () => {
  async function getBlockedTitles(itemId: string): Promise<string[]> {
    const totals = await getTotals(client.database, itemId, {
      buildCount: 1,
      groupsByStore: false,
    });
    return totals?.workPlan?.blockedSteps.map((step) => step.item.title) ?? [];
  }

  async function createCrossListDependency() {
    const build = await createTestList(client, { items: ['Paint'] });
    const errands = await createTestList(client, { items: ['Buy brush'] });
    const toId = errands.ids['Buy brush']!;
    await executeOperation(client, build.rootId, 'createLink', {
      fromId: build.ids.Paint!,
      toId,
      toRootId: errands.rootId,
      kind: 'dependsOn',
    });
    return { rootId: build.rootId, toRootId: errands.rootId, toId };
  }

  test('lists an item that depends on an unchecked item of another list', async () => {
    const { rootId } = await createCrossListDependency();
    expect(await getBlockedTitles(rootId)).toEqual(['Paint']);
  });

  test.each([
    [false, undefined],
    [true, ['Shelf', 'Screw', 'Board', 'Oil']],
  ])(
    'with includesWorkPlan %s has the ready steps %j',
    async (includesWorkPlan, expectedTitles) => {
      const { rootId } = await createShelfList();
      const options = { buildCount: 1, groupsByStore: false, includesWorkPlan };
      const totals = await getTotals(client.database, rootId, options);
      expect(totals?.workPlan?.readySteps.map((step) => step.item.title)).toEqual(expectedTitles);
    },
  );

  test('a dependency is met once its target is checked', async () => {
    const { rootId, toRootId, toId } = await createCrossListDependency();
    await executeOperation(client, toRootId, 'setChecked', { itemIds: [toId], checked: true });
    expect(await getBlockedTitles(rootId)).toEqual([]);
  });

  test('ignores a dependency whose target is not on the device', async () => {
    const { rootId, toId } = await createCrossListDependency();
    await client.database.deleteFrom('item').where('id', '=', toId).execute();
    expect(await getBlockedTitles(rootId)).toEqual([]);
  });
});

describe('getRunningTotals', () => {
  test('returns the totals of a list with prices', async () => {
    const { rootId } = await createShelfList();
    const totals = await getRunningTotals(client.database, rootId, rootId);
    expect(totals.map((total) => toPlainText(total.amount))).toEqual(['0.8']);
  });

  test('returns no totals for a list without prices', async () => {
    const { rootId } = await createTestList(client, { template: 'bom', items: ['Oil'] });
    expect(await getRunningTotals(client.database, rootId, rootId)).toEqual([]);
  });
});
