import { formatCalendarDate, toCalendarDate, toLocalDate } from './calendar-date';

const now = new Date(2027, 0, 10);

test('shows the weekday for a date in the current year', () => {
  expect(formatCalendarDate('2027-03-01', 'en-US', now)).toBe('Mon, Mar 1');
});

test('shows the year for a date in another year', () => {
  expect(formatCalendarDate('2028-01-01', 'en-US', now)).toBe('Jan 1, 2028');
});

test.each([0, 23])('takes the local day of a date at hour %d', (hour) => {
  expect(toCalendarDate(new Date(2027, 2, 1, hour, 30))).toBe('2027-03-01');
});

test('converts a calendar date to a local date and back without a shift', () => {
  expect(toCalendarDate(toLocalDate('2027-03-01'))).toBe('2027-03-01');
});
