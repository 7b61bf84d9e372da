import type { ServerMessage } from '@planner/core/protocol/realtime';
import type { RealtimeConnection, RealtimeSource } from '../api/realtime-source';

export interface RealtimeSession {
  /** Replaces the connection, which can be dead without notice after a suspend or a network change. */
  reconnect(): void;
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

/** Keeps one realtime connection open and subscribed, from the first `reconnect` until `stop`. */
export function createRealtimeSession(options: RealtimeSessionOptions): RealtimeSession {
  let connection: RealtimeConnection | undefined;
  let isAuthenticated = false;
  let rootIds: string[] = [];
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    connection?.close();
    connection = undefined;
    isAuthenticated = false;
  }

  function reconnect(): void {
    disconnect();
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
        retryTimer = setTimeout(reconnect, options.getRetryDelayMs(failureCount));
        options.onDisconnect();
      },
    });
  }

  return {
    reconnect,
    skipBackoff() {
      if (retryTimer !== undefined) reconnect();
    },
    setSubscriptions(newRootIds) {
      rootIds = newRootIds;
      if (isAuthenticated) connection?.subscribe(rootIds);
    },
    stop: disconnect,
  };
}
