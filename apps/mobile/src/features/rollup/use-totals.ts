import { getTotals, type Totals } from '@planner/client/queries/rollup';
import { useState } from 'react';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useServices } from '../../services/services-context';
import type { TotalsMode } from './totals-rows';

export interface TotalsState {
  /** Undefined while loading, and null once the item is deleted. */
  totals: Totals | null | undefined;
  mode: TotalsMode;
  changeMode: (mode: TotalsMode) => void;
  buildCount: number;
  changeBuildCount: (buildCount: number) => void;
  changeChecked: (itemId: string, checked: boolean) => void;
}

export function useTotals(rootId: string, itemId: string): TotalsState {
  const { haptics } = useServices();
  const { executeOperations } = useExecute();
  const [mode, setMode] = useState<TotalsMode>('parts');
  const [buildCount, changeBuildCount] = useState(1);
  // A step that is checked here keeps its row until the mode changes, so it can be unchecked.
  const [retainedItemIds, setRetainedItemIds] = useState<string[]>([]);

  const options = {
    buildCount,
    groupsByStore: mode === 'stores',
    includesWorkPlan: mode === 'steps',
    retainedItemIds,
  };
  // No rootId: a dependency can be checked in another list.
  const { data: totals } = useLocalQuery({
    queryKey: ['totals', itemId, options],
    queryFn: (database, signal) => getTotals(database, itemId, { ...options, signal }),
    keepPreviousData: true,
    structuralSharing: false,
  });

  function changeMode(newMode: TotalsMode): void {
    setMode(newMode);
    setRetainedItemIds([]);
  }

  function changeChecked(stepItemId: string, checked: boolean): void {
    haptics.playEffect('selection');
    setRetainedItemIds((itemIds) => [...itemIds, stepItemId]);
    void executeOperations(rootId, [
      { name: 'setChecked', args: { itemIds: [stepItemId], checked } },
    ]);
  }

  return { totals, mode, changeMode, buildCount, changeBuildCount, changeChecked };
}
