import { undoImport } from '@planner/client/commands/import-lists';
import { forgetImport, getUnfinishedImport } from '@planner/client/commands/unfinished-imports';
import { getItem } from '@planner/client/queries/items';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useEffect, useEffectEvent } from 'react';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';

/** Returns a function that offers to delete what a failed or killed import has stored, if anything. */
export function useUnfinishedImportPrompt(): () => Promise<unknown> {
  const { dialogs } = useServices();
  const { executeCommand } = useExecute();

  return () =>
    executeCommand(async (client) => {
      const { keys, insertions } = await getUnfinishedImport(client.database);
      const root = insertions[0] && (await getItem(client.database, insertions[0].rootId));
      const listText = root && insertions.length === 1 ? quoteTitle(root.title) : 'your lists';
      const isConfirmed =
        insertions.length > 0 &&
        (await dialogs.requestConfirmation({
          title: "An import didn't finish",
          message: `Only part of it reached ${listText}. Move that part to Trash before you import it again.`,
          confirmLabel: 'Move to Trash',
          cancelLabel: 'Keep it',
          isDestructive: true,
        }));
      const result = isConfirmed ? await undoImport(client, { insertions }) : undefined;
      await forgetImport(client.database, keys);
      return result;
    });
}

export function useUnfinishedImportCheck(): void {
  const promptUser = useEffectEvent(useUnfinishedImportPrompt());
  useEffect(() => void promptUser(), []);
}
