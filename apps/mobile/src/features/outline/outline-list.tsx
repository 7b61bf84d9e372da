import type { ItemPage } from '@planner/client/queries/item-page';
import type { Outline } from '@planner/client/queries/outline-reader';
import type { OutlineRow } from '@planner/client/queries/outline-rows';
import type { GroupEntry, OutlineEntry } from '@planner/client/queries/outline-structure';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';
import { useRemoteHighlights } from '../../data/use-remote-highlights';
import { useStableCallback } from '../../hooks/use-stable-callback';
import { useServices } from '../../services/services-context';
import { Text } from '../../ui/text';
import { size, spacing } from '../../ui/tokens';
import type { ScrollHandler } from '../../ui/use-collapsing-title';
import { getMaxIndentDepth, getRowDisplacement, LIST_BOTTOM_PADDING } from './drag-geometry';
import { DragOverlay } from './drag-overlay';
import { getGroupTitle, GroupHeader } from './group-header';
import { ItemRow } from './item-row';
import type { OutlineListHandle } from './list-layout';
import type { RowAction } from './row-actions';
import { RowPreview } from './row-content';
import { getRowSummary, type RowFormat } from './row-summary';
import type { OutlineData } from './use-outline';
import type { OutlineSettings } from './use-outline-settings';
import type { Restructure } from './use-restructure';
import { useRowDrag } from './use-row-drag';
import type { Selection } from './use-selection';

interface OutlineListProps {
  listRef: AnimatedRef<OutlineListHandle>;
  scrollOffset: SharedValue<number>;
  page: ItemPage;
  outline: Outline;
  data: OutlineData;
  settings: OutlineSettings;
  selection: Selection;
  restructure: Restructure;
  header: ReactElement;
  emptyState: ReactElement;
  /** These three must keep their identity, or every row renders again. */
  onRowAction: (action: RowAction, row: OutlineRow) => void;
  onAddToGroup: (group: GroupEntry) => void;
  onFillIn: () => void;
  onScroll: ScrollHandler;
}

export function OutlineList(props: OutlineListProps): ReactNode {
  const { listRef, page, outline, data, settings, selection, restructure } = props;
  const { groupDef } = settings;
  const locale = useServices().locale.languageTag;
  const maxDepth = getMaxIndentDepth(Math.min(useWindowDimensions().width, size.readableWidth));
  const highlightedIds = useRemoteHighlights(page.item.rootId);
  const expandedIds = useMemo(() => new Set(settings.expandedIds), [settings.expandedIds]);
  const groupedDefId = groupDef?.id ?? null;
  const format: RowFormat = useMemo(
    () => ({ defs: page.defs, locale, groupedDefId }),
    [page.defs, locale, groupedDefId],
  );

  // The lifted row can scroll out of the range of rows that is read.
  const [liftedRow, setLiftedRow] = useState<OutlineRow>();
  const drag = useRowDrag({
    listRef,
    scrollOffset: props.scrollOffset,
    entries: outline.entries,
    isEnabled: page.canEdit && selection.mode !== 'multiple',
    canNest: restructure.canNest,
    onLift(entry) {
      setLiftedRow(outline.rowsById.get(entry.id));
      if (entry.type === 'item') selection.selectItem(entry.id);
    },
    onDrop(source, slot) {
      selection.clear();
      void restructure.dropEntry(source, slot);
    },
  });
  const liftedEntry = drag.source?.entries[drag.source.startIndex];

  function renderEntry({ item: entry, index }: ListRenderItemInfo<OutlineEntry>) {
    const displacement = getRowDisplacement(index, drag.source, drag.openGap);
    if (entry.type === 'group') {
      return (
        groupDef && (
          <GroupHeader
            group={entry}
            title={getGroupTitle(groupDef, entry, locale)}
            uncheckedCount={outline.uncheckedCountsByGroup.get(entry.groupKey) ?? 0}
            canEdit={page.canEdit}
            {...displacement}
            onAdd={props.onAddToGroup}
            onFillIn={props.onFillIn}
          />
        )
      );
    }
    const row = outline.rowsById.get(entry.id);
    if (!row) return <View style={styles.unreadRow} />;
    return (
      <ItemRow
        row={row}
        depth={Math.min(entry.depth, maxDepth)}
        format={format}
        showsParent={entry.depth === 0 && entry.parentId !== page.item.id}
        canEdit={page.canEdit}
        selectionMode={selection.mode}
        isExpanded={expandedIds.has(row.id)}
        isSelected={selection.itemIds.has(row.id) && !drag.source}
        {...displacement}
        isHighlighted={highlightedIds.has(row.id)}
        onAction={props.onRowAction}
      />
    );
  }

  const updateReadRange = useStableCallback(() => {
    data.setFirstVisibleIndex(Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0));
  });
  // FlashList reports no scroll event when it compensates for rows inserted above the viewport.
  useEffect(updateReadRange, [outline.entries, updateReadRange]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    props.onScroll(event);
    updateReadRange();
    drag.updateGaps();
  }

  return (
    <GestureDetector gesture={drag.gesture} touchAction="pan-y">
      <View style={styles.container}>
        <FlashList
          ref={listRef}
          data={outline.entries}
          renderItem={renderEntry}
          keyExtractor={getEntryId}
          getItemType={getEntryType}
          ListHeaderComponent={props.header}
          ListEmptyComponent={props.emptyState}
          contentContainerStyle={styles.content}
          onScroll={handleScroll}
          onEndReached={data.loadMore}
          onEndReachedThreshold={4}
          onCommitLayoutEffect={drag.updateGaps}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          testID="outline.list"
        />
        {liftedEntry && (
          <DragOverlay
            position={drag.position}
            depth={liftedEntry.type === 'item' ? Math.min(liftedEntry.depth, maxDepth) : 0}
            maxDepth={maxDepth}
          >
            {liftedRow && (
              <RowPreview row={liftedRow} summary={getRowSummary(liftedRow, format, false)} />
            )}
            {liftedEntry.type === 'group' && groupDef && (
              <Text variant="label" weight="semibold" color="tint" style={styles.liftedGroup}>
                {getGroupTitle(groupDef, liftedEntry, locale)}
              </Text>
            )}
          </DragOverlay>
        )}
      </View>
    </GestureDetector>
  );
}

function getEntryId(entry: OutlineEntry): string {
  return entry.id;
}

function getEntryType(entry: OutlineEntry): string {
  return entry.type;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: LIST_BOTTOM_PADDING },
  unreadRow: { height: size.row },
  liftedGroup: { padding: spacing.md },
});
