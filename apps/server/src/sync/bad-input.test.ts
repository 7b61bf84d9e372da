import { generateId } from '@planner/core/model/ids';
import { OPERATION_DEFINITIONS } from '@planner/core/operations/operation';
import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import * as fc from 'fast-check';
import { corruptJson, malformedValues } from '../../../../test/support/malformed-json';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();

function getValidArgs(): Record<keyof typeof OPERATION_DEFINITIONS, object> {
  const { rootId, itemId } = fixture;
  const def = { id: 'size', name: 'Size', type: 'choice', options: ['S'], groupOrder: ['s'] };
  const item = { id: generateId(), parentId: rootId, title: 'A', values: { quantity: 1 } };
  return {
    changeCheckedQuantity: { itemId, delta: 1 },
    changeChoiceOption: { defId: 'size', oldOption: 'S', newOption: 'M' },
    createAttributeDef: def,
    createItems: { items: [{ ...item, checkedQuantity: 1 }], position: { afterId: itemId } },
    createLink: { fromId: itemId, toId: rootId, toRootId: rootId, kind: 'dependsOn' },
    createList: { title: 'A', template: 'blank', attributeDefs: [def] },
    deleteAttributeDef: { defId: 'category' },
    deleteItems: { itemIds: [itemId] },
    deleteLink: { linkId: 'a.related.b' },
    moveItem: { itemId, parentId: rootId, position: 'first' },
    reorderAttributeDefs: { defIds: ['aisle', 'quantity'] },
    restoreItems: { itemIds: [itemId], deletionId: generateId() },
    setAttributeValue: { itemIds: [itemId], defId: 'quantity', value: 1 },
    setChecked: { itemIds: [itemId], checked: true },
    updateAttributeDef: { defId: 'aisle', name: 'Row', groupOrder: ['1'] },
    updateItem: { itemId, title: 'A', notes: 'B' },
  };
}

function buildPush(name: string, args: unknown): object {
  const { owner, rootId } = fixture;
  const operations = [{ id: generateId(), name, args, baseVersion: 0 }];
  return { rootId, deviceId: owner.deviceId, operations };
}

function sendRequest(path: string, body?: string): Promise<Response> {
  return fetch(`${fixture.server.url}${path}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      authorization: `Bearer ${fixture.owner.session.token}`,
      'content-type': 'application/json',
    },
    body,
  });
}

/** Fastify itself refuses a `__proto__` key, with a message and no field. */
async function expectSuccessOrNamedField(response: Response, requestJson: string): Promise<void> {
  const body = await response.json();
  expect(response.status).toBeLessThan(500);
  if (response.status === 400 && !requestJson.includes('"__proto__"')) {
    expect(body).toHaveProperty('field');
  }
}

async function checkBodies(path: string, bodies: fc.Arbitrary<unknown>): Promise<void> {
  await fc.assert(
    fc.asyncProperty(bodies, async (body) => {
      const requestJson = JSON.stringify(body);
      await expectSuccessOrNamedField(await sendRequest(path, requestJson), requestJson);
    }),
  );
}

test.each(Object.keys(OPERATION_DEFINITIONS))('handles malformed args of %s', (name) => {
  const validArgs = getValidArgs()[name as keyof typeof OPERATION_DEFINITIONS];
  const bodies = corruptJson(validArgs).map((args) => buildPush(name, args));

  return checkBodies('/operations', bodies);
});

test('handles malformed bodies of POST /operations', () =>
  checkBodies('/operations', corruptJson(buildPush('setChecked', getValidArgs().setChecked))));

test('handles malformed bodies of POST /move_item', () => {
  const { owner, rootId } = fixture;
  const body = { ...getValidArgs().moveItem, rootId, deviceId: owner.deviceId, baseVersion: 0 };

  return checkBodies('/move_item', corruptJson(body));
});

test('handles malformed queries of GET /items', () => {
  const names = fc.constantFrom('rootId', 'deviceId', 'cursor', 'syncEpoch', 'pageToken');

  return fc.assert(
    fc.asyncProperty(names, malformedValues, async (name, value) => {
      const text = typeof value === 'string' ? value.slice(0, 1_000) : JSON.stringify(value);
      const query = new URLSearchParams({ rootId: fixture.rootId, [name]: text });
      await expectSuccessOrNamedField(await sendRequest(`/items?${query}`), '');
    }),
  );
});

test('handles malformed page tokens', async () => {
  const { owner, rootId } = fixture;
  const { syncEpoch } = await owner.pull(rootId);
  const lastRow = { version: 1, key: [rootId] };
  const position = { sinceVersion: 0, untilVersion: 2, table: 'item', lastRow };
  const states = corruptJson({ syncEpoch, purgeSequence: 0, isSnapshot: true, position });

  await fc.assert(
    fc.asyncProperty(states, async (state) => {
      const pageToken = Buffer.from(JSON.stringify(state)).toString('base64url');
      const response = await sendRequest(`/items?rootId=${rootId}&pageToken=${pageToken}`);
      await expectSuccessOrNamedField(response, '');
    }),
  );
});

test.each([
  ['truncated JSON', '{"rootId":'],
  ['an empty body', ''],
  ['100,000 levels of nesting', `{"operations":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ['a key that shadows Object.prototype', '{"rootId":{"toString":1}}'],
])('answers 400 for %s', async (_description, body) => {
  expect((await sendRequest('/operations', body)).status).toBe(400);
});

test('closes a socket with invalidMessage for a malformed message', () => {
  const messages = fc.oneof(
    fc.string(),
    malformedValues.map((value) => JSON.stringify(value)),
    malformedValues.map((type) => JSON.stringify({ type })),
    malformedValues.map((value) => JSON.stringify({ type: 'subscribe', rootIds: [value] })),
  );

  return fc.assert(
    fc.asyncProperty(messages, async (message) => {
      const socket = await fixture.owner.connect();
      socket.sendText(message);
      expect(await socket.waitForClose()).toMatchObject({ code: CLOSE_CODES.invalidMessage });
    }),
    { numRuns: 40 },
  );
});
