import type { AttributeDefDraft } from '@planner/core/model/drafts';
import type { ValuesByDefId } from '@planner/core/model/types';
import { screen } from '@testing-library/react-native';
import { createTestList, executeOperation, type TestItem } from './list-builder';
import type { ScreenTest } from './screen-test';

export const QUANTITY_INPUT = 'details.values.quantity.input';
export const PRICE_INPUT = 'details.values.price-EUR.input';
export const STORE_INPUT = 'details.values.store.input';

interface BoltOptions {
  notes?: string;
  values?: ValuesByDefId;
  siblings?: TestItem[];
  extraDef?: AttributeDefDraft;
}

/** Opens the details of the item "Bolt" in a BOM list. */
export async function openDetails(
  app: ScreenTest,
  { siblings = [], extraDef, ...fields }: BoltOptions = {},
) {
  const items = [{ title: 'Bolt', ...fields }, ...siblings];
  const { rootId, ids } = await createTestList(app.device, { template: 'bom', items });
  if (extraDef) await executeOperation(app.device, rootId, 'createAttributeDef', extraDef);
  const itemId = ids.Bolt!;
  await app.renderSignedIn(`/sheets/details/${itemId}`);
  await screen.findByTestId('details.title');
  return { rootId, itemId };
}
