import type { GroupEntry } from '@planner/client/queries/outline-structure';
import type { AttributeDef } from '@planner/core/model/types';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Card, CardRow } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { spacing } from '../../ui/tokens';
import { getGroupTitle } from './group-header';

/** The card is not virtualized. Later groups are reordered by dragging their headers. */
const MAX_LISTED_GROUP_COUNT = 100;

interface GroupOrderCardProps {
  def: AttributeDef;
  groups: readonly GroupEntry[];
  onReorder: (groupKeys: string[]) => void;
}

export function GroupOrderCard({ def, groups, onReorder }: GroupOrderCardProps): ReactNode {
  const { locale } = useServices();

  function moveGroup(fromIndex: number, toIndex: number): void {
    const groupKeys = groups.map((group) => group.groupKey);
    groupKeys.splice(toIndex, 0, ...groupKeys.splice(fromIndex, 1));
    onReorder(groupKeys);
  }

  return (
    <Card footer="Everyone on this list sees this order. You can also hold a heading and drag it.">
      {groups.slice(0, MAX_LISTED_GROUP_COUNT).map((group, index) => {
        const title = getGroupTitle(def, group, locale.languageTag);
        return (
          <CardRow
            key={group.id}
            title={title}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon={ArrowUp}
                  iconSize={20}
                  label={`Move ${title} up`}
                  disabled={index === 0}
                  onPress={() => moveGroup(index, index - 1)}
                  testID={`group-order.${group.groupKey}.up`}
                />
                <IconButton
                  icon={ArrowDown}
                  iconSize={20}
                  label={`Move ${title} down`}
                  disabled={index === groups.length - 1}
                  onPress={() => moveGroup(index, index + 1)}
                  testID={`group-order.${group.groupKey}.down`}
                />
              </View>
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});
