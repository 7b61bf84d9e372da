import { act, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { accessibility } from '../adapters/accessibility';
import { ServicesContext } from '../services/services-context';
import type { Services } from '../services/types';
import { ModalToastHost, showToast, showUndoToast, ToastHost } from './toast';

const services = { accessibility } as Services;

function Hosts({ sheetNames }: { sheetNames: string[] }) {
  return (
    <ServicesContext value={services}>
      {sheetNames.map((name) => (
        <View key={name} testID={name}>
          <ModalToastHost />
        </View>
      ))}
      <ToastHost />
    </ServicesContext>
  );
}

test('shows a toast in the topmost sheet', async () => {
  await render(<Hosts sheetNames={['lower', 'upper']} />);

  await act(() => showToast({ message: 'Moved' }));

  expect(within(screen.getByTestId('upper')).getByText('Moved')).toBeOnTheScreen();
});

test('keeps a toast visible after its sheet closes', async () => {
  await render(<Hosts sheetNames={['upper']} />);
  await act(() => showToast({ message: 'Moved' }));

  await screen.rerender(<Hosts sheetNames={[]} />);

  expect(screen.getByText('Moved')).toBeOnTheScreen();
});

test('hides an earlier toast when a sheet opens', async () => {
  await render(<Hosts sheetNames={[]} />);
  await act(() => showToast({ message: 'Moved' }));

  await screen.rerender(<Hosts sheetNames={['upper']} />);

  expect(screen.queryByText('Moved')).not.toBeOnTheScreen();
});

test('announces a toast with its action', async () => {
  await render(<Hosts sheetNames={['upper']} />);

  await act(() => showUndoToast('Deleted', () => {}));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Deleted. Undo is available.',
    { priority: 'high' },
  );
});

describe.each([
  { isScreenReaderEnabled: false, recommendedTimeoutMs: 5_000, expectedTimeoutMs: 5_000 },
  { isScreenReaderEnabled: true, recommendedTimeoutMs: 5_000, expectedTimeoutMs: 30_000 },
  { isScreenReaderEnabled: false, recommendedTimeoutMs: 10_000, expectedTimeoutMs: 10_000 },
  { isScreenReaderEnabled: true, recommendedTimeoutMs: 60_000, expectedTimeoutMs: 60_000 },
])(
  'with isScreenReaderEnabled $isScreenReaderEnabled and recommendedTimeoutMs $recommendedTimeoutMs',
  ({ isScreenReaderEnabled, recommendedTimeoutMs, expectedTimeoutMs }) => {
    const accessibilityInfo = jest.mocked(AccessibilityInfo);

    beforeEach(() => {
      jest.useFakeTimers();
      accessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isScreenReaderEnabled);
      accessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(recommendedTimeoutMs);
    });
    afterEach(() => jest.useRealTimers());

    test.each([
      [expectedTimeoutMs - 1, 1],
      [expectedTimeoutMs, 0],
    ])('an Undo toast after %i ms has %i actions', async (elapsedMs, expectedCount) => {
      await render(<Hosts sheetNames={[]} />);
      await act(() => showUndoToast('Deleted', () => {}));

      await act(() => jest.advanceTimersByTime(elapsedMs));

      expect(screen.queryAllByText('Undo')).toHaveLength(expectedCount);
    });
  },
);
