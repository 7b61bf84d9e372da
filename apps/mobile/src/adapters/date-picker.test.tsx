import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './date-picker';

test('the inline calendar reports a change and stays open', async () => {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  await render(<DatePicker value={null} tintColor="#3558E0" testID="picker" {...callbacks} />);

  await fireEvent(screen.getByTestId('picker'), 'change', {
    nativeEvent: { timestamp: new Date(2027, 2, 1, 23, 30).getTime() },
  });

  expect(callbacks.onSelect).toHaveBeenCalledWith('2027-03-01');
  expect(callbacks.onDismiss).not.toHaveBeenCalled();
});
