import type { Outline } from '@planner/client/queries/outline-reader';
import type { OutlineRow } from '@planner/client/queries/outline-rows';
import type { GroupEntry } from '@planner/client/queries/outline-structure';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { useStableCallback } from '../../hooks/use-stable-callback';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ScrollEdgeFade } from '../../ui/scroll-edge-fade';
import type { TextInputHandle } from '../../ui/text-input';
import { spacing } from '../../ui/tokens';
import { ItemTopBar, LoadingTopBar } from '../item-page/item-top-bar';
import type { ItemViewProps } from '../item-page/item-view-props';
import { useItemActions } from '../item-page/use-item-actions';
import { useProgress } from '../item-page/use-progress';
import { QuantityPanel } from '../quantity/quantity-panel';
import { QuickAddBar } from '../quick-add/quick-add-bar';
import { SyncBanner } from '../sync-status/sync-banner';
import { BottomBar } from './bottom-bar';
import { GroupByControl } from './group-by-control';
import type { OutlineListHandle } from './list-layout';
import { OutlineEmptyState } from './outline-empty-state';
import { OutlineList } from './outline-list';
import type { RowAction } from './row-actions';
import { SelectionActionBar } from './selection-action-bar';
import { SelectionTopBar } from './selection-top-bar';
import { useAddTarget } from './use-add-target';
import { useOutline, type OutlineData } from './use-outline';
import { useOutlineSettings, type OutlineSettings } from './use-outline-settings';
import { useRestructure } from './use-restructure';
import { useScrollAnchoring } from './use-scroll-anchoring';
import { useScrollToItem } from './use-scroll-to-item';
import { useSelection } from './use-selection';

interface OutlineViewProps extends ItemViewProps {
  isTitleCollapsed: boolean;
}

/** Unlike the other views it renders the top bar too, which a selection replaces. */
export function OutlineView(props: OutlineViewProps): ReactNode {
  const { page } = props;
  const settings = useOutlineSettings(page);
  const data = useOutline(page.item, settings);
  // The progress bar adds to the header's height, so rows wait for it and never shift.
  const progress = useProgress(page.item);
  if (!data.outline || !progress) return <LoadingTopBar />;
  return (
    <LoadedOutline
      {...props}
      settings={settings}
      data={data}
      outline={data.outline}
      hasItems={progress.itemCount > 0}
    />
  );
}

interface LoadedOutlineProps extends OutlineViewProps {
  settings: OutlineSettings;
  data: OutlineData;
  outline: Outline;
  hasItems: boolean;
}

function LoadedOutline({
  page,
  renderHeader,
  onScroll,
  isTitleCollapsed,
  settings,
  data,
  outline,
  hasItems,
}: LoadedOutlineProps) {
  const { openItem } = useAppNavigation();
  const listRef = useAnimatedRef<OutlineListHandle>();
  const scrollOffset = useScrollOffset(listRef);
  const prepareForMove = useScrollAnchoring(listRef, scrollOffset, outline.entries);
  const inputRef = useRef<TextInputHandle>(null);
  const [quantityItemId, setQuantityItemId] = useState<string | null>(null);
  const actions = useItemActions(page);
  const selection = useSelection(outline.entries);
  const restructure = useRestructure(page, outline, settings, prepareForMove);
  const adding = useAddTarget(page, outline, settings, inputRef);
  const scrollToItem = useScrollToItem(listRef, scrollOffset, outline, data);

  const handleRowAction = useStableCallback((action: RowAction, row: OutlineRow) => {
    switch (action) {
      case 'open':
        return openItem(row.id);
      case 'openDetails':
        return actions.openDetails(row.id);
      case 'editQuantity':
        return setQuantityItemId(row.id);
      case 'toggleChecked':
        return actions.setChecked([row.id], !row.checked);
      case 'toggleExpanded':
        return settings.setExpanded(row.id, !settings.expandedIds.includes(row.id));
      case 'select':
        return selection.selectItem(row.id);
      case 'toggleSelected':
        return selection.toggleItem(row.id);
      case 'moveTo':
        return actions.openMovePicker([row.id], 'move');
      case 'delete':
        return actions.deleteItems([row.id]);
      default:
        return restructure.stepItem(row.id, action);
    }
  });
  const handleAddToGroup = useStableCallback((group: GroupEntry) => {
    selection.clear();
    adding.addToGroup(group);
  });

  const handleFillIn = useStableCallback(() =>
    actions.openFillIn({ defId: settings.groupDef?.id, only: 'ungrouped' }),
  );

  const isSelecting = selection.mode !== 'none';
  return (
    <>
      {isSelecting ? (
        <SelectionTopBar
          page={page}
          outline={outline}
          selection={selection}
          restructure={restructure}
          adding={adding}
          hasSeparator={isTitleCollapsed}
        />
      ) : (
        <ItemTopBar
          page={page}
          showsTitle={isTitleCollapsed}
          onSelect={outline.entries.length > 0 ? () => selection.selectItems([]) : undefined}
        />
      )}
      <OutlineList
        listRef={listRef}
        scrollOffset={scrollOffset}
        page={page}
        outline={outline}
        data={data}
        settings={settings}
        selection={selection}
        restructure={restructure}
        header={renderHeader(
          hasItems && (
            <GroupByControl
              page={page}
              settings={settings}
              groups={outline.groups}
              onReorderGroups={restructure.reorderGroups}
            />
          ),
        )}
        emptyState={
          <OutlineEmptyState
            page={page}
            settings={settings}
            onAdd={() => inputRef.current?.focus()}
          />
        }
        onRowAction={handleRowAction}
        onAddToGroup={handleAddToGroup}
        onFillIn={handleFillIn}
        onScroll={onScroll}
      />
      <ScrollEdgeFade />
      <BottomBar>
        {/* Below the list, so that losing the connection moves no row. */}
        <SyncBanner style={styles.banner} />
        {isSelecting && (
          <SelectionActionBar page={page} selection={selection} restructure={restructure} />
        )}
        {/* Hidden and not unmounted, so that typed text survives a selection. */}
        <View style={isSelecting && styles.hidden}>
          <QuickAddBar
            page={page}
            target={adding.target}
            onMerged={scrollToItem}
            inputRef={inputRef}
            // Typing is the only thing to do in an empty list.
            autoFocus={page.canEdit && page.item.parentId === null && !hasItems}
            onResetTarget={adding.resetTarget}
            onAdded={(itemId) => {
              adding.advanceTarget(itemId);
              scrollToItem(itemId);
            }}
          />
        </View>
      </BottomBar>
      <QuantityPanel page={page} itemId={quantityItemId} onClose={() => setQuantityItemId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  hidden: { display: 'none' },
});
