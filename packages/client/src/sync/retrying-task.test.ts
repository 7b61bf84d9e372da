import { createRetryingTask, getBackoffDelayMs } from './retrying-task';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startFailingTask() {
  const runTimesMs = [];
  async function runTask() {
    runTimesMs.push(Date.now());
    throw new Error('the test fails this run');
  }
  const task = createRetryingTask(runTask, { getRetryDelayMs: getBackoffDelayMs, onError() {} });
  task.requestRun();
  return { task, runTimesMs };
}

test('retries after 1, 2, 4 … 60 seconds', async () => {
  const { runTimesMs } = startFailingTask();

  await jest.advanceTimersByTimeAsync(183_000);

  const delaysInSeconds = runTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - runTimesMs[index]) / 1000);
  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test.each([
  ['requestRun waits for the backoff', 'requestRun', [0]],
  ['skipBackoff retries at once', 'skipBackoff', [0, 100]],
])('%s', async (_description, methodName, expectedTimesMs) => {
  const { task, runTimesMs } = startFailingTask();
  await jest.advanceTimersByTimeAsync(100);

  task[methodName]();
  await jest.advanceTimersByTimeAsync(100);

  expect(runTimesMs).toEqual(expectedTimesMs);
});

test('does not retry after stop', async () => {
  const { task, runTimesMs } = startFailingTask();

  task.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTimesMs).toEqual([0]);
});
