import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@planner/core/protocol/realtime';
import type { FastifyBaseLogger } from 'fastify';

/** A device that reads slower than this fills is disconnected, and pulls after it reconnects. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

export interface MessageSocket {
  sendMessage(message: ServerMessage): void;
  close(code: number, reason: string): void;
  closeWithError(error: unknown): void;
}

export function createMessageSocket(socket: WebSocket, log: FastifyBaseLogger): MessageSocket {
  return {
    sendMessage(message) {
      if (socket.readyState !== socket.OPEN) return;
      // A close frame would wait behind the buffered messages, so the socket is destroyed.
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(JSON.stringify(message));
    },
    close: (code, reason) => socket.close(code, reason),
    closeWithError(error) {
      log.error({ err: error }, 'WebSocket message failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    },
  };
}
