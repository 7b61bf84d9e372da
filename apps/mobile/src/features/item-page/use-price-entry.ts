import type { ItemPage } from '@planner/client/queries/item-page';
import { createSemanticDefDraft, findSemanticDef } from '@planner/core/attributes/semantic-defs';
import { useRouter } from 'expo-router';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';

interface PriceEntryOptions {
  /** Lists only the parts that Totals marks "no price". */
  isUnpricedOnly?: boolean;
}

/** Returns a function that opens Fill in at the price attribute, and creates it if it is missing. */
export function usePriceEntry({
  item,
  defs,
}: ItemPage): (options?: PriceEntryOptions) => Promise<void> {
  const router = useRouter();
  const { locale } = useServices();
  const { executeOperations } = useExecute();

  return async ({ isUnpricedOnly = false } = {}) => {
    if (!findSemanticDef(defs, 'price')) {
      const args = createSemanticDefDraft('price', locale.currencyCode);
      if (!(await executeOperations(item.rootId, [{ name: 'createAttributeDef', args }]))) return;
    }
    const filter = isUnpricedOnly ? '&only=unpriced' : '';
    router.navigate(`/sheets/fill-in/${item.id}?attribute=price${filter}`);
  };
}
