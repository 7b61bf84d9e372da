import assert from 'node:assert/strict';
import type { LocalDatabase } from '@planner/client/database/schema';
import type { Item, Link } from '@planner/core/model/types';

/**
 * Checks the downloaded lists of a device. Lists sync independently, so a cycle through several
 * lists can exist on a device until both have synced. The server's check covers those.
 */
export async function assertValidDevice(database: LocalDatabase): Promise<void> {
  const [lists, items, links] = await database
    .transaction()
    .execute(async (transaction) => [
      await transaction.selectFrom('list').selectAll().where('isDownloaded', '=', true).execute(),
      await transaction
        .selectFrom('item')
        .select(['id', 'rootId', 'parentId', 'deleted', 'checked'])
        .execute(),
      await transaction.selectFrom('link').selectAll().execute(),
    ]);
  for (const { rootId, itemCount, checkedCount } of lists) {
    const listItems = items.filter((item) => item.rootId === rootId);
    assertValidRows(listItems, links);
    const countedItems = listItems.filter((item) => !item.deleted && item.id !== rootId);
    assert.equal(itemCount, countedItems.length, `itemCount of rootId "${rootId}"`);
    assert.equal(
      checkedCount,
      countedItems.filter((item) => item.checked).length,
      `checkedCount of rootId "${rootId}"`,
    );
  }
}

/** Asserts that `items` form trees without orphans, and that their dependencies have no cycle. */
export function assertValidRows(items: Item[], links: Link[]): void {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const item of items) {
    let ancestor = item;
    for (let depth = 0; ancestor.id !== item.rootId; depth += 1) {
      assert.ok(depth < items.length, `itemId "${item.id}" is in a parent cycle`);
      const parent = itemsById.get(ancestor.parentId);
      assert.ok(
        parent?.rootId === item.rootId,
        `itemId "${ancestor.id}" has no parent in its list`,
      );
      assert.ok(
        ancestor.deleted || !parent.deleted,
        `itemId "${ancestor.id}" has a deleted parent`,
      );
      ancestor = parent;
    }
  }

  const isActive = (itemId: string) => itemsById.get(itemId)?.deleted === false;
  let edges = links.filter(
    (link) =>
      link.kind === 'dependsOn' && !link.deleted && isActive(link.fromId) && isActive(link.toId),
  );
  // Removing edges whose target has no outgoing edge empties an acyclic graph.
  while (edges.length > 0) {
    const sourceIds = new Set(edges.map((edge) => edge.fromId));
    const remainingEdges = edges.filter((edge) => sourceIds.has(edge.toId));
    assert.ok(
      remainingEdges.length < edges.length,
      `links ${edges.map((edge) => edge.id)} contain a cycle`,
    );
    edges = remainingEdges;
  }
}
