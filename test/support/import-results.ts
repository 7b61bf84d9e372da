import { createPreview } from '@planner/core/import/create-preview';
import { readDocument } from '@planner/core/import/read-document';
import type { ImportOptions, ImportPreview } from '@planner/core/import/types';
import type { WarningCode } from '@planner/core/import/warnings';
import type { ListContent } from '@planner/core/model/drafts';
import { getItemDepths } from '@planner/core/model/item-depths';
import type { Value } from '@planner/core/model/types';

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = { currencyCode: 'EUR', locale: 'en-GB' };

/** An item without ids. A value's key is its attribute's name, followed by any currency code. */
export interface ItemSummary {
  depth: number;
  title: string;
  notes: string;
  checked: boolean;
  values: Record<string, Value>;
}

export interface ImportResult extends ImportPreview {
  title: string;
  content: ListContent;
  items: ItemSummary[];
  /** One line per item, indented by two spaces per level, with "[x] " before a checked title. */
  outline: string[];
  warningCodes: WarningCode[];
}

export function summarizeItems({ items, attributeDefs }: ListContent): ItemSummary[] {
  const depths = getItemDepths(items);
  const keysByDefId = new Map(
    attributeDefs.map((def) => [def.id, [def.name, def.currencyCode].filter(Boolean).join(' ')]),
  );
  return items.map(({ title, notes = '', checked = false, values = {} }, index) => ({
    depth: depths[index] ?? 0,
    title,
    notes,
    checked,
    values: Object.fromEntries(
      Object.entries(values).map(([defId, value]) => [keysByDefId.get(defId) ?? defId, value]),
    ),
  }));
}

export function formatOutline(items: ItemSummary[]): string[] {
  return items.map(
    ({ depth, title, checked }) => `${'  '.repeat(depth - 1)}${checked ? '[x] ' : ''}${title}`,
  );
}

/** Runs the importer on `source`, which is text or its lines, and summarizes the first list. */
export async function importText(
  fileName: string,
  source: string | string[],
  options: Partial<ImportOptions> = {},
): Promise<ImportResult> {
  const text = typeof source === 'string' ? source : source.join('\n');
  const document = await readDocument(text, fileName);
  const preview = await createPreview(document, { ...DEFAULT_IMPORT_OPTIONS, ...options });
  const [list] = preview.lists;
  if (!list) throw new Error(`the preview of "${fileName}" has no list`);
  const items = summarizeItems(list.content);
  return {
    ...preview,
    title: list.title,
    content: list.content,
    items,
    get outline() {
      return formatOutline(items);
    },
    warningCodes: preview.warnings.map((warning) => warning.code),
  };
}
