import type { TrashEntry } from '@planner/client/queries/trash';
import { formatCount } from '@planner/core/text/format-count';
import { joinDetails } from '@planner/core/text/join-details';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { TemplateIcon } from '../../ui/template-icon';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';

interface TrashRowProps {
  entry: TrashEntry;
  onRestore: () => void;
}

export function TrashRow({ entry, onRestore }: TrashRowProps): ReactNode {
  const { languageTag } = useServices().locale;
  const { fontScale } = useWindowDimensions();
  const { id, rootId, title, listTitle, descendantCount } = entry;
  const isList = id === rootId;
  const details = [
    descendantCount > 0 && formatCount(descendantCount, 'item', languageTag),
    isList ? 'Whole list' : `From ${listTitle}`,
  ];

  return (
    <View style={styles.row} testID={`trash.entry.${title}`}>
      <TemplateIcon template={entry.template} size={32} />
      <View accessible style={styles.texts}>
        <Text weight={isList ? 'semibold' : undefined} numberOfLines={2}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={fontScale > COMPACT_FONT_SCALE ? 2 : 1}
        >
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
