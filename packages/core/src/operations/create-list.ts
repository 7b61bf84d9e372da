import { generateKeyBetween } from 'fractional-indexing';
import * as yup from 'yup';
import { hasDuplicates } from '../collections';
import { MAX_ATTRIBUTES_PER_LIST } from '../limits';
import type { AttributeDefDraft } from '../model/drafts';
import { listTitleSchema } from '../model/field-schemas';
import type { RowChange } from '../model/row-change';
import { TEMPLATES, type AttributeDef, type Item, type Template } from '../model/types';
import {
  attributeDefDraftSchema,
  buildAttributeDef,
  getAttributeDefError,
} from './attribute-def-draft';
import { createArgsSchema, type OperationDefinition } from './definition';
import { acceptChanges, rejectOperation } from './outcome';

export interface CreateListArgs {
  title: string;
  template: Template;
  attributeDefs: AttributeDefDraft[];
}

export const createList: OperationDefinition<CreateListArgs> = {
  argsSchema: createArgsSchema({
    title: listTitleSchema,
    template: yup.string().defined().oneOf(TEMPLATES),
    attributeDefs: yup.array(attributeDefDraftSchema).defined().max(MAX_ATTRIBUTES_PER_LIST),
  }),

  async run({ database, rootId, userId, role, timestamp }, args) {
    if (role !== 'owner') return rejectOperation('ownerOnly');
    const existingItem = await database
      .selectFrom('item')
      .select('rootId')
      .where('id', '=', rootId)
      .executeTakeFirst();
    // Two devices of the owner can both upload a list that a server restore lost.
    if (existingItem?.rootId === rootId) return acceptChanges([]);
    if (existingItem)
      return rejectOperation('invalid', `rootId "${rootId}" is the id of another item`);
    if (hasDuplicates(args.attributeDefs.map((draft) => draft.id))) {
      return rejectOperation('invalid', 'attributeDefs contains a duplicate id');
    }

    const defs: AttributeDef[] = [];
    for (const draft of args.attributeDefs) {
      const error = getAttributeDefError(draft);
      if (error) return rejectOperation('invalid', error);
      defs.push(buildAttributeDef(rootId, draft, defs));
    }

    const rootItem: Item = {
      id: rootId,
      rootId,
      parentId: null,
      ownerId: userId,
      title: args.title,
      notes: '',
      checked: false,
      checkedQuantity: 0,
      template: args.template,
      sortKey: generateKeyBetween(null, null),
      deleted: false,
      deletedAt: null,
      deletionId: null,
      createdAt: timestamp,
      updatedAt: timestamp,
      updatedBy: userId,
    };
    return acceptChanges([
      { table: 'item', eventType: 'INSERT', new: rootItem, old: null },
      ...defs.map((def): RowChange => ({
        table: 'attributeDef',
        eventType: 'INSERT',
        new: def,
        old: null,
      })),
    ]);
  },
};
