import { splitIntoChunks } from '@planner/core/collections';
import type { FastifyBaseLogger } from 'fastify';
import type { UnfilteredCommit } from '../sync/commit';
import { openInstanceChannel } from './instance-channel';
import type { MessageSocket } from './message-socket';

/** Keeps one event below the 8,000 bytes of a NOTIFY payload. */
const MAX_IDS_PER_EVENT = 100;

/** An event that reaches every server instance. It holds no list content. */
export type SharedEvent =
  | { type: 'listAdvanced'; rootId: string; changeSequence: number }
  | { type: 'accessChanged'; userIds: string[] }
  | { type: 'sessionsEnded'; sessionIds: string[] }
  /** Events between instances may have been lost. */
  | { type: 'eventsLost' };

export type HubEvent =
  SharedEvent | { type: 'commit'; commit: UnfilteredCommit; sourceSocket?: MessageSocket };

/** Publish after the transaction has committed. No method throws or waits for delivery. */
export interface EventHub {
  /** Authorizes the subscriptions of `userIds` again, and sends them `accessChanged`. */
  publishAccessChange(userIds: readonly string[]): void;
  /** Closes the sockets of deleted sessions. */
  publishSessionEnd(sessionIds: readonly string[]): void;
  /**
   * Sends the rows to this instance's subscribers, except `sourceSocket`, which carried the push.
   * Those of other instances pull them.
   */
  publishCommit(commit: UnfilteredCommit, sourceSocket?: MessageSocket): void;
  /** Makes every subscriber pull. */
  publishListAdvance(rootId: string, changeSequence: number): void;
  addListener(listener: (event: HubEvent) => void): void;
  close(): Promise<void>;
}

export async function openEventHub(databaseUrl: string, log: FastifyBaseLogger): Promise<EventHub> {
  const listeners: ((event: HubEvent) => void)[] = [];
  const channel = await openInstanceChannel({ databaseUrl, log, onEvent: emitLocally });

  function emitLocally(event: HubEvent): void {
    for (const listener of listeners) listener(event);
  }

  function emitEverywhere(event: SharedEvent): void {
    emitLocally(event);
    channel.sendEvent(event);
  }

  return {
    publishAccessChange(userIds) {
      for (const chunk of splitIntoChunks([...new Set(userIds)], MAX_IDS_PER_EVENT)) {
        emitEverywhere({ type: 'accessChanged', userIds: chunk });
      }
    },
    publishSessionEnd(sessionIds) {
      for (const chunk of splitIntoChunks(sessionIds, MAX_IDS_PER_EVENT)) {
        emitEverywhere({ type: 'sessionsEnded', sessionIds: chunk });
      }
    },
    publishCommit(commit, sourceSocket) {
      const { rootId, changeSequence } = commit;
      emitLocally({ type: 'commit', commit, sourceSocket });
      channel.sendEvent({ type: 'listAdvanced', rootId, changeSequence });
    },
    publishListAdvance(rootId, changeSequence) {
      emitEverywhere({ type: 'listAdvanced', rootId, changeSequence });
    },
    addListener(listener) {
      listeners.push(listener);
    },
    close: () => channel.close(),
  };
}
