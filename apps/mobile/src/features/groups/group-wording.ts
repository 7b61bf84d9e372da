import { formatNumber } from '@planner/core/numbers/format-number';
import type { Group } from '@planner/core/protocol/sharing';
import { formatCount } from '@planner/core/text/format-count';
import { joinDetails } from '@planner/core/text/join-details';

export function getOwnerName({ members: [owner] }: Group): string {
  return owner?.status === 'active' ? owner.displayName : '';
}

/** Returns a text such as "4 members · 1 invited" or "3 members · from Jo". */
export function formatGroupSummary(group: Group, currentUserId: string, locale: string): string {
  const pendingCount = group.members.filter((member) => member.status === 'pending').length;
  return joinDetails([
    formatCount(group.members.length - pendingCount, 'member', locale),
    pendingCount > 0 && `${formatNumber(pendingCount, locale)} invited`,
    group.ownerId !== currentUserId && `from ${getOwnerName(group)}`,
  ]);
}
