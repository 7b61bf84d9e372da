import { createShoppingList } from '@planner/client/commands/create-shopping-list';
import type { LocalDatabase } from '@planner/client/database/schema';
import { getList, type ListOverview } from '@planner/client/queries/lists';
import { getPreference, setPreference } from '@planner/client/queries/preferences';
import type { Item } from '@planner/core/model/types';
import { STORE_DEF } from '@planner/core/rollup/rollup-defs';
import type { Rollup } from '@planner/core/rollup/types';
import { formatCount } from '@planner/core/text/format-count';
import { useState } from 'react';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/toast';
import { storeListGrouping } from '../outline/use-outline-settings';

export type ShoppingSource = Pick<Item, 'id' | 'rootId' | 'title'>;

interface ShoppingListState {
  /** The list that this device made last from the item, unless it is deleted. */
  lastList: ListOverview | null;
  isCreating: boolean;
  /** Creates the list and opens it, grouped by store. */
  createList: (rollup: Rollup) => Promise<void>;
}

function getPreferenceKey(itemId: string): string {
  return `shoppingListId:${itemId}`;
}

async function getLastList(database: LocalDatabase, itemId: string): Promise<ListOverview | null> {
  const rootId = await getPreference<string>(database, getPreferenceKey(itemId));
  const list = rootId === null ? null : await getList(database, rootId);
  return list && !list.deleted ? list : null;
}

export function useShoppingList(item: ShoppingSource): ShoppingListState {
  const { locale, haptics } = useServices();
  const { executeCommand } = useExecute();
  const { openItem } = useAppNavigation();
  const [isCreating, setIsCreating] = useState(false);
  const { data: lastList = null, refetch } = useLocalQuery({
    queryKey: ['lastShoppingList', item.id],
    queryFn: (database) => getLastList(database, item.id),
  });

  async function createList(rollup: Rollup): Promise<void> {
    setIsCreating(true);
    const title = `Shopping for ${item.title}`;
    const result = await executeCommand((client) =>
      createShoppingList(client, { title, rollup, currencyCode: locale.currencyCode }),
    );
    if (!result) return setIsCreating(false);
    await executeCommand(async ({ database }) => {
      await setPreference(database, getPreferenceKey(item.id), result.rootId, item.rootId);
      // Without a part that has a store, the list lacks the attribute and stays ungrouped.
      await storeListGrouping(database, result.rootId, STORE_DEF.id);
    });
    await refetch();
    setIsCreating(false);
    haptics.playEffect('success');
    openItem(result.rootId);
    const partCountText = formatCount(result.topItemIds.length, 'part', locale.languageTag);
    showToast({ message: `New list with ${partCountText} to buy` });
  }

  return { lastList, isCreating, createList };
}
