import type { Operation } from '@planner/core/operations/operation';
import type { Rejection } from '@planner/core/operations/outcome';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getListContent } from '../queries/list-content';
import type { PlannerClient } from '../types';
import { insertContent, type ProgressListener } from './insert-content';
import { createDeleteOperations } from './item-batches';
import { trackInsertion } from './unfinished-insertions';

/** `itemIds` are in outline order. One inside another's subtree goes along as part of it. */
export interface TransferRequest {
  rootId: string;
  itemIds: readonly string[];
  target: { id: string; rootId: string };
  /** A move is one transaction, and reports none. */
  onProgress?: ProgressListener;
}

/** `undoOperations` belong to the target's list. */
export type TransferResult = { status: 'accepted'; undoOperations: Operation[] } | Rejection;

/** Appends the subtrees to `target`, which is in the same list. */
export async function moveItems(
  client: PlannerClient,
  { rootId, itemIds, target }: TransferRequest,
): Promise<TransferResult> {
  const origins = await getTopItemPositions(client.database, itemIds);
  const result = await client.executeOperations(
    rootId,
    origins.map(({ itemId }) => ({ name: 'moveItem', args: { itemId, parentId: target.id } })),
  );
  if (result.status === 'rejected') return result;
  const undoOperations = origins.map(({ itemId, parentId, afterId }): Operation => ({
    name: 'moveItem',
    args: { itemId, parentId, position: afterId ? { afterId } : 'first' },
  }));
  return { status: 'accepted', undoOperations };
}

/** Appends copies of the subtrees to `target`, which can be in any list. */
export async function copyItems(
  client: PlannerClient,
  { rootId, itemIds, target, onProgress }: TransferRequest,
): Promise<TransferResult> {
  const content = await getListContent(client.database, rootId, itemIds);
  const usedDefIds = new Set(content.items.flatMap((item) => Object.keys(item.values ?? {})));
  const attributeDefs = content.attributeDefs.filter((def) => usedDefIds.has(def.id));
  const result = await trackInsertion(client.database, 'copy', (beforeInsert) =>
    insertContent(client, {
      rootId: target.rootId,
      parentId: target.id,
      content: { ...content, attributeDefs },
      onProgress,
      beforeInsert,
    }),
  );
  if (result.status === 'rejected') return result;
  return { status: 'accepted', undoOperations: createDeleteOperations(result.topItemIds) };
}

interface ItemOrigin {
  itemId: string;
  parentId: string;
  afterId: string | null;
}

/** Returns the position of each of `itemIds` that has no ancestor among them. */
async function getTopItemPositions(
  database: LocalDatabase,
  itemIds: readonly string[],
): Promise<ItemOrigin[]> {
  const { rows } = await sql<ItemOrigin>`
    with recursive selected as materialized (select key, value as id from json_each(${JSON.stringify(itemIds)})),
    descendant(id) as (
      select item.id from selected cross join item on item.parent_id = selected.id
      union
      select item.id from descendant cross join item on item.parent_id = descendant.id
    )
    select item.id as item_id, coalesce(item.parent_id, item.id) as parent_id, (
      select id from item as sibling
      where sibling.parent_id = item.parent_id and (sibling.sort_key, sibling.id) < (item.sort_key, item.id)
      order by sort_key desc, id desc limit 1
    ) as after_id
    from selected cross join item on item.id = selected.id
    where item.id not in descendant order by selected.key
  `.execute(database);
  return rows;
}
