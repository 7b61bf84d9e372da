import { createSemanticDefDraft } from '@planner/core/attributes/semantic-defs';
import { createListFixture } from './list-fixture';

describe('setAttributeValue', () => {
  test.each([
    ['bom', 'quantity', -1],
    ['bom', 'quantity', 0.0001],
    ['bom', 'quantity', '2'],
    ['bom', 'price-EUR', 0.001],
    ['bom', 'store', 12],
    ['brain', 'priority', 'Urgent'],
    ['travel', 'date', '2027-02-30'],
  ])('in template %s rejects %s = %p', async (template, defId, value) => {
    const { ids, runOperation } = await createListFixture({ template, items: ['A'] });

    const result = await runOperation('setAttributeValue', { itemIds: [ids.A], defId, value });

    expect(result).toMatchObject({ status: 'rejected', code: 'invalid' });
  });

  test('clears the price in another currency', async () => {
    const items = [{ title: 'Bolt', values: { 'price-EUR': 1 } }];
    const { ids, runOperation, getItemByTitle } = await createListFixture({
      template: 'bom',
      items,
    });
    await runOperation('createAttributeDef', createSemanticDefDraft('price', 'USD'));

    await runOperation('setAttributeValue', { itemIds: [ids.Bolt], defId: 'price-USD', value: 2 });

    expect((await getItemByTitle('Bolt')).values).toEqual({ 'price-USD': 2 });
  });
});

describe('definitions', () => {
  test('deleting a definition deletes its values', async () => {
    const items = [{ title: 'Milk', values: { aisle: '4', quantity: 2 } }];
    const { runOperation, getItemByTitle } = await createListFixture({
      template: 'shopping',
      items,
    });

    await runOperation('deleteAttributeDef', { defId: 'aisle' });

    expect((await getItemByTitle('Milk')).values).toEqual({ quantity: 2 });
  });

  test('reorders definitions and keeps unnamed ones after them', async () => {
    const { runOperation, getDefs } = await createListFixture({ template: 'shopping' });

    await runOperation('reorderAttributeDefs', { defIds: ['quantity'] });

    expect((await getDefs()).map((def) => def.id)).toEqual(['quantity', 'aisle', 'category']);
  });

  test('takes the semantic type from the definition that had it', async () => {
    const { runOperation, getDefs } = await createListFixture({ template: 'shopping' });
    await runOperation('createAttributeDef', { id: 'count', name: 'Count', type: 'number' });

    await runOperation('updateAttributeDef', { defId: 'count', semanticType: 'quantity' });

    expect((await getDefs()).filter((def) => def.semanticType).map((def) => def.id)).toEqual([
      'count',
    ]);
  });

  test.each([
    ['renaming', 'Urgent', ['Urgent', 'Medium', 'Low'], { priority: 'Urgent' }],
    ['merging', 'Medium', ['Medium', 'Low'], { priority: 'Medium' }],
    ['removing', null, ['Medium', 'Low'], {}],
  ])(
    '%s an option updates its values',
    async (_action, newOption, expectedOptions, expectedValues) => {
      const items = [{ title: 'Goal', values: { priority: 'High' } }];
      const { runOperation, getDefs, getItemByTitle } = await createListFixture({
        template: 'brain',
        items,
      });

      await runOperation('changeChoiceOption', { defId: 'priority', oldOption: 'High', newOption });

      expect((await getDefs())[1].options).toEqual(expectedOptions);
      expect((await getItemByTitle('Goal')).values).toEqual(expectedValues);
    },
  );

  test('a renamed option keeps its index in groupOrder', async () => {
    const { runOperation, getDefs } = await createListFixture({ template: 'brain' });
    await runOperation('updateAttributeDef', { defId: 'priority', groupOrder: ['Low', 'High'] });

    await runOperation('changeChoiceOption', {
      defId: 'priority',
      oldOption: 'Low',
      newOption: 'Later',
    });

    expect((await getDefs())[1].groupOrder).toEqual(['Later', 'High']);
  });
});
