import {
  getValidationError,
  idSchema,
  itemTitleSchema,
  listTitleSchema,
  notesSchema,
} from '../model/field-schemas';
import { createArgsSchema, type OperationDefinition } from './definition';
import { diffItem, getItem, getTrashWarning } from './item-rows';
import { acceptChanges, rejectOperation } from './outcome';

export interface UpdateItemArgs {
  itemId: string;
  title?: string;
  notes?: string;
}

export const updateItem: OperationDefinition<UpdateItemArgs> = {
  argsSchema: createArgsSchema({
    itemId: idSchema,
    title: itemTitleSchema.optional(),
    notes: notesSchema.optional(),
  }),

  async run(context, { itemId, title, notes }) {
    if (itemId === context.rootId && title !== undefined) {
      const error = getValidationError(listTitleSchema, title);
      if (error) return rejectOperation('invalid', `title: ${error}`);
    }
    const item = await getItem(context, itemId);
    if (!item) return rejectOperation('itemNotFound');
    return acceptChanges(diffItem(context, item, { title, notes }), getTrashWarning([item]));
  },
};
