import type { RealtimeListener, RealtimeSource } from '@planner/client/api/realtime-source';
import type { ServerMessage } from '@planner/core/protocol/realtime';

export interface ScriptedEvent {
  /** Counted from the previous event, and for the first event from the connection. */
  delayMs: number;
  /** Resolves to null if there is nothing to send. */
  createMessage(): Promise<ServerMessage | null>;
}

export interface FakeRealtimeSource extends RealtimeSource {
  /** Sends `message` on every open connection. A commit goes only to the subscribers of its list. */
  emitMessage(message: ServerMessage): void;
}

/** Accepts every connection, and plays `script` on it until it closes. */
export function createFakeRealtimeSource(
  script: readonly ScriptedEvent[] = [],
): FakeRealtimeSource {
  const rootIdsByListener = new Map<RealtimeListener, string[]>();

  function emitMessage(message: ServerMessage): void {
    for (const [listener, rootIds] of rootIdsByListener) {
      if (message.type !== 'commit' || rootIds.includes(message.commit.rootId)) {
        listener.onMessage(message);
      }
    }
  }

  return {
    emitMessage,
    connect(_credentials, listener) {
      rootIdsByListener.set(listener, []);
      let timer = setTimeout(() => {
        scheduleEvent(0);
        listener.onMessage({ type: 'authenticated' });
      });

      function scheduleEvent(index: number): void {
        const event = script[index];
        if (!event || !rootIdsByListener.has(listener)) return;
        timer = setTimeout(async () => {
          const message = await event.createMessage();
          if (message) emitMessage(message);
          scheduleEvent(index + 1);
        }, event.delayMs);
      }

      return {
        subscribe(rootIds) {
          if (rootIdsByListener.has(listener)) rootIdsByListener.set(listener, rootIds);
        },
        close() {
          clearTimeout(timer);
          rootIdsByListener.delete(listener);
        },
      };
    },
  };
}
