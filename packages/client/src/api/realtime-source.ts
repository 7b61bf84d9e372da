import { PROTOCOL_VERSION } from '@planner/core/protocol/http';
import {
  HEARTBEAT_INTERVAL_MS,
  REALTIME_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@planner/core/protocol/realtime';
import { createPushChannel, type PushChannel } from './push-channel';

const SILENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export interface RealtimeListener {
  onMessage(message: ServerMessage): void;
  /** Called once when the connection fails or ends, but not after `close()`. */
  onClose(): void;
}

export interface RealtimeConnection {
  /** Valid after the `authenticated` message. */
  subscribe(rootIds: string[]): void;
  close(): void;
}

/** Opens one connection. The sync engine reconnects. */
export interface RealtimeSource {
  connect(
    credentials: { token: string; deviceId: string },
    listener: RealtimeListener,
  ): RealtimeConnection;
}

export interface WebSocketRealtimeSource extends RealtimeSource {
  /** Returns the channel of the open socket that authenticated with `token`. */
  getPushChannel(token: string): PushChannel | undefined;
}

export function createWebSocketRealtimeSource(serverUrl: string): WebSocketRealtimeSource {
  const pushChannelsByToken = new Map<string, PushChannel>();

  return {
    getPushChannel: (token) => pushChannelsByToken.get(token),
    connect(credentials, listener) {
      const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}${REALTIME_PATH}`);
      const pushChannel = createPushChannel(sendText);
      let silenceTimer = setTimeout(handleFailure, SILENCE_TIMEOUT_MS);

      function sendText(messageJson: string): void {
        if (socket.readyState === WebSocket.OPEN) socket.send(messageJson);
      }

      function sendMessage(message: ClientMessage): void {
        sendText(JSON.stringify(message));
      }

      function closeSocket(): void {
        clearTimeout(silenceTimer);
        socket.onopen = socket.onmessage = socket.onclose = socket.onerror = null;
        socket.close();
        pushChannelsByToken.delete(credentials.token);
        pushChannel.close();
      }

      function handleFailure(): void {
        closeSocket();
        listener.onClose();
      }

      socket.onopen = () =>
        sendMessage({ type: 'authenticate', ...credentials, protocolVersion: PROTOCOL_VERSION });
      socket.onmessage = (event: MessageEvent<string>) => {
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(handleFailure, SILENCE_TIMEOUT_MS);
        const message = JSON.parse(event.data) as ServerMessage;
        if (message.type === 'authenticated')
          pushChannelsByToken.set(credentials.token, pushChannel);
        if (message.type === 'heartbeat') sendMessage({ type: 'heartbeat' });
        else if (message.type === 'pushAnswered') pushChannel.handleAnswer(message);
        else listener.onMessage(message);
      };
      socket.onclose = socket.onerror = handleFailure;

      return {
        subscribe: (rootIds) => sendMessage({ type: 'subscribe', rootIds }),
        close: closeSocket,
      };
    },
  };
}
