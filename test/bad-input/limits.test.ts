import * as limits from '@planner/core/limits';
import { generateId } from '@planner/core/model/ids';
import { createTestList } from '../support/list-builder';
import { createOfflineClient } from '../support/offline-client';
import { getResultCodes } from '../support/protocol-device';
import { setUpProtocolFixture } from '../support/protocol-fixture';

const fixture = setUpProtocolFixture();

/** One code point of two UTF-16 code units. */
const repeatEmoji = (count) => '🥕'.repeat(count);
const createRange = (count) => Array.from({ length: count }, (_, index) => String(index));
const SHOPPING_ATTRIBUTE_COUNT = 3;

/** Each case builds operations of a given size on a Shopping list with the item `itemId`. */
const CASES = {
  MAX_LIST_TITLE_LENGTH: (size, { rootId }) => [
    { name: 'updateItem', args: { itemId: rootId, title: repeatEmoji(size) } },
  ],
  MAX_ITEM_TITLE_LENGTH: (size, { itemId }) => [
    { name: 'updateItem', args: { itemId, title: repeatEmoji(size) } },
  ],
  MAX_NOTES_LENGTH: (size, { itemId }) => [
    { name: 'updateItem', args: { itemId, notes: repeatEmoji(size) } },
  ],
  MAX_ATTRIBUTE_NAME_LENGTH: (size) => [
    { name: 'updateAttributeDef', args: { defId: 'aisle', name: repeatEmoji(size) } },
  ],
  MAX_TEXT_VALUE_LENGTH: (size, { itemId }) => [
    {
      name: 'setAttributeValue',
      args: { itemIds: [itemId], defId: 'aisle', value: repeatEmoji(size) },
    },
  ],
  MAX_NUMERIC_VALUE: (size, { itemId }) => [
    { name: 'setAttributeValue', args: { itemIds: [itemId], defId: 'quantity', value: size } },
  ],
  MAX_CHOICE_OPTION_LENGTH: (size) => [
    {
      name: 'createAttributeDef',
      args: { id: 'size', name: 'Size', type: 'choice', options: [repeatEmoji(size)] },
    },
  ],
  MAX_OPTIONS_PER_CHOICE: (size) => [
    {
      name: 'createAttributeDef',
      args: { id: 'size', name: 'Size', type: 'choice', options: createRange(size - 1) },
    },
    { name: 'changeChoiceOption', args: { defId: 'size', oldOption: null, newOption: 'Last' } },
  ],
  MAX_ATTRIBUTES_PER_LIST: (size) =>
    createRange(size - SHOPPING_ATTRIBUTE_COUNT).map((id) => ({
      name: 'createAttributeDef',
      args: { id, name: id, type: 'text' },
    })),
  MAX_ITEMS_PER_OPERATION: (size, { rootId }) => [
    {
      name: 'createItems',
      args: {
        items: createRange(size).map((title) => ({ id: generateId(), parentId: rootId, title })),
      },
    },
  ],
};

const SIZES = [
  ['at', 0, true],
  ['over', 1, false],
];

describe.each(Object.entries(CASES))('%s', (limitName, buildOperations) => {
  test.each(SIZES)(
    'on the device, a size %s the limit',
    async (_relation, excess, isAcceptanceExpected) => {
      const client = await createOfflineClient();
      const { rootId, ids } = await createTestList(client, {
        template: 'shopping',
        items: ['Milk'],
      });

      const result = await client.executeOperations(
        rootId,
        buildOperations(limits[limitName] + excess, { rootId, itemId: ids.Milk }),
      );

      expect(result.status === 'accepted').toBe(isAcceptanceExpected);
    },
  );

  test.each(SIZES)(
    'on the server, a size %s the limit',
    async (_relation, excess, isAcceptanceExpected) => {
      const response = await fixture.owner.push(
        fixture.rootId,
        ...buildOperations(limits[limitName] + excess, fixture),
      );

      expect(getResultCodes(response).every((code) => code === 'accepted')).toBe(
        isAcceptanceExpected,
      );
    },
  );
});

test.each(SIZES)(
  'MAX_ITEMS_PER_LIST on the device, a size %s the limit',
  async (_relation, excess, isAcceptanceExpected) => {
    const client = await createOfflineClient();
    const { rootId } = await createTestList(client);
    await client.database
      .updateTable('list')
      .set({ itemCount: limits.MAX_ITEMS_PER_LIST - 1 + excess })
      .execute();

    const result = await client.executeOperations(
      rootId,
      CASES.MAX_ITEMS_PER_OPERATION(1, { rootId }),
    );

    expect(result.status === 'accepted').toBe(isAcceptanceExpected);
  },
);
