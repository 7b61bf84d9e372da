import { packRows } from '@planner/core/model/row-batch';
import { createListFixture } from '../../../../test/operations/list-fixture';
import { convertBatchToWrite, storeWrites } from './row-store';

async function storeValues(rows: Record<string, unknown>[]): Promise<unknown[]> {
  const { client, rootId } = await createListFixture();
  const fullRows = rows.map((row, index) => ({ itemId: `${index}`, defId: 'a', rootId, ...row }));
  const batch = packRows('attributeValue', Object.keys(fullRows[0]), fullRows);
  await storeWrites(client.database, rootId, [convertBatchToWrite(batch)]);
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
