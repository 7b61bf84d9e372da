import { MAX_BATCH_JSON_LENGTH, MAX_ITEMS_PER_OPERATION } from '@planner/core/limits';
import type { ItemDraft, LinkDraft } from '@planner/core/model/drafts';
import type { Operation } from '@planner/core/operations/operation';

/** Half the limit, because validating an operation is one uninterrupted task. */
const ITEMS_PER_CHUNK = MAX_ITEMS_PER_OPERATION / 2;
const JSON_LENGTH_PER_CHUNK = MAX_BATCH_JSON_LENGTH / 4;

/** Splits drafts into chunks that each fit one `createItems` operation. */
export function* splitItemDrafts(drafts: Iterable<ItemDraft>): Generator<ItemDraft[]> {
  let chunk: ItemDraft[] = [];
  let jsonLength = 0;
  for (const draft of drafts) {
    chunk.push(draft);
    jsonLength += JSON.stringify(draft).length;
    if (chunk.length < ITEMS_PER_CHUNK && jsonLength < JSON_LENGTH_PER_CHUNK) continue;
    yield chunk;
    chunk = [];
    jsonLength = 0;
  }
  if (chunk.length > 0) yield chunk;
}

/** Returns the operations that give the root of a new list the notes, state and values of `draft`. */
export function createRootOperations(rootId: string, draft: ItemDraft): Operation[] {
  const itemIds = [rootId];
  return [
    { name: 'updateItem', args: { itemId: rootId, notes: draft.notes } },
    { name: 'setChecked', args: { itemIds, checked: draft.checked ?? false } },
    ...Object.entries(draft.values ?? {}).map(([defId, value]): Operation => ({
      name: 'setAttributeValue',
      args: { itemIds, defId, value },
    })),
  ];
}

export function createLinkOperation(link: LinkDraft): Operation {
  return { name: 'createLink', args: link };
}
