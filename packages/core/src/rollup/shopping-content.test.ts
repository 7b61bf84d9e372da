import { type BomNode, createBomContent } from '../../../../test/support/bom-content';
import type { ListContent } from '../model/drafts';
import { computeRollup } from './compute-rollup';
import { createShoppingContent } from './shopping-content';

async function getShoppingContent(nodes: BomNode[]): Promise<ListContent> {
  return createShoppingContent(await computeRollup(createBomContent(nodes)), 'parent');
}

test('copies quantity, unit, price and store', async () => {
  const oil = { title: 'Oil', quantity: 0.25, unit: 'l', dollars: 18, store: 'Online' };
  const { items } = await getShoppingContent([{ title: 'Top', quantity: 2, children: [oil] }]);
  expect(items).toMatchObject([
    { title: 'Oil', values: { quantity: 0.5, unit: 'l', 'price-USD': 18, store: 'Online' } },
  ]);
});

test('defines only the attributes that its items use', async () => {
  const { attributeDefs } = await getShoppingContent([{ title: 'Leg', euros: 9.5 }]);
  expect(attributeDefs.map((def) => def.id)).toEqual(['quantity', 'price-EUR']);
});

test('leaves out checked parts and the parts of checked assemblies', async () => {
  const { items } = await getShoppingContent([
    { title: 'Frame', checked: true, children: [{ title: 'Leg' }] },
    { title: 'Glue', checked: true },
    { title: 'Oil' },
  ]);
  expect(items.map((item) => item.title)).toEqual(['Oil']);
});

test.each<[string, BomNode, number]>([
  ['subtracts checkedQuantity', { title: 'Leg', quantity: 6, checkedQuantity: 2 }, 4],
  ['rounds up to whole packs', { title: 'Screw', quantity: 101, euros: 4, packSize: 100 }, 200],
  [
    'rounds up to three decimals',
    { title: 'Mix', quantity: 0.001, children: [{ title: 'Dye', quantity: 0.1 }] },
    0.001,
  ],
  [
    'limits the quantity to the largest valid value',
    { title: 'Beach', quantity: 1e6, children: [{ title: 'Sand', quantity: 1e6 }] },
    999_999_999,
  ],
])('%s', async (_title, node, expectedQuantity) => {
  const { items } = await getShoppingContent([node]);
  expect(items[0]?.values?.quantity).toBe(expectedQuantity);
});

test('merges an occurrence without price and store into the priced one', async () => {
  const { items } = await getShoppingContent([
    { title: 'Screw', quantity: 30 },
    { title: 'Screw', quantity: 40, euros: 4, packSize: 100, store: 'Online' },
  ]);
  expect(items).toMatchObject([{ values: { quantity: 100, store: 'Online' } }]);
});

test('keeps different prices of a part as separate items', async () => {
  const { items } = await getShoppingContent([
    { title: 'Bolt', euros: 1 },
    { title: 'Bolt', dollars: 1 },
  ]);
  expect(items).toHaveLength(2);
});
