import { formatRelativeTime } from './relative-time';

// Without an offset, these are local times, so the test passes in every time zone.
const NOW = new Date('2027-01-14T15:00:00');

test.each([
  ['2027-01-14T17:00:00', 'Just now'],
  ['2027-01-14T14:59:30', 'Just now'],
  ['2027-01-14T14:58:00', '2 min ago'],
  ['2027-01-14T12:00:00', '3 hr ago'],
  ['2027-01-13T23:30:00', 'Yesterday'],
  ['2027-01-11T09:00:00', 'Monday'],
  ['2027-01-07T09:00:00', '7 Jan'],
  ['2026-12-24T09:00:00', '24 Dec 2026'],
])('formats %s as "%s"', (localTime, expectedText) => {
  const timestamp = new Date(localTime).toISOString();

  expect(formatRelativeTime(timestamp, NOW, 'en-GB')).toBe(expectedText);
});
