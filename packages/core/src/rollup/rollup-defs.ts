import { findSemanticDef } from '../attributes/semantic-defs';
import type { AttributeDefDraft } from '../model/drafts';

export const STORE_DEF: AttributeDefDraft = { id: 'store', name: 'Store', type: 'text' };

/** The attributes that a rollup reads. */
export interface RollupDefs {
  quantityDefId: string | undefined;
  unitDefId: string | undefined;
  packSizeDefId: string | undefined;
  storeDefId: string | undefined;
  priceDefs: { id: string; currencyCode: string }[];
}

/** Finds the template's Store attribute, also after a rename, or one that the user named Store. */
function findStoreDef(defs: readonly AttributeDefDraft[]): AttributeDefDraft | undefined {
  return (
    defs.find((def) => def.id === STORE_DEF.id) ??
    defs.find((def) => def.name.trim().toLowerCase() === STORE_DEF.name.toLowerCase())
  );
}

export function findRollupDefs(defs: readonly AttributeDefDraft[]): RollupDefs {
  return {
    quantityDefId: findSemanticDef(defs, 'quantity')?.id,
    unitDefId: findSemanticDef(defs, 'unit')?.id,
    packSizeDefId: findSemanticDef(defs, 'packSize')?.id,
    storeDefId: findStoreDef(defs)?.id,
    priceDefs: defs.flatMap(({ id, semanticType, currencyCode }) =>
      semanticType === 'price' && currencyCode ? [{ id, currencyCode }] : [],
    ),
  };
}

export function getRollupDefIds(defs: RollupDefs): string[] {
  const priceDefIds = defs.priceDefs.map((def) => def.id);
  return [
    defs.quantityDefId,
    defs.unitDefId,
    defs.packSizeDefId,
    defs.storeDefId,
    ...priceDefIds,
  ].filter((defId) => defId !== undefined);
}
