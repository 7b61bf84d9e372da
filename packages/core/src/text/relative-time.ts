import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';

const DAYS_PER_WEEK = 7;

/** Formats the ISO 8601 `timestamp` as "2 min ago", "Yesterday", "Monday" or "4 Jan". */
export function formatRelativeTime(timestamp: string, now: Date, locale: string): string {
  const time = new Date(timestamp);
  const elapsedMs = now.getTime() - time.getTime();
  // Negative when another device's clock is ahead.
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;

  const elapsedDayCount = getLocalDayIndex(now) - getLocalDayIndex(time);
  if (elapsedDayCount === 0) return `${Math.floor(elapsedMs / HOUR_MS)} hr ago`;
  if (elapsedDayCount === 1) return 'Yesterday';
  if (elapsedDayCount < DAYS_PER_WEEK) return time.toLocaleDateString(locale, { weekday: 'long' });
  const year = time.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return time.toLocaleDateString(locale, { day: 'numeric', month: 'short', year });
}

function getLocalDayIndex(time: Date): number {
  return Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()) / DAY_MS;
}
