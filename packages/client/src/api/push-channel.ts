import type { ClientMessage, ServerMessage } from '@planner/core/protocol/realtime';
import type { PushRequest, PushResponse } from '@planner/core/protocol/sync';

/** HTTP compresses the response to a larger push, and does not delay live events behind it. */
const MAX_MESSAGE_LENGTH = 2_048;
/** A socket can be dead without notice, so HTTP takes over long before its silence timeout. */
const ANSWER_TIMEOUT_MS = 1_500;

/** The pushes on one authenticated socket. */
export interface PushChannel {
  /** Resolves to null if the push has to be sent by HTTP. The server may still have applied it. */
  sendPush(request: PushRequest): Promise<PushResponse | null>;
  handleAnswer(answer: Extract<ServerMessage, { type: 'pushAnswered' }>): void;
  /** Resolves the unanswered pushes to null. */
  close(): void;
}

export function createPushChannel(sendText: (messageJson: string) => void): PushChannel {
  const resolversByRequestId = new Map<number, (response: PushResponse | null) => void>();
  let nextRequestId = 1;
  /** From a timeout until the next answer. */
  let isUnresponsive = false;

  return {
    async sendPush(request) {
      const requestId = nextRequestId++;
      const message: ClientMessage = { type: 'push', requestId, request };
      const messageJson = JSON.stringify(message);
      if (isUnresponsive || messageJson.length > MAX_MESSAGE_LENGTH) return null;

      sendText(messageJson);
      let timer: ReturnType<typeof setTimeout> | undefined;
      const response = await new Promise<PushResponse | null>((resolve) => {
        resolversByRequestId.set(requestId, resolve);
        timer = setTimeout(() => {
          isUnresponsive = true;
          resolve(null);
        }, ANSWER_TIMEOUT_MS);
      });
      clearTimeout(timer);
      resolversByRequestId.delete(requestId);
      return response;
    },
    handleAnswer({ requestId, response }) {
      isUnresponsive = false;
      resolversByRequestId.get(requestId)?.(response);
    },
    close() {
      for (const resolve of resolversByRequestId.values()) resolve(null);
    },
  };
}
