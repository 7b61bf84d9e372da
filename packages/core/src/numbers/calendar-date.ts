import { getDateFormat } from './intl-formats';

// A calendar date is a `YYYY-MM-DD` string. It has no time zone, so it reads the same everywhere.

/** Returns "Sat 16 Jan" within the year of `now`, and "16 Jan 2028" otherwise. */
export function formatCalendarDate(calendarDate: string, locale: string, now = new Date()): string {
  const date = new Date(`${calendarDate}T00:00:00Z`);
  return getDateFormat(locale, date.getUTCFullYear() !== now.getFullYear()).format(date);
}

/** Returns the day that `date` falls on in the device's time zone, such as a date picker's result. */
export function toCalendarDate(date: Date): string {
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns local noon, since a daylight saving transition can skip local midnight. */
export function toLocalDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}
