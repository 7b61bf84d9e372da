import type { TrashEntry } from '@planner/client/queries/trash';
import { DAY_MS } from '@planner/core/durations';
import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { formatCount } from '@planner/core/text/format-count';
import { joinDetails } from '@planner/core/text/join-details';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { TemplateIcon } from '../../ui/template-icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface TrashRowProps {
  entry: TrashEntry;
  currentTime: Date;
  onRestore: () => void;
}

export function TrashRow({ entry, currentTime, onRestore }: TrashRowProps): ReactNode {
  const { languageTag } = useServices().locale;
  const { id, rootId, title, listTitle, descendantCount } = entry;
  const isList = id === rootId;
  const details = [
    isList && 'List',
    descendantCount > 0 && formatCount(descendantCount, 'item', languageTag),
    formatRemainingDays(entry.deletedAt, currentTime),
  ];

  return (
    <View style={styles.row} testID={`trash.entry.${title}`}>
      <TemplateIcon template={entry.template} size={32} />
      <View accessible style={styles.texts}>
        <Text weight={isList ? 'semibold' : undefined} numberOfLines={2}>
          {title}
        </Text>
        {!isList && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            In {listTitle}
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {joinDetails(details)}
        </Text>
      </View>
      <Chip
        variant="tinted"
        text="Restore"
        label={`Restore ${title}`}
        onPress={onRestore}
        testID={`trash.restore.${title}`}
      />
    </View>
  );
}

function formatRemainingDays(deletedAt: string, currentTime: Date): string {
  const elapsedDays = Math.max(
    Math.floor((currentTime.getTime() - Date.parse(deletedAt)) / DAY_MS),
    0,
  );
  const remainingDays = TRASH_RETENTION_DAYS - elapsedDays;
  return remainingDays > 1 ? `${remainingDays}\u00A0days\u00A0left` : 'Last day';
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
