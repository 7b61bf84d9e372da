import { hasSameSemantics } from '../attributes/semantic-defs';
import { attributeNameSchema, currencyCodeSchema, defIdSchema } from '../model/field-schemas';
import type { SemanticType } from '../model/types';
import { getAttributeDefError, groupOrderSchema, semanticTypeSchema } from './attribute-def-draft';
import { diffAttributeDef, getActiveAttributeDefs } from './attribute-rows';
import { createArgsSchema, type OperationDefinition } from './definition';
import { acceptChanges, rejectOperation } from './outcome';

export interface UpdateAttributeDefArgs {
  defId: string;
  name?: string;
  currencyCode?: string;
  /** A definition that had the same semantic type loses it. */
  semanticType?: SemanticType | null;
  groupOrder?: string[];
}

export const updateAttributeDef: OperationDefinition<UpdateAttributeDefArgs> = {
  argsSchema: createArgsSchema({
    defId: defIdSchema,
    name: attributeNameSchema.optional(),
    currencyCode: currencyCodeSchema.optional(),
    semanticType: semanticTypeSchema,
    groupOrder: groupOrderSchema,
  }),

  async run(context, { defId, ...fields }) {
    const defs = await getActiveAttributeDefs(context);
    const def = defs.find((candidate) => candidate.id === defId);
    if (!def) return rejectOperation('attributeNotFound');
    const updatedDef = { ...def, ...fields };
    const error = getAttributeDefError(updatedDef);
    if (error) return rejectOperation('invalid', error);

    const replacedDefs = defs.filter(
      (other) => other !== def && hasSameSemantics(other, updatedDef),
    );
    return acceptChanges([
      ...diffAttributeDef(def, fields),
      ...replacedDefs.flatMap((other) => diffAttributeDef(other, { semanticType: null })),
    ]);
  },
};
