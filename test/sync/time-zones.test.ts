import { execFileSync } from 'node:child_process';

const UTC_PLUS_13 = 'Pacific/Auckland';
const UTC_MINUS_8 = 'America/Los_Angeles';

/** Uses a child process, because setting TZ inside Jest's sandbox has no effect. */
function evaluateInTimeZone(timeZone: string, expression: string): string {
  const script = `
    const { formatCalendarDate, toCalendarDate, toLocalDate } = require('@planner/core/numbers/calendar-date');
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

test('a date picked just after midnight at UTC+13 is stored as the local day', () => {
  const expression = `toCalendarDate(new Date('2027-03-01T00:30:00+13:00'))`;

  expect(evaluateInTimeZone(UTC_PLUS_13, expression)).toBe('2027-03-01');
});

test('a stored date shows the same day at UTC-8', () => {
  const expression = `formatCalendarDate('2027-03-01', 'en-GB', new Date('2026-06-01'))`;

  expect(evaluateInTimeZone(UTC_MINUS_8, expression)).toBe('1 Mar 2027');
});

test('a stored date is unchanged by a save from the picker at UTC-8', () => {
  const expression = `toCalendarDate(toLocalDate('2027-03-01'))`;

  expect(evaluateInTimeZone(UTC_MINUS_8, expression)).toBe('2027-03-01');
});
