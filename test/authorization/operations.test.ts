import { ApiError } from '@planner/client/api/errors';
import { generateId } from '@planner/core/model/ids';
import {
  OPERATION_DEFINITIONS,
  type Operation,
  type OperationArgs,
  type OperationName,
} from '@planner/core/operations/operation';
import {
  buildDelete,
  createProtocolDevice,
  getResultCodes,
  queueOperation,
} from '../support/protocol-device';
import { createTestApis } from '../support/test-apis';
import { startTestServer, type TestServer } from '../support/test-server';
import {
  CALLERS,
  createCallerToken,
  createTargetList,
  readTargetRows,
  type Caller,
  type TargetList,
} from './authorization-fixture';

/** "accepted", a rejection code, or the code of an HTTP error. */
type ResultsByCaller = Record<Caller, string>;

const EDITOR_RESULTS: ResultsByCaller = {
  owner: 'accepted',
  editor: 'accepted',
  viewer: 'forbidden',
  groupMember: 'accepted',
  revokedUser: 'listNotFound',
  stranger: 'listNotFound',
  pendingInvitee: 'unauthorized',
  signedOut: 'unauthorized',
};

const OWNER_RESULTS: ResultsByCaller = {
  ...EDITOR_RESULTS,
  editor: 'ownerOnly',
  groupMember: 'ownerOnly',
};

interface OperationRule<Name extends OperationName> {
  buildArgs: (list: TargetList) => OperationArgs<Name>;
  results: ResultsByCaller;
  /** The result for the owner when that one id comes from another list. */
  foreignIdResults: Partial<Record<keyof TargetList, string>>;
}

const OPERATION_RULES: { [Name in OperationName]: OperationRule<Name> } = {
  changeCheckedQuantity: {
    buildArgs: ({ itemId }) => ({ itemId, delta: 1 }),
    results: EDITOR_RESULTS,
    foreignIdResults: { itemId: 'itemNotFound' },
  },
  changeChoiceOption: {
    buildArgs: ({ defId }) => ({ defId, oldOption: 'Red', newOption: 'Blue' }),
    results: EDITOR_RESULTS,
    foreignIdResults: { defId: 'attributeNotFound' },
  },
  createAttributeDef: {
    buildArgs: () => ({ id: generateId(), name: 'Store', type: 'text' }),
    results: EDITOR_RESULTS,
    foreignIdResults: {},
  },
  createItems: {
    buildArgs: ({ itemId, siblingId, defId }) => ({
      items: [
        { id: siblingId, parentId: itemId, title: 'Uploaded again' },
        { id: generateId(), parentId: itemId, title: 'New', values: { [defId]: 'Red' } },
      ],
    }),
    results: EDITOR_RESULTS,
    foreignIdResults: { itemId: 'itemNotFound', siblingId: 'invalid', defId: 'attributeNotFound' },
  },
  createLink: {
    buildArgs: ({ rootId, itemId, siblingId }) => ({
      fromId: itemId,
      toId: siblingId,
      toRootId: rootId,
      kind: 'dependsOn',
    }),
    results: EDITOR_RESULTS,
    foreignIdResults: { itemId: 'itemNotFound', siblingId: 'itemNotFound', rootId: 'itemNotFound' },
  },
  createList: {
    buildArgs: () => ({ title: 'Uploaded again', template: 'blank', attributeDefs: [] }),
    results: OWNER_RESULTS,
    foreignIdResults: {},
  },
  deleteAttributeDef: {
    buildArgs: ({ defId }) => ({ defId }),
    results: EDITOR_RESULTS,
    foreignIdResults: { defId: 'attributeNotFound' },
  },
  deleteItems: {
    buildArgs: ({ itemId }) => ({ itemIds: [itemId] }),
    results: EDITOR_RESULTS,
    foreignIdResults: { itemId: 'itemNotFound' },
  },
  deleteLink: {
    buildArgs: ({ linkId }) => ({ linkId }),
    results: EDITOR_RESULTS,
    foreignIdResults: { linkId: 'itemNotFound' },
  },
  moveItem: {
    buildArgs: ({ itemId, siblingId }) => ({ itemId, parentId: siblingId, position: 'last' }),
    results: EDITOR_RESULTS,
    foreignIdResults: { itemId: 'itemNotFound', siblingId: 'itemNotFound' },
  },
  reorderAttributeDefs: {
    buildArgs: ({ defId }) => ({ defIds: [defId] }),
    results: EDITOR_RESULTS,
    // An unknown defId is skipped.
    foreignIdResults: { defId: 'accepted' },
  },
  restoreItems: {
    buildArgs: ({ deletedItemId, deletionId }) => ({ itemIds: [deletedItemId], deletionId }),
    results: EDITOR_RESULTS,
    foreignIdResults: { deletedItemId: 'itemNotFound' },
  },
  setAttributeValue: {
    buildArgs: ({ itemId, defId }) => ({ itemIds: [itemId], defId, value: 'Red' }),
    results: EDITOR_RESULTS,
    foreignIdResults: { itemId: 'itemNotFound', defId: 'attributeNotFound' },
  },
  setChecked: {
    buildArgs: ({ itemId }) => ({ itemIds: [itemId], checked: true }),
    results: EDITOR_RESULTS,
    foreignIdResults: { itemId: 'itemNotFound' },
  },
  updateAttributeDef: {
    buildArgs: ({ defId }) => ({ defId, name: 'Shade' }),
    results: EDITOR_RESULTS,
    foreignIdResults: { defId: 'attributeNotFound' },
  },
  updateItem: {
    buildArgs: ({ itemId }) => ({ itemId, title: 'Oat milk' }),
    results: EDITOR_RESULTS,
    foreignIdResults: { itemId: 'itemNotFound' },
  },
};

