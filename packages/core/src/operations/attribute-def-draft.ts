import * as yup from 'yup';
import { ATTRIBUTE_TYPES_BY_SEMANTIC_TYPE, hasSameSemantics } from '../attributes/semantic-defs';
import { hasDuplicates } from '../collections';
import { MAX_OPTIONS_PER_CHOICE, MAX_ORDERED_GROUPS, MAX_TEXT_VALUE_LENGTH } from '../limits';
import type { AttributeDefDraft } from '../model/drafts';
import {
  attributeNameSchema,
  choiceOptionSchema,
  createTextSchema,
  currencyCodeSchema,
  defIdSchema,
} from '../model/field-schemas';
import { ATTRIBUTE_TYPES, SEMANTIC_TYPES, type AttributeDef } from '../model/types';
import { createArgsSchema } from './definition';

export const semanticTypeSchema = yup.string().oneOf(SEMANTIC_TYPES).nullable();
export const groupOrderSchema = yup
  .array(createTextSchema('A group', MAX_TEXT_VALUE_LENGTH))
  .max(MAX_ORDERED_GROUPS);

export const attributeDefDraftSchema = createArgsSchema({
  id: defIdSchema,
  name: attributeNameSchema,
  type: yup.string().defined().oneOf(ATTRIBUTE_TYPES),
  semanticType: semanticTypeSchema,
  options: yup.array(choiceOptionSchema).max(MAX_OPTIONS_PER_CHOICE),
  currencyCode: currencyCodeSchema.nullable().optional(),
  groupOrder: groupOrderSchema,
});

/** Checks the rules that span several fields of a definition. */
export function getAttributeDefError(def: AttributeDefDraft): string | null {
  if (def.semanticType && !ATTRIBUTE_TYPES_BY_SEMANTIC_TYPE[def.semanticType].includes(def.type)) {
    return `semanticType "${def.semanticType}" does not apply to type "${def.type}"`;
  }
  if ((def.type === 'currency') !== Boolean(def.currencyCode)) {
    return `currencyCode must be set if and only if type is "currency", and type is "${def.type}"`;
  }
  if (def.type !== 'choice' && def.options?.length)
    return `options do not apply to type "${def.type}"`;
  if (hasDuplicates(def.options ?? [])) return 'options contains a duplicate';
  return null;
}

/** Builds the row that follows `activeDefs`. A semantic type that one of them has is not repeated. */
export function buildAttributeDef(
  rootId: string,
  draft: AttributeDefDraft,
  activeDefs: readonly AttributeDef[],
): AttributeDef {
  const isSemanticTypeTaken = activeDefs.some((def) => hasSameSemantics(def, draft));
  return {
    id: draft.id,
    rootId,
    name: draft.name,
    type: draft.type,
    semanticType: isSemanticTypeTaken ? null : (draft.semanticType ?? null),
    options: draft.options ?? [],
    currencyCode: draft.currencyCode ?? null,
    groupOrder: draft.groupOrder ?? [],
    position: (activeDefs.at(-1)?.position ?? -1) + 1,
    deleted: false,
  };
}
