import { createListFixture } from '../../../../test/operations/list-fixture';
import { getTextValues } from './attribute-values';

test.each([
  ['the most used value first', ['1', '9', '9'], ['9', '1']],
  ['equally used values by number', ['10', '7', '2B'], ['2B', '7', '10']],
])('getTextValues orders %s', async (_description, aisles, expectedValues) => {
  const { client, rootId } = await createListFixture({
    template: 'shopping',
    items: aisles.map((aisle) => ({ title: 'Milk', values: { aisle } })),
  });

  expect(await getTextValues(client.database, { rootId, id: 'aisle' })).toEqual(expectedValues);
});
