import { getTrashEntries, type TrashEntry } from '@planner/client/queries/trash';
import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { quoteTitle } from '@planner/core/text/quote-title';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenTitle, TopBar } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { useCollapsingTitle } from '../../ui/use-collapsing-title';
import { formatRemainingDays } from './remaining-days';
import { TrashRow } from './trash-row';

const INITIAL_LIMIT = 100;
const RETENTION_TEXT = `Deleted lists and items stay\u00A0here\u00A0for\u00A0${TRASH_RETENTION_DAYS}\u00A0days.`;

export function TrashScreen(): ReactNode {
  const { goBack, openItem } = useAppNavigation();
  const { executeOperations } = useExecute();
  const insets = useSafeAreaInsets();
  const locale = useServices().locale.languageTag;
  const currentTime = useCurrentTime();
  const { isCollapsed, onScroll } = useCollapsingTitle();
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

  function getHeading({ deletedAt }: TrashEntry): string {
    return formatRemainingDays(deletedAt, currentTime, locale);
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<TrashEntry>) {
    const previousEntry = entries?.[index - 1];
    const heading = getHeading(entry);
    const startsSection = !previousEntry || getHeading(previousEntry) !== heading;
    return (
      <>
        {startsSection && <SectionHeader title={heading} />}
        <TrashRow entry={entry} onRestore={() => void restoreEntry(entry)} />
      </>
    );
  }

  return (
    <Screen testID="trash">
      <TopBar onBack={goBack} title={isCollapsed && entries?.length ? 'Trash' : undefined} />
      {entries?.length === 0 && (
        <>
          <ScreenTitle>Trash</ScreenTitle>
          <EmptyState
            icon={Trash}
            title="Trash is empty"
            message={RETENTION_TEXT}
            testID="trash.empty"
          />
        </>
      )}
      {entries && entries.length > 0 && (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          onEndReached={() => entries.length === limit && setLimit(limit * 2)}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          onScroll={onScroll}
          ListHeaderComponent={<ScreenTitle>Trash</ScreenTitle>}
          renderItem={renderEntry}
        />
      )}
    </Screen>
  );
}
