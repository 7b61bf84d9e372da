import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { SharedEvent } from './event-hub';

const CHANNEL_NAME = 'planner_events';
/** PostgreSQL refuses a payload of 8,000 bytes. Events are ASCII. */
const MAX_EVENTS_JSON_LENGTH = 7_500;
/** NOTIFY takes a database-wide lock at commit, so events are sent in batches. */
const BATCH_DELAY_MS = 10;
const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 15_000;
const QUERY_TIMEOUT_MS = 10_000;

interface Payload {
  instanceId: string;
  events: SharedEvent[];
}

interface InstanceChannelOptions {
  databaseUrl: string;
  log: FastifyBaseLogger;
  /** Called for the events of other instances, and with `eventsLost` after a reconnection. */
  onEvent(event: SharedEvent): void;
}

export interface InstanceChannel {
  sendEvent(event: SharedEvent): void;
  close(): Promise<void>;
}

/** Exchanges events with the other server instances by LISTEN and NOTIFY on one connection. */
export async function openInstanceChannel(
  options: InstanceChannelOptions,
): Promise<InstanceChannel> {
  const { databaseUrl, log, onEvent } = options;
  const instanceId = randomUUID();
  let queuedEvents: SharedEvent[] = [];
  let batchTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let lastQuery = Promise.resolve();
  let isClosed = false;
  let activeClient: pg.Client | null = null;

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: CHANNEL_NAME,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => handleFailure(client, error));
    client.on('notification', ({ payload }) => handleNotification(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL_NAME}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (isClosed) await client.end();
    else activeClient = client;
  }

  function handleNotification(payloadJson: string): void {
    try {
      const payload = JSON.parse(payloadJson) as Payload;
      if (payload.instanceId !== instanceId) payload.events.forEach((event) => onEvent(event));
    } catch (error) {
      log.error({ err: error }, `Could not handle a notification on ${CHANNEL_NAME}`);
    }
  }

  function handleFailure(client: pg.Client, error: unknown): void {
    if (client !== activeClient) return;
    log.warn({ err: error }, 'The LISTEN connection failed');
    activeClient = null;
    void client.end();
    scheduleReconnect();
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      connectClient().then(announceLostEvents, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  /** Without a connection this instance neither received nor sent, so all instances resynchronize. */
  function announceLostEvents(): void {
    onEvent({ type: 'eventsLost' });
    sendEvent({ type: 'eventsLost' });
  }

  function sendEvent(event: SharedEvent): void {
    if (!activeClient || isClosed) return;
    queuedEvents.push(event);
    batchTimer ??= setTimeout(flushEvents, BATCH_DELAY_MS);
  }

  function flushEvents(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    if (queuedEvents.length === 0) return;
    const payloads = splitByJsonLength(queuedEvents).map((events) =>
      JSON.stringify({ instanceId, events } satisfies Payload),
    );
    queuedEvents = [];
    enqueueQuery('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
      CHANNEL_NAME,
      payloads,
    ]);
  }

  /** A pg client runs one query at a time. */
  function enqueueQuery(text: string, parameters: unknown[] = []): void {
    lastQuery = lastQuery.then(async () => {
      const client = activeClient;
      await client?.query(text, parameters).catch((error: unknown) => handleFailure(client, error));
    });
  }

  await connectClient();
  // A connection that only listens would not notice that the network dropped it.
  const pingTimer = setInterval(() => enqueueQuery('select 1'), PING_INTERVAL_MS);

  return {
    sendEvent,
    async close() {
      isClosed = true;
      clearInterval(pingTimer);
      clearTimeout(reconnectTimer);
      flushEvents();
      await lastQuery;
      await activeClient?.end();
    },
  };
}

function splitByJsonLength(events: SharedEvent[]): SharedEvent[][] {
  let batch: SharedEvent[] = [];
  let batchLength = 0;
  const batches = [batch];
  for (const event of events) {
    const eventLength = JSON.stringify(event).length + 1;
    if (batchLength + eventLength > MAX_EVENTS_JSON_LENGTH) {
      batch = [];
      batchLength = 0;
      batches.push(batch);
    }
    batch.push(event);
    batchLength += eventLength;
  }
  return batches;
}
