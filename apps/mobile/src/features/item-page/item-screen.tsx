import { getItemPage, type ItemPage } from '@planner/client/queries/item-page';
import { Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import type { ItemView } from '../../navigation/use-app-navigation';
import { Screen } from '../../ui/screen';
import { TintProvider } from '../../ui/theme';
import { readableColumn, spacing } from '../../ui/tokens';
import { useCollapsingTitle } from '../../ui/use-collapsing-title';
import { MapView } from '../map/map-view';
import { OutlineView } from '../outline/outline-view';
import { TotalsView } from '../rollup/totals-view';
import { SyncBanner } from '../sync-status/sync-banner';
import { BREADCRUMB_HEIGHT } from './breadcrumb';
import { ItemHeader } from './item-header';
import { ItemTopBar } from './item-top-bar';
import type { ItemViewProps } from './item-view-props';
import { UnavailableItem } from './unavailable-item';
import { useExitWhenUnavailable } from './use-exit-when-unavailable';

// A swipe to the right checks a row, so only a swipe from the edge goes back.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function ItemScreen(): ReactNode {
  const { itemId, view } = useLocalSearchParams<{ itemId: string; view?: string }>();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ItemLoader
        key={itemId}
        itemId={itemId}
        view={view === 'map' || view === 'totals' ? view : 'outline'}
      />
    </>
  );
}

function ItemLoader({ itemId, view }: { itemId: string; view: ItemView }) {
  const { data } = useLocalQuery({
    queryKey: ['itemPage', itemId],
    queryFn: (database) => getItemPage(database, itemId),
  });
  // The last page stays on screen while it is being left.
  const [page, setPage] = useState(data);
  if (data && data !== page) setPage(data);

  return (
    <TintProvider template={page?.list.template}>
      <Screen isFullWidth={view === 'map'} testID="item">
        {page && <ItemContent page={page} view={view} isListRemoved={data === null} />}
        {!page && data === null && <UnavailableItem />}
      </Screen>
    </TintProvider>
  );
}

interface ItemContentProps {
  page: ItemPage;
  view: ItemView;
  isListRemoved: boolean;
}

function ItemContent({ page, view, isListRemoved }: ItemContentProps) {
  useExitWhenUnavailable(page, isListRemoved);
  // Each view starts at the top, so the key resets the collapsed title.
  return <SelectedView key={view} page={page} view={view} />;
}

function SelectedView({ page, view }: { page: ItemPage; view: ItemView }) {
  const navigation = useNavigation<{ setParams(params: { view: ItemView }): void }>();
  const titleTop = page.item.parentId === null ? 0 : BREADCRUMB_HEIGHT;
  const { isCollapsed, onScroll } = useCollapsingTitle(titleTop);

  const viewProps: ItemViewProps = {
    page,
    onScroll,
    renderHeader: (accessory?: ReactNode) => (
      <ItemHeader
        page={page}
        view={view}
        onViewChange={(selectedView) => navigation.setParams({ view: selectedView })}
        accessory={accessory}
      />
    ),
  };

  if (view === 'outline') return <OutlineView {...viewProps} isTitleCollapsed={isCollapsed} />;
  return (
    <>
      <View style={readableColumn}>
        <ItemTopBar page={page} showsTitle={isCollapsed} />
        <SyncBanner style={styles.banner} />
      </View>
      {view === 'map' ? <MapView {...viewProps} /> : <TotalsView {...viewProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
