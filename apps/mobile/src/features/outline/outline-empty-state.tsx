import type { ItemPage } from '@planner/client/queries/item-page';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useItemActions } from '../item-page/use-item-actions';
import { useProgress } from '../item-page/use-progress';
import type { OutlineSettings } from './use-outline-settings';

interface OutlineEmptyStateProps {
  page: ItemPage;
  settings: OutlineSettings;
  onAdd: () => void;
}

export function OutlineEmptyState({ page, settings, onAdd }: OutlineEmptyStateProps): ReactNode {
  const { parentId, title } = page.item;
  const progress = useProgress(page.item);
  const actions = useItemActions(page);

  if (!progress) return null;
  if (settings.hidesChecked && progress.itemCount > 0) {
    return (
      <EmptyState
        icon={CircleCheckBig}
        title="All done"
        message="Everything here is ticked."
        testID="outline.all-done"
      >
        <Button
          variant="secondary"
          isCompact
          label="Show ticked"
          onPress={() => settings.updateSettings({ hidesChecked: false })}
          testID="outline.show-checked"
        />
        {page.canEdit && (
          <View style={styles.resetButtons}>
            <Button
              variant="plain"
              isCompact
              label="Untick all"
              onPress={() => void actions.setAllChecked(false)}
              testID="outline.uncheck-all"
            />
            <Button
              variant="plain"
              isCompact
              label="Delete ticked"
              onPress={() => void actions.deleteChecked()}
              testID="outline.delete-checked"
            />
          </View>
        )}
      </EmptyState>
    );
  }
  const Placeholder = parentId === null ? EmptyState : LeafHint;
  if (!page.canEdit) {
    return (
      <Placeholder
        title="Nothing here yet"
        message="Items appear as soon as someone adds them."
        testID="outline.empty"
      />
    );
  }
  return (
    <Pressable label={`Add the first item to ${title}`} onPress={onAdd}>
      <Placeholder
        title="Add the first item"
        message={
          parentId === null
            ? 'Type it below.\nAny item can hold more items.'
            : 'Steps, parts or ideas go here.'
        }
        testID="outline.empty"
      />
    </Pressable>
  );
}

/** Most items stay leaves, so their page has no illustration. */
function LeafHint({ title, message, testID }: { title: string; message: string; testID: string }) {
  return (
    <View style={styles.hint} testID={testID}>
      <Text weight="semibold" color="secondaryText" style={styles.hintText}>
        {title}
      </Text>
      <Text variant="label" color="secondaryText" style={styles.hintText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  resetButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  hint: { gap: spacing.xs, paddingHorizontal: spacing.page, paddingVertical: 2 * spacing.xl },
  hintText: { textAlign: 'center' },
});
