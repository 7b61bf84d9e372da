import type { Item } from '@planner/core/model/types';
import { formatRelativeTime } from '@planner/core/text/relative-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { Avatar } from '../../ui/avatar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useListSharing } from './use-list-sharing';

const AVATAR_SIZE = 20;

/** Says who changed `item` last, and when. Without the list's members, it gives only the time. */
export function LastChange({
  item,
}: {
  item: Pick<Item, 'rootId' | 'updatedAt' | 'updatedBy'>;
}): ReactNode {
  const { locale } = useServices();
  const { user } = useSession();
  const currentTime = useCurrentTime();
  const members = useListSharing(item.rootId).data?.members;
  const author = members?.find(({ userId }) => userId === item.updatedBy);

  function getSummary(): string {
    if (item.updatedBy === user.id) return 'Changed last by you';
    if (author) return `Changed last by ${author.displayName}`;
    return members ? 'Changed last by a former member' : 'Changed last';
  }

  return (
    <View style={styles.row}>
      {author && author.userId !== user.id && (
        <Avatar name={author.displayName} size={AVATAR_SIZE} />
      )}
      <Text variant="caption" color="secondaryText" style={styles.text} testID="last-change">
        {`${getSummary()} · ${formatRelativeTime(item.updatedAt, currentTime, locale.languageTag)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
