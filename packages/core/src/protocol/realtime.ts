import type { Commit, PushRequest, PushResponse } from './sync';

export const REALTIME_PATH = '/realtime';

/** The server sends a heartbeat at this interval, and the device answers it. */
export const HEARTBEAT_INTERVAL_MS = 20_000;

export const CLOSE_CODES = {
  invalidMessage: 4400,
  sessionEnded: 4401,
  updateRequired: 4426,
} as const;

export type ClientMessage =
  /** The first message. The token is not in the URL, where proxies would log it. */
  | { type: 'authenticate'; token: string; deviceId: string; protocolVersion: number }
  /** Replaces the connection's subscriptions. Lists that the user cannot view are ignored. */
  | { type: 'subscribe'; rootIds: string[] }
  /** Like `POST /operations`, without the cost of an HTTP request. */
  | { type: 'push'; requestId: number; request: PushRequest }
  | { type: 'heartbeat' };

export type ServerMessage =
  | { type: 'authenticated' }
  /** `response` is null if the push failed. Repeating it by HTTP yields the status and the error. */
  | { type: 'pushAnswered'; requestId: number; response: PushResponse | null }
  /** The device that pushed it has it from the response. After an HTTP push it gets `listsAdvanced`. */
  | { type: 'commit'; commit: Commit }
  /** Answers `subscribe`, and announces a commit whose rows the device has to pull. */
  | { type: 'listsAdvanced'; lists: { rootId: string; changeSequence: number }[] }
  /** The user's lists, roles or groups, or the members of one of their lists, changed. */
  | { type: 'accessChanged' }
  | { type: 'heartbeat' };
