import type { GroupEntry } from '@planner/client/queries/outline-structure';
import type { AttributeDef } from '@planner/core/model/types';
import { formatNumber } from '@planner/core/numbers/format-number';
import { formatAttributeValue } from '@planner/core/numbers/format-value';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { size, spacing } from '../../ui/tokens';
import { DisplacedRow } from './displaced-row';
import type { RowDisplacement } from './drag-geometry';

export function getGroupTitle(def: AttributeDef, { value }: GroupEntry, locale: string): string {
  return value === null ? 'Ungrouped' : formatAttributeValue(def, value, locale).trim();
}

interface GroupHeaderProps extends RowDisplacement {
  group: GroupEntry;
  title: string;
  uncheckedCount: number;
  canEdit: boolean;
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
    <DisplacedRow offsetY={props.offsetY} opacity={props.opacity} testID={testID}>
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
    </DisplacedRow>
  );
});

const styles = StyleSheet.create({
  fillInButton: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  addButton: { marginLeft: -spacing.sm, marginRight: -spacing.md, marginVertical: -spacing.xs },
});
