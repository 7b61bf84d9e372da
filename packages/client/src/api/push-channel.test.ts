import type { PushRequest, PushResponse } from '@planner/core/protocol/sync';
import { createPushChannel } from './push-channel';

const REQUEST: PushRequest = { rootId: 'root', deviceId: 'device', operations: [] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createResponse(changeSequence: number): PushResponse {
  return { syncEpoch: 'epoch', changeSequence, results: [], commit: null };
}

function setUpChannel() {
  const requestIds: number[] = [];
  const channel = createPushChannel((json) => requestIds.push(JSON.parse(json).requestId));
  function answerPush(index: number, response: PushResponse | null) {
    channel.handleAnswer({ type: 'pushAnswered', requestId: requestIds[index]!, response });
  }
  async function timeOutPush() {
    const response = channel.sendPush(REQUEST);
    await jest.runAllTimersAsync();
    return response;
  }
  return { channel, requestIds, answerPush, timeOutPush };
}

test('matches answers to pushes by requestId', async () => {
  const { channel, answerPush } = setUpChannel();
  const responses = [channel.sendPush(REQUEST), channel.sendPush(REQUEST)];

  answerPush(1, createResponse(20));
  answerPush(0, createResponse(10));

  expect(await Promise.all(responses)).toEqual([createResponse(10), createResponse(20)]);
});

test('does not send a large push', async () => {
  const { channel, requestIds } = setUpChannel();
  const args = { itemId: 'item', notes: 'x'.repeat(5_000) };

  await channel.sendPush({
    ...REQUEST,
    operations: [{ id: 'operation', baseVersion: 0, name: 'updateItem', args }],
  });

  expect(requestIds).toEqual([]);
});

test('resolves an unanswered push to null when it closes', async () => {
  const { channel } = setUpChannel();
  const response = channel.sendPush(REQUEST);

  channel.close();

  expect(await response).toBeNull();
});

test('resolves an unanswered push to null after the timeout', async () => {
  expect(await setUpChannel().timeOutPush()).toBeNull();
});

test('sends no further push after a timeout', async () => {
  const { channel, requestIds, timeOutPush } = setUpChannel();
  await timeOutPush();

  await channel.sendPush(REQUEST);

  expect(requestIds).toHaveLength(1);
});

test('sends pushes again once the late answer arrives', async () => {
  const { channel, requestIds, answerPush, timeOutPush } = setUpChannel();
  await timeOutPush();
  answerPush(0, createResponse(1));

  void channel.sendPush(REQUEST);

  expect(requestIds).toHaveLength(2);
});
