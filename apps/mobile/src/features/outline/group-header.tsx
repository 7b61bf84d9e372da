import type { GroupEntry } from '@planner/client/queries/outline-structure';
import type { AttributeDef } from '@planner/core/model/types';
import { formatNumber } from '@planner/core/numbers/format-number';
import { formatAttributeValue } from '@planner/core/numbers/format-value';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { size, spacing } from '../../ui/tokens';

export function getGroupTitle(def: AttributeDef, { value }: GroupEntry, locale: string): string {
  return value === null ? 'Ungrouped' : formatAttributeValue(def, value, locale).trim();
}

interface GroupHeaderProps {
  group: GroupEntry;
  title: string;
  uncheckedCount: number;
  canEdit: boolean;
  isDragged: boolean;
  onAdd: (group: GroupEntry) => void;
  /** Offered for the items without a value. */
  onFillIn: () => void;
}

export const GroupHeader = memo(function GroupHeader(props: GroupHeaderProps) {
  const { group, title, uncheckedCount } = props;
  const locale = useServices().locale.languageTag;
  const testID = `outline.group.${group.value === null ? 'ungrouped' : group.groupKey}`;
  const remainingText = uncheckedCount
    ? `${formatNumber(uncheckedCount, locale)} left`
    : 'All done';
  return (
    <View style={props.isDragged && styles.dragged} testID={testID}>
      <SectionHeader
        title={title}
        detail={remainingText}
        trailing={
          <>
            {group.value === null && props.canEdit && (
              <Pressable
                label="Fill in the missing values"
                onPress={props.onFillIn}
                style={styles.fillInButton}
                testID={`${testID}.fill-in`}
              >
                <Text variant="caption" weight="semibold" color="tint">
                  Fill in
                </Text>
              </Pressable>
            )}
            <IconButton
              icon={Plus}
              iconSize={18}
              label={`Add to ${title}`}
              disabled={!props.canEdit}
              onPress={() => props.onAdd(group)}
              style={styles.addButton}
              testID={`${testID}.add`}
            />
          </>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  dragged: { opacity: 0.3 },
  fillInButton: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  addButton: { marginLeft: -spacing.sm, marginRight: -spacing.md, marginVertical: -spacing.xs },
});
