import type { ItemPage } from '@planner/client/queries/item-page';
import { getItem } from '@planner/client/queries/items';
import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { QuantityEditor } from './quantity-editor';

interface QuantityPanelProps {
  page: ItemPage;
  /** Null while the panel is closed. */
  itemId: string | null;
  onClose: () => void;
}

/** The steppers behind a row's quantity badge. */
export function QuantityPanel({ page, itemId, onClose }: QuantityPanelProps): ReactNode {
  // The last item stays on the panel while it slides out.
  const [shownItemId, setShownItemId] = useState(itemId);
  if (itemId !== null && itemId !== shownItemId) setShownItemId(itemId);
  const { data: item } = useLocalQuery({
    queryKey: ['quantity-item', shownItemId],
    rootId: page.list.rootId,
    queryFn: (database) => getItem(database, shownItemId ?? ''),
    enabled: itemId !== null,
  });

  if (!item) return null;
  const isOpen = itemId !== null && !item.deleted;
  return <QuantityEditor key={item.id} page={page} item={item} isOpen={isOpen} onClose={onClose} />;
}
