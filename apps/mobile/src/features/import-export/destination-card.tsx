import type { ImportedList } from '@planner/core/import/types';
import type { ItemDraft } from '@planner/core/model/drafts';
import { getItemDepths } from '@planner/core/model/item-depths';
import type { Item } from '@planner/core/model/types';
import { formatNumber } from '@planner/core/numbers/format-number';
import { formatCount } from '@planner/core/text/format-count';
import { joinDetails } from '@planner/core/text/join-details';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { InlineError } from '../../ui/inline-error';
import { SegmentedControl } from '../../ui/segmented-control';
import { TemplateIcon } from '../../ui/template-icon';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { size, spacing } from '../../ui/tokens';
import { IconTile } from './icon-tile';

const DESTINATIONS = [
  { value: 'parent', label: 'Add here' },
  { value: 'new-list', label: 'New list' },
] as const;

interface DestinationCardProps {
  list: ImportedList;
  parent: Item | null;
  isNewList: boolean;
  onChangeRootId: (rootId: string | null) => void;
  title: string;
  titleError: string | null;
  onChangeTitle: (title: string) => void;
}

function describeItems(items: readonly ItemDraft[], locale: string): string {
  const maxDepth = getItemDepths(items).reduce((deepest, depth) => Math.max(deepest, depth), 0);
  const checkedCount = items.filter((item) => item.checked).length;
  return joinDetails([
    formatCount(items.length, 'item', locale),
    maxDepth > 1 && formatCount(maxDepth, 'level', locale),
    checkedCount > 0 && `${formatNumber(checkedCount, locale)} ticked`,
  ]);
}

export function DestinationCard(props: DestinationCardProps): ReactNode {
  const { list, parent, isNewList } = props;
  const { languageTag } = useServices().locale;
  const omitsNotes = !isNewList && list.notes !== '';
  return (
    <>
      <Card footer={omitsNotes ? "The file's description is only kept in a new list." : undefined}>
        <View style={styles.row}>
          {isNewList ? (
            <TemplateIcon template={list.template} />
          ) : (
            <IconTile icon={CornerDownRight} />
          )}
          <View style={styles.texts}>
            {isNewList ? (
              <TextInput
                label="List title"
                placeholder="List title"
                variant="heading"
                value={props.title}
                onChangeText={props.onChangeTitle}
                returnKeyType="done"
                style={styles.titleInput}
                testID="import.title"
              />
            ) : (
              <Text variant="heading" numberOfLines={2} style={styles.parentTitle}>
                {parent?.title}
              </Text>
            )}
            <Text variant="label" color="secondaryText" isTabular testID="import.summary">
              {describeItems(list.content.items, languageTag)}
            </Text>
          </View>
        </View>
        {parent && (
          <View style={styles.destination}>
            <SegmentedControl
              label="Where to import"
              options={DESTINATIONS}
              value={isNewList ? 'new-list' : 'parent'}
              onChange={(value) => props.onChangeRootId(value === 'parent' ? parent.rootId : null)}
              testID="import.destination"
            />
          </View>
        )}
      </Card>
      <InlineError message={props.titleError} style={styles.error} testID="import.title.error" />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.md },
  // The negative margin keeps the summary close to the text of a full-height touch target.
  titleInput: { minHeight: size.touchTarget, marginBottom: -spacing.sm, paddingVertical: 0 },
  parentTitle: { paddingTop: 9, paddingBottom: 1 },
  destination: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  error: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
