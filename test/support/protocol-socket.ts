import { PROTOCOL_VERSION } from '@planner/core/protocol/http';
import { REALTIME_PATH, type ServerMessage } from '@planner/core/protocol/realtime';
import { waitUntil } from './wait-until';

type MessageOfType<Type> = Extract<ServerMessage, { type: Type }>;

/** A WebSocket that sends only what the test tells it to. */
export interface ProtocolSocket {
  /** The received messages that `takeMessage` has not returned. */
  messages: ServerMessage[];
  sendText(text: string): void;
  sendMessage(message: unknown): void;
  /** Removes and returns the oldest message of `type`, waiting for one if necessary. */
  takeMessage<Type extends ServerMessage['type']>(type: Type): Promise<MessageOfType<Type>>;
  authenticate(token: string, deviceId: string): Promise<void>;
  /** Returns the server's answer. Every message sent before the answer has arrived by then. */
  subscribe(rootIds: string[]): Promise<MessageOfType<'listsAdvanced'>['lists']>;
  waitForClose(): Promise<{ code: number; reason: string }>;
  close(): void;
}

export async function openProtocolSocket(serverUrl: string): Promise<ProtocolSocket> {
  const webSocket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}${REALTIME_PATH}`);
  const messages: ServerMessage[] = [];
  let closeEvent: { code: number; reason: string } | undefined;
  webSocket.onmessage = ({ data }) => messages.push(JSON.parse(data) as ServerMessage);
  webSocket.onclose = ({ code, reason }) => (closeEvent = { code, reason });
  await new Promise((resolve, reject) => {
    webSocket.onopen = resolve;
    webSocket.onerror = () => reject(new Error(`Could not open a WebSocket to ${serverUrl}`));
  });

  const socket: ProtocolSocket = {
    messages,
    sendText: (text) => webSocket.send(text),
    sendMessage: (message) => webSocket.send(JSON.stringify(message)),
    async takeMessage<Type extends ServerMessage['type']>(type: Type) {
      const message = await waitUntil(`a message of type "${type}"`, () =>
        messages.find((candidate) => candidate.type === type),
      );
      messages.splice(messages.indexOf(message), 1);
      return message as MessageOfType<Type>;
    },
    async authenticate(token, deviceId) {
      const protocolVersion = PROTOCOL_VERSION;
      socket.sendMessage({ type: 'authenticate', token, deviceId, protocolVersion });
      await socket.takeMessage('authenticated');
    },
    async subscribe(rootIds) {
      socket.sendMessage({ type: 'subscribe', rootIds });
      return (await socket.takeMessage('listsAdvanced')).lists;
    },
    waitForClose: () => waitUntil('the socket to close', () => closeEvent),
    close: () => webSocket.close(),
  };
  return socket;
}
