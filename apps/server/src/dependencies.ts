import type { ServerConfig } from './config';
import type { ServerDatabase } from './database/schema';
import type { EventHub } from './realtime/event-hub';
import type { BatchStore } from './sync/batch-store';

/** The options of every route plugin. */
export interface ServerDependencies {
  config: ServerConfig;
  database: ServerDatabase;
  eventHub: EventHub;
  /** Shared by the pushes that take no list lock. */
  batchStore: BatchStore;
}
