import websocket from '@fastify/websocket';
import { REALTIME_PATH } from '@planner/core/protocol/realtime';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { handleConnection } from './handle-connection';
import { SubscriberRegistry } from './subscriber-registry';

/** Fits a `subscribe` message with the largest number of lists. */
const MAX_MESSAGE_BYTES = 256 * 1024;

/** Call this on the root instance: the WebSocket plugin must also close upgrades to other routes. */
export async function registerRealtimeRoute(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const registry = new SubscriberRegistry();
  dependencies.eventHub.addListener((event) => registry.dispatchEvent(event));

  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A closing handshake with a phone that has lost its network would delay the shutdown.
    preClose(done) {
      for (const client of app.websocketServer.clients) client.terminate();
      app.websocketServer.close(() => done());
    },
  });

  const countRequest = app.createRateLimit();
  app.get(REALTIME_PATH, { websocket: true }, (socket, request) =>
    handleConnection(socket, {
      dependencies,
      registry,
      log: request.log,
      async isRateLimited() {
        const limit = await countRequest(request);
        return !limit.isAllowed && limit.isExceeded;
      },
    }),
  );
}
