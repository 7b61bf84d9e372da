import { type BomNode, createBomContent } from '../../../../test/support/bom-content';
import { toPlainText } from '../numbers/decimal';
import { computeRollup } from './compute-rollup';
import { groupPartsByStore } from './store-groups';

async function getSubtotals(nodes: BomNode[]): Promise<(string | null)[][]> {
  const groups = await groupPartsByStore(await computeRollup(createBomContent(nodes)));
  return groups.map(({ store, totals }) => [
    store,
    ...totals.map((total) => toPlainText(total.amount)),
  ]);
}

test('merges stores that differ only in case', async () => {
  const subtotals = await getSubtotals([
    { title: 'Leg', euros: 9, store: 'Timber yard' },
    { title: 'Rail', euros: 6, store: 'timber yard ' },
  ]);
  expect(subtotals).toEqual([['Timber yard', '15']]);
});

test('splits a part between its stores', async () => {
  const subtotals = await getSubtotals([
    { title: 'Screw', euros: 1, store: 'Online' },
    { title: 'Screw', euros: 2, store: 'Market' },
  ]);
  expect(subtotals).toEqual([
    ['Online', '1'],
    ['Market', '2'],
  ]);
});

test('lists parts without a store last', async () => {
  const subtotals = await getSubtotals([{ title: 'Oil' }, { title: 'Bolt', store: 'Online' }]);
  expect(subtotals).toEqual([['Online'], [null]]);
});
