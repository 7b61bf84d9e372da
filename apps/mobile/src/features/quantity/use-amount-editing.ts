import { changeQuantity, setUnit } from '@planner/client/commands/item-amount';
import type { ItemWithValues } from '@planner/client/queries/items';
import type { PlannerClient } from '@planner/client/types';
import { createSemanticDefDraft } from '@planner/core/attributes/semantic-defs';
import { parseNumberInput } from '@planner/core/numbers/parse-number';
import { getQuantityStep, type Amount } from '@planner/core/quantity/item-quantity';
import { useState } from 'react';
import { useExecute } from '../../data/use-execute';
import { useTaskQueue } from '../../hooks/use-task-queue';
import { useServices } from '../../services/services-context';

const QUANTITY_DEF = createSemanticDefDraft('quantity', '');

export interface AmountEditing {
  step: number;
  /** Each draft is null unless it has been typed and is not yet saved. */
  quantityDraft: string | null;
  unitDraft: string | null;
  quantityError: string | null;
  setQuantityDraft(text: string): void;
  setUnitDraft(text: string): void;
  /** Saves the valid drafts. */
  saveDrafts(): void;
  stepQuantity(direction: 1 | -1): void;
  stepCheckedQuantity(direction: 1 | -1): void;
}

/** The writes run one after another, so each press counts however fast they come. */
export function useAmountEditing(item: ItemWithValues, amount: Amount): AmountEditing {
  const { haptics, locale } = useServices();
  const { executeCommand } = useExecute();
  const enqueueTask = useTaskQueue();
  const [quantityDraft, setQuantityDraft] = useState<string | null>(null);
  const [unitDraft, setUnitDraft] = useState<string | null>(null);
  // Fixed by the first press, so that 0.75 goes to 1 and then to 1.25.
  const [fixedStep, setFixedStep] = useState<number | null>(null);

  const input =
    quantityDraft === null
      ? null
      : parseNumberInput(QUANTITY_DEF, quantityDraft, locale.languageTag);
  const typedQuantity = input?.value ?? null;
  const step =
    typedQuantity === null
      ? (fixedStep ?? getQuantityStep(amount))
      : getQuantityStep({ quantity: typedQuantity, unit: unitDraft ?? amount.unit });

  function enqueueCommand<Result>(command: (client: PlannerClient) => Promise<Result>) {
    return enqueueTask(() => executeCommand(command));
  }

  function saveDrafts(): void {
    if (input?.error === null) {
      setFixedStep(null);
      void enqueueCommand((client) =>
        changeQuantity(client, item.id, { quantity: input.value }),
      ).then(
        (result) => result && setQuantityDraft((draft) => (draft === quantityDraft ? null : draft)),
      );
    }
    if (unitDraft !== null) {
      setFixedStep(null);
      void enqueueCommand((client) => setUnit(client, item, unitDraft.trim() || null)).then(
        (result) => result && setUnitDraft((draft) => (draft === unitDraft ? null : draft)),
      );
    }
  }

  function startStep(): void {
    saveDrafts();
    setQuantityDraft(null);
    setFixedStep(step);
    haptics.playEffect('selection');
  }

  return {
    step,
    quantityDraft,
    unitDraft,
    quantityError: input?.error ?? null,
    setQuantityDraft,
    setUnitDraft,
    saveDrafts,
    stepQuantity(direction) {
      startStep();
      void enqueueCommand((client) => changeQuantity(client, item.id, { delta: direction * step }));
    },
    stepCheckedQuantity(direction) {
      startStep();
      const args = { itemId: item.id, delta: direction * step };
      void enqueueCommand((client) =>
        client.executeOperations(item.rootId, [{ name: 'changeCheckedQuantity', args }]),
      );
    },
  };
}
