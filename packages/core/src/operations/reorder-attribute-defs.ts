import * as yup from 'yup';
import { MAX_ATTRIBUTES_PER_LIST } from '../limits';
import { defIdSchema } from '../model/field-schemas';
import { diffAttributeDef, getActiveAttributeDefs } from './attribute-rows';
import { createArgsSchema, type OperationDefinition } from './definition';
import { acceptChanges } from './outcome';

export interface ReorderAttributeDefsArgs {
  /** Definitions that are not named keep their order and follow. */
  defIds: string[];
}

export const reorderAttributeDefs: OperationDefinition<ReorderAttributeDefsArgs> = {
  argsSchema: createArgsSchema({
    defIds: yup.array(defIdSchema).defined().max(MAX_ATTRIBUTES_PER_LIST),
  }),

  async run(context, { defIds }) {
    const defs = await getActiveAttributeDefs(context);
    const namedDefs = defIds.flatMap((defId) => defs.filter((def) => def.id === defId));
    const orderedDefs = [...new Set([...namedDefs, ...defs])];
    return acceptChanges(
      orderedDefs.flatMap((def, position) => diffAttributeDef(def, { position })),
    );
  },
};
