import { MAX_ATTRIBUTES_PER_LIST } from '../limits';
import type { AttributeDefDraft } from '../model/drafts';
import {
  attributeDefDraftSchema,
  buildAttributeDef,
  getAttributeDefError,
} from './attribute-def-draft';
import { diffAttributeDef, getAllAttributeDefs } from './attribute-rows';
import type { OperationDefinition } from './definition';
import { acceptChanges, rejectOperation } from './outcome';

/** An id that is in use changes nothing. The id of a deleted definition can be used again. */
export const createAttributeDef: OperationDefinition<AttributeDefDraft> = {
  argsSchema: attributeDefDraftSchema,

  async run(context, draft) {
    const error = getAttributeDefError(draft);
    if (error) return rejectOperation('invalid', error);
    const defs = await getAllAttributeDefs(context);
    const existingDef = defs.find((def) => def.id === draft.id);
    if (existingDef && !existingDef.deleted) return acceptChanges([]);
    const activeDefs = defs.filter((def) => !def.deleted);
    if (activeDefs.length >= MAX_ATTRIBUTES_PER_LIST) return rejectOperation('tooManyAttributes');

    const def = buildAttributeDef(context.rootId, draft, activeDefs);
    if (existingDef) return acceptChanges(diffAttributeDef(existingDef, def));
    return acceptChanges([{ table: 'attributeDef', eventType: 'INSERT', new: def, old: null }]);
  },
};
