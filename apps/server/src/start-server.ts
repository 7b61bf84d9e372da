import type { ServerConfig } from './config';
import { createApp, registerPlugins, type LogStream } from './create-app';
import { migrateDatabase } from './database/migrate-database';
import { openDatabase } from './database/open-database';
import type { ServerDependencies } from './dependencies';
import { openEventHub } from './realtime/event-hub';
import { createBatchStore } from './sync/batch-store';

export interface RunningServer extends ServerDependencies {
  /** The address that the server listens on, such as `http://127.0.0.1:3000`. */
  url: string;
  /** Finishes the requests in progress, then closes sockets, jobs and database connections. */
  stop(): Promise<void>;
}

/** Migrates the database and listens. On failure it releases everything that it opened. */
export async function startServer(
  config: ServerConfig,
  logStream?: LogStream,
): Promise<RunningServer> {
  const app = createApp(config, logStream);
  const database = openDatabase({
    databaseUrl: config.databaseUrl,
    poolSize: config.databasePoolSize,
    onConnectionError: (error) => app.log.warn({ err: error }, 'A database connection failed'),
  });
  // onClose hooks run in reverse order, so the database closes last.
  app.addHook('onClose', () => database.destroy());

  try {
    await migrateDatabase(database);
    const eventHub = await openEventHub(config.databaseUrl, app.log);
    app.addHook('onClose', () => eventHub.close());

    const dependencies = { config, database, eventHub, batchStore: createBatchStore(database) };
    await registerPlugins(app, dependencies);
    const url = await app.listen({ host: config.host, port: config.port });
    return { ...dependencies, url, stop: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
