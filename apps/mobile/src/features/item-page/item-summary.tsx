import type { ItemPage } from '@planner/client/queries/item-page';
import type { AttributeDef } from '@planner/core/model/types';
import { formatAttributeValue } from '@planner/core/numbers/format-value';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { LinkedText } from '../item-detail/linked-text';
import { useItemActions } from './use-item-actions';
import { useProgress } from './use-progress';

const MAX_NOTES_LINE_COUNT = 6;
const MAX_UNSET_DEF_COUNT = 4;

/** Omits the attributes that only qualify another value, and a second price. */
function getUnsetDefs({ item, defs }: ItemPage): AttributeDef[] {
  const hasPrice = defs.some((def) => def.semanticType === 'price' && def.id in item.values);
  const omittedTypes: AttributeDef['semanticType'][] = ['unit', 'packSize'];
  if (hasPrice) omittedTypes.push('price');
  return defs
    .filter((def) => !(def.id in item.values) && !omittedTypes.includes(def.semanticType))
    .slice(0, MAX_UNSET_DEF_COUNT);
}

/** The item's notes and values, and for a leaf the missing ones. Each opens its field in Details. */
export function ItemSummary({ page }: { page: ItemPage }): ReactNode {
  const { item, defs, canEdit } = page;
  const locale = useServices().locale.languageTag;
  const { openDetails } = useItemActions(page);
  const isLeaf = useProgress(item)?.itemCount === 0 && item.parentId !== null;
  const showsUnsetFields = canEdit && isLeaf;
  const notes = item.notes.trim();

  return (
    <>
      {notes !== '' && (
        <Pressable
          label={`Notes: ${notes}`}
          hitSlop={spacing.sm}
          onPress={() => openDetails(item.id)}
          style={styles.notes}
          testID="item.notes"
        >
          <Text variant="label" color="secondaryText" numberOfLines={MAX_NOTES_LINE_COUNT}>
            <LinkedText text={notes} />
          </Text>
        </Pressable>
      )}
      {showsUnsetFields && notes === '' && (
        <Pressable
          label="Add notes"
          hitSlop={spacing.sm}
          onPress={() => openDetails(item.id, { field: 'notes' })}
          style={styles.notes}
          testID="item.add-notes"
        >
          <Text variant="label" color="secondaryText">
            Add notes
          </Text>
        </Pressable>
      )}
      <View style={styles.values}>
        {defs.map((def) => {
          const value = item.values[def.id];
          if (value === undefined) return null;
          return (
            <Chip
              key={def.id}
              label={`${def.name}: ${formatAttributeValue(def, value, locale)}`}
              onPress={() => openDetails(item.id, { defId: def.id })}
              testID={`item.value.${def.id}`}
            />
          );
        })}
        {showsUnsetFields &&
          getUnsetDefs(page).map((def) => (
            <Chip
              key={def.id}
              variant="outlined"
              icon={Plus}
              text={def.name}
              label={`Add ${def.name}`}
              onPress={() => openDetails(item.id, { defId: def.id })}
              testID={`item.value.${def.id}`}
            />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingVertical: spacing.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
