import { formatNumber } from '@planner/core/numbers/format-number';
import type { Part } from '@planner/core/rollup/types';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { readableColumn, spacing } from '../../ui/tokens';
import type { ItemViewProps } from '../item-page/item-view-props';
import { useItemActions } from '../item-page/use-item-actions';
import { usePriceEntry } from '../item-page/use-price-entry';
import { ExportButton } from './export-button';
import { ModeChips } from './mode-chips';
import { PartRow } from './part-row';
import { ShopButton } from './shop-button';
import { StepRow } from './step-row';
import { SummaryCard } from './summary-card';
import { TotalsEmptyState, TotalsLoadingState } from './totals-placeholder';
import { getTotalsRows, type TotalsMode, type TotalsRow } from './totals-rows';
import { useTotals } from './use-totals';
import { WhereUsedPanel } from './where-used-panel';

const PAGE_ROW_COUNT = 200;

export function TotalsView({ page, renderHeader, onScroll }: ItemViewProps): ReactNode {
  const { id: itemId, rootId } = page.item;
  const { canEdit } = page;
  const locale = useServices().locale.languageTag;
  const insets = useSafeAreaInsets();
  const { openItem } = useAppNavigation();
  const { openDetails, openAttributeEditor } = useItemActions(page);
  const openPriceEntry = usePriceEntry(page);
  const { totals, mode, changeMode, buildCount, changeBuildCount, changeChecked } = useTotals(
    rootId,
    itemId,
  );
  const [expandedMode, setExpandedMode] = useState<TotalsMode | null>(null);
  const [maxRowCount, setMaxRowCount] = useState(PAGE_ROW_COUNT);
  const [selection, setSelection] = useState<{ part: Part; isOpen: boolean } | null>(null);

  const rollup = totals?.rollup.parts.length ? totals.rollup : null;
  const rowOptions = { mode, isExpanded: expandedMode === mode, locale };
  const rows = totals ? getTotalsRows(totals, rowOptions, maxRowCount) : [];
  const getLatestPart = (part: Part): Part =>
    rows.filter((row) => row.type === 'part').find((row) => row.part.key === part.key)?.part ??
    part;

  function renderRow({ item: row }: { item: TotalsRow }): ReactElement {
    switch (row.type) {
      case 'header':
        return <SectionHeader title={row.title} detail={row.detail} />;
      case 'part':
        return (
          <PartRow
            part={row.part}
            showsStore={row.showsStore}
            warnsOfMissingPrice={Boolean(rollup?.totals.length)}
            onPress={(part) => setSelection({ part, isOpen: true })}
          />
        );
      case 'step':
        return (
          <StepRow
            step={row.step}
            canEdit={canEdit}
            onOpen={openItem}
            onChangeChecked={changeChecked}
          />
        );
      case 'showAll':
        return (
          <Button
            label={`Show ${formatNumber(row.hiddenCount, locale)} more`}
            variant="plain"
            isCompact
            onPress={() => setExpandedMode(mode)}
            style={styles.showAll}
            testID="totals.showAll"
          />
        );
      case 'note':
        return (
          <Text variant="label" color="secondaryText" style={styles.note}>
            {row.text}
          </Text>
        );
    }
  }

  return (
    <View style={styles.view} testID="totals">
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => setMaxRowCount(rows.length + PAGE_ROW_COUNT)}
        onEndReachedThreshold={2}
        onScroll={onScroll}
        testID="totals.list"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderScrollComponent={KeyboardAwareScrollView}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        ListHeaderComponent={
          <>
            {renderHeader(rollup && <ExportButton itemId={itemId} buildCount={buildCount} />)}
            {rollup && (
              <>
                <SummaryCard
                  rollup={rollup}
                  buildCount={buildCount}
                  onChangeBuildCount={changeBuildCount}
                  shopButton={<ShopButton item={page.item} rollup={rollup} />}
                  onAddPrices={
                    canEdit ? () => void openPriceEntry({ isUnpricedOnly: true }) : undefined
                  }
                />
                <ModeChips mode={mode} onChange={changeMode} />
              </>
            )}
          </>
        }
        ListEmptyComponent={
          totals ? (
            <TotalsEmptyState
              onAddItems={canEdit ? () => openItem(itemId, { view: 'outline' }) : undefined}
            />
          ) : (
            <TotalsLoadingState />
          )
        }
      />
      {selection && rollup && (
        <WhereUsedPanel
          part={getLatestPart(selection.part)}
          buildCount={rollup.buildCount}
          isOpen={selection.isOpen}
          onClose={() => setSelection({ ...selection, isOpen: false })}
          onOpenItem={openDetails}
          onEditItems={canEdit ? openAttributeEditor : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { ...readableColumn, flex: 1 },
  showAll: { alignSelf: 'flex-start', paddingHorizontal: spacing.page },
  note: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});
