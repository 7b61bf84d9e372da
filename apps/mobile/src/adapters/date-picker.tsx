import { toCalendarDate, toLocalDate } from '@planner/core/numbers/calendar-date';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useStableCallback } from '../hooks/use-stable-callback';
import type { DatePickerProps } from '../services/types';

export function DatePicker(props: DatePickerProps): ReactNode {
  return Platform.OS === 'ios' ? <InlineCalendar {...props} /> : <DateDialog {...props} />;
}

function toPickerDate(value: string | null): Date {
  return value ? toLocalDate(value) : new Date();
}

/** Stays open after a change, because iOS also reports each turn of the month and year wheels. */
function InlineCalendar({ value, tintColor, onSelect, testID }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toPickerDate(value)}
      accentColor={tintColor}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      style={styles.calendar}
      testID={testID}
    />
  );
}

/** The dialog returns to `value` whenever that prop or a callback changes, so none of them does. */
function DateDialog({ value, onSelect, onDismiss, testID }: DatePickerProps) {
  const [initialDate] = useState(() => toPickerDate(value));
  const dismissDialog = useStableCallback(onDismiss);
  const selectDate = useStableCallback((_event: unknown, date: Date) => {
    onSelect(toCalendarDate(date));
    onDismiss();
  });
  return (
    <DateTimePicker
      mode="date"
      value={initialDate}
      onValueChange={selectDate}
      onDismiss={dismissDialog}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
