import type { WebSocket } from '@fastify/websocket';
import { PROTOCOL_VERSION } from '@planner/core/protocol/http';
import { CLOSE_CODES, type ClientMessage } from '@planner/core/protocol/realtime';
import { authenticateToken } from '../access/sessions';
import { createInvalidRequestError, HttpError } from '../http/errors';
import { handlePush, type PushOptions } from './handle-push';
import { createMessageSocket } from './message-socket';
import { parseClientMessage } from './parse-client-message';
import { Subscriber } from './subscriber';
import type { SubscriberRegistry } from './subscriber-registry';

const AUTHENTICATION_TIMEOUT_IN_HEARTBEATS = 0.5;
const SILENCE_TIMEOUT_IN_HEARTBEATS = 2.5;
/** A close reason holds at most 123 bytes, and one code unit takes at most 3. */
const MAX_REASON_FIELD_LENGTH = 30;

interface ConnectionOptions extends PushOptions {
  registry: SubscriberRegistry;
}

/** Runs the protocol on one socket: authentication, subscriptions, pushes, heartbeats and timeouts. */
export function handleConnection(webSocket: WebSocket, options: ConnectionOptions): void {
  const { dependencies, registry, log } = options;
  const { database, config } = dependencies;
  const { heartbeatIntervalMs } = config;
  const socket = createMessageSocket(webSocket, log);
  let hasReceivedToken = false;
  let subscriber: Subscriber | null = null;
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let disconnectTimer: NodeJS.Timeout | undefined;

  function scheduleDisconnect(heartbeatCount: number): void {
    clearTimeout(disconnectTimer);
    disconnectTimer = setTimeout(() => webSocket.terminate(), heartbeatCount * heartbeatIntervalMs);
  }

  async function authenticateDevice(
    message: Extract<ClientMessage, { type: 'authenticate' }>,
  ): Promise<void> {
    if (message.protocolVersion !== PROTOCOL_VERSION) {
      return socket.close(CLOSE_CODES.updateRequired, 'protocolVersion is not supported');
    }
    const session = await authenticateToken(database, message.token);
    if (!session) return socket.close(CLOSE_CODES.sessionEnded, 'token has no session');
    if (webSocket.readyState !== webSocket.OPEN) return;

    const device = { userId: session.userId, deviceId: message.deviceId };
    subscriber = new Subscriber(database, socket, session.id, device);
    registry.addSubscriber(subscriber);
    scheduleDisconnect(SILENCE_TIMEOUT_IN_HEARTBEATS);
    heartbeatTimer = setInterval(
      () => socket.sendMessage({ type: 'heartbeat' }),
      heartbeatIntervalMs,
    );
    socket.sendMessage({ type: 'authenticated' });
  }

  async function handleMessage(messageJson: string): Promise<void> {
    const message = parseClientMessage(messageJson);
    if (message.type === 'authenticate' && !hasReceivedToken) {
      hasReceivedToken = true;
      return authenticateDevice(message);
    }
    if (message.type === 'authenticate' || !subscriber) {
      throw createInvalidRequestError('type', `type "${message.type}" is out of order`);
    }
    scheduleDisconnect(SILENCE_TIMEOUT_IN_HEARTBEATS);
    if (message.type === 'subscribe') registry.replaceSubscriptions(subscriber, message.rootIds);
    if (message.type === 'push') await handlePush(options, subscriber, message);
  }

  function handleFailure(error: unknown): void {
    if (!(error instanceof HttpError)) return socket.closeWithError(error);
    const field = error.response.field?.slice(0, MAX_REASON_FIELD_LENGTH);
    socket.close(CLOSE_CODES.invalidMessage, `${field} is invalid`);
  }

  scheduleDisconnect(AUTHENTICATION_TIMEOUT_IN_HEARTBEATS);
  webSocket.on('message', (data: Buffer) => {
    if (webSocket.readyState === webSocket.OPEN)
      handleMessage(data.toString()).catch(handleFailure);
  });
  webSocket.on('close', () => {
    clearTimeout(disconnectTimer);
    clearInterval(heartbeatTimer);
    if (subscriber) registry.removeSubscriber(subscriber);
  });
}
