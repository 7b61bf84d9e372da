import { getTrashEntries, type TrashEntry } from '@planner/client/queries/trash';
import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { quoteTitle } from '@planner/core/text/quote-title';
import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenTitle, TopBar } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { TrashRow } from './trash-row';

const INITIAL_LIMIT = 100;
const RETENTION_TEXT = `Deleted lists and items stay here for ${TRASH_RETENTION_DAYS} days.`;

export function TrashScreen(): ReactNode {
  const { goBack, openItem } = useAppNavigation();
  const { executeOperations } = useExecute();
  const insets = useSafeAreaInsets();
  const currentTime = useCurrentTime();
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const { data: entries } = useLocalQuery({
    queryKey: ['trash', limit],
    queryFn: (database) => getTrashEntries(database, limit),
    keepPreviousData: true,
  });

  async function restoreEntry({ id, rootId, title, deletionId }: TrashEntry): Promise<void> {
    const result = await executeOperations(rootId, [
      { name: 'restoreItems', args: { itemIds: [id], deletionId } },
    ]);
    if (!result || result.warning) return;
    showToast({
      message: `Restored ${quoteTitle(title)}`,
      action: { label: 'Open', onPress: () => openItem(id) },
    });
  }

  return (
    <Screen testID="trash">
      <TopBar onBack={goBack} />
      <ScreenTitle>Trash</ScreenTitle>
      {entries?.length === 0 && (
        <EmptyState
          icon={Trash}
          title="Trash is empty"
          message={RETENTION_TEXT}
          testID="trash.empty"
        />
      )}
      {entries && entries.length > 0 && (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          onEndReached={() => entries.length === limit && setLimit(limit * 2)}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          ListHeaderComponent={
            <Text variant="label" color="secondaryText" style={styles.hint}>
              {RETENTION_TEXT}
            </Text>
          }
          renderItem={({ item: entry }) => (
            <TrashRow
              entry={entry}
              currentTime={currentTime}
              onRestore={() => void restoreEntry(entry)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
