import { getSharedValues } from '@planner/client/queries/attribute-values';
import type { ItemPage } from '@planner/client/queries/item-page';
import { formatCount } from '@planner/core/text/format-count';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { useServices } from '../../services/services-context';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { AttributeShortcuts } from './attribute-shortcuts';
import { EditingSheet } from './editing-sheet';
import { useBulkValueSaver } from './use-bulk-value-saver';
import { ValuesCard } from './values-card';

/** Edits the values of several items. The `itemIds` parameter is comma-separated. */
export function SetAttributesSheet(): ReactNode {
  const params = useLocalSearchParams<{ rootId?: string; itemIds?: string }>();
  const { locale } = useServices();
  const itemIds = params.itemIds?.split(',') ?? [];
  return (
    <EditingSheet
      title={`Set for ${formatCount(itemIds.length, 'item', locale.languageTag)}`}
      itemId={params.rootId ?? ''}
      renderContent={(page) => <SharedValuesForm page={page} itemIds={itemIds} />}
      testID="set-attributes"
    />
  );
}

function SharedValuesForm({ page, itemIds }: { page: ItemPage; itemIds: string[] }): ReactNode {
  const { list, defs, canEdit } = page;
  const saveValue = useBulkValueSaver(itemIds);
  const { data: sharedValues } = useLocalQuery({
    queryKey: ['sharedValues', itemIds],
    rootId: list.rootId,
    queryFn: (database) => getSharedValues(database, itemIds),
  });
  if (!sharedValues) return null;
  return (
    <>
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {defs.length === 0
          ? 'This list has no attributes yet. Add one to set it here.'
          : 'Changes apply to every selected item.'}
      </Text>
      <ValuesCard
        {...sharedValues}
        defs={defs}
        canEdit={canEdit}
        saveValue={saveValue}
        savesWhileTyping={() => false}
        testID="set-attributes.values"
      />
      {canEdit && <AttributeShortcuts rootId={list.rootId} defs={defs} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: -spacing.sm, paddingHorizontal: spacing.lg },
});
