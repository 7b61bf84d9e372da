import { toCalendarDate, toLocalDate } from '@planner/core/numbers/calendar-date';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../services/types';

export function DatePicker({
  value,
  tintColor,
  onSelect,
  onDismiss,
  testID,
}: DatePickerProps): ReactNode {
  // Android reopens its dialog whenever `value` is a new Date, so the first one is kept.
  const [initialDate] = useState(() => (value ? toLocalDate(value) : new Date()));
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={initialDate}
      accentColor={tintColor}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      onDismiss={onDismiss}
      testID={testID}
    />
  );
}
