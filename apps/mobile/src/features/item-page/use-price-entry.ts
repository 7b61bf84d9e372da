import type { ItemPage } from '@planner/client/queries/item-page';
import { createSemanticDefDraft, findSemanticDef } from '@planner/core/attributes/semantic-defs';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { useItemActions } from './use-item-actions';

interface PriceEntryOptions {
  /** Lists only the parts that Totals marks "no price". */
  isUnpricedOnly?: boolean;
}

/** Returns a function that opens Fill in at the price attribute, and creates it if it is missing. */
export function usePriceEntry(page: ItemPage): (options?: PriceEntryOptions) => Promise<void> {
  const { item, defs } = page;
  const { openFillIn } = useItemActions(page);
  const { locale } = useServices();
  const { executeOperations } = useExecute();

  return async ({ isUnpricedOnly = false } = {}) => {
    if (!findSemanticDef(defs, 'price')) {
      const args = createSemanticDefDraft('price', locale.currencyCode);
      if (!(await executeOperations(item.rootId, [{ name: 'createAttributeDef', args }]))) return;
    }
    openFillIn({ attribute: 'price', ...(isUnpricedOnly && { only: 'unpriced' }) });
  };
}
