import { packRows } from '@planner/core/model/row-batch';
import { SYNCED_COLUMNS } from '@planner/core/model/tables';
import { createListFixture } from '../../../../test/operations/list-fixture';
import { storeBatches } from './row-store';

async function storeValues(rows: Record<string, unknown>[]): Promise<unknown[]> {
  const { client, rootId } = await createListFixture();
  const fullRows = rows.map((row, index) => ({ itemId: `${index}`, defId: 'a', rootId, ...row }));
  const batch = packRows('attributeValue', Object.keys(fullRows[0]), fullRows);
  await storeBatches(client.database, rootId, [batch]);
  const storedRows = await client.database.selectFrom('attributeValue').select('value').execute();
  return storedRows.map((row) => row.value);
}

const VALUES = ['"2" \\ nails\n🔩', '2', 'null', 2, 0.1, true, false, null];

test('stores values that differ between rows with their types', async () => {
  expect(await storeValues(VALUES.map((value) => ({ value })))).toEqual(VALUES);
});

test.each(VALUES)('stores the constant value %j with its type', async (value) => {
  expect(await storeValues([{ value }, { value }])).toEqual([value, value]);
});

test('ignores a column that the schema lacks', async () => {
  expect(await storeValues([{ value: 1, addedLater: true }])).toEqual([1]);
});

test.each(['price-EUR', '0', '-1', '_a'])(
  'stores the itemValues of defId %j with their types',
  async (defId) => {
    const { client, rootId } = await createListFixture();
    const { database } = client;
    const root = await database.selectFrom('item').selectAll().executeTakeFirstOrThrow();
    const items = VALUES.map((_, index) => ({ ...root, id: `${index}`, parentId: rootId }));
    const itemValues = VALUES.map((value) => ({ [defId]: value }));

    await storeBatches(database, rootId, [
      { ...packRows('item', SYNCED_COLUMNS.item, items), itemValues },
    ]);

    expect(await database.selectFrom('attributeValue').selectAll().execute()).toEqual(
      VALUES.map((value, index) => ({ itemId: `${index}`, defId, rootId, value })),
    );
  },
);
