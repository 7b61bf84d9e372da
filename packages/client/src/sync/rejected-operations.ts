import { groupByKey } from '@planner/core/collections';
import type { Operation } from '@planner/core/operations/operation';
import type { RejectionCode } from '@planner/core/operations/outcome';
import type { QueuedOperation } from '@planner/core/protocol/sync';
import type { LocalTransaction } from './local-transaction';

export interface RejectedOperation {
  operation: QueuedOperation;
  code: RejectionCode;
}

/** Keeps the operations' text under "Couldn't sync", and adds one notice per rejection code. */
export async function recordRejections(
  transaction: LocalTransaction,
  rootId: string,
  rejections: readonly RejectedOperation[],
): Promise<void> {
  if (rejections.length === 0) return;
  const { database, notices } = transaction;
  const listTitle = await getListTitle(transaction, rootId);
  const createdAt = new Date().toISOString();
  for (const { operation, code } of rejections) {
    const text = getUserTexts(operation).filter(Boolean).join('\n');
    if (text)
      await database
        .replaceInto('unsyncedText')
        .values({ id: operation.id, listTitle, text, code, createdAt })
        .execute();
  }
  for (const [code, group] of groupByKey(rejections, (rejection) => rejection.code)) {
    const operationNames = group.map(({ operation }) => operation.name);
    notices.push({ type: 'operationsRejected', rootId, code, operationNames });
  }
}

export async function getListTitle(
  { database }: LocalTransaction,
  rootId: string,
): Promise<string> {
  const root = await database
    .selectFrom('item')
    .select('title')
    .where('id', '=', rootId)
    .executeTakeFirst();
  return root?.title ?? '';
}

function getUserTexts({ name, args }: Operation): (string | null | undefined)[] {
  switch (name) {
    case 'createList':
      return [args.title];
    case 'createItems':
      return args.items.flatMap((item) => [
        item.title,
        item.notes,
        Object.values(item.values ?? {}).join(', '),
      ]);
    case 'updateItem':
      return [args.title, args.notes];
    case 'setAttributeValue':
      return typeof args.value === 'boolean' ? [] : [args.value?.toString()];
    case 'createAttributeDef':
      return [args.name, ...(args.options ?? [])];
    case 'updateAttributeDef':
      return [args.name];
    case 'changeChoiceOption':
      return [args.newOption];
    default:
      return [];
  }
}
