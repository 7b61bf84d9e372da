import { NetworkError } from '@planner/client/api/errors';
import type { RealtimeSource } from '@planner/client/api/realtime-source';
import type { SyncApi } from '@planner/client/api/sync-api';
import type { ServerMessage } from '@planner/core/protocol/realtime';

/** Stands between a request and the server. It may delay, repeat or skip `sendRequest`, or throw. */
export type RequestInterceptor = (
  sendRequest: () => Promise<unknown>,
  request: unknown,
) => Promise<unknown>;

export interface FaultyNetwork {
  syncApi: SyncApi;
  realtimeSource: RealtimeSource;
  interceptors: Partial<Record<keyof SyncApi, RequestInterceptor>>;
  /** Realtime messages for which this returns true are lost. */
  shouldDropMessage(message: ServerMessage): boolean;
  /** Offline, requests fail and the realtime connection ends. */
  setOnline(isOnline: boolean): void;
}

export function createFaultyNetwork(
  syncApi: SyncApi,
  realtimeSource: RealtimeSource,
): FaultyNetwork {
  let isOnline = true;
  let breakConnection: (() => void) | undefined;

  async function forwardRequest<Response>(
    method: keyof SyncApi,
    sendRequest: () => Promise<Response>,
    request?: unknown,
  ): Promise<Response> {
    if (!isOnline) throw new NetworkError(`${method} was called offline`);
    const interceptor = network.interceptors[method];
    return interceptor ? (interceptor(sendRequest, request) as Promise<Response>) : sendRequest();
  }

  const network: FaultyNetwork = {
    interceptors: {},
    shouldDropMessage: () => false,
    syncApi: {
      getLists: (token) => forwardRequest('getLists', () => syncApi.getLists(token)),
      pushOperations: (token, request) =>
        forwardRequest('pushOperations', () => syncApi.pushOperations(token, request), request),
      pullRows: (token, request) =>
        forwardRequest('pullRows', () => syncApi.pullRows(token, request), request),
    },
    realtimeSource: {
      connect(credentials, listener) {
        if (!isOnline) {
          const timer = setTimeout(listener.onClose, 0);
          return { subscribe() {}, close: () => clearTimeout(timer) };
        }
        const connection = realtimeSource.connect(credentials, {
          onMessage: (message) => network.shouldDropMessage(message) || listener.onMessage(message),
          onClose: reportClose,
        });
        function closeConnection() {
          breakConnection = undefined;
          connection.close();
        }
        function reportClose() {
          closeConnection();
          listener.onClose();
        }
        breakConnection = reportClose;
        return { subscribe: connection.subscribe, close: closeConnection };
      },
    },
    setOnline(value) {
      isOnline = value;
      if (!isOnline) breakConnection?.();
    },
  };
  return network;
}
