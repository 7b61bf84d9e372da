import { setValueWithUndo } from '@planner/client/commands/set-value';
import type { AttributeDef, Value } from '@planner/core/model/types';
import type { Operation } from '@planner/core/operations/operation';
import { formatCount } from '@planner/core/text/format-count';
import { useRef } from 'react';
import { useExecute } from '../../data/use-execute';
import { useTaskQueue } from '../../hooks/use-task-queue';
import { useServices } from '../../services/services-context';
import { showUndoToast } from '../../ui/toast';

/**
 * Returns a function that sets a value on all of `itemIds` and offers Undo. Consecutive edits of one
 * attribute, such as presses on a stepper, are undone together.
 */
export function useBulkValueSaver(
  itemIds: string[],
): (def: AttributeDef, value: Value | null) => Promise<boolean> {
  const { locale } = useServices();
  const { executeCommand, executeOperations } = useExecute();
  const enqueueTask = useTaskQueue();
  const lastEditRef = useRef<{ defId: string; undoOperations: Operation[] } | null>(null);

  async function saveValue(def: AttributeDef, value: Value | null): Promise<boolean> {
    const result = await executeCommand((client) => setValueWithUndo(client, def, itemIds, value));
    if (!result) return false;
    if (result.undoOperations.length === 0) return true;

    const lastEdit = lastEditRef.current;
    const earlierOperations = lastEdit?.defId === def.id ? lastEdit.undoOperations : [];
    const undoOperations = [...result.undoOperations, ...earlierOperations];
    lastEditRef.current = { defId: def.id, undoOperations };
    const countText = formatCount(itemIds.length, 'item', locale.languageTag);
    showUndoToast(`${value === null ? 'Cleared' : 'Set'} ${def.name} for ${countText}`, () => {
      lastEditRef.current = null;
      void executeOperations(def.rootId, undoOperations);
    });
    return true;
  }

  return (def, value) => enqueueTask(() => saveValue(def, value));
}
