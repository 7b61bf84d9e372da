import type { ProgressListener } from '@planner/client/commands/insert-content';
import type { ExecutionResult, PlannerClient } from '@planner/client/types';
import type { Operation, OperationName } from '@planner/core/operations/operation';
import {
  REJECTION_MESSAGES,
  WARNING_MESSAGES,
  type Rejection,
} from '@planner/core/operations/outcome';
import { useServices } from '../services/services-context';
import { useClient } from '../session/account-context';
import { runWithBusyIndicator } from '../ui/busy-indicator';
import { showToast, showUndoToast } from '../ui/toast';

const WRITE_FAILED_MESSAGE = "Couldn't save that. Check your phone's free space and try again.";

const BUSY_LABELS_BY_OPERATION: Partial<Record<OperationName, string>> = {
  deleteItems: 'Deleting…',
  deleteAttributeDef: 'Deleting…',
  restoreItems: 'Restoring…',
};

type Command<Result> = (client: PlannerClient, onProgress: ProgressListener) => Promise<Result>;

type Accepted<Result> = Exclude<Result, Rejection>;

/** Each `execute` function resolves to null if nothing was written, after a toast has told the user why. */
export interface Executor {
  executeOperations(
    rootId: string,
    operations: Operation[],
  ): Promise<Accepted<ExecutionResult> | null>;
  /**
   * Runs a function of `@planner/client/commands`, which may resolve to a `Rejection`. If it takes
   * long, the user sees `busyLabel`, so it must not wait for a dialog.
   */
  executeCommand<Result>(
    command: Command<Result>,
    busyLabel?: string,
  ): Promise<Accepted<Result> | null>;
  /** Shows `message` with an action that executes `undoOperations`. */
  offerUndo(message: string, rootId: string, undoOperations: Operation[]): void;
}

export function useExecute(): Executor {
  const client = useClient();
  const { crashReporter, haptics } = useServices();

  function showFailure(message: string): null {
    haptics.playEffect('error');
    showToast({ message });
    return null;
  }

  async function executeCommand<Result>(
    command: Command<Result>,
    busyLabel = 'Working…',
  ): Promise<Accepted<Result> | null> {
    let result: Result;
    try {
      result = await runWithBusyIndicator(busyLabel, (onProgress) => command(client, onProgress));
    } catch (error) {
      crashReporter.reportError(error);
      return showFailure(WRITE_FAILED_MESSAGE);
    }
    const outcome = result as ExecutionResult | null | undefined;
    if (outcome?.status === 'rejected') return showFailure(REJECTION_MESSAGES[outcome.code]);
    if (outcome?.warning) showToast({ message: WARNING_MESSAGES[outcome.warning] });
    return result as Accepted<Result>;
  }

  function executeOperations(rootId: string, operations: Operation[]) {
    const busyLabel = operations[0] && BUSY_LABELS_BY_OPERATION[operations[0].name];
    return executeCommand(() => client.executeOperations(rootId, operations), busyLabel);
  }

  function offerUndo(message: string, rootId: string, undoOperations: Operation[]): void {
    showUndoToast(message, () => void executeOperations(rootId, undoOperations));
  }

  return { executeCommand, executeOperations, offerUndo };
}
