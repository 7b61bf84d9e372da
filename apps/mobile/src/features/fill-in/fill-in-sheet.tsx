import type { ItemPage } from '@planner/client/queries/item-page';
import { findSemanticDef } from '@planner/core/attributes/semantic-defs';
import type { AttributeDef } from '@planner/core/model/types';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioChip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { spacing } from '../../ui/tokens';
import { EditingSheet } from '../item-detail/editing-sheet';
import { FillInCard } from './fill-in-card';
import { useFillInRowIds, type RowFilter } from './use-fill-in-row-ids';

/** Edits one attribute of every item below `itemId`, like a column of a spreadsheet. */
export function FillInSheet(): ReactNode {
  const { itemId, only } = useLocalSearchParams<{ itemId: string; only?: RowFilter }>();
  return (
    <EditingSheet
      title={only === 'unpriced' ? 'Parts with no price' : 'Fill in'}
      itemId={itemId}
      renderContent={(page) => <FillInForm page={page} filter={only} />}
      testID="fill-in"
    />
  );
}

function FillInForm({ page, filter }: { page: ItemPage; filter: RowFilter | undefined }) {
  const { defs } = page;
  const params = useLocalSearchParams<{ defId?: string; attribute?: 'price' }>();
  const [defId, setDefId] = useState(params.defId);
  // Read here, so that the rows stay the same after another attribute is selected.
  const rowIds = useFillInRowIds(page, filter);
  // Not the initial state: a price attribute that was just created can arrive after the first render.
  const defaultDef =
    (params.attribute === 'price' ? findSemanticDef(defs, 'price') : undefined) ?? defs[0];
  const selectedDef = defs.find((def) => def.id === defId) ?? defaultDef;
  if (!selectedDef) {
    return (
      <EmptyState
        title="Nothing to fill in"
        message="Give this list an attribute first."
        testID="fill-in.no-attributes"
      />
    );
  }

  return (
    <>
      <View role="radiogroup" style={styles.chips}>
        {defs.map((def) => (
          <RadioChip
            key={def.id}
            label={getChipLabel(def, defs)}
            isDense
            style={styles.chip}
            isSelected={def === selectedDef}
            onPress={() => setDefId(def.id)}
            testID={`fill-in.attribute.${def.id}`}
          />
        ))}
      </View>
      <FillInCard key={selectedDef.id} page={page} def={selectedDef} rowIds={rowIds} />
    </>
  );
}

function getChipLabel(def: AttributeDef, defs: AttributeDef[]): string {
  const isNameShared = defs.some((otherDef) => otherDef !== def && otherDef.name === def.name);
  return isNameShared && def.currencyCode ? `${def.name} in ${def.currencyCode}` : def.name;
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginBottom: -spacing.sm,
  },
});
