import { deleteWithUndo, type Deletion } from '@planner/client/commands/delete-with-undo';
import { duplicateItems } from '@planner/client/commands/duplicate';
import { createDeleteOperations } from '@planner/client/commands/item-batches';
import {
  createSetCheckedOperations,
  setDescendantsChecked,
} from '@planner/client/commands/set-descendants-checked';
import type { ItemPage } from '@planner/client/queries/item-page';
import { getDescendantStates } from '@planner/client/queries/subtrees';
import { formatCount } from '@planner/core/text/format-count';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useRouter } from 'expo-router';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/toast';
import type { RowFilter } from '../fill-in/use-fill-in-row-ids';
import type { InitialField } from '../item-detail/initial-field';

export interface ItemActions {
  setChecked(itemIds: string[], checked: boolean): Promise<void>;
  /** Applies to every item below the page's item. */
  setAllChecked(checked: boolean): Promise<void>;
  deleteItems(itemIds: string[]): Promise<void>;
  deleteChecked(): Promise<void>;
  duplicateItems(itemIds: string[]): Promise<void>;
  openDetails(itemId: string, initialField?: InitialField): void;
  /** Opens Fill in for the items below the page's item. */
  openFillIn(params: { defId?: string; attribute?: 'price'; only?: RowFilter }): void;
  openMovePicker(itemIds: string[], mode: 'move' | 'copy'): void;
  openAttributeEditor(itemIds: string[]): void;
}

/** The actions that the rows, the action bar and the menus of a page share. */
export function useItemActions({ item }: ItemPage): ItemActions {
  const { rootId } = item;
  const router = useRouter();
  const { haptics, locale } = useServices();
  const { executeOperations, executeCommand, offerUndo } = useExecute();

  function formatItemCount(count: number): string {
    return formatCount(count, 'item', locale.languageTag);
  }

  function describeDeletion({ title, deletedCount }: Deletion, topCount: number): string {
    if (topCount > 1) return `Deleted ${formatItemCount(deletedCount)}`;
    const descendantText = deletedCount > 1 ? ` and ${formatItemCount(deletedCount - 1)}` : '';
    return `Deleted ${quoteTitle(title)}${descendantText}`;
  }

  async function deleteItems(itemIds: string[]): Promise<void> {
    const deletion = await executeCommand(
      (client) => deleteWithUndo(client, rootId, itemIds),
      'Deleting…',
    );
    if (!deletion) return;
    offerUndo(describeDeletion(deletion, itemIds.length), rootId, deletion.undoOperations);
  }

  return {
    deleteItems,

    async setChecked(itemIds, checked) {
      haptics.playEffect('impact');
      await executeOperations(rootId, createSetCheckedOperations(itemIds, checked));
    },

    async setAllChecked(checked) {
      const result = await executeCommand((client) =>
        setDescendantsChecked(client, { rootId, itemId: item.id, checked }),
      );
      if (!result) return;
      const verb = checked ? 'Ticked' : 'Unticked';
      if (result.changedCount === 0) showToast({ message: 'Nothing to change' });
      else
        offerUndo(`${verb} ${formatItemCount(result.changedCount)}`, rootId, result.undoOperations);
    },

    async deleteChecked() {
      const states = await executeCommand(({ database }) => getDescendantStates(database, item.id));
      if (!states) return;
      const checkedIds = states.filter((state) => state.checked).map((state) => state.id);
      if (checkedIds.length === 0) showToast({ message: 'Nothing is ticked' });
      else await deleteItems(checkedIds);
    },

    async duplicateItems(itemIds) {
      const result = await executeCommand(
        (client, onProgress) => duplicateItems(client, rootId, itemIds, onProgress),
        'Duplicating…',
      );
      if (!result) return;
      const { copyIds } = result;
      offerUndo(
        `Duplicated ${formatItemCount(copyIds.length)}`,
        rootId,
        createDeleteOperations(copyIds),
      );
    },

    openDetails: (itemId, initialField) =>
      router.navigate({
        pathname: '/sheets/details/[itemId]',
        params: { itemId, ...initialField },
      }),
    openFillIn: (params) =>
      router.navigate({
        pathname: '/sheets/fill-in/[itemId]',
        params: { itemId: item.id, ...params },
      }),

    openAttributeEditor: (itemIds) =>
      router.navigate({
        pathname: '/sheets/set-attributes',
        params: { rootId, itemIds: itemIds.join(',') },
      }),

    openMovePicker: (itemIds, mode) =>
      router.navigate({
        pathname: '/sheets/move',
        params: { rootId, itemIds: itemIds.join(','), mode },
      }),
  };
}
