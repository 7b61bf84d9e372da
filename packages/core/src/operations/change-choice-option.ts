import { MAX_OPTIONS_PER_CHOICE } from '../limits';
import { choiceOptionSchema, defIdSchema } from '../model/field-schemas';
import { diffAttributeDef, getActiveAttributeDef, replaceDefValues } from './attribute-rows';
import { createArgsSchema, type OperationDefinition } from './definition';
import { acceptChanges, rejectOperation } from './outcome';

export interface ChangeChoiceOptionArgs {
  defId: string;
  /** Null adds `newOption`. */
  oldOption: string | null;
  /** Null removes `oldOption` and clears its values. An existing option absorbs `oldOption`. */
  newOption: string | null;
}

export const changeChoiceOption: OperationDefinition<ChangeChoiceOptionArgs> = {
  argsSchema: createArgsSchema({
    defId: defIdSchema,
    oldOption: choiceOptionSchema.nullable(),
    newOption: choiceOptionSchema.nullable(),
  }),

  async run(context, { defId, oldOption, newOption }) {
    const def = await getActiveAttributeDef(context, defId);
    if (def?.type !== 'choice') return rejectOperation('attributeNotFound');
    if (oldOption === newOption) return acceptChanges([]);

    const replaceOption = (options: (string | null)[]): string[] =>
      [...new Set(options.map((option) => (option === oldOption ? newOption : option)))].filter(
        (option) => option !== null,
      );
    const options = replaceOption([...def.options, newOption]);
    if (options.length > MAX_OPTIONS_PER_CHOICE) return rejectOperation('tooManyOptions');

    const valueChanges =
      oldOption === null
        ? []
        : await replaceDefValues(context, { defId, oldValue: oldOption, newValue: newOption });
    const groupOrder = replaceOption(def.groupOrder);
    return acceptChanges(diffAttributeDef(def, { options, groupOrder }).concat(valueChanges));
  },
};
