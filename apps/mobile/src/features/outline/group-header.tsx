import type { GroupEntry } from '@planner/client/queries/outline-structure';
import type { AttributeDef } from '@planner/core/model/types';
import { formatAttributeValue } from '@planner/core/numbers/format-value';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { SectionHeader } from '../../ui/section-header';
import { spacing } from '../../ui/tokens';

export function getGroupTitle(def: AttributeDef, { value }: GroupEntry, locale: string): string {
  return value === null ? 'Ungrouped' : formatAttributeValue(def, value, locale).trim();
}

interface GroupHeaderProps {
  group: GroupEntry;
  title: string;
  /** Undefined while it is being read. */
  uncheckedCount: number;
  canEdit: boolean;
  isDragged: boolean;
  onAdd: (group: GroupEntry) => void;
}

export const GroupHeader = memo(function GroupHeader(props: GroupHeaderProps) {
  const { group, title, uncheckedCount } = props;
  const testID = `outline.group.${group.value === null ? 'ungrouped' : group.groupKey}`;
  const remainingText = uncheckedCount === 0 ? 'All done' : `${uncheckedCount} left`;
  return (
    <View style={props.isDragged && styles.dragged} testID={testID}>
      <SectionHeader
        title={title}
        detail={remainingText}
        trailing={
          <IconButton
            icon={Plus}
            iconSize={18}
            label={`Add to ${title}`}
            disabled={!props.canEdit}
            onPress={() => props.onAdd(group)}
            style={styles.addButton}
            testID={`${testID}.add`}
          />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  dragged: { opacity: 0.3 },
  addButton: { marginLeft: -spacing.sm, marginRight: -spacing.md, marginVertical: -spacing.xs },
});
