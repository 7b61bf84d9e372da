import { createTestList } from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import { getAttributeDefs } from '../queries/attribute-defs';
import { getItem } from '../queries/items';
import { setValue } from './set-value';

test.each([
  [{ quantity: 500, unit: 'g' }, 500],
  [{ quantity: 2, unit: 'kg' }, undefined],
  [{ quantity: 6 }, undefined],
  [{ quantity: 5, unit: 'g', 'price-EUR': 60 }, undefined],
])('a price on values %j sets pack size %j', async (values, expectedPackSize) => {
  const client = await createOfflineClient();
  const items = [{ title: 'Putty', values }];
  const { rootId, ids } = await createTestList(client, { template: 'bom', items });
  const defs = await getAttributeDefs(client.database, rootId);
  await setValue(
    client,
    defs.find((def) => def.semanticType === 'price')!,
    [ids.Putty!],
    4.2,
  );
  expect((await getItem(client.database, ids.Putty!))?.values['pack-size']).toBe(expectedPackSize);
  await client.close();
});
