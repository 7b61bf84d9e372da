import { constants as zlibConstants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MAX_REQUEST_BODY_BYTES } from '@planner/core/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountsPlugin } from './accounts-plugin';
import type { ServerConfig } from './config';
import type { ServerDependencies } from './dependencies';
import { handleError, HttpError } from './http/errors';
import { registerHealthRoute } from './http/health-route';
import { serializeError, serializeRequest } from './http/log-serializers';
import { checkProtocolVersion } from './http/protocol-version';
import { RequestLogController } from './http/request-log-controller';
import { registerRealtimeRoute } from './realtime/realtime-route';
import { registerSyncRoutes } from './sync/sync-routes';

/** The time to receive a whole request, long enough for a full batch on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 120_000;
const IDLE_CHECK_INTERVAL_MS = 100;
const CORS_MAX_AGE_SECONDS = 7_200;
/** A smaller body fits in a few packets, so compressing it costs more than it saves. */
const COMPRESSION_THRESHOLD_BYTES = 4_096;

export interface LogStream {
  write(line: string): void;
}

/** Returns an app with logging and error handling, and no routes. Logs go to stdout by default. */
export function createApp(config: ServerConfig, logStream?: LogStream): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    // Fastify's own 503 body is not an ErrorResponse, and a request that has arrived can finish.
    return503OnClosing: false,
    frameworkErrors: handleError,
    logController: new RequestLogController(),
    logger: {
      level: config.logLevel,
      stream: logStream,
      serializers: { req: serializeRequest, err: serializeError },
    },
  });
  closeIdleConnectionsOnShutdown(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new HttpError(404, {
      code: 'routeNotFound',
      message: `No ${request.method} route has this path`,
    });
  });
  return app;
}

/** A connection that is busy when the shutdown starts would stay open for its keep-alive timeout. */
function closeIdleConnectionsOnShutdown(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    timer.unref();
    app.server.once('close', () => clearInterval(timer));
  });
}

export async function registerPlugins(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { config } = dependencies;
  await app.register(helmet);
  if (config.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: CORS_MAX_AGE_SECONDS,
    });
  }
  await app.register(compress, {
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
    brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 4 } },
  });
  await app.register(rateLimit, {
    max: config.requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      new HttpError(429, { code: 'rateLimited', message: 'Too many tries. Wait a minute.' }),
  });
  // The WebSocket plugin closes a refused upgrade only if its own hook ran before the refusal.
  await registerRealtimeRoute(app, dependencies);
  app.addHook('onRequest', checkProtocolVersion);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await app.register(registerHealthRoute, dependencies);
  await app.register(registerSyncRoutes, dependencies);
  await app.register(accountsPlugin, dependencies);
}
