import { act, render, screen } from '@testing-library/react-native';
import { BUSY_DELAY_MS, BusyIndicator, runWithBusyIndicator } from './busy-indicator';

let work: PromiseWithResolvers<void>;
let reportProgress: (fraction: number) => void;

beforeEach(async () => {
  jest.useFakeTimers();
  await render(<BusyIndicator />);
  work = Promise.withResolvers();
  void runWithBusyIndicator('Copying…', (onProgress) => {
    reportProgress = onProgress;
    return work.promise;
  }).catch(() => {});
});

afterEach(async () => {
  await act(async () => work.resolve());
  jest.useRealTimers();
});

test.each([
  [BUSY_DELAY_MS - 1, 0],
  [BUSY_DELAY_MS, 1],
])('after %i ms of work there are %i indicators', async (elapsedMs, expectedCount) => {
  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByRole('progressbar', { name: 'Copying…' })).toHaveLength(expectedCount);
});

test('shows the reported progress', async () => {
  await act(() => jest.advanceTimersByTime(BUSY_DELAY_MS));

  await act(() => reportProgress(0.425));

  expect(screen.getByText('42%')).toBeOnTheScreen();
});

test.each([
  ['resolves', () => work.resolve()],
  ['rejects', () => work.reject(new Error('the disk is full'))],
])('disappears when the work %s', async (_description, endWork) => {
  await act(() => jest.advanceTimersByTime(BUSY_DELAY_MS));

  await act(async () => endWork());

  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});
