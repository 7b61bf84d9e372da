import { act, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { ModalToastHost, showToast, ToastHost } from './toast';

function Hosts({ sheetNames }: { sheetNames: string[] }) {
  return (
    <>
      {sheetNames.map((name) => (
        <View key={name} testID={name}>
          <ModalToastHost />
        </View>
      ))}
      <ToastHost />
    </>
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

describe('an Undo toast', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    [4_999, 1],
    [5_000, 0],
  ])('after %i ms has %i actions', async (elapsedMs, expectedCount) => {
    await render(<Hosts sheetNames={[]} />);
    await act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress() {} } }));

    await act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByText('Undo')).toHaveLength(expectedCount);
  });
});
