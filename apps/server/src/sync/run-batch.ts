import { getItemCountDelta, type RowChange } from '@planner/core/model/row-change';
import type { SyncedDatabase } from '@planner/core/model/tables';
import type { Role } from '@planner/core/model/types';
import { getFieldWrites, type FieldWrite } from '@planner/core/operations/conflicts';
import { runOperation } from '@planner/core/operations/operation';
import { rejectOperation, type OperationOutcome } from '@planner/core/operations/outcome';
import type { OperationResult, QueuedOperation } from '@planner/core/protocol/sync';
import { getRole } from '../access/roles';
import type { ServerDatabase } from '../database/schema';
import type { Device } from './commit';
import { createEditBuffer, type EditBuffer } from './edit-buffer';
import { groupOperations } from './edit-groups';
import { loadScopeRows, storeEditedRows, type EditedRows, type ScopeRows } from './edit-statements';
import type { ListState } from './list-lock';
import type { ValidatedOperation } from './push-request';
import { storeChanges } from './store-changes';

export interface Batch {
  rootId: string;
  author: Device;
  sessionId: string;
  operations: ValidatedOperation[];
}

/** What a batch did. It grows with each operation. */
export interface BatchEffects {
  list: ListState;
  results: OperationResult[];
  changeSets: RowChange[][];
  /** The first write to each field. A later one replaces the author's own value. */
  fieldWrites: Map<string, FieldWrite & { baseVersion: number }>;
  /** The edits at the end of the batch, which `recordBatches` stores. */
  unstoredRows: EditedRows | null;
}

/** What was read before the batch runs. */
export interface BatchStart {
  list: ListState;
  role: Role | null;
  /** Set if the batch is one group of edits. Running it then takes no query. */
  scopeRows: ScopeRows | null;
}

/** Runs the operations in order and stores their rows. Without `scopeRows`, it needs the list lock. */
export async function runBatch(
  transaction: ServerDatabase,
  { rootId, author, operations }: Batch,
  { list, role, scopeRows }: BatchStart,
): Promise<BatchEffects> {
  const version = list.changeSequence + 1;
  const timestamp = new Date().toISOString();
  const effects: BatchEffects = {
    list: { ...list },
    results: [],
    changeSets: [],
    fieldWrites: new Map(),
    unstoredRows: null,
  };

  async function getOutcome(
    operation: QueuedOperation,
    buffer: EditBuffer | null,
  ): Promise<OperationOutcome> {
    const hasRootItem = effects.list.changeSequence > 0;
    if (role === null || (!hasRootItem && operation.name !== 'createList')) {
      return rejectOperation('listNotFound');
    }
    return runOperation(
      {
        // The synced tables here have every column that core reads, plus `version`.
        database: transaction as unknown as SyncedDatabase,
        operationId: operation.id,
        rootId,
        userId: author.userId,
        role,
        timestamp,
        itemCount: effects.list.itemCount,
        preloadedRows: buffer?.rows,
        canViewList: async (otherRootId) =>
          (await getRole(transaction, author.userId, otherRootId)) !== null,
      },
      operation,
    );
  }

  function recordChanges(operation: QueuedOperation, changes: RowChange[]): void {
    effects.changeSets.push(changes);
    effects.list = {
      ...effects.list,
      changeSequence: version,
      itemCount: effects.list.itemCount + getItemCountDelta(changes, rootId),
      deleted: getRootDeletedFlag(changes, rootId) ?? effects.list.deleted,
    };
    for (const write of getFieldWrites(operation, changes)) {
      const key = `${write.itemId} ${write.field}`;
      if (effects.fieldWrites.has(key)) continue;
      effects.fieldWrites.set(key, { ...write, baseVersion: operation.baseVersion });
    }
  }

  async function applyOperation(
    operation: QueuedOperation,
    buffer: EditBuffer | null,
  ): Promise<OperationResult> {
    const outcome = await getOutcome(operation, buffer);
    if (outcome.status === 'rejected') return { operationId: operation.id, ...outcome };

    const { changes, ...acceptance } = outcome;
    if (changes.length === 0) {
      return { operationId: operation.id, ...acceptance, changeSequence: null };
    }
    if (buffer) buffer.applyChanges(changes);
    else await storeChanges(transaction, changes, version);
    recordChanges(operation, changes);
    return { operationId: operation.id, ...acceptance, changeSequence: version };
  }

  for (const group of groupOperations(operations)) {
    if (effects.unstoredRows) await storeEditedRows(transaction, effects.unstoredRows);
    const buffer =
      group.scope &&
      createEditBuffer(
        scopeRows ?? (await loadScopeRows(transaction, rootId, group.scope)),
        version,
      );
    for (const { id, operation, rejection } of group.operations) {
      effects.results.push(
        operation ? await applyOperation(operation, buffer) : { operationId: id, ...rejection },
      );
    }
    effects.unstoredRows = buffer?.getEditedRows() ?? null;
  }
  return effects;
}

/** Returns undefined if `changes` neither delete nor restore the root item. */
function getRootDeletedFlag(changes: RowChange[], rootId: string): boolean | undefined {
  for (const change of changes) {
    if (change.table === 'item' && change.new?.id === rootId) return change.new.deleted;
  }
  return undefined;
}
