import { startTestServer, type TestServer } from '../support/test-server';
import { runSimulation } from './run-simulation';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each([1, 2, 3, 4, 5, 2199])(
  'seed %i converges with every accepted operation applied once',
  async (seed) => {
    const acceptedCount = await runSimulation(server, seed);

    expect(acceptedCount).toBeGreaterThan(10);
  },
  120_000,
);
