import type { ItemPage } from '@planner/client/queries/item-page';
import { formatAttributeValue } from '@planner/core/numbers/format-value';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const MAX_NOTES_LINE_COUNT = 6;

interface ItemSummaryProps {
  page: ItemPage;
  onOpenDetails: () => void;
}

/** The item's notes and values. Each opens Details. */
export function ItemSummary({ page: { item, defs }, onOpenDetails }: ItemSummaryProps): ReactNode {
  const { locale } = useServices();
  const notes = item.notes.trim();
  const valueChips = defs.flatMap((def) => {
    const value = item.values[def.id];
    if (value === undefined) return [];
    return (
      <Chip
        key={def.id}
        label={`${def.name}: ${formatAttributeValue(def, value, locale.languageTag)}`}
        onPress={onOpenDetails}
        testID={`item.value.${def.id}`}
      />
    );
  });

  return (
    <>
      {notes !== '' && (
        <Pressable
          label={`Notes: ${notes}`}
          hitSlop={spacing.sm}
          onPress={onOpenDetails}
          style={styles.notes}
          testID="item.notes"
        >
          <Text variant="label" color="secondaryText" numberOfLines={MAX_NOTES_LINE_COUNT}>
            {notes}
          </Text>
        </Pressable>
      )}
      {(item.checked || valueChips.length > 0) && (
        <View style={styles.values}>
          {item.checked && (
            <Chip
              variant="tinted"
              icon={Check}
              label="Done"
              onPress={onOpenDetails}
              testID="item.checked"
            />
          )}
          {valueChips}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingVertical: spacing.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
