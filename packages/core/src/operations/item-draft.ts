import * as yup from 'yup';
import { numberValueSchema } from '../attributes/value-schema';
import { MAX_ITEMS_PER_OPERATION } from '../limits';
import {
  createCachingValidator,
  getValidationError,
  idSchema,
  itemTitleSchema,
  notesSchema,
} from '../model/field-schemas';
import { createArgsSchema } from './definition';

const ITEM_DRAFT_FIELDS = {
  id: idSchema,
  parentId: idSchema,
  title: itemTitleSchema,
  notes: notesSchema.optional(),
  checked: yup.boolean(),
  checkedQuantity: numberValueSchema.optional(),
  values: yup.object(),
};

const itemDraftSchema = createArgsSchema(ITEM_DRAFT_FIELDS);
const arraySchema = yup.array().defined().min(1).max(MAX_ITEMS_PER_OPERATION);

/** Only an array with an invalid element needs the slow schema, for the path in its message. */
export const itemDraftsSchema = yup.lazy((drafts: unknown) => {
  const getDraftError = createItemDraftValidator();
  const isEachValid =
    Array.isArray(drafts) && drafts.every((draft) => getDraftError(draft) === null);
  return isEachValid ? arraySchema : arraySchema.of(itemDraftSchema);
});

/** Returns a validator for many drafts. It checks each distinct value of a field once. */
export function createItemDraftValidator(): (draft: unknown) => string | null {
  const fields = Object.entries(ITEM_DRAFT_FIELDS).map(([name, schema]) => ({
    name,
    getError: createCachingValidator(schema),
  }));

  function isValid(draft: Record<string, unknown>): boolean {
    return (
      Object.keys(draft).every((name) => Object.hasOwn(ITEM_DRAFT_FIELDS, name)) &&
      fields.every(({ name, getError }) => getError(draft[name]) === null)
    );
  }

  return (draft) =>
    typeof draft === 'object' && draft !== null && isValid(draft as Record<string, unknown>)
      ? null
      : getValidationError(itemDraftSchema, draft);
}
