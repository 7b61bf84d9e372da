import { createListFixture } from './list-fixture';

const options = {
  template: 'shopping',
  items: [{ title: 'Eggs', values: { quantity: 3 }, children: ['Brown'] }],
};

test('checking a parent leaves its children unchecked', async () => {
  const { ids, runOperation, getItemByTitle } = await createListFixture(options);

  await runOperation('setChecked', { itemIds: [ids.Eggs], checked: true });

  expect((await getItemByTitle('Brown')).checked).toBe(false);
});

test.each([
  [[1, 1], { checkedQuantity: 2, checked: false }],
  [[1, 2], { checkedQuantity: 3, checked: true }],
  [[5], { checkedQuantity: 3, checked: true }],
  [[3, -1], { checkedQuantity: 2, checked: false }],
  [[-1], { checkedQuantity: 0, checked: false }],
  [[0.1, 0.2], { checkedQuantity: 0.3, checked: false }],
])('deltas %j on a quantity of 3 give %j', async (deltas, expectedFields) => {
  const { ids, runOperation, getItemByTitle } = await createListFixture(options);

  for (const delta of deltas)
    await runOperation('changeCheckedQuantity', { itemId: ids.Eggs, delta });

  expect(await getItemByTitle('Eggs')).toMatchObject(expectedFields);
});

test('unchecking resets checkedQuantity', async () => {
  const { ids, runOperation, getItemByTitle } = await createListFixture(options);
  await runOperation('changeCheckedQuantity', { itemId: ids.Eggs, delta: 3 });

  await runOperation('setChecked', { itemIds: [ids.Eggs], checked: false });

  expect((await getItemByTitle('Eggs')).checkedQuantity).toBe(0);
});

test('lowering the quantity to checkedQuantity checks the item', async () => {
  const { ids, runOperation, getItemByTitle } = await createListFixture(options);
  await runOperation('changeCheckedQuantity', { itemId: ids.Eggs, delta: 2 });

  await runOperation('setAttributeValue', { itemIds: [ids.Eggs], defId: 'quantity', value: 2 });

  expect((await getItemByTitle('Eggs')).checked).toBe(true);
});
