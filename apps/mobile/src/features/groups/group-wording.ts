import type { Group } from '@planner/core/protocol/sharing';
import { joinDetails } from '@planner/core/text/join-details';
import { formatMemberCount } from '../sharing/sharing-wording';

export function getOwnerName({ members: [owner] }: Group): string {
  return owner?.status === 'active' ? owner.displayName : '';
}

/** Returns a text such as "4 members · 1 invited" or "3 members · from Jo". */
export function formatGroupSummary(group: Group, currentUserId: string): string {
  const pendingCount = group.members.filter((member) => member.status === 'pending').length;
  return joinDetails([
    formatMemberCount(group.members.length - pendingCount),
    pendingCount > 0 && `${pendingCount} invited`,
    group.ownerId !== currentUserId && `from ${getOwnerName(group)}`,
  ]);
}
