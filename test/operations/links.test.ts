import { findDependencyCycle } from '@planner/core/model/dependency-graph';
import { createListFixture } from './list-fixture';

const items = ['A', 'B', 'C'];
const CYCLE_REJECTION = { status: 'rejected', code: 'dependencyCycle' };

test('stores a link that is added twice once', async () => {
  const { addDependency, getLinks } = await createListFixture({ items });
  await addDependency('A', 'B');

  await addDependency('A', 'B');

  expect(await getLinks()).toHaveLength(1);
});

test('adds a link again after it was deleted', async () => {
  const { runOperation, addDependency, getLinks } = await createListFixture({ items });
  await addDependency('A', 'B');
  await runOperation('deleteLink', { linkId: (await getLinks())[0].id });

  await addDependency('A', 'B');

  expect(await getLinks()).toHaveLength(1);
});

test('rejects a dependency of an item on itself', async () => {
  const { addDependency } = await createListFixture({ items });

  expect(await addDependency('A', 'A')).toEqual(CYCLE_REJECTION);
});

test('rejects a dependency cycle across three lists', async () => {
  const first = await createListFixture({ items: ['Item'] });
  const second = await createListFixture({ items: ['Item'] }, first.client);
  const third = await createListFixture({ items: ['Item'] }, first.client);
  const addDependency = (source, target) =>
    source.runOperation('createLink', {
      fromId: source.ids.Item,
      toId: target.ids.Item,
      toRootId: target.rootId,
      kind: 'dependsOn',
    });
  await addDependency(first, second);
  await addDependency(second, third);

  expect(await addDependency(third, first)).toEqual(CYCLE_REJECTION);
});

test('accepts opposite links of a kind other than dependsOn', async () => {
  const { rootId, ids, runOperation, addDependency } = await createListFixture({ items });
  await addDependency('A', 'B');

  const result = await runOperation('createLink', {
    fromId: ids.B,
    toId: ids.A,
    toRootId: rootId,
    kind: 'uses',
  });

  expect(result.status).toBe('accepted');
});

test('returns the chain that a dependency would close', async () => {
  const { client, ids, addDependency } = await createListFixture({ items });
  await addDependency('A', 'B');
  await addDependency('B', 'C');

  const chain = await findDependencyCycle(client.database, { fromId: ids.C, toId: ids.A });

  expect(chain).toEqual([ids.A, ids.B, ids.C]);
});

test('restores an item without the link that would close a cycle, with a warning', async () => {
  const { ids, runOperation, addDependency, deleteItem, getLinks } = await createListFixture({
    items,
  });
  await addDependency('A', 'B');
  await addDependency('B', 'C');
  const deletion = await deleteItem('B');
  await addDependency('C', 'A');

  const result = await runOperation('restoreItems', deletion);

  expect(result.warning).toBe('cyclicLinkRemoved');
  expect((await getLinks()).map((link) => link.fromId).sort()).toEqual([ids.A, ids.C].sort());
});
