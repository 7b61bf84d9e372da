import { createPlannerClient } from '@planner/client/create-client';
import { getItem } from '@planner/client/queries/items';
import { getLists } from '@planner/client/queries/lists';
import type { PlannerClient } from '@planner/client/types';
import type { Session } from '@planner/core/protocol/auth';
import type { ServerServices } from '../../apps/mobile/src/services/types';
import { openSqliteConnection } from '../../test/support/sqlite-connection';
import { waitUntil } from '../../test/support/wait-until';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, INVITED_EMAIL } from '../demo-data/accounts';
import { FAKE_CODE } from './fake-auth-client';
import { createFakeServerServices } from './fake-server-services';

const SAM_LOGIN = { email: DEMO_ACCOUNTS.sam.email, password: DEMO_PASSWORD };
const JO_LOGIN = { email: DEMO_ACCOUNTS.jo.email, password: DEMO_PASSWORD };

const clients: PlannerClient[] = [];
afterEach(() => Promise.all(clients.splice(0).map((client) => client.close())));

function createServices(connection = openSqliteConnection()): ServerServices {
  return createFakeServerServices({ openDatabase: async () => connection });
}

async function startClient(services: ServerServices, session: Session): Promise<PlannerClient> {
  const client = await createPlannerClient({
    ...services,
    session,
    connection: openSqliteConnection(),
  });
  clients.push(client);
  client.requestSync();
  const { lists } = await services.syncApi.getLists(session.token);
  await waitUntil(
    'every list',
    async () => (await getLists(client.database)).length === lists.length,
  );
  return client;
}

async function getRolesByTitle(client: PlannerClient): Promise<Record<string, string>> {
  const lists = await getLists(client.database);
  return Object.fromEntries(lists.map(({ title, role }) => [title, role]));
}

async function getRootId(client: PlannerClient, title: string): Promise<string> {
  return (await getLists(client.database)).find((list) => list.title === title)!.rootId;
}

test('rejects a wrong password', async () => {
  const { authClient } = createServices();

  const login = authClient.logIn({ ...SAM_LOGIN, password: 'wrong-password' });

  await expect(login).rejects.toMatchObject({ status: 400 });
});

test('rejects a code other than FAKE_CODE', async () => {
  const { authClient } = createServices();
  const attempt = await authClient.requestMagicLink(SAM_LOGIN.email);

  const verification = authClient.verifyAttempt({ ...attempt, code: '000000' });

  await expect(verification).rejects.toMatchObject({ status: 400, field: 'code' });
});

test('serves the demo lists with their roles to the real client', async () => {
  const services = createServices();

  const client = await startClient(services, await services.authClient.logIn(SAM_LOGIN));

  expect(await getRolesByTitle(client)).toEqual({
    Weekly: 'owner',
    'Garage workbench': 'owner',
    'Lisbon in May': 'owner',
    'Things to remember': 'owner',
    Tools: 'owner',
    Treehouse: 'edit',
    'Moving day': 'view',
  });
});

test('activates pending invites at sign-up', async () => {
  const services = createServices();
  const request = { email: INVITED_EMAIL, displayName: 'Lee', password: 'a long password' };
  const attempt = await services.authClient.signUp(request);

  const session = await services.authClient.verifyAttempt({ ...attempt, code: FAKE_CODE });

  const client = await startClient(services, session);
  expect(await getRolesByTitle(client)).toEqual({ Weekly: 'edit', 'Garage workbench': 'view' });
});

test('serves a pushed operation to another user', async () => {
  const services = createServices();
  const samClient = await startClient(services, await services.authClient.logIn(SAM_LOGIN));
  const rootId = await getRootId(samClient, 'Weekly');

  await samClient.executeOperations(rootId, [
    { name: 'updateItem', args: { itemId: rootId, title: 'Groceries' } },
  ]);
  await waitUntil('an empty queue', () => samClient.getSyncStatus().pendingOperationCount === 0);

  const joClient = await startClient(services, await services.authClient.logIn(JO_LOGIN));
  expect(await getItem(joClient.database, rootId)).toMatchObject({ title: 'Groceries' });
});

test('removes a list from the client after leaveList', async () => {
  const services = createServices();
  const session = await services.authClient.logIn(SAM_LOGIN);
  const client = await startClient(services, session);
  const rootId = await getRootId(client, 'Treehouse');

  await services.sharingApi.leaveList(session.token, rootId);

  await waitUntil('the list to be removed', async () => !(await getItem(client.database, rootId)));
});

test('does not seed a database twice', async () => {
  const connection = openSqliteConnection();
  const firstServices = createServices(connection);
  const { token } = await firstServices.authClient.logIn(SAM_LOGIN);
  const expectedLists = await firstServices.syncApi.getLists(token);

  const secondServices = createServices(connection);

  expect(await secondServices.syncApi.getLists(token)).toEqual(expectedLists);
});
