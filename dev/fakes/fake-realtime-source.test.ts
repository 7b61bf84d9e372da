import type { RealtimeConnection } from '@planner/client/api/realtime-source';
import type { ServerMessage } from '@planner/core/protocol/realtime';
import { createFakeRealtimeSource, type ScriptedEvent } from './fake-realtime-source';

const AUTHENTICATED: ServerMessage = { type: 'authenticated' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createCommitMessage(rootId: string): ServerMessage {
  const commit = { rootId, syncEpoch: 'epoch', changeSequence: 1, changeSets: [], conflicts: [] };
  return { type: 'commit', commit };
}

function createCommitEvent(delayMs: number, rootId: string): ScriptedEvent {
  return { delayMs, createMessage: async () => createCommitMessage(rootId) };
}

function connectToScript(
  script: ScriptedEvent[],
  rootIds: string[],
): { connection: RealtimeConnection; messages: ServerMessage[] } {
  const messages: ServerMessage[] = [];
  const connection = createFakeRealtimeSource(script).connect(
    { token: 'token', deviceId: 'device' },
    { onMessage: (message) => messages.push(message), onClose: () => {} },
  );
  connection.subscribe(rootIds);
  return { connection, messages };
}

test('emits each scripted event delayMs after the previous one', async () => {
  const script = [createCommitEvent(100, 'a'), createCommitEvent(100, 'b')];
  const { messages } = connectToScript(script, ['a', 'b']);

  await jest.advanceTimersByTimeAsync(150);

  expect(messages).toEqual([AUTHENTICATED, createCommitMessage('a')]);
});

test('skips a commit whose rootId has no subscription', async () => {
  const script = [createCommitEvent(100, 'a'), createCommitEvent(100, 'b')];
  const { messages } = connectToScript(script, ['b']);

  await jest.runAllTimersAsync();

  expect(messages).toEqual([AUTHENTICATED, createCommitMessage('b')]);
});

test('emits nothing after close', async () => {
  const { connection, messages } = connectToScript([createCommitEvent(100, 'a')], ['a']);

  connection.close();
  await jest.runAllTimersAsync();

  expect(messages).toEqual([]);
});
