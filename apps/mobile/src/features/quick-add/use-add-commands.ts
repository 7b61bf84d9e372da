import { createDeleteOperations } from '@planner/client/commands/item-batches';
import {
  addEntry,
  addPastedContent,
  mergeEntry,
  type Destination,
} from '@planner/client/commands/quick-add';
import type { ItemPage } from '@planner/client/queries/item-page';
import type { Suggestion } from '@planner/client/queries/suggestions';
import { ImportError } from '@planner/core/import/import-error';
import { parsePastedItems } from '@planner/core/import/parse-pasted-items';
import { generateId } from '@planner/core/model/ids';
import type { ValuesByDefId } from '@planner/core/model/types';
import { formatNumber } from '@planner/core/numbers/format-number';
import type { ItemPosition } from '@planner/core/operations/item-position';
import type { QuickAddEntry } from '@planner/core/quick-add/parse-quick-add-text';
import { formatCount } from '@planner/core/text/format-count';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useExecute } from '../../data/use-execute';
import { useTaskQueue } from '../../hooks/use-task-queue';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/toast';

export interface AddTarget {
  parentId: string;
  position: ItemPosition;
  /** Values that every new item gets, such as the aisle of a group. */
  presetValues?: ValuesByDefId;
  /** Describes a target other than the end of the page, as a chip that resets it. */
  label?: string;
}

export interface AddListeners {
  /** Receives the last new item. It can be called before that item is stored. */
  onAdded: (itemId: string) => void;
  /** Receives an existing item that was raised or unchecked in place of a new one. */
  onMerged: (itemId: string) => void;
}

/** The commands run in the order of their calls. Each resolves to false if nothing was written. */
export interface AddCommands {
  addTypedEntry(entry: QuickAddEntry): Promise<boolean>;
  addSuggestion(suggestion: Suggestion, entry: QuickAddEntry): Promise<boolean>;
  addLines(text: string): Promise<boolean>;
}

export function useAddCommands(
  page: ItemPage,
  target: AddTarget,
  { onAdded, onMerged }: AddListeners,
): AddCommands {
  const { haptics, locale } = useServices();
  const { executeCommand, offerUndo } = useExecute();
  const enqueueTask = useTaskQueue();
  const { rootId, template } = page.list;
  const destination: Destination = { ...target, rootId, reusesValues: template === 'shopping' };

  function offerMerge(duplicate: Suggestion, entry: QuickAddEntry, newItemId: string): void {
    if (duplicate.type === 'create') return;
    const onPress = () =>
      void enqueueTask(() =>
        executeCommand((client) => mergeEntry(client, duplicate.item.id, entry, newItemId)),
      );
    const message = `${quoteTitle(duplicate.title)} was already on the list`;
    showToast({ message, action: { label: 'Combine', onPress } });
  }

  async function createItem(entry: QuickAddEntry, reusesValues: boolean): Promise<boolean> {
    const itemId = generateId();
    // Before the write, so that the next entry follows this one however soon it is submitted.
    onAdded(itemId);
    const addition = await enqueueTask(() =>
      executeCommand((client) => addEntry(client, { ...destination, reusesValues }, itemId, entry)),
    );
    if (addition?.duplicate) offerMerge(addition.duplicate, entry, itemId);
    return addition !== null;
  }

  async function addSuggestion(suggestion: Suggestion, entry: QuickAddEntry): Promise<boolean> {
    haptics.playEffect('selection');
    if (suggestion.type === 'create')
      return createItem({ ...entry, title: suggestion.title }, true);
    const { item } = suggestion;
    const merge = await enqueueTask(() =>
      executeCommand((client) => mergeEntry(client, item.id, entry)),
    );
    if (!merge) return false;
    onMerged(item.id);
    const title = quoteTitle(item.title);
    const message = item.checked ? `${title} is back on the list` : `Added more ${title}`;
    offerUndo(message, rootId, merge.undoOperations);
    return true;
  }

  async function insertLines(text: string): Promise<boolean> {
    const { currencyCode, languageTag } = locale;
    const options = { currencyCode, locale: languageTag, existingDefs: page.defs };
    const parsedItems = await executeCommand(() =>
      parsePastedItems(text, options).catch((error: unknown) => {
        if (!(error instanceof ImportError)) throw error;
        showToast({ message: error.message });
        return null;
      }),
    );
    if (!parsedItems) return false;
    const { content, warnings } = parsedItems;
    const insertion = await executeCommand(
      (client, onProgress) =>
        addPastedContent(client, destination, content, languageTag, onProgress),
      'Adding…',
    );
    const lastItemId = insertion?.topItemIds.at(-1);
    if (!insertion || !lastItemId) return false;

    haptics.playEffect('success');
    onAdded(lastItemId);
    const summary = `Added ${formatCount(content.items.length, 'item', languageTag)}`;
    const warningTexts = warnings.map(
      ({ title, count }) => `${title}: ${formatNumber(count, languageTag)}`,
    );
    offerUndo(
      [summary, ...warningTexts].join('. '),
      rootId,
      createDeleteOperations(insertion.topItemIds),
    );
    return true;
  }

  return {
    addTypedEntry: (entry) => createItem(entry, destination.reusesValues),
    addSuggestion,
    addLines: (text) => enqueueTask(() => insertLines(text)),
  };
}
