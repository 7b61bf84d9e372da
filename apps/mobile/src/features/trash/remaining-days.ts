import { DAY_MS } from '@planner/core/durations';
import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { formatCount } from '@planner/core/text/format-count';

export function formatRemainingDays(deletedAt: string, currentTime: Date, locale: string): string {
  const elapsedDays = Math.max(
    Math.floor((currentTime.getTime() - Date.parse(deletedAt)) / DAY_MS),
    0,
  );
  const remainingDays = TRASH_RETENTION_DAYS - elapsedDays;
  return remainingDays > 1 ? `${formatCount(remainingDays, 'day', locale)} left` : 'Last day';
}
