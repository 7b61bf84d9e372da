import type { ServerConfig } from './config';
import type { ServerDatabase } from './database/schema';
import type { EventHub } from './realtime/event-hub';

/** The options of every route plugin. */
export interface ServerDependencies {
  config: ServerConfig;
  database: ServerDatabase;
  eventHub: EventHub;
}