let server: TestServer;
let list: TargetList;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  list = await createTargetList(server);
});
afterAll(() => server.close());

/** Pushes `operation` to `list.rootId`. */
async function getResult(token: string, operation: Operation): Promise<string | undefined> {
  const device = createProtocolDevice(server.url, { ...list.owner.session, token });
  try {
    return getResultCodes(await device.push(list.rootId, operation))[0];
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

function testEachCaller(results: ResultsByCaller, buildOperation: () => Operation): void {
  const cases = CALLERS.map((caller) => ({ caller, expectedResult: results[caller] }));

  test.each(cases.filter(({ expectedResult }) => expectedResult === 'accepted'))(
    'is accepted from $caller',
    async ({ caller }) => {
      const token = await createCallerToken(server, list, caller);

      expect(await getResult(token, buildOperation())).toBe('accepted');
    },
  );

  test.each(cases.filter(({ expectedResult }) => expectedResult !== 'accepted'))(
    'from $caller gets $expectedResult and changes no row',
    async ({ caller, expectedResult }) => {
      const token = await createCallerToken(server, list, caller);
      const expectedRows = await readTargetRows(server, list);

      expect(await getResult(token, buildOperation())).toBe(expectedResult);
      expect(await readTargetRows(server, list)).toEqual(expectedRows);
    },
  );
}

test('every operation has a rule', () => {
  expect(Object.keys(OPERATION_RULES).sort()).toEqual(Object.keys(OPERATION_DEFINITIONS).sort());
});

describe.each(Object.entries(OPERATION_RULES))('%s', (name, rule) => {
  const buildOperation = (ids: TargetList) => ({ name, args: rule.buildArgs(ids) }) as Operation;

  testEachCaller(rule.results, () => buildOperation(list));

  for (const [idName, expectedResult] of Object.entries(rule.foreignIdResults)) {
    test(`with the ${idName} of another list gets ${expectedResult} and changes no row`, async () => {
      const otherList = await createTargetList(server);
      const ids = { ...list, [idName]: otherList[idName as keyof TargetList] };
      const readRows = () =>
        Promise.all([list, otherList].map((each) => readTargetRows(server, each)));
      const expectedRows = await readRows();

      expect(await getResult(list.owner.session.token, buildOperation(ids))).toBe(expectedResult);
      expect(await readRows()).toEqual(expectedRows);
    });
  }
});

describe('deleteItems of the root', () => {
  testEachCaller(OWNER_RESULTS, () => buildDelete(list.rootId));
});

describe('restoreItems of the root', () => {
  let deletionId: string;

  beforeEach(async () => {
    const deletion = queueOperation(buildDelete(list.rootId));
    deletionId = deletion.id;
    await list.owner.push(list.rootId, deletion);
  });

  // A deleted list is accessible to its owner only.
  testEachCaller(
    {
      ...OWNER_RESULTS,
      editor: 'listNotFound',
      viewer: 'listNotFound',
      groupMember: 'listNotFound',
    },
    () => ({ name: 'restoreItems', args: { itemIds: [list.rootId], deletionId } }),
  );
});

describe('createLink to an item of another list', () => {
  test.each<[Caller, string]>([
    ['viewer', 'accepted'],
    ['groupMember', 'accepted'],
    ['revokedUser', 'itemNotFound'],
    ['stranger', 'itemNotFound'],
  ])('from a %s of that list gets %s', async (caller, expectedResult) => {
    const otherList = list;
    const token = await createCallerToken(server, otherList, caller);
    const { user } = await createTestApis(server).getAccount(token);
    list = await createTargetList(server, { token, user });

    const result = await getResult(token, {
      name: 'createLink',
      args: {
        fromId: list.itemId,
        toId: otherList.itemId,
        toRootId: otherList.rootId,
        kind: 'uses',
      },
    });

    expect(result).toBe(expectedResult);
  });
});
