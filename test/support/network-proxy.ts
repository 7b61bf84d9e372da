import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface NetworkProxy {
  url: string;
  /** While `isOnline` is false, open connections and new ones are reset. */
  setOnline(isOnline: boolean): void;
  close(): Promise<void>;
}

/** Starts a loopback TCP proxy, which takes one client of `serverUrl` offline and no other. */
export async function startNetworkProxy(serverUrl: string, port = 0): Promise<NetworkProxy> {
  const target = new URL(serverUrl);
  const openSockets = new Set<Socket>();
  let isForwarding = true;

  function forwardData(source: Socket, destination: Socket): void {
    openSockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => openSockets.delete(source));
  }

  function destroySockets(): void {
    for (const socket of openSockets) socket.destroy();
  }

  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    if (!isForwarding) {
      clientSocket.resetAndDestroy();
      return;
    }
    const serverSocket = connect({
      host: target.hostname,
      port: Number(target.port),
      noDelay: true,
    });
    forwardData(clientSocket, serverSocket);
    forwardData(serverSocket, clientSocket);
  });
  await once(proxy.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setOnline(isOnline) {
      isForwarding = isOnline;
      if (!isOnline) destroySockets();
    },
    async close() {
      destroySockets();
      await once(proxy.close(), 'close');
    },
  };
}
