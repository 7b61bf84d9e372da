import { getValueCounts } from '@planner/client/queries/attribute-values';
import { hasSameSemantics } from '@planner/core/attributes/semantic-defs';
import type { AttributeDef } from '@planner/core/model/types';
import type { UpdateAttributeDefArgs } from '@planner/core/operations/update-attribute-def';
import { formatCount } from '@planner/core/text/format-count';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/toast';

/** Each function resolves to whether it wrote the change. */
export interface AttributeActions {
  updateDef(fields: Omit<UpdateAttributeDefArgs, 'defId'>): Promise<boolean>;
  /** Asks first, naming the number of values that go. */
  deleteDef(): Promise<boolean>;
  /** A null `oldOption` adds `newOption`. */
  changeOption(oldOption: string | null, newOption: string): Promise<boolean>;
  /** Asks first if any item has `option`. */
  removeOption(option: string): Promise<boolean>;
}

export function useAttributeActions(
  def: AttributeDef,
  otherDefs: AttributeDef[],
): AttributeActions {
  const { rootId, id: defId } = def;
  const { dialogs, locale } = useServices();
  const { executeOperations, executeCommand } = useExecute();

  async function changeOption(oldOption: string | null, newOption: string | null) {
    const args = { defId, oldOption, newOption };
    return (await executeOperations(rootId, [{ name: 'changeChoiceOption', args }])) !== null;
  }

  const readValueCounts = () => executeCommand(({ database }) => getValueCounts(database, def));

  function describeValueLoss(valueCount: number): string {
    if (valueCount === 0) return 'No item has a value for it.';
    const countText = formatCount(valueCount, 'value', locale.languageTag);
    return `This deletes ${countText} for everyone on the list. It can't be undone.`;
  }

  return {
    changeOption,

    async updateDef(fields) {
      const args = { defId, ...fields };
      if (!(await executeOperations(rootId, [{ name: 'updateAttributeDef', args }]))) return false;
      const replacedDef = otherDefs.find((other) => hasSameSemantics(other, { ...def, ...fields }));
      if (replacedDef) showToast({ message: `“${replacedDef.name}” is no longer used in totals` });
      return true;
    },

    async deleteDef() {
      const valueCounts = await readValueCounts();
      if (!valueCounts) return false;
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Delete “${def.name}”?`,
        message: describeValueLoss(valueCounts.reduce((sum, row) => sum + row.itemCount, 0)),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      const args = { defId };
      return (await executeOperations(rootId, [{ name: 'deleteAttributeDef', args }])) !== null;
    },

    async removeOption(option) {
      const valueCounts = await readValueCounts();
      if (!valueCounts) return false;
      const itemCount = valueCounts.find((row) => row.value === option)?.itemCount ?? 0;
      const isConfirmed =
        itemCount === 0 ||
        (await dialogs.requestConfirmation({
          title: `Remove “${option}”?`,
          message: `This clears it from ${formatCount(itemCount, 'item', locale.languageTag)}. It can't be undone.`,
          confirmLabel: 'Remove',
          isDestructive: true,
        }));
      return isConfirmed && changeOption(option, null);
    },
  };
}
