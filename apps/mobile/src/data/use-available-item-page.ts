import { getItemPage, type ItemPage } from '@planner/client/queries/item-page';
import { useLocalQuery } from './use-local-query';

/** Returns undefined while loading, and null without `itemId` or if the item is unavailable. */
export function useAvailableItemPage(itemId: string | undefined): ItemPage | null | undefined {
  const { data } = useLocalQuery({
    queryKey: ['availableItemPage', itemId],
    queryFn: (database) => getItemPage(database, itemId ?? ''),
    enabled: itemId !== undefined,
  });
  return itemId === undefined || data?.item.deleted ? null : data;
}
