import { defIdSchema } from '../model/field-schemas';
import { diffAttributeDef, getAllAttributeDefs, replaceDefValues } from './attribute-rows';
import { createArgsSchema, type OperationDefinition } from './definition';
import { acceptChanges, rejectOperation } from './outcome';

export interface DeleteAttributeDefArgs {
  defId: string;
}

export const deleteAttributeDef: OperationDefinition<DeleteAttributeDefArgs> = {
  argsSchema: createArgsSchema({ defId: defIdSchema }),

  async run(context, { defId }) {
    const def = (await getAllAttributeDefs(context)).find((candidate) => candidate.id === defId);
    if (!def) return rejectOperation('attributeNotFound');
    const valueChanges = await replaceDefValues(context, { defId, newValue: null });
    // The tombstone is never purged, so it keeps no user text.
    const tombstone = { deleted: true, name: '', semanticType: null, options: [], groupOrder: [] };
    return acceptChanges(diffAttributeDef(def, tombstone).concat(valueChanges));
  },
};
