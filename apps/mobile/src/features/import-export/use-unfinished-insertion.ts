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
import { useClient } from '../../session/account-context';

const TITLES_BY_ACTION: Record<InsertionAction, string> = {
  import: "An import didn't finish",
  copy: "A copy didn't finish",
  paste: "A paste didn't finish",
  shop: "A shopping list didn't finish",
};

/** Returns a function that offers to delete what a failed or killed insertion has stored, if anything. */
export function useUnfinishedInsertionPrompt(): () => Promise<void> {
  const { crashReporter, dialogs } = useServices();
  const { database } = useClient();
  const { executeCommand } = useExecute();

  async function promptUser(): Promise<void> {
    // Not a command: this read runs at every launch, where it must not show the busy indicator.
    const { keys, action, insertions } = await getUnfinishedInsertions(database);
    if (keys.length === 0) return;
    const root = insertions[0] && (await getItem(database, insertions[0].rootId));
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
    await executeCommand(
      async (client) => {
        const rejection = isConfirmed ? await deleteInsertions(client, insertions) : null;
        await deleteInsertionRecords(database, keys);
        return rejection;
      },
      isConfirmed ? 'Deleting…' : undefined,
    );
  }

  return () => promptUser().catch((error: unknown) => crashReporter.reportError(error));
}

export function useUnfinishedInsertionCheck(): void {
  const promptUser = useEffectEvent(useUnfinishedInsertionPrompt());
  useEffect(() => void promptUser(), []);
}
