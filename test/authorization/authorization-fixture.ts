import { generateId, getLinkId } from '@planner/core/model/ids';
import type { Operation } from '@planner/core/operations/operation';
import type { Session } from '@planner/core/protocol/auth';
import {
  buildCreateItem,
  buildCreateList,
  buildDelete,
  createProtocolDevice,
  getResultCodes,
  queueOperation,
  type ProtocolDevice,
} from '../support/protocol-device';
import { createTestApis, generateEmail, TEST_PASSWORD } from '../support/test-apis';
import type { TestServer } from '../support/test-server';

export const CALLERS = [
  'owner',
  'editor',
  'viewer',
  'groupMember',
  'revokedUser',
  'stranger',
  'pendingInvitee',
  'signedOut',
] as const;

export type Caller = (typeof CALLERS)[number];

/** One row of each kind that a request can name. The list's owner also owns the group. */
export interface TargetList {
  owner: ProtocolDevice;
  rootId: string;
  itemId: string;
  siblingId: string;
  deletedItemId: string;
  deletionId: string;
  /** A choice with the option "Red". */
  defId: string;
  linkId: string;
  /** A pending share. */
  shareId: string;
  /** A group that can edit the list. */
  groupId: string;
  /** A pending member of that group. */
  memberId: string;
}

export async function createTargetList(server: TestServer, session?: Session): Promise<TargetList> {
  const owner = createProtocolDevice(server.url, session ?? (await server.createTestUser()));
  const rootId = generateId();
  const itemId = generateId();
  const siblingId = generateId();
  const deletedItemId = generateId();
  const defId = generateId();
  const deletion = queueOperation(buildDelete(deletedItemId));
  const operations: Operation[] = [
    buildCreateList(),
    ...[itemId, siblingId, deletedItemId].map((id) => buildCreateItem(id, rootId)),
    {
      name: 'createAttributeDef',
      args: { id: defId, name: 'Colour', type: 'choice', options: ['Red'] },
    },
    {
      name: 'createLink',
      args: { fromId: itemId, toId: siblingId, toRootId: rootId, kind: 'uses' },
    },
    deletion,
  ];
  const resultCodes = getResultCodes(await owner.push(rootId, ...operations));
  if (resultCodes.some((code) => code !== 'accepted')) {
    throw new Error(`The operations of the target list got the results ${resultCodes.join()}`);
  }
  return {
    owner,
    rootId,
    itemId,
    siblingId,
    deletedItemId,
    deletionId: deletion.id,
    defId,
    linkId: getLinkId(itemId, 'uses', siblingId),
    ...(await insertSharingRows(server, rootId, owner.userId)),
  };
}

/** Bypasses the routes, which would also send mail. */
async function insertSharingRows(
  { database }: TestServer,
  rootId: string,
  ownerId: string,
): Promise<Pick<TargetList, 'shareId' | 'groupId' | 'memberId'>> {
  const [groupId, memberId, shareId] = [
    crypto.randomUUID(),
    crypto.randomUUID(),
    crypto.randomUUID(),
  ];
  const inviteEmail = generateEmail();
  await database.insertInto('userGroup').values({ id: groupId, ownerId, name: 'Family' }).execute();
  await database
    .insertInto('groupMember')
    .values([
      { groupId, userId: ownerId },
      { id: memberId, groupId, inviteEmail },
    ])
    .execute();
  await database
    .insertInto('share')
    .values([
      { rootId, granteeGroupId: groupId, role: 'edit', status: 'active' },
      { id: shareId, rootId, inviteEmail, role: 'view', status: 'pending' },
    ])
    .execute();
  return { shareId, groupId, memberId };
}

/** Gives a new user the relation `caller` to `list`, and returns the bearer token that they have. */
export async function createCallerToken(
  server: TestServer,
  { owner, rootId, groupId }: TargetList,
  caller: Caller,
): Promise<string> {
  const api = createTestApis(server);
  if (caller === 'owner') return owner.session.token;
  if (caller === 'pendingInvitee') {
    // An invitee has no session. The most they can hold is the secret of an unverified sign-up.
    const email = generateEmail();
    await api.createShare(owner.session.token, rootId, { email, role: 'edit' });
    return (await api.signUp({ email, displayName: 'Lee', password: TEST_PASSWORD })).attemptSecret;
  }

  const { token, user } = await server.createTestUser();
  switch (caller) {
    case 'editor':
      await server.grantShare(rootId, user.id, 'edit');
      break;
    case 'viewer':
      await server.grantShare(rootId, user.id, 'view');
      break;
    case 'groupMember':
      await server.database
        .insertInto('groupMember')
        .values({ groupId, userId: user.id })
        .execute();
      break;
    case 'revokedUser':
      await server.grantShare(rootId, user.id, 'edit');
      await server.revokeShare(rootId, user.id);
      break;
    case 'signedOut':
      await server.grantShare(rootId, user.id, 'edit');
      await api.logOut(token);
      break;
    case 'stranger':
      break;
  }
  return token;
}

/** Returns every stored row of `list` and its group, to show that a request changed none. */
export async function readTargetRows(
  { database }: TestServer,
  list: TargetList,
): Promise<string[]> {
  const listTables = ['list', 'item', 'attributeDef', 'attributeValue', 'link', 'share'] as const;
  const rowsByTable = await Promise.all([
    ...listTables.map((table) =>
      database.selectFrom(table).selectAll().where('rootId', '=', list.rootId).execute(),
    ),
    database.selectFrom('userGroup').selectAll().where('id', '=', list.groupId).execute(),
    database.selectFrom('groupMember').selectAll().where('groupId', '=', list.groupId).execute(),
  ]);
  return rowsByTable
    .flat()
    .map((row) => JSON.stringify(row))
    .sort();
}

export interface RouteRequest {
  query?: Record<string, string>;
  body?: unknown;
}

/** `route` is a method and a path pattern, whose parameters are filled from `ids`. */
export async function sendRouteRequest(
  server: TestServer,
  token: string | null,
  route: string,
  ids: TargetList,
  { query, body }: RouteRequest = {},
): Promise<{ status: number; text: string }> {
  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(
    /:(\w+)/g,
    (_match, name: Exclude<keyof TargetList, 'owner'>) => ids[name],
  );
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(token !== null && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
