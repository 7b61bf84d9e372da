import type { ServerMessage } from '@planner/core/protocol/realtime';
import type { RealtimeConnection, RealtimeSource } from '../api/realtime-source';

export interface RealtimeSession {
  /** Replaces the connection, which can be dead without notice after a suspend or a network change. */
  replaceConnection(): void;
  /** Reconnects now if the session is waiting to. */
  skipBackoff(): void;
  setSubscriptions(rootIds: string[]): void;
  stop(): void;
}

export interface RealtimeSessionOptions {
  realtimeSource: RealtimeSource;
  credentials: { token: string; deviceId: string };
  getRetryDelayMs(failureCount: number): number;
  onMessage(message: ServerMessage): void;
  onDisconnect(): void;
}

/** Keeps one realtime connection open and subscribed, from the first `replaceConnection` until `stop`. */
export function createRealtimeSession(options: RealtimeSessionOptions): RealtimeSession {
  let connection: RealtimeConnection | undefined;
  let isAuthenticated = false;
  let rootIds: string[] = [];
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function closeConnection(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    connection?.close();
    connection = undefined;
    isAuthenticated = false;
  }

  function replaceConnection(): void {
    closeConnection();
    connection = options.realtimeSource.connect(options.credentials, {
      onMessage(message) {
        if (message.type === 'authenticated') {
          isAuthenticated = true;
          failureCount = 0;
          connection?.subscribe(rootIds);
        }
        options.onMessage(message);
      },
      onClose() {
        connection = undefined;
        isAuthenticated = false;
        failureCount += 1;
        retryTimer = setTimeout(replaceConnection, options.getRetryDelayMs(failureCount));
        options.onDisconnect();
      },
    });
  }

  return {
    replaceConnection,
    skipBackoff() {
      if (retryTimer !== undefined) replaceConnection();
    },
    setSubscriptions(newRootIds) {
      rootIds = newRootIds;
      if (isAuthenticated) connection?.subscribe(rootIds);
    },
    stop: closeConnection,
  };
}
