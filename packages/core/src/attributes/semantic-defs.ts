import type { AttributeDefDraft } from '../model/drafts';
import type { AttributeType, SemanticType } from '../model/types';

export const ATTRIBUTE_TYPES_BY_SEMANTIC_TYPE: Record<SemanticType, readonly AttributeType[]> = {
  quantity: ['number'],
  unit: ['text', 'choice'],
  price: ['currency'],
  packSize: ['number'],
};

/** The ids are fixed, so two devices that add the same definition offline create one. */
export function createSemanticDefDraft(
  semanticType: SemanticType,
  currencyCode: string,
): AttributeDefDraft {
  switch (semanticType) {
    case 'quantity':
      return { id: 'quantity', name: 'Quantity', type: 'number', semanticType };
    case 'unit':
      return { id: 'unit', name: 'Unit', type: 'text', semanticType };
    case 'price':
      return {
        id: `price-${currencyCode}`,
        name: 'Price',
        type: 'currency',
        semanticType,
        currencyCode,
      };
    case 'packSize':
      return { id: 'pack-size', name: 'Price per', type: 'number', semanticType };
  }
}

export function findSemanticDef<Def extends AttributeDefDraft>(
  defs: readonly Def[],
  semanticType: SemanticType,
): Def | undefined {
  return defs.find((def) => def.semanticType === semanticType);
}

/** A list has at most one definition per semantic type, except for one price per currency. */
export function hasSameSemantics(first: AttributeDefDraft, second: AttributeDefDraft): boolean {
  if (!first.semanticType || first.semanticType !== second.semanticType) return false;
  return first.semanticType !== 'price' || first.currencyCode === second.currencyCode;
}

/** Returns the definitions that `defs` lacks. A unit needs a quantity, and a pack size a price. */
export function getSuggestedSemanticDefs(
  defs: readonly AttributeDefDraft[],
  currencyCode: string,
): AttributeDefDraft[] {
  const semanticTypes: SemanticType[] = [
    findSemanticDef(defs, 'quantity') ? 'unit' : 'quantity',
    findSemanticDef(defs, 'price') ? 'packSize' : 'price',
  ];
  return semanticTypes
    .filter((semanticType) => !findSemanticDef(defs, semanticType))
    .map((semanticType) => createSemanticDefDraft(semanticType, currencyCode))
    .filter((draft) => defs.every((def) => def.id !== draft.id));
}
