import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import pg from 'pg';
import { createTestDatabase } from '../../test/support/test-database';
import { ensureDatabaseExists } from './development-database';

test('creates a missing database', async () => {
  const { databaseUrl, drop } = await createTestDatabase();
  await drop();

  await ensureDatabaseExists(databaseUrl);

  const client = new pg.Client(databaseUrl);
  const connection = client.connect().finally(() => client.end().then(drop));
  await expect(connection).resolves.not.toThrow();
});

test('names the address of a PostgreSQL that does not answer', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  const result = ensureDatabaseExists(`postgres://postgres@${address}/planner`).finally(() =>
    server.close(),
  );

  await expect(result).rejects.toThrow(`PostgreSQL is not reachable at ${address}.`);
});

test.each(['localhost', 'mysql://localhost/planner', 'postgres://localhost'])(
  'rejects the databaseUrl %s',
  async (databaseUrl) => {
    await expect(ensureDatabaseExists(databaseUrl)).rejects.toThrow(
      'DATABASE_URL must have the form',
    );
  },
);
