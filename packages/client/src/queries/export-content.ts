import type { ExportDocument } from '@planner/core/export/types';
import type { ImportedList } from '@planner/core/import/types';
import type { ItemDraft } from '@planner/core/model/drafts';
import { mapInSlices } from '@planner/core/scheduling';
import type { LocalDatabase } from '../database/schema';
import { getListContent } from './list-content';
import { getLists } from './lists';

/** A list's root becomes the title of the document. Any other item is its only top-level item. */
export async function getExportDocument(
  database: LocalDatabase,
  { id, rootId }: { id: string; rootId: string },
): Promise<ExportDocument | null> {
  const content = await getListContent(database, rootId, [id]);
  const topItem = content.items[0];
  if (!topItem) return null;
  if (id !== rootId) return { title: topItem.title, notes: '', content };
  const items = content.items.slice(1);
  return { title: topItem.title, notes: topItem.notes ?? '', content: { ...content, items } };
}

/** Returns every list on this device that is not in Trash, shared lists included. */
export async function getBackupLists(database: LocalDatabase): Promise<ImportedList[]> {
  const lists: ImportedList[] = [];
  for (const { rootId, template } of await getLists(database)) {
    const content = await getListContent(database, rootId, [rootId]);
    const root = content.items.shift();
    if (!root) continue;
    const items = await mapInSlices(content.items, omitDefaults);
    const { title, notes = '', values = {} } = root;
    lists.push({ id: rootId, title, notes, template, values, content: { ...content, items } });
  }
  return lists;
}

/** Keeps a backup small, since an import has a size limit. */
function omitDefaults(item: ItemDraft): ItemDraft {
  const { id, parentId, title, notes, checked, checkedQuantity, values = {} } = item;
  return {
    id,
    parentId,
    title,
    notes: notes || undefined,
    checked: checked || undefined,
    checkedQuantity: checkedQuantity || undefined,
    values: Object.keys(values).length > 0 ? values : undefined,
  };
}
