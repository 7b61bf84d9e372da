import {
  importAsNewLists,
  importUnderItem,
  type ImportReceipt,
} from '@planner/client/commands/import-lists';
import { deleteInsertions } from '@planner/client/commands/insert-content';
import { countItems } from '@planner/core/import/count-items';
import type { ImportedList } from '@planner/core/import/types';
import type { Item } from '@planner/core/model/types';
import { formatCount } from '@planner/core/text/format-count';
import { useEffect, useRef, useState } from 'react';
import { useExecute } from '../../data/use-execute';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { showUndoToast } from '../../ui/toast';
import { useUnfinishedInsertionPrompt } from './use-unfinished-insertion';

export interface ImportCommand {
  /** From 0 to 1, or null while no import runs. */
  progress: number | null;
  /** Creates new lists if `parent` is null. It continues after the sheet is dismissed. */
  startImport(lists: ImportedList[], parent: Item | null): Promise<void>;
}

export function useImportCommand(): ImportCommand {
  const { haptics, locale } = useServices();
  const { executeCommand } = useExecute();
  const { openItem, openHome } = useAppNavigation();
  const promptAboutUnfinishedInsertion = useUnfinishedInsertionPrompt();
  const [progress, setProgress] = useState<number | null>(null);
  const isRunning = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function showReceipt(lists: ImportedList[], receipt: ImportReceipt): void {
    const { languageTag } = locale;
    const { skippedLinkCount } = receipt;
    const listText =
      lists.length > 1 ? ` in ${formatCount(lists.length, 'list', languageTag)}` : '';
    const linkText =
      skippedLinkCount > 0 ? `, without ${formatCount(skippedLinkCount, 'link', languageTag)}` : '';
    showUndoToast(
      `Imported ${formatCount(countItems(lists), 'item', languageTag)}${listText}${linkText}`,
      () =>
        void executeCommand((client) => deleteInsertions(client, receipt.insertions), 'Deleting…'),
    );
  }

  async function startImport(lists: ImportedList[], parent: Item | null): Promise<void> {
    const [firstList] = lists;
    if (!firstList || isRunning.current) return;
    isRunning.current = true;
    setProgress(0);
    const receipt = await executeCommand((client, onProgress) => {
      function reportProgress(fraction: number): void {
        setProgress(fraction);
        onProgress(fraction);
      }
      return parent
        ? importUnderItem(client, firstList, parent, reportProgress)
        : importAsNewLists(client, lists, reportProgress);
    }, 'Importing…');
    if (!receipt) {
      isRunning.current = false;
      setProgress(null);
      await promptAboutUnfinishedInsertion();
      return;
    }

    haptics.playEffect('success');
    showReceipt(lists, receipt);
    if (!isMounted.current) return;
    const itemId = parent?.id ?? receipt.insertions[0]?.rootId;
    if (itemId && lists.length === 1) openItem(itemId);
    else openHome();
  }

  return { progress, startImport };
}
