import { once } from 'node:events';
import { request } from 'node:http';
import type { Socket } from 'node:net';
import { PROTOCOL_VERSION } from '@planner/core/protocol/http';
import { REALTIME_PATH, type ClientMessage } from '@planner/core/protocol/realtime';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { openProtocolSocket } from '../../../../test/support/protocol-socket';

const ABNORMAL_CLOSE_CODE = 1006;

describe('with a short heartbeat interval', () => {
  const fixture = setUpProtocolFixture({ heartbeatIntervalMs: 600 });

  test('disconnects a socket that does not authenticate', async () => {
    const socket = await openProtocolSocket(fixture.server.url);

    expect(await socket.waitForClose()).toMatchObject({ code: ABNORMAL_CLOSE_CODE });
  });

  test('disconnects a socket that does not answer heartbeats', async () => {
    const socket = await fixture.owner.connect();

    expect(await socket.waitForClose()).toMatchObject({ code: ABNORMAL_CLOSE_CODE });
  });

  test('keeps a socket that answers heartbeats', async () => {
    const socket = await fixture.owner.connect();

    for (let heartbeatCount = 0; heartbeatCount < 4; heartbeatCount += 1) {
      socket.sendMessage(await socket.takeMessage('heartbeat'));
    }

    expect(await socket.subscribe([fixture.rootId])).toHaveLength(1);
  });
});

describe('a socket that stops reading', () => {
  const fixture = setUpProtocolFixture();

  // Node's WebSocket cannot pause, so this test writes frames to the TCP socket.
  async function openTcpSocket(): Promise<Socket> {
    const upgradeRequest = request(`${fixture.server.url}${REALTIME_PATH}`, {
      headers: {
        connection: 'upgrade',
        upgrade: 'websocket',
        'sec-websocket-version': '13',
        'sec-websocket-key': Buffer.alloc(16).toString('base64'),
      },
    }).end();
    const [, tcpSocket] = await once(upgradeRequest, 'upgrade');
    return tcpSocket;
  }

  /** Sends a text frame with a 16-bit length and a zero mask, and waits for the answer. */
  async function exchangeMessage(tcpSocket: Socket, message: ClientMessage): Promise<void> {
    const payload = JSON.stringify(message).padEnd(200);
    tcpSocket.write(Buffer.from([0x81, 0xfe, 0, payload.length, 0, 0, 0, 0]));
    tcpSocket.write(payload);
    await once(tcpSocket, 'data');
  }

  test('is disconnected, and its messages are not buffered', async () => {
    const { server, owner, rootId, itemId } = fixture;
    const tcpSocket = await openTcpSocket();
    await exchangeMessage(tcpSocket, {
      type: 'authenticate',
      token: owner.session.token,
      deviceId: owner.deviceId,
      protocolVersion: PROTOCOL_VERSION,
    });
    await exchangeMessage(tcpSocket, { type: 'subscribe', rootIds: [rootId] });
    tcpSocket.pause();

    const row = { id: itemId, notes: 'x'.repeat(100_000) };
    for (let changeSequence = 3; changeSequence < 500; changeSequence += 1) {
      server.getEventHub().publishCommit({
        rootId,
        syncEpoch: 'epoch',
        changeSequence,
        changeSets: [[{ table: 'item', eventType: 'UPDATE', new: row, old: row }]],
        author: { userId: 'other', deviceId: 'other' },
        conflicts: [],
      });
    }

    await once(tcpSocket.resume(), 'close');
    // About 100 MB were published. The kernel's socket buffers hold a few MB.
    expect(tcpSocket.bytesRead).toBeLessThan(30_000_000);
  });
});
