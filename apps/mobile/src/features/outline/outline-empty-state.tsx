import type { ItemPage } from '@planner/client/queries/item-page';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Pressable } from '../../ui/pressable';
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
      </EmptyState>
    );
  }
  if (!page.canEdit) {
    return (
      <EmptyState
        title="Nothing here yet"
        message="Items appear as soon as someone adds them."
        testID="outline.empty"
      />
    );
  }
  return (
    <Pressable label={`Add the first item to ${title}`} onPress={onAdd}>
      <EmptyState
        title="Add the first item"
        message={
          parentId === null
            ? 'Type it below. Any item can hold more items.'
            : 'Steps, parts or ideas go here.'
        }
        testID="outline.empty"
      />
    </Pressable>
  );
}
