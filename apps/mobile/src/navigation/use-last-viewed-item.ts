import type { LocalDatabase } from '@planner/client/database/schema';
import { getItem } from '@planner/client/queries/items';
import { getPreference, setPreference } from '@planner/client/queries/preferences';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../services/services-context';
import { useClient } from '../session/account-context';

const PREFERENCE_KEY = 'lastViewedItemId';
const HOME_PATHNAME = '/';
const ITEM_PATHNAME_PREFIX = '/items/';

/** Records the item on screen, and reopens it above Home at the next launch. */
export function useLastViewedItem(): void {
  const { database } = useClient();
  const { crashReporter } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const [isRestored, setIsRestored] = useState(false);

  const restoreItem = useEffectEvent((itemId: string | null) => {
    // A deep link takes precedence.
    if (itemId !== null && pathname === HOME_PATHNAME) router.push(ITEM_PATHNAME_PREFIX + itemId);
    setIsRestored(true);
  });

  useEffect(() => {
    getLastViewedItemId(database).then((itemId) => restoreItem(itemId), crashReporter.reportError);
  }, [crashReporter, database]);

  useEffect(() => {
    const isItemPage = pathname.startsWith(ITEM_PATHNAME_PREFIX);
    if (!isRestored || (!isItemPage && pathname !== HOME_PATHNAME)) return;
    const value = isItemPage ? pathname.slice(ITEM_PATHNAME_PREFIX.length) : null;
    setPreference(database, PREFERENCE_KEY, value).catch(crashReporter.reportError);
  }, [crashReporter, database, isRestored, pathname]);
}

async function getLastViewedItemId(database: LocalDatabase): Promise<string | null> {
  const itemId = await getPreference<string>(database, PREFERENCE_KEY);
  const item = itemId ? await getItem(database, itemId) : null;
  return item && !item.deleted ? item.id : null;
}
