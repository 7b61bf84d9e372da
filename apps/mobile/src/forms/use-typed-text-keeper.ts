import { keepTypedText } from '@planner/client/commands/keep-typed-text';
import type { ItemPage } from '@planner/client/queries/item-page';
import { generateId } from '@planner/core/model/ids';
import { useState } from 'react';
import { UNSYNCED_TEXTS_QUERY_KEY } from '../features/sync-status/use-unsynced-texts';
import { useAccount } from '../session/account-context';

/**
 * Returns the function that a field calls with its unsaved text when it unmounts. If the item was
 * deleted or unshared meanwhile, the text goes to "Couldn't sync", which Home announces. The function
 * resolves to whether it did.
 */
export function useTypedTextKeeper({ item, list }: ItemPage): (text: string) => Promise<boolean> {
  const { client, localQueryClient } = useAccount();
  const [id] = useState(() => generateId());

  return async (text) => {
    if (text.trim() === '') return false;
    const typedText = { id, itemId: item.id, listTitle: list.title, text };
    // Signing out closes the database before the field unmounts, and discards the text with it.
    const isKept = await keepTypedText(client, typedText).catch(() => false);
    if (isKept) await localQueryClient.invalidateQueries({ queryKey: UNSYNCED_TEXTS_QUERY_KEY });
    return isKept;
  };
}
