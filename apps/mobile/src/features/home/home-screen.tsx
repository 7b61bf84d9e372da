import type { ListOverview } from '@planner/client/queries/lists';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useBottomBarHeight } from '../../navigation/use-bottom-bar-height';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/icon-button';
import { Screen, ScreenTitle, TopBar } from '../../ui/screen';
import { SearchButton } from '../../ui/search-field';
import { SectionHeader } from '../../ui/section-header';
import { spacing } from '../../ui/tokens';
import { useCollapsingTitle, type ScrollHandler } from '../../ui/use-collapsing-title';
import { SyncBanner } from '../sync-status/sync-banner';
import { UnsyncedTextsBanner } from '../sync-status/unsynced-texts-banner';
import { DownloadProgress } from './download-progress';
import { HomeEmptyState } from './home-empty-state';
import { HomeShortcuts } from './home-shortcuts';
import { ListMenu } from './list-menu';
import { ListRow } from './list-row';
import { NEW_LIST_BUTTON_SIZE, NewListButton } from './new-list-button';
import { useHomeLists } from './use-home-lists';

const SHARED_HEADER = 'sharedHeader';

export function HomeScreen(): ReactNode {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const lists = useHomeLists();
  const { isCollapsed, onScroll } = useCollapsingTitle();
  // Without lists, Import and Trash are at the button's height.
  useBottomBarHeight(spacing.lg + NEW_LIST_BUTTON_SIZE);

  return (
    <Screen testID="home">
      <TopBar title={isCollapsed && lists?.length ? 'Lists' : undefined}>
        <IconButton
          icon={Users}
          label="Groups"
          onPress={() => router.navigate('/groups')}
          testID="home.groups"
        />
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => router.navigate('/settings')}
          testID="home.settings"
        />
      </TopBar>
      {lists?.length === 0 && (
        <ScrollView
          contentContainerStyle={[
            styles.emptyContent,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <ScreenTitle>Lists</ScreenTitle>
          <SyncBanner style={styles.banner} />
          <UnsyncedTextsBanner style={styles.banner} />
          <HomeEmptyState />
          <HomeShortcuts />
        </ScrollView>
      )}
      {lists && lists.length > 0 && <HomeLists lists={lists} onScroll={onScroll} />}
    </Screen>
  );
}

function HomeLists({
  lists,
  onScroll,
}: {
  lists: ListOverview[];
  onScroll: ScrollHandler;
}): ReactNode {
  const { haptics } = useServices();
  const { openItem } = useAppNavigation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const currentTime = useCurrentTime();
  const [menu, setMenu] = useState<{ list: ListOverview; isOpen: boolean } | null>(null);

  const ownedLists = lists.filter((list) => list.role === 'owner');
  const sharedLists = lists.filter((list) => list.role !== 'owner');
  const rows: (ListOverview | typeof SHARED_HEADER)[] =
    sharedLists.length > 0 ? [...ownedLists, SHARED_HEADER, ...sharedLists] : ownedLists;

  function showActions(list: ListOverview): void {
    haptics.playEffect('impact');
    setMenu({ list, isOpen: true });
  }

  return (
    <>
      <FlashList
        data={rows}
        onScroll={onScroll}
        keyExtractor={(row) => (row === SHARED_HEADER ? row : row.rootId)}
        getItemType={(row) => (row === SHARED_HEADER ? row : 'list')}
        renderItem={({ item: row }) =>
          row === SHARED_HEADER ? (
            <SectionHeader title="Shared with me" testID="home.shared-header" />
          ) : (
            <ListRow
              list={row}
              currentTime={currentTime}
              onOpen={(list) => openItem(list.rootId)}
              onShowActions={showActions}
            />
          )
        }
        // Following a row would scroll the title away whenever another list moves to the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <ScreenTitle>Lists</ScreenTitle>
            <View style={styles.search}>
              <SearchButton
                label="Search everything"
                onPress={() => router.navigate('/search')}
                testID="home.search"
              />
            </View>
            <SyncBanner style={styles.banner} />
            <UnsyncedTextsBanner style={styles.banner} />
          </>
        }
        ListFooterComponent={
          <>
            <DownloadProgress />
            <HomeShortcuts />
          </>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + NEW_LIST_BUTTON_SIZE + spacing.xl }}
        testID="home.lists"
      />
      <NewListButton />
      {menu && <ListMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  search: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  banner: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
