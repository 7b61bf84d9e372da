import { deleteInsertions } from '@planner/client/commands/insert-content';
import {
  deleteInsertionRecords,
  getUnfinishedInsertions,
  type InsertionAction,
} from '@planner/client/commands/unfinished-insertions';
import { getItem } from '@planner/client/queries/items';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useEffect, useEffectEvent } from 'react';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';

const TITLES_BY_ACTION: Record<InsertionAction, string> = {
  import: "An import didn't finish",
  copy: "A copy didn't finish",
  paste: "A paste didn't finish",
  shop: "A shopping list didn't finish",
};

/** Returns a function that offers to delete what a failed or killed insertion has stored, if anything. */
export function useUnfinishedInsertionPrompt(): () => Promise<void> {
  const { dialogs } = useServices();
  const { executeCommand } = useExecute();

  return async () => {
    const unfinished = await executeCommand(async ({ database }) => {
      const records = await getUnfinishedInsertions(database);
      const rootId = records.insertions[0]?.rootId;
      return { ...records, root: rootId ? await getItem(database, rootId) : null };
    });
    if (!unfinished) return;
    const { keys, action, insertions, root } = unfinished;
    const listText = root && insertions.length === 1 ? quoteTitle(root.title) : 'your lists';
    const isConfirmed =
      insertions.length > 0 &&
      (await dialogs.requestConfirmation({
        title: TITLES_BY_ACTION[action],
        message: `Only part of it reached ${listText}. Move that part to Trash before you try again.`,
        confirmLabel: 'Move to Trash',
        cancelLabel: 'Keep it',
        isDestructive: true,
      }));
    await executeCommand(async (client) => {
      const rejection = isConfirmed ? await deleteInsertions(client, insertions) : null;
      await deleteInsertionRecords(client.database, keys);
      return rejection;
    }, 'Deleting…');
  };
}

export function useUnfinishedInsertionCheck(): void {
  const promptUser = useEffectEvent(useUnfinishedInsertionPrompt());
  useEffect(() => void promptUser(), []);
}
