import type { ItemPage } from '@planner/client/queries/item-page';
import type { GroupEntry } from '@planner/client/queries/outline-structure';
import { useRouter } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import TextAlignJustify from 'lucide-react-native/icons/text-align-justify';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BottomPanel } from '../../ui/bottom-panel';
import { Card, CardRow } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Switch } from '../../ui/switch';
import { AttributeIcon } from '../attributes/attribute-icon';
import { GroupOrderCard } from './group-order-card';
import type { OutlineSettings } from './use-outline-settings';

interface GroupByControlProps {
  page: ItemPage;
  settings: OutlineSettings;
  groups: readonly GroupEntry[];
  onReorderGroups: (groupKeys: string[]) => void;
}

/** The chip beside the view switch, and the panel that it opens. */
export function GroupByControl({
  page,
  settings,
  groups,
  onReorderGroups,
}: GroupByControlProps): ReactNode {
  const { groupDef, includesAllLeaves, updateSettings } = settings;
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const orderableGroups = groups.filter((group) => group.value !== null);

  function openPanel(): void {
    setIsReordering(false);
    setIsOpen(true);
  }

  function selectDef(groupDefId: string | null): void {
    updateSettings({ groupDefId });
    setIsOpen(false);
  }

  function openAttributes(): void {
    setIsOpen(false);
    router.push(`/sheets/attributes/${page.item.rootId}`);
  }

  const options = (
    <>
      <Card
        footer={
          page.defs.length === 0
            ? 'Give this list an attribute, such as Aisle or Priority, to group by it.'
            : undefined
        }
      >
        {[null, ...page.defs].map((def) => (
          <CardRow
            key={def?.id ?? ''}
            title={def?.name ?? 'No grouping'}
            icon={TextAlignJustify}
            leading={def && <AttributeIcon def={def} color="secondaryText" />}
            isSelected={def === groupDef}
            onPress={() => selectDef(def?.id ?? null)}
            testID={def ? `group-by.attribute.${def.id}` : 'group-by.none'}
          />
        ))}
        {page.defs.length === 0 && (
          <CardRow
            title="Add an attribute"
            titleColor="tint"
            icon={Plus}
            disabled={!page.canEdit}
            onPress={openAttributes}
            testID="group-by.add-attribute"
          />
        )}
      </Card>
      {page.defs.length > 0 && (
        <Card>
          <CardRow
            title="Include nested items"
            subtitle="One flat list, from every level"
            trailing={
              <Switch
                aria-label="Include nested items"
                value={includesAllLeaves}
                onValueChange={(value) => updateSettings({ includesAllLeaves: value })}
                style={styles.switch}
                testID="group-by.all-leaves"
              />
            }
          />
          {orderableGroups.length > 1 && (
            <CardRow
              title="Reorder groups"
              titleColor="tint"
              icon={ArrowUpDown}
              disabled={!page.canEdit}
              onPress={() => setIsReordering(true)}
              testID="group-by.reorder"
            />
          )}
        </Card>
      )}
    </>
  );

  return (
    <>
      <Chip
        icon={Layers}
        variant={groupDef ? 'tinted' : 'neutral'}
        text={groupDef?.name ?? 'Group by'}
        label={groupDef ? `Grouped by ${groupDef.name}` : 'Group by'}
        onPress={openPanel}
        testID="group-by.open"
      />
      <BottomPanel
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={isReordering ? 'Reorder groups' : 'Group by'}
        testID="group-by"
      >
        {isReordering && groupDef ? (
          <GroupOrderCard def={groupDef} groups={orderableGroups} onReorder={onReorderGroups} />
        ) : (
          options
        )}
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
